"""Inserts many rows with COPY, which skips the SQL that `bulk_create` compiles for every value.

Constraints and triggers apply as usual.
"""

from collections.abc import Callable, Iterable, Mapping, Sequence
from itertools import chain
from operator import attrgetter
from typing import Any

from django.db import connections, models

# psycopg writes the values of these fields as they are.
UNCONVERTED_FIELD_TYPES = (models.UUIDField, models.ForeignKey, models.DecimalField, models.DateField)


def copy_values(model: type[models.Model], columns: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    connection = connections["default"]
    quote_name = connection.ops.quote_name
    statement = f"COPY {quote_name(model._meta.db_table)} ({', '.join(map(quote_name, columns))}) FROM STDIN"
    with connection.cursor() as cursor, connection.wrap_database_errors, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)


def copy_rows(model: type[models.Model], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which map every column of `model` to its database value."""
    if rows:
        columns = list(rows[0])
        copy_values(model, columns, ([row[column] for column in columns] for row in rows))


def create_value_getter(field: "models.Field[Any, Any]") -> Callable[[models.Model], object]:
    get_attribute, connection = attrgetter(field.attname), connections["default"]
    if isinstance(field, UNCONVERTED_FIELD_TYPES):
        return get_attribute
    return lambda record: field.get_db_prep_save(get_attribute(record), connection)


def copy_records(records: Iterable[models.Model]) -> None:
    """Insert `records` of one model, each with its primary key. A generator of them must run no query."""
    remaining_records = iter(records)
    first_record = next(remaining_records, None)
    if first_record is None:
        return
    fields = [field for field in first_record._meta.concrete_fields if not field.generated]
    value_getters = [create_value_getter(field) for field in fields]
    rows = ([get_value(record) for get_value in value_getters] for record in chain([first_record], remaining_records))
    copy_values(type(first_record), [str(field.column) for field in fields], rows)

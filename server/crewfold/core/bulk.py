"""Inserts many rows with COPY, which skips the SQL that `bulk_create` compiles for every value.

Constraints and triggers apply as usual.
"""

from collections.abc import Mapping, Sequence

from django.db import connections, models


def copy_rows(model: type[models.Model], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which map every column of `model` to its database value."""
    if not rows:
        return
    connection, columns = connections["default"], list(rows[0])
    quote_name = connection.ops.quote_name
    statement = f"COPY {quote_name(model._meta.db_table)} ({', '.join(map(quote_name, columns))}) FROM STDIN"
    with connection.cursor() as cursor, connection.wrap_database_errors, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row([row[column] for column in columns])


def copy_records(records: Sequence[models.Model]) -> None:
    """Insert `records` of one model. Each must already have its primary key."""
    if not records:
        return
    connection, model = connections["default"], type(records[0])
    fields = {str(field.column): field for field in model._meta.concrete_fields if not field.generated}
    rows = [
        {column: field.get_db_prep_save(getattr(record, field.attname), connection) for column, field in fields.items()}
        for record in records
    ]
    copy_rows(model, rows)

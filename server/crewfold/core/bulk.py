"""Inserts many rows at once."""

from collections.abc import Sequence

from django.db import connections, models


def copy_records(records: Sequence[models.Model]) -> None:
    """Insert `records` of one model with COPY, which skips the SQL that `bulk_create` compiles for every value.

    Constraints and triggers apply as usual. Each record must already have its primary key.
    """
    if not records:
        return
    connection = connections["default"]
    fields = [field for field in records[0]._meta.concrete_fields if not field.generated]
    table_name = connection.ops.quote_name(records[0]._meta.db_table)
    column_names = ", ".join(connection.ops.quote_name(str(field.column)) for field in fields)
    statement = f"COPY {table_name} ({column_names}) FROM STDIN"
    with connection.cursor() as cursor, connection.wrap_database_errors, cursor.copy(statement) as copy:
        for record in records:
            copy.write_row([field.get_db_prep_save(getattr(record, field.attname), connection) for field in fields])

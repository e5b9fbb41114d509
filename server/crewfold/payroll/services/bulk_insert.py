"""Inserts a run's rows with COPY. With `bulk_create`, building and converting models took half of a run's time."""

from collections.abc import Mapping, Sequence

from django.db import connection, models


def copy_rows(model: type[models.Model], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which map every column of `model` to its value. Constraints and triggers apply as usual."""
    if not rows:
        return
    columns = list(rows[0])
    quote_name = connection.ops.quote_name
    statement = f"COPY {quote_name(model._meta.db_table)} ({', '.join(map(quote_name, columns))}) FROM STDIN"
    with connection.cursor() as cursor, connection.wrap_database_errors, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row([row[column] for column in columns])

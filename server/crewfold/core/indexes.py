"""Trigram indexes, which let a substring search skip the rows that cannot match."""

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db.models import F
from django.db.models.functions import Upper

# New entries wait in an unsorted list, which every search reads in full. PostgreSQL's default is 4096.
PENDING_LIST_LIMIT_KB = 256


def build_search_index(name: str, *columns: str | F) -> GinIndex:
    """Index `columns` for `icontains` and `iexact`. A column given as `F` is indexed as stored, for `contains`."""
    expressions = [Upper(column) if isinstance(column, str) else column for column in columns]
    return GinIndex(
        *(OpClass(expression, name="gin_trgm_ops") for expression in expressions),
        name=name,
        gin_pending_list_limit=PENDING_LIST_LIMIT_KB,
    )

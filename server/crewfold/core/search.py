"""The `search` parameter: every word must occur in one of the view's `search_fields`."""

from typing import Any

from django.db.models import Q, QuerySet, Value
from django.db.models.functions import Lower
from rest_framework import filters
from rest_framework.request import Request
from rest_framework.serializers import ValidationError
from rest_framework.views import APIView

# Each word adds conditions to the SQL, and thousands take PostgreSQL many seconds to plan.
MAX_SEARCH_LENGTH = 200
MAX_SEARCH_WORD_COUNT = 12
MAX_LISTED_IDS = 500
# A generated column that is already in lower case, which saves case-folding every scanned row.
SEARCH_TEXT_FIELD = "search_text"


def get_relation(field: str) -> str:
    """Return the path to the table of `field`, which is empty for the queried table."""
    return field.rpartition("__")[0]


class SearchFilter(filters.SearchFilter):
    def get_search_terms(self, request: Request) -> list[str]:
        if len(request.query_params.get("search", "")) > MAX_SEARCH_LENGTH:
            message = f"Search for up to {MAX_SEARCH_LENGTH} characters."
            raise ValidationError({"search": [message]}, code="max_length")
        return super().get_search_terms(request)[:MAX_SEARCH_WORD_COUNT]

    def build_field_condition(self, queryset: QuerySet[Any], field: str, word: str) -> Q:
        if field == SEARCH_TEXT_FIELD:
            return Q((f"{field}__contains", Lower(Value(word))))
        return Q((self.construct_search(field, queryset), word))

    def build_related_condition(self, queryset: QuerySet[Any], field: str, word: str) -> Q:
        """Match a `field` of another table by listing the matching ids, since an OR across tables uses no index.

        A word with over MAX_LISTED_IDS matches needs no index: a scan in list order soon fills the page.
        """
        condition = self.build_field_condition(queryset, field, word)
        # Redundant, but it lets PostgreSQL start from a foreign key that few rows set.
        has_relation = Q((f"{get_relation(field)}__isnull", False))
        matching_ids = queryset.filter(has_relation, condition).order_by().values_list("pk", flat=True)
        listed_ids = list(matching_ids[: MAX_LISTED_IDS + 1])
        if len(listed_ids) <= MAX_LISTED_IDS:
            return Q(pk__in=listed_ids)
        if self.must_call_distinct(queryset, [field]):
            return Q(pk__in=matching_ids)
        # With a join instead of this subquery, PostgreSQL underestimates the matches and sorts the whole table.
        foreign_key, _, related_field = field.partition("__")
        related_records = queryset.model._meta.get_field(foreign_key).related_model.objects.all()
        related_matches = related_records.filter(self.build_field_condition(related_records, related_field, word))
        return Q((f"{foreign_key}__in", related_matches))

    def build_word_condition(self, queryset: QuerySet[Any], fields: list[str], word: str) -> Q:
        spans_tables = len(set(map(get_relation, fields))) > 1
        condition = Q()
        for field in fields:
            if spans_tables and get_relation(field):
                condition |= self.build_related_condition(queryset, field, word)
            else:
                condition |= self.build_field_condition(queryset, field, word)
        return condition

    def filter_queryset(self, request: Request, queryset: QuerySet[Any], view: APIView) -> QuerySet[Any]:
        fields, words = list(self.get_search_fields(view, request) or []), self.get_search_terms(request)
        if not fields or not words:
            return queryset
        return queryset.filter(*(self.build_word_condition(queryset, fields, word) for word in words))

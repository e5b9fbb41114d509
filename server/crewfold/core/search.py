"""The `search` parameter. Each word adds conditions to the SQL, and thousands take PostgreSQL many seconds to plan."""

from rest_framework import filters
from rest_framework.request import Request
from rest_framework.serializers import ValidationError

MAX_SEARCH_LENGTH = 200
MAX_SEARCH_WORD_COUNT = 12


class SearchFilter(filters.SearchFilter):
    def get_search_terms(self, request: Request) -> list[str]:
        if len(request.query_params.get("search", "")) > MAX_SEARCH_LENGTH:
            message = f"Search for up to {MAX_SEARCH_LENGTH} characters."
            raise ValidationError({"search": [message]}, code="max_length")
        return super().get_search_terms(request)[:MAX_SEARCH_WORD_COUNT]

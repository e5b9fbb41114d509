"""Keyset pagination: a page costs the same at any depth, and inserts never shift or repeat rows."""

import json
from functools import reduce
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import Q, QuerySet
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from crewfold.core.errors import InvalidInputError

PAGE_SIZE = 50


def get_ordering(queryset: QuerySet[Any]) -> list[str]:
    """Return the queryset's ordering with `pk` as the tie-breaker. Ordered columns must not be null."""
    ordering = [str(term) for term in queryset.query.order_by or ["-created_at"]]
    return [*ordering, "-pk" if ordering[-1].startswith("-") else "pk"]


def build_condition_after(ordering: list[str], values: list[str]) -> Q:
    """Match the rows that `ordering` puts after the row with `values`."""
    column = ordering[0].removeprefix("-")
    comparison = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q(**{f"{column}__{comparison}": values[0]})
    if len(ordering) == 1:
        return is_after
    # The inclusive bound lets PostgreSQL start an index scan at the cursor.
    is_tied_or_after = Q(**{f"{column}__{comparison}e": values[0]})
    return is_tied_or_after & (is_after | build_condition_after(ordering[1:], values[1:]))


def encode_cursor(row: object, ordering: list[str]) -> str:
    values = [str(reduce(getattr, term.removeprefix("-").split("__"), row)) for term in ordering]
    return urlsafe_base64_encode(json.dumps(values).encode())


def filter_after_cursor(queryset: QuerySet[Any], ordering: list[str], cursor: str) -> QuerySet[Any]:
    try:
        values = [str(value).replace("\0", "") for value in json.loads(urlsafe_base64_decode(cursor))]
        return queryset.filter(build_condition_after(ordering, values))
    except (ValueError, TypeError, IndexError, ValidationError) as error:
        detail = "cursor does not come from this list's next URL"
        raise InvalidInputError("invalid_cursor", detail=detail, message="Pull down to reload the list.") from error


class KeysetPagination(BasePagination):
    page_size = PAGE_SIZE
    next_url: str | None = None

    def paginate_queryset(self, queryset: QuerySet[Any], request: Request, view: APIView | None = None) -> list[Any]:
        ordering = get_ordering(queryset)
        if cursor := request.query_params.get("cursor"):
            queryset = filter_after_cursor(queryset, ordering, cursor)
        rows = list(queryset.order_by(*ordering)[: self.page_size + 1])
        if len(rows) > self.page_size:
            next_cursor = encode_cursor(rows[self.page_size - 1], ordering)
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_cursor)
        return rows[: self.page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "format": "uri", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]

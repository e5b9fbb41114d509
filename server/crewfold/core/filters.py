"""The base for list filters: declared in snake_case and exposed as camelCase query parameters."""

from typing import Any

from django_filters import rest_framework as filters

from crewfold.core.naming import convert_to_camel_case


class FilterSet(filters.FilterSet):
    @classmethod
    def get_filters(cls) -> Any:
        return {convert_to_camel_case(name): value for name, value in super().get_filters().items()}

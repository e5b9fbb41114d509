"""The base for list filters: declared in snake_case and exposed as camelCase query parameters."""

from collections import OrderedDict
from typing import Any

from django_filters import rest_framework as filters

from crewfold.core.naming import convert_to_camel_case


class FilterSet(filters.FilterSet):
    """Each filter must read one optional parameter, which has the filter's name."""

    def __init__(self, data: Any = None, *args: Any, **kwargs: Any) -> None:
        # django-filter copies each filter and builds a form field for it, even when its parameter is absent.
        parameters = data or ()
        self.base_filters = OrderedDict(
            (name, value) for name, value in self.base_filters.items() if name in parameters
        )
        super().__init__(data, *args, **kwargs)

    @classmethod
    def get_filters(cls) -> Any:
        return {convert_to_camel_case(name): value for name, value in super().get_filters().items()}

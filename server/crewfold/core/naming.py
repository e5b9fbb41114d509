"""The one conversion between Python names and the API's names."""

from functools import cache

import humps


@cache
def convert_to_camel_case(name: str) -> str:
    """Convert a snake_case `name`. A trailing underscore escapes a keyword: `from_` becomes `from`."""
    return humps.camelize(name.removesuffix("_"))

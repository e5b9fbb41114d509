"""The timezones and currencies that an organisation can choose."""

from functools import cache
from zoneinfo import available_timezones

from babel.core import get_global
from babel.numbers import get_currency_name, get_territory_currencies

Option = dict[str, str]


@cache
def get_timezone_names() -> set[str]:
    """Return the IANA names, without the host's own `localtime` link and the `Factory` placeholder."""
    return available_timezones() - {"localtime", "Factory"}


@cache
def list_timezone_options() -> list[Option]:
    """Return the names of places, such as Asia/Dubai, and UTC."""
    names = sorted(name for name in get_timezone_names() if "/" in name and not name.startswith("Etc/"))
    return [{"id": name, "name": name.replace("_", " ")} for name in [*names, "UTC"]]


@cache
def list_currency_options() -> list[Option]:
    """Return the currencies that are legal tender somewhere."""
    codes = {code for territory in get_global("territory_currencies") for code in get_territory_currencies(territory)}
    return [{"id": code, "name": f"{code} · {get_currency_name(code, locale='en')}"} for code in sorted(codes)]

"""Dates and numbers written as text. A notation that one cell leaves open is settled by the file's other cells."""

import re
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from enum import Enum, auto
from functools import lru_cache
from typing import TypeVar

from babel.numbers import list_currencies
from dateutil import parser as date_parser

NUMERIC_DATE = re.compile(r"(\d{1,4}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?(\d{1,4})(?:,?[ T]\d{1,2}:\d{2}.*)?")
COMPACT_DATE = re.compile(r"((?:19|20)\d{2})(\d{2})(\d{2})")
SERIAL_DATE = re.compile(r"[2-6]\d{4}(?:\.\d+)?")
SERIAL_DATE_EPOCH = date(1899, 12, 30)
NUMBER_AFFIX = re.compile(r"^(?:([A-Z]{3})|[$€£₹]) ?| ?(?:([A-Z]{3})|[$€£₹])$")
CURRENCY_CODES = list_currencies()
NUMBER_SIGNS = str.maketrans({"−": "-", "٫": ".", "٬": "'", "’": "'"})
NUMBER_BY_DECIMAL_MARK = {
    ".": re.compile(r"[-+]?(?:\d+|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3}|(?=\.))(?:\.\d+)?(?:[eE][-+]?\d{1,2})?"),
    ",": re.compile(r"[-+]?(?:\d+|[1-9]\d{0,2}(?:[. ']\d{3})+|(?=,))(?:,\d+)?(?:[eE][-+]?\d{1,2})?"),
}

KeyT = TypeVar("KeyT")


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


@dataclass(frozen=True)
class Notation:
    """How a file writes dates and numbers. None means that its cells do not tell, or contradict each other."""

    date_order: DateOrder | None = None
    decimal_mark: str | None = None
    has_semicolon_delimiter: bool = False


def expand_year(digits: str) -> int:
    if len(digits) not in (2, 4):
        raise ValueError(f"year must have 2 or 4 digits, got {digits!r}")
    return date_parser.parserinfo().convertyear(int(digits), century_specified=len(digits) == 4)


def parse_unambiguous_date(text: str) -> date:
    """Parse a year-first date, a spreadsheet serial number, or a date that names its month."""
    if (match := NUMERIC_DATE.fullmatch(text) or COMPACT_DATE.fullmatch(text)) and len(match[1]) == 4:
        return date(int(match[1]), int(match[2]), int(match[3]))
    if SERIAL_DATE.fullmatch(text):
        return SERIAL_DATE_EPOCH + timedelta(days=int(float(text)))
    if not any(date_parser.parserinfo().month(word) for word in re.findall("[A-Za-z]+", text)):
        raise ValueError(f"text {text!r} names no month")
    # dateutil fills a missing day or year from `default`, so an incomplete date differs between two defaults.
    defaults = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-02"))
    first, second = (date_parser.parse(text, default=default, dayfirst=True, ignoretz=True) for default in defaults)
    if first != second:
        raise ValueError(f"text {text!r} lacks a day or a year")
    return first.date()


@lru_cache(maxsize=4096)
def list_date_readings(text: str) -> dict[DateOrder, date]:
    """Return the date that `text` means under each order in which it is valid."""
    with suppress(ValueError, OverflowError):
        return dict.fromkeys(DateOrder, parse_unambiguous_date(text))
    readings = {}
    if match := NUMERIC_DATE.fullmatch(text):
        with suppress(ValueError):
            readings[DateOrder.DAY_FIRST] = date(expand_year(match[3]), int(match[2]), int(match[1]))
        with suppress(ValueError):
            readings[DateOrder.MONTH_FIRST] = date(expand_year(match[3]), int(match[1]), int(match[2]))
    return readings


def strip_currency(text: str) -> str:
    return NUMBER_AFFIX.sub(lambda affix: "" if {affix[1], affix[2]} - {None} <= CURRENCY_CODES else affix[0], text)


@lru_cache(maxsize=4096)
def list_number_readings(text: str) -> dict[str, Decimal]:
    """Return the number that `text` means under each decimal mark with which it is valid."""
    digits = strip_currency(text.translate(NUMBER_SIGNS))
    if digits.startswith("(") and digits.endswith(")"):
        digits = f"-{strip_currency(digits[1:-1])}"
    return {
        mark: Decimal(re.sub(rf"[^-+\deE{mark}]", "", digits).replace(mark, "."))
        for mark, pattern in NUMBER_BY_DECIMAL_MARK.items()
        if pattern.fullmatch(digits) and re.search(r"\d", digits)
    }


def find_proven_key(readings_by_cell: Iterable[dict[KeyT, object]]) -> KeyT | None:
    """Return the one notation that the cells with a single reading agree on."""
    proven_keys = {key for readings in readings_by_cell if len(readings) == 1 for key in readings}
    return proven_keys.pop() if len(proven_keys) == 1 else None


def infer_notation(*, date_texts: Iterable[str], number_texts: Iterable[str], delimiter: str | None) -> Notation:
    return Notation(
        date_order=find_proven_key({**list_date_readings(text)} for text in date_texts),
        decimal_mark=find_proven_key({**list_number_readings(text)} for text in number_texts),
        has_semicolon_delimiter=delimiter == ";",
    )

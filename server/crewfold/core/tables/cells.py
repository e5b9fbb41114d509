"""Cell types. Each turns a non-empty cell into a value, or raises `InvalidCellError` with a message for the user."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import ROUND_HALF_UP, Decimal
from functools import cached_property
from textwrap import shorten
from typing import Protocol

from babel.numbers import get_currency_precision

from crewfold.core.fields import MAX_AMOUNT, MAX_YEAR, MIN_YEAR
from crewfold.core.formatting import format_date, format_number
from crewfold.core.tables.notation import Notation, list_date_readings, list_number_readings

CURRENCY_CODE = re.compile("[A-Z]{3}")
SHORTENED_NUMBER = re.compile(r"\d[.,]\d+E\+\d+")
CLOCK_DURATION = re.compile(r"(\d{1,3}):([0-5]\d)(?::([0-5]\d))?")
WORDED_DURATION = re.compile(r"(?:(\d{1,3}) ?h(?:ou)?r?s? ?)?([0-5]?\d) ?m(?:in(?:ute)?s?)?", re.IGNORECASE)
HOURS_SUFFIX = re.compile(r" ?h(?:ou)?r?s?$", re.IGNORECASE)


class InvalidCellError(ValueError):
    """Its argument is the message that the user sees."""


class CellType(Protocol):
    def parse(self, cell: object, notation: Notation) -> object: ...


def quote_cell(cell: object) -> str:
    return f"“{shorten(str(cell), 80, placeholder='…')}”"


def normalise_label(text: str) -> str:
    """Reduce a column title or a choice to what identifies it: `Join_Date *` becomes `joindate`."""
    return re.sub(r"[\W_]+", "", text).casefold()


@dataclass(frozen=True)
class TextCell:
    max_length: int = 200

    def parse(self, cell: object, notation: Notation) -> str:
        if isinstance(cell, date | time | timedelta):
            raise InvalidCellError("This cell holds a date or a time. Format it as text and type it again.")
        text = format_number(Decimal(str(cell))) if isinstance(cell, float) else str(cell)
        if SHORTENED_NUMBER.fullmatch(text):
            raise InvalidCellError(f"The spreadsheet shortened this to {text}. Format it as text and type it again.")
        if len(text) > self.max_length:
            raise InvalidCellError(f"Use at most {self.max_length} characters. This has {len(text)}.")
        return text


@dataclass(frozen=True)
class ChoiceCell:
    """Maps a label, in any letter case, to its value."""

    values_by_label: Mapping[str, object]

    def parse(self, cell: object, notation: Notation) -> object:
        for label, value in self.values_by_label.items():
            if normalise_label(label) == normalise_label(str(cell)):
                return value
        raise InvalidCellError(f"{quote_cell(cell)} is not one of: {', '.join(self.values_by_label)}.")


@dataclass(frozen=True)
class DateCell:
    def parse(self, cell: object, notation: Notation) -> date:
        value = cell.date() if isinstance(cell, datetime) else self.parse_text(str(cell), notation)
        if not MIN_YEAR <= value.year <= MAX_YEAR:
            raise InvalidCellError(f"Use a date between {MIN_YEAR} and {MAX_YEAR}.")
        return value

    def parse_text(self, text: str, notation: Notation) -> date:
        readings = list_date_readings(text)
        if not readings:
            raise InvalidCellError(f"{quote_cell(text)} is not a date. Write it like 2027-03-25.")
        if notation.date_order in readings:
            return readings[notation.date_order]
        first, *others = dict.fromkeys(readings.values())
        if others:
            raise InvalidCellError(
                f"{text} could be {format_date(first)} or {format_date(others[0])}. Write {first} or {others[0]}."
            )
        return first


@dataclass(frozen=True)
class DecimalCell:
    """A number within limits, rounded half up to `decimal_places`."""

    decimal_places: int = 2
    min_value: Decimal = Decimal(0)
    max_value: Decimal = MAX_AMOUNT

    def parse(self, cell: object, notation: Notation) -> Decimal:
        value = self.parse_number(cell, notation)
        if value < self.min_value:
            raise InvalidCellError(f"{quote_cell(cell)} is too low. Use {format_number(self.min_value)} or more.")
        if value > self.max_value:
            raise InvalidCellError(f"{quote_cell(cell)} is too high. Use {format_number(self.max_value)} or less.")
        return value.quantize(Decimal(1).scaleb(-self.decimal_places), rounding=ROUND_HALF_UP)

    def parse_number(self, cell: object, notation: Notation) -> Decimal:
        if type(cell) in (int, float):
            return Decimal(str(cell))
        readings = list_number_readings(str(cell))
        if not readings:
            raise InvalidCellError(f"{quote_cell(cell)} is not a number. Write it like 1250.50.")
        if notation.decimal_mark in readings:
            return readings[notation.decimal_mark]
        if len(set(readings.values())) == 1:
            return next(iter(readings.values()))
        return self.resolve_ambiguity(str(cell), readings, notation)

    def resolve_ambiguity(self, text: str, readings: dict[str, Decimal], notation: Notation) -> Decimal:
        """Choose between the readings of one mark before three digits (`3,500`), where the column allows only one."""
        fraction, thousands = sorted(readings.values(), key=abs)
        if abs(thousands) > self.max_value:
            return fraction
        # Spreadsheet programs that write a decimal comma also write semicolons between cells.
        expected_value = fraction if self.decimal_places >= 3 else thousands
        if readings["."] == expected_value and not notation.has_semicolon_delimiter:
            return expected_value
        raise InvalidCellError(
            f"{text} could be a decimal or a number of thousands. Write {fraction:.4f} or {thousands}."
        )


@dataclass(frozen=True)
class MoneyCell:
    """An amount in `currency`, rounded to its minor unit. A cell that names another currency is refused."""

    currency: str

    @cached_property
    def amount_cell(self) -> DecimalCell:
        return DecimalCell(decimal_places=get_currency_precision(self.currency))

    def parse(self, cell: object, notation: Notation) -> Decimal:
        amount = self.amount_cell.parse(cell, notation)
        if set(CURRENCY_CODE.findall(str(cell))) - {self.currency}:
            raise InvalidCellError(f"{quote_cell(cell)} is in another currency. Write the amount in {self.currency}.")
        return amount


@dataclass(frozen=True)
class HoursCell(DecimalCell):
    """Hours, written as `7.5`, `7:30` or `7h 30m`."""

    max_value: Decimal = Decimal(24)

    def parse_number(self, cell: object, notation: Notation) -> Decimal:
        if isinstance(cell, time):
            cell = timedelta(hours=cell.hour, minutes=cell.minute, seconds=cell.second)
        elif match := CLOCK_DURATION.fullmatch(str(cell)) or WORDED_DURATION.fullmatch(str(cell)):
            cell = timedelta(hours=int(match[1] or 0), minutes=int(match[2]))
        if isinstance(cell, timedelta):
            return Decimal(round(cell.total_seconds())) / 3600
        return super().parse_number(HOURS_SUFFIX.sub("", cell) if isinstance(cell, str) else cell, notation)

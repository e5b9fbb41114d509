"""Numbers and dates as they read in messages for users."""

from datetime import date
from decimal import Decimal


def format_number(value: Decimal | int) -> str:
    return f"{Decimal(value).normalize():f}"


def format_count(value: Decimal | int, unit: str) -> str:
    """Return `value` with a regular noun: `1 day`, `2.5 days`."""
    return f"{format_number(value)} {unit}{'' if value == 1 else 's'}"


def format_date(value: date) -> str:
    return f"{value.day} {value:%B}"


def format_date_range(start_date: date, end_date: date) -> str:
    if start_date == end_date:
        return format_date(start_date)
    if start_date.replace(day=1) == end_date.replace(day=1):
        return f"{start_date.day} to {format_date(end_date)}"
    return f"{format_date(start_date)} to {format_date(end_date)}"


def format_month(month: date) -> str:
    return f"{month:%B %Y}"

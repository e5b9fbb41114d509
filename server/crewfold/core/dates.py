"""Calendar arithmetic without a timezone."""

import calendar
from collections.abc import Collection, Iterator
from datetime import date, timedelta
from functools import lru_cache


def iterate_dates(start_date: date, end_date: date) -> Iterator[date]:
    """Yield every date from `start_date` to `end_date`, both included."""
    for offset in range((end_date - start_date).days + 1):
        yield start_date + timedelta(days=offset)


@lru_cache(maxsize=1024)
def get_month_end(value: date) -> date:
    return value.replace(day=calendar.monthrange(value.year, value.month)[1])


def list_working_dates(
    start_date: date, end_date: date, *, working_days: Collection[int], holidays: Collection[date]
) -> list[date]:
    """Return the dates in the range whose ISO weekday is in `working_days` and that are not `holidays`."""
    return [
        day for day in iterate_dates(start_date, end_date) if day.isoweekday() in working_days and day not in holidays
    ]


def add_months(month: date, count: int) -> date:
    """Return the first day of the month that is `count` months after `month`."""
    year, month_index = divmod(month.year * 12 + month.month - 1 + count, 12)
    return date(year, month_index + 1, 1)

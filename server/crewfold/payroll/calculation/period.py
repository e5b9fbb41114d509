"""The part of a month in which someone was employed."""

from collections.abc import Collection
from datetime import date
from typing import NamedTuple

from crewfold.core.dates import get_month_end
from crewfold.payroll.calculation.formulas import count_higher_rate_days


class PaidPeriod(NamedTuple):
    # After `last_date` when the person was not employed in the month.
    first_date: date
    last_date: date
    month_days: int
    paid_days: int
    # Of `paid_days`, those that accrue gratuity at the higher rate.
    higher_rate_days: int

    def select_dates(self, dates: Collection[date]) -> list[date]:
        return [day for day in dates if self.first_date <= day <= self.last_date]


def get_paid_period(month: date, *, join_date: date, exit_date: date | None) -> PaidPeriod:
    month_end = get_month_end(month)
    first_date, last_date = max(month, join_date), min(month_end, exit_date or month_end)
    paid_days = max(0, (last_date - first_date).days + 1)
    higher_rate_days = count_higher_rate_days(join_date=join_date, paid_days=paid_days, last_paid_date=last_date)
    return PaidPeriod(first_date, last_date, month_end.day, paid_days, higher_rate_days)

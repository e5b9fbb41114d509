"""The pay formulas. Each divides last and returns an unrounded amount, which the caller rounds once."""

import calendar
from datetime import date
from decimal import Decimal

from crewfold.overtime.pay import DAYS_PER_MONTH

ZERO = Decimal(0)
MONTHS_PER_YEAR = 12
# Days of basic pay that a year of service earns.
STANDARD_GRATUITY_DAYS = 21
HIGHER_GRATUITY_DAYS = 30
HIGHER_GRATUITY_YEARS = 5


def prorate_pay(*, monthly_amount: Decimal, paid_days: int, month_days: int) -> Decimal:
    return monthly_amount * paid_days / month_days


def calculate_unpaid_leave(*, monthly_pay: Decimal, unpaid_days: Decimal, month_working_days: int) -> Decimal:
    return monthly_pay * unpaid_days / month_working_days


def calculate_gratuity(*, monthly_basic: Decimal, standard_days: int, higher_days: int, month_days: int) -> Decimal:
    """Accrue `standard_days` of the month at the standard rate, and `higher_days` at the higher one."""
    weighted_days = standard_days * STANDARD_GRATUITY_DAYS + higher_days * HIGHER_GRATUITY_DAYS
    return monthly_basic * weighted_days / (DAYS_PER_MONTH * MONTHS_PER_YEAR * month_days)


def apply_zero_floor(amount: Decimal) -> tuple[Decimal, Decimal]:
    """Split `amount` into net pay and the unrecovered remainder, of which at least one is 0."""
    return (amount, ZERO) if amount >= 0 else (ZERO, -amount)


def get_anniversary(join_date: date, years: int) -> date:
    """In a year without 29 February, its anniversary is 28 February."""
    year = join_date.year + years
    if (join_date.month, join_date.day) == (2, 29) and not calendar.isleap(year):
        return date(year, 2, 28)
    return join_date.replace(year=year)


def count_higher_rate_days(*, join_date: date, paid_days: int, last_paid_date: date) -> int:
    """Return how many of the `paid_days` that end on `last_paid_date` fall on or after the fifth anniversary."""
    days_since_anniversary = (last_paid_date - get_anniversary(join_date, HIGHER_GRATUITY_YEARS)).days + 1
    return max(0, min(paid_days, days_since_anniversary))


def calculate_years_of_service(*, join_date: date, on_date: date) -> Decimal:
    """Round down to a tenth of a year, so that 5.0 first shows on the fifth anniversary."""
    if on_date < join_date:
        return ZERO
    years = on_date.year - join_date.year
    if get_anniversary(join_date, years) > on_date:
        years -= 1
    year_start, year_end = get_anniversary(join_date, years), get_anniversary(join_date, years + 1)
    tenths = (on_date - year_start).days * 10 // (year_end - year_start).days
    return Decimal(years * 10 + tenths) / 10

"""The overtime pay formula."""

from decimal import Decimal

from crewfold.overtime.models import HOURS_PER_DAY

DAYS_PER_MONTH = 30
OVERTIME_MULTIPLIER = Decimal("1.25")


def calculate_overtime_pay(*, hours: Decimal, monthly_basic: Decimal) -> Decimal:
    """Return the unrounded pay. Dividing last keeps an exact half of a minor unit exact for `round_money`."""
    return hours * monthly_basic * OVERTIME_MULTIPLIER / (DAYS_PER_MONTH * HOURS_PER_DAY)

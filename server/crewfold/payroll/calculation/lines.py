"""A payslip's itemised lines, and the payslip column that each kind adds to."""

from collections.abc import Collection, Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from crewfold.core.formatting import format_count, format_date, format_number
from crewfold.core.money import format_amount, round_money
from crewfold.overtime.models import HOURS_PER_DAY
from crewfold.overtime.pay import DAYS_PER_MONTH, OVERTIME_MULTIPLIER, calculate_overtime_pay
from crewfold.payroll.calculation.entitlement import LeaveDeduction
from crewfold.payroll.calculation.formulas import ZERO
from crewfold.payroll.calculation.inputs import EmployeeInputs, Item, Overtime, PostedLine
from crewfold.payroll.models import ItemKind, LineKind

OVERTIME_KINDS = (LineKind.OVERTIME, LineKind.LATE_OVERTIME)
ITEM_KINDS = (LineKind.DEDUCTION, LineKind.ADJUSTMENT)
PAY_CORRECTION_KINDS = (
    LineKind.PAY_CORRECTION,
    LineKind.LEAVE_CORRECTION,
    LineKind.OVERTIME_CORRECTION,
    LineKind.ARREARS,
)
DEDUCTION_KINDS = (LineKind.UNPAID_LEAVE, LineKind.DEDUCTION)
ADJUSTMENT_KINDS = (LineKind.ADJUSTMENT, LineKind.LATE_OVERTIME, *PAY_CORRECTION_KINDS)


class Line(NamedTuple):
    """The values of a `PayslipLine`."""

    kind: LineKind
    source_month: date
    description: str
    amount: Decimal
    explanation: str = ""
    source_id: UUID | None = None
    hours: Decimal = ZERO
    unrecovered: Decimal = ZERO


def sum_lines(lines: Iterable[Line | PostedLine], kinds: Collection[LineKind]) -> Decimal:
    total = ZERO
    # A loop, since most payslips have no lines and `sum` would still create a generator.
    for line in lines:
        if line.kind in kinds:
            total += line.amount
    return total


def format_hourly_rate(monthly_basic: Decimal, currency: str) -> str:
    """Show the division when the rate is not a whole number of minor units, so that the product can be checked."""
    hourly_rate = monthly_basic / (DAYS_PER_MONTH * HOURS_PER_DAY)
    if hourly_rate == round_money(hourly_rate, currency):
        return format_amount(hourly_rate, currency)
    return f"({format_amount(monthly_basic, currency)} ÷ {DAYS_PER_MONTH} ÷ {HOURS_PER_DAY})"


def build_overtime_line(employee: EmployeeInputs, overtime: Overtime, *, kind: LineKind, currency: str) -> Line:
    """Pay `overtime` at the basic pay of the month in which it was worked."""
    month = overtime.date.replace(day=1)
    monthly_basic = employee.get_rate(month).monthly_basic
    hourly_rate = format_hourly_rate(monthly_basic, currency)
    return Line(
        kind=kind,
        source_month=month,
        description=f"Overtime, {format_date(overtime.date)}",
        amount=round_money(calculate_overtime_pay(hours=overtime.hours, monthly_basic=monthly_basic), currency),
        explanation=f"{format_number(overtime.hours)} h × {hourly_rate} × {OVERTIME_MULTIPLIER}",
        source_id=overtime.id,
        hours=overtime.hours,
    )


def build_leave_line(deduction: LeaveDeduction, month: date) -> Line:
    description = f"Unpaid leave, {format_count(deduction.days, 'day')}"
    return Line(LineKind.UNPAID_LEAVE, month, description, -deduction.amount, deduction.explanation)


def build_item_line(item: Item, month: date) -> Line:
    amount = -item.amount if item.kind == ItemKind.DEDUCTION else item.amount
    return Line(LineKind(item.kind), month, item.description, amount, source_id=item.id)

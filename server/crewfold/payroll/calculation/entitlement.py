"""What one month of employment earns. Drafts and corrections of posted months both come from here."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from crewfold.core.dates import get_month_end, list_working_dates
from crewfold.core.formatting import format_number
from crewfold.core.money import format_amount, round_money
from crewfold.leave.selectors import HALF_DAY
from crewfold.payroll.calculation.formulas import ZERO, calculate_gratuity, calculate_unpaid_leave, prorate_pay
from crewfold.payroll.calculation.inputs import EmployeeInputs, Rate, RunInputs
from crewfold.payroll.calculation.period import PaidPeriod, get_paid_period


class Entitlement(NamedTuple):
    period: PaidPeriod
    rate: Rate
    basic: Decimal
    allowances: Decimal
    gratuity: Decimal


class LeaveDeduction(NamedTuple):
    days: Decimal
    amount: Decimal
    explanation: str


NO_LEAVE_DEDUCTION = LeaveDeduction(ZERO, ZERO, "")


def calculate_entitlement(employee: EmployeeInputs, month: date, currency: str) -> Entitlement:
    period = get_paid_period(month, join_date=employee.join_date, exit_date=employee.exit_date)
    rate = employee.get_rate(month)
    basic, allowances = (
        prorate_pay(monthly_amount=amount, paid_days=period.paid_days, month_days=period.month_days)
        for amount in (rate.monthly_basic, rate.monthly_allowances)
    )
    gratuity = calculate_gratuity(
        monthly_basic=rate.monthly_basic,
        standard_days=period.paid_days - period.higher_rate_days,
        higher_days=period.higher_rate_days,
        month_days=period.month_days,
    )
    return Entitlement(
        period=period,
        rate=rate,
        basic=round_money(basic, currency),
        allowances=round_money(allowances, currency),
        gratuity=round_money(gratuity, currency),
    )


def calculate_leave_deduction(
    employee: EmployeeInputs, entitlement: Entitlement, *, month: date, working_days: Collection[int], run: RunInputs
) -> LeaveDeduction:
    """Deduct the month's unpaid leave in one line, so that several requests are rounded once."""
    period = entitlement.period
    requests = [
        leave
        for leave in employee.unpaid_leave
        if leave.start_date <= period.last_date and leave.end_date >= period.first_date
    ]
    if not requests:
        return NO_LEAVE_DEDUCTION
    month_dates = list_working_dates(month, get_month_end(month), working_days=working_days, holidays=run.holidays)
    employed_dates = period.select_dates(month_dates)
    days = ZERO
    for leave in requests:
        date_count = sum(leave.start_date <= day <= leave.end_date for day in employed_dates)
        days += date_count * HALF_DAY if leave.half_day else date_count
    if days == 0:
        return NO_LEAVE_DEDUCTION

    monthly_pay = entitlement.rate.monthly_basic + entitlement.rate.monthly_allowances
    amount = calculate_unpaid_leave(monthly_pay=monthly_pay, unpaid_days=days, month_working_days=len(month_dates))
    # A part month is paid by calendar days and deducted by working days, so the two need not cancel out.
    earned_pay = entitlement.basic + entitlement.allowances
    if days == len(employed_dates):
        return LeaveDeduction(days, earned_pay, "Every working day was unpaid")
    if amount > earned_pay:
        return LeaveDeduction(days, earned_pay, "Limited to the month's pay")
    explanation = f"{format_amount(monthly_pay, run.currency)} × {format_number(days)}/{len(month_dates)} working days"
    return LeaveDeduction(days, round_money(amount, run.currency), explanation)

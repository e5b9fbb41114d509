"""Corrections of posted months.

A correction is what the month owes under today's inputs, less what posted runs have settled for it. Posting the
correction brings that difference to 0, so each change is settled exactly once, in whichever order runs are posted.
"""

from datetime import date
from decimal import Decimal

from crewfold.core.formatting import format_count, format_month
from crewfold.core.money import format_amount, round_money
from crewfold.overtime.pay import calculate_overtime_pay
from crewfold.payroll.calculation.entitlement import calculate_entitlement, calculate_leave_deduction
from crewfold.payroll.calculation.formulas import ZERO
from crewfold.payroll.calculation.inputs import EmployeeInputs, PostedMonth, RunInputs
from crewfold.payroll.calculation.lines import ITEM_KINDS, OVERTIME_KINDS, PAY_CORRECTION_KINDS, Line, sum_lines
from crewfold.payroll.models import LineKind

SUBJECT_BY_KIND = {
    LineKind.PAY_CORRECTION: "Pay",
    LineKind.LEAVE_CORRECTION: "Unpaid leave",
    LineKind.OVERTIME_CORRECTION: "Overtime",
    LineKind.GRATUITY_CORRECTION: "Gratuity",
}


def build_correction_line(
    kind: LineKind, month: date, *, due: Decimal, settled: Decimal, basis: str, currency: str
) -> Line:
    amounts = f"{format_amount(abs(due), currency)} instead of {format_amount(abs(settled), currency)}"
    description = f"{SUBJECT_BY_KIND[kind]} for {format_month(month)}"
    return Line(kind, month, description, amount=due - settled, explanation=f"Now {basis}: {amounts}")


def build_arrears_lines(posted: PostedMonth, corrections: list[Line]) -> list[Line]:
    """Keep a refund from paying back what the zero floor had left unrecovered."""
    outstanding = sum((line.unrecovered for line in posted.lines), ZERO) + sum_lines(posted.lines, [LineKind.ARREARS])
    amount = min(outstanding, sum_lines(corrections, PAY_CORRECTION_KINDS))
    if amount <= 0:
        return []
    description = f"Unrecovered from {format_month(posted.month)}"
    return [Line(LineKind.ARREARS, posted.month, description, -amount, "Never deducted, so not paid back")]


def build_corrections(employee: EmployeeInputs, posted: PostedMonth, run: RunInputs) -> list[Line]:
    month, currency = posted.month, run.currency
    entitlement = calculate_entitlement(employee, month, currency)
    leave = calculate_leave_deduction(employee, entitlement, month=month, working_days=posted.working_days, run=run)
    monthly_basic = entitlement.rate.monthly_basic
    overtime_amounts = [
        round_money(calculate_overtime_pay(hours=line.hours, monthly_basic=monthly_basic), currency)
        for line in posted.lines
        if line.kind in OVERTIME_KINDS
    ]
    days_employed = f"{format_count(entitlement.period.paid_days, 'day')} employed"
    monthly_pay = format_amount(monthly_basic + entitlement.rate.monthly_allowances, currency)
    basic_pay = f"basic pay of {format_amount(monthly_basic, currency)}"
    # The kind, what is due, what was paid before any correction, and the basis to show.
    comparisons = [
        (
            LineKind.PAY_CORRECTION,
            entitlement.basic + entitlement.allowances,
            posted.pay,
            f"{days_employed} at {monthly_pay} a month",
        ),
        (
            LineKind.LEAVE_CORRECTION,
            -leave.amount,
            sum_lines(posted.lines, [LineKind.UNPAID_LEAVE]),
            format_count(leave.days, "unpaid day"),
        ),
        (
            LineKind.OVERTIME_CORRECTION,
            sum(overtime_amounts, ZERO),
            sum_lines(posted.lines, OVERTIME_KINDS),
            f"on {basic_pay}",
        ),
        (
            LineKind.GRATUITY_CORRECTION,
            entitlement.gratuity,
            posted.gratuity_accrued,
            f"{days_employed} on {basic_pay}",
        ),
    ]
    corrections = []
    for kind, due, original, basis in comparisons:
        settled = original + sum_lines(posted.lines, [kind])
        if due != settled:
            corrections.append(
                build_correction_line(kind, month, due=due, settled=settled, basis=basis, currency=currency)
            )
    return corrections + build_arrears_lines(posted, corrections)


def allocate_unrecovered(lines: list[Line], unrecovered: Decimal) -> list[Line]:
    """Mark the corrections that `unrecovered` falls on. It falls on HR's lines first."""
    remainder = unrecovered + sum(line.amount for line in lines if line.kind in ITEM_KINDS and line.amount < 0)
    allocated_lines = []
    for line in lines:
        if remainder > 0 and line.amount < 0 and line.kind in PAY_CORRECTION_KINDS:
            line = line._replace(unrecovered=min(remainder, -line.amount))
            remainder -= line.unrecovered
        allocated_lines.append(line)
    return allocated_lines

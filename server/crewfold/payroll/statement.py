"""A payslip as its reader sees it: each amount with how it was reached. The app and the PDF both show this."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import models

from crewfold.core.money import format_amount
from crewfold.overtime.pay import DAYS_PER_MONTH
from crewfold.payroll.calculation.formulas import HIGHER_GRATUITY_DAYS, MONTHS_PER_YEAR, STANDARD_GRATUITY_DAYS
from crewfold.payroll.calculation.lines import ADJUSTMENT_KINDS, DEDUCTION_KINDS, ITEM_KINDS
from crewfold.payroll.calculation.period import PaidPeriod, get_paid_period
from crewfold.payroll.models import LineKind, Payslip


class StatementSection(models.TextChoices):
    EARNINGS = "earnings"
    ADJUSTMENTS = "adjustments"
    DEDUCTIONS = "deductions"
    GRATUITY = "gratuity"


SECTION_BY_KIND: dict[str, StatementSection] = {
    LineKind.OVERTIME: StatementSection.EARNINGS,
    **dict.fromkeys(ADJUSTMENT_KINDS, StatementSection.ADJUSTMENTS),
    **dict.fromkeys(DEDUCTION_KINDS, StatementSection.DEDUCTIONS),
    LineKind.GRATUITY_CORRECTION: StatementSection.GRATUITY,
}


@dataclass(frozen=True)
class StatementLine:
    section: StatementSection
    description: str
    explanation: str
    amount: Decimal
    # Set on a line that HR entered.
    item_id: UUID | None = None


def explain_proration(monthly_amount: str, period: PaidPeriod) -> str:
    if period.paid_days == period.month_days:
        return "Full month"
    return f"{monthly_amount} × {period.paid_days}/{period.month_days} days"


def explain_gratuity(monthly_basic: str, period: PaidPeriod) -> str:
    days_by_rate = {
        STANDARD_GRATUITY_DAYS: period.paid_days - period.higher_rate_days,
        HIGHER_GRATUITY_DAYS: period.higher_rate_days,
    }
    return " + ".join(
        f"{monthly_basic} × {rate}/{DAYS_PER_MONTH} ÷ {MONTHS_PER_YEAR}"
        + ("" if days == period.month_days else f" × {days}/{period.month_days} days")
        for rate, days in days_by_rate.items()
        if days
    )


def list_monthly_lines(payslip: Payslip, currency: str) -> list[StatementLine]:
    if not payslip.paid_days:
        return []
    period = get_paid_period(payslip.month, join_date=payslip.join_date, exit_date=payslip.exit_date)
    monthly_basic = format_amount(payslip.monthly_basic, currency)
    earnings, gratuity = StatementSection.EARNINGS, StatementSection.GRATUITY
    lines = [
        StatementLine(earnings, "Basic pay", explain_proration(monthly_basic, period), payslip.basic),
        StatementLine(gratuity, "This month", explain_gratuity(monthly_basic, period), payslip.gratuity_accrued),
    ]
    if payslip.monthly_allowances:
        explanation = explain_proration(format_amount(payslip.monthly_allowances, currency), period)
        lines.append(StatementLine(earnings, "Allowances", explanation, payslip.allowances))
    return lines


def list_statement_lines(payslip: Payslip, currency: str) -> list[StatementLine]:
    return list_monthly_lines(payslip, currency) + [
        StatementLine(
            section=SECTION_BY_KIND[line.kind],
            description=line.description,
            explanation=line.explanation,
            amount=line.amount,
            item_id=line.source_id if line.kind in ITEM_KINDS else None,
        )
        for line in payslip.lines.all()
    ]

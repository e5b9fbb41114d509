from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.db.models import F, Max, QuerySet, Subquery, Sum

from crewfold.core.queries import Figures
from crewfold.payroll.access import PAYROLL_ACCESS, PAYSLIP_ACCESS
from crewfold.payroll.models import PayrollRun, Payslip, RunStatus
from crewfold.people.models import User


@dataclass(frozen=True)
class GratuityBalance:
    opening_balance: Decimal
    to_date: Decimal
    last_month: date | None


def get_own_payslips(actor: User) -> QuerySet[Payslip]:
    return Payslip.objects.filter(employee_id=actor.employee_id, run__status=RunStatus.POSTED)


def get_gratuity_sheet(run: PayrollRun) -> QuerySet[Payslip]:
    return run.payslips.exclude(paid_days=0, gratuity_correction=0).order_by("employee_name")


def get_gratuity_balance(actor: User) -> GratuityBalance:
    posted = get_own_payslips(actor).aggregate(
        gratuity=Sum(F("gratuity_accrued") + F("gratuity_correction"), default=0), last_month=Max("run__month")
    )
    opening_balance = actor.employee.opening_gratuity
    return GratuityBalance(opening_balance, opening_balance + posted["gratuity"], posted["last_month"])


def build_payroll_figures(actor: User) -> Figures:
    """Months only: the phone stores Home's figures, so they must hold no amount of pay."""
    figures: Figures = {}
    if PAYSLIP_ACCESS.allows_user(actor):
        months = get_own_payslips(actor).order_by("-run__month").values("run__month")
        figures["latest_payslip_month"] = Subquery(months[:1])
    if PAYROLL_ACCESS.allows_user(actor):
        runs = PayrollRun.objects.filter(organisation_id=actor.organisation_id).order_by("-month")
        figures["draft_payroll_month"] = Subquery(runs.filter(status=RunStatus.DRAFT).values("month")[:1])
        figures["posted_payroll_month"] = Subquery(runs.filter(status=RunStatus.POSTED).values("month")[:1])
    return figures

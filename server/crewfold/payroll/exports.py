"""A run's spreadsheets."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from django.db.models import QuerySet, Value

from crewfold.core.errors import RuleError
from crewfold.core.formatting import format_month
from crewfold.core.tables.writer import CellValue
from crewfold.payroll.models import PayrollRun, Payslip, RunStatus
from crewfold.payroll.selectors.payslips import get_gratuity_sheet

EMPLOYEE_COLUMNS = {"Employee number": "employee_number", "Name": "employee_name"}
REGISTER_COLUMNS = {
    **EMPLOYEE_COLUMNS,
    "Department": "department",
    "Days paid": "paid_days",
    "Basic": "basic",
    "Allowances": "allowances",
    "Overtime hours": "overtime_hours",
    "Overtime pay": "overtime_pay",
    "Adjustments": "adjustments",
    "Deductions": "deductions",
    "Unrecovered": "unrecovered",
    "Net pay": "net",
}
GRATUITY_COLUMNS = {
    **EMPLOYEE_COLUMNS,
    "Department": "department",
    "Join date": "join_date",
    "Years of service": "years_of_service",
    "Monthly basic": "monthly_basic",
    "This month": "gratuity_accrued",
    "Corrections": "gratuity_correction",
    "To date": "gratuity_to_date",
}
TRANSFER_COLUMNS = {
    **EMPLOYEE_COLUMNS,
    "IBAN": "iban",
    "Amount": "net",
    "Currency": "currency",
    "Reference": "reference",
}


class Export(NamedTuple):
    name: str
    titles: Sequence[str]
    rows: Iterable[Sequence[CellValue]]


def build_export(run: PayrollRun, subject: str, payslips: QuerySet[Payslip], columns: dict[str, str]) -> Export:
    suffix = " draft" if run.status == RunStatus.DRAFT else ""
    rows = payslips.order_by("employee_name", "id").values_list(*columns.values())
    return Export(f"{subject} {run.month:%Y-%m}{suffix}", list(columns), rows)


def build_register(run: PayrollRun) -> Export:
    return build_export(run, "payroll register", run.payslips.all(), REGISTER_COLUMNS)


def build_gratuity_sheet(run: PayrollRun) -> Export:
    return build_export(run, "gratuity sheet", get_gratuity_sheet(run), GRATUITY_COLUMNS)


def build_transfer_list(run: PayrollRun) -> Export:
    """List everyone with net pay. A missing IBAN stays empty, so that the amounts add up to the run's total."""
    if run.status != RunStatus.POSTED:
        detail = f"payroll run {run.id} is a draft"
        raise RuleError("not_posted", detail=detail, message="Post this run first: a draft's amounts can still change.")
    payslips = run.payslips.filter(net__gt=0).annotate(
        currency=Value(run.organisation.currency), reference=Value(f"Salary {format_month(run.month)}")
    )
    return build_export(run, "bank transfers", payslips, TRANSFER_COLUMNS)

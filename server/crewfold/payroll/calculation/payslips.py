"""Assembles a run's payslips."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from crewfold.payroll.calculation.corrections import allocate_unrecovered, build_corrections
from crewfold.payroll.calculation.entitlement import Entitlement, calculate_entitlement, calculate_leave_deduction
from crewfold.payroll.calculation.formulas import ZERO, apply_zero_floor, calculate_years_of_service
from crewfold.payroll.calculation.inputs import EmployeeInputs, RunInputs
from crewfold.payroll.calculation.lines import (
    ADJUSTMENT_KINDS,
    DEDUCTION_KINDS,
    OVERTIME_KINDS,
    PAY_CORRECTION_KINDS,
    Line,
    build_item_line,
    build_leave_line,
    build_overtime_line,
    sum_lines,
)
from crewfold.payroll.models import LineKind


class PayslipValues(NamedTuple):
    """The columns of a `Payslip` that its digest covers."""

    employee_id: UUID
    employee_number: str
    employee_name: str
    department: str
    job_title: str
    iban: str
    join_date: date
    exit_date: date | None
    working_days: Sequence[int]
    rate_month: date
    monthly_basic: Decimal
    monthly_allowances: Decimal
    paid_days: int
    basic: Decimal
    allowances: Decimal
    overtime_hours: Decimal
    overtime_pay: Decimal
    adjustments: Decimal
    deductions: Decimal
    unrecovered: Decimal
    net: Decimal
    years_of_service: Decimal
    gratuity_accrued: Decimal
    gratuity_correction: Decimal
    gratuity_to_date: Decimal
    has_corrections: bool


class CalculatedPayslip(NamedTuple):
    values: PayslipValues
    lines: list[Line]
    digest: str


def build_lines(employee: EmployeeInputs, entitlement: Entitlement, run: RunInputs) -> list[Line]:
    kind = LineKind.OVERTIME if entitlement.period.paid_days else LineKind.LATE_OVERTIME
    lines = [build_overtime_line(employee, request, kind=kind, currency=run.currency) for request in employee.overtime]
    leave = calculate_leave_deduction(
        employee, entitlement, month=run.month, working_days=employee.working_days, run=run
    )
    if leave.days:
        lines.append(build_leave_line(leave, run.month))
    for posted in employee.posted_months:
        lines += build_corrections(employee, posted, run)
    return lines + [build_item_line(item, run.month) for item in employee.items]


def calculate_payslip(employee: EmployeeInputs, run: RunInputs) -> CalculatedPayslip | None:
    """Return None for someone who was not employed in the month and has nothing to settle."""
    entitlement = calculate_entitlement(employee, run.month, run.currency)
    period = entitlement.period
    lines = build_lines(employee, entitlement, run)
    if not period.paid_days and not lines:
        return None
    overtime_pay = sum_lines(lines, [LineKind.OVERTIME])
    adjustments = sum_lines(lines, ADJUSTMENT_KINDS)
    deductions = -sum_lines(lines, DEDUCTION_KINDS)
    gratuity_correction = sum_lines(lines, [LineKind.GRATUITY_CORRECTION])
    net, unrecovered = apply_zero_floor(
        entitlement.basic + entitlement.allowances + overtime_pay + adjustments - deductions
    )
    lines = allocate_unrecovered(lines, unrecovered)
    values = PayslipValues(
        employee_id=employee.id,
        employee_number=employee.employee_number,
        employee_name=employee.name,
        department=employee.department,
        job_title=employee.job_title,
        iban=employee.iban,
        join_date=employee.join_date,
        exit_date=employee.exit_date if employee.exit_date == period.last_date else None,
        working_days=employee.working_days,
        rate_month=entitlement.rate.effective_month,
        monthly_basic=entitlement.rate.monthly_basic,
        monthly_allowances=entitlement.rate.monthly_allowances,
        paid_days=period.paid_days,
        basic=entitlement.basic,
        allowances=entitlement.allowances,
        overtime_hours=sum((line.hours for line in lines if line.kind in OVERTIME_KINDS), ZERO),
        overtime_pay=overtime_pay,
        adjustments=adjustments,
        deductions=deductions,
        unrecovered=unrecovered,
        net=net,
        years_of_service=calculate_years_of_service(join_date=employee.join_date, on_date=period.last_date),
        gratuity_accrued=entitlement.gratuity,
        gratuity_correction=gratuity_correction,
        gratuity_to_date=employee.gratuity_brought_forward + entitlement.gratuity + gratuity_correction,
        has_corrections=any(line.kind in PAY_CORRECTION_KINDS for line in lines),
    )
    return CalculatedPayslip(values, lines, digest=sha256(repr((*values, *lines)).encode()).hexdigest())


def calculate_payslips(run: RunInputs) -> dict[UUID, CalculatedPayslip]:
    """Return the payslips by employee id."""
    payslips = (calculate_payslip(employee, run) for employee in run.employees.values())
    return {payslip.values.employee_id: payslip for payslip in payslips if payslip}

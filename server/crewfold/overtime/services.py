"""Overtime requests and their compensation."""

import math
from collections.abc import Collection
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction

from crewfold.approvals.models import RequestKind, RequestStatus
from crewfold.approvals.services import (
    cancel_request,
    check_within_employment,
    decide_request,
    insert_request,
    notify_approvers,
)
from crewfold.core.errors import RuleError
from crewfold.core.money import round_money
from crewfold.leave.models import COMPENSATORY_CODE, LeaveMovement, MovementKind
from crewfold.leave.selectors import get_balance
from crewfold.overtime.models import AMOUNT_RANGES, Compensation, OvertimeRequest, OvertimeUnit
from crewfold.overtime.pay import calculate_overtime_pay
from crewfold.people.locks import lock_employee
from crewfold.people.models import Employee, User
from crewfold.people.selectors import annotate_pay


def check_overtime_amount(*, unit: str, amount: Decimal) -> None:
    minimum, maximum = AMOUNT_RANGES[unit]
    if not minimum <= amount <= maximum:
        raise RuleError(
            "amount_out_of_range",
            detail=f"amount must be between {minimum} and {maximum} {unit}, got {amount}",
            message=f"Enter between {minimum} and {maximum} {unit}.",
            field="amount",
        )


def build_overtime_request(
    *, actor: User, start_date: date, unit: str, amount: Decimal, compensation: str
) -> OvertimeRequest:
    """Check the values, and return the actor's unsaved request."""
    check_overtime_amount(unit=unit, amount=amount)
    date_count = math.ceil(amount) if unit == OvertimeUnit.DAYS else 1
    end_date = start_date + timedelta(days=date_count - 1)
    check_within_employment(employee=actor.employee, start_date=start_date, end_date=end_date)
    return OvertimeRequest(
        organisation=actor.organisation,
        kind=RequestKind.OVERTIME,
        employee=actor.employee,
        start_date=start_date,
        end_date=end_date,
        unit=unit,
        amount=amount,
        compensation=compensation,
    )


def preview_overtime(*, actor: User, **terms: Any) -> dict[str, object]:
    """Return what the actor would get for `terms` as leave and as cash. Nothing is stored."""
    overtime_request = build_overtime_request(actor=actor, **terms)
    employees = Employee.objects.filter(id=actor.employee_id)
    employee: Any = annotate_pay(employees, on_date=overtime_request.start_date).get()
    pay = calculate_overtime_pay(hours=overtime_request.hours, monthly_basic=employee.monthly_basic)
    return {
        "hours": overtime_request.hours,
        "end_date": overtime_request.end_date,
        "leave_days": overtime_request.leave_days,
        "pay": round_money(pay, actor.organisation.currency),
    }


@transaction.atomic(savepoint=False)
def submit_overtime_request(
    *,
    actor: User,
    start_date: date,
    unit: str,
    amount: Decimal,
    compensation: str,
    reason: str = "",
    id: UUID | None = None,
) -> OvertimeRequest:
    overtime_request = build_overtime_request(
        actor=actor, start_date=start_date, unit=unit, amount=amount, compensation=compensation
    )
    overtime_request.id = id or uuid4()
    overtime_request.reason = reason
    lock_employee(actor.employee_id)
    insert_request(overtime_request)
    notify_approvers(actor=actor, request=overtime_request)
    return overtime_request


def change_compensatory_days(overtime_request: OvertimeRequest, *, actor: User, days: Decimal, reason: str) -> None:
    balance = get_balance(employee=overtime_request.employee, type_code=COMPENSATORY_CODE)
    available_days = balance.days - balance.pending_days
    if days < 0 and available_days + days < 0:
        raise RuleError(
            "overtime_days_spent",
            detail=f"removing {-days} days exceeds the available compensatory balance {available_days}",
            message="The time off from this overtime is already taken or requested. Cancel that leave first.",
        )
    LeaveMovement.objects.create(
        organisation_id=overtime_request.organisation_id,
        employee_id=overtime_request.employee_id,
        leave_type=balance,
        kind=MovementKind.OVERTIME,
        days=days,
        reason=reason,
        request=overtime_request,
        actor=actor,
    )


@transaction.atomic
def approve_overtime_request(*, actor: User, overtime_request: OvertimeRequest) -> None:
    decide_request(actor=actor, request=overtime_request, status=RequestStatus.APPROVED)
    if overtime_request.compensation == Compensation.LEAVE:
        days = overtime_request.leave_days
        change_compensatory_days(overtime_request, actor=actor, days=days, reason=str(overtime_request))


@transaction.atomic
def cancel_overtime_request(*, actor: User, overtime_request: OvertimeRequest) -> None:
    was_approved = cancel_request(actor=actor, request=overtime_request)
    if overtime_request.is_paid:
        raise RuleError(
            "overtime_paid",
            detail=f"request {overtime_request.id} was paid by payroll run {overtime_request.payroll_run_id}",
            message="This overtime is already paid, so it cannot be cancelled.",
        )
    if was_approved and overtime_request.compensation == Compensation.LEAVE:
        days = -overtime_request.leave_days
        change_compensatory_days(overtime_request, actor=actor, days=days, reason=f"Cancelled: {overtime_request}")


def mark_overtime_paid(request_ids: Collection[UUID], *, payroll_run_id: UUID) -> None:
    """Record the posted run that paid the requests. The caller holds the employees' locks, as cancelling does."""
    OvertimeRequest.objects.filter(pk__in=request_ids).update(payroll_run_id=payroll_run_id)

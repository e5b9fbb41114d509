"""Leave requests and their effect on balances."""

from datetime import date
from decimal import Decimal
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
from crewfold.core.formatting import format_count, format_number
from crewfold.leave.models import LeaveMovement, LeaveRequest, MovementKind
from crewfold.leave.selectors import count_leave_days, get_balance
from crewfold.organisations.selectors import get_holiday_dates
from crewfold.people.locks import lock_employee
from crewfold.people.models import Employee, User
from crewfold.people.selectors import get_working_days

MAX_RANGE_DAYS = 366


def check_leave_dates(*, employee: Employee, start_date: date, end_date: date, half_day: bool) -> None:
    detail = f"from {start_date}, to {end_date}, half_day {half_day}"
    if end_date < start_date:
        raise RuleError(
            "dates_out_of_order", detail=detail, message="The last day cannot be before the first.", field="to"
        )
    if half_day and end_date != start_date:
        raise RuleError("half_day_range", detail=detail, message="A half day is for a single date.", field="half_day")
    if (end_date - start_date).days >= MAX_RANGE_DAYS:
        raise RuleError("range_too_long", detail=detail, message="One request can cover up to a year.", field="to")
    check_within_employment(employee=employee, start_date=start_date, end_date=end_date)


def build_balance_error(*, available_days: Decimal, requested_days: Decimal, holder: str) -> RuleError:
    days_left = format_count(max(available_days, Decimal(0)), "day")
    days_needed = format_number(requested_days)
    return RuleError(
        "insufficient_balance",
        detail=f"requested_days {requested_days} exceeds the available balance {available_days}",
        message=f"Not enough balance. {holder} {days_left} left, and this request needs {days_needed}.",
    )


def build_leave_movement(leave_request: LeaveRequest, *, actor: User, days: Decimal, reason: str) -> LeaveMovement:
    return LeaveMovement(
        organisation_id=leave_request.organisation_id,
        employee_id=leave_request.employee_id,
        leave_type_id=leave_request.leave_type_id,
        kind=MovementKind.LEAVE,
        days=days,
        reason=reason,
        request=leave_request,
        actor=actor,
    )


@transaction.atomic(savepoint=False)
def submit_leave_request(
    *,
    actor: User,
    type_code: str,
    start_date: date,
    end_date: date,
    half_day: bool = False,
    reason: str = "",
    id: UUID | None = None,
) -> LeaveRequest:
    employee, organisation = actor.employee, actor.organisation
    check_leave_dates(employee=employee, start_date=start_date, end_date=end_date, half_day=half_day)
    lock_employee(employee.id)
    days = count_leave_days(
        start_date=start_date,
        end_date=end_date,
        half_day=half_day,
        working_days=get_working_days(employee=employee, organisation=organisation),
        holidays=get_holiday_dates(organisation=organisation, start_date=start_date, end_date=end_date),
    )
    if not days:
        detail = f"{start_date} to {end_date} contains no working day"
        raise RuleError("no_working_day", detail=detail, message="There is no working day in these dates.")
    balance = get_balance(employee=employee, type_code=type_code)
    leave_request = LeaveRequest(
        id=id or uuid4(),
        organisation=organisation,
        kind=RequestKind.LEAVE,
        employee=employee,
        leave_type=balance,
        start_date=start_date,
        end_date=end_date,
        half_day=half_day,
        days=days,
        reason=reason,
    )
    # Inserting first reports an overlap ahead of the balance that the overlapped request has reserved.
    insert_request(leave_request)
    available_days = balance.days - balance.pending_days
    if balance.is_paid and days > available_days:
        raise build_balance_error(available_days=available_days, requested_days=days, holder="You have")
    notify_approvers(actor=actor, request=leave_request)
    return leave_request


@transaction.atomic
def approve_leave_request(*, actor: User, leave_request: LeaveRequest) -> None:
    decide_request(actor=actor, request=leave_request, status=RequestStatus.APPROVED)
    if not leave_request.leave_type.is_paid:
        return
    balance = get_balance(employee=leave_request.employee, type_code=leave_request.leave_type.code)
    if leave_request.days > balance.days:
        holder = f"{leave_request.employee.name} has"
        raise build_balance_error(available_days=balance.days, requested_days=leave_request.days, holder=holder)
    build_leave_movement(leave_request, actor=actor, days=-leave_request.days, reason=str(leave_request)).save()


@transaction.atomic
def cancel_leave_request(*, actor: User, leave_request: LeaveRequest) -> None:
    was_approved = cancel_request(actor=actor, request=leave_request)
    if was_approved and leave_request.leave_type.is_paid:
        reason = f"Cancelled: {leave_request}"
        build_leave_movement(leave_request, actor=actor, days=leave_request.days, reason=reason).save()

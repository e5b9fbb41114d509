"""Shifts that a manager or HR records, directly or by approving a correction request."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.utils.timezone import now

from crewfold.approvals.models import RequestKind, RequestStatus
from crewfold.approvals.services import check_within_employment, decide_request, insert_request, notify_approvers
from crewfold.attendance.models import REPLACED_REASON, AttendanceCorrection, AttendanceEvent, EventStatus, EventType
from crewfold.attendance.shifts import Shift, get_check_ins, load_shifts
from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import NotAllowedError, RuleError
from crewfold.core.formatting import format_date
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Organisation
from crewfold.people.locks import lock_employee
from crewfold.people.models import Employee, User
from crewfold.people.selectors import can_supervise


@dataclass(frozen=True)
class ShiftPlan:
    started_at: datetime
    ended_at: datetime | None
    # The shifts of the same date that the new one overlaps.
    replaced_shifts: list[Shift]


def resolve_times(
    organisation: Organisation, *, day: date, check_in_time: time, check_out_time: time | None
) -> tuple[datetime, datetime | None]:
    """A check-out time that is not after the check-in time falls on the next date."""
    started_at, ended_at = datetime.combine(day, check_in_time, organisation.zone), None
    if check_out_time is not None:
        end_date = day if check_out_time > check_in_time else day + timedelta(days=1)
        ended_at = datetime.combine(end_date, check_out_time, organisation.zone)
    detail = f"shift from {started_at} to {ended_at}"
    if ended_at and ended_at - started_at > organisation.max_shift_duration:
        message = f"A shift can last up to {organisation.max_shift_hours} hours."
        raise RuleError("shift_too_long", detail=detail, message=message, field="check_out_time")
    if (ended_at or started_at) > now():
        field = "check_in_time" if started_at > now() else "check_out_time"
        raise RuleError("shift_in_future", detail=detail, message="This time has not come yet.", field=field)
    if ended_at is None and now() - started_at > organisation.max_shift_duration:
        raise RuleError(
            "check_out_required", detail=detail, message="Choose the check-out time.", field="check_out_time"
        )
    return started_at, ended_at


def plan_shift(
    organisation: Organisation, *, employee: Employee, day: date, check_in_time: time, check_out_time: time | None
) -> ShiftPlan:
    check_within_employment(employee=employee, start_date=day, end_date=day)
    started_at, ended_at = resolve_times(
        organisation, day=day, check_in_time=check_in_time, check_out_time=check_out_time
    )
    limit = organisation.max_shift_duration
    nearby = get_check_ins(organisation).filter(employee=employee, at__range=(started_at - limit, ended_at or now()))
    replaced_shifts = []
    for shift in load_shifts(nearby, organisation)[employee.id]:
        is_overlapping = shift.started_at != ended_at and (shift.ended_at is None or shift.ended_at > started_at)
        if is_overlapping and shift.date == day:
            replaced_shifts.append(shift)
        elif is_overlapping and (shift.ended_at or shift.started_at > started_at):
            detail = f"shift from {started_at} overlaps the shift from {shift.started_at}"
            message = f"These times overlap the shift of {format_date(shift.date)}."
            raise RuleError("shift_overlap", detail=detail, message=message)
    return ShiftPlan(started_at, ended_at, replaced_shifts)


def describe_times(organisation: Organisation, started_at: datetime, ended_at: datetime | None) -> str:
    end_text = f" to {ended_at.astimezone(organisation.zone):%H:%M}" if ended_at else ""
    return f"{started_at.astimezone(organisation.zone):%Y-%m-%d %H:%M}{end_text}"


def reject_replaced_shifts(shifts: list[Shift]) -> None:
    """The events stay in the history, as rejected."""
    check_in_ids = [shift.check_in_id for shift in shifts]
    events = AttendanceEvent.objects.filter(id__in=check_in_ids) | AttendanceEvent.objects.filter(
        check_in__in=check_in_ids
    )
    events.update(status=EventStatus.REJECTED, reason=REPLACED_REASON, check_in=None)


@transaction.atomic
def record_manual_shift(
    *,
    actor: User,
    employee: Employee,
    day: date,
    check_in_time: time,
    check_out_time: time | None,
    reason: str,
    id: UUID | None = None,
) -> AttendanceEvent:
    """Record a shift in place of those it overlaps on `day`, and return its check-in."""
    if not can_supervise(actor=actor, employee=employee):
        raise NotAllowedError(detail=f"only the manager of employee {employee.id} or HR records their attendance")
    organisation = actor.organisation
    lock_employee(employee.id)
    plan = plan_shift(
        organisation, employee=employee, day=day, check_in_time=check_in_time, check_out_time=check_out_time
    )
    reject_replaced_shifts(plan.replaced_shifts)
    shared_values = {
        "organisation": organisation,
        "employee": employee,
        "shift_date": day,
        "status": EventStatus.ACCEPTED,
        "reason": reason,
        "recorded_by": actor.employee,
    }
    check_in = AttendanceEvent.objects.create(id=id or uuid4(), type=EventType.IN, at=plan.started_at, **shared_values)
    if plan.ended_at:
        AttendanceEvent.objects.create(type=EventType.OUT, at=plan.ended_at, check_in=check_in, **shared_values)
    replaced = [describe_times(organisation, shift.started_at, shift.ended_at) for shift in plan.replaced_shifts]
    record_audit_entry(
        actor=actor,
        category=AuditCategory.ATTENDANCE,
        action="Recorded attendance",
        subject=employee,
        before={"shift": ", ".join(replaced)} if replaced else None,
        after={"shift": describe_times(organisation, plan.started_at, plan.ended_at), "reason": reason},
    )
    user_ids = list(User.objects.filter(employee=employee).values_list("id", flat=True))
    publish_stale_paths(["/attendance", "/home"], organisation_id=organisation.id, user_ids=user_ids)
    return check_in


@transaction.atomic
def submit_correction(
    *, actor: User, day: date, check_in_time: time, check_out_time: time, reason: str, id: UUID | None = None
) -> AttendanceCorrection:
    organisation, employee = actor.organisation, actor.employee
    lock_employee(employee.id)
    plan_shift(organisation, employee=employee, day=day, check_in_time=check_in_time, check_out_time=check_out_time)
    correction = AttendanceCorrection(
        id=id or uuid4(),
        organisation=organisation,
        kind=RequestKind.CORRECTION,
        employee=employee,
        start_date=day,
        end_date=day,
        check_in_time=check_in_time,
        check_out_time=check_out_time,
        reason=reason,
    )
    insert_request(correction)
    notify_approvers(actor=actor, request=correction)
    return correction


@transaction.atomic
def approve_correction(*, actor: User, correction: AttendanceCorrection) -> None:
    decide_request(actor=actor, request=correction, status=RequestStatus.APPROVED)
    record_manual_shift(
        actor=actor,
        employee=correction.employee,
        day=correction.start_date,
        check_in_time=correction.check_in_time,
        check_out_time=correction.check_out_time,
        reason=correction.reason,
    )

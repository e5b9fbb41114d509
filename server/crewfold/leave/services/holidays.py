"""Holiday changes, which recount the leave requests that cover them."""

from collections.abc import Collection
from datetime import date
from typing import Any

from django.db import transaction
from django.db.models import Q

from crewfold.approvals.models import ACTIVE_STATUSES, RequestStatus
from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry, save_audited_changes
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import RuleError
from crewfold.leave.models import LeaveMovement, LeaveRequest
from crewfold.leave.selectors import count_leave_days
from crewfold.leave.services.balances import BALANCE_PATHS
from crewfold.leave.services.requests import build_leave_movement
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Holiday, Role
from crewfold.people.locks import lock_all_employees
from crewfold.people.models import User
from crewfold.people.selectors import get_working_days

CATEGORY = AuditCategory.ORGANISATION
HOLIDAY_PATHS = ("/holidays", "/calendar", *BALANCE_PATHS)


def recount_requests(*, actor: User, changed_dates: Collection[date]) -> None:
    """The caller holds every employee's lock, so no request is counted against the old holidays meanwhile."""
    organisation = actor.organisation
    covers_date = Q(*[Q(start_date__lte=day, end_date__gte=day) for day in changed_dates], _connector=Q.OR)
    requests = LeaveRequest.objects.filter(covers_date, organisation=organisation, status__in=ACTIVE_STATUSES)
    holidays = set(Holiday.objects.filter(organisation=organisation).values_list("date", flat=True))
    changed_requests, movements = [], []
    for request in requests.select_related("employee", "leave_type"):
        days = count_leave_days(
            start_date=request.start_date,
            end_date=request.end_date,
            half_day=request.half_day,
            working_days=get_working_days(employee=request.employee, organisation=organisation),
            holidays=holidays,
        )
        if days == request.days:
            continue
        if request.status == RequestStatus.APPROVED and request.leave_type.is_paid:
            reason = f"Holiday change: {request}"
            movements.append(build_leave_movement(request, actor=actor, days=request.days - days, reason=reason))
        request.days = days
        changed_requests.append(request)
    LeaveRequest.objects.bulk_update(changed_requests, ["days"], batch_size=500)
    LeaveMovement.objects.bulk_create(movements)
    publish_stale_paths(HOLIDAY_PATHS, organisation_id=organisation.id, roles=list(Role))


def build_duplicate_error(day: date) -> RuleError:
    detail = f"a holiday exists on {day}"
    return RuleError("holiday_exists", detail=detail, message="This date is already a holiday.", field="date")


@transaction.atomic
def create_holiday(*, actor: User, **values: Any) -> Holiday:
    lock_all_employees(actor.organisation)
    with translate_violation("holiday_date_unique", build_duplicate_error(values["date"])):
        holiday = Holiday.objects.create(organisation=actor.organisation, **values)
    recount_requests(actor=actor, changed_dates=[holiday.date])
    record_audit_entry(
        actor=actor, category=CATEGORY, action="Added holiday", subject=holiday, after={"date": holiday.date}
    )
    return holiday


@transaction.atomic
def update_holiday(*, actor: User, holiday: Holiday, **changes: Any) -> None:
    lock_all_employees(actor.organisation)
    holiday.refresh_from_db()
    previous_date = holiday.date
    with translate_violation("holiday_date_unique", build_duplicate_error(changes.get("date", previous_date))):
        save_audited_changes(holiday, changes, actor=actor, category=CATEGORY, action="Changed holiday")
    recount_requests(actor=actor, changed_dates=[previous_date, holiday.date])


@transaction.atomic
def delete_holiday(*, actor: User, holiday: Holiday) -> None:
    lock_all_employees(actor.organisation)
    holiday.refresh_from_db()
    before = {"date": holiday.date}
    record_audit_entry(actor=actor, category=CATEGORY, action="Removed holiday", subject=holiday, before=before)
    holiday.delete()
    recount_requests(actor=actor, changed_dates=[holiday.date])

"""Counts the days of pending and approved leave again, after a change to the holidays or to a working week."""

from django.db.models import Q, QuerySet

from crewfold.approvals.models import ACTIVE_STATUSES, RequestStatus
from crewfold.leave.models import LeaveMovement, LeaveRequest
from crewfold.leave.selectors import count_leave_days
from crewfold.leave.services.balances import BALANCE_PATHS
from crewfold.leave.services.requests import build_leave_movement
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Holiday, Organisation, Role
from crewfold.people.locks import lock_all_employees
from crewfold.people.models import User
from crewfold.people.selectors import get_working_days


def get_active_leave(organisation: Organisation) -> QuerySet[LeaveRequest]:
    return LeaveRequest.objects.filter(organisation=organisation, status__in=ACTIVE_STATUSES)


def recount_requests(requests: QuerySet[LeaveRequest], *, actor: User, cause: str) -> None:
    """The caller holds every employee's lock, so no request is counted against the old calendar meanwhile."""
    organisation = actor.organisation
    holidays = set(Holiday.objects.filter(organisation=organisation).values_list("date", flat=True))
    changed_requests, movements = [], []
    for request in requests.select_related("employee", "leave_type"):
        days = count_leave_days(
            start_date=request.start_date,
            end_date=request.end_date,
            half_day=request.half_day,
            working_days=request.working_days or get_working_days(employee=request.employee, organisation=organisation),
            holidays=holidays,
        )
        if days == request.days:
            continue
        if request.status == RequestStatus.APPROVED and request.leave_type.is_paid:
            reason = f"{cause}: {request}"
            movements.append(build_leave_movement(request, actor=actor, days=request.days - days, reason=reason))
        request.days = days
        changed_requests.append(request)
    LeaveRequest.objects.bulk_update(changed_requests, ["days"], batch_size=500)
    LeaveMovement.objects.bulk_create(movements)


def apply_week_change(*, actor: User, request_condition: Q, previous_days: list[int]) -> None:
    """Recount the matching leave that has not started. Leave that has started keeps the week `previous_days`."""
    organisation = actor.organisation
    lock_all_employees(organisation)
    requests = get_active_leave(organisation).filter(request_condition)
    today = organisation.get_today()
    requests.filter(start_date__lte=today, working_days=None).update(working_days=previous_days)
    recount_requests(requests.filter(start_date__gt=today), actor=actor, cause="Working week change")
    publish_stale_paths(BALANCE_PATHS, organisation_id=organisation.id, roles=list(Role))

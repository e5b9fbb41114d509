"""Requests of every kind as one list, with what an approver needs to decide them."""

from datetime import date
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, OuterRef, Q, QuerySet, When

from crewfold.approvals.models import ACTIVE_STATUSES, EmployeeRequest, RequestKind, RequestStatus
from crewfold.approvals.selectors import can_decide_request, get_visible_requests
from crewfold.core.queries import build_sum_subquery
from crewfold.leave.models import LeaveMovement
from crewfold.people.models import User

# The child rows that `RequestSummarySerializer` reads, one entry per kind.
KIND_RELATIONS = [
    "leaverequest__leave_type",
    "overtimerequest",
    "attendancecorrection",
]
MAX_LISTED_ABSENCES = 20


def filter_team_leave(
    *, employee_id: UUID | OuterRef, manager_id: UUID | OuterRef, start_date: date | OuterRef, end_date: date | OuterRef
) -> QuerySet[EmployeeRequest]:
    """Return the leave requests in the dates from the manager's other direct reports."""
    is_teammate = Q(employee__manager_id=manager_id) & ~Q(employee_id=employee_id)
    return EmployeeRequest.objects.filter(
        is_teammate, kind=RequestKind.LEAVE, start_date__lte=end_date, end_date__gte=start_date
    )


def get_request_summaries(actor: User) -> QuerySet[EmployeeRequest]:
    """Return the visible requests. Pending leave has `balance_after` and, for its approvers, `away_names`."""
    is_pending_leave = Q(kind=RequestKind.LEAVE, status=RequestStatus.PENDING)
    movements = LeaveMovement.objects.filter(
        employee=OuterRef("employee_id"), leave_type=OuterRef("leaverequest__leave_type_id")
    )
    balance_after = build_sum_subquery(movements, "days") - F("leaverequest__days")
    team_leave = filter_team_leave(
        employee_id=OuterRef("employee_id"),
        manager_id=OuterRef("employee__manager_id"),
        start_date=OuterRef("start_date"),
        end_date=OuterRef("end_date"),
    )
    away_names = team_leave.filter(status=RequestStatus.APPROVED).distinct("employee_id").values("employee__name")
    requests = get_visible_requests(actor).select_related("employee", "decided_by", *KIND_RELATIONS)
    return requests.annotate(
        balance_after=Case(When(is_pending_leave, leaverequest__leave_type__is_paid=True, then=balance_after)),
        away_names=Case(When(is_pending_leave & ~Q(employee_id=actor.employee_id), then=ArraySubquery(away_names))),
    )


def list_team_absences(*, actor: User, request: EmployeeRequest) -> list[EmployeeRequest] | None:
    """Return the teammates' pending and approved leave, or None unless `actor` can decide this leave request."""
    if request.kind != RequestKind.LEAVE or not can_decide_request(actor=actor, request=request):
        return None
    if request.employee.manager_id is None:
        return []
    team_leave = filter_team_leave(
        employee_id=request.employee_id,
        manager_id=request.employee.manager_id,
        start_date=request.start_date,
        end_date=request.end_date,
    )
    absences = team_leave.filter(status__in=ACTIVE_STATUSES).select_related("employee")
    return list(absences.order_by("status", "start_date")[:MAX_LISTED_ABSENCES])

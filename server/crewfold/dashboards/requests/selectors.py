"""Requests of every kind as one list, with what an approver needs to decide them."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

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


def filter_team_leave(*, manager_ids: Collection[UUID], start_date: date, end_date: date) -> QuerySet[EmployeeRequest]:
    """Return the leave requests in the dates from the managers' direct reports."""
    return EmployeeRequest.objects.filter(
        employee__manager_id__in=manager_ids, kind=RequestKind.LEAVE, start_date__lte=end_date, end_date__gte=start_date
    )


def get_request_summaries(actor: User) -> QuerySet[EmployeeRequest]:
    """Return the visible requests. Pending leave has `balance_after`."""
    is_pending_leave = Q(kind=RequestKind.LEAVE, status=RequestStatus.PENDING)
    movements = LeaveMovement.objects.filter(
        employee=OuterRef("employee_id"), leave_type=OuterRef("leaverequest__leave_type_id")
    )
    balance_after = build_sum_subquery(movements, "days") - F("leaverequest__days")
    requests = get_visible_requests(actor).select_related(*KIND_RELATIONS)
    return requests.annotate(
        balance_after=Case(When(is_pending_leave, leaverequest__leave_type__is_paid=True, then=balance_after)),
    )


def find_away_names(*, actor: User, requests: Collection[EmployeeRequest]) -> dict[UUID, list[str]]:
    """Return, by the id of each leave request that `actor` can decide, the teammates on approved leave in its dates."""
    undecided = [
        request
        for request in requests
        if request.kind == RequestKind.LEAVE and can_decide_request(actor=actor, request=request)
    ]
    if not undecided:
        return {}
    team_leave = filter_team_leave(
        manager_ids={request.employee.manager_id for request in undecided if request.employee.manager_id},
        start_date=min(request.start_date for request in undecided),
        end_date=max(request.end_date for request in undecided),
    )
    columns = ["employee__manager_id", "employee_id", "employee__name", "start_date", "end_date"]
    absences_by_manager = defaultdict(list)
    for manager_id, *absence in team_leave.filter(status=RequestStatus.APPROVED).values_list(*columns):
        absences_by_manager[manager_id].append(absence)

    def list_names(request: EmployeeRequest) -> list[str]:
        names_by_id = {
            employee_id: name
            for employee_id, name, start_date, end_date in absences_by_manager[request.employee.manager_id]
            if start_date <= request.end_date and end_date >= request.start_date
        }
        names_by_id.pop(request.employee_id, None)
        return sorted(names_by_id.values())

    return {request.id: list_names(request) for request in undecided}


def list_team_absences(*, actor: User, request: EmployeeRequest) -> list[EmployeeRequest] | None:
    """Return the teammates' pending and approved leave, or None unless `actor` can decide this leave request."""
    if request.kind != RequestKind.LEAVE or not can_decide_request(actor=actor, request=request):
        return None
    if request.employee.manager_id is None:
        return []
    team_leave = filter_team_leave(
        manager_ids=[request.employee.manager_id],
        start_date=request.start_date,
        end_date=request.end_date,
    )
    absences = team_leave.filter(status__in=ACTIVE_STATUSES).exclude(employee=request.employee)
    return list(absences.select_related("employee").order_by("status", "start_date")[:MAX_LISTED_ABSENCES])

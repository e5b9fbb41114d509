"""The status changes that every kind of request shares.

Each function runs in its caller's transaction and under the employee's lock. A kind's own service calls it, then
applies its effects, such as a balance movement.
"""

from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils.timezone import now

from crewfold.approvals.models import ACTIVE_STATUSES, EmployeeRequest, RequestStatus
from crewfold.approvals.selectors import can_cancel_request, get_approvers
from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.compiled_queries import CompiledQuery
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import ConflictError, NotAllowedError, RuleError
from crewfold.core.formatting import format_date_range
from crewfold.notifications.live import publish_stale_paths
from crewfold.notifications.models import NoticeTarget
from crewfold.notifications.services import mark_target_notices_read, notify_users
from crewfold.organisations.models import Role
from crewfold.people.locks import lock_employee
from crewfold.people.models import Employee, User
from crewfold.people.selectors import can_supervise

REQUEST_PATHS = ("/requests", "/leave", "/overtime", "/attendance", "/calendar", "/home")


def announce_request(request: EmployeeRequest, *, recipient_ids: list[UUID], title: str) -> None:
    notify_users(
        recipient_ids,
        organisation_id=request.organisation_id,
        title=title,
        body=request.refuse_reason or format_date_range(request.start_date, request.end_date),
        target=NoticeTarget(request.kind),
        target_id=request.id,
        stale_paths=REQUEST_PATHS,
    )
    publish_stale_paths(REQUEST_PATHS, organisation_id=request.organisation_id, roles=[Role.HR])


def check_within_employment(*, employee: Employee, start_date: date, end_date: date) -> None:
    if start_date < (employee.join_date or start_date) or end_date > (employee.exit_date or end_date):
        detail = f"{start_date} to {end_date} is outside {employee.join_date} to {employee.exit_date}"
        raise RuleError("outside_employment", detail=detail, message="These dates are outside your employment.")


def insert_request(request: EmployeeRequest) -> None:
    """Insert a new `request`, refusing one that overlaps another of its kind."""
    overlap_error = RuleError(
        "request_overlap",
        detail=f"{request.start_date} to {request.end_date} overlaps a pending or approved {request.kind} request",
        message=f"You already have a request for {request.kind} on these dates.",
    )
    with translate_violation("request_no_overlap", overlap_error):
        request.save(force_insert=(EmployeeRequest,))


def list_approver_ids(*, actor: User, request: EmployeeRequest) -> list[UUID]:
    return [approver.user_id for approver in get_approvers(employee=request.employee, organisation=actor.organisation)]


def notify_approvers(*, actor: User, request: EmployeeRequest) -> None:
    title = f"{request.employee.name} sent a new {request.kind} request"
    announce_request(request, recipient_ids=list_approver_ids(actor=actor, request=request), title=title)


def lock_request(request: EmployeeRequest) -> None:
    """Take the employee's lock and reload `request`, which a concurrent decision may have changed."""
    lock_employee(request.employee_id)
    columns = [field.name for field in request._meta.concrete_fields if not field.is_relation]
    request.refresh_from_db(fields=columns)


def build_stale_status_error(request: EmployeeRequest) -> ConflictError:
    actor_column = "cancelled_by__name" if request.status == RequestStatus.CANCELLED else "decided_by__name"
    actor_name = EmployeeRequest.objects.values_list(actor_column, flat=True).get(id=request.id)
    return ConflictError(
        "already_decided",
        detail=f"request {request.id} has status {request.status}",
        message=f"This request was already {request.status}{f' by {actor_name}' if actor_name else ''}.",
    )


@CompiledQuery
def select_user_ids(*, employee_id: UUID, manager_id: UUID) -> QuerySet[User, Any]:
    return User.objects.filter(Q(employee_id=employee_id) | Q(employee_id=manager_id)).values_list("id", "employee_id")


def change_status(request: EmployeeRequest, *, actor: User, status: RequestStatus, **values: object) -> None:
    before = {"request": str(request), "status": request.status}
    for name, value in {"status": status, **values}.items():
        setattr(request, name, value)
    EmployeeRequest.objects.filter(id=request.id).update(status=status, **values)
    record_audit_entry(
        actor=actor,
        category=AuditCategory.REQUESTS,
        action=f"{status.label} {request.kind}",
        subject=request.employee,
        before=before,
        after={**before, "status": status},
    )
    if request.employee_id == actor.employee_id:
        recipient_ids = list_approver_ids(actor=actor, request=request)
        title = f"{request.employee.name} cancelled their {request.kind} request"
    else:
        manager_id = request.employee.manager_id or request.employee_id
        rows = select_user_ids.fetch_rows(employee_id=request.employee_id, manager_id=manager_id)
        recipient_ids = [user_id for user_id, employee_id in rows if employee_id == request.employee_id]
        # The manager gets no notice, but their list of approvals is stale when HR acts.
        manager_ids = [user_id for user_id, employee_id in rows if employee_id != request.employee_id]
        publish_stale_paths(REQUEST_PATHS, organisation_id=request.organisation_id, user_ids=manager_ids)
        title = f"{actor.employee.name} {status} your {request.kind} request"
    announce_request(request, recipient_ids=recipient_ids, title=title)


def decide_request(*, actor: User, request: EmployeeRequest, status: RequestStatus, reason: str | None = None) -> None:
    if not can_supervise(actor=actor, employee=request.employee):
        raise NotAllowedError(detail=f"only the employee's manager or HR decides request {request.id}, never its owner")
    lock_request(request)
    if request.status != RequestStatus.PENDING:
        raise build_stale_status_error(request)
    change_status(
        request, actor=actor, status=status, decided_by=actor.employee, decided_at=now(), refuse_reason=reason
    )
    mark_target_notices_read(user_id=actor.id, target_id=request.id)


def cancel_request(*, actor: User, request: EmployeeRequest) -> bool:
    """Cancel `request`. Return whether it had been approved, in which case the caller undoes its effects."""
    lock_request(request)
    if request.status not in ACTIVE_STATUSES:
        raise build_stale_status_error(request)
    if not can_cancel_request(actor=actor, request=request):
        raise NotAllowedError(detail=f"user {actor.id} cannot cancel {request.status} request {request.id}")
    was_approved = request.status == RequestStatus.APPROVED
    change_status(request, actor=actor, status=RequestStatus.CANCELLED, cancelled_by=actor.employee, cancelled_at=now())
    return was_approved

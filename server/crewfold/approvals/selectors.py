"""Who sees, decides and cancels a request."""

from datetime import date
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from crewfold.approvals.models import MODULE_BY_KIND, EmployeeRequest, RequestKind, RequestStatus, RequestT
from crewfold.core.compiled_queries import CompiledQuery
from crewfold.organisations.models import Organisation, Role
from crewfold.people.models import Employee, User
from crewfold.people.selectors import build_visibility_condition, can_supervise, filter_active_users, get_active_users

# A list reads nothing else of a request's employee and decider, and their other columns are half of a page's cost.
LISTED_EMPLOYEE_FIELDS = {"id", "name", "job_title", "manager"}
UNLISTED_PATHS = [
    f"{relation}__{field.name}"
    for relation in ("employee", "decided_by")
    for field in Employee._meta.concrete_fields
    if field.name not in LISTED_EMPLOYEE_FIELDS
]


def select_employees(requests: QuerySet[RequestT], *, is_list: bool) -> QuerySet[RequestT]:
    requests = requests.select_related("employee", "decided_by")
    return requests.defer(*UNLISTED_PATHS) if is_list else requests


def can_decide_request(*, actor: User, request: EmployeeRequest) -> bool:
    return request.status == RequestStatus.PENDING and can_supervise(actor=actor, employee=request.employee)


def can_cancel_request(*, actor: User, request: EmployeeRequest) -> bool:
    """The employee withdraws a pending request, and an approved one until it starts. After that HR cancels it."""
    is_own = request.employee_id == actor.employee_id
    is_other_hr = actor.has_role(Role.HR) and not is_own
    if request.status == RequestStatus.PENDING:
        return is_own or is_other_hr
    if request.status != RequestStatus.APPROVED or request.kind == RequestKind.CORRECTION:
        return False
    has_started = request.kind == RequestKind.LEAVE and request.start_date <= actor.organisation.get_today()
    return is_other_hr or (is_own and not has_started)


def get_visible_requests(actor: User) -> QuerySet[EmployeeRequest]:
    kinds = [kind for kind, module in MODULE_BY_KIND.items() if actor.organisation.has_module(module)]
    return EmployeeRequest.objects.filter(
        build_visibility_condition(actor), organisation=actor.organisation, kind__in=kinds
    )


def get_requests_to_decide(actor: User) -> QuerySet[EmployeeRequest]:
    return get_visible_requests(actor).filter(status=RequestStatus.PENDING).exclude(employee_id=actor.employee_id)


class Approver(NamedTuple):
    user_id: UUID
    employee_id: UUID
    name: str


APPROVER_COLUMNS = ("id", "employee_id", "employee__name")


@CompiledQuery
def select_deciding_manager(*, organisation_id: UUID, today: date, manager_id: UUID) -> QuerySet[User, Any]:
    users = filter_active_users(organisation_id=organisation_id, on_date=today)
    return users.filter(employee_id=manager_id, roles__overlap=[Role.MANAGER, Role.HR]).values_list(*APPROVER_COLUMNS)


def get_approvers(*, employee: Employee, organisation: Organisation) -> list[Approver]:
    """Return who is asked to decide: the employee's manager, or HR when the manager cannot."""
    if employee.manager_id:
        managers = select_deciding_manager.fetch_rows(
            organisation_id=organisation.id, today=organisation.get_today(), manager_id=employee.manager_id
        )
        if managers:
            return [Approver(*row) for row in managers]
    hr_users = get_active_users(organisation).filter(roles__contains=[Role.HR]).exclude(employee=employee)
    return [Approver(*row) for row in hr_users.values_list(*APPROVER_COLUMNS)]

"""Who sees, decides and cancels a request."""

from django.db.models import QuerySet

from crewfold.approvals.models import MODULE_BY_KIND, EmployeeRequest, RequestKind, RequestStatus, RequestT
from crewfold.organisations.models import Organisation, Role
from crewfold.people.models import Employee, User
from crewfold.people.selectors import build_visibility_condition, can_supervise, get_active_users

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


def get_approvers(*, employee: Employee, organisation: Organisation) -> list[User]:
    """Return who is asked to decide: the employee's manager, or HR when the manager cannot."""
    users = get_active_users(organisation).exclude(employee=employee).select_related("employee").only("employee__name")
    if employee.manager_id:
        managers = list(users.filter(employee_id=employee.manager_id, roles__overlap=[Role.MANAGER, Role.HR]))
        if managers:
            return managers
    return list(users.filter(roles__contains=[Role.HR]))

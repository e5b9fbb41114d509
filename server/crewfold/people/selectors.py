from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce, Greatest

from crewfold.core.queries import Figures, build_count_subquery
from crewfold.organisations.models import Module, Organisation, Role
from crewfold.people.models import Employee, EmployeeStatus, PayRate, RecruitStage, User


def build_report_condition(manager: User, *, prefix: str = "employee__") -> Q:
    """Match the records of `manager`'s direct reports. Under an OR, PostgreSQL hashes the subquery once."""
    return Q((f"{prefix}id__in", Employee.objects.filter(manager=manager.employee_id)))


def build_visibility_condition(actor: User, *, prefix: str = "employee__") -> Q:
    """Match the actor's own records, a manager's direct reports' too, and everyone's for HR.

    `prefix` is the path from the queried model to Employee; pass "" to query Employee itself.
    """
    if actor.has_role(Role.HR):
        return Q()
    is_own = Q((f"{prefix}id", actor.employee_id))
    return is_own | build_report_condition(actor, prefix=prefix) if actor.has_role(Role.MANAGER) else is_own


def can_supervise(*, actor: User, employee: Employee) -> bool:
    """Return whether `actor` is HR or the manager of `employee`. Nobody supervises themselves."""
    is_manager = actor.has_role(Role.MANAGER) and employee.manager_id == actor.employee_id
    return employee.id != actor.employee_id and (is_manager or actor.has_role(Role.HR))


def is_in_reporting_line(*, employee: Employee, head: Employee) -> bool:
    """Return whether `employee` is `head`, or reports to them at any depth."""
    ancestor: Employee | None = employee
    while ancestor is not None and ancestor != head:
        ancestor = ancestor.manager
    return ancestor is not None


def filter_active_users(*, organisation_id: UUID, on_date: date) -> QuerySet[User]:
    """Return the users who can sign in on `on_date`."""
    users = User.objects.filter(organisation_id=organisation_id, is_active=True, employee__status=EmployeeStatus.ACTIVE)
    # Redundant as a scope, but it keeps the join from reading other organisations' employees.
    users = users.filter(employee__organisation_id=organisation_id)
    return users.exclude(employee__exit_date__lt=on_date)


def get_active_users(organisation: Organisation) -> QuerySet[User]:
    return filter_active_users(organisation_id=organisation.id, on_date=organisation.get_today())


def get_working_days(*, employee: Employee, organisation: Organisation) -> list[int]:
    return employee.working_days or organisation.working_days


def annotate_pay(employees: QuerySet[Employee], *, on_date: date) -> QuerySet[Employee]:
    """Add `monthly_basic` and `monthly_allowances` in force on `on_date`, or on the join date if that is later."""
    rates = PayRate.objects.filter(
        employee=OuterRef("pk"), effective_month__lte=Greatest(Value(on_date), OuterRef("join_date"))
    ).order_by("-effective_month")
    return employees.annotate(
        monthly_basic=Coalesce(Subquery(rates.values("monthly_basic")[:1]), Value(Decimal(0))),
        monthly_allowances=Coalesce(Subquery(rates.values("monthly_allowances")[:1]), Value(Decimal(0))),
    )


def get_people_summary(organisation: Organisation) -> dict[str, object]:
    employees = Employee.objects.filter(organisation=organisation)
    is_active = Q(status=EmployeeStatus.ACTIVE)
    has_exited = Q(status=EmployeeStatus.EXITED)
    counts = employees.aggregate(
        active_count=Count("pk", filter=is_active),
        leaving_count=Count("pk", filter=is_active & Q(exit_date__isnull=False)),
        exited_count=Count("pk", filter=has_exited),
        candidate_count=Count("pk", filter=Q(status=EmployeeStatus.CANDIDATE)),
        **{stage: Count("pk", filter=Q(recruit_stage=stage) & ~has_exited) for stage in RecruitStage.values},
    )
    departments = employees.values("department").annotate(active_count=Count("pk", filter=is_active))
    return {**counts, "departments": departments.order_by("-active_count", "department")}


def build_people_figures(actor: User) -> Figures:
    figures: Figures = {}
    if actor.has_role(Role.HR) and actor.organisation.has_module(Module.HR):
        employees = Employee.objects.filter(organisation=actor.organisation)
        figures["active_employee_count"] = build_count_subquery(employees.filter(status=EmployeeStatus.ACTIVE))
    if actor.has_role(Role.ADMIN):
        figures["login_count"] = build_count_subquery(get_active_users(actor.organisation))
    return figures

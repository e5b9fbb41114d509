from datetime import date
from decimal import Decimal

from django.db.models import OuterRef, Q, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce, Greatest

from crewfold.organisations.models import Organisation, Role
from crewfold.people.models import Employee, EmployeeStatus, PayRate, User


def build_visibility_condition(actor: User, *, prefix: str = "employee__") -> Q:
    """Match the actor's own records, a manager's direct reports' too, and everyone's for HR.

    `prefix` is the path from the queried model to Employee; pass "" to query Employee itself.
    """
    if actor.has_role(Role.HR):
        return Q()
    is_own = Q((f"{prefix}id", actor.employee_id))
    return is_own | Q((f"{prefix}manager_id", actor.employee_id)) if actor.has_role(Role.MANAGER) else is_own


def can_supervise(*, actor: User, employee: Employee) -> bool:
    """Return whether `actor` is HR or the manager of `employee`. Nobody supervises themselves."""
    is_manager = actor.has_role(Role.MANAGER) and employee.manager_id == actor.employee_id
    return employee.id != actor.employee_id and (is_manager or actor.has_role(Role.HR))


def get_active_users(organisation: Organisation) -> QuerySet[User]:
    """Return the users who can sign in today."""
    users = User.objects.filter(organisation=organisation, is_active=True, employee__status=EmployeeStatus.ACTIVE)
    return users.exclude(employee__exit_date__lt=organisation.get_today())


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

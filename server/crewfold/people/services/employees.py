"""Employee records."""

from collections.abc import Collection
from copy import copy
from datetime import date
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.db.models import BigIntegerField, Max
from django.db.models.functions import Cast

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry, save_audited_changes
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import NotAllowedError, RuleError
from crewfold.notifications.live import publish_access_change, publish_stale_paths
from crewfold.organisations.models import Organisation, Role
from crewfold.people.locks import lock_organisation
from crewfold.people.models import Employee, EmployeeStatus, RecruitStage, User
from crewfold.people.selectors import is_in_reporting_line
from crewfold.people.services.pay import backdate_starting_pay, choose_effective_month, set_pay_rate
from crewfold.people.services.users import can_manage_roles, check_other_admin_remains

PAY_FIELDS = ("iban", "opening_gratuity")
PROTECTED_EMAIL_MESSAGE = "Only an admin can change this email, because it can reset a login with extra roles."
PEOPLE_PATHS = ("/employees", "/directory", "/users", "/audit-log", "/home")


def generate_employee_number(organisation: Organisation) -> str:
    numbered = Employee.objects.filter(organisation=organisation, employee_number__regex=r"^[0-9]{1,15}$")
    highest_number = numbered.aggregate(highest=Max(Cast("employee_number", BigIntegerField())))["highest"]
    return str((highest_number or 1000) + 1)


def check_employment_dates(*, status: str, join_date: date | None, exit_date: date | None) -> None:
    if status != EmployeeStatus.CANDIDATE and join_date is None:
        detail = f"join_date is required for status {status}"
        raise RuleError("join_date_required", detail=detail, message="Choose a join date.", field="join_date")
    if status == EmployeeStatus.EXITED and exit_date is None:
        detail = "exit_date is required for status exited"
        raise RuleError("exit_date_required", detail=detail, message="Choose the last working day.", field="exit_date")
    if join_date and exit_date and exit_date < join_date:
        detail = f"exit_date {exit_date} precedes join_date {join_date}"
        message = "The last working day cannot be before the join date."
        raise RuleError("exit_before_join", detail=detail, message=message, field="exit_date")


def check_manager(*, employee: Employee, manager: Employee) -> None:
    """The caller holds the organisation lock. `manager` may have been loaded before it was taken."""
    manager.refresh_from_db(fields=["status", "manager"])
    if manager.status != EmployeeStatus.ACTIVE:
        detail = f"manager {manager.id} has status {manager.status}"
        raise RuleError("manager_not_active", detail=detail, message="Choose a current employee.", field="manager_id")
    if is_in_reporting_line(employee=manager, head=employee):
        raise RuleError(
            "manager_cycle",
            detail=f"manager {manager.id} reports to employee {employee.id}",
            message=f"{manager.name} cannot be the manager: the reporting line would lead back to {employee.name}.",
            field="manager_id",
        )


def build_number_error(employee_number: str) -> RuleError:
    return RuleError(
        "employee_number_taken",
        detail=f"employee_number {employee_number!r} exists in this organisation",
        message="Someone already has this employee number.",
        field="employee_number",
    )


def check_recruit_stage(*, status: str, recruit_stage: str | None) -> None:
    is_being_recruited = recruit_stage not in (None, RecruitStage.HIRED)
    if is_being_recruited != (status == EmployeeStatus.CANDIDATE):
        raise RuleError(
            "stage_not_allowed",
            detail=f"recruit_stage {recruit_stage} does not fit status {status}",
            message="Only a candidate moves between stages, until they are hired.",
            field="recruit_stage",
        )


def check_employee(employee: Employee) -> None:
    """Check the unsaved values of `employee`."""
    check_employment_dates(status=employee.status, join_date=employee.join_date, exit_date=employee.exit_date)
    check_recruit_stage(status=employee.status, recruit_stage=employee.recruit_stage)
    if employee.status == EmployeeStatus.CANDIDATE and employee.exit_date:
        detail = "exit_date must be null for status candidate"
        raise RuleError("not_employed", detail=detail, message="A candidate has not joined yet.", field="exit_date")


def check_successor(*, employee: Employee, successor: Employee) -> None:
    if successor == employee or successor.status != EmployeeStatus.ACTIVE:
        detail = f"successor {successor.id} must be another active employee"
        message = "Choose another current employee."
        raise RuleError("successor_not_active", detail=detail, message=message, field="successor_id")


def can_change_email(*, actor: User, employee: Employee, login_roles: Collection[str]) -> bool:
    """A reset code goes to the email address, so changing it needs the right to reset the employee's login."""
    return employee.id == actor.employee_id or can_manage_roles(actor=actor, roles=login_roles)


def describe_change(*, before: Employee, after: Employee) -> str:
    if before.status == EmployeeStatus.CANDIDATE and after.status != EmployeeStatus.CANDIDATE:
        return "Hired"
    if before.exit_date != after.exit_date:
        return "Recorded exit" if after.exit_date else "Cancelled exit"
    return "Moved candidate" if before.recruit_stage != after.recruit_stage else "Changed profile"


def publish_people_change(employee: Employee) -> None:
    publish_stale_paths(PEOPLE_PATHS, organisation_id=employee.organisation_id, roles=[Role.HR, Role.ADMIN])


@transaction.atomic
def create_employee(
    *,
    actor: User | None,
    organisation: Organisation,
    monthly_basic: Decimal | None = None,
    monthly_allowances: Decimal | None = None,
    pay_effective_month: date | None = None,
    **values: Any,
) -> Employee:
    lock_organisation(organisation)
    employee = Employee(organisation=organisation, **values)
    if employee.manager:
        check_manager(employee=employee, manager=employee.manager)
    if employee.successor:
        check_successor(employee=employee, successor=employee.successor)
    if employee.status == EmployeeStatus.CANDIDATE:
        employee.recruit_stage = employee.recruit_stage or RecruitStage.APPLIED
    else:
        employee.employee_number = employee.employee_number or generate_employee_number(organisation)
    check_employee(employee)
    with translate_violation("employee_number_unique", build_number_error(employee.employee_number)):
        employee.save()
    after = {"name": employee.name, "department": employee.department, "status": employee.status}
    record_audit_entry(actor=actor, category=AuditCategory.PEOPLE, action="Added person", subject=employee, after=after)
    set_pay_rate(
        actor=actor,
        employee=employee,
        effective_month=choose_effective_month(
            employee=employee, requested_month=pay_effective_month, today=organisation.get_today()
        ),
        monthly_basic=monthly_basic,
        monthly_allowances=monthly_allowances,
    )
    publish_people_change(employee)
    return employee


def check_changes(*, actor: User, before: Employee, after: Employee) -> None:
    if before.status != EmployeeStatus.CANDIDATE and after.status == EmployeeStatus.CANDIDATE:
        detail = f"status cannot change from {before.status} to candidate"
        raise RuleError("already_hired", detail=detail, message=f"{before.name} is already hired.", field="status")
    check_employee(after)
    if after.manager and after.manager_id != before.manager_id:
        check_manager(employee=after, manager=after.manager)
    if after.successor and after.successor_id != before.successor_id:
        check_successor(employee=after, successor=after.successor)
    if not hasattr(before, "user"):
        return
    if after.exit_date:
        check_other_admin_remains(before.user)
    if after.email != before.email and not can_change_email(
        actor=actor, employee=before, login_roles=before.user.roles
    ):
        detail = f"only an admin changes the email of a user with roles {before.user.roles}"
        raise NotAllowedError(detail=detail, message=PROTECTED_EMAIL_MESSAGE)


@transaction.atomic
def update_employee(
    *,
    actor: User,
    employee: Employee,
    monthly_basic: Decimal | None = None,
    monthly_allowances: Decimal | None = None,
    pay_effective_month: date | None = None,
    **changes: Any,
) -> None:
    """Change the record and its pay. `workflows.services.employment` adds what hiring and exit do elsewhere."""
    lock_organisation(actor.organisation)
    was_candidate = employee.status == EmployeeStatus.CANDIDATE
    previous_join_date = employee.join_date
    if changes.get("status", employee.status) != EmployeeStatus.CANDIDATE and not changes.get("employee_number"):
        changes["employee_number"] = employee.employee_number or generate_employee_number(actor.organisation)
    changed_employee = copy(employee)
    for name, value in changes.items():
        setattr(changed_employee, name, value)
    check_changes(actor=actor, before=employee, after=changed_employee)

    pay_changes = {name: changes.pop(name) for name in PAY_FIELDS if name in changes}
    action = describe_change(before=employee, after=changed_employee)
    with translate_violation("employee_number_unique", build_number_error(changed_employee.employee_number)):
        save_audited_changes(employee, changes, actor=actor, category=AuditCategory.PEOPLE, action=action)
    save_audited_changes(employee, pay_changes, actor=actor, category=AuditCategory.PAY, action="Changed pay details")

    today = actor.organisation.get_today()
    if was_candidate:
        # A candidate has one rate, the offer, which starts when they join.
        pay_effective_month = (employee.join_date or today).replace(day=1)
        employee.pay_rates.update(effective_month=pay_effective_month)
    elif employee.join_date != previous_join_date:
        backdate_starting_pay({employee: previous_join_date})
    set_pay_rate(
        actor=actor,
        employee=employee,
        effective_month=choose_effective_month(employee=employee, requested_month=pay_effective_month, today=today),
        monthly_basic=monthly_basic,
        monthly_allowances=monthly_allowances,
    )
    publish_people_change(employee)
    if employee.exit_date and hasattr(employee, "user"):
        publish_access_change(employee.user.id)


@transaction.atomic
def delete_candidate(*, actor: User, employee: Employee) -> None:
    lock_organisation(actor.organisation)
    employee.refresh_from_db(fields=["status"])
    if employee.status != EmployeeStatus.CANDIDATE:
        detail = f"employee {employee.id} has status {employee.status}"
        raise RuleError("not_candidate", detail=detail, message="An employee's record stays. Record an exit instead.")
    record_audit_entry(actor=actor, category=AuditCategory.PEOPLE, action="Removed candidate", subject=employee)
    publish_people_change(employee)
    employee.delete()

"""Employee records and their pay."""

from datetime import date
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.db.models import BigIntegerField, Max
from django.db.models.functions import Cast

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry, save_audited_changes
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import RuleError
from crewfold.notifications.live import publish_access_change
from crewfold.organisations.models import Organisation
from crewfold.people.locks import lock_organisation
from crewfold.people.models import Employee, EmployeeStatus, PayRate, RecruitStage, User
from crewfold.people.services.users import check_other_admin_remains

PAY_FIELDS = ("iban", "opening_gratuity")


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
    if manager.status != EmployeeStatus.ACTIVE:
        detail = f"manager {manager.id} has status {manager.status}"
        raise RuleError("manager_not_active", detail=detail, message="Choose a current employee.", field="manager_id")
    ancestor: Employee | None = manager
    while ancestor is not None:
        if ancestor.id == employee.id:
            raise RuleError(
                "manager_cycle",
                detail=f"manager {manager.id} reports to employee {employee.id}",
                message=f"{manager.name} cannot be the manager: the reporting line would lead back to {employee.name}.",
                field="manager_id",
            )
        ancestor = ancestor.manager


def build_number_error(employee_number: str) -> RuleError:
    return RuleError(
        "employee_number_taken",
        detail=f"employee_number {employee_number!r} exists in this organisation",
        message="Someone already has this employee number.",
        field="employee_number",
    )


def set_pay_rate(
    *,
    actor: User | None,
    employee: Employee,
    effective_month: date,
    monthly_basic: Decimal | None = None,
    monthly_allowances: Decimal | None = None,
) -> None:
    """Set pay from `effective_month`. An amount that is None keeps the value in force in that month."""
    previous = employee.pay_rates.filter(effective_month__lte=effective_month).order_by("effective_month").last()
    before = {
        "monthly_basic": previous.monthly_basic if previous else Decimal(0),
        "monthly_allowances": previous.monthly_allowances if previous else Decimal(0),
    }
    given = {"monthly_basic": monthly_basic, "monthly_allowances": monthly_allowances}
    amounts = before | {name: amount for name, amount in given.items() if amount is not None}
    if amounts == before:
        return
    PayRate.objects.update_or_create(
        organisation_id=employee.organisation_id, employee=employee, effective_month=effective_month, defaults=amounts
    )
    after = {**amounts, "effective_month": f"{effective_month:%Y-%m}"}
    record_audit_entry(
        actor=actor, category=AuditCategory.PAY, action="Changed pay", subject=employee, before=before, after=after
    )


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
    check_employment_dates(status=employee.status, join_date=employee.join_date, exit_date=employee.exit_date)
    if employee.manager:
        check_manager(employee=employee, manager=employee.manager)
    if employee.status == EmployeeStatus.CANDIDATE:
        employee.recruit_stage = employee.recruit_stage or RecruitStage.APPLIED
    else:
        employee.employee_number = employee.employee_number or generate_employee_number(organisation)
    with translate_violation("employee_number_unique", build_number_error(employee.employee_number)):
        employee.save()
    after = {"name": employee.name, "department": employee.department, "status": employee.status}
    record_audit_entry(actor=actor, category=AuditCategory.PEOPLE, action="Added person", subject=employee, after=after)
    set_pay_rate(
        actor=actor,
        employee=employee,
        effective_month=(pay_effective_month or employee.join_date or organisation.get_today()).replace(day=1),
        monthly_basic=monthly_basic,
        monthly_allowances=monthly_allowances,
    )
    return employee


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
    lock_organisation(actor.organisation)
    status = changes.get("status", employee.status)
    exit_date = changes.get("exit_date", employee.exit_date)
    check_employment_dates(status=status, join_date=changes.get("join_date", employee.join_date), exit_date=exit_date)
    if changes.get("manager"):
        check_manager(employee=employee, manager=changes["manager"])
    if (exit_date or status != EmployeeStatus.ACTIVE) and hasattr(employee, "user"):
        check_other_admin_remains(employee.user)
        publish_access_change(employee.user.id)
    if status != EmployeeStatus.CANDIDATE and not changes.get("employee_number"):
        changes["employee_number"] = employee.employee_number or generate_employee_number(actor.organisation)
    pay_changes = {name: changes.pop(name) for name in PAY_FIELDS if name in changes}
    with translate_violation("employee_number_unique", build_number_error(changes.get("employee_number", ""))):
        save_audited_changes(employee, changes, actor=actor, category=AuditCategory.PEOPLE, action="Changed profile")
    save_audited_changes(employee, pay_changes, actor=actor, category=AuditCategory.PAY, action="Changed pay details")
    today = actor.organisation.get_today()
    set_pay_rate(
        actor=actor,
        employee=employee,
        effective_month=(pay_effective_month or max(today, employee.join_date or today)).replace(day=1),
        monthly_basic=monthly_basic,
        monthly_allowances=monthly_allowances,
    )

"""Every write to an employee passes through here, so hiring and exit have the same effects on any route."""

from typing import Any

from django.db import transaction
from django.db.models import Q

from crewfold.core.errors import ConflictError
from crewfold.leave.services.allocation import allocate_new_employee_leave, allocate_yearly_leave
from crewfold.leave.services.recounts import apply_week_change
from crewfold.people.locks import lock_all_employees, lock_organisation
from crewfold.people.models import Employee, EmployeeStatus, RecruitStage, User
from crewfold.people.selectors import get_working_days
from crewfold.people.services.employees import create_employee, update_employee
from crewfold.workflows.services.exits import apply_exit

Values = dict[str, Any]

# A change to one of these can reach other employees' rows.
EMPLOYMENT_FIELDS = {"status", "recruit_stage", "join_date", "exit_date", "working_days"}


def resolve_status(*, actor: User, employee: Employee, values: Values) -> Values:
    """Return `values` with the status, stage and exit fields that they imply.

    The exit date decides between active and exited: an employee is active until their last day has passed.
    """
    requested_status = values.get("status")
    if employee.status == EmployeeStatus.CANDIDATE:
        is_hired = values.get("recruit_stage") == RecruitStage.HIRED
        if not is_hired and requested_status in (None, EmployeeStatus.CANDIDATE):
            return values
        values = {**values, "recruit_stage": RecruitStage.HIRED}
    elif requested_status == EmployeeStatus.CANDIDATE:
        return values
    if employee.status == EmployeeStatus.EXITED and requested_status == EmployeeStatus.ACTIVE:
        values = {"exit_date": None, **values}
    if exit_date := values.get("exit_date", employee.exit_date):
        has_left = exit_date < actor.organisation.get_today()
        return {**values, "status": EmployeeStatus.EXITED if has_left else EmployeeStatus.ACTIVE}
    # `exited` without a date is kept, so that validation asks for the date.
    status = EmployeeStatus.EXITED if requested_status == EmployeeStatus.EXITED else EmployeeStatus.ACTIVE
    return {**values, "status": status, "exit_reason": None, "successor": None}


@transaction.atomic
def add_employee(*, actor: User, **values: Any) -> Employee:
    values = resolve_status(actor=actor, employee=Employee(), values=values)
    employee = create_employee(actor=actor, organisation=actor.organisation, **values)
    if employee.status == EmployeeStatus.ACTIVE:
        allocate_new_employee_leave(actor=actor, employee=employee)
    return employee


@transaction.atomic
def change_employee(*, actor: User, employee: Employee, **values: Any) -> None:
    lock_organisation(actor.organisation)
    if EMPLOYMENT_FIELDS & values.keys():
        lock_all_employees(actor.organisation)
    employee.refresh_from_db()
    previous_status, previous_join_date = employee.status, employee.join_date
    previous_days = get_working_days(employee=employee, organisation=actor.organisation)
    values = resolve_status(actor=actor, employee=employee, values=values)
    is_reinstated = previous_status == EmployeeStatus.EXITED and values["status"] == EmployeeStatus.ACTIVE
    if is_reinstated and employee.manager and employee.manager.status == EmployeeStatus.EXITED:
        values.setdefault("manager", None)
    update_employee(actor=actor, employee=employee, **values)

    if get_working_days(employee=employee, organisation=actor.organisation) != previous_days:
        apply_week_change(actor=actor, request_condition=Q(employee=employee), previous_days=previous_days)
    has_new_status = employee.status != previous_status
    if employee.status == EmployeeStatus.EXITED and has_new_status:
        apply_exit(actor=actor, leaver=employee)
    if employee.status == EmployeeStatus.ACTIVE and (has_new_status or employee.join_date != previous_join_date):
        allocate_yearly_leave(organisation=actor.organisation, actor=actor)


@transaction.atomic
def hire_candidate(*, actor: User, employee: Employee, **values: Any) -> None:
    lock_organisation(actor.organisation)
    employee.refresh_from_db(fields=["status"])
    if employee.status != EmployeeStatus.CANDIDATE:
        detail = f"employee {employee.id} has status {employee.status}"
        raise ConflictError("already_hired", detail=detail, message=f"{employee.name} is already hired.")
    change_employee(actor=actor, employee=employee, status=EmployeeStatus.ACTIVE, **values)

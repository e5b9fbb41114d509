"""Row locks that serialise writes. Take them in this order: organisation, then employees, then anything else."""

from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import QuerySet
from django.db.transaction import TransactionManagementError

from crewfold.core.compiled_queries import CompiledQuery
from crewfold.organisations.models import Organisation
from crewfold.people.models import Employee


def lock_organisation(organisation: Organisation) -> None:
    Organisation.objects.select_for_update(no_key=True).values_list("id").get(id=organisation.id)


@CompiledQuery
def select_employee_for_update(*, employee_id: UUID) -> QuerySet[Employee, Any]:
    return Employee.objects.select_for_update(no_key=True).filter(id=employee_id).values_list("id")


def lock_employee(employee_id: UUID) -> None:
    """Serialise changes to one employee's attendance, requests, balances and timesheets."""
    if not connection.in_atomic_block:
        raise TransactionManagementError("lock_employee must be called inside a transaction")
    if not select_employee_for_update.fetch_rows(employee_id=employee_id):
        raise Employee.DoesNotExist(f"no employee has id {employee_id}")


def lock_all_employees(organisation: Organisation) -> None:
    employees = Employee.objects.filter(organisation=organisation).order_by("id")
    list(employees.select_for_update(no_key=True).values_list("id"))

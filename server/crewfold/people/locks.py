"""Row locks that serialise writes. Take them in this order: organisation, then employees, then anything else."""

from uuid import UUID

from crewfold.organisations.models import Organisation
from crewfold.people.models import Employee


def lock_organisation(organisation: Organisation) -> None:
    Organisation.objects.select_for_update(no_key=True).values_list("id").get(id=organisation.id)


def lock_employee(employee_id: UUID) -> None:
    """Serialise changes to one employee's attendance, requests, balances and timesheets."""
    Employee.objects.select_for_update(no_key=True).values_list("id").get(id=employee_id)


def lock_all_employees(organisation: Organisation) -> None:
    employees = Employee.objects.filter(organisation=organisation).order_by("id")
    list(employees.select_for_update(no_key=True).values_list("id"))

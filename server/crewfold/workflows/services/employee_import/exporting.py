"""The current employees, in the form that the import reads."""

from collections.abc import Iterator

from crewfold.core.tables.writer import CellValue
from crewfold.people.models import EmployeeStatus
from crewfold.workflows.services.employee_import.roster import Roster


def iterate_export_rows(roster: Roster) -> Iterator[list[CellValue]]:
    keys = [column.key for column in roster.list_columns()]
    for employee in roster.employees_by_id.values():
        if employee.status == EmployeeStatus.ACTIVE:
            values = {
                **roster.get_values(employee, join_date=employee.join_date or roster.today),
                "employee_number": employee.employee_number,
                "manager": employee.manager_id and roster.employees_by_id[employee.manager_id].employee_number,
            }
            yield [values[key] for key in keys]

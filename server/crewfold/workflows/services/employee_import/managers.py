"""Links each row to its manager, who may be anywhere in the file or already in the organisation."""

from collections import defaultdict
from uuid import UUID

from crewfold.core.tables import Table
from crewfold.core.tables.cells import quote_cell
from crewfold.people.models import Employee, EmployeeStatus
from crewfold.workflows.services.employee_import.matching import RowChange, normalise_identifier
from crewfold.workflows.services.employee_import.roster import Roster


def index_managers(changes: list[RowChange], roster: Roster) -> dict[str, list[Employee]]:
    """Return employees by lower-case number, and current ones also by name where no number reads the same."""
    employees = [*roster.employees_by_id.values(), *(change.employee for change in changes if change.is_new)]
    names_in_file = {change.employee.id: change.name for change in changes}
    employees_by_name = defaultdict(list)
    for employee in employees:
        if employee.status == EmployeeStatus.ACTIVE:
            employees_by_name[normalise_identifier(names_in_file.get(employee.id, employee.name))].append(employee)
    employees_by_number = {normalise_identifier(employee.employee_number): [employee] for employee in employees}
    return {**employees_by_name, **employees_by_number}


def find_cycle_members(manager_ids: dict[UUID, UUID | None]) -> set[UUID]:
    """Return the employees whose reporting line leads back to themselves. Each employee is visited once."""
    visited_ids: set[UUID] = set()
    member_ids: set[UUID] = set()
    for start_id in manager_ids:
        path: list[UUID] = []
        employee_id: UUID | None = start_id
        while employee_id is not None and employee_id not in visited_ids:
            visited_ids.add(employee_id)
            path.append(employee_id)
            employee_id = manager_ids.get(employee_id)
        if employee_id is not None and employee_id in path:
            member_ids.update(path[path.index(employee_id) :])
    return member_ids


def link_manager(table: Table, change: RowChange, candidates: list[Employee], roster: Roster) -> None:
    cell, stored_manager_id = change.row.values["manager"], change.employee.manager_id
    if not candidates:
        table.add_error(
            change.row.number, "manager", f"Nobody in this file or in People has the number or name {quote_cell(cell)}."
        )
    elif len(candidates) > 1:
        table.add_error(
            change.row.number, "manager", f"Several people are called {quote_cell(cell)}. Use the employee number."
        )
    elif candidates[0].id == stored_manager_id:
        return
    elif candidates[0].status != EmployeeStatus.ACTIVE:
        table.add_error(change.row.number, "manager", f"{candidates[0].name} is not a current employee.")
    else:
        change.before["manager"] = stored_manager_id and roster.employees_by_id[stored_manager_id]
        change.after["manager"] = candidates[0]


def link_managers(table: Table, changes: list[RowChange], roster: Roster) -> None:
    """Add each new manager to its change, or an error to `table`."""
    candidates_by_label = index_managers(changes, roster)
    for change in changes:
        if label := change.row.values.get("manager"):
            link_manager(table, change, candidates_by_label.get(label.lower(), []), roster)
    relinked = [change for change in changes if "manager" in change.after]
    cycle_member_ids = find_cycle_members(
        {employee.id: employee.manager_id for employee in roster.employees_by_id.values()}
        | {change.employee.id: change.after["manager"].id for change in relinked}
    )
    for change in relinked:
        if change.employee.id in cycle_member_ids:
            table.add_error(change.row.number, "manager", f"This reporting line would lead back to {change.name}.")

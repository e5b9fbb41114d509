"""Matches each row to an employee by number, and works out what it changes. Nothing here writes."""

from dataclasses import dataclass
from typing import Any

from crewfold.core.tables import Row, Table
from crewfold.core.tables.sheets import clean_text
from crewfold.people.models import Employee, EmployeeStatus, User
from crewfold.people.services.employees import PROTECTED_EMAIL_MESSAGE, can_change_email
from crewfold.workflows.services.employee_import.roster import Roster


@dataclass(frozen=True)
class RowChange:
    """`employee` still has its stored values. `before` and `after` hold only the columns that differ."""

    row: Row
    employee: Employee
    is_new: bool
    before: dict[str, Any]
    after: dict[str, Any]

    @property
    def name(self) -> str:
        return str(self.after.get("name", self.employee.name))


def is_changed(cell_value: object, stored_value: object) -> bool:
    """An empty cell keeps the stored value, and so does text that differs only in what the reader cleans up."""
    return cell_value not in (None, clean_text(stored_value) if isinstance(stored_value, str) else stored_value)


def normalise_identifier(text: str) -> str:
    return (clean_text(text) or "").lower()


def compare_row(row: Row, employee: Employee | None, roster: Roster) -> RowChange:
    is_new = employee is None
    employee = employee or Employee(
        organisation_id=roster.organisation.id, employee_number=row.values["employee_number"]
    )
    # The starting pay of a future joiner moves with their join date, so look it up by the later of the two.
    join_date = max(row.values["join_date"] or roster.today, employee.join_date or roster.today)
    stored = roster.get_values(employee, join_date=join_date)
    after = {key: row.values[key] for key, value in stored.items() if is_changed(row.values.get(key), value)}
    return RowChange(row, employee, is_new, before={key: stored[key] for key in after}, after=after)


def share_name_part(first_name: str, second_name: str) -> bool:
    return not set(first_name.casefold().split()).isdisjoint(second_name.casefold().split())


def check_stored_employee(table: Table, change: RowChange, roster: Roster) -> None:
    employee, row_number = change.employee, change.row.number
    if employee.status != EmployeeStatus.ACTIVE and change.after:
        reason = "has left" if employee.status == EmployeeStatus.EXITED else "is a candidate"
        table.add_error(row_number, "employee_number", f"This is the number of {employee.name}, who {reason}.")
    elif employee.id in roster.login_roles and not share_name_part(employee.name, change.name):
        # Accepting the row would hand one person's login, history and pay to another.
        message = f"This is the number of {employee.name}. Use another number, or change the name in People first."
        table.add_error(row_number, "employee_number", message)
    elif employee.exit_date and change.after.get("join_date", employee.exit_date) > employee.exit_date:
        table.add_error(row_number, "join_date", f"This is after their last working day, {employee.exit_date}.")


def check_email_changes(table: Table, changes: list[RowChange], *, roster: Roster, actor: User) -> None:
    for change in changes:
        roles = roster.login_roles.get(change.employee.id)
        if (
            "email" in change.after
            and roles
            and not can_change_email(actor=actor, employee=change.employee, login_roles=roles)
        ):
            table.add_error(change.row.number, "email", PROTECTED_EMAIL_MESSAGE)


def get_unpadded_identity(employee_number: str, name: str) -> tuple[str, str]:
    return employee_number.lstrip("0").lower(), name.casefold()


def match_rows(table: Table, roster: Roster) -> list[RowChange]:
    """Return one change per employee number, and add an error to `table` for each row that cannot apply."""
    stored_employees = [employee for employee in roster.employees_by_id.values() if employee.employee_number]
    employees_by_number = {normalise_identifier(employee.employee_number): employee for employee in stored_employees}
    # A spreadsheet program drops the zeros of 0042 when it opens a .csv file.
    numbers_by_identity = {
        get_unpadded_identity(employee.employee_number, employee.name): employee.employee_number
        for employee in stored_employees
    }
    changes_by_number: dict[str, RowChange] = {}
    for row in table.rows:
        number = (row.values["employee_number"] or "").lower()
        if earlier_change := changes_by_number.get(number):
            table.add_error(row.number, "employee_number", f"This number is also in row {earlier_change.row.number}.")
        elif number:
            change = changes_by_number[number] = compare_row(row, employees_by_number.get(number), roster)
            if not change.is_new:
                check_stored_employee(table, change, roster)
            elif stored_number := numbers_by_identity.get(get_unpadded_identity(number, change.name)):
                message = f"{change.name} already has the number {stored_number}. Write it with the same zeros."
                table.add_error(row.number, "employee_number", message)
    return list(changes_by_number.values())

"""Decides which rows of an uploaded timecard are entries that Crewfold already has, and which are new."""

import json
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from itertools import count
from uuid import UUID, uuid5

from crewfold.core.formatting import format_count, format_date
from crewfold.core.tables import Row, Table
from crewfold.people.models import Employee
from crewfold.projects.models import Project, Task
from crewfold.timesheets.models import MAX_HOURS, MAX_NOTE_LENGTH, MIN_HOURS, EntrySource, TimesheetEntry


@dataclass
class RowMatches:
    entry_id_by_row: dict[int, UUID] = field(default_factory=dict)
    new_entry_by_row: dict[int, TimesheetEntry] = field(default_factory=dict)
    identical_entry_ids: list[UUID] = field(default_factory=list)
    # Rows of known entries whose values differ from the stored ones.
    differing_row_count: int = 0


def normalise_name(name: str | None) -> str:
    return " ".join((name or "").split()).casefold()


class WorkIndex:
    """The organisation's projects and tasks by name."""

    def __init__(self, organisation_id: UUID) -> None:
        projects = Project.objects.filter(organisation=organisation_id).order_by("-is_archived")
        self.project_ids = {normalise_name(name): pk for pk, name in projects.values_list("id", "name")}
        tasks = Task.objects.filter(organisation=organisation_id).values_list("id", "project_id", "title")
        self.task_ids = {(project_id, normalise_name(title)): pk for pk, project_id, title in tasks}


def build_entry(row: Row, *, entry_id: UUID, employee: Employee, work_index: WorkIndex) -> TimesheetEntry:
    """A project or task name that Crewfold does not know is kept in the note."""
    project_name, task_title = row.values.get("project"), row.values.get("task")
    project_id = work_index.project_ids.get(normalise_name(project_name))
    task_id = work_index.task_ids.get((project_id, normalise_name(task_title))) if project_id else None
    note_parts = [None if project_id else project_name, None if task_id else task_title, row.values.get("note")]
    return TimesheetEntry(
        id=entry_id,
        organisation_id=employee.organisation_id,
        employee_id=employee.id,
        project_id=project_id,
        task_id=task_id,
        date=row.values["date"],
        hours=row.values["hours"],
        note=" · ".join(filter(None, note_parts))[:MAX_NOTE_LENGTH],
        source=EntrySource.SHEET,
        synced_to_sheet=True,
        matches_original_row=True,
    )


def get_comparable_values(entry: TimesheetEntry) -> tuple[object, ...]:
    return entry.date, entry.hours, entry.project_id, entry.task_id, normalise_name(entry.note)


def find_stated_ids(rows: list[Row], stored_entries: dict[UUID, TimesheetEntry]) -> dict[int, UUID]:
    """Return the stored entry that each row's Entry ID names. A copied row repeats an id, and is a new row."""
    unclaimed_ids = {str(entry_id): entry_id for entry_id in stored_entries}
    return {
        row.number: entry_id
        for row in rows
        if (entry_id := unclaimed_ids.pop(normalise_name(row.values.get("entry_id")), None))
    }


def derive_ids(rows: list[Row], *, employee_id: UUID, stated_ids: set[UUID]) -> dict[int, UUID]:
    """Derive each row's id from its date, project and task, so that the same row gets the same id in any upload."""
    occurrences: dict[str, count[int]] = defaultdict(count)
    derived_ids = {}
    for row in rows:
        names = [normalise_name(row.values.get(key)) for key in ("project", "task")]
        key = json.dumps([str(row.values["date"]), *names])
        candidates = (uuid5(employee_id, f"{key}{occurrence}") for occurrence in occurrences[key])
        derived_ids[row.number] = next(candidate for candidate in candidates if candidate not in stated_ids)
    return derived_ids


def discard_rows_without_hours(table: Table, *, kept_row_numbers: set[int]) -> None:
    """Drop days off and footers, with their errors. `kept_row_numbers` stay: they may hold uncalculated formulas."""
    invalid_row_numbers = {error.row for error in table.errors if error.column == table.titles_by_key["hours"]}
    worked_row_numbers = {row.number for row in table.rows if row.values["hours"]} | invalid_row_numbers
    table.errors = [error for error in table.errors if error.row in worked_row_numbers]
    table.rows = [row for row in table.rows if row.number in worked_row_numbers or row.number in kept_row_numbers]


def check_hours(table: Table, *, new_entry_by_row: dict[int, TimesheetEntry], stored: list[TimesheetEntry]) -> None:
    hours_by_date: dict[date, Decimal] = defaultdict(Decimal)
    for entry in stored:
        hours_by_date[entry.date] += entry.hours
    for row_number, entry in new_entry_by_row.items():
        if entry.date is None or entry.hours is None:
            continue
        hours_by_date[entry.date] += entry.hours
        if entry.hours < MIN_HOURS:
            table.add_error(row_number, "hours", f"“{entry.hours}” is too low. Use {MIN_HOURS} or more.")
        elif hours_by_date[entry.date] > MAX_HOURS:
            total = format_count(hours_by_date[entry.date], "hour")
            message = f"This row brings {format_date(entry.date)} to {total}. A day holds {MAX_HOURS} at most."
            table.add_error(row_number, "hours", message)


def match_rows(table: Table, *, employee: Employee) -> RowMatches:
    """Match the rows of `table` to the employee's entries, and add broken rules to `table.errors`."""
    stored_entries = TimesheetEntry.objects.filter(employee=employee).in_bulk()
    stated_ids = find_stated_ids(table.rows, stored_entries)
    discard_rows_without_hours(table, kept_row_numbers=set(stated_ids))
    rows_without_id = [row for row in table.rows if row.number not in stated_ids]
    derived_ids = derive_ids(rows_without_id, employee_id=employee.id, stated_ids=set(stated_ids.values()))

    matches = RowMatches(entry_id_by_row=stated_ids | derived_ids)
    work_index = WorkIndex(employee.organisation_id)
    for row in table.rows:
        entry = build_entry(row, entry_id=matches.entry_id_by_row[row.number], employee=employee, work_index=work_index)
        if entry.id not in stored_entries:
            matches.new_entry_by_row[row.number] = entry
        elif get_comparable_values(entry) == get_comparable_values(stored_entries[entry.id]):
            matches.identical_entry_ids.append(entry.id)
        else:
            matches.differing_row_count += 1
    check_hours(table, new_entry_by_row=matches.new_entry_by_row, stored=list(stored_entries.values()))
    return matches

"""Imports employees from a file, all or nothing."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.db import transaction

from crewfold.core.memory import release_memory_after
from crewfold.core.tables import ImportReport, Table, read_table
from crewfold.core.tables.reader import Readable
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Role
from crewfold.people.locks import lock_all_employees, lock_organisation
from crewfold.people.models import User
from crewfold.workflows.services.employee_import.columns import list_columns
from crewfold.workflows.services.employee_import.managers import link_managers
from crewfold.workflows.services.employee_import.matching import RowChange, check_email_changes, match_rows
from crewfold.workflows.services.employee_import.roster import list_leave_types, load_roster
from crewfold.workflows.services.employee_import.saving import save_changes

MAX_SAMPLE_ROWS = 20
STALE_PATHS = ("/employees", "/directory", "/one-time-logins", "/home")


@dataclass(frozen=True)
class SampleRow:
    employee_number: str
    name: str
    department: str
    join_date: date
    monthly_basic: Decimal
    is_new: bool
    changed_columns: list[str]


@dataclass(frozen=True)
class EmployeeImportReport(ImportReport):
    sample_rows: list[SampleRow]


def build_sample_row(change: RowChange, table: Table) -> SampleRow:
    values = change.row.values
    return SampleRow(
        employee_number=change.employee.employee_number,
        name=change.name,
        department=values["department"],
        join_date=values["join_date"],
        monthly_basic=values["monthly_basic"],
        is_new=change.is_new,
        changed_columns=[] if change.is_new else [table.titles_by_key[key] for key in change.after],
    )


def build_report(table: Table, changes: list[RowChange]) -> EmployeeImportReport:
    created_count = sum(change.is_new for change in changes)
    report = table.build_report(created_count=created_count, updated_count=len(changes) - created_count)
    # Changes to stored employees come first, since they overwrite something.
    sample = [] if table.errors else sorted(changes, key=lambda change: change.is_new)[:MAX_SAMPLE_ROWS]
    return EmployeeImportReport(**vars(report), sample_rows=[build_sample_row(change, table) for change in sample])


@release_memory_after
def import_employees(*, actor: User, file: Readable, dry_run: bool) -> EmployeeImportReport:
    organisation = actor.organisation
    table = read_table(file, list_columns(currency=organisation.currency, leave_types=list_leave_types(organisation)))
    with transaction.atomic():
        if not dry_run:
            lock_organisation(organisation)
            lock_all_employees(organisation)
        roster = load_roster(organisation)
        matches = match_rows(table, roster)
        link_managers(table, matches, roster)
        check_email_changes(table, matches, roster=roster, actor=actor)
        changes = [change for change in matches if change.after]
        if not dry_run:
            table.raise_for_errors()
            save_changes(changes, roster=roster, actor=actor)
            publish_stale_paths(STALE_PATHS, organisation_id=organisation.id, roles=[Role.HR])
    return build_report(table, changes)

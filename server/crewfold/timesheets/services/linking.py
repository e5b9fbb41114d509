"""Links a spreadsheet as an employee's timecard, and imports its rows."""

import hashlib
from dataclasses import asdict, dataclass
from functools import partial
from pathlib import PurePath
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models.fields.files import FieldFile

from crewfold.core.memory import release_memory_after
from crewfold.core.tables import ImportReport, Table, read_table
from crewfold.people.locks import lock_employee
from crewfold.people.models import User
from crewfold.timesheets.models import Timecard, TimesheetEntry
from crewfold.timesheets.timecards.columns import COLUMNS
from crewfold.timesheets.timecards.matching import RowMatches, match_rows

INSERT_BATCH_SIZE = 2000
MAX_NAME_STEM_LENGTH = 200
PREVIEW_ENTRY_COUNT = 5


@dataclass(frozen=True)
class TimecardReport(ImportReport):
    differing_row_count: int
    # Rows that were left out because they have no hours.
    skipped_row_count: int
    first_new_entries: list[TimesheetEntry]


def delete_file_after_commit(file: FieldFile) -> None:
    if file.name:
        transaction.on_commit(partial(file.storage.delete, file.name), robust=True)


@transaction.atomic
def unlink_timecard(*, actor: User) -> None:
    """Delete the actor's timecard, if there is one. The entries stay, and count as unsynced."""
    lock_employee(actor.employee_id)
    if timecard := Timecard.objects.filter(employee=actor.employee_id).first():
        delete_file_after_commit(timecard.original_file)
        delete_file_after_commit(timecard.synced_file)
        timecard.delete()
        TimesheetEntry.objects.filter(employee=actor.employee_id).update(
            synced_to_sheet=False, matches_original_row=False
        )


def replace_timecard(*, actor: User, file: UploadedFile, table: Table, matches: RowMatches) -> None:
    file.seek(0)
    content = file.read()
    sha256 = hashlib.sha256(content).hexdigest()
    is_linked = Timecard.objects.filter(employee=actor.employee_id, original_sha256=sha256).exists()
    if is_linked and not matches.new_entry_by_row:
        return
    unlink_timecard(actor=actor)
    TimesheetEntry.objects.filter(id__in=matches.identical_entry_ids).update(
        synced_to_sheet=True, matches_original_row=True
    )
    TimesheetEntry.objects.bulk_create(matches.new_entry_by_row.values(), batch_size=INSERT_BATCH_SIZE)
    extension = table.layout.table_format
    Timecard.objects.create(
        organisation=actor.organisation,
        employee=actor.employee,
        name=f"{PurePath(str(file.name)).stem[:MAX_NAME_STEM_LENGTH]}.{extension}",
        original_file=ContentFile(content, name=f"{uuid4()}.{extension}"),
        original_sha256=sha256,
        layout=asdict(table.layout),
        entry_id_by_row={row_number: str(entry_id) for row_number, entry_id in matches.entry_id_by_row.items()},
    )


@release_memory_after
def link_timecard(*, actor: User, file: UploadedFile, dry_run: bool) -> TimecardReport:
    """Import the new rows of `file`, all or nothing. A row of a known entry never changes that entry."""
    table = read_table(file, COLUMNS)
    file_row_count = len(table.rows)
    with transaction.atomic():
        lock_employee(actor.employee_id)
        matches = match_rows(table, employee=actor.employee)
        if not dry_run:
            table.raise_for_errors()
            replace_timecard(actor=actor, file=file, table=table, matches=matches)
    new_entries = [] if table.errors else list(matches.new_entry_by_row.values())
    return TimecardReport(
        **vars(table.build_report(created_count=len(new_entries))),
        differing_row_count=matches.differing_row_count,
        skipped_row_count=file_row_count - len(table.rows),
        first_new_entries=new_entries[:PREVIEW_ENTRY_COUNT],
    )

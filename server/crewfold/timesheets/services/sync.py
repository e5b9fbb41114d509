"""Writes an employee's entries into their timecard.

A sync builds the whole file from the unchanged upload and the current entries. However often it runs or fails, each
entry therefore has exactly one row, with its current values.
"""

import logging
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils.timezone import now

from crewfold.core.errors import RuleError
from crewfold.core.tables import TableLayout
from crewfold.notifications.live import publish_stale_paths
from crewfold.people.locks import lock_employee
from crewfold.people.models import User
from crewfold.timesheets.models import SyncStatus, Timecard, TimesheetEntry
from crewfold.timesheets.services.linking import delete_file_after_commit
from crewfold.timesheets.timecards.editing import RowChanges, edit_timecard

logger = logging.getLogger(__name__)


def mark_sync_queued(*, actor: User) -> None:
    if not Timecard.objects.filter(employee=actor.employee_id).update(sync_status=SyncStatus.QUEUED):
        raise RuleError(
            "no_timecard",
            detail=f"employee {actor.employee_id} has no timecard",
            message="Link a spreadsheet before you sync.",
        )


def build_row_changes(timecard: Timecard) -> RowChanges:
    row_number_by_id = {entry_id: int(row_number) for row_number, entry_id in timecard.entry_id_by_row.items()}
    entries = TimesheetEntry.objects.filter(employee=timecard.employee_id).order_by("created_at", "date", "id")
    changes = RowChanges()
    for entry_id, date, hours, project, task, note, matches_original_row in entries.values_list(
        "id", "date", "hours", "project__name", "task__title", "note", "matches_original_row"
    ):
        id_value = {"entry_id": str(entry_id)}
        values = {"date": date, "hours": hours, "project": project, "task": task, "note": note or None, **id_value}
        if row_number := row_number_by_id.pop(str(entry_id), None):
            changes.updated_rows[row_number] = id_value if matches_original_row else values
        else:
            changes.appended_rows.append(values)
    changes.cleared_row_numbers = list(row_number_by_id.values())
    return changes


@transaction.atomic
def write_synced_file(timecard: Timecard) -> None:
    layout = TableLayout(**timecard.layout)
    with timecard.original_file.open("rb") as original_file:
        content = edit_timecard(original_file.read(), layout, build_row_changes(timecard))
    delete_file_after_commit(timecard.synced_file)
    timecard.synced_file.save(f"{uuid4()}.{layout.table_format}", ContentFile(content), save=False)
    TimesheetEntry.objects.filter(employee=timecard.employee_id, synced_to_sheet=False).update(synced_to_sheet=True)
    Timecard.objects.filter(id=timecard.id).update(
        synced_file=timecard.synced_file.name, sync_status=SyncStatus.IDLE, synced_at=now(), deleted_entry_count=0
    )


@transaction.atomic
def run_queued_sync(employee_id: UUID) -> None:
    """Do nothing unless the employee's timecard is queued, so that a job may be delivered twice."""
    lock_employee(employee_id)
    timecard = Timecard.objects.filter(employee=employee_id, sync_status=SyncStatus.QUEUED).first()
    if timecard is None:
        return
    try:
        write_synced_file(timecard)
    except Exception:
        # Storage and the workbook library raise many types, and the user's next step is Retry for all of them.
        logger.exception("sync of timecard %s failed", timecard.id)
        Timecard.objects.filter(id=timecard.id).update(sync_status=SyncStatus.FAILED)
    user_ids = list(User.objects.filter(employee=employee_id).values_list("id", flat=True))
    publish_stale_paths(["/timesheets"], organisation_id=timecard.organisation_id, user_ids=user_ids)

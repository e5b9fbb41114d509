from decimal import Decimal

import pgtrigger
from django.db import models
from django.db.models import Q

from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee
from crewfold.projects.models import Project, Task
from crewfold.timesheets.triggers import TOTAL_TRIGGERS

MIN_HOURS = Decimal("0.25")
MAX_HOURS = Decimal(24)
MAX_NOTE_LENGTH = 500

CHECK_DAILY_LIMIT = f"""
    PERFORM FROM timesheets_timesheetentry entry
    JOIN (SELECT DISTINCT employee_id, date FROM written_entries) written USING (employee_id, date)
    GROUP BY employee_id, date HAVING SUM(entry.hours) > {MAX_HOURS};
    IF FOUND THEN
        RAISE check_violation USING MESSAGE = 'hours of one employee and date must total at most {MAX_HOURS}';
    END IF;
    RETURN NULL;
"""


def build_daily_limit_trigger(name: str, operation: pgtrigger.Operation) -> pgtrigger.Trigger:
    return pgtrigger.Trigger(
        name=name,
        level=pgtrigger.Statement,
        when=pgtrigger.After,
        operation=operation,
        referencing=pgtrigger.Referencing(new="written_entries"),  # type: ignore[no-untyped-call]
        func=CHECK_DAILY_LIMIT,
    )


class EntrySource(models.TextChoices):
    QUICK = "quick"
    GROUP = "group"
    SHEET = "sheet"


class SyncStatus(models.TextChoices):
    IDLE = "idle"
    QUEUED = "queued"
    FAILED = "failed"


class TimesheetEntry(OrganisationRecord):
    employee = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="+", db_index=False)
    # The task's project whenever there is a task.
    project = models.ForeignKey(Project, null=True, on_delete=models.PROTECT, related_name="+")
    task = models.ForeignKey(Task, null=True, on_delete=models.PROTECT, related_name="+")
    date = models.DateField()
    hours = models.DecimalField(max_digits=4, decimal_places=2)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    source = models.CharField(max_length=8, choices=EntrySource.choices)
    synced_to_sheet = models.BooleanField(default=False)
    # True while the uploaded timecard has a row with this entry's values. A sync leaves that row as the user wrote it.
    matches_original_row = models.BooleanField(default=False)

    class Meta:
        verbose_name_plural = "timesheet entries"
        indexes = [models.Index(fields=["employee", "date"]), models.Index(fields=["organisation", "-date"])]
        constraints = [
            models.CheckConstraint(name="entry_hours_in_range", condition=Q(hours__range=(MIN_HOURS, MAX_HOURS))),
            models.CheckConstraint(
                name="entry_task_has_project", condition=Q(task__isnull=True) | Q(project__isnull=False)
            ),
        ]
        triggers = [
            build_daily_limit_trigger("daily_limit_on_insert", pgtrigger.Insert),
            build_daily_limit_trigger("daily_limit_on_update", pgtrigger.Update),
            *TOTAL_TRIGGERS,
        ]

    def __str__(self) -> str:
        return f"{self.hours} h on {self.date}"


class HoursTotal(models.Model):
    """An employee's hours on a task, or on a project without a task. Triggers on the entries write it."""

    # The entries that a row sums protect these records, and the row goes with the last of them.
    project = models.ForeignKey(
        Project, on_delete=models.DO_NOTHING, related_name="+", db_constraint=False, db_index=False
    )
    task = models.ForeignKey(Task, null=True, on_delete=models.DO_NOTHING, related_name="+", db_constraint=False)
    employee = models.ForeignKey(
        Employee, on_delete=models.DO_NOTHING, related_name="+", db_constraint=False, db_index=False
    )
    hours = models.DecimalField(max_digits=12, decimal_places=2)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="hours_total_unique", fields=["project", "task", "employee"], nulls_distinct=False
            )
        ]

    def __str__(self) -> str:
        return f"{self.hours} h"


class Timecard(OrganisationRecord):
    """The spreadsheet that an employee linked."""

    employee = models.OneToOneField(Employee, on_delete=models.CASCADE, related_name="+")
    name = models.CharField(max_length=255)
    # The upload, which is never changed.
    original_file = models.FileField(upload_to="timecards")
    original_sha256 = models.CharField(max_length=64)
    # The upload's `TableLayout`.
    layout = models.JSONField()
    # The entry that each row of the upload stands for, by row number.
    entry_id_by_row = models.JSONField(default=dict)
    # The upload with every entry written into it. Blank until the first sync.
    synced_file = models.FileField(upload_to="timecards", blank=True)
    sync_status = models.CharField(max_length=8, choices=SyncStatus.choices, default=SyncStatus.IDLE)
    synced_at = models.DateTimeField(null=True)
    # Entries deleted since the last sync, whose rows are still in the file.
    deleted_entry_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return self.name

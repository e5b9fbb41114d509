"""Writes timesheet entries. Each write locks its employees, so the daily limit holds across concurrent requests."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any, TypedDict
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet

from crewfold.core.compiled_queries import CompiledQuery
from crewfold.core.errors import NotFoundError, RuleError
from crewfold.core.formatting import format_count, format_date
from crewfold.notifications.live import publish_stale_paths
from crewfold.people.locks import lock_employee
from crewfold.people.models import User
from crewfold.projects.models import Project, Task
from crewfold.timesheets.models import MAX_HOURS, EntrySource, Timecard, TimesheetEntry
from crewfold.timesheets.selectors import Work, get_team, sum_hours_by_employee

ENTRY_PATHS = ("/timesheets", "/home")


class MemberHours(TypedDict):
    employee_id: UUID
    hours: Decimal


def get_work(*, actor: User, project_id: UUID | None, task_id: UUID | None) -> Work:
    if task_id is None:
        return Work(Project.objects.get(organisation=actor.organisation, id=project_id)) if project_id else Work()
    task = Task.objects.select_related("project").get(organisation=actor.organisation, id=task_id)
    if project_id not in (None, task.project_id):
        raise RuleError(
            "task_not_in_project",
            detail=f"task {task_id} does not belong to project {project_id}",
            message="This task belongs to another project.",
            field="task_id",
        )
    return Work(task.project, task)


def describe_excess(*, logged_hours: Decimal, hours: Decimal, on_date: date) -> str:
    logged, total = format_count(logged_hours, "hour"), format_count(logged_hours + hours, "hour")
    return f"{format_date(on_date)} already has {logged}, so this would make {total}. A day holds {MAX_HOURS} at most."


@CompiledQuery
def select_other_hours(*, employee_id: UUID, on_date: date, entry_id: UUID) -> QuerySet[TimesheetEntry, Any]:
    return TimesheetEntry.objects.filter(employee=employee_id, date=on_date).exclude(id=entry_id).values_list("hours")


def check_daily_limit(entry: TimesheetEntry) -> None:
    rows = select_other_hours.fetch_rows(employee_id=entry.employee_id, on_date=entry.date, entry_id=entry.id)
    logged_hours = sum((hours for (hours,) in rows), Decimal(0))
    if logged_hours + entry.hours > MAX_HOURS:
        raise RuleError(
            "daily_limit_exceeded",
            detail=f"hours {entry.hours} plus {logged_hours} logged on {entry.date} exceed {MAX_HOURS}",
            message=describe_excess(logged_hours=logged_hours, hours=entry.hours, on_date=entry.date),
            field="hours",
        )


@transaction.atomic(savepoint=False)
def log_hours(
    *, actor: User, project_id: UUID | None = None, task_id: UUID | None = None, **values: Any
) -> TimesheetEntry:
    work = get_work(actor=actor, project_id=project_id, task_id=task_id)
    entry = TimesheetEntry(
        organisation=actor.organisation,
        employee=actor.employee,
        project=work.project,
        task=work.task,
        source=EntrySource.QUICK,
        **values,
    )
    lock_employee(actor.employee_id)
    check_daily_limit(entry)
    entry.save(force_insert=True)
    return entry


def check_group_daily_limit(entries: Sequence[MemberHours], *, names: dict[UUID, str], on_date: date) -> None:
    logged_hours_by_id = sum_hours_by_employee(names.keys(), on_date=on_date)
    fields: dict[str, list[str]] = {}
    failures: list[str] = []
    for index, entry in enumerate(entries):
        logged_hours = logged_hours_by_id.get(entry["employee_id"], Decimal(0))
        if logged_hours + entry["hours"] > MAX_HOURS:
            message = describe_excess(logged_hours=logged_hours, hours=entry["hours"], on_date=on_date)
            fields[f"entries.{index}.hours"] = [message]
            failures.append(f"{names[entry['employee_id']]} ({format_count(logged_hours + entry['hours'], 'hour')})")
    if failures:
        raise RuleError(
            "daily_limit_exceeded",
            detail=f"{', '.join(fields)} would exceed {MAX_HOURS} on {on_date}",
            message=f"Nothing was saved. Over {MAX_HOURS} hours on {format_date(on_date)}: {', '.join(failures)}.",
            fields=fields,
        )


@transaction.atomic(savepoint=False)
def log_group_hours(
    *,
    actor: User,
    date: date,
    entries: Sequence[MemberHours],
    project_id: UUID | None = None,
    task_id: UUID | None = None,
    note: str = "",
) -> None:
    """Log hours for several of the actor's direct reports, all or nothing."""
    work = get_work(actor=actor, project_id=project_id, task_id=task_id)
    team = get_team(actor).filter(id__in=[entry["employee_id"] for entry in entries]).order_by("id")
    members = list(team.select_for_update(no_key=True, of=["self"]).values_list("id", "name", "user__id"))
    names = {employee_id: name for employee_id, name, _ in members}
    if unknown_indexes := [index for index, entry in enumerate(entries) if entry["employee_id"] not in names]:
        raise NotFoundError(
            "not_found",
            detail=f"entries {unknown_indexes} name no active direct report",
            message="Nothing was saved, because someone in this list is no longer in your team.",
            fields={f"entries.{index}.employeeId": ["No longer in your team."] for index in unknown_indexes},
        )
    check_group_daily_limit(entries, names=names, on_date=date)
    TimesheetEntry.objects.bulk_create(
        TimesheetEntry(
            organisation=actor.organisation,
            project=work.project,
            task=work.task,
            date=date,
            note=note,
            source=EntrySource.GROUP,
            **entry,
        )
        for entry in entries
    )
    user_ids = [user_id for _, _, user_id in members if user_id]
    publish_stale_paths(ENTRY_PATHS, organisation_id=actor.organisation_id, user_ids=user_ids)


@transaction.atomic
def update_entry(*, actor: User, entry: TimesheetEntry, **values: Any) -> None:
    lock_employee(entry.employee_id)
    entry.refresh_from_db()
    if "project_id" in values or "task_id" in values:
        # A new task decides the project. Without one, the stored task stays for as long as its project does.
        project_id = values.pop("project_id", None if values.get("task_id") else entry.project_id)
        task_id = values.pop("task_id", entry.task_id if project_id == entry.project_id else None)
        work = get_work(actor=actor, project_id=project_id, task_id=task_id)
        values.update(project=work.project, task=work.task)
    changes = {name: value for name, value in values.items() if getattr(entry, name) != value}
    if not changes:
        return
    changes.update(synced_to_sheet=False, matches_original_row=False)
    for name, value in changes.items():
        setattr(entry, name, value)
    check_daily_limit(entry)
    entry.save(update_fields=changes)


@transaction.atomic
def delete_entry(entry: TimesheetEntry) -> None:
    lock_employee(entry.employee_id)
    entry.refresh_from_db()
    # An entry edited after a sync is unsynced and still has a row, so every deletion counts.
    Timecard.objects.filter(employee=entry.employee_id).update(deleted_entry_count=F("deleted_entry_count") + 1)
    entry.delete()

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, Q, QuerySet, Sum

from crewfold.core.queries import Figures, build_count_subquery, build_sum_subquery
from crewfold.organisations.models import Module, Role
from crewfold.people.models import Employee, EmployeeStatus, User
from crewfold.people.selectors import build_report_condition
from crewfold.projects.models import Project, Task, TaskStatus
from crewfold.timesheets.models import HoursTotal, Timecard, TimesheetEntry

RECENT_ENTRY_COUNT = 100
SUGGESTION_COUNT = 6


@dataclass(frozen=True)
class Work:
    """What hours are logged on: a project, one of its tasks, or neither."""

    project: Project | None = None
    task: Task | None = None


def filter_visible_entries(entries: QuerySet[TimesheetEntry], *, actor: User) -> QuerySet[TimesheetEntry]:
    is_own = Q(employee=actor.employee_id)
    return entries.filter(is_own | build_report_condition(actor) if actor.has_role(Role.MANAGER) else is_own)


def get_team(manager: User) -> QuerySet[Employee]:
    return Employee.objects.filter(manager=manager.employee_id, status=EmployeeStatus.ACTIVE)


def sum_hours_by_employee(employee_ids: Collection[UUID], *, on_date: date) -> dict[UUID, Decimal]:
    entries = TimesheetEntry.objects.filter(employee__in=employee_ids, date=on_date)
    return dict(entries.values_list("employee").annotate(Sum("hours")))


def annotate_employee_hours(employees: QuerySet[Employee], *, start_date: date, end_date: date) -> QuerySet[Employee]:
    entries = TimesheetEntry.objects.filter(employee=OuterRef("pk"), date__range=(start_date, end_date))
    return employees.annotate(hours=build_sum_subquery(entries, "hours"))


def annotate_project_hours(projects: QuerySet[Project]) -> QuerySet[Project]:
    return projects.annotate(hours=build_sum_subquery(HoursTotal.objects.filter(project=OuterRef("pk")), "hours"))


def get_task_hours(task: Task) -> dict[str, Any]:
    totals = HoursTotal.objects.filter(task=task).values(
        "employee_id", name=F("employee__name"), total_hours=F("hours")
    )
    people = list(totals.order_by("-total_hours", "name"))
    return {"total_hours": sum(person["total_hours"] for person in people), "people": people}


def list_suggested_work(actor: User) -> list[Work]:
    """Return what the actor logged hours on most recently, then their unfinished tasks."""
    entries = TimesheetEntry.objects.filter(employee=actor.employee_id, project__is_archived=False)
    recent_entries = entries.exclude(task__status=TaskStatus.DONE).select_related("project", "task")
    tasks = Task.objects.filter(assignee=actor.employee_id, project__is_archived=False).exclude(status=TaskStatus.DONE)
    suggestions = [
        *(
            Work(entry.project, entry.task)
            for entry in recent_entries.order_by("-date", "-created_at")[:RECENT_ENTRY_COUNT]
        ),
        *(Work(task.project, task) for task in tasks.select_related("project").order_by("due_date")[:SUGGESTION_COUNT]),
    ]
    return list(dict.fromkeys(suggestions))[:SUGGESTION_COUNT]


def get_timecard(actor: User) -> Timecard | None:
    unsynced_entries = TimesheetEntry.objects.filter(employee=actor.employee_id, synced_to_sheet=False)
    timecards = Timecard.objects.filter(employee=actor.employee_id).defer("entry_id_by_row")
    return timecards.annotate(unsynced_entry_count=build_count_subquery(unsynced_entries)).first()


def build_timesheet_figures(actor: User) -> Figures:
    if not actor.organisation.has_module(Module.TIMESHEETS):
        return {}
    today = actor.organisation.get_today()
    monday = today - timedelta(days=today.weekday())
    entries = TimesheetEntry.objects.filter(
        employee=actor.employee_id, date__range=(monday, monday + timedelta(days=6))
    )
    return {"week_logged_hours": build_sum_subquery(entries, "hours")}

from typing import Any

from django.db import transaction
from django.db.models import ProtectedError

from crewfold.core.errors import NotAllowedError, RuleError
from crewfold.notifications.live import publish_stale_paths
from crewfold.notifications.models import NoticeTarget
from crewfold.notifications.services import notify_users
from crewfold.people.models import User
from crewfold.projects.access import PLANNER_ROLES
from crewfold.projects.models import Task

TASK_PATHS = ("/tasks", "/projects", "/home")


def notify_assignee(*, actor: User, task: Task) -> None:
    if task.assignee_id in (None, actor.employee_id):
        return
    notify_users(
        list(User.objects.filter(employee=task.assignee_id).values_list("id", flat=True)),
        organisation_id=task.organisation_id,
        title=f"{actor.employee.name} assigned you a task",
        body=f"{task.title} · {task.project.name}",
        target=NoticeTarget.TASK,
        target_id=task.id,
        stale_paths=TASK_PATHS,
    )


def publish_task_change(task: Task) -> None:
    assignees = User.objects.filter(employee=task.assignee_id).values_list("id", flat=True)
    publish_stale_paths(TASK_PATHS, organisation_id=task.organisation_id, user_ids=list(assignees), roles=PLANNER_ROLES)


@transaction.atomic
def create_task(*, actor: User, **values: Any) -> Task:
    task = Task.objects.create(organisation=actor.organisation, **values)
    notify_assignee(actor=actor, task=task)
    publish_stale_paths(TASK_PATHS, organisation_id=task.organisation_id, roles=PLANNER_ROLES)
    return task


@transaction.atomic
def update_task(*, actor: User, task: Task, **values: Any) -> None:
    if not actor.has_role(*PLANNER_ROLES) and set(values) - {"status"}:
        raise NotAllowedError(detail=f"an assignee may change only status, got {', '.join(values)}")
    # Published before the change, so that the previous assignee's list is refreshed too.
    publish_task_change(task)
    previous_assignee_id = task.assignee_id
    for name, value in values.items():
        setattr(task, name, value)
    task.save(update_fields=values)
    if task.assignee_id != previous_assignee_id:
        notify_assignee(actor=actor, task=task)


@transaction.atomic
def delete_task(task: Task) -> None:
    publish_task_change(task)
    try:
        task.delete()
    except ProtectedError as error:
        raise RuleError(
            "task_in_use",
            detail=f"task {task.id} is referenced by timesheet entries or estimations",
            message="This task has logged hours or estimations, so it cannot be deleted. Mark it as done instead.",
        ) from error

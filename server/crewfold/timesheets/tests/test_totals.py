from importlib import import_module

import pytest
from django.db import connection

from crewfold.projects.tests.factories import TaskFactory
from crewfold.timesheets.models import HoursTotal
from crewfold.timesheets.tests.factories import create_entry
from tests.api import create_client


@pytest.fixture
def task(organisation):
    return TaskFactory(organisation=organisation)


def fetch_task_hours(user, task):
    return [person["totalHours"] for person in create_client(user).get(f"/tasks/{task.id}/hours").json()["people"]]


def fetch_project_hours(user, task):
    return create_client(user).get(f"/projects/summaries/{task.project_id}").json()["hours"]


def test_changed_hours_replace_the_old_ones(manager, worker, task):
    create_entry(worker, 1, taskId=task.id)
    entry_id = create_entry(worker, 2, taskId=task.id)

    create_client(worker).patch(f"/timesheets/{entry_id}", {"hours": 5})

    assert fetch_task_hours(manager, task) == [6]


def test_moved_entry_takes_its_hours_to_the_other_task(organisation, manager, worker, task):
    other_task = TaskFactory(organisation=organisation)
    entry_id = create_entry(worker, 2, taskId=task.id)

    create_client(worker).patch(f"/timesheets/{entry_id}", {"taskId": other_task.id})

    assert (fetch_task_hours(manager, task), fetch_task_hours(manager, other_task)) == ([], [2])


def test_deleted_entry_without_a_task_leaves_the_project_total(manager, worker, task):
    create_entry(worker, 1, projectId=task.project_id)
    entry_id = create_entry(worker, 2, projectId=task.project_id)

    create_client(worker).delete(f"/timesheets/{entry_id}")

    assert fetch_project_hours(manager, task) == 1


def test_total_is_deleted_with_its_last_entry(worker, task):
    entry_id = create_entry(worker, 2, projectId=task.project_id)

    create_client(worker).delete(f"/timesheets/{entry_id}")

    assert not HoursTotal.objects.exists()


def test_migration_sums_the_existing_entries(manager, worker, task):
    create_entry(worker, 1, taskId=task.id)
    create_entry(worker, 2, taskId=task.id)
    create_entry(worker, 4, projectId=task.project_id)
    create_entry(worker, 8)
    HoursTotal.objects.all().delete()

    with connection.cursor() as cursor:
        cursor.execute(import_module("crewfold.timesheets.migrations.0002_hours_totals").SUM_EXISTING_ENTRIES)

    assert (fetch_task_hours(manager, task), fetch_project_hours(manager, task)) == ([3], 7)

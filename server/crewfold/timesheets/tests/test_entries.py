from datetime import date
from uuid import uuid4

import pytest
from django.db import IntegrityError, transaction

from crewfold.projects.tests.factories import ProjectFactory, TaskFactory
from crewfold.timesheets.models import TimesheetEntry
from crewfold.timesheets.tests.factories import DATE, build_group_body, create_entry, post_group, post_hours
from tests.api import create_client, get_status_codes, list_all, run_concurrently
from tests.factories import EmployeeFactory, UserFactory


@pytest.fixture
def task(organisation, worker):
    return TaskFactory(organisation=organisation, assignee=worker.employee)


@pytest.fixture
def teammate(organisation, manager):
    return UserFactory(organisation=organisation, employee__manager=manager.employee)


def test_entry_on_a_task_also_names_its_project(worker, task):
    entry = post_hours(worker, 7.5, taskId=task.id).json()

    assert (entry["projectId"], entry["source"], entry["syncedToSheet"]) == (str(task.project_id), "quick", False)


@pytest.mark.parametrize("hours", [0.25, 24])
def test_hours_at_the_limits_are_accepted(worker, hours):
    assert post_hours(worker, hours).json()["hours"] == hours


@pytest.mark.parametrize("hours", [0, 0.249, 24.01, -1])
def test_hours_outside_the_limits_are_refused(worker, hours):
    response = post_hours(worker, hours)

    assert (response.status_code, response.json()["message"]) == (422, "Enter between 0.25 and 24 hours.")


def test_day_over_24_hours_is_refused_with_both_totals(worker):
    create_entry(worker, 20)

    message = post_hours(worker, 4.5).json()["message"]

    assert message == "1 March already has 20 hours, so this would make 24.5 hours. A day holds 24 at most."


@pytest.mark.django_db(transaction=True)
def test_concurrent_quick_and_group_entries_keep_the_daily_limit(worker, manager):
    responses = run_concurrently(lambda: post_hours(worker, 13), lambda: post_group(manager, {worker.employee: 13}))

    assert get_status_codes(responses) == [201, 422]


def test_database_refuses_a_day_over_24_hours(worker):
    create_entry(worker, 20)

    with pytest.raises(IntegrityError), transaction.atomic():
        TimesheetEntry.objects.create(organisation=worker.organisation, employee=worker.employee, date=DATE, hours=5)


def test_replayed_entry_is_stored_once(worker):
    entry_id = uuid4()
    post_hours(worker, 16, id=entry_id)

    assert (post_hours(worker, 16, id=entry_id).status_code, TimesheetEntry.objects.count()) == (201, 1)


def test_task_of_another_project_is_refused(organisation, worker, task):
    response = post_hours(worker, 1, taskId=task.id, projectId=ProjectFactory(organisation=organisation).id)

    assert response.json()["code"] == "task_not_in_project"


@pytest.mark.parametrize(("field", "factory"), [("taskId", TaskFactory), ("projectId", ProjectFactory)])
def test_another_organisations_work_does_not_exist(worker, field, factory):
    assert post_hours(worker, 1, **{field: factory().id}).status_code == 404


def test_edit_does_not_count_the_entrys_own_hours_twice(worker):
    assert create_client(worker).patch(f"/timesheets/{create_entry(worker, 20)}", {"hours": 24}).json()["hours"] == 24


def test_moving_an_entry_to_a_full_day_is_refused(worker):
    create_entry(worker, 20)
    entry_id = create_entry(worker, 8, date="2027-03-02")

    assert create_client(worker).patch(f"/timesheets/{entry_id}", {"date": DATE}).status_code == 422


def test_deleted_entry_frees_its_hours(worker):
    create_client(worker).delete(f"/timesheets/{create_entry(worker, 20)}")

    assert post_hours(worker, 24).status_code == 201


def test_manager_lists_only_own_and_direct_reports_entries(worker, manager, salesperson):
    expected_ids = {create_entry(worker, 1), create_entry(manager, 2)}
    create_entry(salesperson, 3)

    assert {entry["id"] for entry in list_all(create_client(manager), "/timesheets")} == expected_ids


@pytest.mark.parametrize("viewer", ["teammate", "hr", "outsider"])
def test_entry_does_not_exist_for_others(worker, viewer, request):
    path = f"/timesheets/{create_entry(worker, 1)}"

    assert create_client(request.getfixturevalue(viewer)).get(path).status_code == 404


def test_list_filters_by_date_range(worker):
    for day in ("2027-02-28", "2027-03-01", "2027-03-08"):
        create_entry(worker, 1, date=day)

    entries = list_all(create_client(worker), "/timesheets", **{"from": DATE, "to": "2027-03-07"})

    assert [entry["date"] for entry in entries] == [DATE]


def test_group_logs_each_members_hours(manager, worker, teammate):
    post_group(manager, {worker.employee: 8, teammate.employee: 6.5})

    assert set(TimesheetEntry.objects.values_list("employee", "date", "hours", "source")) == {
        (worker.employee_id, date(2027, 3, 1), 8, "group"),
        (teammate.employee_id, date(2027, 3, 1), 6.5, "group"),
    }


def test_group_with_a_failing_member_saves_nothing(manager, worker, teammate):
    create_entry(worker, 20)

    post_group(manager, {worker.employee: 8, teammate.employee: 8})

    assert TimesheetEntry.objects.count() == 1


def test_group_names_each_failing_member(manager, worker, teammate):
    create_entry(worker, 20)
    create_entry(teammate, 18)

    message = post_group(manager, {worker.employee: 8, teammate.employee: 8}).json()["message"]

    assert message.endswith(f"{worker.employee.name} (28 hours), {teammate.employee.name} (26 hours).")


@pytest.mark.parametrize("member", ["salesperson", "outsider"])
def test_group_refuses_someone_who_is_not_a_direct_report(manager, member, request):
    assert post_group(manager, {request.getfixturevalue(member).employee: 8}).status_code == 404


def test_group_refuses_a_member_listed_twice(manager, worker):
    assert post_group(manager, {}, entries=[{"employeeId": worker.employee_id, "hours": 13}] * 2).status_code == 422


def test_replayed_group_is_stored_once(manager, worker):
    group_id = uuid4()
    post_group(manager, {worker.employee: 16}, id=group_id)

    response = post_group(manager, {worker.employee: 16}, id=group_id)

    assert (response.status_code, TimesheetEntry.objects.count()) == (201, 1)


def test_team_shows_what_each_member_logged(manager, worker, teammate):
    create_entry(worker, 3)
    create_entry(worker, 5, date="2027-03-02")

    team = list_all(create_client(manager), "/timesheets/team", **{"from": DATE, "to": DATE})

    assert {member["name"]: member["hours"] for member in team} == {worker.employee.name: 3, teammate.employee.name: 0}


def test_suggestions_list_recent_work_once_and_then_assigned_tasks(organisation, worker, task):
    recent_task = TaskFactory(organisation=organisation)
    create_entry(worker, 1, taskId=recent_task.id)
    create_entry(worker, 2, taskId=recent_task.id)

    suggestions = list_all(create_client(worker), "/timesheets/suggestions")

    assert [work["taskTitle"] for work in suggestions] == [recent_task.title, task.title]


def test_task_hours_are_summed_by_person(manager, worker, teammate, task):
    create_entry(worker, 2, taskId=task.id)
    post_group(manager, {worker.employee: 1, teammate.employee: 8}, taskId=task.id)

    hours = create_client(worker).get(f"/tasks/{task.id}/hours").json()

    assert (hours["totalHours"], [person["totalHours"] for person in hours["people"]]) == (11, [8, 3])


def test_task_hours_do_not_exist_for_an_unassigned_employee(teammate, task):
    assert create_client(teammate).get(f"/tasks/{task.id}/hours").status_code == 404


def test_project_summary_has_progress_and_hours(organisation, manager, worker, task):
    TaskFactory(organisation=organisation, project=task.project, status="done")
    create_entry(worker, 2, taskId=task.id)
    create_entry(worker, 3, projectId=task.project_id)

    summary = create_client(manager).get(f"/projects/summaries/{task.project_id}").json()

    assert (summary["taskCount"], summary["doneTaskCount"], summary["hours"]) == (2, 1, 5)


def test_task_with_logged_hours_cannot_be_deleted(manager, worker, task):
    create_entry(worker, 2, taskId=task.id)

    assert create_client(manager).delete(f"/tasks/{task.id}").json()["code"] == "task_in_use"


def test_home_sums_this_weeks_hours(worker):
    create_entry(worker, 3, date="2027-02-28")
    create_entry(worker, 7.5)

    assert create_client(worker).get("/home").json()["figures"]["weekLoggedHours"] == 7.5


def test_quick_entry_takes_at_most_8_queries(worker, task, django_assert_max_num_queries):
    client = create_client(worker)
    body = {"id": uuid4(), "date": DATE, "hours": 8, "projectId": task.project_id, "taskId": task.id}

    with django_assert_max_num_queries(8):
        assert client.post("/timesheets", body).status_code == 201


@pytest.mark.parametrize("member_count", [2, 200])
def test_group_takes_8_queries_at_any_size(organisation, manager, task, member_count, django_assert_num_queries):
    members = EmployeeFactory.create_batch(member_count, organisation=organisation, manager=manager.employee)
    client = create_client(manager)
    body = build_group_body(dict.fromkeys(members, 8), id=uuid4(), taskId=task.id)

    with django_assert_num_queries(8):
        assert client.post("/timesheets/group", body).status_code == 201


@pytest.mark.parametrize("path", ["/timesheets", "/projects/summaries", f"/timesheets/team?from={DATE}&to={DATE}"])
def test_list_takes_2_queries(manager, worker, teammate, task, path, django_assert_num_queries):
    post_group(manager, {worker.employee: 1, teammate.employee: 8}, taskId=task.id)
    client = create_client(manager)

    with django_assert_num_queries(2):
        assert client.get(path).status_code == 200


def test_repeating_the_project_in_an_edit_keeps_the_task(worker, task):
    entry_id = post_hours(worker, 7.5, taskId=task.id).json()["id"]

    entry = create_client(worker).patch(f"/timesheets/{entry_id}", {"projectId": task.project_id, "hours": 8}).json()

    assert entry["taskId"] == str(task.id)

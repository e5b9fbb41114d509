import pytest

from crewfold.notifications.models import Notice
from crewfold.projects.tests.factories import ProjectFactory, TaskFactory
from tests.api import create_client, list_all


@pytest.fixture
def project(organisation):
    return ProjectFactory(organisation=organisation, name="Marina Tower")


@pytest.fixture
def assigned_task(organisation, project, worker):
    return TaskFactory(organisation=organisation, project=project, assignee=worker.employee)


def test_created_project_is_listed(salesperson):
    client = create_client(salesperson)

    client.post("/projects", {"name": "Creek Hotel", "customer": "Creek Group"})

    assert [project["customer"] for project in list_all(client, "/projects")] == ["Creek Group"]


def test_options_name_only_the_organisations_active_projects(organisation, project, worker):
    ProjectFactory(organisation=organisation, is_archived=True)
    ProjectFactory()

    assert list_all(create_client(worker), "/projects/options") == [{"id": str(project.id), "name": "Marina Tower"}]


def test_creating_an_assigned_task_notifies_the_assignee(manager, worker, project):
    body = {"projectId": project.id, "title": "Fix brackets", "assigneeId": worker.employee_id}

    create_client(manager).post("/tasks", body)

    assert list(Notice.objects.values_list("user", "body")) == [(worker.id, "Fix brackets · Marina Tower")]


def test_reassigning_a_task_notifies_the_new_assignee(manager, salesperson, assigned_task):
    create_client(manager).patch(f"/tasks/{assigned_task.id}", {"assigneeId": salesperson.employee_id})

    assert Notice.objects.get().user == salesperson


def test_editing_a_task_with_the_same_assignee_notifies_nobody(manager, worker, assigned_task):
    create_client(manager).patch(f"/tasks/{assigned_task.id}", {"title": "Seal", "assigneeId": worker.employee_id})

    assert not Notice.objects.exists()


def test_employee_lists_only_assigned_tasks(organisation, worker, assigned_task):
    TaskFactory(organisation=organisation)

    assert [task["id"] for task in list_all(create_client(worker), "/tasks")] == [str(assigned_task.id)]


def test_assignee_can_change_the_status(worker, assigned_task):
    assert create_client(worker).patch(f"/tasks/{assigned_task.id}", {"status": "done"}).json()["status"] == "done"


def test_assignee_cannot_change_the_title(worker, assigned_task):
    assert create_client(worker).patch(f"/tasks/{assigned_task.id}", {"title": "Other"}).status_code == 403


def test_active_filter_leaves_out_done_tasks_and_archived_projects(organisation, manager, assigned_task):
    TaskFactory(organisation=organisation, status="done")
    TaskFactory(organisation=organisation, project__is_archived=True)

    tasks = list_all(create_client(manager), "/tasks", isActive="true")

    assert [task["id"] for task in tasks] == [str(assigned_task.id)]


def test_home_counts_the_users_unfinished_tasks(organisation, worker, assigned_task):
    TaskFactory(organisation=organisation, assignee=worker.employee, status="done")

    assert create_client(worker).get("/home").json()["figures"]["ownOpenTaskCount"] == 1


def test_unused_task_can_be_deleted(manager, assigned_task):
    assert create_client(manager).delete(f"/tasks/{assigned_task.id}").status_code == 204


def test_another_organisations_task_does_not_exist(outsider, assigned_task):
    assert create_client(outsider).get(f"/tasks/{assigned_task.id}").status_code == 404


def test_another_organisations_project_takes_no_task(outsider, project):
    assert create_client(outsider).post("/tasks", {"projectId": project.id, "title": "Seal"}).status_code == 404


def test_another_organisations_employee_cannot_be_assigned(manager, outsider, assigned_task):
    response = create_client(manager).patch(f"/tasks/{assigned_task.id}", {"assigneeId": outsider.employee_id})

    assert response.status_code == 404


def test_task_list_takes_a_fixed_number_of_queries(organisation, manager, worker, django_assert_num_queries):
    TaskFactory.create_batch(3, organisation=organisation, assignee=worker.employee)
    client = create_client(manager)

    with django_assert_num_queries(2):
        client.get("/tasks")

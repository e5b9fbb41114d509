from uuid import uuid4

import pytest

from crewfold.todos.models import Todo
from crewfold.todos.services import MAX_TODO_COUNT
from tests.api import create_client, list_all


@pytest.fixture
def client(worker):
    return create_client(worker)


def add_todo(client, title, **values):
    return client.post("/todos", {"title": title, **values}).json()["id"]


def list_titles(client):
    return [todo["title"] for todo in list_all(client, "/todos")]


def fill_list(user, todo_count):
    Todo.objects.bulk_create(
        Todo(organisation=user.organisation, user=user, title=f"Task {index}", order=index)
        for index in range(todo_count)
    )


def test_new_todo_is_listed_first(client):
    add_todo(client, "Older")
    add_todo(client, "Newer")

    assert list_titles(client) == ["Newer", "Older"]


def test_todo_created_with_an_order_takes_that_position(client):
    add_todo(client, "First", order=1)
    add_todo(client, "Third", order=3)

    add_todo(client, "Second", order=2)

    assert list_titles(client) == ["First", "Second", "Third"]


def test_repeated_create_adds_one_todo(client):
    todo_id = str(uuid4())

    add_todo(client, "Call the supplier", id=todo_id)
    add_todo(client, "Call the supplier", id=todo_id)

    assert list_titles(client) == ["Call the supplier"]


@pytest.mark.parametrize(("title", "expected_status"), [("  ", 400), ("x" * 201, 422)])
def test_invalid_title_is_refused(client, title, expected_status):
    assert client.post("/todos", {"title": title}).status_code == expected_status


def test_update_changes_only_the_given_fields(client):
    todo_id = add_todo(client, "Call the supplier", due="2027-03-02")

    todo = client.patch(f"/todos/{todo_id}", {"done": True}).json()

    assert (todo["title"], todo["due"], todo["done"]) == ("Call the supplier", "2027-03-02", True)


def test_delete_removes_the_todo(client):
    client.delete(f"/todos/{add_todo(client, 'Call the supplier')}")

    assert list_titles(client) == []


def test_delete_done_keeps_open_todos(client):
    add_todo(client, "Finished", done=True)
    add_todo(client, "Open")

    client.delete("/todos/done")

    assert list_titles(client) == ["Open"]


def test_delete_done_keeps_other_users_todos(client, manager):
    add_todo(client, "Finished", done=True)

    create_client(manager).delete("/todos/done")

    assert list_titles(client) == ["Finished"]


def test_reorder_stores_the_given_order(client):
    ids = {title: add_todo(client, title) for title in "ABC"}

    client.post("/todos/reorder", {"ids": [ids[title] for title in "BCA"]})

    assert list_titles(client) == ["B", "C", "A"]


def test_reorder_writes_a_full_list_in_one_statement(client, worker, django_assert_num_queries):
    fill_list(worker, MAX_TODO_COUNT)
    ids = list(Todo.objects.order_by("-order").values_list("id", flat=True))

    # The other query authenticates the request.
    with django_assert_num_queries(2):
        client.post("/todos/reorder", {"ids": ids})


def test_reorder_skips_other_users_todos(client, manager):
    ids = [add_todo(client, title) for title in "AB"]

    create_client(manager).post("/todos/reorder", {"ids": ids})

    assert list_titles(client) == ["B", "A"]


@pytest.mark.parametrize("role", ["manager", "hr", "admin", "outsider"])
def test_list_is_private(client, role, request):
    add_todo(client, "Call the supplier")

    assert list_titles(create_client(request.getfixturevalue(role))) == []


@pytest.mark.parametrize("role", ["manager", "outsider"])
@pytest.mark.parametrize("method", ["patch", "delete"])
def test_other_users_todo_is_not_found(client, role, method, request):
    path = f"/todos/{add_todo(client, 'Call the supplier')}"

    assert getattr(create_client(request.getfixturevalue(role)), method)(path).status_code == 404


def test_full_list_refuses_another_todo(client, worker):
    fill_list(worker, MAX_TODO_COUNT)

    response = client.post("/todos", {"title": "One more"})

    assert (response.status_code, response.json()["code"]) == (422, "too_many_todos")


def test_list_takes_two_queries(client, worker, django_assert_num_queries):
    fill_list(worker, 60)

    with django_assert_num_queries(2):
        client.get("/todos")

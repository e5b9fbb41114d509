import pytest

from crewfold.people.models import User
from tests.api import create_client, get_status_codes, list_all, run_concurrently
from tests.factories import EmployeeFactory, UserFactory

TEMPORARY_PASSWORD = "temporary-pass-7"


def issue_login(actor, employee=None, **values):
    employee = employee or EmployeeFactory(organisation=actor.organisation)
    body = {"employeeId": str(employee.id), "username": "Bilal", "password": TEMPORARY_PASSWORD, **values}
    return create_client(actor).post("/users", body)


def change_login(actor, user, **changes):
    return create_client(actor).patch(f"/users/{user.id}", changes)


def test_hr_issues_an_employee_login_with_a_temporary_password(hr):
    user = issue_login(hr).json()

    assert (user["username"], user["roles"], user["mustChangePassword"]) == ("bilal", ["employee"], True)


def test_hr_cannot_issue_a_login_with_another_role(hr):
    assert issue_login(hr, roles=["employee", "manager"]).status_code == 403


def test_hr_cannot_reset_a_login_with_another_role(hr, manager):
    assert change_login(hr, manager, password=TEMPORARY_PASSWORD).status_code == 403


def test_hr_cannot_grant_a_role(hr, worker):
    assert change_login(hr, worker, roles=["employee", "admin"]).status_code == 403


def test_username_is_unique_in_an_organisation(hr):
    issue_login(hr)

    assert issue_login(hr, username="BILAL").json()["code"] == "username_taken"


def test_username_repeats_across_organisations(hr, outsider):
    assert issue_login(hr, username=outsider.username).status_code == 201


def test_employee_has_one_login(hr, worker):
    assert issue_login(hr, worker.employee).json()["code"] == "login_exists"


def test_candidate_gets_no_login(hr, organisation):
    candidate = EmployeeFactory(organisation=organisation, status="candidate")

    assert issue_login(hr, candidate).json()["code"] == "employee_not_active"


def test_weak_password_is_refused(hr):
    assert list(issue_login(hr, password="password").json()["fields"]) == ["password"]


def test_employee_of_another_organisation_is_not_found(hr, outsider):
    assert issue_login(hr, outsider.employee).status_code == 404


def test_login_of_another_organisation_is_not_found(worker, outsider):
    assert change_login(outsider, worker, isActive=False).status_code == 404


def test_reset_ends_sessions_and_makes_the_password_temporary(hr, worker):
    worker_client = create_client(worker)

    response = change_login(hr, worker, password=TEMPORARY_PASSWORD)

    assert (response.json()["mustChangePassword"], worker_client.get("/me").status_code) == (True, 401)


def test_admin_cannot_replace_their_own_password_without_the_current_one(admin):
    assert change_login(admin, admin, password=TEMPORARY_PASSWORD).json()["code"] == "own_password"


def test_enabling_a_login_again_does_not_revive_its_sessions(admin, worker):
    worker_client = create_client(worker)

    change_login(admin, worker, isActive=False)
    change_login(admin, worker, isActive=True)

    assert worker_client.get("/me").status_code == 401


@pytest.mark.parametrize("changes", [{"roles": ["employee"]}, {"isActive": False}])
def test_last_admin_cannot_be_removed(admin, changes):
    assert change_login(admin, admin, **changes).json()["code"] == "last_admin"


@pytest.mark.django_db(transaction=True)
def test_two_admins_cannot_both_step_down(admin, organisation):
    other_admin = UserFactory(organisation=organisation, roles=["admin"])

    responses = run_concurrently(
        lambda: change_login(admin, admin, roles=["employee"]),
        lambda: change_login(other_admin, other_admin, roles=["employee"]),
    )

    assert get_status_codes(responses) == [200, 422]
    assert User.objects.filter(roles__contains=["admin"]).count() == 1


def test_list_filters_by_role(admin, worker, manager, outsider):
    assert [user["id"] for user in list_all(create_client(admin), "/users", role="manager")] == [str(manager.id)]


def test_list_takes_two_queries(admin, worker, django_assert_num_queries):
    client = create_client(admin)

    with django_assert_num_queries(2):
        assert len(client.get("/users").json()["results"]) == 3


def test_eligible_employees_are_the_active_ones_without_a_login(hr, worker, organisation):
    EmployeeFactory(organisation=organisation, status="candidate")
    EmployeeFactory()
    employee = EmployeeFactory(organisation=organisation)

    results = create_client(hr).get("/users/eligible-employees").json()["results"]

    assert [row["id"] for row in results] == [str(employee.id)]


def test_employee_cannot_list_who_has_no_login(worker):
    assert create_client(worker).get("/users/eligible-employees").status_code == 403

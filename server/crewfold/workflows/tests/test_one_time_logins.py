from datetime import timedelta

import pytest
from django.core import serializers

from crewfold.audit.models import AuditEntry
from crewfold.people.models import User
from crewfold.workflows.models import OneTimeLogin
from crewfold.workflows.tasks import create_queued_logins, delete_spent_one_time_logins
from tests.api import create_client, list_all
from tests.factories import EmployeeFactory, UserFactory


@pytest.fixture
def employee(organisation):
    return EmployeeFactory(organisation=organisation, employee_number="HR/42", name="Omar Saleh")


def issue_logins(hr):
    client = create_client(hr)
    client.post("/one-time-logins/issue")
    create_queued_logins()
    return list_all(client, "/one-time-logins")


def test_issued_password_signs_in_and_must_be_replaced(hr, employee):
    [login] = issue_logins(hr)

    credentials = {"organisationCode": hr.organisation.code, "username": "hr42", "password": login["password"]}

    assert create_client().post("/auth/login", credentials).status_code == 200
    assert User.objects.get(employee=employee).must_change_password


def test_password_is_not_stored(hr, employee):
    [login] = issue_logins(hr)

    stored = serializers.serialize(
        "json", [*OneTimeLogin.objects.all(), *User.objects.all(), *AuditEntry.objects.all()]
    )

    assert login["password"] not in stored


def test_progress_follows_the_job(hr, employee):
    client = create_client(hr)

    queued = client.post("/one-time-logins/issue").json()
    create_queued_logins()

    assert queued == {"withoutLoginCount": 0, "queuedCount": 1, "readyCount": 0}
    assert client.get("/one-time-logins/progress").json() == {"withoutLoginCount": 0, "queuedCount": 0, "readyCount": 1}


def test_issuing_again_changes_nothing(hr, employee):
    assert issue_logins(hr) == issue_logins(hr)


def test_job_continues_past_one_batch(hr, monkeypatch):
    monkeypatch.setattr("crewfold.workflows.tasks.LOGINS_PER_TASK", 2)
    EmployeeFactory.create_batch(5, organisation=hr.organisation)

    assert len({login["password"] for login in issue_logins(hr)}) == 5


def test_candidates_get_no_login(hr):
    EmployeeFactory(organisation=hr.organisation, status="candidate")

    assert issue_logins(hr) == []


def test_taken_username_gets_a_suffix(hr, employee):
    UserFactory(organisation=hr.organisation, username="hr42")

    assert [login["username"] for login in issue_logins(hr)] == ["hr42.2"]


def test_job_skips_someone_who_got_a_login_while_queued(hr, employee):
    create_client(hr).post("/one-time-logins/issue")
    UserFactory(organisation=hr.organisation, employee=employee)

    create_queued_logins()

    assert not OneTimeLogin.objects.exists()


@pytest.mark.parametrize("changes", [{"password": "another-hash"}, {"roles": ["employee", "admin"]}])
def test_list_hides_a_login_after_its_password_or_roles_change(hr, employee, changes):
    issue_logins(hr)

    User.objects.filter(employee=employee).update(**changes)

    assert list_all(create_client(hr), "/one-time-logins") == []


def test_list_hides_other_organisations(hr, employee, outsider):
    issue_logins(hr)

    assert list_all(create_client(outsider), "/one-time-logins") == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(13, 1), (15, 0)])
def test_seed_is_deleted_after_fourteen_days(hr, employee, clock, age_days, expected_count):
    issue_logins(hr)
    clock.shift(timedelta(days=age_days))

    delete_spent_one_time_logins()

    assert OneTimeLogin.objects.count() == expected_count


def test_export_holds_what_each_person_needs_to_sign_in(hr, employee):
    [login] = issue_logins(hr)

    lines = create_client(hr).get("/one-time-logins/export", {"format": "csv"}).content.decode().splitlines()

    assert lines[1] == f"Omar Saleh,Projects,{hr.organisation.code},hr42,{login['password']}"


def test_list_takes_two_queries(hr, django_assert_max_num_queries):
    EmployeeFactory.create_batch(3, organisation=hr.organisation)
    issue_logins(hr)
    client = create_client(hr)

    with django_assert_max_num_queries(2):
        assert len(client.get("/one-time-logins").json()["results"]) == 3

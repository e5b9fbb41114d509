from datetime import timedelta

import pytest

from crewfold.audit.models import AuditEntry
from crewfold.leave.tests.factories import create_approved_leave, create_pending_leave, fetch_balance, grant_days
from crewfold.organisations.models import Role
from tests.api import create_client, get_status_codes, run_concurrently
from tests.factories import UserFactory


@pytest.fixture
def pending_path(worker):
    grant_days(worker, 10)
    return f"/leave/{create_pending_leave(worker)}"


@pytest.fixture
def approved_path(worker, manager):
    grant_days(worker, 10)
    return f"/leave/{create_approved_leave(worker, manager)}"


def test_approval_deducts_the_balance(pending_path, worker, manager):
    response = create_client(manager).post(f"{pending_path}/approve")

    assert response.json()["status"] == "approved"
    assert fetch_balance(worker)["days"] == 9


def test_approval_is_audited(pending_path, hr):
    create_client(hr).post(f"{pending_path}/approve")

    entry = AuditEntry.objects.get()
    assert (entry.actor, entry.before["status"], entry.after["status"]) == (hr, "pending", "approved")


def test_approval_checks_the_balance_again(pending_path, worker, manager):
    grant_days(worker, -10)

    assert create_client(manager).post(f"{pending_path}/approve").status_code == 422
    assert create_client(worker).get(pending_path).json()["status"] == "pending"


def test_refusal_needs_a_reason(pending_path, manager):
    response = create_client(manager).post(f"{pending_path}/refuse", {"reason": " "})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["reason"])


def test_refusal_releases_the_reserved_days(pending_path, worker, manager):
    response = create_client(manager).post(f"{pending_path}/refuse", {"reason": "Handover week"})

    assert response.json()["refuseReason"] == "Handover week"
    assert fetch_balance(worker)["pendingDays"] == 0


def test_nobody_decides_their_own_request(organisation):
    user = UserFactory(organisation=organisation, roles=[Role.MANAGER, Role.HR])
    path = f"/leave/{create_pending_leave(user, type='unpaid')}"

    assert create_client(user).get(path).json()["canDecide"] is False
    assert create_client(user).post(f"{path}/approve").status_code == 403


def test_another_teams_manager_cannot_see_the_request(pending_path, organisation):
    other_manager = UserFactory(organisation=organisation, roles=[Role.MANAGER])

    assert create_client(other_manager).post(f"{pending_path}/approve").status_code == 404


def test_another_organisation_cannot_see_the_request(pending_path, outsider):
    assert create_client(outsider).get(pending_path).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_deduct_once(pending_path, worker, manager, hr):
    responses = run_concurrently(
        lambda: create_client(manager).post(f"{pending_path}/approve"),
        lambda: create_client(hr).post(f"{pending_path}/approve"),
    )

    assert get_status_codes(responses) == [200, 409]
    assert fetch_balance(worker)["days"] == 9


def test_cancelling_twice_restores_the_balance_once(approved_path, worker):
    responses = [create_client(worker).post(f"{approved_path}/cancel") for _ in range(2)]

    assert get_status_codes(responses) == [200, 409]
    assert fetch_balance(worker)["days"] == 10


def test_employee_cannot_cancel_leave_that_has_started(approved_path, worker, clock):
    clock.shift(timedelta(days=7))

    assert create_client(worker).post(f"{approved_path}/cancel").status_code == 403


def test_hr_cancels_leave_that_has_started(approved_path, hr, clock):
    clock.shift(timedelta(days=7))

    assert create_client(hr).post(f"{approved_path}/cancel").json()["status"] == "cancelled"


def test_approval_takes_at_most_14_queries(pending_path, manager, django_assert_max_num_queries):
    client = create_client(manager)

    with django_assert_max_num_queries(14):
        assert client.post(f"{pending_path}/approve").status_code == 200


def test_second_approver_is_told_who_decided(pending_path, manager, hr):
    create_client(hr).post(f"{pending_path}/approve")

    response = create_client(manager).post(f"{pending_path}/refuse", {"reason": "Handover week"})

    assert response.json()["message"] == f"This request was already approved by {hr.employee.name}."

from uuid import uuid4

import pytest

from crewfold.audit.models import AuditEntry
from crewfold.leave.models import LeaveMovement
from crewfold.leave.tests.factories import create_approved_leave, fetch_balance, grant_days
from tests.api import create_client, list_all
from tests.factories import UserFactory

READ_PATHS = ["/leave/balances", "/leave/movements"]


def adjust_balance(hr, user, **overrides):
    body = {"employeeId": user.employee_id, "type": "annual", "days": 2, "reason": "Worked National Day"}
    return create_client(hr).post("/leave/adjustments", {**body, **overrides})


def allocate_days(hr, **overrides):
    body = {"type": "annual", "days": 2, "reason": "Handover bonus"}
    return create_client(hr).post("/leave/allocations", {**body, **overrides})


def test_adjustment_changes_the_balance(worker, hr):
    grant_days(worker, 5)

    adjust_balance(hr, worker, days=-1.5)

    assert fetch_balance(worker)["days"] == 3.5


def test_adjustment_is_audited_with_both_balances(worker, hr):
    adjust_balance(hr, worker)

    entry = AuditEntry.objects.get()
    assert (entry.actor, entry.before["days"], entry.after["days"]) == (hr, 0, 2)


@pytest.mark.parametrize(
    ("overrides", "expected_status", "expected_field"),
    [
        ({"reason": " "}, 400, "reason"),
        ({"days": 0}, 422, "days"),
        ({"days": -1}, 422, "days"),
        ({"days": 1000}, 422, "days"),
        ({"type": "unpaid"}, 422, "type"),
    ],
)
def test_invalid_adjustment_names_its_field(worker, hr, overrides, expected_status, expected_field):
    response = adjust_balance(hr, worker, **overrides)

    assert (response.status_code, list(response.json()["fields"])) == (expected_status, [expected_field])


def test_another_organisation_cannot_adjust_the_balance(worker, outsider):
    assert list(adjust_balance(outsider, worker).json()["fields"]) == ["employeeId"]


def test_movements_add_up_to_the_balance(worker, manager, hr, clock):
    grant_days(manager, 30)
    adjust_balance(hr, worker, days=5)
    clock.shift(1)
    create_approved_leave(worker, manager)

    movements = list_all(create_client(worker), "/leave/movements", type="annual")

    assert [(movement["kind"], movement["days"]) for movement in movements] == [("leave", -1), ("adjustment", 5)]


def test_taken_days_count_only_this_years_leave(worker, manager):
    grant_days(worker, 5)
    create_approved_leave(worker, manager, "2026-12-01")
    create_approved_leave(worker, manager, "2027-03-08", "2027-03-09")

    assert fetch_balance(worker)["takenDays"] == 2


@pytest.mark.parametrize("path", READ_PATHS)
def test_hr_reads_any_employees_days(worker, hr, path):
    grant_days(worker, 7)

    assert 7 in [row["days"] for row in list_all(create_client(hr), path, employeeId=worker.employee_id)]


@pytest.mark.parametrize("path", READ_PATHS)
def test_only_hr_reads_another_employees_days(worker, manager, path):
    assert create_client(manager).get(path, {"employeeId": worker.employee_id}).status_code == 403


@pytest.mark.parametrize("path", READ_PATHS)
def test_another_organisation_cannot_read_the_days(worker, outsider, path):
    assert list(create_client(outsider).get(path, {"employeeId": worker.employee_id}).json()["fields"]) == [
        "employeeId"
    ]


@pytest.mark.parametrize("path", READ_PATHS)
def test_reading_takes_2_queries(worker, path, django_assert_num_queries):
    grant_days(worker, 7)
    client = create_client(worker)

    with django_assert_num_queries(2):
        assert client.get(path).status_code == 200


def test_allocation_reaches_everyone_in_the_organisation(worker, hr, outsider):
    assert allocate_days(hr).json()["employeeCount"] == 3
    assert (fetch_balance(worker)["days"], fetch_balance(outsider)["days"]) == (2, 0)


def test_allocation_can_name_a_department(worker, hr, organisation):
    glazier = UserFactory(organisation=organisation, employee__department="Facade")

    allocate_days(hr, department="facade")

    assert (fetch_balance(glazier)["days"], fetch_balance(worker)["days"]) == (2, 0)


def test_allocation_can_name_people(worker, manager, hr):
    allocate_days(hr, employeeIds=[worker.employee_id])

    assert (fetch_balance(worker)["days"], fetch_balance(manager)["days"]) == (2, 0)


def test_allocation_naming_a_foreign_employee_gives_nothing(worker, hr, outsider):
    assert allocate_days(hr, employeeIds=[worker.employee_id, outsider.employee_id]).status_code == 404
    assert not LeaveMovement.objects.exists()


def test_allocation_to_an_empty_list_does_not_reach_everyone(worker, hr):
    assert list(allocate_days(hr, employeeIds=[]).json()["fields"]) == ["employeeIds"]


def test_repeated_allocation_request_gives_once(worker, hr):
    allocation_id = str(uuid4())

    for _ in range(2):
        allocate_days(hr, id=allocation_id)

    assert fetch_balance(worker)["days"] == 2


def test_balance_names_its_employee(worker):
    assert fetch_balance(worker)["employeeId"] == str(worker.employee_id)

from uuid import uuid4

import pytest

from crewfold.leave.tests.factories import create_approved_leave, create_pending_leave, grant_days
from crewfold.organisations.models import Module
from crewfold.overtime.services import mark_overtime_paid
from crewfold.overtime.tests.factories import create_approved_overtime, create_pending_overtime
from tests.api import create_client, list_all
from tests.factories import UserFactory


@pytest.fixture
def teammate(organisation, manager):
    return UserFactory(organisation=organisation, employee__manager=manager.employee, employee__name="Priya Nair")


@pytest.fixture
def leave_id(worker):
    grant_days(worker, 12)
    return create_pending_leave(worker, "2027-03-15", "2027-03-17")


def list_requests(user, **params):
    return list_all(create_client(user), "/requests", **params)


def list_request_ids(user, **params):
    return [request["id"] for request in list_requests(user, **params)]


def fetch_request(user, request_id):
    return create_client(user).get(f"/requests/{request_id}").json()


def test_list_holds_every_kind_newest_first(worker, leave_id, clock):
    clock.shift(1)
    create_pending_overtime(worker)

    overtime, leave = list_requests(worker)

    assert (overtime["overtime"]["amount"], overtime["leave"]) == (8, None)
    assert (leave["leave"]["days"], leave["overtime"]) == (3, None)


def test_list_holds_attendance_corrections(worker, manager):
    times = {"checkInTime": "07:00", "checkOutTime": "16:30"}
    create_client(worker).post("/attendance/corrections", {**times, "date": "2027-02-27", "reason": "Flat battery"})

    assert [request["correction"] for request in list_requests(manager)] == [times]


def test_list_can_start_with_the_oldest(worker, leave_id, clock):
    clock.shift(1)
    overtime_id = create_pending_overtime(worker)

    assert list_request_ids(worker, order="oldest") == [leave_id, overtime_id]


def test_list_filters_by_kind_and_status(worker, manager, leave_id):
    overtime_id = create_pending_overtime(worker)
    create_approved_overtime(worker, manager, "2027-02-20")

    assert list_request_ids(worker, kind="overtime", status="pending") == [overtime_id]


def test_list_searches_by_employee_name(manager, teammate, leave_id):
    overtime_id = create_pending_overtime(teammate)

    assert list_request_ids(manager, search="priya") == [overtime_id]


def test_scope_separates_own_requests_from_the_teams(manager, leave_id):
    own_id = create_pending_overtime(manager)

    assert list_request_ids(manager, scope="own") == [own_id]
    assert list_request_ids(manager, scope="team") == [leave_id]


def test_employee_cannot_list_a_teammates_requests(worker, teammate, leave_id):
    assert list_requests(teammate, employeeId=worker.employee_id) == []


def test_another_organisation_cannot_open_the_request(outsider, leave_id):
    assert create_client(outsider).get(f"/requests/{leave_id}").status_code == 404


def test_disabled_module_hides_its_requests(worker, organisation, leave_id):
    organisation.enabled_modules = [Module.ATTENDANCE]
    organisation.save()

    assert list_requests(worker) == []


def test_approver_sees_the_balance_after(manager, leave_id):
    assert list_requests(manager)[0]["balanceAfter"] == 9


def test_unpaid_leave_has_no_balance_after(worker, manager):
    create_pending_leave(worker, type="unpaid")

    assert list_requests(manager)[0]["balanceAfter"] is None


def test_approver_sees_each_teammate_on_approved_leave_once(manager, hr, teammate, organisation, leave_id):
    create_approved_leave(teammate, manager, "2027-03-15", type="unpaid")
    create_approved_leave(teammate, manager, "2027-03-17", "2027-03-20", type="unpaid")
    create_approved_leave(UserFactory(organisation=organisation), hr, "2027-03-16", type="unpaid")

    assert fetch_request(manager, leave_id)["awayNames"] == ["Priya Nair"]


def test_detail_lists_the_teams_overlapping_leave(manager, teammate, leave_id):
    overlapping_id = create_pending_leave(teammate, "2027-03-17", type="unpaid")
    create_approved_leave(teammate, manager, "2027-03-18", type="unpaid")

    assert [absence["id"] for absence in fetch_request(manager, leave_id)["teamAbsences"]] == [overlapping_id]


def test_employee_is_not_told_of_a_teammates_leave(worker, manager, teammate, leave_id):
    create_approved_leave(teammate, manager, "2027-03-16", type="unpaid")

    request = fetch_request(worker, leave_id)

    assert (request["awayNames"], request["teamAbsences"]) == (None, None)


def test_pending_request_names_its_approver(worker, manager, leave_id):
    assert fetch_request(worker, leave_id)["approverNames"] == [manager.employee.name]


def test_paid_overtime_offers_no_cancelling(worker, manager):
    request_id = create_approved_overtime(worker, manager, compensation="cash")
    mark_overtime_paid([request_id], payroll_run_id=uuid4())

    assert fetch_request(worker, request_id)["canCancel"] is False


def test_approvers_are_hr_for_an_employee_without_a_manager(manager, hr):
    approvers = list_all(create_client(manager), "/requests/approvers")

    assert [approver["name"] for approver in approvers] == [hr.employee.name]


def test_list_takes_3_queries(worker, manager, teammate, leave_id, django_assert_num_queries):
    create_approved_overtime(worker, manager)
    create_approved_leave(teammate, manager, type="unpaid")
    client = create_client(manager)

    with django_assert_num_queries(3):
        assert len(client.get("/requests").json()["results"]) == 3

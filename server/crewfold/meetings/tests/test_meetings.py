from uuid import uuid4

import pytest

from crewfold.meetings.tests.factories import (
    build_meeting_body,
    cancel_meeting,
    edit_meeting,
    request_meeting,
    schedule_meeting,
)
from tests.api import create_client, list_all
from tests.factories import EmployeeFactory, UserFactory


def list_meeting_ids(user, **params):
    return [meeting["id"] for meeting in list_all(create_client(user), "/meetings", **params)]


def list_notice_titles(user):
    return {notice["title"] for notice in list_all(create_client(user), "/notices")}


def test_invitee_sees_the_meeting(manager, worker):
    meeting_id = schedule_meeting(manager, [worker])

    assert list_meeting_ids(worker) == [meeting_id]


@pytest.mark.parametrize("role", ["hr", "admin", "outsider"])
def test_meeting_is_hidden_from_everyone_else(manager, worker, role, request):
    meeting_id = schedule_meeting(manager, [worker])

    assert create_client(request.getfixturevalue(role)).get(f"/meetings/{meeting_id}").status_code == 404


@pytest.mark.parametrize("end", ["2027-03-08T14:00:00+04:00", "2027-03-08T13:00:00+04:00", "2027-03-09T14:01:00+04:00"])
def test_end_must_follow_the_start_within_a_day(manager, end):
    response = request_meeting(manager, end=end)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["end"])


def test_edit_that_moves_the_start_past_the_end_is_refused(manager):
    assert edit_meeting(manager, schedule_meeting(manager), start="2027-03-08T16:00:00+04:00").status_code == 422


def test_overlapping_meeting_is_saved(manager):
    schedule_meeting(manager)

    assert request_meeting(manager).status_code == 201


@pytest.mark.parametrize(
    ("start", "end", "expected_count"), [("14:30", "16:00", 1), ("15:00", "16:00", 0), ("13:00", "14:00", 0)]
)
def test_period_matches_only_meetings_that_overlap_it(manager, start, end, expected_count):
    schedule_meeting(manager)

    period = {"from": f"2027-03-08T{start}:00+04:00", "to": f"2027-03-08T{end}:00+04:00"}

    assert len(list_meeting_ids(manager, **period)) == expected_count


def test_invitee_of_another_organisation_is_not_found(manager, outsider):
    assert request_meeting(manager, [outsider]).status_code == 404


def test_organiser_and_repeats_are_dropped_from_the_invitees(manager, worker):
    assert request_meeting(manager, [manager, worker, worker]).json()["inviteeIds"] == [str(worker.employee_id)]


def test_employee_without_a_login_can_be_invited(manager, organisation):
    employee = EmployeeFactory(organisation=organisation)

    assert request_meeting(manager, inviteeIds=[employee.id]).json()["inviteeIds"] == [str(employee.id)]


def test_more_than_200_invitees_are_refused(manager):
    assert request_meeting(manager, inviteeIds=[uuid4() for _ in range(201)]).status_code == 422


def test_meeting_stays_editable_after_an_invitee_exits(manager, worker):
    meeting_id = schedule_meeting(manager, [worker])
    worker.employee.status, worker.employee.exit_date = "exited", "2027-02-28"
    worker.employee.save()

    assert edit_meeting(manager, meeting_id, title="Snag list", inviteeIds=[worker.employee_id]).status_code == 200


@pytest.mark.parametrize("change_meeting", [edit_meeting, cancel_meeting])
def test_invitee_cannot_change_the_meeting(manager, worker, change_meeting):
    assert change_meeting(worker, schedule_meeting(manager, [worker])).status_code == 403


@pytest.mark.parametrize("change_meeting", [edit_meeting, cancel_meeting])
def test_cancelled_meeting_cannot_be_changed(manager, change_meeting):
    meeting_id = schedule_meeting(manager)
    cancel_meeting(manager, meeting_id)

    assert change_meeting(manager, meeting_id).status_code == 409


def test_cancelled_meeting_leaves_the_list(manager, worker):
    cancel_meeting(manager, schedule_meeting(manager, [worker]))

    assert list_meeting_ids(worker) == []


def test_cancelled_meeting_still_opens(manager, worker):
    meeting_id = schedule_meeting(manager, [worker])
    cancel_meeting(manager, meeting_id)

    assert create_client(worker).get(f"/meetings/{meeting_id}").json()["isCancelled"] is True


def test_notice_gives_the_time_in_the_organisation_timezone(manager, worker):
    meeting_id = schedule_meeting(manager, [worker], start="2027-03-07T21:00:00Z", end="2027-03-07T22:00:00Z")

    [notice] = list_all(create_client(worker), "/notices")

    assert (notice["targetId"], notice["body"]) == (meeting_id, "Monday 8 March, 01:00 to 02:00")


def test_repeated_create_notifies_once(manager, worker):
    meeting_id = str(uuid4())

    schedule_meeting(manager, [worker], id=meeting_id)
    schedule_meeting(manager, [worker], id=meeting_id)

    assert len(list_all(create_client(worker), "/notices")) == 1


def test_adding_an_invitee_does_not_notify_the_others(manager, worker, hr):
    meeting_id = schedule_meeting(manager, [worker])

    edit_meeting(manager, meeting_id, **build_meeting_body([worker, hr]))

    assert list_notice_titles(worker) == {f"{manager.employee.name} invited you to Handover review"}


def test_removed_invitee_is_not_told_the_new_title(manager, worker):
    edit_meeting(manager, schedule_meeting(manager, [worker]), title="Restructuring", inviteeIds=[])

    assert f"{manager.employee.name} removed you from Handover review" in list_notice_titles(worker)


@pytest.mark.parametrize("invitee_count", [1, 20])
def test_create_takes_a_fixed_number_of_queries(manager, invitee_count, django_assert_max_num_queries):
    invitees = UserFactory.create_batch(invitee_count, organisation=manager.organisation, employee__email="a@b.example")
    client = create_client(manager)

    with django_assert_max_num_queries(13):
        client.post("/meetings", build_meeting_body(invitees))


def test_list_takes_three_queries(manager, worker, django_assert_num_queries):
    for _ in range(3):
        schedule_meeting(manager, [worker])
    client = create_client(worker)

    with django_assert_num_queries(3):
        client.get("/meetings")

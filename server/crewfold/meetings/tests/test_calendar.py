import pytest

from crewfold.leave.tests.factories import create_approved_leave, create_pending_leave, grant_days
from crewfold.meetings.tests.factories import cancel_meeting, schedule_meeting
from tests.api import create_client


def fetch_calendar(user, month="2027-03"):
    return create_client(user).get("/calendar", {"month": month}).json()


def fetch_next_meeting(user):
    return create_client(user).get("/home").json()["nextMeeting"]


@pytest.mark.parametrize(("month", "expected_count"), [("2027-03", 0), ("2027-04", 1)])
def test_meeting_belongs_to_its_month_in_the_organisation_timezone(worker, month, expected_count):
    schedule_meeting(worker, start="2027-03-31T21:30:00Z", end="2027-03-31T22:00:00Z")

    assert len(fetch_calendar(worker, month)["meetings"]) == expected_count


def test_calendar_lists_the_holidays_of_the_month(worker, hr):
    create_client(hr).post("/holidays", {"date": "2027-03-10", "name": "Eid al-Fitr"})
    create_client(hr).post("/holidays", {"date": "2027-05-17", "name": "Eid al-Adha"})

    assert [holiday["name"] for holiday in fetch_calendar(worker)["holidays"]] == ["Eid al-Fitr"]


@pytest.mark.parametrize("month", ["2027-03", "2027-04"])
def test_approved_leave_shows_in_each_month_that_it_covers(worker, manager, month):
    grant_days(worker, 10)
    request_id = create_approved_leave(worker, manager, "2027-03-30", "2027-04-02")

    assert [leave["id"] for leave in fetch_calendar(worker, month)["leave"]] == [request_id]


def test_calendar_omits_pending_leave(worker):
    grant_days(worker, 10)
    create_pending_leave(worker)

    assert fetch_calendar(worker)["leave"] == []


def test_calendar_omits_the_leave_of_reports(worker, manager):
    grant_days(worker, 10)
    create_approved_leave(worker, manager)

    assert fetch_calendar(manager)["leave"] == []


def test_calendar_omits_the_records_of_another_organisation(worker, outsider):
    schedule_meeting(outsider)
    create_client(outsider).post("/holidays", {"date": "2027-03-10", "name": "Eid al-Fitr"})

    assert fetch_calendar(worker) == {"meetings": [], "holidays": [], "leave": []}


def test_calendar_needs_a_month(worker):
    assert create_client(worker).get("/calendar").status_code == 400


def test_calendar_takes_four_queries(worker, manager, django_assert_num_queries):
    grant_days(worker, 10)
    for day in ("2027-03-08", "2027-03-09"):
        create_approved_leave(worker, manager, day)
        schedule_meeting(manager, [worker])
    client = create_client(worker)

    with django_assert_num_queries(4):
        client.get("/calendar", {"month": "2027-03"})


def test_home_shows_the_meeting_in_progress_before_later_ones(worker, manager):
    schedule_meeting(worker)
    meeting_id = schedule_meeting(manager, [worker], start="2027-03-01T08:30:00+04:00", end="2027-03-01T09:30:00+04:00")

    assert fetch_next_meeting(worker)["id"] == meeting_id


def test_home_omits_a_meeting_that_has_ended(worker):
    schedule_meeting(worker, start="2027-03-01T08:00:00+04:00", end="2027-03-01T09:00:00+04:00")

    assert fetch_next_meeting(worker) is None


def test_home_omits_a_cancelled_meeting(worker):
    cancel_meeting(worker, schedule_meeting(worker))

    assert fetch_next_meeting(worker) is None


def test_home_takes_at_most_twelve_queries(outsider, django_assert_max_num_queries):
    schedule_meeting(outsider)
    client = create_client(outsider)

    with django_assert_max_num_queries(12):
        client.get("/home")

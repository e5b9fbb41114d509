from datetime import datetime

import pytest

from crewfold.attendance.tests.factories import create_geofence, get_dubai_time, send_event
from tests.api import create_client


@pytest.fixture(autouse=True)
def geofence(organisation):
    return create_geofence(organisation)


@pytest.fixture
def send_event_at(worker, clock):
    """Send an event at a Dubai time. `captured` and `sent` are the phone clock's readings."""

    def send_timed_event(server_time, type="in", *, captured=None, sent=None):
        clock.move_to(get_dubai_time(server_time))
        readings = {"capturedAt": get_dubai_time(captured), "sentAt": get_dubai_time(sent)} if captured else {}
        return send_event(worker, type, **readings).json()

    return send_timed_event


def fetch_summary(user):
    return create_client(user).get("/home").json()["attendance"]


def get_day(summary, date):
    return next(day for day in summary["week"] if day["date"] == date)


def test_wrong_phone_clock_does_not_move_an_online_event(send_event_at):
    event = send_event_at("2027-03-08 08:40", captured="2027-03-08 07:00", sent="2027-03-08 07:00")

    assert (datetime.fromisoformat(event["at"]), event["isOffline"]) == (get_dubai_time("2027-03-08 08:40"), False)


def test_offline_event_keeps_its_capture_time(send_event_at):
    event = send_event_at("2027-03-08 12:00", captured="2027-03-08 07:00", sent="2027-03-08 12:00")

    assert (datetime.fromisoformat(event["at"]), event["isOffline"]) == (get_dubai_time("2027-03-08 07:00"), True)


@pytest.mark.parametrize(
    ("captured", "expected_reason"),
    [
        ("2027-03-08 12:01", "phone clock was changed"),
        ("2027-03-01 11:59", "more than 7 days old"),
        ("1970-01-01 12:00", "more than 7 days old"),
    ],
)
def test_implausible_delay_is_rejected(send_event_at, captured, expected_reason):
    assert send_event_at("2027-03-08 12:00", captured=captured, sent="2027-03-08 12:00")["message"] == expected_reason


def test_event_before_the_previous_accepted_one_is_rejected(send_event_at):
    send_event_at("2027-03-08 09:00")

    response = send_event_at("2027-03-08 12:00", "out", captured="2027-03-08 08:00", sent="2027-03-08 12:00")

    assert response["message"] == "earlier than your previous event"


def test_night_shift_belongs_to_the_date_of_its_check_in(send_event_at, worker):
    send_event_at("2027-03-31 20:00")
    send_event_at("2027-04-01 05:00", "out")

    summary = fetch_summary(worker)

    assert [get_day(summary, date)["minutes"] for date in ("2027-03-31", "2027-04-01")] == [9 * 60, 0]


@pytest.mark.parametrize(("started", "viewed"), [("03-31 20:00", "04-01 00:30"), ("03-07 20:00", "03-08 00:30")])
def test_home_shows_a_night_shift_as_open_after_midnight(send_event_at, worker, clock, started, viewed):
    check_in = send_event_at(f"2027-{started}")
    clock.move_to(get_dubai_time(f"2027-{viewed}"))

    assert fetch_summary(worker)["openCheckIn"]["id"] == check_in["id"]


def test_forgotten_check_out_does_not_block_the_next_day(send_event_at):
    send_event_at("2027-03-08 07:00")

    assert send_event_at("2027-03-09 07:00")["status"] == "accepted"


def test_forgotten_check_out_is_marked_and_counts_no_hours(send_event_at, worker, clock):
    send_event_at("2027-03-08 07:00")
    clock.move_to(get_dubai_time("2027-03-09 07:00"))

    day = get_day(fetch_summary(worker), "2027-03-08")

    assert (day["isMissingCheckOut"], day["minutes"]) == (True, 0)


def test_event_is_reported_on_the_organisations_date(send_event_at, worker):
    send_event_at("2027-04-01 01:30")

    april_events = create_client(worker).get("/attendance", {"from": "2027-04-01"}).json()["results"]

    assert [event["at"] for event in april_events] == ["2027-03-31T21:30:00Z"]

import pytest

from crewfold.attendance.models import AttendanceEvent
from crewfold.attendance.tests.factories import (
    create_geofence,
    fetch_month_day,
    get_dubai_time,
    record_shift,
    send_event,
)
from crewfold.audit.models import AuditEntry
from tests.api import create_client
from tests.factories import UserFactory


def request_correction(user, **overrides):
    body = {"date": "2027-03-01", "checkInTime": "09:00", "checkOutTime": "17:00", "reason": "Phone died", **overrides}
    return create_client(user).post("/attendance/corrections", body)


@pytest.fixture
def forgotten_check_out(worker, organisation, clock):
    """A check-in on 1 March at 09:00, seen the next morning."""
    create_geofence(organisation)
    send_event(worker)
    clock.move_to(get_dubai_time("2027-03-02 08:00"))


def test_manual_shift_is_marked_with_its_reason(worker, manager):
    event = record_shift(manager, worker).json()

    assert (event["isManual"], event["reason"]) == (True, "No phone")


def test_manual_night_shift_ends_on_the_next_date(worker, hr):
    record_shift(hr, worker, check_in="20:00", check_out="05:00")

    assert fetch_month_day(worker, "2027-02-26")["minutes"] == 9 * 60


def test_nobody_records_their_own_attendance(hr):
    assert record_shift(hr, hr).status_code == 403


def test_manager_cannot_record_for_another_team(manager, organisation):
    assert record_shift(manager, UserFactory(organisation=organisation)).status_code == 403


def test_another_organisations_employee_does_not_exist(hr, outsider):
    assert record_shift(hr, outsider).status_code == 404


@pytest.mark.parametrize(
    ("options", "expected_code"),
    [
        ({"date": "2027-03-01", "check_out": "09:01"}, "shift_in_future"),
        ({"check_out": "23:01"}, "shift_too_long"),
        ({"check_out": "07:00"}, "shift_too_long"),
        ({"check_out": None}, "check_out_required"),
        ({"date": "2020-01-06"}, "outside_employment"),
    ],
)
def test_impossible_shift_is_refused(worker, manager, options, expected_code):
    assert record_shift(manager, worker, **options).json()["code"] == expected_code


def test_worker_closes_a_manually_opened_shift(worker, manager, organisation):
    create_geofence(organisation)
    record_shift(manager, worker, "2027-03-01", check_out=None)

    send_event(worker, "out")

    assert fetch_month_day(worker, "2027-03-01")["minutes"] == 2 * 60


def test_overlapping_shift_of_the_same_date_is_replaced(worker, manager):
    record_shift(manager, worker)

    record_shift(manager, worker, check_in="08:00")

    assert fetch_month_day(worker, "2027-02-26")["minutes"] == 8 * 60


def test_replacement_is_audited_with_both_shifts(worker, manager):
    record_shift(manager, worker)

    record_shift(manager, worker, check_in="08:00")

    entry = AuditEntry.objects.get(before__isnull=False)
    assert (entry.before["shift"], entry.after["shift"]) == ("2027-02-26 07:00 to 16:00", "2027-02-26 08:00 to 16:00")


def test_separate_shift_of_the_same_date_is_added(worker, manager):
    record_shift(manager, worker)

    record_shift(manager, worker, check_in="16:00", check_out="18:00")

    assert fetch_month_day(worker, "2027-02-26")["minutes"] == 11 * 60


def test_overlap_with_another_dates_shift_is_refused(worker, manager):
    record_shift(manager, worker, "2027-02-25", check_in="22:00", check_out="08:00")

    assert record_shift(manager, worker).json()["code"] == "shift_overlap"


@pytest.mark.usefixtures("forgotten_check_out")
def test_pending_correction_changes_nothing(worker):
    request_correction(worker)

    assert fetch_month_day(worker, "2027-03-01")["state"] == "missing_check_out"


@pytest.mark.usefixtures("forgotten_check_out")
def test_approved_correction_replaces_the_missing_check_out(worker, manager):
    create_client(manager).post(f"/attendance/corrections/{request_correction(worker).json()['id']}/approve")

    day = fetch_month_day(worker, "2027-03-01")

    assert (day["state"], day["minutes"], len(day["shifts"])) == ("present", 8 * 60, 1)
    assert AttendanceEvent.objects.filter(face_verification__isnull=False).count() == 1


@pytest.mark.usefixtures("forgotten_check_out")
def test_second_pending_correction_of_a_date_is_blocked(worker):
    request_correction(worker)

    assert request_correction(worker, checkOutTime="18:00").json()["code"] == "request_overlap"


@pytest.mark.usefixtures("forgotten_check_out")
def test_employee_withdraws_a_pending_correction(worker):
    path = f"/attendance/corrections/{request_correction(worker).json()['id']}/cancel"

    assert create_client(worker).post(path).json()["status"] == "cancelled"

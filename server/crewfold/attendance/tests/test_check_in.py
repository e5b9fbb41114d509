from datetime import timedelta

import pytest

from crewfold.attendance.models import AttendanceEvent
from crewfold.attendance.tests.factories import build_event_body, create_geofence, create_verification, send_event
from tests.api import create_client, get_status_codes, run_concurrently


@pytest.fixture(autouse=True)
def geofence(organisation):
    return create_geofence(organisation)


def get_rejection(response):
    return response.status_code, response.json()["message"]


@pytest.mark.parametrize("options", [{}, {"distance_m": 199}, {"accuracyM": 100}, {"face_score": 0.80}])
def test_check_in_within_every_limit_is_accepted(worker, geofence, options):
    event = send_event(worker, **options).json()

    assert (event["status"], event["geofenceId"]) == ("accepted", str(geofence.id))


@pytest.mark.parametrize(
    ("options", "expected_reason"),
    [
        ({"distance_m": 500}, "outside geofence"),
        ({"distance_m": 201}, "outside geofence"),
        ({"accuracyM": 100.1}, "location accuracy too low"),
        ({"accuracyM": None}, "location accuracy unknown"),
        ({"isMocked": True}, "mocked location"),
        ({"face_score": 0.7999}, "face not recognised"),
        ({"type": "out"}, "not checked in"),
    ],
)
def test_rejection_is_stored_and_answered_with_its_reason(worker, options, expected_reason):
    response = send_event(worker, **options)

    assert get_rejection(response) == (422, expected_reason)
    assert list(AttendanceEvent.objects.values_list("status", "reason")) == [("rejected", expected_reason)]


def test_any_containing_geofence_accepts_not_only_the_nearest(worker, organisation):
    create_geofence(organisation, name="Yard", distance_m=1500, radius_m=1300)

    assert send_event(worker, distance_m=300).json()["geofenceName"] == "Yard"


def test_another_organisations_geofence_does_not_accept(outsider):
    assert get_rejection(send_event(outsider)) == (422, "outside geofence")


def test_body_cannot_supply_a_score_or_a_status(worker):
    assert send_event(worker, face_score=0.1, faceScore=1, status="accepted").status_code == 422


def test_coordinates_out_of_range_store_nothing(worker):
    assert send_event(worker, lat=91).status_code == 422
    assert not AttendanceEvent.objects.exists()


def test_second_check_in_is_rejected(worker):
    send_event(worker)

    assert get_rejection(send_event(worker)) == (422, "already checked in")


def test_check_out_has_the_same_position_check(worker):
    send_event(worker)

    assert get_rejection(send_event(worker, "out", distance_m=500)) == (422, "outside geofence")


def test_verification_serves_one_event(worker):
    verification_id = str(create_verification(worker).id)
    send_event(worker, faceVerificationId=verification_id)

    assert send_event(worker, "out", faceVerificationId=verification_id).status_code == 409


def test_verification_expires_after_ten_minutes(worker, clock):
    body = build_event_body(worker)
    clock.shift(timedelta(minutes=10, seconds=1))

    response = create_client(worker).post("/attendance", body)

    assert (response.status_code, response.json()["code"]) == (409, "face_verification_expired")


def test_another_users_verification_does_not_exist(worker, manager):
    assert send_event(worker, faceVerificationId=str(create_verification(manager).id)).status_code == 404


@pytest.mark.parametrize(("distance_m", "expected_status"), [(50, 201), (500, 422)])
def test_replay_with_a_new_verification_returns_the_stored_result(worker, distance_m, expected_status):
    body = build_event_body(worker, distance_m=distance_m)
    first = create_client(worker).post("/attendance", body)

    replay = send_event(worker, id=body["id"], distance_m=distance_m)

    assert (replay.status_code, replay.json()) == (expected_status, first.json())
    assert AttendanceEvent.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_check_ins_open_one_shift(worker):
    assert get_status_codes(run_concurrently(*[lambda: send_event(worker)] * 3)) == [201, 422, 422]


def test_history_keeps_the_name_of_a_deleted_site(worker, hr, geofence):
    send_event(worker)

    create_client(hr).delete(f"/geofences/{geofence.id}")

    assert create_client(worker).get("/attendance").json()["results"][0]["geofenceName"] == "Marina site"


def test_employee_cannot_list_a_colleagues_events(worker, manager):
    send_event(manager)

    assert create_client(worker).get("/attendance", {"employeeId": manager.employee_id}).json()["results"] == []


def test_manager_lists_a_reports_events(worker, manager):
    send_event(worker)

    assert len(create_client(manager).get("/attendance", {"employeeId": worker.employee_id}).json()["results"]) == 1


def test_check_in_takes_at_most_10_queries(worker, django_assert_max_num_queries):
    client, body = create_client(worker), build_event_body(worker)

    with django_assert_max_num_queries(10):
        assert client.post("/attendance", body).status_code == 201

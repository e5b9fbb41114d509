import pytest

from crewfold.attendance.models import AttendanceEvent
from crewfold.attendance.tests.factories import create_geofence, send_event, upload_selfie
from tests.api import create_client


@pytest.fixture(autouse=True)
def enrolment(worker, organisation):
    create_geofence(organisation)
    upload_selfie(worker, "/face/enrol")


def send_selfie_event(user, **options):
    send_event(user, faceVerificationId=upload_selfie(user, "/face/verify").json()["id"], **options)
    return f"/attendance/review/{AttendanceEvent.objects.get().id}/selfie"


OFFLINE_TIMES = {"capturedAt": "2027-03-01T03:00:00Z", "sentAt": "2027-03-01T05:00:00Z"}


@pytest.mark.parametrize("options", [{"distance_m": 500}, OFFLINE_TIMES], ids=["rejected", "offline"])
def test_hr_sees_the_selfie_beside_the_enrolled_photo(worker, hr, options):
    photos = create_client(hr).get(send_selfie_event(worker, **options)).json()

    assert [photos[name][:23] for name in ("selfie", "reference")] == ["data:image/jpeg;base64,"] * 2


def test_selfie_of_an_accepted_online_event_stays_private(worker, hr):
    assert create_client(hr).get(send_selfie_event(worker)).status_code == 404


def test_another_organisation_cannot_see_the_selfie(worker, outsider):
    assert create_client(outsider).get(send_selfie_event(worker, distance_m=500)).status_code == 404


def test_reset_lets_the_employee_enrol_again(worker, hr):
    create_client(hr).post("/face/reset", {"employeeId": worker.employee_id})

    assert upload_selfie(worker, "/face/enrol").status_code == 201


def test_reset_deletes_the_reference_photo(worker, hr, media_root, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        create_client(hr).post("/face/reset", {"employeeId": worker.employee_id})

    assert list(media_root.glob("faces/*")) == []


def test_another_organisation_cannot_reset_a_face(worker, outsider):
    assert create_client(outsider).post("/face/reset", {"employeeId": worker.employee_id}).status_code == 404

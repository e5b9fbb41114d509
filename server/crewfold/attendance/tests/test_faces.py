"""Enrolment and verification, with the fixed-score matcher."""

from contextlib import ExitStack
from datetime import timedelta
from io import BytesIO
from threading import Thread
from uuid import uuid4

import pytest
from PIL import Image

from crewfold.attendance.faces.images import MAX_SELFIE_BYTES
from crewfold.attendance.models import FaceVerification
from crewfold.attendance.services import faces
from crewfold.attendance.tasks import delete_expired_selfies
from crewfold.attendance.tests.factories import encode_image, upload_selfie
from tests.api import create_client

EXIF_ORIENTATION, EXIF_CAMERA_MAKE, EXIF_IMAGE_WIDTH = 0x0112, 0x010F, 0x0100


@pytest.fixture
def enrolled_worker(worker):
    assert upload_selfie(worker, "/face/enrol").status_code == 201
    return worker


def test_enrolment_shows_on_the_user(enrolled_worker):
    assert create_client(enrolled_worker).get("/me").json()["isFaceEnrolled"] is True


def test_second_enrolment_needs_a_reset(enrolled_worker):
    assert upload_selfie(enrolled_worker, "/face/enrol").status_code == 409


def test_verification_needs_an_enrolled_face(worker):
    assert upload_selfie(worker, "/face/verify").json()["code"] == "face_not_enrolled"


@pytest.mark.parametrize(
    ("build_content", "expected_status"),
    [
        pytest.param(lambda: b"not an image", 422, id="text"),
        pytest.param(lambda: encode_image(Image.effect_noise((300, 300), 50))[:3000], 422, id="truncated"),
        pytest.param(lambda: encode_image(format="TIFF"), 422, id="other format"),
        pytest.param(lambda: encode_image(Image.new("1", (6000, 6000)), "PNG"), 413, id="too many pixels"),
        pytest.param(lambda: bytes(MAX_SELFIE_BYTES + 1), 413, id="too many bytes"),
    ],
)
def test_bad_image_is_refused(enrolled_worker, build_content, expected_status):
    assert upload_selfie(enrolled_worker, "/face/verify", build_content()).status_code == expected_status


def test_stored_selfie_is_upright_and_has_no_exif_data(enrolled_worker):
    exif = Image.Exif()
    exif.update({EXIF_ORIENTATION: 6, EXIF_CAMERA_MAKE: "Phone"})

    upload_selfie(enrolled_worker, "/face/verify", encode_image(exif=exif))

    with Image.open(FaceVerification.objects.get().selfie.path) as stored:
        assert (stored.size, dict(stored.getexif())) == ((160, 120), {})


def test_selfie_with_a_malformed_exif_tag_is_accepted(enrolled_worker):
    exif = Image.Exif()
    exif.update({EXIF_ORIENTATION: 6, EXIF_CAMERA_MAKE: "Phone"})
    # Gives the text the number of a tag that must hold an integer.
    malformed_exif = exif.tobytes().replace(EXIF_CAMERA_MAKE.to_bytes(2), EXIF_IMAGE_WIDTH.to_bytes(2))

    assert upload_selfie(enrolled_worker, "/face/verify", encode_image(exif=malformed_exif)).status_code == 201


def test_backlog_of_selfies_waits_undecoded(settings, monkeypatch):
    decoded_contents = []
    monkeypatch.setattr(faces, "decode_selfie", lambda content: decoded_contents.append(content) or BytesIO())

    def open_waiting_selfie():
        with faces.open_selfie(b"waiting"):
            pass

    thread = Thread(target=open_waiting_selfie)
    with ExitStack() as stack:
        for _ in range(settings.FACE_PROCESS_COUNT + 1):
            stack.enter_context(faces.decoding_slots)
        thread.start()
        thread.join(timeout=0.2)
        contents_while_busy = list(decoded_contents)
    thread.join()

    assert (contents_while_busy, decoded_contents) == ([], [b"waiting"])


def test_repeated_upload_stores_one_selfie(enrolled_worker, media_root):
    verification_id = uuid4()

    replies = [upload_selfie(enrolled_worker, "/face/verify", id=verification_id).json() for _ in range(2)]

    assert replies[0] == replies[1]
    assert len(list(media_root.glob("selfies/**/*.jpg"))) == 1


def test_repeated_id_with_another_selfie_is_a_conflict(enrolled_worker):
    verification_id = upload_selfie(enrolled_worker, "/face/verify").json()["id"]
    other_selfie = encode_image(Image.new("RGB", (90, 90)))

    assert upload_selfie(enrolled_worker, "/face/verify", other_selfie, id=verification_id).status_code == 409


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_selfies_are_deleted_after_90_days(enrolled_worker, media_root, clock, age_days, expected_count):
    upload_selfie(enrolled_worker, "/face/verify")
    clock.shift(timedelta(days=age_days))

    delete_expired_selfies()

    assert len(list(media_root.glob("selfies/**/*.jpg"))) == expected_count

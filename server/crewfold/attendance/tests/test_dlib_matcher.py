"""The real matcher, on scikit-image's public-domain astronaut and on the portraits in FACE_FIXTURES_DIRECTORY."""

import os
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest
from django.core.exceptions import ImproperlyConfigured
from PIL import Image, ImageEnhance
from skimage import data

from crewfold.attendance.faces.dlib_matcher import DlibFaceMatcher, create_process_pool
from crewfold.attendance.faces.matcher import FaceCountError
from crewfold.attendance.tests.factories import create_geofence, encode_image, send_event, upload_selfie

PORTRAIT = Image.fromarray(data.astronaut())
FIXTURES_DIRECTORY = os.environ.get("FACE_FIXTURES_DIRECTORY")


@pytest.fixture(autouse=True)
def real_matcher(settings):
    settings.FACE_MATCHER = "crewfold.attendance.faces.dlib_matcher.DlibFaceMatcher"


def build_two_face_image():
    face = PORTRAIT.crop((70, 0, 390, 320))
    image = Image.new("RGB", (640, 320))
    image.paste(face, (0, 0))
    image.paste(face, (320, 0))
    return image


UNUSABLE_IMAGES = [
    pytest.param(Image.new("RGB", (480, 640), "grey"), "no face found", id="faceless"),
    pytest.param(PORTRAIT.rotate(180), "no face found", id="upside down"),
    pytest.param(build_two_face_image(), "more than one face", id="two faces"),
]


def check_in_with_selfie(user, *, enrolled, selfie):
    create_geofence(user.organisation)
    assert upload_selfie(user, "/face/enrol", enrolled).status_code == 201
    return send_event(user, faceVerificationId=upload_selfie(user, "/face/verify", selfie).json()["id"])


def test_same_face_in_other_light_is_accepted(worker):
    darker = ImageEnhance.Brightness(PORTRAIT.rotate(6)).enhance(0.7)

    assert check_in_with_selfie(worker, enrolled=encode_image(PORTRAIT), selfie=encode_image(darker)).status_code == 201


@pytest.mark.parametrize(("image", "expected_reason"), UNUSABLE_IMAGES)
def test_enrolment_needs_exactly_one_face(worker, image, expected_reason):
    response = upload_selfie(worker, "/face/enrol", encode_image(image))

    assert response.status_code == 422
    assert response.json()["message"].lower().startswith(expected_reason)


@pytest.mark.parametrize(("image", "expected_reason"), UNUSABLE_IMAGES)
def test_check_in_without_exactly_one_face_says_why(worker, image, expected_reason):
    response = check_in_with_selfie(worker, enrolled=encode_image(PORTRAIT), selfie=encode_image(image))

    assert (response.status_code, response.json()["message"]) == (422, expected_reason)


def test_concurrent_threads_get_the_same_encoding():
    with ThreadPoolExecutor(4) as executor:
        encodings = set(executor.map(DlibFaceMatcher().encode_face, [PORTRAIT] * 4))

    assert len(encodings) == 1


def test_small_face_in_the_background_counts():
    selfie = PORTRAIT.crop((120, 0, 330, 280)).resize((480, 640))
    selfie.paste(PORTRAIT.crop((150, 30, 300, 200)).resize((120, 136)), (360, 500))

    with pytest.raises(FaceCountError, match="found 2"):
        DlibFaceMatcher().encode_face(selfie)


def test_process_count_must_be_positive():
    with pytest.raises(ImproperlyConfigured, match="FACE_PROCESS_COUNT"):
        create_process_pool(0)


@pytest.mark.skipif(not FIXTURES_DIRECTORY, reason="FACE_FIXTURES_DIRECTORY is not set")
@pytest.mark.parametrize(("selfie_name", "expected_status"), [("person_a_2.jpg", 201), ("person_d_1.jpg", 422)])
def test_check_in_accepts_only_the_enrolled_person(worker, selfie_name, expected_status):
    enrolled, selfie = (Path(FIXTURES_DIRECTORY, name).read_bytes() for name in ("person_a_1.jpg", selfie_name))

    assert check_in_with_selfie(worker, enrolled=enrolled, selfie=selfie).status_code == expected_status

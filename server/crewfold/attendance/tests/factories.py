from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from crewfold.attendance.models import FaceVerification, Geofence
from tests.api import create_client

SITE_LAT, SITE_LNG = 25.0805, 55.1403
METRES_PER_DEGREE = 111_195


def get_dubai_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("Asia/Dubai")).astimezone(UTC)


def get_position(distance_m):
    """Return the position `distance_m` north of the site's centre."""
    return {"lat": SITE_LAT + distance_m / METRES_PER_DEGREE, "lng": SITE_LNG}


def create_geofence(organisation, *, name="Marina site", distance_m=0, radius_m=200):
    return Geofence.objects.create(organisation=organisation, name=name, radius_m=radius_m, **get_position(distance_m))


def create_verification(user, face_score=0.93):
    return FaceVerification.objects.create(organisation=user.organisation, user=user, face_score=face_score)


def build_event_body(user, type="in", *, distance_m=50, face_score=0.93, **overrides):
    verification_id = str(create_verification(user, face_score).id)
    body = {"id": str(uuid4()), "type": type, "accuracyM": 12, "faceVerificationId": verification_id}
    return {**body, **get_position(distance_m), **overrides}


def send_event(user, type="in", **options):
    return create_client(user).post("/attendance", build_event_body(user, type, **options))


def encode_image(image=None, format="JPEG", **options):
    buffer = BytesIO()
    (image or Image.new("RGB", (120, 160), "grey")).save(buffer, format, **options)
    return buffer.getvalue()


def upload_selfie(user, path, content=None, **fields):
    selfie = SimpleUploadedFile("selfie.jpg", content or encode_image())
    return create_client(user).post(path, {"selfie": selfie, **fields}, format="multipart")


def record_shift(supervisor, user, date="2027-02-26", check_in="07:00", check_out="16:00", **overrides):
    times = {"checkInTime": check_in, "checkOutTime": check_out}
    body = {"employeeId": user.employee_id, "date": date, **times, "reason": "No phone", **overrides}
    return create_client(supervisor).post("/attendance/manual", body)


def fetch_month_day(user, date):
    days = create_client(user).get("/attendance/month", {"month": date[:7]}).json()["days"]
    return next(day for day in days if day["date"] == date)

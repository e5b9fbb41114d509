"""Accepts or rejects a check-in or check-out. A rejection is stored, never raised."""

from datetime import datetime, timedelta
from typing import Any, cast
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils.timezone import now

from crewfold.attendance.geometry import GeofenceMatch, match_geofence
from crewfold.attendance.models import AttendanceEvent, EventStatus, EventType, FaceVerification, Geofence
from crewfold.core.compiled_queries import CompiledQuery
from crewfold.core.errors import ConflictError, NotFoundError
from crewfold.people.locks import lock_employee
from crewfold.people.models import User

MAX_ACCURACY_M = 100
MIN_FACE_SCORE = 0.80
VERIFICATION_LIFETIME = timedelta(minutes=10)
OFFLINE_DELAY = timedelta(minutes=5)
MAX_DELAY = timedelta(days=7)


@CompiledQuery
def select_verification(*, verification_id: UUID, user_id: UUID) -> QuerySet[Any]:
    return FaceVerification.objects.filter(id=verification_id, user_id=user_id).annotate(event_id=F("event"))


@CompiledQuery
def select_geofences(*, organisation_id: UUID) -> QuerySet[Geofence]:
    return Geofence.objects.filter(organisation_id=organisation_id)


@CompiledQuery
def select_last_accepted_event(*, employee_id: UUID) -> QuerySet[AttendanceEvent]:
    events = AttendanceEvent.objects.filter(employee_id=employee_id, status=EventStatus.ACCEPTED)
    return events.order_by("-at", "-created_at")[:1]


def get_usable_verification(*, actor: User, verification_id: UUID) -> FaceVerification:
    message = "Take the selfie again."
    verification = select_verification.find_record(verification_id=verification_id, user_id=actor.id)
    if verification is None:
        detail = f"user {actor.id} has no face verification {verification_id}"
        raise NotFoundError("face_verification_not_found", detail=detail, message=message)
    if verification.event_id:
        detail = f"face verification {verification_id} already served an event"
        raise ConflictError("face_verification_used", detail=detail, message=message)
    if now() - verification.created_at > VERIFICATION_LIFETIME:
        detail = f"face verification {verification_id} is older than {VERIFICATION_LIFETIME}"
        raise ConflictError("face_verification_expired", detail=detail, message=message)
    return cast("FaceVerification", verification)


def find_delay_failure(delay: timedelta) -> str | None:
    if delay < timedelta(0):
        return "phone clock was changed"
    return "more than 7 days old" if delay > MAX_DELAY else None


def find_position_failure(*, is_mocked: bool, accuracy_m: float | None, match: GeofenceMatch | None) -> str | None:
    if is_mocked:
        return "mocked location"
    if accuracy_m is None:
        return "location accuracy unknown"
    if accuracy_m > MAX_ACCURACY_M:
        return "location accuracy too low"
    return None if match and match.is_inside else "outside geofence"


def find_face_failure(verification: FaceVerification) -> str | None:
    return None if verification.face_score >= MIN_FACE_SCORE else verification.reason or "face not recognised"


def find_sequence_failure(event: AttendanceEvent, *, previous: AttendanceEvent | None) -> str | None:
    if previous and event.at < previous.at:
        return "earlier than your previous event"
    is_checked_in = (
        previous is not None
        and previous.type == EventType.IN
        and event.at - previous.at <= event.organisation.max_shift_duration
    )
    if event.type == EventType.IN:
        return "already checked in" if is_checked_in else None
    return None if is_checked_in else "not checked in"


@transaction.atomic(savepoint=False)
def record_attendance_event(
    *,
    actor: User,
    type: str,
    lat: float,
    lng: float,
    face_verification_id: UUID,
    accuracy_m: float | None = None,
    captured_at: datetime | None = None,
    sent_at: datetime | None = None,
    is_mocked: bool = False,
    id: UUID | None = None,
) -> AttendanceEvent:
    organisation = actor.organisation
    lock_employee(actor.employee_id)
    received_at = now()
    verification = get_usable_verification(actor=actor, verification_id=face_verification_id)
    match = match_geofence(lat=lat, lng=lng, geofences=select_geofences.fetch_records(organisation_id=organisation.id))
    previous = select_last_accepted_event.find_record(employee_id=actor.employee_id)

    # Both timestamps come from the phone, so its clock error cancels out.
    delay = sent_at - captured_at if sent_at and captured_at else timedelta(0)
    at = received_at - max(delay, timedelta(0))
    event = AttendanceEvent(
        id=id or uuid4(),
        organisation=organisation,
        employee=actor.employee,
        type=type,
        at=at,
        created_at=received_at,
        shift_date=organisation.get_local_date(at),
        is_offline=delay > OFFLINE_DELAY,
        lat=lat,
        lng=lng,
        accuracy_m=accuracy_m,
        distance_m=match.distance_m if match else None,
        face_score=verification.face_score,
        face_verification=verification,
    )
    if match and match.is_inside:
        event.geofence, event.geofence_name = match.geofence, match.geofence.name
    event.reason = (
        find_delay_failure(delay)
        or find_position_failure(is_mocked=is_mocked, accuracy_m=accuracy_m, match=match)
        or find_face_failure(verification)
        or find_sequence_failure(event, previous=previous)
    )
    event.status = EventStatus.REJECTED if event.reason else EventStatus.ACCEPTED
    if previous and event.status == EventStatus.ACCEPTED and type == EventType.OUT:
        event.check_in, event.shift_date = previous, previous.shift_date
    event.save()
    return event

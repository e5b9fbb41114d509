"""Face enrolment and verification."""

import hashlib
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import timedelta
from functools import partial
from threading import BoundedSemaphore
from uuid import UUID, uuid4

from django.conf import settings
from django.core.files.storage import default_storage
from django.db import connection, transaction
from django.utils.timezone import now
from PIL.Image import Image

from crewfold.attendance.faces.images import decode_selfie, encode_selfie
from crewfold.attendance.faces.matcher import FaceCountError, get_face_matcher
from crewfold.attendance.models import FaceVerification
from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import ConflictError, RuleError
from crewfold.notifications.live import publish_stale_paths
from crewfold.people.locks import lock_employee
from crewfold.people.models import User

SELFIE_RETENTION = timedelta(days=90)
# A decoded selfie takes at least ten times the memory of its upload, so a backlog waits undecoded.
# The extra slot decodes the next selfie while every face process is busy.
decoding_slots = BoundedSemaphore(settings.FACE_PROCESS_COUNT + 1)


@contextmanager
def open_selfie(content: bytes) -> Iterator[Image]:
    # Selfies that wait for a slot must not use up the connection pool.
    if not connection.in_atomic_block:
        connection.close()
    with decoding_slots, closing(decode_selfie(content)) as image:
        yield image


def enrol_face(*, actor: User, content: bytes) -> None:
    try:
        with open_selfie(content) as image:
            encoding, photo = get_face_matcher().encode_face(image), encode_selfie(image)
    except FaceCountError as error:
        message = f"{error.reason.capitalize()}. Face the camera alone, in good light."
        raise RuleError("face_not_clear", detail=str(error), message=message) from error
    with transaction.atomic():
        lock_employee(actor.employee_id)
        actor.refresh_from_db(fields=["face_encoding"])
        if actor.is_face_enrolled:
            message = "Your face is already enrolled. Ask HR to reset it."
            raise ConflictError(
                "face_already_enrolled", detail=f"user {actor.id} has a face reference", message=message
            )
        actor.face_encoding = encoding
        actor.face_ref_path = photo
        actor.save(update_fields=["face_encoding", "face_ref_path"])
        record_audit_entry(actor=actor, category=AuditCategory.FACE, action="Enrolled face", subject=actor.employee)


@transaction.atomic
def reset_face(*, actor: User | None, user: User) -> None:
    """Delete the reference photo and its encoding, so that `user` can enrol again."""
    lock_employee(user.employee_id)
    user.refresh_from_db(fields=["face_encoding", "face_ref_path"])
    if not user.is_face_enrolled:
        return
    if reference_name := user.face_ref_path.name:
        transaction.on_commit(partial(default_storage.delete, reference_name))
    User.objects.filter(id=user.id).update(face_encoding=None, face_ref_path="")
    record_audit_entry(actor=actor, category=AuditCategory.FACE, action="Reset face", subject=user.employee)
    publish_stale_paths(["/me"], organisation_id=user.organisation_id, user_ids=[user.id])


def verify_face(*, actor: User, content: bytes, id: UUID | None = None) -> FaceVerification:
    """Score the selfie. Repeating `id` with the same selfie returns the stored verification."""
    if actor.face_encoding is None:
        message = "Enrol your face before you check in."
        raise RuleError("face_not_enrolled", detail=f"user {actor.id} has no face reference", message=message)
    matcher = get_face_matcher()
    with open_selfie(content) as image:
        photo = encode_selfie(image)
        try:
            face_score, reason = matcher.compute_score(bytes(actor.face_encoding), matcher.encode_face(image)), None
        except FaceCountError as error:
            face_score, reason = 0.0, error.reason
    upload_digest = hashlib.sha256(content).hexdigest()
    verification, _ = FaceVerification.objects.get_or_create(
        id=id or uuid4(),
        defaults={
            "organisation": actor.organisation,
            "user": actor,
            "face_score": face_score,
            "reason": reason,
            "selfie": photo,
            "upload_digest": upload_digest,
        },
    )
    if (verification.user_id, verification.upload_digest) != (actor.id, upload_digest):
        detail = f"id {verification.id} was used by another user or with another selfie"
        raise ConflictError("id_conflict", detail=detail, message="Take the selfie again.")
    return verification


def delete_selfies_past_retention() -> None:
    expired = FaceVerification.objects.filter(created_at__lt=now() - SELFIE_RETENTION).exclude(selfie="")
    for verification in expired.iterator():
        verification.selfie.delete()

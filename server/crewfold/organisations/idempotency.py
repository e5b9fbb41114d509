"""Makes a create with a client-generated id safe to repeat."""

import json
from collections.abc import Mapping
from uuid import UUID

from django.db import connection
from django.utils.crypto import salted_hmac
from django.utils.timezone import now

from crewfold.core.errors import ConflictError
from crewfold.organisations.models import CreateReceipt

# These differ between attempts of the same request.
VOLATILE_FIELDS = {"sentAt", "faceVerificationId"}


def compute_fingerprint(*, user_id: UUID, path: str, body: Mapping[str, object]) -> str:
    stable_body = {name: value for name, value in body.items() if name not in VOLATILE_FIELDS}
    content = json.dumps([str(user_id), path, stable_body], sort_keys=True, default=str)
    return salted_hmac("create-receipt", content, algorithm="sha256").hexdigest()


def claim_record_id(*, record_id: UUID, fingerprint: str) -> bool:
    """Return True for the first request with `record_id`, and False for a repeat of it.

    Call this in the transaction that creates the record: a concurrent repeat waits here until that one ends.
    """
    with connection.cursor() as cursor:
        # The ORM's ignore_conflicts does not report whether the row was inserted.
        cursor.execute(
            "INSERT INTO organisations_createreceipt (id, fingerprint, created_at) VALUES (%s, %s, %s)"
            " ON CONFLICT DO NOTHING",
            [record_id, fingerprint, now()],
        )
        if cursor.rowcount == 1:
            return True
    if CreateReceipt.objects.filter(id=record_id, fingerprint=fingerprint).exists():
        return False
    raise ConflictError(
        "id_conflict",
        detail=f"id {record_id} was used by another user or with other values",
        message="This was already saved with other details. Go back and check before you try again.",
    )

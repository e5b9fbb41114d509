"""In-app notices and mail. Both are stored in the caller's transaction, so neither is lost or sent for a rollback."""

from collections.abc import Collection
from uuid import UUID

from django.utils.timezone import now

from crewfold.core.jobs import enqueue_after_commit
from crewfold.notifications.live import publish_stale_paths
from crewfold.notifications.models import Notice, NoticeTarget, OutgoingMail
from crewfold.notifications.tasks import send_pending_mail

NOTICE_PATHS = ("/notices", "/home")


def notify_users(
    user_ids: Collection[UUID],
    *,
    organisation_id: UUID,
    title: str,
    body: str,
    target: NoticeTarget,
    target_id: UUID,
    stale_paths: Collection[str] = (),
) -> None:
    """Put a notice in each user's inbox. `title` and `body` must hold no pay figures."""
    Notice.objects.bulk_create(
        Notice(
            organisation_id=organisation_id, user_id=user_id, title=title, body=body, target=target, target_id=target_id
        )
        for user_id in user_ids
    )
    publish_stale_paths([*NOTICE_PATHS, *stale_paths], organisation_id=organisation_id, user_ids=user_ids)


def mark_target_notices_read(*, user_id: UUID, target_id: UUID) -> None:
    """Mark the user's notices about a record as read, once they have acted on it."""
    Notice.objects.filter(user_id=user_id, target_id=target_id, read_at=None).update(read_at=now())


def queue_mail(messages: Collection[OutgoingMail]) -> None:
    if messages:
        OutgoingMail.objects.bulk_create(messages)
        enqueue_after_commit(send_pending_mail)

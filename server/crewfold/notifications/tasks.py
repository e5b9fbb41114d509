import logging
from datetime import timedelta

from celery import shared_task
from django.core.mail import EmailMessage
from django.db import transaction
from django.utils.timezone import now

from crewfold.notifications.models import OutgoingMail

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 15


def build_message(mail: OutgoingMail) -> EmailMessage:
    # A subject holds users' text, and a line break in it would start a new header.
    message = EmailMessage(subject=" ".join(mail.subject.split()), body=mail.body, to=[mail.recipient])
    if mail.attachment_name:
        message.attach(mail.attachment_name, mail.attachment_text, mail.attachment_type)
    return message


@transaction.atomic
def send_next_mail() -> bool:
    """Deliver or reschedule the oldest due message. Return False when none is due."""
    due_mail = OutgoingMail.objects.filter(next_attempt_at__lte=now()).order_by("created_at")
    mail = due_mail.select_for_update(skip_locked=True).first()
    if mail is None:
        return False
    try:
        build_message(mail).send()
    except OSError:
        logger.warning("delivery of mail %s failed on attempt %d", mail.id, mail.attempt_count + 1, exc_info=True)
        mail.attempt_count += 1
        mail.next_attempt_at = now() + timedelta(minutes=min(mail.attempt_count, MAX_RETRY_DELAY_MINUTES))
        mail.save(update_fields=["attempt_count", "next_attempt_at"])
    else:
        mail.delete()
    return True


@shared_task
def send_pending_mail() -> None:
    while send_next_mail():
        pass

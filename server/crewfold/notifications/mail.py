"""Delivers stored mail over SMTP, at least once and in order within a thread."""

import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.core.mail import EmailMessage
from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils.timezone import now

from crewfold.notifications.models import OutgoingMail

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 15
MAX_MAIL_AGE = timedelta(days=5)
# RFC 5321 replies that refuse this address or this message for good. Others, such as 530, may be fixed by an operator.
PERMANENT_REPLY_CODES = {501, 550, 551, 552, 553, 554}


def build_message(mail: OutgoingMail) -> EmailMessage:
    # A subject holds users' text, and a line break in it would start a new header.
    message = EmailMessage(subject=" ".join(mail.subject.split()), body=mail.body, to=[mail.recipient])
    if mail.attachment_name:
        message.attach(mail.attachment_name, mail.attachment_text, mail.attachment_type)
    return message


def lock_next_mail() -> OutgoingMail | None:
    earlier_mail = OutgoingMail.objects.filter(
        thread_id=OuterRef("thread_id"), recipient=OuterRef("recipient"), thread_index__lt=OuterRef("thread_index")
    )
    due_mail = OutgoingMail.objects.filter(~Exists(earlier_mail), next_attempt_at__lte=now())
    return due_mail.order_by("next_attempt_at").select_for_update(skip_locked=True).first()


def discard_mail(mail: OutgoingMail, error: Exception) -> None:
    logger.error("mail %s is undeliverable and was discarded: %r", mail.id, error)
    mail.delete()


def reschedule_mail(mail: OutgoingMail, error: Exception) -> None:
    if now() - mail.created_at > MAX_MAIL_AGE:
        discard_mail(mail, error)
        return
    mail.attempt_count += 1
    mail.next_attempt_at = now() + timedelta(minutes=min(mail.attempt_count, MAX_RETRY_DELAY_MINUTES))
    mail.save(update_fields=["attempt_count", "next_attempt_at"])
    logger.warning("delivery of mail %s failed on attempt %d: %r", mail.id, mail.attempt_count, error)


def get_reply_code(error: SMTPRecipientsRefused | SMTPDataError) -> int:
    if isinstance(error, SMTPDataError):
        return error.smtp_code
    [(reply_code, _)] = error.recipients.values()
    return reply_code


@transaction.atomic
def send_next_mail() -> bool:
    """Attempt the next due message. Return False when none is due, or when the SMTP server itself fails."""
    mail = lock_next_mail()
    if mail is None:
        return False
    try:
        build_message(mail).send()
    except (SMTPRecipientsRefused, SMTPDataError) as error:
        if get_reply_code(error) in PERMANENT_REPLY_CODES:
            discard_mail(mail, error)
        else:
            reschedule_mail(mail, error)
    except OSError as error:
        reschedule_mail(mail, error)
        return False
    except ValueError as error:
        # Django cannot encode the address.
        discard_mail(mail, error)
    else:
        mail.delete()
    return True

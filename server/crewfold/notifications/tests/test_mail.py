from datetime import timedelta

import pytest

from crewfold.notifications.mail import MAX_MAIL_AGE
from crewfold.notifications.models import OutgoingMail
from crewfold.notifications.tasks import send_pending_mail
from tests.api import run_concurrently

RECIPIENT = "omar@alnoor.example"


def store_mail(organisation, recipient=RECIPIENT, subject="Invitation"):
    return OutgoingMail.objects.create(organisation=organisation, recipient=recipient, subject=subject, body="Hello")


def test_delivered_mail_is_not_sent_again(organisation, smtp_server):
    store_mail(organisation)

    send_pending_mail()
    send_pending_mail()

    assert len(smtp_server.messages) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_each_message_once(organisation, smtp_server):
    for subject in "ABCDEF":
        store_mail(organisation, subject=subject)

    run_concurrently(send_pending_mail, send_pending_mail)

    assert sorted(smtp_server.get_subjects()) == list("ABCDEF")


def test_permanently_refused_address_is_not_retried(organisation, smtp_server):
    smtp_server.refusals[RECIPIENT] = "550 No such user"
    store_mail(organisation)

    send_pending_mail()

    assert not OutgoingMail.objects.exists()


def test_address_that_cannot_be_encoded_is_not_retried(organisation, smtp_server):
    store_mail(organisation, recipient="omar@")

    send_pending_mail()

    assert not OutgoingMail.objects.exists()


@pytest.mark.parametrize("reply", ["450 Mailbox busy", "530 Authentication required"])
def test_temporarily_refused_mail_is_delivered_later(organisation, smtp_server, clock, reply):
    smtp_server.refusals[RECIPIENT] = reply
    store_mail(organisation)
    send_pending_mail()
    smtp_server.refusals.clear()

    clock.shift(timedelta(minutes=1))
    send_pending_mail()

    assert len(smtp_server.messages) == 1


def test_refused_address_does_not_delay_other_mail(organisation, smtp_server, clock):
    smtp_server.refusals[RECIPIENT] = "450 Mailbox busy"
    store_mail(organisation)
    clock.shift(1)
    store_mail(organisation, recipient="layla@alnoor.example")

    send_pending_mail()

    assert [message["To"] for message in smtp_server.messages] == ["layla@alnoor.example"]


def test_run_stops_at_the_first_connection_failure(organisation, smtp_server):
    smtp_server.stop()
    store_mail(organisation)
    store_mail(organisation)

    send_pending_mail()

    assert sorted(OutgoingMail.objects.values_list("attempt_count", flat=True)) == [0, 1]


def test_mail_that_fails_beyond_the_maximum_age_is_discarded(organisation, smtp_server, clock):
    smtp_server.refusals[RECIPIENT] = "450 Mailbox busy"
    store_mail(organisation)

    clock.shift(MAX_MAIL_AGE + timedelta(minutes=1))
    send_pending_mail()

    assert not OutgoingMail.objects.exists()

from datetime import UTC, datetime, timedelta

import pytest
from icalendar import Calendar

from crewfold.meetings.tests.factories import cancel_meeting, edit_meeting, request_meeting, schedule_meeting
from crewfold.notifications.tasks import send_pending_mail
from tests.factories import UserFactory


@pytest.fixture
def invitee(organisation):
    return UserFactory(organisation=organisation, employee__email="omar@alnoor.example")


def read_calendar(message):
    [attachment] = message.iter_attachments()
    return Calendar.from_ical(attachment.get_content())


def read_event(message):
    [event] = read_calendar(message).events
    return event


def test_invitation_is_sent_after_the_commit(manager, invitee, smtp_server, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        schedule_meeting(manager, [invitee])

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("omar@alnoor.example", "Invitation: Handover review")


def test_attachment_holds_the_times_of_the_meeting(manager, invitee, smtp_server):
    schedule_meeting(manager, [invitee])

    send_pending_mail()

    event = read_event(smtp_server.messages[0])
    assert (event.start, event.end) == (datetime(2027, 3, 8, 10, tzinfo=UTC), datetime(2027, 3, 8, 11, tzinfo=UTC))


def test_attachment_type_names_the_method(manager, invitee, smtp_server):
    schedule_meeting(manager, [invitee])

    send_pending_mail()

    [attachment] = smtp_server.messages[0].iter_attachments()
    assert (attachment.get_content_type(), attachment.get_param("method")) == ("text/calendar", "REQUEST")


def test_edit_and_cancellation_revise_the_same_event(manager, invitee, smtp_server):
    meeting_id = schedule_meeting(manager, [invitee])
    edit_meeting(manager, meeting_id, end="2027-03-08T16:00:00+04:00")
    cancel_meeting(manager, meeting_id)

    send_pending_mail()

    revisions = [
        (read_calendar(message)["method"], read_event(message)["uid"], read_event(message)["sequence"])
        for message in smtp_server.messages
    ]
    assert revisions == [("REQUEST", meeting_id, 0), ("REQUEST", meeting_id, 1), ("CANCEL", meeting_id, 2)]


def test_removed_invitee_gets_a_cancellation(manager, invitee, smtp_server):
    edit_meeting(manager, schedule_meeting(manager, [invitee]), inviteeIds=[])

    send_pending_mail()

    assert read_event(smtp_server.messages[-1])["status"] == "CANCELLED"


def test_invitee_without_an_address_gets_no_mail(manager, worker, smtp_server):
    schedule_meeting(manager, [worker])

    send_pending_mail()

    assert smtp_server.messages == []


@pytest.mark.parametrize("title", ["Review\nBcc: other@alnoor.example", "مراجعة; A, B: <b>ü</b>", "A\nEND:VEVENT"])
def test_title_stays_text(manager, invitee, smtp_server, title):
    schedule_meeting(manager, [invitee], title=title)

    send_pending_mail()

    [message] = smtp_server.messages
    assert (message["Bcc"], read_event(message)["summary"]) == (None, title)


def test_meeting_is_saved_while_smtp_is_down(manager, invitee, smtp_server, django_capture_on_commit_callbacks):
    smtp_server.stop()

    with django_capture_on_commit_callbacks(execute=True):
        response = request_meeting(manager, [invitee])

    assert response.status_code == 201


def test_mail_goes_out_in_order_after_smtp_recovers(manager, invitee, smtp_server, clock):
    smtp_server.stop()
    meeting_id = schedule_meeting(manager, [invitee])
    send_pending_mail()
    smtp_server.start()
    cancel_meeting(manager, meeting_id)
    send_pending_mail()

    clock.shift(timedelta(minutes=1))
    send_pending_mail()

    assert smtp_server.get_subjects() == ["Invitation: Handover review", "Cancelled: Handover review"]

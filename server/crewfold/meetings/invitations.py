"""Tells invitees about a meeting: an inbox notice, and mail with an iCalendar (RFC 5546) attachment."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC
from email.utils import parseaddr
from uuid import UUID

from django.conf import settings
from django.db.models import F
from django.utils.timezone import now

from crewfold.core.formatting import format_date
from crewfold.meetings.models import Meeting
from crewfold.notifications.models import NoticeTarget, OutgoingMail
from crewfold.notifications.services import notify_users, queue_mail
from crewfold.people.models import Employee, EmployeeStatus

MEETING_PATHS = ("/meetings", "/calendar", "/home")


@dataclass(frozen=True)
class Announcement:
    # The iCalendar METHOD.
    method: str
    subject_prefix: str
    # Completes "<organiser> … <title>".
    verb: str


INVITED = Announcement("REQUEST", "Invitation", "invited you to")
UPDATED = Announcement("REQUEST", "Updated", "changed")
CANCELLED = Announcement("CANCEL", "Cancelled", "cancelled")
REMOVED = Announcement("CANCEL", "Cancelled", "removed you from")


def format_schedule(meeting: Meeting) -> str:
    start, end = (instant.astimezone(meeting.organisation.zone) for instant in (meeting.start, meeting.end))
    return f"{start:%A} {format_date(start)}, {start:%H:%M} to {end:%H:%M}"


def build_name_parameter(name: str) -> dict[str, str]:
    return {"CN": " ".join(name.split())}


def build_icalendar(meeting: Meeting, *, invitee: Employee, method: str) -> str:
    """The file names no colleague's address: the organiser's is the server's sender, and other invitees are omitted."""
    from icalendar import Calendar, Event

    _, sender_address = parseaddr(settings.DEFAULT_FROM_EMAIL)
    event = Event()
    event.add("uid", str(meeting.id))
    event.add("sequence", meeting.revision)
    event.add("dtstamp", now())
    event.add("dtstart", meeting.start.astimezone(UTC))
    event.add("dtend", meeting.end.astimezone(UTC))
    event.add("summary", meeting.title)
    event.add("location", meeting.location)
    event.add("description", meeting.notes)
    event.add("status", "CANCELLED" if method == "CANCEL" else "CONFIRMED")
    event.add("organizer", f"mailto:{sender_address}", parameters=build_name_parameter(meeting.organiser.name))
    event.add("attendee", f"mailto:{invitee.email}", parameters={**build_name_parameter(invitee.name), "RSVP": "FALSE"})
    calendar = Calendar()
    calendar.add("prodid", "-//Crewfold//Meetings//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    calendar.add_component(event)
    return str(calendar.to_ical(), "utf-8")


def format_headline(meeting: Meeting, announcement: Announcement) -> str:
    return f"{meeting.organiser.name} {announcement.verb} {meeting.title}"


def build_mail(meeting: Meeting, *, invitee: Employee, announcement: Announcement) -> OutgoingMail:
    paragraphs = [
        format_headline(meeting, announcement),
        f"When: {format_schedule(meeting)} ({meeting.organisation.timezone})",
        meeting.location and f"Where: {meeting.location}",
        meeting.notes,
    ]
    return OutgoingMail(
        organisation_id=meeting.organisation_id,
        recipient=invitee.email,
        subject=f"{announcement.subject_prefix}: {meeting.title}",
        body="\n\n".join(filter(None, paragraphs)),
        attachment_name="meeting.ics",
        attachment_type=f"text/calendar; method={announcement.method}",
        attachment_text=build_icalendar(meeting, invitee=invitee, method=announcement.method),
        thread_id=meeting.id,
        thread_index=meeting.revision,
    )


def announce_meeting(meeting: Meeting, *, employee_ids: Collection[UUID], announcement: Announcement) -> None:
    """Current employees among `employee_ids` get the notice if they have a login, and mail if they have an address."""
    if not employee_ids:
        return
    invitees = Employee.objects.filter(id__in=employee_ids, status=EmployeeStatus.ACTIVE).annotate(user_id=F("user"))
    notify_users(
        [invitee.user_id for invitee in invitees if invitee.user_id],
        organisation_id=meeting.organisation_id,
        title=format_headline(meeting, announcement),
        body=format_schedule(meeting),
        target=NoticeTarget.MEETING,
        target_id=meeting.id,
        stale_paths=MEETING_PATHS,
    )
    queue_mail(
        [build_mail(meeting, invitee=invitee, announcement=announcement) for invitee in invitees if invitee.email]
    )

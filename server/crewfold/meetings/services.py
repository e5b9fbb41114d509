from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.timezone import now

from crewfold.core.errors import ConflictError, NotAllowedError, NotFoundError, RuleError
from crewfold.meetings.invitations import CANCELLED, INVITED, MEETING_PATHS, REMOVED, UPDATED, announce_meeting
from crewfold.meetings.models import MAX_MEETING_DURATION, Meeting
from crewfold.notifications.live import publish_stale_paths
from crewfold.people.models import Employee, EmployeeStatus, User


def check_duration(meeting: Meeting) -> None:
    if meeting.end <= meeting.start:
        detail = f"end {meeting.end} must be after start {meeting.start}"
        raise RuleError("end_before_start", detail=detail, message="The end must be after the start.", field="end")
    if meeting.end - meeting.start > MAX_MEETING_DURATION:
        detail = f"duration {meeting.end - meeting.start} exceeds {MAX_MEETING_DURATION}"
        raise RuleError("meeting_too_long", detail=detail, message="A meeting can last up to 24 hours.", field="end")


def add_invitees(meeting: Meeting, employee_ids: set[UUID]) -> None:
    employees = Employee.objects.filter(organisation_id=meeting.organisation_id, status=EmployeeStatus.ACTIVE)
    invitees = employees.filter(id__in=employee_ids).only("id")
    unknown_ids = employee_ids - {invitee.id for invitee in invitees}
    if unknown_ids:
        raise NotFoundError(
            "not_found",
            detail=f"invitee_ids contains {min(unknown_ids)}, which is not an active employee",
            message="Someone on this list is no longer a colleague.",
            field="invitee_ids",
        )
    meeting.invitees.add(*invitees)
    announce_meeting(meeting, employee_ids=employee_ids, announcement=INVITED)


def get_invitee_ids(meeting: Meeting) -> set[UUID]:
    return set(meeting.invitees.values_list("id", flat=True))


def lock_own_meeting(*, actor: User, meeting_id: UUID) -> Meeting:
    meetings = Meeting.objects.select_related("organisation", "organiser").select_for_update(of=["self"])
    meeting = meetings.get(id=meeting_id)
    if meeting.organiser_id != actor.employee_id:
        raise NotAllowedError(detail=f"only its organiser changes meeting {meeting_id}")
    if meeting.is_cancelled:
        detail = f"meeting {meeting_id} is cancelled"
        raise ConflictError("meeting_cancelled", detail=detail, message="This meeting was already cancelled.")
    return meeting


@transaction.atomic
def create_meeting(*, actor: User, invitee_ids: Collection[UUID] = (), **values: Any) -> Meeting:
    meeting = Meeting(organisation=actor.organisation, organiser=actor.employee, **values)
    check_duration(meeting)
    meeting.save(force_insert=True)
    add_invitees(meeting, set(invitee_ids) - {actor.employee_id})
    return meeting


@transaction.atomic
def update_meeting(
    *, actor: User, meeting_id: UUID, invitee_ids: Collection[UUID] | None = None, **values: Any
) -> None:
    """Invitees who stay get a notice only when the meeting's own details change."""
    meeting = lock_own_meeting(actor=actor, meeting_id=meeting_id)
    has_new_details = any(getattr(meeting, name) != value for name, value in values.items())
    previous_ids = get_invitee_ids(meeting)
    current_ids = previous_ids if invitee_ids is None else set(invitee_ids) - {actor.employee_id}
    meeting.revision += 1
    # Announced before the changes apply, since a removed invitee must not learn the new details.
    announce_meeting(meeting, employee_ids=previous_ids - current_ids, announcement=REMOVED)
    meeting.invitees.remove(*meeting.invitees.exclude(id__in=current_ids))

    for name, value in values.items():
        setattr(meeting, name, value)
    check_duration(meeting)
    meeting.save()
    add_invitees(meeting, current_ids - previous_ids)
    remaining_ids = previous_ids & current_ids
    if has_new_details:
        announce_meeting(meeting, employee_ids=remaining_ids, announcement=UPDATED)
    else:
        user_ids = list(User.objects.filter(employee_id__in=remaining_ids).values_list("id", flat=True))
        publish_stale_paths(MEETING_PATHS, organisation_id=meeting.organisation_id, user_ids=user_ids)


def mark_cancelled(meeting: Meeting) -> None:
    meeting.is_cancelled = True
    meeting.revision += 1
    meeting.save(update_fields=["is_cancelled", "revision"])
    announce_meeting(meeting, employee_ids=get_invitee_ids(meeting), announcement=CANCELLED)


@transaction.atomic
def cancel_meeting(*, actor: User, meeting_id: UUID) -> None:
    mark_cancelled(lock_own_meeting(actor=actor, meeting_id=meeting_id))


def withdraw_upcoming_invitations(leaver: Employee) -> None:
    """Remove `leaver` from the meetings that have yet to start. Past meetings keep their invitees."""
    Meeting.invitees.through.objects.filter(employee=leaver, meeting__start__gt=now()).delete()


def cancel_upcoming_meetings(organiser: Employee) -> None:
    """Cancel what `organiser` has scheduled, when they leave: nobody else could change or cancel it."""
    meetings = Meeting.objects.filter(organiser=organiser, is_cancelled=False, start__gt=now())
    for meeting in meetings.select_related("organisation", "organiser").select_for_update(of=["self"]):
        mark_cancelled(meeting)

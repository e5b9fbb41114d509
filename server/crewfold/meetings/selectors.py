from datetime import date, datetime, timedelta

from django.db.models import Q, QuerySet
from django.utils.timezone import now

from crewfold.approvals.models import RequestStatus
from crewfold.core.dates import get_month_end
from crewfold.leave.models import LeaveRequest
from crewfold.meetings.models import MAX_MEETING_DURATION, Meeting
from crewfold.organisations.models import Holiday, Module
from crewfold.people.models import User


def build_participant_condition(actor: User) -> Q:
    invited_meeting_ids = Meeting.invitees.through.objects.filter(employee_id=actor.employee_id).values("meeting_id")
    return Q(organiser_id=actor.employee_id) | Q(id__in=invited_meeting_ids)


def filter_ending_after(meetings: QuerySet[Meeting], instant: datetime) -> QuerySet[Meeting]:
    # The bound on `start` is implied by the duration limit, and lets PostgreSQL use the index.
    return meetings.filter(end__gt=instant, start__gt=instant - MAX_MEETING_DURATION)


def get_scheduled_meetings(actor: User) -> QuerySet[Meeting]:
    meetings = Meeting.objects.filter(build_participant_condition(actor), organisation=actor.organisation)
    return meetings.filter(is_cancelled=False).order_by("start", "id")


def get_next_meeting(actor: User) -> Meeting | None:
    """Return the meeting in progress, or else the next to start."""
    return filter_ending_after(get_scheduled_meetings(actor), now()).first()


def get_calendar(*, actor: User, month: date) -> dict[str, object]:
    """A meeting belongs to the date on which it starts, in the organisation's timezone."""
    organisation, month_end = actor.organisation, get_month_end(month)
    meetings = get_scheduled_meetings(actor).filter(
        start__gte=organisation.get_day_start(month),
        start__lt=organisation.get_day_start(month_end + timedelta(days=1)),
    )
    leave_requests = LeaveRequest.objects.select_related("leave_type").filter(
        employee_id=actor.employee_id, status=RequestStatus.APPROVED, start_date__lte=month_end, end_date__gte=month
    )
    return {
        "meetings": meetings,
        "holidays": Holiday.objects.filter(organisation=organisation, date__range=(month, month_end)).order_by("date"),
        "leave": leave_requests.order_by("start_date") if organisation.has_module(Module.HR) else [],
    }

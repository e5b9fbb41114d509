from dataclasses import dataclass
from datetime import date, timedelta

from django.utils.timezone import now

from crewfold.attendance.models import AttendanceEvent
from crewfold.attendance.shifts import Shift, build_shifts
from crewfold.core.dates import iterate_dates
from crewfold.people.models import User
from crewfold.people.selectors import get_working_days

# A shift that is still open can have started this long before the week did.
SHIFT_LOOKBACK = timedelta(days=2)


@dataclass(frozen=True)
class AttendanceDay:
    date: date
    is_working_day: bool
    minutes: int
    is_missing_check_out: bool


@dataclass(frozen=True)
class AttendanceSummary:
    open_check_in: AttendanceEvent | None
    today_minutes: int
    week: list[AttendanceDay]
    today_events: list[AttendanceEvent]


def summarise_day(day: date, *, shifts: list[Shift], working_days: list[int]) -> AttendanceDay:
    day_shifts = [shift for shift in shifts if shift.check_in.shift_date == day]
    return AttendanceDay(
        date=day,
        is_working_day=day.isoweekday() in working_days,
        minutes=sum(shift.minutes for shift in day_shifts),
        is_missing_check_out=any(shift.is_missing_check_out for shift in day_shifts),
    )


def get_attendance_summary(actor: User) -> AttendanceSummary:
    organisation = actor.organisation
    today = organisation.get_today()
    monday = today - timedelta(days=today.weekday())
    earliest = organisation.get_day_start(monday - SHIFT_LOOKBACK)
    events = list(actor.employee.attendance_events.filter(at__gte=earliest).order_by("-at", "-created_at"))
    shifts = build_shifts(events, organisation=organisation, instant=now())
    working_days = get_working_days(employee=actor.employee, organisation=organisation)
    week = [
        summarise_day(day, shifts=shifts, working_days=working_days)
        for day in iterate_dates(monday, monday + timedelta(days=6))
    ]
    return AttendanceSummary(
        open_check_in=shifts[0].check_in if shifts and shifts[0].is_open else None,
        today_minutes=week[today.weekday()].minutes,
        week=week,
        today_events=[event for event in events if organisation.get_local_date(event.at) == today],
    )

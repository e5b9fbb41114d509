"""The caller's own week, as Home and the Attendance screen show it."""

from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Q

from crewfold.attendance.models import AttendanceEvent
from crewfold.attendance.shifts import Shift, get_check_ins, load_shifts
from crewfold.core.dates import iterate_dates
from crewfold.people.models import User
from crewfold.people.selectors import get_working_days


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
    day_shifts = [shift for shift in shifts if shift.date == day]
    return AttendanceDay(
        date=day,
        is_working_day=day.isoweekday() in working_days,
        minutes=sum(shift.minutes for shift in day_shifts),
        is_missing_check_out=any(shift.is_missing_check_out for shift in day_shifts),
    )


def get_attendance_summary(actor: User) -> AttendanceSummary:
    organisation, employee = actor.organisation, actor.employee
    today = organisation.get_today()
    monday = today - timedelta(days=today.weekday())
    # A shift that is still open can have started before the week did.
    earliest_start = organisation.get_day_start(monday) - organisation.max_shift_duration
    check_ins = get_check_ins(organisation).filter(employee=employee, at__gte=earliest_start)
    shifts = load_shifts(check_ins, organisation)[employee.id]
    open_id = shifts[-1].check_in_id if shifts and shifts[-1].is_open else None
    today_start = organisation.get_day_start(today)
    recent_events = employee.attendance_events.filter(at__gte=today_start - organisation.max_shift_duration)
    events = list(recent_events.filter(Q(at__gte=today_start) | Q(id=open_id)).order_by("-at", "-created_at"))
    working_days = get_working_days(employee=employee, organisation=organisation)
    week = [
        summarise_day(day, shifts=shifts, working_days=working_days)
        for day in iterate_dates(monday, monday + timedelta(days=6))
    ]
    return AttendanceSummary(
        open_check_in=next((event for event in events if event.id == open_id), None),
        today_minutes=week[today.weekday()].minutes,
        week=week,
        today_events=[event for event in events if event.at >= today_start],
    )

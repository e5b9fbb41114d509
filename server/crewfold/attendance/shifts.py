"""Shifts are derived from accepted events: a check-in, and the check-out that closes it."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet
from django.utils.timezone import now

from crewfold.attendance.models import AttendanceEvent, EventStatus, EventType
from crewfold.organisations.models import Organisation

# A shift keeps its date when the organisation's timezone changes. UTC offsets span 26 hours.
MAX_TIMEZONE_CHANGE = timedelta(hours=26)
MINUTE = timedelta(minutes=1)


class Shift(NamedTuple):
    check_in_id: UUID
    date: date
    started_at: datetime
    ended_at: datetime | None
    is_missing_check_out: bool

    @property
    def is_open(self) -> bool:
        return self.ended_at is None and not self.is_missing_check_out

    @property
    def minutes(self) -> int:
        """The minutes worked. A shift counts none until it is closed."""
        return (self.ended_at - self.started_at) // MINUTE if self.ended_at else 0


def get_check_ins(organisation: Organisation) -> QuerySet[AttendanceEvent]:
    return AttendanceEvent.objects.filter(organisation=organisation, type=EventType.IN, status=EventStatus.ACCEPTED)


def get_check_ins_between(organisation: Organisation, *, start_date: date, end_date: date) -> QuerySet[AttendanceEvent]:
    """Return the check-ins of these shift dates. The redundant bounds on `at` narrow the index scan by employee."""
    earliest_at = organisation.get_day_start(start_date) - MAX_TIMEZONE_CHANGE
    latest_at = organisation.get_day_start(end_date) + timedelta(days=1) + MAX_TIMEZONE_CHANGE
    return get_check_ins(organisation).filter(
        shift_date__range=(start_date, end_date), at__range=(earliest_at, latest_at)
    )


def load_shifts(check_ins: QuerySet[AttendanceEvent], organisation: Organisation) -> defaultdict[UUID, list[Shift]]:
    """Return the shifts that `check_ins` start, by employee id and oldest first."""
    earliest_open_start = now() - organisation.max_shift_duration
    rows = check_ins.order_by("at").values_list("employee_id", "id", "shift_date", "at", "check_out__at")
    shifts: defaultdict[UUID, list[Shift]] = defaultdict(list)
    for employee_id, check_in_id, shift_date, started_at, ended_at in rows:
        is_missing_check_out = ended_at is None and started_at < earliest_open_start
        shifts[employee_id].append(Shift(check_in_id, shift_date, started_at, ended_at, is_missing_check_out))
    return shifts

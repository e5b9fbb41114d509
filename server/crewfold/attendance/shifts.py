"""Shifts are derived from accepted events: a check-in, and the check-out that closes it."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils.timezone import now

from crewfold.attendance.models import AttendanceEvent, EventStatus, EventType
from crewfold.organisations.models import Organisation


@dataclass(frozen=True, slots=True)
class Shift:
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
        return (self.ended_at - self.started_at) // timedelta(minutes=1) if self.ended_at else 0


def get_check_ins(organisation: Organisation) -> QuerySet[AttendanceEvent]:
    return AttendanceEvent.objects.filter(organisation=organisation, type=EventType.IN, status=EventStatus.ACCEPTED)


def load_shifts(check_ins: QuerySet[AttendanceEvent], organisation: Organisation) -> defaultdict[UUID, list[Shift]]:
    """Return the shifts that `check_ins` start, by employee id and oldest first."""
    earliest_open_start = now() - organisation.max_shift_duration
    rows = check_ins.order_by("at").values_list("employee_id", "id", "shift_date", "at", "check_out__at")
    shifts: defaultdict[UUID, list[Shift]] = defaultdict(list)
    for employee_id, check_in_id, shift_date, started_at, ended_at in rows:
        is_missing_check_out = ended_at is None and started_at < earliest_open_start
        shifts[employee_id].append(Shift(check_in_id, shift_date, started_at, ended_at, is_missing_check_out))
    return shifts

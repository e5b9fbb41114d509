"""Shifts are derived from accepted events: a check-in, and the check-out that closes it."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta

from crewfold.attendance.models import AttendanceEvent, EventStatus, EventType
from crewfold.organisations.models import Organisation


@dataclass(frozen=True)
class Shift:
    check_in: AttendanceEvent
    check_out: AttendanceEvent | None
    is_missing_check_out: bool

    @property
    def is_open(self) -> bool:
        return self.check_out is None and not self.is_missing_check_out

    @property
    def minutes(self) -> int:
        """The minutes worked. A shift counts none until it is closed."""
        return (self.check_out.at - self.check_in.at) // timedelta(minutes=1) if self.check_out else 0


def is_past_shift_limit(check_in: AttendanceEvent, *, organisation: Organisation, instant: datetime) -> bool:
    return instant - check_in.at > timedelta(hours=organisation.max_shift_hours)


def build_shifts(events: Collection[AttendanceEvent], *, organisation: Organisation, instant: datetime) -> list[Shift]:
    """Pair `events` into shifts as they stand at `instant`, in the order of their check-ins."""
    accepted = [event for event in events if event.status == EventStatus.ACCEPTED]
    check_outs = {event.check_in_id: event for event in accepted if event.type == EventType.OUT}
    shifts = []
    for event in accepted:
        if event.type == EventType.IN:
            check_out = check_outs.get(event.id)
            is_missing = check_out is None and is_past_shift_limit(event, organisation=organisation, instant=instant)
            shifts.append(Shift(check_in=event, check_out=check_out, is_missing_check_out=is_missing))
    return shifts

"""Each employee's days in a month, for the month screen and the export."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from crewfold.attendance.models import DayState
from crewfold.attendance.shifts import Shift, get_check_ins_between, load_shifts
from crewfold.core.dates import get_month_end, iterate_dates
from crewfold.leave.selectors import get_approved_leave
from crewfold.organisations.models import Organisation
from crewfold.organisations.selectors import get_holiday_dates
from crewfold.people.models import Employee
from crewfold.people.selectors import get_working_days

EMPLOYEE_BATCH_SIZE = 250


class MonthDay(NamedTuple):
    date: date
    state: DayState
    shifts: list[Shift]
    minutes: int


@dataclass(frozen=True)
class AttendanceMonth:
    employee: Employee
    # The days of employment up to today.
    days: list[MonthDay]

    @property
    def minutes(self) -> int:
        return sum(day.minutes for day in self.days)

    @property
    def counts(self) -> dict[str, int]:
        counts = Counter(day.state for day in self.days)
        return {state: counts[state] for state in DayState}


def get_day_state(*, shifts: list[Shift], is_working_day: bool, is_on_leave: bool) -> DayState:
    if shifts:
        return DayState.MISSING_CHECK_OUT if all(shift.is_missing_check_out for shift in shifts) else DayState.PRESENT
    if not is_working_day:
        return DayState.DAY_OFF
    return DayState.ON_LEAVE if is_on_leave else DayState.NOT_IN


def load_leave_dates(
    employees: Sequence[Employee], *, organisation: Organisation, start_date: date, end_date: date
) -> defaultdict[UUID, set[date]]:
    leave = get_approved_leave(organisation_id=organisation.id, start_date=start_date, end_date=end_date)
    leave_dates: defaultdict[UUID, set[date]] = defaultdict(set)
    for employee_id, *dates in leave.filter(employee__in=employees).values_list(
        "employee_id", "start_date", "end_date"
    ):
        leave_dates[employee_id].update(iterate_dates(*dates))
    return leave_dates


def list_days(
    dates: Sequence[date], *, shifts: list[Shift], working_dates: set[date], leave_dates: set[date]
) -> list[MonthDay]:
    shifts_by_date = defaultdict(list)
    for shift in shifts:
        shifts_by_date[shift.date].append(shift)
    days = []
    for day in dates:
        day_shifts = shifts_by_date[day]
        state = get_day_state(shifts=day_shifts, is_working_day=day in working_dates, is_on_leave=day in leave_dates)
        days.append(MonthDay(day, state, day_shifts, sum(shift.minutes for shift in day_shifts)))
    return days


def iterate_attendance_months(
    employees: QuerySet[Employee], *, organisation: Organisation, month: date
) -> Iterator[AttendanceMonth]:
    """Yield each employee's month. Only one batch's shifts are in memory at a time."""
    end_date = min(get_month_end(month), organisation.get_today())
    month_dates = list(iterate_dates(month, end_date))
    holidays = get_holiday_dates(organisation=organisation, start_date=month, end_date=end_date)
    check_ins = get_check_ins_between(organisation, start_date=month, end_date=end_date)
    all_employees = list(employees)
    for start_index in range(0, len(all_employees), EMPLOYEE_BATCH_SIZE):
        batch = all_employees[start_index : start_index + EMPLOYEE_BATCH_SIZE]
        shifts = load_shifts(check_ins.filter(employee__in=batch), organisation)
        leave_dates = load_leave_dates(batch, organisation=organisation, start_date=month, end_date=end_date)
        for employee in batch:
            first_date, last_date = employee.join_date or month, employee.exit_date or end_date
            dates = [day for day in month_dates if first_date <= day <= last_date]
            working_days = get_working_days(employee=employee, organisation=organisation)
            days = list_days(
                dates,
                shifts=shifts[employee.id],
                working_dates={day for day in dates if day.isoweekday() in working_days and day not in holidays},
                leave_dates=leave_dates[employee.id],
            )
            yield AttendanceMonth(employee, days)

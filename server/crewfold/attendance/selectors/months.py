"""Each employee's days in a month, for the month screen and the export."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import QuerySet

from crewfold.attendance.models import DayState
from crewfold.attendance.shifts import Shift, get_check_ins, load_shifts
from crewfold.core.dates import get_month_end, iterate_dates
from crewfold.leave.selectors import get_approved_leave
from crewfold.organisations.models import Organisation
from crewfold.organisations.selectors import get_holiday_dates
from crewfold.people.models import Employee
from crewfold.people.selectors import get_working_days


@dataclass(frozen=True, slots=True)
class MonthDay:
    date: date
    state: DayState
    shifts: list[Shift]

    @property
    def minutes(self) -> int:
        return sum(shift.minutes for shift in self.shifts)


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
        return {state: sum(day.state == state for day in self.days) for state in DayState.values}


def get_day_state(*, shifts: list[Shift], is_working_day: bool, is_on_leave: bool) -> DayState:
    if shifts:
        return DayState.MISSING_CHECK_OUT if all(shift.is_missing_check_out for shift in shifts) else DayState.PRESENT
    if not is_working_day:
        return DayState.DAY_OFF
    return DayState.ON_LEAVE if is_on_leave else DayState.NOT_IN


def iterate_attendance_months(
    employees: QuerySet[Employee], *, organisation: Organisation, month: date
) -> Iterator[AttendanceMonth]:
    end_date = min(get_month_end(month), organisation.get_today())
    check_ins = get_check_ins(organisation).filter(employee__in=employees, shift_date__range=(month, end_date))
    shifts_by_employee = load_shifts(check_ins, organisation)
    holidays = get_holiday_dates(organisation=organisation, start_date=month, end_date=end_date)
    leave = get_approved_leave(organisation_id=organisation.id, start_date=month, end_date=end_date)
    leave_dates: defaultdict[UUID, set[date]] = defaultdict(set)
    for employee_id, *dates in leave.filter(employee__in=employees).values_list(
        "employee_id", "start_date", "end_date"
    ):
        leave_dates[employee_id].update(iterate_dates(*dates))

    for employee in employees:
        working_days = get_working_days(employee=employee, organisation=organisation)
        days = []
        for day in iterate_dates(
            max(month, employee.join_date or month), min(end_date, employee.exit_date or end_date)
        ):
            shifts = [shift for shift in shifts_by_employee[employee.id] if shift.date == day]
            is_working_day = day.isoweekday() in working_days and day not in holidays
            state = get_day_state(
                shifts=shifts, is_working_day=is_working_day, is_on_leave=day in leave_dates[employee.id]
            )
            days.append(MonthDay(day, state, shifts))
        yield AttendanceMonth(employee, days)

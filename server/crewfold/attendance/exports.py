"""The monthly attendance export: one row per employee, one column per date."""

from collections.abc import Sequence
from datetime import date

from crewfold.attendance.models import DayState
from crewfold.attendance.selectors.months import AttendanceMonth, MonthDay
from crewfold.core.tables.writer import CellValue

COUNTED_STATES = [DayState.PRESENT, DayState.ON_LEAVE, DayState.NOT_IN, DayState.MISSING_CHECK_OUT]


def convert_to_hours(minutes: int) -> float:
    return round(minutes / 60, 2)


def build_day_cell(day: MonthDay | None) -> CellValue:
    if day is None or day.state == DayState.DAY_OFF:
        return None
    return convert_to_hours(day.minutes) if day.state == DayState.PRESENT else day.state.label


def build_export_titles(dates: Sequence[date]) -> list[str]:
    date_titles = [f"{day.day} {day:%a}" for day in dates]
    return ["Employee number", "Name", "Department", "Hours", *(state.label for state in COUNTED_STATES), *date_titles]


def build_export_row(attendance: AttendanceMonth, dates: Sequence[date]) -> list[CellValue]:
    employee, counts = attendance.employee, attendance.counts
    days = {day.date: day for day in attendance.days}
    return [
        employee.employee_number,
        employee.name,
        employee.department,
        convert_to_hours(attendance.minutes),
        *(counts[state] for state in COUNTED_STATES),
        *(build_day_cell(days.get(day)) for day in dates),
    ]

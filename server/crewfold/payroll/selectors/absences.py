"""Absence: a past working day with neither an accepted check-in nor approved leave."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import IntegerField, Min
from django.db.models.functions import Cast, ExtractDay

from crewfold.attendance.models import AttendanceEvent, EventStatus, EventType
from crewfold.core.dates import get_month_end, iterate_dates, list_working_dates
from crewfold.leave.selectors import get_approved_leave
from crewfold.organisations.models import Module, Organisation
from crewfold.payroll.calculation.inputs import RunInputs


def find_absent_days(organisation: Organisation, inputs: RunInputs) -> dict[UUID, list[int]]:
    """Return days of the month by employee id. Days before the organisation's first check-in do not count."""
    if not organisation.has_module(Module.ATTENDANCE):
        return {}
    check_ins = AttendanceEvent.objects.filter(
        organisation=organisation, type=EventType.IN, status=EventStatus.ACCEPTED
    )
    first_check_in_date = check_ins.aggregate(first_date=Min("shift_date"))["first_date"]
    if first_check_in_date is None:
        return {}
    start_date = max(inputs.month, first_check_in_date)
    end_date = min(get_month_end(inputs.month), organisation.get_today() - timedelta(days=1))

    days_by_employee = check_ins.filter(shift_date__range=(start_date, end_date)).values_list("employee_id")
    present_days = dict(days_by_employee.annotate(days=ArrayAgg(Cast(ExtractDay("shift_date"), IntegerField()))))
    leave_days: dict[UUID, list[int]] = defaultdict(list)
    leave = get_approved_leave(organisation_id=organisation.id, start_date=start_date, end_date=end_date)
    for employee_id, leave_start, leave_end in leave.values_list("employee_id", "start_date", "end_date"):
        leave_dates = iterate_dates(max(leave_start, start_date), min(leave_end, end_date))
        leave_days[employee_id] += [day.day for day in leave_dates]
    working_dates_by_week = {
        week: list_working_dates(start_date, end_date, working_days=week, holidays=inputs.holidays)
        for week in {tuple(employee.working_days) for employee in inputs.employees.values()}
    }

    absent_days = {}
    for employee in inputs.employees.values():
        explained_days = {*present_days.get(employee.id, ()), *leave_days.get(employee.id, ())}
        absent_days[employee.id] = [
            day.day
            for day in working_dates_by_week[tuple(employee.working_days)]
            if day.day not in explained_days and employee.join_date <= day <= (employee.exit_date or end_date)
        ]
    return absent_days

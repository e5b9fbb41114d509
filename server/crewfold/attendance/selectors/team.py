"""A team's attendance on one date. `annotate_day_state` is `get_day_state` in SQL, for filtering and counting."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from django.db.models import Case, Count, Q, QuerySet, Value, When
from django.utils.timezone import now

from crewfold.attendance.models import AttendanceEvent, DayState
from crewfold.attendance.selectors.months import get_day_state, load_leave_dates
from crewfold.attendance.shifts import get_check_ins_between, load_shifts
from crewfold.core.queries import Figures, build_count_subquery
from crewfold.leave.selectors import get_approved_leave
from crewfold.organisations.models import Module, Organisation, Role
from crewfold.organisations.selectors import get_holiday_dates
from crewfold.people.models import Employee, EmployeeStatus, User
from crewfold.people.selectors import get_working_days


def get_team(actor: User, *, start_date: date, end_date: date) -> QuerySet[Employee]:
    """Return who was employed in the range: everyone for HR, and otherwise the actor's direct reports."""
    employees = Employee.objects.filter(organisation=actor.organisation, join_date__lte=end_date)
    employees = employees.exclude(status=EmployeeStatus.CANDIDATE).exclude(exit_date__lt=start_date)
    return employees if actor.has_role(Role.HR) else employees.filter(manager_id=actor.employee_id)


def get_day_check_ins(organisation: Organisation, day: date) -> QuerySet[AttendanceEvent]:
    """Return the check-ins of `day`. Today's include yesterday's that were never closed."""
    if day != organisation.get_today():
        return get_check_ins_between(organisation, start_date=day, end_date=day)
    check_ins = get_check_ins_between(organisation, start_date=day - timedelta(days=1), end_date=day)
    return check_ins.filter(Q(shift_date=day) | Q(check_out=None))


def exclude_missing_check_outs(
    check_ins: QuerySet[AttendanceEvent], organisation: Organisation
) -> QuerySet[AttendanceEvent]:
    return check_ins.filter(Q(check_out__isnull=False) | Q(at__gte=now() - organisation.max_shift_duration))


def annotate_day_state(employees: QuerySet[Employee], *, organisation: Organisation, day: date) -> QuerySet[Any]:
    check_ins = get_day_check_ins(organisation, day).filter(employee__in=employees)
    valid_check_ins = exclude_missing_check_outs(check_ins, organisation)
    leave = get_approved_leave(organisation_id=organisation.id, start_date=day, end_date=day).filter(
        employee__in=employees
    )
    is_working_day = Q(working_days__contains=[day.isoweekday()])
    if day.isoweekday() in organisation.working_days:
        is_working_day |= Q(working_days=None)
    states = [
        When(id__in=valid_check_ins.values("employee_id"), then=Value(DayState.PRESENT)),
        When(id__in=check_ins.values("employee_id"), then=Value(DayState.MISSING_CHECK_OUT)),
    ]
    if not get_holiday_dates(organisation=organisation, start_date=day, end_date=day):
        states.append(When(is_working_day, id__in=leave.values("employee_id"), then=Value(DayState.ON_LEAVE)))
        states.append(When(is_working_day, then=Value(DayState.NOT_IN)))
    return employees.annotate(state=Case(*states, default=Value(DayState.DAY_OFF)))


def describe_members(members: Sequence[Employee], *, organisation: Organisation, day: date) -> list[dict[str, Any]]:
    """Return one page of `members` with their state and shifts, without reading the rest of the team's."""
    shifts = load_shifts(get_day_check_ins(organisation, day).filter(employee__in=members), organisation)
    leave_dates = load_leave_dates(members, organisation=organisation, start_date=day, end_date=day)
    is_holiday = bool(get_holiday_dates(organisation=organisation, start_date=day, end_date=day))
    rows = []
    for member in members:
        is_working_day = day.isoweekday() in get_working_days(employee=member, organisation=organisation)
        state = get_day_state(
            shifts=shifts[member.id],
            is_working_day=is_working_day and not is_holiday,
            is_on_leave=day in leave_dates[member.id],
        )
        rows.append({**vars(member), "state": state, "shifts": shifts[member.id]})
    return rows


def count_team_states(actor: User, day: date) -> dict[str, int]:
    team = get_team(actor, start_date=day, end_date=day)
    counts = dict(
        annotate_day_state(team, organisation=actor.organisation, day=day).values_list("state").annotate(Count("pk"))
    )
    return {state: counts.get(state, 0) for state in DayState.values}


def build_team_figures(actor: User) -> Figures:
    organisation = actor.organisation
    if not (actor.has_role(Role.MANAGER, Role.HR) and organisation.has_module(Module.ATTENDANCE)):
        return {}
    today = organisation.get_today()
    team = get_team(actor, start_date=today, end_date=today)
    checked_in_ids = exclude_missing_check_outs(get_day_check_ins(organisation, today), organisation).values(
        "employee_id"
    )
    return {
        "team_size": build_count_subquery(team),
        "team_checked_in_count": build_count_subquery(team.filter(id__in=checked_in_ids)),
    }

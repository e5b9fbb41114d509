"""Finds the posted months that may need a correction, without recalculating every posted payslip."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, F, Max, Min, OuterRef, Q, QuerySet, Sum

from crewfold.core.dates import get_month_end
from crewfold.payroll.calculation.inputs import NO_RATE, EmployeeInputs, PostedLine, PostedMonth
from crewfold.payroll.calculation.lines import ITEM_KINDS, OVERTIME_KINDS
from crewfold.payroll.models import LineKind, PayrollRun, Payslip, PayslipLine, RunStatus, build_payslip_id
from crewfold.people.models import PayRate

LONGEST_MONTH = timedelta(days=31)
# An employee id and a month.
EmployeeMonth = tuple[UUID, date]


class PayslipHistory(NamedTuple):
    """One employee's posted payslips of earlier months."""

    gratuity: Decimal
    # Of the months that paid at least one day.
    first_paid_month: date | None
    last_paid_month: date | None
    # Set for someone who was rehired.
    earlier_exit_date: date | None


NO_HISTORY = PayslipHistory(Decimal(0), None, None, None)


def summarise_payslips(payslips: QuerySet[Payslip]) -> dict[UUID, PayslipHistory]:
    rows = payslips.values_list("employee_id").annotate(
        gratuity=Sum(F("gratuity_accrued") + F("gratuity_correction")),
        first_paid_month=Min("run__month", filter=Q(paid_days__gt=0)),
        last_paid_month=Max("run__month", filter=Q(paid_days__gt=0)),
        earlier_exit_date=Max("exit_date", filter=Q(exit_date__lt=F("employee__join_date"))),
    )
    return {row[0]: PayslipHistory(*row[1:]) for row in rows}


def find_changed_payslips(payslips: QuerySet[Payslip]) -> set[EmployeeMonth]:
    """Return the payslips whose pay rate or employment dates may differ from today's."""
    other_rates = PayRate.objects.filter(
        employee_id=OuterRef("employee_id"), effective_month__range=(OuterRef("rate_month"), OuterRef("run__month"))
    ).exclude(monthly_basic=OuterRef("monthly_basic"), monthly_allowances=OuterRef("monthly_allowances"))
    own_rate = PayRate.objects.filter(employee_id=OuterRef("employee_id"), effective_month=OuterRef("rate_month"))
    has_other_dates = (
        ~Q(join_date=F("employee__join_date"))
        | Q(exit_date__isnull=False)
        | Q(employee__exit_date__lt=F("run__month") + LONGEST_MONTH)
    )
    # Separate selects, because PostgreSQL cannot plan an EXISTS under OR as a join.
    keys = payslips.values_list("employee_id", "run__month")
    withdrawn_rate_keys = keys.filter(~Exists(own_rate)).exclude(rate_month=NO_RATE.effective_month)
    return {*keys.filter(Exists(other_rates)).union(withdrawn_rate_keys), *keys.filter(has_other_dates)}


def load_posted_lines(
    run: PayrollRun, months: Collection[date], changed_ids: set[UUID]
) -> dict[EmployeeMonth, list[PostedLine]]:
    """Return what any posted run settled for `months`. Overtime is read only where its rate may have changed."""
    lines = PayslipLine.objects.filter(
        organisation_id=run.organisation_id, payslip__run__status=RunStatus.POSTED, source_month__in=months
    ).order_by()
    rows = lines.values_list("payslip__employee_id", "source_month", *PostedLine._fields)
    other_rows = list(rows.exclude(kind__in=[*ITEM_KINDS, *OVERTIME_KINDS]))
    corrected_ids = {employee_id for employee_id, _, kind, *_ in other_rows if kind == LineKind.OVERTIME_CORRECTION}
    overtime_rows = rows.filter(kind__in=OVERTIME_KINDS, payslip__employee_id__in=changed_ids | corrected_ids)
    lines_by_key = defaultdict(list)
    for employee_id, month, *line in [*other_rows, *overtime_rows]:
        lines_by_key[employee_id, month].append(PostedLine(*line))
    return lines_by_key


def select_payable_months(employee: EmployeeInputs, history: PayslipHistory, months: list[date]) -> list[date]:
    """Return the posted `months` that this payroll answers for."""
    if history.earlier_exit_date:
        # The record no longer describes the earlier employment.
        return [month for month in months if month > history.earlier_exit_date]
    if employee.join_date >= months[0]:
        return months
    # Someone who joined before the first posted run was paid elsewhere until their first payslip.
    return [month for month in months if history.first_paid_month and month >= history.first_paid_month]


def select_unsettled_months(
    employee: EmployeeInputs, history: PayslipHistory, month_ends: Mapping[date, date]
) -> set[date]:
    """Return the posted months that have unpaid leave, or employment outside the span of the payslips."""
    first_paid_month, last_paid_month = history.first_paid_month or date.max, history.last_paid_month or date.min
    exit_date = employee.exit_date or date.max
    return {
        month
        for month, month_end in month_ends.items()
        if (not first_paid_month <= month <= last_paid_month and employee.join_date <= month_end and month <= exit_date)
        or (
            employee.unpaid_leave
            and any(leave.start_date <= month_end and leave.end_date >= month for leave in employee.unpaid_leave)
        )
    }


def add_posted_history(run: PayrollRun, employees: Mapping[UUID, EmployeeInputs]) -> None:
    """Add the posted runs of earlier months to each employee's `gratuity_brought_forward` and `posted_months`."""
    posted_runs = PayrollRun.objects.filter(
        organisation_id=run.organisation_id, status=RunStatus.POSTED, month__lt=run.month
    )
    run_id_by_month = dict(posted_runs.order_by("month").values_list("month", "id"))
    if not run_id_by_month:
        return
    months = list(run_id_by_month)
    month_ends = {month: get_month_end(month) for month in months}
    payslips = Payslip.objects.filter(run_id__in=run_id_by_month.values())
    histories = summarise_payslips(payslips)
    changed_keys = find_changed_payslips(payslips)
    lines_by_key = load_posted_lines(run, months, {employee_id for employee_id, _ in changed_keys})
    flagged_months: dict[UUID, set[date]] = defaultdict(set)
    for employee_id, month in (*changed_keys, *lines_by_key):
        flagged_months[employee_id].add(month)

    posted_by_payslip_id = {}
    for employee in employees.values():
        history = histories.get(employee.id, NO_HISTORY)
        employee.gratuity_brought_forward += history.gratuity
        if months_to_check := flagged_months[employee.id] | select_unsettled_months(employee, history, month_ends):
            for month in sorted(months_to_check.intersection(select_payable_months(employee, history, months))):
                posted = PostedMonth(month, employee.working_days, lines=lines_by_key.get((employee.id, month), []))
                employee.posted_months.append(posted)
                posted_by_payslip_id[build_payslip_id(run_id=run_id_by_month[month], employee_id=employee.id)] = posted

    rows = Payslip.objects.filter(id__in=posted_by_payslip_id).values_list(
        "id", "working_days", F("basic") + F("allowances"), "gratuity_accrued"
    )
    for payslip_id, working_days, pay, gratuity_accrued in rows:
        posted = posted_by_payslip_id[payslip_id]
        posted.working_days, posted.pay, posted.gratuity_accrued = working_days, pay, gratuity_accrued

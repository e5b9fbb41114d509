from datetime import date, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from django.db import transaction
from django.db.models import Sum
from hypothesis import given, settings
from hypothesis import strategies as st

from crewfold.core.errors import DomainError
from crewfold.finance.models import JournalLine
from crewfold.leave.models import LeaveRequest
from crewfold.leave.services.requests import approve_leave_request, cancel_leave_request, submit_leave_request
from crewfold.overtime.models import OvertimeRequest
from crewfold.overtime.services import approve_overtime_request, cancel_overtime_request, submit_overtime_request
from crewfold.payroll.calculation.inputs import EmployeeInputs, Item, Overtime, Rate, RunInputs, UnpaidLeave
from crewfold.payroll.calculation.payslips import calculate_payslip
from crewfold.payroll.models import PayrollRun, PayslipLine
from crewfold.payroll.services.drafts import calculate_payroll_run
from crewfold.payroll.services.posting import post_payroll_run
from crewfold.payroll.tests.factories import create_paid_user
from tests.factories import UserFactory

AMOUNTS = st.decimals(0, 100_000, places=2)
DATES = st.dates(date(2024, 1, 1), date(2028, 12, 31))
WEEKS = st.sets(st.integers(1, 7), min_size=1)
# 25 and 26 working days, on which a basic pay of 31200 gives whole amounts.
LEAVE_DAY_PAY = {date(2026, 11, 1): Decimal(1248), date(2027, 1, 1): Decimal(1200)}
MONTHS = [*LEAVE_DAY_PAY, date(2027, 2, 1)]
WORKING_DATES = [month.replace(day=day) for month in LEAVE_DAY_PAY for day in (4, 5, 6)]
OPERATIONS = st.lists(
    st.tuples(st.sampled_from(["leave", "cancel_leave", "overtime", "cancel_overtime"]), st.sampled_from(WORKING_DATES))
    | st.tuples(st.sampled_from(["calculate", "post", "calculate_and_post"]), st.sampled_from(MONTHS)),
    min_size=4,
    max_size=10,
)


def calculate_values(month, *, basic, allowances=Decimal(0), join_date=date(2020, 1, 1), week=(1, 2, 3), **inputs):
    rates = [Rate(date(2000, 1, 1), basic, allowances)]
    employee = EmployeeInputs(uuid4(), "1", "A", "B", "", "", join_date, None, week, Decimal(0), rates, **inputs)
    return calculate_payslip(employee, RunInputs(month.replace(day=1), "AED", frozenset(), {})).values


@given(DATES, AMOUNTS, st.decimals("0.5", 12, places=2), AMOUNTS, st.decimals(-100_000, 100_000, places=2))
def test_net_is_the_formula_floored_at_zero(day, basic, hours, deduction, adjustment):
    items = [Item(uuid4(), "deduction", "Advance", deduction), Item(uuid4(), "adjustment", "Bonus", adjustment)]

    values = calculate_values(day, basic=basic, overtime=[Overtime(uuid4(), day, hours)], items=items)

    before_floor = basic + values.overtime_pay + adjustment - deduction
    assert (values.net, values.unrecovered) == (max(before_floor, 0), max(-before_floor, 0))


@given(DATES, AMOUNTS, AMOUNTS, WEEKS, st.integers(0, 30))
def test_wholly_unpaid_month_pays_zero(join_date, basic, allowances, week, split_offset):
    split_date = join_date + timedelta(days=split_offset)
    leave = [UnpaidLeave(join_date, split_date, False), UnpaidLeave(split_date + timedelta(days=1), date.max, False)]
    week = week | {join_date.isoweekday()}

    values = calculate_values(
        join_date, basic=basic, allowances=allowances, join_date=join_date, week=week, unpaid_leave=leave
    )

    assert (values.net, values.unrecovered) == (0, 0)


@given(DATES, AMOUNTS, WEEKS, st.integers(0, 30))
def test_unpaid_leave_never_exceeds_the_pay_of_a_part_month(join_date, basic, week, day_count):
    leave = [UnpaidLeave(join_date, join_date + timedelta(days=day_count), False)]

    values = calculate_values(join_date, basic=basic, join_date=join_date, week=week, unpaid_leave=leave)

    assert 0 <= values.deductions <= values.basic


def apply_operation(name, day, *, user, hr):
    """Apply one operation. One that a rule refuses changes nothing."""
    approved = {"status": "approved", "start_date": day}
    try:
        with transaction.atomic():
            if name == "leave":
                request = submit_leave_request(actor=user, type_code="unpaid", start_date=day, end_date=day, reason="")
                approve_leave_request(actor=hr, leave_request=request)
            elif name == "cancel_leave":
                for request in LeaveRequest.objects.filter(**approved):
                    cancel_leave_request(actor=hr, leave_request=request)
            elif name == "overtime":
                values = {"unit": "hours", "amount": Decimal(4), "compensation": "cash"}
                request = submit_overtime_request(actor=user, start_date=day, **values)
                approve_overtime_request(actor=hr, overtime_request=request)
            elif name == "cancel_overtime":
                for request in OvertimeRequest.objects.filter(**approved):
                    cancel_overtime_request(actor=hr, overtime_request=request)
            if name.startswith("calculate"):
                calculate_payroll_run(actor=hr, organisation=hr.organisation, month=day)
            if name.endswith("post"):
                for run in PayrollRun.objects.filter(month=day):
                    post_payroll_run(actor=hr, run=run)
    except DomainError:
        pass


@pytest.mark.django_db
@settings(max_examples=12)
@given(OPERATIONS)
def test_any_sequence_settles_overtime_and_unpaid_leave_once_and_balances_the_books(operations):
    with transaction.atomic():
        hr = UserFactory(roles=["hr"])
        user = create_paid_user(hr.organisation, 31200)

        for name, day in [*operations, *(("calculate_and_post", month) for month in [*MONTHS, date(2027, 3, 1)])]:
            apply_operation(name, day, user=user, hr=hr)

        overtime_ids = sorted(OvertimeRequest.objects.filter(status="approved").values_list("id", flat=True))
        leave_dates = LeaveRequest.objects.filter(status="approved").values_list("start_date", flat=True)
        expected_net = (
            4 * 31200 + 650 * len(overtime_ids) - sum(LEAVE_DAY_PAY[day.replace(day=1)] for day in leave_dates)
        )
        books = JournalLine.objects.aggregate(debit=Sum("debit"), credit=Sum("credit"))
        assert sorted(PayslipLine.objects.filter(kind="overtime").values_list("source_id", flat=True)) == overtime_ids
        assert PayrollRun.objects.filter(status="posted").aggregate(net=Sum("net"))["net"] == expected_net
        assert books["debit"] == books["credit"] == expected_net + 4 * 1820
        transaction.set_rollback(True)

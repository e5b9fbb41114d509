from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from crewfold.core.money import round_money
from crewfold.leave.tests.factories import create_pending_leave, fetch_balance
from crewfold.overtime.pay import calculate_overtime_pay
from crewfold.overtime.selectors import get_unpaid_cash_overtime
from crewfold.overtime.services import mark_overtime_paid
from crewfold.overtime.tests.factories import (
    build_overtime_body,
    create_approved_overtime,
    create_pending_overtime,
    request_overtime,
)
from tests.api import create_client, get_status_codes, run_concurrently
from tests.factories import PayRateFactory


def fetch_compensatory_days(user):
    return fetch_balance(user, "compensatory")["days"]


def cancel_overtime(user, request_id):
    return create_client(user).post(f"/overtime/{request_id}/cancel")


@pytest.mark.parametrize(
    ("unit", "amount", "expected_days"), [("hours", 8, 1), ("hours", 0.75, 0.09375), ("days", 2, 2)]
)
def test_approval_credits_compensatory_leave_unrounded(worker, manager, unit, amount, expected_days):
    create_approved_overtime(worker, manager, unit=unit, amount=amount)

    assert fetch_compensatory_days(worker) == expected_days


def test_cash_overtime_credits_no_leave(worker, manager):
    create_approved_overtime(worker, manager, compensation="cash")

    assert fetch_compensatory_days(worker) == 0


@pytest.mark.parametrize(
    ("unit", "amount"), [("hours", 0.25), ("hours", 12.5), ("days", 0.5), ("days", 6), ("days", -1)]
)
def test_amount_outside_its_range_is_refused(worker, unit, amount):
    response = request_overtime(worker, unit=unit, amount=amount)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["amount"])


def test_overtime_before_joining_is_refused(worker):
    assert request_overtime(worker, "2020-01-01").json()["code"] == "outside_employment"


def test_overtime_in_days_blocks_its_consecutive_dates(worker):
    create_pending_overtime(worker, "2027-02-24", unit="days", amount=3)

    assert request_overtime(worker, "2027-02-26").json()["code"] == "request_overlap"


def test_cancelling_one_of_two_credits_twice_leaves_one_day(worker, manager):
    create_approved_overtime(worker, manager, "2027-02-26")
    request_id = create_approved_overtime(worker, manager)

    responses = [cancel_overtime(worker, request_id) for _ in range(2)]

    assert get_status_codes(responses) == [200, 409]
    assert fetch_compensatory_days(worker) == 1


def test_overtime_whose_days_are_requested_cannot_be_cancelled(worker, manager):
    request_id = create_approved_overtime(worker, manager)
    create_pending_leave(worker, type="compensatory")

    assert cancel_overtime(worker, request_id).json()["code"] == "overtime_days_spent"
    assert create_client(worker).get(f"/overtime/{request_id}").json()["status"] == "approved"


def test_paid_overtime_cannot_be_cancelled(worker, manager, hr):
    request_id = create_approved_overtime(worker, manager, compensation="cash")
    mark_overtime_paid([request_id], payroll_run_id=uuid4())

    assert cancel_overtime(hr, request_id).json()["code"] == "overtime_paid"


def test_unpaid_cash_overtime_excludes_paid_pending_later_and_leave_requests(worker, manager, organisation):
    due_id = create_approved_overtime(worker, manager, "2027-02-28", compensation="cash")
    paid_id = create_approved_overtime(worker, manager, "2027-02-01", compensation="cash")
    mark_overtime_paid([paid_id], payroll_run_id=uuid4())
    create_pending_overtime(worker, "2027-02-02", compensation="cash")
    create_approved_overtime(worker, manager, "2027-03-01", compensation="cash")
    create_approved_overtime(worker, manager, "2027-02-03")

    requests = get_unpaid_cash_overtime(organisation_id=organisation.id, end_date=date(2027, 2, 28))

    assert [str(request.id) for request in requests] == [due_id]


def test_another_organisation_cannot_approve(worker, outsider):
    assert create_client(outsider).post(f"/overtime/{create_pending_overtime(worker)}/approve").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_credit_once(worker, manager, hr):
    path = f"/overtime/{create_pending_overtime(worker)}/approve"

    responses = run_concurrently(lambda: create_client(manager).post(path), lambda: create_client(hr).post(path))

    assert get_status_codes(responses) == [200, 409]
    assert fetch_compensatory_days(worker) == 1


@pytest.mark.parametrize(("hours", "monthly_basic", "expected_pay"), [(4, 30000, "625"), (3, 1000, "15.63")])
def test_overtime_pay_follows_the_formula(hours, monthly_basic, expected_pay):
    pay = calculate_overtime_pay(hours=Decimal(hours), monthly_basic=Decimal(monthly_basic))

    assert round_money(pay, "AED") == Decimal(expected_pay)


def test_preview_shows_the_callers_pay_and_leave(worker):
    PayRateFactory(employee=worker.employee, monthly_basic=30000)

    preview = create_client(worker).get("/overtime/preview", build_overtime_body(amount=4)).json()

    assert (preview["pay"], preview["leaveDays"]) == (625, 0.5)


def test_request_takes_at_most_12_queries(worker, django_assert_max_num_queries):
    client = create_client(worker)

    with django_assert_max_num_queries(12):
        assert client.post("/overtime", build_overtime_body(id=str(uuid4()))).status_code == 201


def test_approval_takes_at_most_14_queries(worker, manager, django_assert_max_num_queries):
    path, client = f"/overtime/{create_pending_overtime(worker)}/approve", create_client(manager)

    with django_assert_max_num_queries(14):
        assert client.post(path).status_code == 200

"""Changes to a month after it was posted. February 2027 has 28 days, of which 24 are working days."""

from datetime import UTC, date, datetime

import pytest

from crewfold.leave.tests.factories import create_approved_leave
from crewfold.overtime.tests.factories import create_approved_overtime, create_pending_overtime
from crewfold.payroll.tests.factories import change_employee, create_paid_user, list_lines, set_basic
from tests.api import create_client


@pytest.fixture(autouse=True)
def move_to_may(clock):
    clock.move_to(datetime(2027, 5, 3, 5, tzinfo=UTC))


def cancel_leave(hr, request_id):
    assert create_client(hr).post(f"/leave/{request_id}/cancel").status_code == 200


def test_unpaid_leave_approved_after_posting_is_deducted_in_the_next_draft(organisation, hr, payroll):
    user = create_paid_user(organisation, 2400)
    payroll.post("2027-02")
    create_approved_leave(user, hr, "2027-02-08", "2027-02-09", type="unpaid")

    payslip = payroll.calculate_payslip(user)

    assert list_lines(payslip, "adjustments") == [("Unpaid leave for February 2027", -200)]
    assert payslip["net"] == 2200


def test_unpaid_leave_cancelled_after_posting_is_refunded(organisation, hr, payroll):
    user = create_paid_user(organisation, 2400)
    request_id = create_approved_leave(user, hr, "2027-02-08", type="unpaid")
    payroll.post("2027-02")
    cancel_leave(hr, request_id)

    assert payroll.calculate_payslip(user)["adjustments"] == 100


def test_unchanged_unpaid_leave_needs_no_correction_after_a_raise_and_a_new_week(organisation, hr, payroll):
    user = create_paid_user(organisation, 2400)
    create_approved_leave(user, hr, "2027-02-08", type="unpaid")
    payroll.post("2027-02")
    set_basic(user, 5000, "2027-03")
    change_employee(user, working_days=[1, 2, 3])

    assert payroll.calculate_payslip(user)["adjustments"] == 0


def test_posted_correction_is_not_repeated(organisation, hr, payroll):
    user = create_paid_user(organisation, 2400)
    payroll.post("2027-02")
    create_approved_leave(user, hr, "2027-02-08", type="unpaid")
    payroll.post("2027-03")

    assert payroll.calculate_payslip(user, "2027-04")["adjustments"] == 0


def test_correction_in_two_drafts_is_posted_by_only_one(organisation, hr, payroll):
    user = create_paid_user(organisation, 2400)
    payroll.post("2027-02")
    create_approved_leave(user, hr, "2027-02-08", type="unpaid")
    march = payroll.calculate("2027-03")
    payroll.post("2027-04")

    assert payroll.send_post(march).status_code == 409
    assert payroll.calculate_payslip(user, "2027-03")["adjustments"] == 0


def test_late_overtime_of_a_leaver_gets_a_payslip_of_its_own(organisation, hr, payroll):
    user = create_paid_user(organisation, 30000)
    request_id = create_pending_overtime(user, "2027-02-10", amount=4, compensation="cash")
    change_employee(user, exit_date=date(2027, 2, 14), status="exited")
    payroll.post("2027-02")
    create_client(hr).post(f"/overtime/{request_id}/approve")

    payslip = payroll.find_payslip(payroll.post("2027-03"), user)

    assert (payslip["basic"], payslip["net"]) == (0, 625)
    assert list_lines(payslip, "adjustments") == [("Overtime, 10 February", 625)]
    assert payroll.calculate_payslip(user, "2027-04") is None


def test_refund_does_not_pay_back_what_was_never_recovered(organisation, hr, payroll):
    user = create_paid_user(organisation, 2400)
    payroll.post("2027-02")
    request_id = create_approved_leave(user, hr, "2027-02-08", type="unpaid")
    change_employee(user, exit_date=date(2027, 2, 28))
    assert payroll.post("2027-03")["unrecovered"] == 100
    cancel_leave(hr, request_id)

    payslip = payroll.find_payslip(payroll.post("2027-04"), user)

    assert (payslip["net"], payslip["unrecovered"]) == (0, 0)
    assert payroll.calculate_payslip(user, "2027-05") is None


def test_backdated_raise_corrects_pay_overtime_and_gratuity_once(organisation, hr, payroll):
    user = create_paid_user(organisation, 30000)
    create_approved_overtime(user, hr, "2027-02-10", amount=4, compensation="cash")
    payroll.post("2027-02")
    set_basic(user, 36000, "2027-02")

    march = payroll.find_payslip(payroll.post("2027-03"), user)
    april = payroll.calculate_payslip(user, "2027-04")

    assert list_lines(march, "adjustments") == [("Pay for February 2027", 6000), ("Overtime for February 2027", 125)]
    assert list_lines(march, "gratuity") == [("This month", 2100), ("Gratuity for February 2027", 350)]
    assert (april["adjustments"], april["gratuityToDate"]) == (0, 6300)


def test_exit_recorded_after_posting_shows_the_overpayment(organisation, payroll):
    user = create_paid_user(organisation, 2800)
    payroll.post("2027-02")
    change_employee(user, exit_date=date(2027, 2, 21), status="exited")

    payslip = payroll.calculate_payslip(user)

    assert (payslip["adjustments"], payslip["unrecovered"]) == (-700, 700)


def test_joiner_added_after_posting_gets_back_pay(organisation, payroll):
    payroll.post("2027-02")
    user = create_paid_user(organisation, 2800, join_date=date(2027, 2, 26))

    assert list_lines(payroll.calculate_payslip(user), "adjustments") == [("Pay for February 2027", 300)]


def test_long_serving_employee_added_after_posting_gets_no_back_pay(organisation, payroll):
    payroll.post("2027-02")
    user = create_paid_user(organisation, 2800)

    assert [payroll.find_payslip(payroll.post(month), user)["net"] for month in ("2027-03", "2027-04")] == [2800, 2800]


def test_rehire_keeps_the_pay_of_the_earlier_employment(organisation, payroll):
    user = create_paid_user(organisation, 3100, exit_date=date(2027, 2, 14))
    payroll.post("2027-01")
    payroll.post("2027-02")
    change_employee(user, join_date=date(2027, 3, 18), exit_date=date(2027, 3, 31))

    assert payroll.find_payslip(payroll.post("2027-03"), user)["net"] == 1400
    assert payroll.calculate_payslip(user, "2027-04") is None


def test_raise_withdrawn_after_posting_is_recovered(organisation, hr, payroll):
    user = create_paid_user(organisation, 3000)
    set_basic(user, 3600, "2027-02")
    payroll.post("2027-02")

    create_client(hr).patch(f"/employees/{user.employee_id}", {"monthlyBasic": 3000, "payEffectiveMonth": "2027-02"})

    assert list_lines(payroll.calculate_payslip(user), "adjustments") == [("Pay for February 2027", -600)]


def test_overtime_approved_for_a_date_after_the_exit_is_not_paid(organisation, hr, payroll):
    user = create_paid_user(organisation, 30000)
    create_approved_overtime(user, hr, "2027-05-10", amount=4, compensation="cash")
    create_approved_overtime(user, hr, "2027-05-11", amount=8, compensation="cash")

    change_employee(user, exit_date=date(2027, 5, 10))

    assert payroll.calculate_payslip(user, "2027-05")["overtimePay"] == 625

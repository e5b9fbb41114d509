"""The amounts on a payslip. March 2027 has 31 days, of which 27 are working days."""

from datetime import date

import pytest

from crewfold.leave.tests.factories import create_approved_leave, create_pending_leave, grant_days
from crewfold.organisations.models import Holiday
from crewfold.overtime.tests.factories import create_approved_overtime, create_pending_overtime
from crewfold.payroll.tests.factories import change_employee, create_paid_user, list_lines, set_basic


@pytest.mark.parametrize(
    ("dates", "expected_basic"),
    [
        ({"join_date": date(2027, 3, 18)}, 1400),
        ({"join_date": date(2027, 3, 31)}, 100),
        ({"exit_date": date(2027, 3, 9)}, 900),
        ({"exit_date": date(2027, 3, 31)}, 3100),
    ],
)
def test_basic_is_prorated_by_calendar_days(organisation, payroll, dates, expected_basic):
    user = create_paid_user(organisation, 3100, **dates)

    assert payroll.calculate_payslip(user)["basic"] == expected_basic


@pytest.mark.parametrize(
    "values",
    [{"exit_date": date(2027, 2, 28), "status": "exited"}, {"join_date": date(2027, 4, 1)}, {"status": "candidate"}],
)
def test_someone_not_employed_in_the_month_gets_no_payslip(organisation, payroll, values):
    assert payroll.calculate_payslip(create_paid_user(organisation, 3100, **values)) is None


def test_pay_change_takes_effect_from_its_month(organisation, payroll):
    user = create_paid_user(organisation, 3000)
    set_basic(user, 3500, "2027-03")

    assert [payroll.calculate_payslip(user, month)["basic"] for month in ("2027-02", "2027-03")] == [3000, 3500]


def test_four_hours_of_cash_overtime_pay_625(organisation, hr, payroll):
    user = create_paid_user(organisation, 30000)
    create_approved_overtime(user, hr, "2027-03-01", amount=4, compensation="cash")

    payslip = payroll.calculate_payslip(user)

    assert (payslip["overtimePay"], payslip["net"]) == (625, 30625)
    assert payslip["lines"][-1]["explanation"] == "4 h × 125.00 × 1.25"


def test_overtime_is_rounded_once_from_the_exact_hourly_rate(organisation, hr, payroll):
    user = create_paid_user(organisation, 3100)
    create_approved_overtime(user, hr, "2027-03-01", unit="days", amount=5, compensation="cash")

    line = payroll.calculate_payslip(user)["lines"][-1]

    assert (line["amount"], line["explanation"]) == (645.83, "40 h × (3,100.00 ÷ 30 ÷ 8) × 1.25")


def test_earlier_overtime_is_paid_at_the_rate_of_its_own_month(organisation, hr, payroll):
    user = create_paid_user(organisation, 30000)
    set_basic(user, 60000, "2027-03")
    create_approved_overtime(user, hr, "2027-02-27", amount=4, compensation="cash")

    assert payroll.calculate_payslip(user)["overtimePay"] == 625


def test_draft_takes_only_approved_cash_overtime_up_to_its_month_end(organisation, hr, payroll):
    user = create_paid_user(organisation)
    create_pending_overtime(user, "2027-02-24", compensation="cash")
    create_approved_overtime(user, hr, "2027-02-25", compensation="leave")
    create_approved_overtime(user, hr, "2027-03-01", compensation="cash")

    assert payroll.calculate_payslip(user, "2027-02")["overtimePay"] == 0


def test_allowances_add_to_net_but_not_to_overtime_or_gratuity(organisation, hr, payroll):
    user = create_paid_user(organisation, 30000, allowances=2000)
    create_approved_overtime(user, hr, "2027-03-01", amount=4, compensation="cash")

    payslip = payroll.calculate_payslip(user)

    assert (payslip["overtimePay"], payslip["net"], payslip["gratuityToDate"]) == (625, 32625, 1750)


def test_deductions_beyond_pay_are_shown_as_unrecovered(organisation, hr, payroll):
    user = create_paid_user(organisation, 3600)
    create_approved_overtime(user, hr, "2027-03-01", amount=8, compensation="cash")
    run = payroll.calculate()
    payroll.send_item(run, user, 4000)

    payslip = payroll.find_payslip(run, user)

    assert (payslip["overtimePay"], payslip["net"], payslip["unrecovered"]) == (150, 0, 250)
    assert payroll.get_gratuity_line(run, user)["accrued"] == 210


def test_three_decimal_currency_keeps_its_third_decimal(organisation, payroll):
    organisation.currency = "KWD"
    organisation.save()
    user = create_paid_user(organisation, 500, join_date=date(2027, 3, 18))

    assert payroll.calculate_payslip(user)["basic"] == 225.806


def test_unpaid_leave_is_deducted_by_working_days(organisation, hr, payroll):
    user = create_paid_user(organisation, 2400, allowances=300)
    create_approved_leave(user, hr, "2027-03-06", "2027-03-08", type="unpaid")
    create_approved_leave(user, hr, "2027-03-10", type="unpaid", halfDay=True)

    assert list_lines(payroll.calculate_payslip(user), "deductions") == [("Unpaid leave, 2.5 days", -250)]


def test_unpaid_leave_across_two_months_is_split_between_them(organisation, hr, payroll):
    user = create_paid_user(organisation, 2160)
    create_approved_leave(user, hr, "2027-02-26", "2027-03-01", type="unpaid")

    assert [payroll.calculate_payslip(user, month)["deductions"] for month in ("2027-02", "2027-03")] == [180, 80]


def test_holidays_and_own_week_set_the_working_days(organisation, hr, payroll):
    Holiday.objects.create(organisation=organisation, date=date(2027, 3, 9), name="Eid")
    user = create_paid_user(organisation, 2200, working_days=[1, 2, 3, 4, 5])
    create_approved_leave(user, hr, "2027-03-08", "2027-03-13", type="unpaid")

    assert payroll.calculate_payslip(user)["lines"][-1]["explanation"] == "2,200.00 × 4/22 working days"


def test_paid_and_pending_leave_are_not_deducted(organisation, hr, payroll):
    user = create_paid_user(organisation)
    grant_days(user, 5)
    create_approved_leave(user, hr, "2027-03-08")
    create_pending_leave(user, "2027-03-09", type="unpaid")

    assert payroll.calculate_payslip(user)["deductions"] == 0


def test_unpaid_leave_after_the_exit_date_is_not_deducted(organisation, hr, payroll):
    user = create_paid_user(organisation, 2700)
    create_approved_leave(user, hr, "2027-03-09", "2027-03-20", type="unpaid")
    change_employee(user, exit_date=date(2027, 3, 9))

    assert payroll.calculate_payslip(user)["deductions"] == 100


def test_run_totals_are_the_sums_of_the_rounded_payslips(organisation, payroll):
    for _ in range(3):
        create_paid_user(organisation, 1000, join_date=date(2027, 3, 31))

    assert payroll.calculate()["totals"] == 96.78

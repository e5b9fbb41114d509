from datetime import date
from decimal import Decimal

import pytest

from crewfold.finance.models import LedgerEntry
from crewfold.payroll.calculation.formulas import calculate_years_of_service
from crewfold.payroll.tests.factories import create_paid_user
from tests.api import create_client


def test_month_end_accrues_1750_in_a_draft_journal(organisation, accountant, payroll):
    user = create_paid_user(organisation, 30000)

    line = payroll.get_gratuity_line(payroll.calculate(), user)

    journal = create_client(accountant).get(f"/ledger/{line['journalEntryId']}").json()
    assert (line["yearsOfService"], line["accrued"]) == (2, 1750)
    assert (journal["kind"], journal["status"], journal["amount"]) == ("journal", "draft", 1750)


@pytest.mark.parametrize(
    ("dates", "expected_accrued"),
    [
        ({"join_date": date(2022, 4, 1)}, 1750),
        ({"join_date": date(2022, 3, 1)}, 2500),
        # 15 days at 1750 and 16 at 2500.
        ({"join_date": date(2022, 3, 16)}, 2137.10),
        ({"join_date": date(2022, 3, 16), "exit_date": date(2027, 3, 15)}, 846.77),
        ({"join_date": date(2027, 3, 18)}, 790.32),
    ],
)
def test_gratuity_is_prorated_and_split_at_the_fifth_anniversary(organisation, payroll, dates, expected_accrued):
    user = create_paid_user(organisation, 30000, **dates)

    assert payroll.get_gratuity_line(payroll.calculate(), user)["accrued"] == expected_accrued


def test_payslip_explains_both_rates_of_the_anniversary_month(organisation, payroll):
    user = create_paid_user(organisation, 30000, join_date=date(2022, 3, 16))

    explanation = payroll.calculate_payslip(user)["lines"][1]["explanation"]

    assert explanation == "30,000.00 × 21/30 ÷ 12 × 15/31 days + 30,000.00 × 30/30 ÷ 12 × 16/31 days"


@pytest.mark.parametrize(
    ("join_date", "on_date", "expected_years"),
    [
        (date(2022, 4, 1), date(2027, 3, 31), "4.9"),
        (date(2022, 3, 31), date(2027, 3, 31), "5"),
        (date(2020, 2, 29), date(2025, 2, 28), "5"),
        (date(2027, 3, 31), date(2027, 3, 31), "0"),
    ],
)
def test_years_of_service_are_rounded_down(join_date, on_date, expected_years):
    assert calculate_years_of_service(join_date=join_date, on_date=on_date) == Decimal(expected_years)


def test_total_to_date_adds_the_opening_balance_and_posted_months(organisation, payroll):
    user = create_paid_user(organisation, 30000, opening_gratuity=10000)
    payroll.post("2027-02")

    assert payroll.get_gratuity_line(payroll.calculate(), user)["toDate"] == 13500


def test_employee_balance_leaves_out_drafts(organisation, payroll):
    user = create_paid_user(organisation, 30000, opening_gratuity=10000)
    payroll.post("2027-02")
    payroll.calculate()

    balance = create_client(user).get("/payslips/gratuity").json()

    assert balance == {"openingBalance": 10000, "toDate": 11750, "lastMonth": "2027-02"}


def test_recalculation_updates_the_one_draft_journal(organisation, payroll):
    create_paid_user(organisation, 30000)
    payroll.calculate()
    create_paid_user(organisation, 3600)

    payroll.calculate()

    assert LedgerEntry.objects.get().amount == 1960

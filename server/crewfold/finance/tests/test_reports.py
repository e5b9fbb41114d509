import pytest

from crewfold.finance.tests.ledger import create_draft, create_posted, get_account, get_balances, get_path
from tests.api import create_client, list_all


@pytest.fixture
def books(client):
    create_posted(client, "sale", amount=1000, date="2027-02-10")
    create_draft(client, "expense", amount=300, date="2027-03-05")
    create_posted(client, "expense", amount=200, date="2027-03-31")


def get_profit_and_loss(client, start_date, end_date):
    return client.get("/reports/profit-and-loss", {"from": start_date, "to": end_date}).json()


def read_export(client, report, **params):
    return client.get(f"/reports/{report}/export", {"format": "csv", **params}).content.decode("utf-8-sig").splitlines()


@pytest.mark.parametrize(
    ("end_date", "expected_total"), [("2027-03-31", 1200), ("2027-03-30", 1000), ("2027-02-09", 0)]
)
def test_trial_balance_counts_posted_entries_up_to_its_date(client, books, end_date, expected_total):
    report = client.get("/reports/trial-balance", {"to": end_date}).json()

    assert (report["totalDebit"], report["totalCredit"]) == (expected_total, expected_total)


def test_profit_counts_posted_entries_of_its_period(client, books):
    assert get_profit_and_loss(client, "2027-03-01", "2027-03-31")["netProfit"] == -200


def test_profit_and_loss_has_every_month_of_its_period(client, books):
    assert get_profit_and_loss(client, "2027-01-15", "2027-03-31")["months"] == [
        {"month": "2027-01", "income": 0, "costs": 0},
        {"month": "2027-02", "income": 1000, "costs": 0},
        {"month": "2027-03", "income": 0, "costs": 200},
    ]


def test_profit_excludes_tax(client):
    create_posted(client, amount=100, taxRate=5)

    assert client.get("/reports/profit-and-loss").json()["netProfit"] == 100


def test_reversal_counts_in_its_own_month(client):
    client.post(get_path(create_posted(client, amount=100, date="2027-02-10"), "reverse"))

    months = get_profit_and_loss(client, "2027-02-01", "2027-03-31")["months"]

    assert [month["income"] for month in months] == [100, -100]


def test_period_cannot_end_before_it_starts(client):
    assert get_profit_and_loss(client, "2027-03-02", "2027-03-01")["fields"] == {
        "to": ["The period cannot end before it starts."]
    }


def test_entries_of_an_account_show_their_effect_on_it(client, books):
    rows = list_all(client, "/ledger", accountId=get_account(client, "Accounts payable")["id"], status="posted")

    assert [row["netDebit"] for row in rows] == [-200]


def test_summary_shows_what_is_owed_and_this_months_profit(client, books):
    expected_summary = {"cash": 0, "receivable": 1000, "payable": 200, "monthProfit": -200, "draftCount": 1}

    assert client.get("/reports/summary").json() == expected_summary


def test_home_counts_the_drafts(client, books):
    assert client.get("/home").json()["figures"]["draftEntryCount"] == 1


def test_reports_leave_out_other_organisations(books, outsider):
    assert get_balances(create_client(outsider)) == {}


def test_profit_and_loss_exports_with_its_totals(client, books):
    assert read_export(client, "profit-and-loss", to="2027-03-31") == [
        "Code,Account,Amount (AED)",
        "4000,Sales,1000",
        ",Total income,1000",
        "6900,General expenses,200",
        ",Total costs,200",
        ",Net profit,800",
    ]


def test_trial_balance_exports_with_its_totals(client, books):
    assert read_export(client, "trial-balance", to="2027-02-28") == [
        "Code,Account,Debit (AED),Credit (AED)",
        "1100,Accounts receivable,1000,0",
        "4000,Sales,0,1000",
        ",Total,1000,1000",
    ]

from importlib import import_module

import pytest
from django.apps import apps

from crewfold.finance.chart import DEFAULT_CHART
from crewfold.finance.models import Account, SystemAccount
from crewfold.finance.selectors import get_system_accounts
from crewfold.finance.tests.ledger import create_posted, get_account, get_net_debits, send_entry
from tests.api import create_client, list_all


def update(client, account_name, /, **body):
    return client.patch(f"/accounts/{get_account(client, account_name)['id']}", body)


def test_new_organisation_has_every_system_account(organisation):
    assert set(get_system_accounts(organisation.id)) == set(SystemAccount.values)


def test_migration_adds_the_chart_only_where_it_is_missing(organisation, outsider):
    Account.objects.filter(organisation=organisation).delete()

    import_module("crewfold.finance.migrations.0003_default_chart").create_missing_charts(apps, None)

    assert Account.objects.count() == 2 * len(DEFAULT_CHART)


def test_new_bank_account_takes_payments(client):
    client.post("/accounts", {"code": "1020", "name": "Savings", "type": "asset", "isPaymentAccount": True})

    assert get_net_debits(create_posted(client, amount=5, paymentAccount="1020"))["Savings"] == 5


@pytest.mark.parametrize("values", [{"code": "1000"}, {"name": "CASH"}, {"isPaymentAccount": True}])
def test_invalid_account_is_refused_beside_its_field(client, values):
    response = client.post("/accounts", {"code": "7000", "name": "Insurance", "type": "expense", **values})

    assert (response.status_code, list(response.json()["fields"])) == (422, list(values))


def test_renamed_system_account_stays_the_default(client):
    update(client, "Sales", name="Contract revenue", code="4100")

    assert create_posted(client, amount=5)["accountName"] == "Contract revenue"


@pytest.mark.parametrize("changes", [{"type": "expense"}, {"isArchived": True}])
def test_system_account_keeps_its_role(client, changes):
    assert update(client, "Sales", **changes).json()["code"] == "system_account"


def test_account_with_entries_keeps_its_type(client):
    create_posted(client, "expense", amount=5, account="Rent")

    assert update(client, "Rent", type="asset").json()["code"] == "account_in_use"


def test_archived_account_takes_no_new_entries(client):
    update(client, "Rent", isArchived=True)

    assert send_entry(client, "expense", amount=5, account="Rent").json()["code"] == "account_archived"


@pytest.mark.parametrize(("name", "expected_status"), [("Utilities", 204), ("Rent", 409), ("Sales", 422)])
def test_only_an_unused_custom_account_can_be_deleted(client, name, expected_status):
    create_posted(client, "expense", amount=5, account="Rent")

    assert client.delete(f"/accounts/{get_account(client, name)['id']}").status_code == expected_status


@pytest.mark.parametrize(
    ("usage", "expected_names"), [("sale", ["Sales", "Other income"]), ("payment", ["Cash", "Bank"])]
)
def test_usage_lists_the_accounts_that_fit(client, usage, expected_names):
    assert [row["name"] for row in list_all(client, "/accounts", usage=usage)] == expected_names


def test_balance_is_positive_on_the_normal_side(client):
    create_posted(client, amount=80)

    assert [get_account(client, name)["balance"] for name in ("Sales", "Accounts receivable")] == [80, 80]


def test_account_of_another_organisation_does_not_exist(client, outsider):
    create_client(outsider).post("/accounts", {"code": "4500", "name": "Royalties", "type": "income"})

    assert send_entry(client, amount=5, account="4500").status_code == 404

from uuid import uuid4

import pytest

from crewfold.audit.models import AuditEntry
from crewfold.finance.tests.ledger import (
    build_journal_lines,
    create_draft,
    create_posted,
    get_balances,
    get_net_debits,
    get_path,
    pay,
    send_entry,
)
from tests.api import create_client, list_all


@pytest.mark.parametrize(
    ("body", "expected_net_debits"),
    [
        ({"kind": "sale"}, {"Accounts receivable": 1000, "Sales": -1000}),
        (
            {"kind": "sale", "taxRate": 5, "paymentAccount": "1000"},
            {"Cash": 1050, "Sales": -1000, "Tax collected on sales": -50},
        ),
        (
            {"kind": "purchase", "taxRate": 5},
            {"Purchases": 1000, "Tax paid on purchases": 50, "Accounts payable": -1050},
        ),
        ({"kind": "expense"}, {"General expenses": 1000, "Accounts payable": -1000}),
        ({"kind": "expense", "account": "rent", "paymentAccount": "Bank"}, {"Rent": 1000, "Bank": -1000}),
    ],
)
def test_server_derives_the_double_entry(client, body, expected_net_debits):
    assert get_net_debits(create_draft(client, amount=1000, **body)) == expected_net_debits


@pytest.mark.parametrize(("currency", "expected_tax"), [("AED", 0.53), ("KWD", 0.525), ("JPY", 1)])
def test_tax_is_rounded_half_up_to_the_minor_unit(client, organisation, currency, expected_tax):
    organisation.currency = currency
    organisation.save()

    assert create_draft(client, amount=10.5, taxRate=5)["taxAmount"] == expected_tax


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_field"),
    [
        ({}, 400, "amount"),
        ({"amount": "ten"}, 400, "amount"),
        ({"amount": 0.001}, 422, "amount"),
        ({"amount": -5}, 422, "amount"),
        ({"amount": 1e15}, 422, "amount"),
        ({"amount": 5, "taxRate": 101}, 422, "taxRate"),
        ({"amount": 5, "account": "Rent"}, 422, "account"),
        ({"amount": 5, "account": "9999"}, 404, "account"),
        ({"amount": 5, "paymentAccount": "Sales"}, 422, "paymentAccount"),
        ({"amount": 5, "journalLines": build_journal_lines(5, 5)}, 422, "journalLines"),
        ({"kind": "journal"}, 400, "journalLines"),
        ({"kind": "journal", "journalLines": build_journal_lines(5, 0)}, 422, "journalLines.1.non_field_errors"),
    ],
)
def test_invalid_entry_is_refused_beside_its_field(client, body, expected_status, expected_field):
    response = send_entry(client, **body)

    assert (response.status_code, list(response.json()["fields"])) == (expected_status, [expected_field])


def test_editing_a_draft_derives_its_lines_again(client):
    draft = create_draft(client, amount=100)

    edited = client.patch(get_path(draft), {"amount": 250, "paymentAccount": "Cash"}).json()

    assert get_net_debits(edited) == {"Cash": 250, "Sales": -250}


def test_posting_puts_a_draft_in_the_books(client):
    draft = create_draft(client, amount=100)

    client.post(get_path(draft, "post"))

    assert get_balances(client) == {"Accounts receivable": 100, "Sales": -100}


def test_draft_can_be_edited_and_posted_in_one_request(client):
    draft = create_draft(client, amount=100)

    client.patch(get_path(draft), {"amount": 120, "status": "posted"})

    assert get_balances(client)["Sales"] == -120


def test_posting_is_audited(client, accountant):
    create_posted(client, amount=100, party="Dune Towers")

    entry = AuditEntry.objects.get(action="Posted entry")
    assert (entry.actor, entry.subject, entry.after["total"]) == (accountant, "Sale to Dune Towers", 100)


@pytest.mark.parametrize(("method", "action"), [("patch", ""), ("delete", ""), ("post", "post")])
def test_posted_entry_refuses_changes(client, method, action):
    entry = create_posted(client, amount=100)

    response = getattr(client, method)(get_path(entry, action), {"amount": 1})

    assert (response.status_code, response.json()["code"]) == (409, "already_posted")


def test_repeated_create_records_one_entry(client):
    entry_id = str(uuid4())

    for _ in range(2):
        create_posted(client, id=entry_id, amount=100)

    assert get_balances(client)["Sales"] == -100


def test_journal_records_opening_balances(client):
    create_posted(client, "journal", journalLines=build_journal_lines(5000, 5000))

    assert get_balances(client) == {"Bank": 5000, "Opening balances": -5000}


def test_unbalanced_journal_names_the_difference(client):
    response = send_entry(client, "journal", journalLines=build_journal_lines(5000, 4900))

    assert response.json()["fields"] == {"journalLines": ["Debits and credits differ by AED 100.00."]}


def test_editing_a_journal_replaces_its_lines(client):
    draft = create_draft(client, "journal", journalLines=build_journal_lines(10, 10))

    edited = client.patch(get_path(draft), {"journalLines": build_journal_lines(30, 30)}).json()

    assert (edited["amount"], get_net_debits(edited)) == (30, {"Bank": 30, "Opening balances": -30})


@pytest.mark.parametrize(
    ("params", "expected_amounts"),
    [
        ({}, [3, 2, 1]),
        ({"kind": "expense"}, [2]),
        ({"status": "draft"}, [3]),
        ({"isUnpaid": True}, [1]),
        ({"search": "dune"}, [1]),
        ({"from": "2027-02-02", "to": "2027-02-02"}, [2]),
    ],
)
def test_list_filters_entries_newest_first(client, params, expected_amounts):
    create_posted(client, amount=1, date="2027-02-01", party="Dune Towers")
    create_posted(client, "expense", amount=2, date="2027-02-02", paymentAccount="Cash")
    create_draft(client, amount=3, date="2027-02-03")

    assert [row["amount"] for row in list_all(client, "/ledger", **params)] == expected_amounts


def test_list_takes_no_query_per_entry(client, django_assert_num_queries):
    for _ in range(3):
        pay(client, create_posted(client, amount=100), 10)

    with django_assert_num_queries(2):
        client.get("/ledger")


def test_another_organisation_cannot_reach_an_entry(client, outsider):
    entry = create_posted(client, amount=100)
    other_client = create_client(outsider)

    responses = [
        other_client.get(get_path(entry)),
        other_client.post(get_path(entry, "reverse")),
        pay(other_client, entry, 1),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


@pytest.mark.parametrize(
    ("accounts", "expected_net_debits"),
    [
        ({}, {"General expenses": 50, "Accounts payable": -50}),
        ({"account": "Salaries payable", "paymentAccount": "Bank"}, {"Salaries payable": 50, "Bank": -50}),
    ],
)
def test_journal_with_only_an_amount_gets_two_lines(client, accounts, expected_net_debits):
    assert get_net_debits(create_posted(client, "journal", amount=50, **accounts)) == expected_net_debits

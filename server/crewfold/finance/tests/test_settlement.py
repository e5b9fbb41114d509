"""Payments and reversals."""

from uuid import uuid4

import pytest

from crewfold.finance.tests.ledger import build_journal_lines, create_draft, create_posted, get_balances, get_path, pay


def reverse(client, entry, **body):
    return client.post(get_path(entry, "reverse"), body)


@pytest.mark.parametrize(
    ("kind", "expected_balances"),
    [("sale", {"Bank": 100, "Sales": -100}), ("purchase", {"Bank": -100, "Purchases": 100})],
)
def test_payment_settles_an_entry_on_credit(client, kind, expected_balances):
    pay(client, create_posted(client, kind, amount=100), 100)

    assert get_balances(client) == expected_balances


def test_part_payment_leaves_the_rest_outstanding(client):
    sale = create_posted(client, amount=100, taxRate=5)

    assert pay(client, sale, 40).json()["outstanding"] == 65


def test_payment_cannot_exceed_what_is_owed(client):
    sale = create_posted(client, amount=100)
    pay(client, sale, 70)

    assert pay(client, sale, 30.01).json()["fields"] == {"amount": ["Only AED 30.00 is still owed."]}


def test_entry_paid_at_once_takes_no_payment(client):
    sale = create_posted(client, amount=100, paymentAccount="Cash")

    assert pay(client, sale, 1).json()["message"] == "Nothing is owed on this entry."


def test_draft_takes_no_payment(client):
    assert pay(client, create_draft(client, amount=100), 1).json()["code"] == "not_posted"


def test_repeated_payment_is_recorded_once(client):
    sale, payment_id = create_posted(client, amount=100), str(uuid4())

    responses = [pay(client, sale, 40, id=payment_id) for _ in range(2)]

    assert [response.json()["outstanding"] for response in responses] == [60, 60]


@pytest.mark.parametrize(
    "body",
    [
        {"kind": "sale", "amount": 100, "taxRate": 5},
        {"kind": "expense", "amount": 100, "paymentAccount": "Cash"},
        {"kind": "journal", "journalLines": build_journal_lines(100, 100)},
    ],
)
def test_reversal_cancels_an_entry_in_the_books(client, body):
    reverse(client, create_posted(client, **body))

    assert get_balances(client) == {}


def test_reversed_entry_is_no_longer_owed(client):
    sale = create_posted(client, amount=100, taxRate=5)

    reversal = reverse(client, sale).json()

    [original] = reversal["relatedEntries"]
    assert (original["id"], original["outstanding"], original["reversedAmount"]) == (sale["id"], 0, 100)


def test_entry_is_reversed_only_once(client):
    sale = create_posted(client, amount=100)
    reverse(client, sale)

    assert reverse(client, sale).status_code == 409


def test_reversal_cannot_be_reversed(client):
    reversal = reverse(client, create_posted(client, amount=100)).json()

    assert reverse(client, reversal).json()["code"] == "entry_is_reversal"


def test_reversal_cannot_precede_its_entry(client):
    response = reverse(client, create_posted(client, amount=100), date="2027-02-28")

    assert response.json()["fields"] == {"date": ["Choose 1 March or a later date."]}


def test_entry_with_a_payment_cannot_be_reversed(client):
    sale = create_posted(client, amount=100)
    pay(client, sale, 40)

    assert reverse(client, sale).json()["code"] == "entry_has_payments"


def test_reversing_a_payment_makes_its_amount_owed_again(client):
    sale = create_posted(client, amount=100)
    [payment] = pay(client, sale, 40).json()["relatedEntries"]

    reverse(client, payment)

    assert client.get(get_path(sale)).json()["outstanding"] == 100

"""The services that CRM, payroll and the bundles call."""

from datetime import date
from decimal import Decimal

import pytest
from django.db import transaction

from crewfold.audit.models import AuditCategory, AuditEntry
from crewfold.core.errors import RuleError
from crewfold.finance.models import EntryKind, EntrySource, EntryStatus, SystemAccount
from crewfold.finance.services.entries import create_entry, delete_entry, update_entry
from crewfold.finance.services.journals import build_system_postings, create_journal, update_journal
from crewfold.finance.services.posting import post_entry
from crewfold.finance.services.reversals import reverse_entry, reverse_entry_part
from crewfold.inventory.lines import ItemLine
from crewfold.inventory.tests.factories import get_qty

TODAY = date(2027, 3, 1)


def build_lines(item, qty, unit_price="50"):
    return [ItemLine(item, Decimal(qty), Decimal(unit_price))]


def create_sale(actor, lines, **values):
    return create_entry(actor=actor, kind=EntryKind.SALE, date=TODAY, lines=lines, **values)


def build_gratuity_postings(organisation, amount):
    net_debits = {SystemAccount.GRATUITY_EXPENSE: Decimal(amount), SystemAccount.GRATUITY_PROVISION: -Decimal(amount)}
    return build_system_postings(organisation, net_debits)


def create_gratuity_journal(organisation, amount):
    postings = build_gratuity_postings(organisation, amount)
    return create_journal(organisation=organisation, postings=postings, date=TODAY, source=EntrySource.PAYROLL)


def test_sale_whose_source_moves_stock_never_moves_it_again(salesperson, item):
    source = EntrySource.OPPORTUNITY
    sale = create_sale(salesperson, build_lines(item, 3), source=source, moves_stock=False)

    update_entry(actor=salesperson, entry=sale, source=source, lines=build_lines(item, 5))
    delete_entry(actor=salesperson, entry=sale, source=source)

    assert not item.movements.exists()


def test_payroll_replaces_and_posts_its_journal(hr, organisation):
    journal = create_gratuity_journal(organisation, 1750)

    update_journal(entry=journal, source=EntrySource.PAYROLL, postings=build_gratuity_postings(organisation, 2000))
    post_entry(actor=hr, entry=journal, source=EntrySource.PAYROLL)

    assert (journal.status, journal.amount) == ("posted", 2000)
    assert list(journal.journal_lines.values_list("debit", "credit")) == [(2000, 0), (0, 2000)]


def test_total_of_a_payroll_journal_is_audited_as_pay(hr, organisation):
    post_entry(actor=hr, entry=create_gratuity_journal(organisation, 1750), source=EntrySource.PAYROLL)

    assert AuditEntry.objects.get(action="Posted entry").category == AuditCategory.PAY


def test_journal_of_zero_posts_without_lines(hr, organisation):
    journal = create_gratuity_journal(organisation, 0)

    post_entry(actor=hr, entry=journal, source=EntrySource.PAYROLL)

    assert (journal.status, journal.journal_lines.count()) == ("posted", 0)


def test_partial_reversal_returns_its_stock_and_tax(operator, item):
    sale = create_sale(operator, build_lines(item, 4), tax_rate=Decimal(5), status=EntryStatus.POSTED)

    reversal = reverse_entry_part(actor=operator, entry=sale, date=TODAY, lines=build_lines(item, 1))

    assert (reversal.amount, reversal.tax_amount, get_qty(item)) == (50, Decimal("2.5"), 7)


def test_partial_reversals_cannot_return_more_than_was_sold(operator, item):
    sale = create_sale(operator, build_lines(item, 4), status=EntryStatus.POSTED)
    reverse_entry_part(actor=operator, entry=sale, date=TODAY, lines=build_lines(item, 3))

    with pytest.raises(RuleError) as refusal, transaction.atomic():
        reverse_entry_part(actor=operator, entry=sale, date=TODAY, lines=build_lines(item, 2))

    assert refusal.value.message == "At most 1 pcs of Cement can still be returned."


def test_partial_reversals_refund_exactly_the_tax_that_was_charged(operator, item):
    sale = create_sale(operator, build_lines(item, 3, "0.10"), tax_rate=Decimal(5), status=EntryStatus.POSTED)

    reversals = [
        reverse_entry_part(actor=operator, entry=sale, date=TODAY, lines=build_lines(item, 1, "0.10")) for _ in range(3)
    ]

    assert sum(reversal.tax_amount for reversal in reversals) == sale.tax_amount == Decimal("0.02")


def test_reversal_after_a_return_covers_the_remainder(operator, item):
    sale = create_sale(operator, build_lines(item, 4), status=EntryStatus.POSTED)
    reverse_entry_part(actor=operator, entry=sale, date=TODAY, lines=build_lines(item, 1))

    reversal = reverse_entry(actor=operator, entry=sale, date=TODAY)

    assert (reversal.amount, get_qty(item)) == (150, 10)


@pytest.mark.parametrize(("method", "action"), [("patch", ""), ("delete", ""), ("post", "/post")])
def test_finance_cannot_change_a_payroll_draft(client, organisation, method, action):
    journal = create_gratuity_journal(organisation, 1750)

    response = getattr(client, method)(f"/ledger/{journal.id}{action}", {"description": "Changed"})

    assert (response.status_code, response.json()["code"]) == (422, "entry_managed_elsewhere")


def test_finance_cannot_reverse_a_payroll_journal(client, hr, organisation):
    journal = create_gratuity_journal(organisation, 1750)
    post_entry(actor=hr, entry=journal, source=EntrySource.PAYROLL)

    assert client.post(f"/ledger/{journal.id}/reverse").json()["code"] == "entry_managed_elsewhere"


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_finance_cannot_change_the_sale_of_an_opportunity(client, salesperson, item, method):
    sale = create_sale(salesperson, build_lines(item, 3), source=EntrySource.OPPORTUNITY, moves_stock=False)

    response = getattr(client, method)(f"/ledger/{sale.id}", {"amount": 1})

    assert (
        response.json()["message"] == "This sale comes from a won opportunity. Its items and value are changed in CRM."
    )


def test_finance_posts_the_sale_of_an_opportunity(client, salesperson, item):
    sale = create_sale(salesperson, build_lines(item, 3), source=EntrySource.OPPORTUNITY, moves_stock=False)

    assert client.post(f"/ledger/{sale.id}/post").json()["status"] == "posted"

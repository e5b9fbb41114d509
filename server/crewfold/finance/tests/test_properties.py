"""Invariants that hold after any sequence of operations, refused ones included."""

from contextlib import suppress
from datetime import date
from decimal import Decimal

from django.db import transaction
from django.db.models import F, Sum
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from crewfold.core.errors import DomainError
from crewfold.finance.double_entry import Posting
from crewfold.finance.models import EntryKind, JournalLine, LedgerEntry
from crewfold.finance.reports import build_trial_balance
from crewfold.finance.selectors import annotate_settlement, get_system_accounts
from crewfold.finance.services.entries import create_entry, delete_entry, update_entry
from crewfold.finance.services.journals import create_journal
from crewfold.finance.services.payments import record_payment
from crewfold.finance.services.posting import post_entry
from crewfold.finance.services.reversals import reverse_entry, reverse_entry_part
from crewfold.inventory.lines import ItemLine
from crewfold.inventory.tests.factories import get_qty

TODAY = date(2027, 3, 1)
AMOUNTS = st.decimals("0.01", "500", places=2)
ENTRY_VALUES = {"amount": AMOUNTS, "tax_rate": st.sampled_from([Decimal(0), Decimal(5), Decimal("7.125")])}


def draw_lines(draw, item):
    return [
        ItemLine(item, qty, item.unit_price) for qty in draw(st.lists(st.decimals("0.5", "6", places=1), max_size=2))
    ]


def draw_new_entry(draw, actor, item, accounts):
    kind = draw(st.sampled_from(EntryKind))
    if kind == EntryKind.JOURNAL:
        amount = draw(AMOUNTS)
        postings = [Posting(accounts["bank"], amount), Posting(accounts["opening_equity"], -amount)]
        return create_journal(organisation=actor.organisation, postings=postings, date=TODAY)
    return create_entry(
        actor=actor,
        kind=kind,
        date=TODAY,
        status=draw(st.sampled_from(["posted", "draft"])),
        payment_account=draw(st.sampled_from([None, accounts["cash"]])),
        lines=[] if kind == EntryKind.EXPENSE else draw_lines(draw, item),
        **draw(st.fixed_dictionaries(ENTRY_VALUES)),
    )


def draw_change(draw, actor, item, accounts, entry):
    target = {"actor": actor, "entry": entry}
    is_trade = entry.kind != EntryKind.JOURNAL
    if entry.status == "draft":
        changes = [lambda: post_entry(**target), lambda: delete_entry(**target)]
        trade_changes = [
            lambda: update_entry(**target, lines=draw_lines(draw, item), **draw(st.fixed_dictionaries(ENTRY_VALUES)))
        ]
    else:
        changes = [lambda: reverse_entry(**target, date=TODAY)]
        trade_changes = [
            lambda: record_payment(**target, date=TODAY, amount=draw(AMOUNTS), payment_account=accounts["bank"]),
            lambda: reverse_entry_part(**target, date=TODAY, amount=draw(AMOUNTS), lines=draw_lines(draw, item)),
        ]
    draw(st.sampled_from(changes + trade_changes if is_trade else changes))()


def run_operations(draw, actor, item):
    accounts, entries = get_system_accounts(actor.organisation_id), []
    for _ in range(12):
        with suppress(DomainError), transaction.atomic():
            if entries and draw(st.integers(0, 2)):
                draw_change(draw, actor, item, accounts, draw(st.sampled_from(entries)))
            else:
                draw_new_entry(draw, actor, item, accounts)
        entries = list(LedgerEntry.objects.order_by("kind", "status", "amount", "tax_amount", "settled_amount"))


@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(data=st.data())
def test_books_and_stock_agree_after_any_sequence_of_operations(accountant, organisation, item, data):
    with transaction.atomic():
        run_operations(data.draw, accountant, item)

        report = build_trial_balance(organisation, end_date=TODAY)
        posted_lines = JournalLine.objects.filter(entry__status="posted").order_by()
        line_sums = dict(posted_lines.values_list("account_id").annotate(net_debit=Sum(F("debit") - F("credit"))))
        sales = annotate_settlement(LedgerEntry.objects.filter(kind="sale"))
        receivable_id = get_system_accounts(organisation.id)["receivable"].id

        assert report.total_debit == report.total_credit
        assert {row.account.id: row.net_debit for row in report.rows} == {
            key: total for key, total in line_sums.items() if total
        }
        assert sum(sale.outstanding for sale in sales) == line_sums.get(receivable_id, 0)
        assert get_qty(item) == item.qty + sum(movement.qty for movement in item.movements.all())
        transaction.set_rollback(True)

"""A posted entry is corrected by a posted reversal: of all that remains of it, or of a part, as for a return."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.db.models import Sum

from crewfold.core.errors import ConflictError, RuleError
from crewfold.core.formatting import format_date, format_number
from crewfold.core.money import format_money
from crewfold.finance.double_entry import Posting, calculate_tax, derive_postings
from crewfold.finance.models import EntryItemLine, EntryKind, EntrySource, LedgerEntry
from crewfold.finance.selectors import get_system_accounts
from crewfold.finance.services.journals import create_journal
from crewfold.finance.services.posting import check_source, create_lines, lock_posted_entry, mark_posted
from crewfold.inventory.lines import ItemLine, calculate_lines_total, convert_line_records, sum_quantities
from crewfold.inventory.models import MovementKind
from crewfold.inventory.services.stock import StockSource, move_stock
from crewfold.people.models import User


def get_remaining_amounts(entry: LedgerEntry) -> tuple[Decimal, Decimal]:
    """Return the amount and the tax of `entry` that no reversal covers yet."""
    sums = entry.reversals.aggregate(amount_sum=Sum("amount", default=0), tax_sum=Sum("tax_amount", default=0))
    return entry.amount - sums["amount_sum"], entry.tax_amount - sums["tax_sum"]


def list_remaining_lines(entry: LedgerEntry) -> list[ItemLine]:
    """Return the item lines of `entry`, less the quantities that its reversals cover."""
    reversed_lines = EntryItemLine.objects.filter(entry__reverses=entry).order_by()
    reversed_quantities = dict(reversed_lines.values_list("item_id").annotate(Sum("qty")))
    remaining_lines = []
    for line in convert_line_records(entry.item_lines.select_related("item")):
        reversed_qty = min(line.qty, reversed_quantities.get(line.item.id, Decimal(0)))
        reversed_quantities[line.item.id] = reversed_quantities.get(line.item.id, Decimal(0)) - reversed_qty
        if line.qty > reversed_qty:
            remaining_lines.append(ItemLine(line.item, line.qty - reversed_qty, line.unit_price))
    return remaining_lines


def lock_reversible_entry(entry: LedgerEntry, reversal_date: date) -> None:
    lock_posted_entry(entry)
    if entry.source == EntrySource.PAYROLL:
        check_source(entry, EntrySource.MANUAL)
    if entry.reverses_id:
        message = "A reversal cannot be reversed. Record the entry again instead."
        raise RuleError("entry_is_reversal", detail=f"entry {entry.id} is a reversal", message=message)
    if reversal_date < entry.date:
        raise RuleError(
            "reversal_before_entry",
            detail=f"date must be {entry.date} or later, got {reversal_date}",
            message=f"Choose {format_date(entry.date)} or a later date.",
            field="date",
        )


def reverse_journal(*, actor: User, entry: LedgerEntry, **values: Any) -> LedgerEntry:
    lines = entry.journal_lines.select_related("account")
    reversal = create_journal(
        organisation=entry.organisation,
        postings=[Posting(line.account, line.credit - line.debit) for line in reversed(lines)],
        party=entry.party,
        reverses=entry,
        settles_id=entry.settles_id,
        settled_amount=-entry.settled_amount,
        **values,
    )
    mark_posted(actor=actor, entry=reversal, action="Reversed entry")
    return reversal


def post_reversal(
    *, actor: User, entry: LedgerEntry, amount: Decimal, tax_amount: Decimal, lines: Sequence[ItemLine], **values: Any
) -> LedgerEntry:
    reversal = LedgerEntry(
        organisation=entry.organisation,
        kind=entry.kind,
        amount=amount,
        tax_rate=entry.tax_rate,
        tax_amount=tax_amount,
        account=entry.account,
        payment_account=entry.payment_account,
        party=entry.party,
        reverses=entry,
        settles=entry if entry.is_on_credit else None,
        settled_amount=amount + tax_amount if entry.is_on_credit else Decimal(0),
        **values,
    )
    changes = sum_quantities(added=lines) if entry.kind == EntryKind.SALE else sum_quantities(removed=lines)
    move_stock(actor=actor, source=StockSource(MovementKind.REVERSAL, str(entry), reversal.id), changes=changes)
    reversal.save(force_insert=True)
    create_lines(reversal, derive_postings(reversal, get_system_accounts(entry.organisation_id)), lines)
    mark_posted(actor=actor, entry=reversal, action="Reversed entry")
    return reversal


@transaction.atomic(savepoint=False)
def reverse_entry(*, actor: User, entry: LedgerEntry, date: date, **values: Any) -> LedgerEntry:
    """Reverse all that remains of `entry`, stock included. `values` may hold `description`."""
    lock_reversible_entry(entry, date)
    amount, tax_amount = get_remaining_amounts(entry)
    lines = list_remaining_lines(entry)
    if not amount and not lines:
        detail = f"entry {entry.id} has nothing left to reverse"
        raise ConflictError("already_reversed", detail=detail, message="This entry is already reversed.")
    if entry.kind == EntryKind.JOURNAL:
        return reverse_journal(actor=actor, entry=entry, date=date, **values)
    if entry.settlements.filter(kind=EntryKind.JOURNAL).aggregate(sum=Sum("settled_amount"))["sum"]:
        message = "Payments are recorded against this entry. Reverse them first."
        raise RuleError("entry_has_payments", detail=f"entry {entry.id} has payments", message=message)
    return post_reversal(
        actor=actor, entry=entry, amount=amount, tax_amount=tax_amount, lines=lines, date=date, **values
    )


def check_lines_remain(entry: LedgerEntry, lines: Sequence[ItemLine]) -> None:
    remaining_quantities = sum_quantities(added=list_remaining_lines(entry))
    requested_quantities = sum_quantities(added=lines)
    for item in (line.item for line in lines):
        remaining_qty = remaining_quantities.get(item.id, Decimal(0))
        if requested_quantities[item.id] > remaining_qty:
            raise RuleError(
                "reversal_exceeds_entry",
                detail=f"qty of item {item.id} must be at most {remaining_qty}, got {requested_quantities[item.id]}",
                message=f"At most {format_number(remaining_qty)} {item.unit} of {item.name} can still be returned.",
                field="lines",
            )


@transaction.atomic(savepoint=False)
def reverse_entry_part(
    *,
    actor: User,
    entry: LedgerEntry,
    date: date,
    lines: Sequence[ItemLine] = (),
    amount: Decimal | None = None,
    **values: Any,
) -> LedgerEntry:
    """Reverse `lines` of a sale or purchase, and move their stock back. Refuses more than remains.

    `amount` is before tax, and defaults to the total of `lines`, or to all that remains if they are the last.
    `values` may hold `description`, `source`, `ref_id`.
    """
    lock_reversible_entry(entry, date)
    check_lines_remain(entry, lines)
    currency = entry.organisation.currency
    remaining_amount, remaining_tax = get_remaining_amounts(entry)
    if amount is None:
        returns_all = bool(lines) and sum_quantities(added=lines) == sum_quantities(added=list_remaining_lines(entry))
        amount = remaining_amount if returns_all else min(calculate_lines_total(lines, currency), remaining_amount)
    if amount > remaining_amount:
        raise RuleError(
            "reversal_exceeds_entry",
            detail=f"amount must be at most {remaining_amount}, got {amount}",
            message=f"At most {format_money(remaining_amount, currency)} can still be refunded.",
        )
    # The last part takes the tax that is left, so rounding never refunds more or less than was charged.
    is_last_part = amount == remaining_amount
    tax_amount = remaining_tax if is_last_part else min(calculate_tax(amount, entry.tax_rate, currency), remaining_tax)
    return post_reversal(
        actor=actor, entry=entry, amount=amount, tax_amount=tax_amount, lines=lines, date=date, **values
    )

"""Sales, purchases and expenses. The server derives their double entry and moves their stock."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction

from crewfold.core.errors import RuleError
from crewfold.core.fields import MAX_AMOUNT
from crewfold.finance.double_entry import SystemAccounts, calculate_tax, derive_postings
from crewfold.finance.models import AccountType, EntryKind, EntrySource, EntryStatus, LedgerEntry, SystemAccount
from crewfold.finance.selectors import get_system_accounts
from crewfold.finance.services.posting import (
    check_not_archived,
    check_payment_account,
    check_source,
    create_lines,
    lock_draft,
    mark_posted,
    publish_ledger_change,
)
from crewfold.inventory.lines import ItemLine, calculate_lines_total, convert_line_records, sum_quantities
from crewfold.inventory.models import MovementKind
from crewfold.inventory.services.stock import StockSource, move_stock, set_source_quantities
from crewfold.people.models import User

DEFAULT_ACCOUNTS: dict[str, SystemAccount] = {
    EntryKind.SALE: SystemAccount.SALES,
    EntryKind.PURCHASE: SystemAccount.PURCHASES,
    EntryKind.EXPENSE: SystemAccount.GENERAL_EXPENSES,
}
ACCOUNT_TYPES: dict[str, list[AccountType]] = {
    EntryKind.SALE: [AccountType.INCOME],
    EntryKind.PURCHASE: [AccountType.EXPENSE, AccountType.ASSET],
    EntryKind.EXPENSE: [AccountType.EXPENSE],
}
# The values of a sale that an opportunity does not hold.
BOOKKEEPING_FIELDS = {"date", "reference", "tax_rate", "account", "payment_account"}


def complete_entry(entry: LedgerEntry, lines: Sequence[ItemLine], accounts: SystemAccounts) -> None:
    """Fill in the default account and the tax of an unsaved `entry`, and check its values."""
    account = entry.account = entry.account or accounts[DEFAULT_ACCOUNTS[entry.kind]]
    check_not_archived([account], field="account")
    if account.type not in ACCOUNT_TYPES[entry.kind] or account.is_payment_account:
        raise RuleError(
            "wrong_account_type",
            detail=f"kind {entry.kind} cannot use account {account.code} of type {account.type}",
            message=f"{account.name} cannot be used for this {entry.kind}. Choose another account.",
            field="account",
        )
    if entry.payment_account:
        check_payment_account(entry.payment_account)
    if lines and entry.kind == EntryKind.EXPENSE:
        message = "An expense has no stock items. Record a purchase instead."
        raise RuleError("lines_not_allowed", detail="kind expense takes no lines", message=message, field="lines")
    if entry.amount > MAX_AMOUNT:
        detail = f"amount must be at most {MAX_AMOUNT}, got {entry.amount}"
        raise RuleError("out_of_range", detail=detail, message="This amount is too large.", field="amount")
    entry.tax_amount = calculate_tax(entry.amount, entry.tax_rate, entry.organisation.currency)


def get_stock_quantities(entry: LedgerEntry, lines: Sequence[ItemLine]) -> dict[UUID, Decimal]:
    return sum_quantities(removed=lines) if entry.kind == EntryKind.SALE else sum_quantities(added=lines)


def has_own_stock_movements(entry: LedgerEntry) -> bool:
    return entry.moves_stock and entry.kind in (EntryKind.SALE, EntryKind.PURCHASE)


@transaction.atomic(savepoint=False)
def create_entry(
    *,
    actor: User,
    kind: EntryKind,
    amount: Decimal | None = None,
    lines: Sequence[ItemLine] = (),
    status: EntryStatus = EntryStatus.DRAFT,
    **values: Any,
) -> LedgerEntry:
    """Record a sale, purchase or expense. `amount` is before tax, and defaults to the total of `lines`.

    `values` are `LedgerEntry` fields: `date`, and optionally `account`, `payment_account`, `tax_rate`, `party`,
    `description`, `reference`, `source`, `ref_id` and `moves_stock`.
    """
    organisation = actor.organisation
    accounts = get_system_accounts(organisation.id)
    amount = calculate_lines_total(lines, organisation.currency) if amount is None else amount
    entry = LedgerEntry(organisation=organisation, kind=kind, amount=amount, **values)
    complete_entry(entry, lines, accounts)
    if lines and has_own_stock_movements(entry):
        stock_source = StockSource(MovementKind(kind), str(entry), entry.id)
        move_stock(actor=actor, source=stock_source, changes=get_stock_quantities(entry, lines))
    entry.save(force_insert=True)
    create_lines(entry, derive_postings(entry, accounts), lines)
    if status == EntryStatus.POSTED:
        mark_posted(actor=actor, entry=entry)
    return entry


@transaction.atomic(savepoint=False)
def update_entry(
    *,
    actor: User,
    entry: LedgerEntry,
    source: EntrySource = EntrySource.MANUAL,
    lines: Sequence[ItemLine] | None = None,
    **changes: Any,
) -> None:
    """Change a draft that `source` made. New `lines` replace the old, and set `amount` unless it is given.

    Any caller may change the `BOOKKEEPING_FIELDS` of an opportunity's draft.
    """
    lock_draft(entry)
    is_bookkeeping = lines is None and changes.keys() <= BOOKKEEPING_FIELDS
    if not (is_bookkeeping and entry.source == EntrySource.OPPORTUNITY):
        check_source(entry, source)
    if lines:
        changes.setdefault("amount", calculate_lines_total(lines, entry.organisation.currency))
    if lines is None:
        lines = convert_line_records(entry.item_lines.select_related("item"))
    for name, value in changes.items():
        setattr(entry, name, value)
    accounts = get_system_accounts(entry.organisation_id)
    complete_entry(entry, lines, accounts)
    if has_own_stock_movements(entry):
        stock_source = StockSource(MovementKind(entry.kind), f"{entry} (edited)", entry.id)
        set_source_quantities(actor=actor, source=stock_source, quantities=get_stock_quantities(entry, lines))
    entry.save()
    entry.journal_lines.all().delete()
    entry.item_lines.all().delete()
    create_lines(entry, derive_postings(entry, accounts), lines)


@transaction.atomic(savepoint=False)
def delete_entry(*, actor: User, entry: LedgerEntry, source: EntrySource = EntrySource.MANUAL) -> None:
    """Delete a draft of any kind that `source` made, and undo its stock movements."""
    lock_draft(entry)
    check_source(entry, source)
    if has_own_stock_movements(entry):
        stock_source = StockSource(MovementKind(entry.kind), f"{entry} (deleted)", entry.id)
        set_source_quantities(actor=actor, source=stock_source, quantities={})
    entry.delete()
    publish_ledger_change(entry.organisation_id)

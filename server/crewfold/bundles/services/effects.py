"""What closing an item does to stock and to the ledger."""

from collections.abc import Sequence
from decimal import Decimal

from crewfold.bundles.definitions import Charge, ItemChange
from crewfold.finance.models import Account, EntryKind, EntrySource, EntryStatus, SystemAccount
from crewfold.finance.selectors import get_system_accounts
from crewfold.finance.services.entries import create_entry
from crewfold.inventory.lines import ItemLine, calculate_lines_total, sum_quantities
from crewfold.inventory.models import MovementKind
from crewfold.inventory.services.stock import StockSource, move_stock

# A payment method without an account is on credit.
PAYMENT_ACCOUNTS = {"cash": SystemAccount.CASH, "card": SystemAccount.BANK}


def describe_item(change: ItemChange) -> str:
    return f"{change.item.code}: {change.item.title}"


def describe_entry(change: ItemChange) -> str:
    """For an entry whose party is already the item's title: Table order TO-0004."""
    return f"{change.item.kind.replace('_', ' ').capitalize()} {change.item.code}"


def move_item_stock(change: ItemChange, *, added: Sequence[ItemLine] = (), removed: Sequence[ItemLine] = ()) -> None:
    source = StockSource(MovementKind.BUNDLE, describe_item(change), change.item.id)
    move_stock(actor=change.actor, source=source, changes=sum_quantities(added=added, removed=removed))


def add_lines_to_stock(change: ItemChange) -> None:
    move_item_stock(change, added=change.values["lines"])


def remove_lines_from_stock(change: ItemChange) -> None:
    move_item_stock(change, removed=change.values["lines"])


def charge_lines(change: ItemChange) -> Charge:
    return Charge(calculate_lines_total(change.values.get("lines", []), change.actor.organisation.currency))


def get_payment_account(change: ItemChange) -> Account | None:
    system_key = PAYMENT_ACCOUNTS.get(change.values.get("payment", ""))
    return get_system_accounts(change.item.organisation_id)[system_key] if system_key else None


def record_sale(change: ItemChange, *, party: str | None = None, status: EntryStatus = EntryStatus.POSTED) -> None:
    """Record the item's charge as a sale to `party`, by default its title. Its `lines`, if any, leave stock."""
    item = change.item
    item.entry = create_entry(
        actor=change.actor,
        kind=EntryKind.SALE,
        status=status,
        date=change.actor.organisation.get_today(),
        amount=item.amount,
        lines=change.values.get("lines", []),
        tax_rate=change.values.get("taxRate", Decimal(0)),
        payment_account=get_payment_account(change),
        party=party or item.title,
        description=describe_item(change) if party else describe_entry(change),
        reference=item.code,
        source=EntrySource.BUNDLE,
        ref_id=item.id,
    )

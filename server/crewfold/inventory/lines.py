"""Item lines, as every kind of document passes them to the stock and ledger services."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from crewfold.core.money import round_money
from crewfold.inventory.models import InventoryItem, ItemLineRecord


@dataclass(frozen=True)
class ItemLine:
    item: InventoryItem
    qty: Decimal
    unit_price: Decimal


def convert_line_records(records: Iterable[ItemLineRecord]) -> list[ItemLine]:
    return [ItemLine(record.item, record.qty, record.unit_price) for record in records]


def calculate_lines_total(lines: Iterable[ItemLine], currency: str) -> Decimal:
    return sum((round_money(line.qty * line.unit_price, currency) for line in lines), Decimal(0))


def sum_quantities(*, added: Iterable[ItemLine] = (), removed: Iterable[ItemLine] = ()) -> dict[UUID, Decimal]:
    """Return the signed quantity of each item. An item may be on several lines."""
    quantities: dict[UUID, Decimal] = defaultdict(Decimal)
    for line in added:
        quantities[line.item.id] += line.qty
    for line in removed:
        quantities[line.item.id] -= line.qty
    return dict(quantities)

"""The one place where stock changes. Each call takes at most four queries, for any number of items."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import connection, transaction
from django.db.models import QuerySet, Sum

from crewfold.core.errors import RuleError
from crewfold.core.formatting import format_number
from crewfold.inventory.access import INVENTORY_ROLES
from crewfold.inventory.models import InventoryItem, MovementKind, StockMovement
from crewfold.notifications.live import publish_stale_paths
from crewfold.people.models import User

Quantities = Mapping[UUID, Decimal]
MAX_NAMED_SHORTAGES = 3


@dataclass(frozen=True)
class StockSource:
    """What the movement history shows as the cause. `description` is in the user's words: "Sale to Emaar"."""

    kind: MovementKind
    description: str
    id: UUID | None = None


def publish_inventory_change(organisation_id: UUID) -> None:
    publish_stale_paths(["/inventory", "/home"], organisation_id=organisation_id, roles=INVENTORY_ROLES)


def lock_items(items: QuerySet[InventoryItem]) -> list[InventoryItem]:
    # Not FOR UPDATE, which would also block, and could deadlock with, inserts of lines that refer to the items.
    return list(items.select_for_update(no_key=True).order_by("id"))


def describe_shortage(item: InventoryItem, needed_qty: Decimal) -> str:
    return (
        f"Not enough {item.name}: {format_number(item.qty)} {item.unit} left,"
        f" and this needs {format_number(needed_qty)}."
    )


def check_availability(items: list[InventoryItem], changes: Quantities) -> None:
    short_items = sorted((item for item in items if item.qty + changes[item.id] < 0), key=str)
    if not short_items:
        return
    named_items = short_items[:MAX_NAMED_SHORTAGES]
    raise RuleError(
        "insufficient_stock",
        detail="; ".join(f"item {item.id} has qty {item.qty}, change is {changes[item.id]}" for item in named_items),
        message=" ".join(describe_shortage(item, -changes[item.id]) for item in named_items),
    )


def save_quantities(items: list[InventoryItem]) -> None:
    with connection.cursor() as cursor:
        # bulk_update builds a CASE branch per row, which is quadratic for an import of thousands of items.
        cursor.execute(
            "UPDATE inventory_inventoryitem AS item SET qty = changed.qty, movement_count = movement_count + 1"
            " FROM unnest(%s::uuid[], %s::numeric[]) AS changed (id, qty) WHERE item.id = changed.id",
            [[item.id for item in items], [item.qty for item in items]],
        )


def apply_changes(*, actor: User, source: StockSource, locked_items: list[InventoryItem], changes: Quantities) -> None:
    items = [item for item in locked_items if changes[item.id]]
    if not items:
        return
    check_availability(items, changes)
    for item in items:
        item.qty += changes[item.id]
        item.movement_count += 1
    save_quantities(items)
    StockMovement.objects.bulk_create(
        StockMovement(
            organisation_id=item.organisation_id,
            item=item,
            sequence=item.movement_count,
            kind=source.kind,
            source_id=source.id,
            description=source.description,
            qty=changes[item.id],
            qty_after=item.qty,
            actor=actor,
        )
        for item in items
    )
    publish_inventory_change(actor.organisation_id)


@transaction.atomic(savepoint=False)
def move_stock(*, actor: User, source: StockSource, changes: Quantities) -> None:
    """Add the signed `changes`, keyed by item id. Raises `insufficient_stock` if any item would go below 0."""
    items = lock_items(InventoryItem.objects.filter(organisation_id=actor.organisation_id, id__in=changes))
    apply_changes(actor=actor, source=source, locked_items=items, changes=changes)


@transaction.atomic(savepoint=False)
def set_source_quantities(*, actor: User, source: StockSource, quantities: Quantities) -> None:
    """Move stock so that the movements of `source.id` add up to the signed `quantities`.

    Repeating a call moves nothing, other quantities move the difference, and `{}` undoes the source.
    The caller holds a lock on the source's row, or has just created it.
    """
    if source.id is None:
        raise ValueError("source.id is required to find the source's earlier movements")
    movements = StockMovement.objects.filter(organisation_id=actor.organisation_id, source_id=source.id)
    moved = dict(movements.values_list("item_id").annotate(Sum("qty")))
    changes = {
        item_id: quantities.get(item_id, Decimal(0)) - moved.get(item_id, Decimal(0))
        for item_id in {*quantities, *moved}
    }
    move_stock(actor=actor, source=source, changes=changes)

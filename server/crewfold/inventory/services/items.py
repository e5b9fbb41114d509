"""Inventory items, and manual corrections of their stock."""

from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from typing import Any

from django.db import models, transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry, save_audited_changes
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import ConflictError, RuleError
from crewfold.inventory.models import InventoryItem, MovementKind
from crewfold.inventory.services.stock import StockSource, apply_changes, publish_inventory_change
from crewfold.people.models import User


class AdjustmentMode(models.TextChoices):
    ADD = "add"
    REMOVE = "remove"
    # Sets the stock to what was counted.
    COUNT = "count"


@contextmanager
def translate_duplicate_codes() -> Iterator[None]:
    sku_error = RuleError("sku_taken", detail="sku is in use", message="Another item has this SKU.", field="sku")
    barcode_error = RuleError(
        "barcode_taken", detail="barcode is in use", message="Another item has this barcode.", field="barcode"
    )
    with (
        translate_violation("inventory_item_sku_unique", sku_error),
        translate_violation("inventory_item_barcode_unique", barcode_error),
    ):
        yield


def lock_item(item: InventoryItem) -> None:
    item.refresh_from_db(from_queryset=InventoryItem.objects.select_for_update(no_key=True))


@transaction.atomic(savepoint=False)
def create_item(*, actor: User, qty: Decimal = Decimal(0), **values: Any) -> InventoryItem:
    """Create an item. `qty` becomes its opening movement."""
    with translate_duplicate_codes():
        item = InventoryItem.objects.create(organisation=actor.organisation, **values)
    source = StockSource(MovementKind.OPENING, "Opening stock")
    apply_changes(actor=actor, source=source, locked_items=[item], changes={item.id: qty})
    publish_inventory_change(item.organisation_id)
    return item


@transaction.atomic(savepoint=False)
def update_item(*, actor: User, item: InventoryItem, qty: Decimal | None = None, **changes: Any) -> None:
    """Refuse a changed `qty`: taken as a count, a stale one would undo the sales made since it was read."""
    if qty is not None and qty != item.qty:
        raise RuleError(
            "qty_needs_adjustment",
            detail=f"qty must equal the stored {item.qty}, got {qty}; use POST /inventory/{item.id}/adjust",
            message="Use Adjust stock to change the quantity.",
            field="qty",
        )
    with translate_duplicate_codes():
        save_audited_changes(item, changes, actor=actor, category=AuditCategory.STOCK, action="Changed item")
    publish_inventory_change(item.organisation_id)


@transaction.atomic(savepoint=False)
def delete_item(*, actor: User, item: InventoryItem) -> None:
    """Delete an item that no document has moved."""
    lock_item(item)
    if item.movements.filter(source_id__isnull=False).exists():
        message = "This item has been bought, sold or used, so it cannot be deleted."
        raise ConflictError("in_use", detail=f"item {item.id} has movements from documents", message=message)
    before = {"sku": item.sku, "qty": item.qty}
    record_audit_entry(actor=actor, category=AuditCategory.STOCK, action="Deleted item", subject=item, before=before)
    item.delete()
    publish_inventory_change(item.organisation_id)


@transaction.atomic(savepoint=False)
def adjust_stock(*, actor: User, item: InventoryItem, mode: AdjustmentMode, qty: Decimal, reason: str) -> None:
    lock_item(item)
    before = {"qty": item.qty}
    change = {AdjustmentMode.ADD: qty, AdjustmentMode.REMOVE: -qty, AdjustmentMode.COUNT: qty - item.qty}[mode]
    if not change:
        message = "This leaves the stock as it is. Enter another quantity."
        raise RuleError("no_change", detail=f"mode {mode} with qty {qty} changes nothing", message=message, field="qty")
    source = StockSource(MovementKind.ADJUSTMENT, reason)
    apply_changes(actor=actor, source=source, locked_items=[item], changes={item.id: change})
    after = {"qty": item.qty, "reason": reason}
    record_audit_entry(
        actor=actor, category=AuditCategory.STOCK, action="Adjusted stock", subject=item, before=before, after=after
    )

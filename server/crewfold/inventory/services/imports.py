"""Imports items from a table. Rows are matched by SKU, and a quantity is a stock count, so a repeat changes nothing."""

from copy import copy
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.memory import release_memory_after
from crewfold.core.tables import Column, DecimalCell, ImportReport, MoneyCell, Row, Table, TextCell, read_table
from crewfold.core.tables.reader import Readable
from crewfold.inventory.models import MAX_QTY, InventoryItem, MovementKind
from crewfold.inventory.services.items import translate_duplicate_codes
from crewfold.inventory.services.stock import StockSource, apply_changes, lock_items, publish_inventory_change
from crewfold.organisations.models import Organisation
from crewfold.people.models import User

DETAIL_FIELDS = ["name", "unit", "unit_price", "reorder_level", "barcode"]


def list_item_columns(currency: str) -> list[Column]:
    """Each key is a field of `InventoryItem`."""
    quantity_cell = DecimalCell(decimal_places=3, max_value=MAX_QTY)
    price_cell = MoneyCell(currency)
    return [
        Column("sku", "SKU", TextCell(40), ("Item code", "Product code", "Code", "Part number"), is_required=True),
        Column("name", "Name", TextCell(120), ("Item name", "Product name", "Item", "Description"), is_required=True),
        Column("qty", "Quantity", quantity_cell, ("Qty", "In stock", "Stock", "On hand", "Quantity on hand")),
        Column("unit", "Unit", TextCell(16), ("UOM", "Unit of measure")),
        Column("unit_price", "Unit price", price_cell, ("Price", "Sales price", "Selling price", "Rate")),
        Column("reorder_level", "Low stock level", quantity_cell, ("Reorder level", "Reorder point", "Minimum stock")),
        Column("barcode", "Barcode", TextCell(64), ("EAN", "UPC", "GTIN")),
    ]


@dataclass
class ImportPlan:
    # New items, and existing ones with changed details or a changed quantity.
    items: list[InventoryItem] = field(default_factory=list)
    stock_changes: dict[UUID, Decimal] = field(default_factory=dict)
    created_count: int = 0

    def add_row(self, row: Row, stored_item: InventoryItem | None, organisation: Organisation) -> None:
        """An empty cell keeps the item's value."""
        item = copy(stored_item) if stored_item else InventoryItem(organisation=organisation, sku=row.values["sku"])
        details = {name: row.values[name] for name in DETAIL_FIELDS if row.values.get(name) is not None}
        counted_qty = row.values.get("qty")
        stock_change = Decimal(0) if counted_qty is None else counted_qty - item.qty
        if stored_item and not stock_change and all(getattr(item, name) == value for name, value in details.items()):
            return
        for name, value in details.items():
            setattr(item, name, value)
        self.items.append(item)
        self.stock_changes[item.id] = stock_change
        self.created_count += stored_item is None


def check_codes(table: Table, stored_items: list[InventoryItem]) -> None:
    """Add an error for each SKU that the file repeats, and each barcode that another item has."""
    row_numbers_by_sku: dict[str, int] = {}
    skus_by_barcode = {item.barcode: item.sku for item in stored_items}
    for row in (row for row in table.rows if row.is_valid):
        sku, barcode = row.values["sku"], row.values.get("barcode")
        first_row_number = row_numbers_by_sku.setdefault(sku.lower(), row.number)
        if first_row_number != row.number:
            table.add_error(row.number, "sku", f"Row {first_row_number} has the same SKU. Keep one row for each item.")
        if barcode and skus_by_barcode.setdefault(barcode, sku).lower() != sku.lower():
            table.add_error(row.number, "barcode", f"Item {skus_by_barcode[barcode]} has this barcode.")


def save_plan(actor: User, plan: ImportPlan) -> None:
    with translate_duplicate_codes():
        InventoryItem.objects.bulk_create(
            plan.items, batch_size=2000, update_conflicts=True, unique_fields=["id"], update_fields=DETAIL_FIELDS
        )
    source = StockSource(MovementKind.IMPORT, "Imported from a file")
    apply_changes(actor=actor, source=source, locked_items=plan.items, changes=plan.stock_changes)
    counts = {"created": plan.created_count, "updated": len(plan.items) - plan.created_count}
    record_audit_entry(
        actor=actor, category=AuditCategory.STOCK, action="Imported items", subject=actor.organisation, after=counts
    )
    publish_inventory_change(actor.organisation_id)


@release_memory_after
def import_items(*, actor: User, file: Readable, dry_run: bool = False) -> ImportReport:
    table = read_table(file, list_item_columns(actor.organisation.currency))
    with transaction.atomic():
        items = InventoryItem.objects.filter(organisation=actor.organisation)
        stored_items = list(items) if dry_run else lock_items(items)
        check_codes(table, stored_items)
        items_by_sku = {item.sku.lower(): item for item in stored_items}
        plan = ImportPlan()
        for row in (row for row in table.rows if row.is_valid):
            plan.add_row(row, items_by_sku.get(row.values["sku"].lower()), actor.organisation)
        if not dry_run:
            table.raise_for_errors()
            if plan.items:
                save_plan(actor, plan)
    return table.build_report(created_count=plan.created_count, updated_count=len(plan.items) - plan.created_count)

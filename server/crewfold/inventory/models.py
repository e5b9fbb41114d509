from decimal import Decimal

import pgtrigger
from django.conf import settings
from django.db import models
from django.db.models import F, Q, Value
from django.db.models.functions import Concat, Lower

from crewfold.core.indexes import build_search_index
from crewfold.core.model_fields import MoneyField
from crewfold.organisations.models import OrganisationRecord

MAX_QTY = Decimal(10**9)


class InventoryItem(OrganisationRecord):
    sku = models.CharField(max_length=40)
    name = models.CharField(max_length=120)
    barcode = models.CharField(max_length=64, blank=True)
    unit = models.CharField(max_length=16, default="pcs")
    # The sum of the item's movements. Only services/stock.py writes it.
    qty = models.DecimalField(max_digits=18, decimal_places=3, default=Decimal(0))
    unit_price = MoneyField(default=Decimal(0))
    # Stock is low at or below this quantity. Null turns the mark off.
    reorder_level = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    movement_count = models.PositiveIntegerField(default=0)
    search_text = models.GeneratedField(
        expression=Lower(Concat("name", Value(" "), "sku")), output_field=models.TextField(), db_persist=True
    )

    class Meta:
        constraints = [
            models.CheckConstraint(name="inventory_item_qty_not_negative", condition=Q(qty__gte=0)),
            models.UniqueConstraint("organisation", Lower("sku"), name="inventory_item_sku_unique"),
            models.UniqueConstraint(
                name="inventory_item_barcode_unique", fields=["organisation", "barcode"], condition=~Q(barcode="")
            ),
        ]
        indexes = [
            models.Index(fields=["organisation", "name", "id"]),
            models.Index(
                name="inventory_item_low",
                fields=["organisation", "name", "id"],
                condition=Q(qty__lte=F("reorder_level")),
            ),
            build_search_index("inventory_item_search", F("search_text"), "barcode"),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def is_low(self) -> bool:
        return self.reorder_level is not None and self.qty <= self.reorder_level


class MovementKind(models.TextChoices):
    OPENING = "opening"
    ADJUSTMENT = "adjustment"
    IMPORT = "import"
    SALE = "sale"
    PURCHASE = "purchase"
    REVERSAL = "reversal"
    OPPORTUNITY = "opportunity"
    BUNDLE = "bundle"


class StockMovement(OrganisationRecord):
    item = models.ForeignKey(InventoryItem, on_delete=models.CASCADE, related_name="movements", db_index=False)
    # Orders an item's movements as they were applied, which timestamps of racing requests do not.
    sequence = models.PositiveIntegerField()
    kind = models.CharField(max_length=16, choices=MovementKind.choices)
    # The ledger entry, opportunity or bundle item that caused the movement. It may since have been deleted.
    source_id = models.UUIDField(null=True, db_index=True)
    description = models.CharField(max_length=500)
    # Positive adds stock.
    qty = models.DecimalField(max_digits=18, decimal_places=3)
    qty_after = models.DecimalField(max_digits=18, decimal_places=3)
    actor = models.ForeignKey(settings.AUTH_USER_MODEL, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.CheckConstraint(name="stock_movement_qty_not_zero", condition=~Q(qty=0)),
            models.UniqueConstraint(name="stock_movement_sequence_unique", fields=["item", "sequence"]),
        ]
        triggers = [pgtrigger.Protect(name="refuse_movement_update", operation=pgtrigger.Update)]

    def __str__(self) -> str:
        return self.description


class ItemLineRecord(OrganisationRecord):
    """The base of a document's stored item lines."""

    item = models.ForeignKey(InventoryItem, on_delete=models.PROTECT, related_name="+")
    position = models.PositiveSmallIntegerField()
    qty = models.DecimalField(max_digits=18, decimal_places=3)
    unit_price = MoneyField()

    class Meta:
        abstract = True
        ordering = ["position"]

from rest_framework import serializers

from crewfold.core.fields import MoneyField
from crewfold.core.serializers import ModelSerializer, ReasonSerializer, Serializer
from crewfold.inventory.line_serializers import QuantityField
from crewfold.inventory.models import InventoryItem, StockMovement
from crewfold.inventory.services.items import AdjustmentMode
from crewfold.organisations.serializers import RecordIdSerializer

ITEM_FIELDS = ["sku", "name", "barcode", "unit", "unit_price", "reorder_level"]


class InventoryItemSerializer(ModelSerializer[InventoryItem]):
    is_low = serializers.BooleanField()

    class Meta:
        model = InventoryItem
        fields = ["id", *ITEM_FIELDS, "qty", "is_low"]


class ItemDetailsSerializer(ModelSerializer[InventoryItem]):
    """A PATCH may repeat the stored `qty`, and is refused with any other: `adjust` changes stock."""

    reorder_level = QuantityField(allow_null=True, required=False)
    qty = QuantityField(required=False)

    class Meta:
        model = InventoryItem
        fields = [*ITEM_FIELDS, "qty"]


class NewItemSerializer(ItemDetailsSerializer):
    """`qty` is the opening stock."""

    id = serializers.UUIDField(required=False)

    class Meta:
        model = InventoryItem
        fields = ["id", *ITEM_FIELDS, "qty"]


class StockAdjustmentSerializer(RecordIdSerializer, ReasonSerializer):
    mode = serializers.ChoiceField(AdjustmentMode.choices)
    qty = QuantityField()


class StockMovementSerializer(ModelSerializer[StockMovement]):
    actor_name = serializers.CharField(source="actor.employee.name", allow_null=True)

    class Meta:
        model = StockMovement
        fields = ["id", "kind", "source_id", "description", "qty", "qty_after", "actor_name", "created_at"]


class InventorySummarySerializer(Serializer):
    item_count = serializers.IntegerField()
    low_count = serializers.IntegerField()
    out_count = serializers.IntegerField()
    value = MoneyField()

"""Item lines in requests and replies, for every domain whose documents carry them."""

from decimal import Decimal
from typing import Any

from rest_framework import serializers

from crewfold.core.fields import DecimalField, MoneyField
from crewfold.core.serializers import Serializer
from crewfold.inventory.lines import ItemLine
from crewfold.inventory.models import MAX_QTY, InventoryItem

MAX_LINE_COUNT = 200


class QuantityField(DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        defaults = {"min_value": Decimal(0), "max_value": MAX_QTY}
        super().__init__(**{**defaults, **kwargs, "max_digits": None, "decimal_places": 3})


class ItemLineListSerializer(serializers.ListSerializer[Any]):
    """Validates to a list of `ItemLine`, with one query for any number of lines."""

    def to_internal_value(self, data: Any) -> list[ItemLine]:
        rows = super().to_internal_value(data)
        organisation = self.context["request"].user.organisation
        item_ids = [row["inventory_item_id"] for row in rows]
        items = InventoryItem.objects.filter(organisation=organisation).in_bulk(item_ids)
        for index, item_id in enumerate(item_ids):
            if item_id not in items:
                errors = {str(index): {"inventoryItemId": ["This item no longer exists."]}}
                raise serializers.ValidationError(errors, code="does_not_exist")
        return [
            ItemLine(items[item_id], row["qty"], row.get("unit_price", items[item_id].unit_price))
            for item_id, row in zip(item_ids, rows, strict=True)
        ]


class NewItemLineSerializer(Serializer):
    """Declare it with `many=True`. `unitPrice` defaults to the item's price."""

    inventory_item_id = serializers.UUIDField()
    qty = QuantityField(min_value=Decimal("0.001"), error_messages={"min_value": "Enter a quantity above 0."})
    unit_price = MoneyField(required=False)

    @classmethod
    def many_init(cls, *args: Any, **kwargs: Any) -> ItemLineListSerializer:
        return ItemLineListSerializer(*args, **{"child": cls(), "max_length": MAX_LINE_COUNT, **kwargs})

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # In a PATCH, DRF makes the fields of nested serializers optional too.
        if not {"inventory_item_id", "qty"} <= attrs.keys():
            raise serializers.ValidationError("Each line needs an item and a quantity.", code="required")
        return attrs


class ItemLineSerializer(Serializer):
    """Shapes an `ItemLine` or an `ItemLineRecord`."""

    inventory_item_id = serializers.UUIDField(source="item.id")
    name = serializers.CharField(source="item.name")
    sku = serializers.CharField(source="item.sku")
    unit = serializers.CharField(source="item.unit")
    qty = QuantityField()
    unit_price = MoneyField()

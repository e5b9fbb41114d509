from decimal import Decimal

import factory
from factory.django import DjangoModelFactory

from crewfold.inventory.models import InventoryItem


class InventoryItemFactory(DjangoModelFactory):
    class Meta:
        model = InventoryItem

    sku = factory.Sequence(lambda index: f"SKU-{index:05}")
    name = factory.Sequence(lambda index: f"Item {index:05}")
    qty = Decimal(10)
    unit_price = Decimal(50)


def get_qty(item):
    return InventoryItem.objects.get(id=item.id).qty

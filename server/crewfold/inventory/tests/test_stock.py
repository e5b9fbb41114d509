from decimal import Decimal
from uuid import uuid4

import pytest
from django.db import IntegrityError

from crewfold.inventory.models import InventoryItem, MovementKind
from crewfold.inventory.services.stock import StockSource, set_source_quantities
from crewfold.inventory.tests.factories import InventoryItemFactory, get_qty

SOURCE = StockSource(MovementKind.OPPORTUNITY, "Won: Dune Towers", uuid4())


def set_quantity(actor, item, qty):
    set_source_quantities(actor=actor, source=SOURCE, quantities={item.id: Decimal(qty)})


def list_movement_quantities(item):
    return list(item.movements.order_by("sequence").values_list("qty", flat=True))


def test_repeating_a_source_moves_nothing(salesperson, item):
    set_quantity(salesperson, item, -3)

    set_quantity(salesperson, item, -3)

    assert list_movement_quantities(item) == [-3]


def test_changing_a_source_moves_the_difference(salesperson, item):
    set_quantity(salesperson, item, -3)

    set_quantity(salesperson, item, -10)

    assert (list_movement_quantities(item), get_qty(item)) == ([-3, -7], 0)


def test_empty_quantities_undo_a_source(salesperson, item):
    set_quantity(salesperson, item, -3)

    set_source_quantities(actor=salesperson, source=SOURCE, quantities={})

    assert get_qty(item) == 10


def test_fifty_items_move_in_four_queries(salesperson, organisation, django_assert_num_queries):
    items = InventoryItemFactory.create_batch(50, organisation=organisation)

    with django_assert_num_queries(4):
        set_source_quantities(actor=salesperson, source=SOURCE, quantities={item.id: Decimal(-1) for item in items})


def test_database_refuses_negative_stock(item):
    with pytest.raises(IntegrityError, match="inventory_item_qty_not_negative"):
        InventoryItem.objects.filter(id=item.id).update(qty=-1)

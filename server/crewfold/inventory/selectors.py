from typing import Any

from django.db.models import Count, F, Q, Sum

from crewfold.core.queries import Figures, build_count_subquery
from crewfold.inventory.access import INVENTORY_ACCESS
from crewfold.inventory.models import InventoryItem
from crewfold.organisations.models import Organisation
from crewfold.people.models import User

IS_LOW = Q(qty__lte=F("reorder_level"))
IS_OUT = Q(qty=0)


def get_inventory_summary(organisation: Organisation) -> dict[str, Any]:
    return InventoryItem.objects.filter(organisation=organisation).aggregate(
        item_count=Count("id"),
        low_count=Count("id", filter=IS_LOW),
        out_count=Count("id", filter=IS_OUT),
        value=Sum(F("qty") * F("unit_price"), default=0),
    )


def build_inventory_figures(actor: User) -> Figures:
    if not INVENTORY_ACCESS.allows_user(actor):
        return {}
    items = InventoryItem.objects.filter(organisation_id=actor.organisation_id)
    return {"low_stock_count": build_count_subquery(items.filter(IS_LOW))}

"""Adds demo items through the services, so that their stock and ledger effects are real."""

from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from crewfold.bundles.kinds.registry import BUNDLES
from crewfold.bundles.models import BundleItem, ItemStatus
from crewfold.bundles.services.items import create_item
from crewfold.inventory.lines import ItemLine
from crewfold.inventory.models import InventoryItem
from crewfold.people.models import Employee
from dev.server.demo.company import DemoCompany

OPEN, STARTED, CLOSED = ItemStatus.OPEN, ItemStatus.IN_PROGRESS, ItemStatus.CLOSED
BUNDLE_BY_KIND = {kind.key: bundle.key for bundle in BUNDLES.values() for kind in bundle.kinds}


class DemoWorkspace:
    def __init__(self, company: DemoCompany) -> None:
        self.company = company
        self.operator = company.users["yusuf"]
        self.items_by_sku = {item.sku: item for item in InventoryItem.objects.filter(organisation=company.organisation)}

    def add_item(self, kind: str, title: str, status: ItemStatus, **data: Any) -> BundleItem:
        values = {key: Decimal(value) if isinstance(value, int) else value for key, value in data.items()}
        bundle = BUNDLE_BY_KIND[kind]
        return create_item(actor=self.operator, bundle=bundle, kind=kind, title=title, status=status, data=values)

    def build_lines(self, *quantities: tuple[str, int]) -> list[ItemLine]:
        """Return the lines for (SKU, quantity) pairs."""
        items = self.items_by_sku
        return [ItemLine(items[sku], Decimal(qty), items[sku].unit_price) for sku, qty in quantities]

    def get_date(self, day_offset: int) -> date:
        return self.company.today + timedelta(days=day_offset)

    def get_employee(self, username: str) -> Employee:
        return self.company.users[username].employee

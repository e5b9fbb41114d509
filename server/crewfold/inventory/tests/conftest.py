import pytest

from crewfold.inventory.tests.factories import InventoryItemFactory
from tests.api import create_client


@pytest.fixture
def client(salesperson):
    return create_client(salesperson)


@pytest.fixture
def item(organisation):
    return InventoryItemFactory(organisation=organisation, sku="CEM-50", name="Cement", unit="bags", qty=10)

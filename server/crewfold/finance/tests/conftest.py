import pytest

from crewfold.inventory.tests.factories import InventoryItemFactory
from tests.api import create_client


@pytest.fixture
def client(accountant):
    return create_client(accountant)


@pytest.fixture
def item(organisation):
    return InventoryItemFactory(organisation=organisation, name="Cement")

import pytest

from crewfold.bundles.tests.workspace import Workspace
from crewfold.inventory.tests.factories import InventoryItemFactory
from crewfold.projects.tests.factories import ProjectFactory


@pytest.fixture
def workspace(operator):
    return Workspace(operator)


@pytest.fixture
def glass(organisation):
    return InventoryItemFactory(organisation=organisation, name="Glass", qty=10, unit_price=50)


@pytest.fixture
def window(organisation):
    return InventoryItemFactory(organisation=organisation, name="Window", qty=0, unit_price=400)


@pytest.fixture
def room(workspace):
    return workspace.create("room", "Room 101", rate=450)


@pytest.fixture
def project(organisation):
    return ProjectFactory(organisation=organisation, name="Marina Tower")

"""Fixtures for every test. The clock stands at Monday 1 March 2027, 09:00 in Dubai, unless a test moves it."""

from datetime import UTC, datetime

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings

from crewfold.organisations.models import Role
from tests.factories import OrganisationFactory, UserFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 3, 1, 5, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def organisation(db):
    return OrganisationFactory()


@pytest.fixture
def manager(organisation):
    return UserFactory(organisation=organisation, roles=[Role.EMPLOYEE, Role.MANAGER])


@pytest.fixture
def worker(organisation, manager):
    """A user with only the employee role, who reports to `manager`."""
    return UserFactory(organisation=organisation, employee__manager=manager.employee)


@pytest.fixture
def hr(organisation):
    return UserFactory(organisation=organisation, roles=[Role.EMPLOYEE, Role.HR])


@pytest.fixture
def admin(organisation):
    return UserFactory(organisation=organisation, roles=[Role.EMPLOYEE, Role.ADMIN])


@pytest.fixture
def salesperson(organisation):
    return UserFactory(organisation=organisation, roles=[Role.EMPLOYEE, Role.SALES])


@pytest.fixture
def accountant(organisation):
    return UserFactory(organisation=organisation, roles=[Role.EMPLOYEE, Role.ACCOUNTANT])


@pytest.fixture
def operator(organisation):
    return UserFactory(organisation=organisation, roles=[Role.EMPLOYEE, Role.OPERATOR])


@pytest.fixture
def outsider(db):
    """A user of another organisation, with every role."""
    return UserFactory(roles=Role.values)

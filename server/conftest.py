"""Fixtures for every test. The clock stands at Monday 1 March 2027, 09:00 in Dubai, unless a test moves it."""

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings

from crewfold.organisations.models import Role
from tests.factories import START_TIME, OrganisationFactory, UserFactory
from tests.servers import HOST, RedisServer, SmtpServer

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def smtp_server(settings):
    server = SmtpServer()
    server.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = HOST, server.port
    yield server
    server.stop()


@pytest.fixture
def redis_server(settings):
    """A Redis process of the test's own, behind the channel layer."""
    server = RedisServer()
    server.start()
    layer = settings.CHANNEL_LAYERS["default"]
    host = {**layer["CONFIG"]["hosts"][0], "address": server.url}
    settings.CHANNEL_LAYERS = {"default": {**layer, "CONFIG": {"hosts": [host]}}}
    yield server
    server.stop()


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

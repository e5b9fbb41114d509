import re
from uuid import uuid4

import pytest
from drf_spectacular.generators import EndpointEnumerator

from crewfold.organisations.access import AccessPolicy
from crewfold.organisations.models import Module, Role
from crewfold.organisations.views import HealthViewSet
from tests.api import create_client
from tests.factories import UserFactory
from tests.permissions import PUBLIC, load_permission_table

TABLE = load_permission_table()
PROTECTED_ROUTES = sorted(route for route, allowed in TABLE.items() if allowed != PUBLIC)
MODULE_ROUTES = [route for route in PROTECTED_ROUTES if TABLE[route].modules]


def call_route(client, route):
    """Call `route` with an empty body and ids that do not exist, so that an allowed call changes no record."""
    method, path = route.split()
    return client.generic(method, re.sub(r"{\w+}", str(uuid4()), path))


def test_every_route_has_an_entry_in_the_permission_table():
    routes = {
        f"{method} {path.removeprefix('/api/v1').replace('{pk}', '{id}')}"
        for path, _, method, _ in EndpointEnumerator().get_api_endpoints()
    }

    assert routes == set(TABLE)


def test_action_without_an_access_entry_is_refused(worker, monkeypatch):
    assert HealthViewSet.permission_classes == [AccessPolicy]
    monkeypatch.setattr(HealthViewSet, "access", {})

    assert create_client(worker).get("/health").status_code == 403


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_route_needs_a_token(route):
    assert call_route(create_client(), route).status_code == 401


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_route_allows_exactly_its_roles(route, organisation):
    clients = {role: create_client(UserFactory(organisation=organisation, roles=[role])) for role in Role.values}

    allowed_roles = {role for role, client in clients.items() if call_route(client, route).status_code != 403}

    assert allowed_roles == set(TABLE[route].roles.split())


@pytest.mark.parametrize("route", MODULE_ROUTES)
def test_route_is_refused_when_its_modules_are_disabled(route, organisation):
    organisation.enabled_modules = [module for module in Module.values if module not in TABLE[route].modules.split()]
    organisation.save()

    response = call_route(create_client(UserFactory(organisation=organisation, roles=Role.values)), route)

    assert (response.status_code, response.json()["message"]) == (403, "Not allowed")


def test_temporary_password_allows_only_the_account_routes(organisation):
    client = create_client(UserFactory(organisation=organisation, roles=Role.values, must_change_password=True))

    open_routes = {route for route in PROTECTED_ROUTES if call_route(client, route).status_code != 403}

    assert open_routes == {"GET /me", "POST /auth/password"}

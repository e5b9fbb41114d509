"""The permission table: each domain lists its routes in tests/permissions.py, as `PERMISSIONS`."""

from dataclasses import dataclass
from importlib import import_module
from importlib.util import find_spec

from django.conf import settings

from crewfold.organisations.models import Role

EVERYONE = " ".join(Role.values)


@dataclass(frozen=True)
class Allowed:
    """Space-separated roles and modules. Any one role, with any one module enabled, may call the route."""

    roles: str
    modules: str = ""


# Routes that need no user's token.
PUBLIC = Allowed("")


def load_permission_table():
    modules = [f"{domain}.tests.permissions" for domain in settings.DOMAIN_APPS]
    return {
        route: allowed
        for module in modules
        if find_spec(module)
        for route, allowed in import_module(module).PERMISSIONS.items()
    }

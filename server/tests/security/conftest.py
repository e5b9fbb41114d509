"""Loads the demo company once, in a transaction that is rolled back after this package's last test."""

import pytest
import time_machine
from django.db import connection
from django.test import override_settings

from tests.factories import START_TIME
from tests.security.calls import roll_back_changes
from tests.security.company import create_other_tenant, load_demo_tenant
from tests.security.samples import build_sample_calls


@pytest.fixture(scope="package")
def shared_media_root(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(autouse=True)
def media_root(settings, shared_media_root):
    settings.MEDIA_ROOT = shared_media_root


@pytest.fixture(scope="package")
def loaded_data(django_db_setup, django_db_blocker, shared_media_root):
    with django_db_blocker.unblock(), roll_back_changes():
        with time_machine.travel(START_TIME, tick=False), override_settings(MEDIA_ROOT=shared_media_root):
            demo, other = load_demo_tenant(), create_other_tenant()
            samples = build_sample_calls(demo.user, demo.ids)
        # Otherwise every test would run the deferred constraints of all these rows again.
        connection.check_constraints()
        yield {"demo": demo, "other": other, "samples": samples}


@pytest.fixture
def demo(db, loaded_data):
    return loaded_data["demo"]


@pytest.fixture
def other(db, loaded_data):
    return loaded_data["other"]


@pytest.fixture
def samples(db, loaded_data):
    """The sample call of each route."""
    return loaded_data["samples"]

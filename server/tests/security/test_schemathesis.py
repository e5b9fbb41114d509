"""Generated requests, valid and invalid, get no server error and no reply outside openapi.yaml."""

import os

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from crewfold.people.tokens import start_session
from tests.security.calls import roll_back_changes
from tests.security.routes import INPUT_ROUTES, OPENAPI, ROUTES

EXHAUSTIVE_EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]


@pytest.fixture(scope="module")
def schema():
    schema = schemathesis.openapi.from_dict(OPENAPI)
    schema.app = get_wsgi_application()
    return schema


@pytest.fixture(autouse=True)
def open_connection():
    """Keep the test's transaction across requests, as Django's test client does."""
    signals = [request_started, request_finished]
    for signal in signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in signals:
        signal.connect(close_old_connections)


def insert_known_ids(value, ids):
    """Replace generated ids, which would all be refused, so that the request reaches the business rules."""
    if isinstance(value, list):
        return [insert_known_ids(element, ids) for element in value]
    if not isinstance(value, dict):
        return value
    return {
        name: ids[name] if name in ids and isinstance(element, str) else insert_known_ids(element, ids)
        for name, element in value.items()
    }


def check_route(sample, *, schema, tenant, mode, example_count):
    operation = schema[sample.route.path][sample.route.method]
    headers = {"Authorization": f"Bearer {sample.token or start_session(tenant.user).access}"}

    @settings(max_examples=example_count, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(operation.as_strategy(mode))
    def check_case(case):
        if sample.record_id:
            case.path_parameters = {"id": str(sample.record_id)}
        case.body = insert_known_ids(case.body, tenant.ids)
        with roll_back_changes():
            case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_few_valid_requests_get_conforming_replies(route, schema, demo, samples):
    example_count = 3 if route in INPUT_ROUTES else 1

    check_route(samples[route], schema=schema, tenant=demo, mode=GenerationMode.POSITIVE, example_count=example_count)


@pytest.mark.exhaustive
@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("route", INPUT_ROUTES, ids=str)
def test_many_requests_get_conforming_replies(route, mode, schema, demo, samples):
    check_route(samples[route], schema=schema, tenant=demo, mode=mode, example_count=EXHAUSTIVE_EXAMPLE_COUNT)

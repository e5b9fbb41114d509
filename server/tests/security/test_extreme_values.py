"""Each field of each route gets the values that databases and date arithmetic handle worst."""

import pytest

from tests.security.calls import try_call
from tests.security.routes import INPUT_ROUTES

VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "1900-01-01", "2200-12-31", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+14:00", "2200-12-31T23:59:59Z", "9999-12-31T23:59:59-12:00"],
    "uuid": [2**130],
    "binary": [b"\0"],
}
MONTHS = ["0001-01", "1900-01", "2200-12", "9999-12"]
# PostgreSQL stores neither NUL nor an unpaired surrogate.
TEXTS = ["a\0b", "\ud800"]
NUMBERS = [-1, 0, "1e-400", 10**400]


def list_extreme_values(field_path, schema):
    if schema.get("format") in VALUES_BY_FORMAT:
        return VALUES_BY_FORMAT[schema["format"]]
    if schema.get("type") in ("number", "integer"):
        return [*NUMBERS, schema.get("maximum", 10**15)]
    if schema.get("type") == "string" and "enum" not in schema:
        return MONTHS if str(field_path[-1]).lower().endswith("month") else TEXTS
    return []


def iterate_extreme_calls(sample):
    for name, schema in sample.route.query_fields.items():
        for value in list_extreme_values((name,), schema):
            yield sample.replace_query(**{name: str(value).encode(errors="surrogatepass")})
    for field_path, schema in sample.route.body_fields.items():
        for value in list_extreme_values(field_path, schema):
            yield sample.replace_field(field_path, value)


def raise_numbers_to_maximum(sample):
    for field_path, schema in sample.route.body_fields.items():
        if "maximum" in schema and field_path[0] in sample.body:
            sample = sample.replace_field(field_path, schema["maximum"])
    return sample


def find_server_errors(client, calls):
    errors = []
    for call in calls:
        try:
            assert try_call(client, call).status_code < 500
        except Exception as error:
            errors.append(f"{call.query} {ascii(call.body)[:400]}: {ascii(error)[:200]}")
    return errors


@pytest.mark.exhaustive
@pytest.mark.parametrize("route", INPUT_ROUTES, ids=str)
def test_extreme_value_is_no_server_error(route, demo, samples):
    calls = [*iterate_extreme_calls(samples[route]), raise_numbers_to_maximum(samples[route])]

    assert find_server_errors(demo.client, calls) == []

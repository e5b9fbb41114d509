import pytest

from tests.security.calls import try_call
from tests.security.routes import ROUTES


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_sample_call_succeeds(route, demo, samples):
    response = try_call(demo.client, samples[route])

    assert response.status_code < 300, response.json()

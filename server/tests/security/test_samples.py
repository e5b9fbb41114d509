import pytest

from tests.security.calls import try_call
from tests.security.routes import ROUTES


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_sample_call_gets_a_success_that_no_cache_may_store(route, demo, samples):
    response = try_call(demo.client, samples[route])

    assert response.status_code < 300, response.json()
    assert response.headers["Cache-Control"] == "no-store"

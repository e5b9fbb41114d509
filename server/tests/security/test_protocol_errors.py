"""A request that is wrong in its method or headers still gets the API's error body."""

import pytest

from tests.security.calls import try_call
from tests.security.routes import ROUTES

ERROR_KEYS = {"code", "detail", "message"}
BODY_ROUTES = [route for route in ROUTES if route.body_fields]


def get_refusal(response):
    return response.status_code, set(response.json())


@pytest.mark.parametrize("method", ["PUT", "OPTIONS"])
def test_unsupported_method_is_405(method, demo, samples):
    urls = {call.url for call in samples.values() if not call.token}

    assert [url for url in urls if get_refusal(demo.client.generic(method, url)) != (405, ERROR_KEYS)] == []


@pytest.mark.parametrize("accept", ["text/html", "application/xml", ";;"])
def test_unsupported_accept_header_is_406(accept, demo):
    assert get_refusal(demo.client.get("/me", headers={"Accept": accept})) == (406, ERROR_KEYS)


def test_download_accepts_its_documented_media_type(demo, samples):
    downloads = [
        (route, media_type)
        for route in ROUTES
        for media_type in route.operation["responses"].get("200", {}).get("content", {})
        if media_type != "application/json"
    ]

    statuses = {try_call(demo.client, samples[route], HTTP_ACCEPT=type_).status_code for route, type_ in downloads}

    assert statuses == {200}


@pytest.mark.parametrize(
    "content_type",
    ["text/plain", "application/json; charset=zip", "multipart/form-data", "multipart/form-data; boundary=x"],
)
def test_body_of_the_wrong_type_is_refused(content_type, demo, samples):
    for route in BODY_ROUTES:
        response = demo.client.generic(route.method, samples[route].url, CONTENT_TYPE=content_type, data=b"\xff")

        assert response.status_code in (400, 401, 415), route
        assert set(response.json()) >= ERROR_KEYS

import json

import pytest
from channels.testing import HttpCommunicator

from config.asgi import application
from crewfold.core.body_limit import MAX_JSON_BYTES, MAX_MULTIPART_BYTES


async def post_body(size_bytes, content_type):
    headers = [(b"content-type", content_type), (b"host", b"testserver")]
    communicator = HttpCommunicator(application, "POST", "/api/v1/face/verify", bytes(size_bytes), headers)
    return await communicator.get_response(timeout=30)


@pytest.mark.parametrize(
    ("limit_bytes", "content_type"),
    [(MAX_JSON_BYTES, b"application/json"), (MAX_MULTIPART_BYTES, b"multipart/form-data; boundary=x")],
)
async def test_body_past_its_limit_is_refused_before_authentication(limit_bytes, content_type):
    response = await post_body(limit_bytes + 1, content_type)

    assert (response["status"], json.loads(response["body"])["code"]) == (413, "body_too_large")

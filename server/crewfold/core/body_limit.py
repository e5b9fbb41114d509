"""Caps request bodies before Django spools them, since Django's own limit does not cover files."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from crewfold.core.errors import TooLargeError

MAX_JSON_BYTES = 1024 * 1024
MAX_MULTIPART_BYTES = 11 * 1024 * 1024

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


async def send_refusal(send: Send, limit_bytes: int) -> None:
    error = TooLargeError(
        "body_too_large",
        detail=f"request body exceeds {limit_bytes} bytes",
        message="That is too large to send. Files can be up to 10 MB.",
    )
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.build_body()).encode()})


class BodyLimitMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        is_multipart = dict(scope["headers"]).get(b"content-type", b"").startswith(b"multipart/")
        limit_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= limit_bytes:
                return message
            await send_refusal(send, limit_bytes)
            # Django abandons the request, without a response of its own, on a disconnect.
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)

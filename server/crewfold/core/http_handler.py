"""Serves each HTTP request in one call on a reused thread.

Django's ASGI handler starts a thread for each request, and switches to it for every signal, middleware hook and view.
With only synchronous views, that costs more than a simple request does.
"""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from contextvars import ContextVar
from typing import IO, Any, cast

from asgiref.sync import sync_to_async
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.core.signals import request_started
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse

# Threads start on demand. The limit is far above the database pool's size, so requests that wait for a face match or
# a connection do not keep others from starting.
MAX_THREAD_COUNT = 256

# The event loop that outlives the current request. None in a worker or a command.
server_loop: ContextVar[asyncio.AbstractEventLoop | None] = ContextVar("server_loop", default=None)


class ThreadedHttpHandler(ASGIHandler):
    def __init__(self) -> None:
        self.load_middleware(is_async=False)
        executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="request")
        self.build_response_in_thread = sync_to_async(self.build_response, thread_sensitive=False, executor=executor)

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        server_loop.set(asyncio.get_running_loop())
        await self.send_response(await self.build_response_in_thread(scope, body_file), send)

    def build_response(self, scope: dict[str, Any], body_file: IO[bytes]) -> HttpResponseBase:
        """Return a buffered response.

        Closing the view's response returns this thread's connection to the pool. It happens here, so that it also
        happens after Daphne has cancelled a request whose client has gone.
        """
        request_started.send(sender=type(self), scope=scope)
        request, error_response = self.create_request(scope, body_file)
        response = self.get_response(request) if request else cast("HttpResponseBase", error_response)
        with closing(body_file), closing(response):
            if isinstance(response, StreamingHttpResponse):
                return HttpResponse(response.getvalue(), status=response.status_code, headers=response.headers)
            return response

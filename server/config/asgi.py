"""The ASGI application that Daphne serves: the HTTP API and the live-update socket."""

import gc
import os
from typing import Any

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import get_resolver, path, re_path

from crewfold.core.body_limit import BodyLimitMiddleware
from crewfold.core.http_handler import ThreadedHttpHandler

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup(set_prefix=False)

# These import models, which needs the set-up above.
from crewfold.notifications.consumers import LiveConsumer  # noqa: E402
from crewfold.people.tokens import authenticate_access_token  # noqa: E402

# The stubs type `path` for HTTP views only.
socket_routes: list[Any] = [
    path("api/v1/live", LiveConsumer.as_asgi(authenticate_token=authenticate_access_token)),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
http_application = BodyLimitMiddleware(ThreadedHttpHandler())
application = ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(socket_routes)})

# Import every view now rather than in the first request, and keep those objects out of later garbage collections.
get_resolver().check()
gc.freeze()

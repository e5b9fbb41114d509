"""Lets a request finish after Daphne has cancelled it."""

import asyncio
from typing import Any

from crewfold.core.body_limit import Application, Receive, Send


class CancellationShieldMiddleware:
    """Daphne cancels the application 10 s after its client disconnects, while a slow view's thread keeps running.

    Django would then never send `request_finished`, and the view's connection would never return to the pool.
    """

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        await asyncio.shield(self.application(scope, receive, send))

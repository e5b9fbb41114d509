"""The live-update socket. docs/live-updates.md describes its protocol."""

import asyncio
from collections.abc import Callable
from typing import TYPE_CHECKING, Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import OperationalError
from redis import RedisError

from crewfold.core.errors import NotSignedInError
from crewfold.notifications.live import PUBLISH_TIMEOUT_SECONDS, get_role_group, get_user_group

if TYPE_CHECKING:
    from crewfold.people.models import LoginSession, User

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 60.0
CLOSE_NOT_SIGNED_IN = 4401
CLOSE_UNAVAILABLE = 4503


class LiveConsumer(AsyncJsonWebsocketConsumer):
    """`authenticate_token` is an argument because tokens belong to a higher layer than this one."""

    groups: list[str]

    def __init__(self, *, authenticate_token: Callable[[str], "LoginSession"]) -> None:
        super().__init__()
        self.authenticate_token = database_sync_to_async(authenticate_token)
        self.token: str | None = None
        self.is_accepted = False
        self.is_closing = False
        self.timer: asyncio.Task[None]

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (OperationalError, RedisError):
            # Only an accepted socket can carry a close code, and Channels subscribes to Redis before the handshake.
            if not self.is_accepted:
                await send({"type": "websocket.accept"})
            await send({"type": "websocket.close", "code": CLOSE_UNAVAILABLE})
        finally:
            if self.is_accepted:
                self.timer.cancel()
            # Channels leaves the groups only on a disconnect, and not when a handler raises.
            for group in self.groups:
                await self.channel_layer.group_discard(group, self.channel_name)

    async def connect(self) -> None:
        await self.accept()
        self.is_accepted = True
        self.timer = asyncio.create_task(self.close_after_authentication_timeout())

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        self.is_closing = True
        await super().close(code, reason)

    async def send_json(self, content: object, close: bool = False) -> None:
        # Messages keep arriving from Redis until the app acknowledges the close.
        if not self.is_closing:
            await super().send_json(content, close)

    async def close_after_authentication_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_NOT_SIGNED_IN)

    async def send_heartbeats(self) -> None:
        try:
            while True:
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
                # Sent through Redis, so that it detects an outage as well as a token that expired unannounced.
                async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                    await self.channel_layer.send(self.channel_name, {"type": "verify.token"})
        except (RedisError, TimeoutError):
            await self.close(CLOSE_UNAVAILABLE)

    async def find_user(self, token: str) -> "User | None":
        try:
            session = await self.authenticate_token(token)
        except NotSignedInError:
            return None
        return None if session.user.must_change_password else session.user

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        """The first message is the access token. Later messages are ignored."""
        if self.token is not None:
            return
        user = await self.find_user(text_data) if text_data else None
        if user is None:
            await self.close(CLOSE_NOT_SIGNED_IN)
            return
        self.token = text_data
        self.groups = [get_user_group(user.id), *(get_role_group(user.organisation_id, role) for role in user.roles)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.timer.cancel()
        self.timer = asyncio.create_task(self.send_heartbeats())
        await self.send_json({"type": "ready"})

    async def stale_paths(self, message: dict[str, Any]) -> None:
        await self.send_json({"type": "stale", "paths": message["paths"]})

    async def verify_token(self, message: dict[str, Any]) -> None:
        if self.token is None or await self.find_user(self.token) is None:
            await self.close(CLOSE_NOT_SIGNED_IN)

"""Tells connected apps which API paths are stale. A message carries paths, never records."""

import asyncio
import logging
from collections.abc import Collection
from concurrent.futures import Future
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from crewfold.core.http_handler import server_loop
from crewfold.organisations.models import Role

logger = logging.getLogger(__name__)

# The layer's connections have no read timeout, so an unresponsive Redis would otherwise block the caller.
PUBLISH_TIMEOUT_SECONDS = 1.0


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_role_group(organisation_id: UUID, role: str) -> str:
    return f"role.{organisation_id}.{role}"


async def send_to_groups(groups: Collection[str], message: dict[str, object]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    for group in groups:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(group, message)


def log_failure(publication: Future[None]) -> None:
    if not publication.cancelled() and (error := publication.exception()):
        logger.error("live update was not published", exc_info=error)


def publish_after_commit(groups: Collection[str], message: dict[str, object]) -> None:
    """A Redis failure is only logged.

    Under Daphne this runs on the server's event loop and reuses its connection, and the request does not wait for it.
    In a worker or a command it runs on a temporary loop, whose connection closes with it.
    """

    def publish_message() -> None:
        if loop := server_loop.get():
            asyncio.run_coroutine_threadsafe(send_to_groups(groups, message), loop).add_done_callback(log_failure)
        else:
            async_to_sync(send_to_groups)(groups, message)

    if groups:
        transaction.on_commit(publish_message, robust=True)


def publish_stale_paths(
    paths: Collection[str], *, organisation_id: UUID, user_ids: Collection[UUID] = (), roles: Collection[Role] = ()
) -> None:
    """After commit, tell `user_ids` and the holders of `roles` to refetch `paths`."""
    groups = {*map(get_user_group, user_ids), *(get_role_group(organisation_id, role) for role in roles)}
    publish_after_commit(groups, {"type": "stale.paths", "paths": list(paths)})


def publish_access_change(user_id: UUID) -> None:
    """After commit, make each of the user's sockets verify its token again, and close if it is no longer valid."""
    publish_after_commit([get_user_group(user_id)], {"type": "verify.token"})

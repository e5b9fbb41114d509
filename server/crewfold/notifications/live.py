"""Tells connected apps which API paths are stale. A message carries paths, never records."""

from collections.abc import Collection
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from crewfold.organisations.models import Role


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_role_group(organisation_id: UUID, role: str) -> str:
    return f"role.{organisation_id}.{role}"


async def send_to_groups(groups: Collection[str], message: dict[str, object]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    for group in groups:
        await channel_layer.group_send(group, message)


def publish_stale_paths(
    paths: Collection[str], *, organisation_id: UUID, user_ids: Collection[UUID] = (), roles: Collection[Role] = ()
) -> None:
    """After commit, tell `user_ids` and the holders of `roles` to refetch `paths`. A Redis failure is only logged."""
    groups = {*map(get_user_group, user_ids), *(get_role_group(organisation_id, role) for role in roles)}

    def publish_message() -> None:
        async_to_sync(send_to_groups)(groups, {"type": "stale.paths", "paths": list(paths)})

    transaction.on_commit(publish_message, robust=True)

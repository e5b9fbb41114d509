"""Holds a room or a lab for a period. An exclusion constraint backs the check."""

from collections.abc import Callable
from datetime import UTC, datetime

from psycopg.types.range import Range

from crewfold.bundles.definitions import ItemChange, build_field_error
from crewfold.bundles.models import Reservation


def reserve_period(
    change: ItemChange,
    *,
    resource_key: str,
    start: datetime,
    end: datetime,
    describe_period: Callable[[datetime, datetime], str],
) -> None:
    """Reserve the item in the field `resource_key` from `start` up to, but not including, `end`. Both are naive."""
    resource = change.values[resource_key]
    period = Range(start.replace(tzinfo=UTC), end.replace(tzinfo=UTC))
    others = Reservation.objects.filter(resource=resource, period__overlap=period).exclude(item_id=change.item.id)
    if other := others.select_related("item").order_by("period").first():
        booked_period = describe_period(other.period.lower.astimezone(UTC), other.period.upper.astimezone(UTC))
        raise build_field_error(
            "already_booked",
            resource_key,
            detail=f"{resource_key} {resource.id} is reserved by item {other.item_id} for {other.period}",
            message=f"{resource.title} is already booked {booked_period} ({other.item.title}).",
        )
    Reservation(item_id=change.item.id, resource=resource, period=period).save()

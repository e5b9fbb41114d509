from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from django.utils.timezone import now

from crewfold.core.queries import Figures, build_count_subquery
from crewfold.devices.access import DEVICE_USERS
from crewfold.devices.models import Device, DeviceMetric
from crewfold.devices.sparklines import get_sparkline
from crewfold.people.models import User


def describe_devices(devices: Sequence[Device]) -> list[dict[str, Any]]:
    """Return the devices in the shape of `DeviceSerializer`, with one query.

    The app polls this for up to 200 devices, so it is built from tuples and not through serializer fields.
    """
    current_time = now()
    stale_times = {device.id: current_time - timedelta(minutes=device.stale_after_minutes) for device in devices}
    rows = DeviceMetric.objects.filter(device__in=list(stale_times)).order_by("name")
    columns = ["device_id", "name", "unit", "min_value", "max_value", "latest_value", "latest_at", "is_alerting"]
    metrics = defaultdict(list)
    for row in rows.values_list(*columns, "hourly_means", named=True):
        metrics[row.device_id].append(
            {
                "metric": row.name,
                "unit": row.unit,
                "minValue": row.min_value,
                "maxValue": row.max_value,
                "value": row.latest_value,
                "at": row.latest_at,
                "isAlerting": row.is_alerting,
                "isStale": row.latest_at is not None and row.latest_at < stale_times[row.device_id],
                "sparkline": get_sparkline(row.hourly_means, row.latest_at, current_time),
            }
        )
    return [
        {
            "id": device.id,
            "name": device.name,
            "location": device.location,
            "staleAfterMinutes": device.stale_after_minutes,
            "isRevoked": device.is_revoked,
            "metrics": metrics[device.id],
        }
        for device in devices
    ]


def build_device_figures(actor: User) -> Figures:
    if not DEVICE_USERS.allows_user(actor):
        return {}
    devices = Device.objects.filter(organisation=actor.organisation, key_hash__isnull=False)
    return {"device_count": build_count_subquery(devices)}

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import RuleError
from crewfold.devices.access import DEVICE_USERS
from crewfold.devices.keys import generate_key, hash_key
from crewfold.devices.models import Device, DeviceMetric
from crewfold.notifications.live import publish_stale_paths
from crewfold.people.models import User

MAX_METRIC_COUNT = 20


def publish_device_change(organisation_id: UUID) -> None:
    publish_stale_paths(["/devices", "/home"], organisation_id=organisation_id, roles=DEVICE_USERS.roles)


def record_key_change(*, actor: User, device: Device, action: str) -> None:
    record_audit_entry(actor=actor, category=AuditCategory.ACCESS, action=action, subject=device)
    publish_device_change(device.organisation_id)


@transaction.atomic(savepoint=False)
def register_device(*, actor: User, **values: Any) -> tuple[Device, str]:
    """Return the device and its key, which cannot be read again."""
    key = generate_key()
    device = Device.objects.create(organisation=actor.organisation, key_hash=hash_key(key), **values)
    record_key_change(actor=actor, device=device, action="Registered device")
    return device, key


@transaction.atomic
def replace_key(*, actor: User, device: Device) -> str:
    key = generate_key()
    device.key_hash = hash_key(key)
    device.save(update_fields=["key_hash"])
    record_key_change(actor=actor, device=device, action="Replaced device key")
    return key


@transaction.atomic
def revoke_key(*, actor: User, device: Device) -> None:
    device.key_hash = None
    device.save(update_fields=["key_hash"])
    record_key_change(actor=actor, device=device, action="Revoked device key")


def lock_metrics(device: Device, names: Collection[str]) -> dict[str, DeviceMetric]:
    """Lock `device`, and return its metrics with `names`, by name. Creates those that are new."""
    Device.objects.select_for_update(no_key=True).values_list("id").get(id=device.id)
    metrics = {metric.name: metric for metric in device.metrics.all()}
    new_names = sorted(set(names) - metrics.keys())
    if len(metrics) + len(new_names) > MAX_METRIC_COUNT:
        raise RuleError(
            "too_many_metrics",
            detail=f"a device has at most {MAX_METRIC_COUNT} metrics, got {len(metrics) + len(new_names)}",
            message=f"A device can report at most {MAX_METRIC_COUNT} different measurements.",
        )
    new_metrics = DeviceMetric.objects.bulk_create(DeviceMetric(device=device, name=name) for name in new_names)
    metrics.update({metric.name: metric for metric in new_metrics})
    return {name: metrics[name] for name in names}


@transaction.atomic
def set_thresholds(
    *, device: Device, metric: str, unit: str = "", min_value: float | None = None, max_value: float | None = None
) -> None:
    """Changed thresholds apply from the next reading, which counts as a crossing if it breaks them."""
    if min_value is not None and max_value is not None and min_value > max_value:
        detail = f"min_value must be at most max_value {max_value}, got {min_value}"
        message = "The highest value must be above the lowest."
        raise RuleError("thresholds_reversed", detail=detail, message=message, field="max_value")
    record = lock_metrics(device, [metric])[metric]
    if (record.min_value, record.max_value) != (min_value, max_value):
        record.is_alerting = False
    record.unit, record.min_value, record.max_value = unit, min_value, max_value
    record.save()
    publish_device_change(device.organisation_id)

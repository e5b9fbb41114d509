"""Stores a device's batch of readings, and opens a maintenance job when one crosses a threshold."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import TypedDict

from django.db import connection, transaction

from crewfold.bundles.kinds.factory import MAINTENANCE_JOB
from crewfold.bundles.services.storage import open_follow_up
from crewfold.core.formatting import format_date
from crewfold.devices.models import Device, DeviceMetric
from crewfold.devices.services.devices import lock_metrics, publish_device_change
from crewfold.devices.sparklines import add_to_sparkline
from crewfold.organisations.models import Module

Sample = tuple[datetime, float]


class NewReading(TypedDict):
    metric: str
    value: float
    at: datetime


def insert_readings(readings: Sequence[NewReading], metrics: Mapping[str, DeviceMetric]) -> dict[int, list[Sample]]:
    """Return the samples that were not stored before, by metric id."""
    with connection.cursor() as cursor:
        # The ORM's ignore_conflicts does not report which rows were inserted.
        cursor.execute(
            "INSERT INTO devices_devicereading (metric_id, at, value)"
            " SELECT * FROM unnest(%s::bigint[], %s::timestamptz[], %s::float8[])"
            " ON CONFLICT DO NOTHING RETURNING metric_id, at, value",
            [
                [metrics[reading["metric"]].id for reading in readings],
                [reading["at"] for reading in readings],
                [reading["value"] for reading in readings],
            ],
        )
        rows = cursor.fetchall()
    samples = defaultdict(list)
    for metric_id, at, value in rows:
        samples[metric_id].append((at, value))
    return samples


def open_maintenance_job(device: Device, metric: DeviceMetric, sample: Sample) -> None:
    at, value = sample
    is_above = metric.max_value is not None and value > metric.max_value
    direction, limit = ("above", metric.max_value) if is_above else ("below", metric.min_value)
    local_time = at.astimezone(device.organisation.zone)
    measurement = f"{value:g} {metric.unit}".strip()
    metric.job = open_follow_up(
        organisation=device.organisation,
        bundle=Module.FACTORY,
        kind=MAINTENANCE_JOB,
        title=f"{metric.name.replace('_', ' ').capitalize()} {direction} {limit:g} {metric.unit}".strip(),
        values={
            "equipment": device.name,
            "priority": "urgent",
            "notes": f"{device.name} measured {measurement} at {local_time:%H:%M} on {format_date(local_time.date())}.",
        },
    )
    publish_device_change(device.organisation_id)


def apply_samples(device: Device, metric: DeviceMetric, samples: list[Sample]) -> None:
    """A sample older than the latest one fills the sparkline, but neither replaces the latest value nor alerts."""
    newer_samples = sorted(sample for sample in samples if not metric.latest_at or sample[0] > metric.latest_at)
    window_end = metric.latest_at if metric.latest_at and not newer_samples else newer_samples[-1][0]
    add_to_sparkline(metric, samples, window_end=window_end)
    for sample in newer_samples:
        was_alerting = metric.is_alerting
        metric.latest_at, metric.latest_value = sample
        metric.is_alerting = metric.is_out_of_range(sample[1])
        if metric.is_alerting and not was_alerting and (metric.job is None or metric.job.is_closed):
            open_maintenance_job(device, metric, sample)
    metric.save()


@transaction.atomic
def ingest_readings(*, device: Device, readings: Sequence[NewReading]) -> int:
    """Return the number of readings stored. One with the metric and time of a stored reading is skipped."""
    metrics = lock_metrics(device, {reading["metric"] for reading in readings})
    samples = insert_readings(readings, metrics)
    for metric in metrics.values():
        if metric.id in samples:
            apply_samples(device, metric, samples[metric.id])
    return sum(map(len, samples.values()))

"""A metric's hourly means, which ingestion keeps up to date one batch at a time."""

from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar

from crewfold.devices.models import DeviceMetric

HOUR_COUNT = 24
ElementT = TypeVar("ElementT")


def count_hours_between(start: datetime, end: datetime) -> int:
    """Count the clock-hour boundaries from `start` to `end`."""
    return int(end.timestamp() // 3600 - start.timestamp() // 3600)


def shift_window(window: Sequence[ElementT], hour_count: int, filler: ElementT) -> list[ElementT]:
    """Move `window` forward by `hour_count` hours."""
    kept = list(window[max(hour_count, 0) :])
    return kept + [filler] * (HOUR_COUNT - len(kept))


def add_to_sparkline(metric: DeviceMetric, readings: Sequence[tuple[datetime, float]], *, window_end: datetime) -> None:
    """Call this before `metric.latest_at` moves to `window_end`."""
    elapsed_hours = count_hours_between(metric.latest_at or window_end, window_end)
    sums = shift_window(metric.hourly_sums, elapsed_hours, 0.0)
    counts = shift_window(metric.hourly_counts, elapsed_hours, 0)
    for at, value in readings:
        index = HOUR_COUNT - 1 - count_hours_between(at, window_end)
        if index >= 0:
            sums[index] += value
            counts[index] += 1
    metric.hourly_sums, metric.hourly_counts = sums, counts
    metric.hourly_means = [
        float(f"{total / count:.5g}") if count else None for total, count in zip(sums, counts, strict=True)
    ]


def get_sparkline(hourly_means: list[float | None], latest_at: datetime | None, now: datetime) -> list[float | None]:
    """Return the means of the 24 hours up to `now`, oldest first. An hour without readings is None."""
    return shift_window(hourly_means, count_hours_between(latest_at or now, now), None)

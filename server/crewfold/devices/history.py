"""A metric's readings over a period, reduced to equal intervals for a chart."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db.models import Avg, Count, DateTimeField, Func, Max, Min, TextChoices, Value
from django.utils.timezone import now

from crewfold.devices.models import DeviceMetric


class HistoryPeriod(TextChoices):
    HOUR = "hour"
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


PERIOD_DURATIONS: dict[str, timedelta] = {
    HistoryPeriod.HOUR: timedelta(hours=1),
    HistoryPeriod.DAY: timedelta(days=1),
    HistoryPeriod.WEEK: timedelta(days=7),
    HistoryPeriod.MONTH: timedelta(days=30),
}
INTERVAL_COUNT = 60


@dataclass(frozen=True)
class HistoryInterval:
    start: datetime
    min_value: float
    mean: float
    max_value: float
    reading_count: int


@dataclass(frozen=True)
class MetricHistory:
    start: datetime
    end: datetime
    interval_seconds: int
    intervals: list[HistoryInterval]


def build_metric_history(metric: DeviceMetric, period: str) -> MetricHistory:
    end = now()
    start = end - PERIOD_DURATIONS[period]
    stride = PERIOD_DURATIONS[period] / INTERVAL_COUNT
    # Counting from just after `start` puts a reading at `end` in the last interval, and not in one of its own.
    origin = start + timedelta(microseconds=1)
    interval_start = Func(Value(stride), "at", Value(origin), function="date_bin", output_field=DateTimeField())
    rows = (
        metric.readings.filter(at__range=(origin, end))
        .values(start=interval_start)
        .annotate(min_value=Min("value"), mean=Avg("value"), max_value=Max("value"), reading_count=Count("*"))
        .order_by("start")
    )
    return MetricHistory(start, end, int(stride.total_seconds()), [HistoryInterval(**row) for row in rows])

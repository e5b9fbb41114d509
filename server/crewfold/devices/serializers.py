from datetime import datetime, timedelta
from typing import Any

from django.utils.timezone import now
from rest_framework import serializers

from crewfold.core.fields import DateTimeField, FloatField, validate_year
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.devices.history import HistoryPeriod
from crewfold.devices.models import Device, DeviceReading

MAX_BATCH_SIZE = 1000
MAX_MAGNITUDE = 1e15
MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_STALE_MINUTES = 7 * 24 * 60


class MetricNameField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        message = "Use up to 40 lower-case letters, digits and underscores, starting with a letter."
        super().__init__(r"^[a-z][a-z0-9_]{0,39}$", error_messages={"invalid": message}, **kwargs)


class MeasurementField(FloatField):
    default_error_messages = {"invalid": "Enter a finite number."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_MAGNITUDE, max_value=MAX_MAGNITUDE, **kwargs)


def validate_not_future(value: datetime) -> None:
    # A reading from the future would stay the latest one until its time came.
    if value > now() + MAX_CLOCK_SKEW:
        raise serializers.ValidationError("This time is in the future. Check the device's clock.", code="rule")


class NewReadingSerializer(Serializer):
    metric = MetricNameField()
    value = MeasurementField()
    at = DateTimeField(validators=[validate_year, validate_not_future])


class ReadingListSerializer(serializers.ListSerializer[Any]):
    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, list) and len(data) > MAX_BATCH_SIZE:
            message = f"Send at most {MAX_BATCH_SIZE} readings in a batch. This one has {len(data)}."
            raise serializers.ValidationError([message], code="max_length")
        return super().to_internal_value(data)


class ReadingBatchSerializer(Serializer):
    readings = ReadingListSerializer(child=NewReadingSerializer())


class ReadingBatchResultSerializer(Serializer):
    stored_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()


class DeviceReadingSerializer(ModelSerializer[DeviceReading]):
    device_id = serializers.UUIDField(source="metric.device_id")
    metric = serializers.CharField(source="metric.name")

    class Meta:
        model = DeviceReading
        fields = ["device_id", "metric", "value", "at"]


class MetricQuerySerializer(Serializer):
    metric = MetricNameField()


class HistoryQuerySerializer(MetricQuerySerializer):
    period = serializers.ChoiceField(HistoryPeriod.choices, default=HistoryPeriod.DAY)


class HistoryIntervalSerializer(Serializer):
    start = serializers.DateTimeField()
    min_value = serializers.FloatField()
    mean = serializers.FloatField()
    max_value = serializers.FloatField()
    reading_count = serializers.IntegerField()


class MetricHistorySerializer(Serializer):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    interval_seconds = serializers.IntegerField()
    intervals = HistoryIntervalSerializer(many=True, help_text="Oldest first. One without readings is left out.")


class ThresholdsSerializer(MetricQuerySerializer):
    unit = serializers.CharField(max_length=12, allow_blank=True, required=False)
    min_value = MeasurementField(allow_null=True, required=False)
    max_value = MeasurementField(allow_null=True, required=False)


class DeviceChangeSerializer(ModelSerializer[Device]):
    id = serializers.UUIDField(required=False)
    stale_after_minutes = serializers.IntegerField(min_value=1, max_value=MAX_STALE_MINUTES, required=False)

    class Meta:
        model = Device
        fields = ["id", "name", "location", "stale_after_minutes"]


class LatestReadingSerializer(Serializer):
    metric = serializers.CharField()
    unit = serializers.CharField()
    min_value = serializers.FloatField(allow_null=True)
    max_value = serializers.FloatField(allow_null=True)
    value = serializers.FloatField(allow_null=True)
    at = serializers.DateTimeField(allow_null=True)
    is_alerting = serializers.BooleanField()
    is_stale = serializers.BooleanField()
    sparkline = serializers.ListField(
        child=serializers.FloatField(allow_null=True), help_text="The means of the last 24 hours, oldest first."
    )


class DeviceSerializer(Serializer):
    """Documents what `describe_devices` builds."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    location = serializers.CharField()
    stale_after_minutes = serializers.IntegerField()
    is_revoked = serializers.BooleanField()
    metrics = LatestReadingSerializer(many=True)


class DeviceWithKeySerializer(DeviceSerializer):
    key = serializers.CharField(allow_null=True, help_text="Null when a registration is repeated.")

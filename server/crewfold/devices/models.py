from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from crewfold.bundles.models import BundleItem
from crewfold.organisations.models import OrganisationRecord


class Device(OrganisationRecord):
    name = models.CharField(max_length=80)
    location = models.CharField(max_length=120, blank=True)
    # SHA-256 of the key. Null once the key is revoked.
    key_hash = models.CharField(max_length=64, null=True, unique=True)
    stale_after_minutes = models.PositiveIntegerField(default=15)

    class Meta:
        indexes = [models.Index(fields=["organisation", "name", "id"])]

    def __str__(self) -> str:
        return self.name

    @property
    def is_revoked(self) -> bool:
        return self.key_hash is None


class DeviceMetric(models.Model):
    """One quantity that a device measures. It holds all that the hub shows, so the hub reads no readings."""

    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="metrics", db_index=False)
    name = models.CharField(max_length=40)
    unit = models.CharField(max_length=12, blank=True)
    min_value = models.FloatField(null=True)
    max_value = models.FloatField(null=True)
    latest_value = models.FloatField(null=True)
    latest_at = models.DateTimeField(null=True)
    # Whether the latest reading broke the thresholds that applied when it arrived.
    is_alerting = models.BooleanField(default=False)
    # The job that the last crossing opened.
    job = models.ForeignKey(BundleItem, null=True, on_delete=models.SET_NULL, related_name="+")
    # One element for each of the 24 clock hours that end with the hour of latest_at.
    hourly_sums = ArrayField(models.FloatField(), default=list)
    hourly_counts = ArrayField(models.IntegerField(), default=list)
    hourly_means = models.JSONField(default=list)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="device_metric_name_unique", fields=["device", "name"]),
            models.CheckConstraint(name="device_metric_thresholds_ordered", condition=Q(min_value__lte=F("max_value"))),
        ]

    def __str__(self) -> str:
        return self.name

    def is_out_of_range(self, value: float) -> bool:
        is_below = self.min_value is not None and value < self.min_value
        return is_below or (self.max_value is not None and value > self.max_value)


class DeviceReading(models.Model):
    metric = models.ForeignKey(DeviceMetric, on_delete=models.CASCADE, related_name="readings", db_index=False)
    at = models.DateTimeField()
    value = models.FloatField()

    class Meta:
        constraints = [models.UniqueConstraint(name="device_reading_unique", fields=["metric", "at"])]

    def __str__(self) -> str:
        return f"{self.value} at {self.at}"

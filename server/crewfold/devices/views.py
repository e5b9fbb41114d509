from typing import Any, cast
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.pagination import KeysetPagination
from crewfold.devices.access import DEVICE_ADMINS, DEVICE_USERS
from crewfold.devices.history import build_metric_history
from crewfold.devices.keys import DeviceKeyAuthentication
from crewfold.devices.models import Device, DeviceReading
from crewfold.devices.selectors import describe_devices
from crewfold.devices.serializers import (
    DeviceChangeSerializer,
    DeviceReadingSerializer,
    DeviceSerializer,
    DeviceWithKeySerializer,
    HistoryQuerySerializer,
    MetricHistorySerializer,
    MetricQuerySerializer,
    ReadingBatchResultSerializer,
    ReadingBatchSerializer,
    ThresholdsSerializer,
)
from crewfold.devices.services.devices import register_device, replace_key, revoke_key, set_thresholds
from crewfold.devices.services.ingestion import ingest_readings
from crewfold.organisations.access import PUBLIC
from crewfold.organisations.viewsets import CreateMixin, ListMixin, RetrieveMixin, ScopedViewSet, UpdateMixin, Values


class DevicePagination(KeysetPagination):
    page_size = 200


@extend_schema_view(create=extend_schema(responses={201: DeviceWithKeySerializer}))
class DeviceViewSet(ListMixin[Device], RetrieveMixin[Device], CreateMixin[Device], UpdateMixin[Device]):
    queryset = Device.objects.order_by("name")
    serializer_class = DeviceSerializer
    input_serializers = {
        "create": DeviceChangeSerializer,
        "partial_update": DeviceChangeSerializer,
        "set_device_thresholds": ThresholdsSerializer,
    }
    pagination_class = DevicePagination
    search_fields = ["name", "location"]
    access = {
        **dict.fromkeys(["list", "retrieve", "set_device_thresholds"], DEVICE_USERS),
        **dict.fromkeys(["list_device_readings", "get_metric_history"], DEVICE_USERS),
        **dict.fromkeys(["create", "partial_update", "replace_device_key", "revoke_device_key"], DEVICE_ADMINS),
    }
    new_key: str | None = None

    def build_page_response(self, queryset: QuerySet[Device]) -> Response:
        return self.get_paginated_response(describe_devices(self.paginate_queryset(queryset) or []))

    def build_response(self, instance: Any, *, status_code: int = status.HTTP_200_OK) -> Response:
        return Response(describe_devices([instance])[0], status=status_code)

    def build_key_response(self, device: Device, key: str | None, *, status_code: int) -> Response:
        body = {**describe_devices([device])[0], "key": key}
        return Response(body, status=status_code)

    def create_record(self, values: Values) -> Device:
        device, self.new_key = register_device(actor=self.actor, **values)
        return device

    def build_created_response(self, record: Device) -> Response:
        return self.build_key_response(record, self.new_key, status_code=status.HTTP_201_CREATED)

    @extend_schema(responses=DeviceWithKeySerializer)
    @action(detail=True, methods=["post"], url_path="key")
    def replace_device_key(self, request: Request, pk: UUID) -> Response:
        """Issues a new key. The previous one stops working."""
        device = self.get_object()
        key = replace_key(actor=self.actor, device=device)
        return self.build_key_response(device, key, status_code=status.HTTP_200_OK)

    @action(detail=True, methods=["post"], url_path="revoke")
    def revoke_device_key(self, request: Request, pk: UUID) -> Response:
        device = self.get_object()
        revoke_key(actor=self.actor, device=device)
        return self.build_response(device)

    @action(detail=True, methods=["post"], url_path="thresholds")
    def set_device_thresholds(self, request: Request, pk: UUID) -> Response:
        """Replaces the unit and both thresholds of one metric."""
        device = self.get_object()
        set_thresholds(device=device, **self.validate_body())
        return self.build_response(device)

    @extend_schema(parameters=[MetricQuerySerializer], responses=DeviceReadingSerializer(many=True), filters=False)
    @action(detail=True, url_path="readings")
    def list_device_readings(self, request: Request, pk: UUID) -> Response:
        """One metric's readings, newest first."""
        metric = self.get_object().metrics.get(name=self.validate_query(MetricQuerySerializer)["metric"])
        page = self.paginate_queryset(cast("QuerySet[Any]", metric.readings.order_by("-at")))
        return self.get_paginated_response(DeviceReadingSerializer(page, many=True).data)

    @extend_schema(parameters=[HistoryQuerySerializer], responses=MetricHistorySerializer)
    @action(detail=True, url_path="history")
    def get_metric_history(self, request: Request, pk: UUID) -> Response:
        """One metric's lowest, mean and highest value in each of 60 intervals that end now."""
        device, query = self.get_object(), self.validate_query(HistoryQuerySerializer)
        history = build_metric_history(device.metrics.get(name=query["metric"]), query["period"])
        return Response(MetricHistorySerializer(history).data)


class IngestionViewSet(ScopedViewSet[DeviceReading]):
    queryset = DeviceReading.objects.all()
    serializer_class = ReadingBatchResultSerializer
    input_serializers = {"create": ReadingBatchSerializer}
    authentication_classes = [DeviceKeyAuthentication]
    # No user signs in here: the authentication class refuses a request without a valid device key.
    access = {"create": PUBLIC}

    @extend_schema(operation_id="ingestDeviceReadings", responses={200: ReadingBatchResultSerializer})
    def create(self, request: Request) -> Response:
        readings = self.validate_body()["readings"]
        stored_count = ingest_readings(device=cast("Device", request.auth), readings=readings)
        return self.build_response({"stored_count": stored_count, "duplicate_count": len(readings) - stored_count})

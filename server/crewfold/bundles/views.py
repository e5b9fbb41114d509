from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, prefetch_related_objects
from django.http import Http404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.bundles.access import BUNDLE_ACCESS, check_bundle_enabled
from crewfold.bundles.filters import BundleItemFilterSet
from crewfold.bundles.kinds.registry import BUNDLES, KINDS
from crewfold.bundles.models import BundleItem
from crewfold.bundles.queries import build_references_prefetch
from crewfold.bundles.receipts import render_receipt
from crewfold.bundles.selectors import list_figures, list_kind_counts, measure_progress
from crewfold.bundles.serializers.definitions import BundleQuerySerializer, BundleSerializer, BundleSummarySerializer
from crewfold.bundles.serializers.items import (
    BundleItemChangeSerializer,
    BundleItemSerializer,
    NewBundleItemSerializer,
    validate_data,
)
from crewfold.bundles.services.items import create_item, delete_item, update_item
from crewfold.organisations.documents import PrintableDocumentSerializer
from crewfold.organisations.viewsets import (
    CreateMixin,
    DestroyMixin,
    ListMixin,
    RetrieveMixin,
    ScopedViewSet,
    UpdateMixin,
    Values,
)


class BundleViewSet(ScopedViewSet[BundleItem]):
    queryset = BundleItem.objects.all()
    serializer_class = BundleSerializer
    lookup_value_converter = "slug"
    access = {"retrieve": BUNDLE_ACCESS}

    @extend_schema(operation_id="getBundle", parameters=[OpenApiParameter("id", str, OpenApiParameter.PATH)])
    def retrieve(self, request: Request, pk: str) -> Response:
        """The bundle's kinds and their fields."""
        if pk not in BUNDLES:
            raise Http404
        check_bundle_enabled(self.organisation, pk)
        return self.build_response(BUNDLES[pk])


class BundleItemViewSet(
    ListMixin[BundleItem],
    RetrieveMixin[BundleItem],
    CreateMixin[BundleItem],
    UpdateMixin[BundleItem],
    DestroyMixin[BundleItem],
):
    queryset = BundleItem.objects.order_by("-created_at")
    serializer_class = BundleItemSerializer
    input_serializers = {"create": NewBundleItemSerializer, "partial_update": BundleItemChangeSerializer}
    filterset_class = BundleItemFilterSet
    search_fields = ["title", "code", "references__target__title", "references__project__name"]
    access = dict.fromkeys(
        ["list", "retrieve", "create", "partial_update", "destroy", "get_bundle_summary", "get_bundle_item_receipt"],
        BUNDLE_ACCESS,
    )

    def restrict_queryset(self, queryset: QuerySet[BundleItem]) -> QuerySet[BundleItem]:
        # By id, an item of a disabled bundle is found and then refused, so that it answers 403 and not 404.
        return queryset.filter(bundle__in=self.organisation.enabled_modules) if self.action == "list" else queryset

    def get_object(self) -> BundleItem:
        item = super().get_object()
        check_bundle_enabled(self.organisation, item.bundle)
        return item

    def serialize_items(self, items: Sequence[BundleItem]) -> Any:
        prefetch_related_objects(items, build_references_prefetch())
        context = {"today": self.organisation.get_today(), "progress": measure_progress(items)}
        return BundleItemSerializer(items, many=True, context=context).data

    def build_page_response(self, queryset: QuerySet[BundleItem]) -> Response:
        return self.get_paginated_response(self.serialize_items(self.paginate_queryset(queryset) or []))

    def build_response(self, instance: Any, *, status_code: int = status.HTTP_200_OK) -> Response:
        check_bundle_enabled(self.organisation, instance.bundle)
        return Response(self.serialize_items([instance])[0], status=status_code)

    def create_record(self, values: Values) -> BundleItem:
        check_bundle_enabled(self.organisation, values["bundle"])
        data = validate_data(KINDS[values["kind"]], values.pop("data", {}), self.get_serializer_context())
        return create_item(actor=self.actor, data=data, **values)

    def update_record(self, record: BundleItem, values: Values) -> None:
        data = validate_data(KINDS[record.kind], values.pop("data", {}), self.get_serializer_context())
        update_item(actor=self.actor, item=record, data=data, **values)

    def delete_record(self, record: BundleItem) -> None:
        delete_item(record)

    @extend_schema(parameters=[BundleQuerySerializer], responses=BundleSummarySerializer)
    @action(detail=False, url_path="summary")
    def get_bundle_summary(self, request: Request) -> Response:
        bundle = BUNDLES[self.validate_query(BundleQuerySerializer)["bundle"]]
        check_bundle_enabled(self.organisation, bundle.key)
        figures, counts = list_figures(self.organisation, bundle), list_kind_counts(self.organisation, bundle)
        return Response(BundleSummarySerializer({"figures": figures, "counts": counts}).data)

    @extend_schema(responses=PrintableDocumentSerializer)
    @action(detail=True, url_path="receipt")
    def get_bundle_item_receipt(self, request: Request, pk: UUID) -> Response:
        return Response(PrintableDocumentSerializer(render_receipt(self.organisation, self.get_object())).data)

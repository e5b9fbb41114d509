from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpResponse
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.filters import FilterSet
from crewfold.core.tables import (
    TABLE_DOWNLOAD_SCHEMA,
    ImportReportSerializer,
    ImportUploadSerializer,
    build_table_response,
)
from crewfold.inventory.access import INVENTORY_ACCESS
from crewfold.inventory.models import InventoryItem
from crewfold.inventory.selectors import IS_LOW, IS_OUT, get_inventory_summary
from crewfold.inventory.serializers import (
    InventoryItemSerializer,
    InventorySummarySerializer,
    ItemDetailsSerializer,
    NewItemSerializer,
    StockAdjustmentSerializer,
    StockMovementSerializer,
)
from crewfold.inventory.services.imports import import_items, list_item_columns
from crewfold.inventory.services.items import adjust_stock, create_item, delete_item, update_item
from crewfold.organisations.viewsets import (
    CreateMixin,
    DestroyMixin,
    ListMixin,
    RetrieveMixin,
    ScopedViewSet,
    UpdateMixin,
    Values,
)

STOCK_CONDITIONS = {"low": IS_LOW, "out": IS_OUT}


class InventoryFilterSet(FilterSet):
    barcode = filters.CharFilter()
    stock = filters.ChoiceFilter(choices=[(name, name) for name in STOCK_CONDITIONS], method="filter_stock")

    def filter_stock(self, items: QuerySet[InventoryItem], name: str, value: str) -> QuerySet[InventoryItem]:
        return items.filter(STOCK_CONDITIONS[value])


class InventoryViewSet(
    ListMixin[InventoryItem],
    RetrieveMixin[InventoryItem],
    CreateMixin[InventoryItem],
    UpdateMixin[InventoryItem],
    DestroyMixin[InventoryItem],
):
    queryset = InventoryItem.objects.order_by("name")
    serializer_class = InventoryItemSerializer
    input_serializers = {
        "create": NewItemSerializer,
        "partial_update": ItemDetailsSerializer,
        "adjust": StockAdjustmentSerializer,
    }
    filterset_class = InventoryFilterSet
    search_fields = ["search_text", "=barcode"]
    access = {
        **dict.fromkeys(["list", "retrieve", "create", "partial_update", "destroy", "adjust"], INVENTORY_ACCESS),
        **dict.fromkeys(["get_inventory_summary", "list_stock_movements"], INVENTORY_ACCESS),
    }

    def create_record(self, values: Values) -> InventoryItem:
        return create_item(actor=self.actor, **values)

    def update_record(self, record: InventoryItem, values: Values) -> None:
        update_item(actor=self.actor, item=record, **values)

    def delete_record(self, record: InventoryItem) -> None:
        delete_item(actor=self.actor, item=record)

    @action(["POST"], detail=True)
    def adjust(self, request: Request, pk: UUID) -> Response:
        """Add, remove or count stock. A repeat with the same `id` changes nothing."""
        item = self.get_object()
        values = self.validate_body()
        client_id = values.pop("id", None)
        with transaction.atomic():
            if not client_id or self.claim_client_id(client_id):
                adjust_stock(actor=self.actor, item=item, **values)
        return self.build_response(item)

    @extend_schema(responses=StockMovementSerializer(many=True), filters=False)
    @action(["GET"], detail=True, url_path="movements", serializer_class=StockMovementSerializer)
    def list_stock_movements(self, request: Request, pk: UUID) -> Response:
        return self.build_page_response(
            self.get_object().movements.select_related("actor__employee").order_by("-sequence")
        )

    @action(["GET"], detail=False, url_path="summary", serializer_class=InventorySummarySerializer)
    def get_inventory_summary(self, request: Request) -> Response:
        return self.build_response(get_inventory_summary(self.organisation))


class InventoryFileViewSet(ScopedViewSet[InventoryItem]):
    queryset = InventoryItem.objects.order_by("name")
    serializer_class = ImportReportSerializer
    input_serializers = {"import_inventory": ImportUploadSerializer}
    access = dict.fromkeys(["import_inventory", "export_inventory"], INVENTORY_ACCESS)

    @action(["POST"], detail=False, url_path="imports/inventory", parser_classes=[MultiPartParser])
    def import_inventory(self, request: Request) -> Response:
        return self.build_response(import_items(actor=self.actor, **self.validate_body()))

    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    @action(["GET"], detail=False, url_path="exports/inventory")
    def export_inventory(self, request: Request) -> HttpResponse:
        """Every item, in the columns that the import reads."""
        columns = list_item_columns(self.organisation.currency)
        rows = self.get_queryset().values_list(*(column.key for column in columns))
        return build_table_response(request, name="inventory", titles=[column.title for column in columns], rows=rows)

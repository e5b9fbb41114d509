from uuid import UUID

from django.db.models import Prefetch
from django_filters import rest_framework as filters
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.filters import FilterSet
from crewfold.estimations.access import ESTIMATORS
from crewfold.estimations.documents import get_estimation_document
from crewfold.estimations.models import Estimation, EstimationLine, EstimationStatus
from crewfold.estimations.serializers import (
    EstimationChangeSerializer,
    EstimationLineSerializer,
    EstimationSerializer,
    NewEstimationSerializer,
)
from crewfold.estimations.services import create_estimation, delete_estimation, mark_estimation_sent, update_estimation
from crewfold.organisations.documents import PrintableDocumentSerializer
from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, ListMixin, RetrieveMixin, UpdateMixin, Values


class EstimationFilterSet(FilterSet):
    task_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=EstimationStatus.choices)


class EstimationViewSet(
    ListMixin[Estimation],
    RetrieveMixin[Estimation],
    CreateMixin[Estimation],
    UpdateMixin[Estimation],
    DestroyMixin[Estimation],
):
    queryset = (
        Estimation.objects.select_related("task__project", "author")
        .prefetch_related(
            Prefetch("lines", EstimationLine.objects.only("estimation", *EstimationLineSerializer.Meta.fields))
        )
        .defer("sent_html")
        .order_by("-number")
    )
    serializer_class = EstimationSerializer
    input_serializers = {"create": NewEstimationSerializer, "partial_update": EstimationChangeSerializer}
    filterset_class = EstimationFilterSet
    search_fields = ["task__title", "task__project__name", "task__project__customer"]
    access = dict.fromkeys(
        ["list", "retrieve", "create", "partial_update", "destroy", "send", "get_estimation_document"],
        ESTIMATORS,
    )

    def create_record(self, values: Values) -> Estimation:
        return create_estimation(actor=self.actor, **values)

    def update_record(self, record: Estimation, values: Values) -> None:
        update_estimation(estimation=record, **values)

    def delete_record(self, record: Estimation) -> None:
        delete_estimation(record)

    @action(methods=["post"], detail=True)
    def send(self, request: Request, pk: UUID) -> Response:
        """Record that the user shared the document with the customer. The estimation becomes read-only."""
        mark_estimation_sent(self.get_object())
        return self.build_response(self.get_object())

    @action(detail=True, url_path="document", serializer_class=PrintableDocumentSerializer)
    def get_estimation_document(self, request: Request, pk: UUID) -> Response:
        return self.build_response(get_estimation_document(self.get_object()))

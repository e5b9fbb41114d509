from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.filters import FilterSet
from crewfold.crm import serializers, services
from crewfold.crm.access import SALES_TEAM
from crewfold.crm.models import Lead, LeadStatus, Opportunity, Stage
from crewfold.crm.selectors import count_leads, summarise_pipeline
from crewfold.organisations.viewsets import CreateMixin, ListMixin, RetrieveMixin, SerializerClass, UpdateMixin, Values


class LeadFilterSet(FilterSet):
    status = filters.ChoiceFilter(choices=LeadStatus.choices)


class LeadViewSet(ListMixin[Lead], RetrieveMixin[Lead], CreateMixin[Lead], UpdateMixin[Lead]):
    queryset = Lead.objects.annotate(opportunity_id=F("opportunity__id")).order_by("-created_at")
    serializer_class = serializers.LeadSerializer
    input_serializers = {
        "create": serializers.LeadInputSerializer,
        "partial_update": serializers.LeadInputSerializer,
        "convert": serializers.ConversionSerializer,
    }
    filterset_class = LeadFilterSet
    search_fields = ["name", "contact_name", "contact_phone", "source"]
    access = dict.fromkeys(["list", "retrieve", "count_leads", *input_serializers], SALES_TEAM)

    def create_record(self, values: Values) -> Lead:
        services.publish_crm_change(self.organisation.id)
        return super().create_record(values)

    def update_record(self, record: Lead, values: Values) -> None:
        if "status" in values:
            services.check_lead_not_converted(self.get_locked_object())
        super().update_record(record, values)
        services.publish_crm_change(self.organisation.id)

    @extend_schema(responses={201: serializers.OpportunityDetailSerializer})
    @action(["post"], detail=True, serializer_class=serializers.OpportunityDetailSerializer)
    def convert(self, request: Request, pk: UUID) -> Response:
        with transaction.atomic():
            opportunity = services.convert_lead(actor=self.actor, lead=self.get_locked_object(), **self.validate_body())
        return self.build_response(opportunity, status_code=status.HTTP_201_CREATED)

    @action(["get"], detail=False, url_path="counts", serializer_class=serializers.LeadCountsSerializer)
    def count_leads(self, request: Request) -> Response:
        return self.build_response(count_leads(self.organisation))


class OpportunityFilterSet(FilterSet):
    stage = filters.ChoiceFilter(choices=Stage.choices)


class OpportunityViewSet(ListMixin[Opportunity], RetrieveMixin[Opportunity], CreateMixin[Opportunity]):
    queryset = Opportunity.objects.select_related("lead").order_by("-stage_changed_at")
    serializer_class = serializers.OpportunityDetailSerializer
    input_serializers = {
        "create": serializers.NewOpportunitySerializer,
        "partial_update": serializers.OpportunityChangeSerializer,
    }
    filterset_class = OpportunityFilterSet
    search_fields = ["lead__name", "title"]
    access = dict.fromkeys(["list", "retrieve", "get_pipeline", "list_stage_changes", *input_serializers], SALES_TEAM)

    def get_serializer_class(self) -> SerializerClass:
        return serializers.OpportunitySerializer if self.action == "list" else super().get_serializer_class()

    def restrict_queryset(self, queryset: QuerySet[Opportunity]) -> QuerySet[Opportunity]:
        is_list = self.action == "list"
        return queryset.only("title", "value", "stage", "stage_changed_at", "lead__name") if is_list else queryset

    def create_record(self, values: Values) -> Opportunity:
        leads = Lead.objects.filter(organisation=self.organisation).select_for_update(no_key=True)
        lead = leads.get(id=values.pop("lead_id"))
        opportunity = services.convert_lead(actor=self.actor, lead=lead, id=values.pop("id"))
        services.update_opportunity(actor=self.actor, opportunity=opportunity, **values)
        return opportunity

    def partial_update(self, request: Request, pk: UUID) -> Response:
        with transaction.atomic():
            opportunity = self.get_locked_object()
            services.update_opportunity(actor=self.actor, opportunity=opportunity, **self.validate_body())
        return self.build_response(opportunity)

    @action(["get"], detail=False, url_path="pipeline", serializer_class=serializers.PipelineSerializer)
    def get_pipeline(self, request: Request) -> Response:
        return self.build_response({"stages": summarise_pipeline(self.organisation)})

    @extend_schema(responses=serializers.StageChangeSerializer(many=True), filters=False)
    @action(["get"], detail=True, url_path="history", serializer_class=serializers.StageChangeSerializer)
    def list_stage_changes(self, request: Request, pk: UUID) -> Response:
        return self.build_page_response(self.get_object().stage_changes.select_related("changed_by"))

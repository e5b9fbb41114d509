from django.db import transaction
from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.filters import FilterSet
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, ListMixin, RetrieveMixin, UpdateMixin, Values
from crewfold.timesheets.models import TimesheetEntry
from crewfold.timesheets.selectors import annotate_employee_hours, filter_visible_entries, get_team, list_suggested_work
from crewfold.timesheets.serializers import (
    GroupTimesheetResultSerializer,
    GroupTimesheetSerializer,
    TeamMemberHoursSerializer,
    TeamQuerySerializer,
    TimesheetEntryInputSerializer,
    TimesheetEntrySerializer,
    WorkSerializer,
)
from crewfold.timesheets.services.entries import delete_entry, log_group_hours, log_hours, update_entry

TIMESHEET_USERS = Access(modules=[Module.TIMESHEETS])
TEAM_MANAGERS = Access(roles=[Role.MANAGER], modules=[Module.TIMESHEETS])


class TimesheetEntryFilterSet(FilterSet):
    employee_id = filters.UUIDFilter()
    project_id = filters.UUIDFilter()
    task_id = filters.UUIDFilter()
    from_ = filters.DateFilter(field_name="date", lookup_expr="gte")
    to = filters.DateFilter(field_name="date", lookup_expr="lte")


class TimesheetEntryViewSet(
    ListMixin[TimesheetEntry],
    RetrieveMixin[TimesheetEntry],
    CreateMixin[TimesheetEntry],
    UpdateMixin[TimesheetEntry],
    DestroyMixin[TimesheetEntry],
):
    queryset = TimesheetEntry.objects.select_related("project", "task").order_by("-date", "-created_at")
    serializer_class = TimesheetEntrySerializer
    input_serializers = {
        "create": TimesheetEntryInputSerializer,
        "partial_update": TimesheetEntryInputSerializer,
        "create_group_timesheet": GroupTimesheetSerializer,
    }
    filterset_class = TimesheetEntryFilterSet
    access = {
        **dict.fromkeys(["list", "retrieve", "create", "partial_update", "destroy"], TIMESHEET_USERS),
        "list_suggested_work": TIMESHEET_USERS,
        "create_group_timesheet": TEAM_MANAGERS,
        "list_team_hours": TEAM_MANAGERS,
    }

    def restrict_queryset(self, queryset: QuerySet[TimesheetEntry]) -> QuerySet[TimesheetEntry]:
        return filter_visible_entries(queryset, actor=self.actor)

    def create_record(self, values: Values) -> TimesheetEntry:
        return log_hours(actor=self.actor, **values)

    def update_record(self, record: TimesheetEntry, values: Values) -> None:
        update_entry(actor=self.actor, entry=record, **values)

    def delete_record(self, record: TimesheetEntry) -> None:
        delete_entry(record)

    @extend_schema(responses={201: GroupTimesheetResultSerializer})
    @action(methods=["post"], detail=False, url_path="group")
    def create_group_timesheet(self, request: Request) -> Response:
        values = self.validate_body()
        client_id = values.pop("id", None)
        with transaction.atomic():
            if client_id is None or self.claim_client_id(client_id):
                log_group_hours(actor=self.actor, **values)
        result = GroupTimesheetResultSerializer({"entry_count": len(values["entries"])})
        return Response(result.data, status=status.HTTP_201_CREATED)

    @extend_schema(parameters=[TeamQuerySerializer], responses=TeamMemberHoursSerializer(many=True), filters=False)
    @action(detail=False, url_path="team", serializer_class=TeamMemberHoursSerializer)
    def list_team_hours(self, request: Request) -> Response:
        query = self.validate_query(TeamQuerySerializer)
        team = annotate_employee_hours(get_team(self.actor), start_date=query["from_"], end_date=query["to"])
        return self.build_page_response(team.order_by("department", "name"))

    @extend_schema(responses=WorkSerializer(many=True), filters=False)
    @action(detail=False, url_path="suggestions", serializer_class=WorkSerializer)
    def list_suggested_work(self, request: Request) -> Response:
        return self.get_paginated_response(self.get_serializer(list_suggested_work(self.actor), many=True).data)

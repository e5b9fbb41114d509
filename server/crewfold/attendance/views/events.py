from django.db.models import QuerySet
from django_filters import rest_framework as filters
from rest_framework.response import Response

from crewfold.attendance.models import AttendanceEvent, EventStatus
from crewfold.attendance.serializers.events import (
    AttendanceEventSerializer,
    NewAttendanceEventSerializer,
)
from crewfold.attendance.services.events import record_attendance_event
from crewfold.core.errors import RuleError
from crewfold.core.filters import FilterSet
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module
from crewfold.organisations.viewsets import CreateMixin, ListMixin, RetrieveMixin, Values
from crewfold.people.selectors import build_visibility_condition


class AttendanceEventFilterSet(FilterSet):
    employee_id = filters.UUIDFilter(help_text="Defaults to the caller.")
    status = filters.ChoiceFilter(choices=EventStatus.choices)
    from_ = filters.DateFilter("shift_date", "gte")
    to = filters.DateFilter("shift_date", "lte")


class AttendanceEventViewSet(ListMixin[AttendanceEvent], RetrieveMixin[AttendanceEvent], CreateMixin[AttendanceEvent]):
    queryset = AttendanceEvent.objects.order_by("-at")
    serializer_class = AttendanceEventSerializer
    input_serializers = {"create": NewAttendanceEventSerializer}
    filterset_class = AttendanceEventFilterSet
    access = dict.fromkeys(["list", "retrieve", "create"], Access(modules=[Module.ATTENDANCE]))

    def restrict_queryset(self, queryset: QuerySet[AttendanceEvent]) -> QuerySet[AttendanceEvent]:
        if self.action == "list" and not self.request.query_params.get("employeeId"):
            return queryset.filter(employee_id=self.actor.employee_id)
        return queryset.filter(build_visibility_condition(self.actor))

    def create_record(self, values: Values) -> AttendanceEvent:
        return record_attendance_event(actor=self.actor, **values)

    def build_created_response(self, record: AttendanceEvent) -> Response:
        # The transaction has committed, so the rejected event stays stored.
        if record.status == EventStatus.REJECTED:
            detail = f"attendance event {record.id} was stored as rejected: {record.reason}"
            raise RuleError("attendance_rejected", detail=detail, message=str(record.reason))
        return super().build_created_response(record)

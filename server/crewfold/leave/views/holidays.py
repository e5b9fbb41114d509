from django_filters import rest_framework as filters
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.filters import FilterSet
from crewfold.leave.serializers import HolidaySerializer, WorkingCalendarSerializer
from crewfold.leave.services.holidays import create_holiday, delete_holiday, update_holiday
from crewfold.organisations.access import SIGNED_IN, Access
from crewfold.organisations.models import Holiday, Module, Role
from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, ListMixin, ScopedViewSet, UpdateMixin, Values
from crewfold.people.selectors import get_working_days


class HolidayFilterSet(FilterSet):
    from_ = filters.DateFilter("date", "gte")
    to = filters.DateFilter("date", "lte")


class HolidayViewSet(ListMixin[Holiday], CreateMixin[Holiday], UpdateMixin[Holiday], DestroyMixin[Holiday]):
    queryset = Holiday.objects.order_by("date")
    serializer_class = HolidaySerializer
    input_serializers = {"create": HolidaySerializer, "partial_update": HolidaySerializer}
    filterset_class = HolidayFilterSet
    access = {"list": SIGNED_IN, **dict.fromkeys(["create", "partial_update", "destroy"], Access(roles=[Role.HR]))}

    def create_record(self, values: Values) -> Holiday:
        return create_holiday(actor=self.actor, **values)

    def update_record(self, record: Holiday, values: Values) -> None:
        update_holiday(actor=self.actor, holiday=record, **values)

    def delete_record(self, record: Holiday) -> None:
        delete_holiday(actor=self.actor, holiday=record)


class WorkingCalendarViewSet(ScopedViewSet[Holiday]):
    queryset = Holiday.objects.order_by("date")
    serializer_class = WorkingCalendarSerializer
    access = {"get_working_calendar": Access(modules=[Module.HR])}

    def get_working_calendar(self, request: Request) -> Response:
        """The caller's working week, and the holidays from last year on, for previewing a request's days."""
        working_days = get_working_days(employee=self.actor.employee, organisation=self.organisation)
        holidays = self.get_queryset().filter(date__year__gte=self.organisation.get_today().year - 1)
        return self.build_response({"working_days": working_days, "holidays": holidays})

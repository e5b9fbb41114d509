from django_filters import rest_framework as filters

from crewfold.core.filters import FilterSet
from crewfold.leave.serializers import HolidaySerializer
from crewfold.leave.services.holidays import create_holiday, delete_holiday, update_holiday
from crewfold.organisations.access import SIGNED_IN, Access
from crewfold.organisations.models import Holiday, Role
from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, ListMixin, UpdateMixin, Values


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

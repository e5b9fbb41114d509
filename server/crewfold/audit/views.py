from datetime import timedelta

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view

from crewfold.audit.models import AuditCategory, AuditEntry
from crewfold.audit.serializers import AuditEntrySerializer, AuditPeriodSerializer
from crewfold.core.filters import FilterSet
from crewfold.organisations.access import ADMIN_ONLY
from crewfold.organisations.viewsets import ListMixin


class AuditEntryFilterSet(FilterSet):
    category = filters.ChoiceFilter(choices=AuditCategory.choices)
    subject_id = filters.UUIDFilter()
    actor_employee_id = filters.UUIDFilter(field_name="actor__employee_id")


@extend_schema_view(list=extend_schema(parameters=[AuditPeriodSerializer]))
class AuditEntryViewSet(ListMixin[AuditEntry]):
    queryset = AuditEntry.objects.select_related("actor__employee").order_by("-created_at")
    serializer_class = AuditEntrySerializer
    filterset_class = AuditEntryFilterSet
    search_fields = ["subject", "action"]
    access = {"list": ADMIN_ONLY}

    def restrict_queryset(self, queryset: QuerySet[AuditEntry]) -> QuerySet[AuditEntry]:
        period = self.validate_query(AuditPeriodSerializer)
        if "from_" in period:
            queryset = queryset.filter(created_at__gte=self.organisation.get_day_start(period["from_"]))
        if "to" in period:
            queryset = queryset.filter(created_at__lt=self.organisation.get_day_start(period["to"] + timedelta(days=1)))
        return queryset

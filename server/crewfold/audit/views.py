from django_filters import rest_framework as filters

from crewfold.audit.models import AuditCategory, AuditEntry
from crewfold.audit.serializers import AuditEntrySerializer
from crewfold.core.filters import FilterSet
from crewfold.organisations.access import ADMIN_ONLY
from crewfold.organisations.viewsets import ListMixin


class AuditEntryFilterSet(FilterSet):
    category = filters.ChoiceFilter(choices=AuditCategory.choices)
    subject_id = filters.UUIDFilter()


class AuditEntryViewSet(ListMixin[AuditEntry]):
    queryset = AuditEntry.objects.select_related("actor__employee").order_by("-created_at")
    serializer_class = AuditEntrySerializer
    filterset_class = AuditEntryFilterSet
    search_fields = ["subject", "action"]
    access = {"list": ADMIN_ONLY}

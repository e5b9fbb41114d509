from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from crewfold.bundles.access import check_bundle_enabled
from crewfold.bundles.kinds.registry import KINDS
from crewfold.bundles.models import BUNDLE_CHOICES, BundleItem, ItemStatus, Reference
from crewfold.bundles.queries import build_overdue_condition
from crewfold.core.filters import FilterSet

Items = QuerySet[BundleItem]


class BundleItemFilterSet(FilterSet):
    request: Any

    bundle = filters.ChoiceFilter(choices=BUNDLE_CHOICES, method="filter_bundle")
    kind = filters.CharFilter(method="filter_kind", help_text="Also orders the list as the kind declares.")
    status = filters.ChoiceFilter(choices=ItemStatus.choices)
    is_closed = filters.BooleanFilter(method="filter_closed")
    is_overdue = filters.BooleanFilter(method="filter_overdue")
    linked_to = filters.UUIDFilter(method="filter_linked", help_text="The id of an item or a project in `data`.")

    def filter_bundle(self, items: Items, name: str, bundle: str) -> Items:
        check_bundle_enabled(self.request.user.organisation, bundle)
        return items.filter(bundle=bundle)

    def filter_kind(self, items: Items, name: str, kind: str) -> Items:
        return items.filter(kind=kind).order_by(KINDS[kind].ordering) if kind in KINDS else items.none()

    def filter_closed(self, items: Items, name: str, is_closed: bool) -> Items:
        return items.filter(closed_at__isnull=not is_closed)

    def filter_overdue(self, items: Items, name: str, is_overdue: bool) -> Items:
        overdue_items = items.filter(build_overdue_condition(self.request.user.organisation.get_today()))
        return overdue_items if is_overdue else items.exclude(id__in=overdue_items)

    def filter_linked(self, items: Items, name: str, record_id: UUID) -> Items:
        references = Reference.objects.filter(Q(target=record_id) | Q(project=record_id))
        return items.filter(id__in=references.values("item"))

"""The item queries that kinds' rules, progress bars and figures share."""

from collections.abc import Callable, Collection, Sequence
from datetime import date
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Prefetch, Q, QuerySet
from django.db.models.expressions import Combinable

from crewfold.bundles.definitions import DUE_DATE_KEY
from crewfold.bundles.models import ACTIVE_STATUSES, BundleItem, ItemStatus, Reference
from crewfold.core.queries import build_count_subquery, build_sum_subquery
from crewfold.finance.models import EntrySource, LedgerEntry
from crewfold.organisations.models import Organisation

SubqueryBuilder = Callable[[Organisation], Combinable]


def build_references_prefetch() -> Prefetch[str]:
    references = Reference.objects.select_related("target", "employee", "project", "inventory_item")
    return Prefetch("references", references.order_by("id"))


def build_overdue_condition(today: date) -> Q:
    return Q(status__in=ACTIVE_STATUSES, **{f"data__{DUE_DATE_KEY}__lt": today.isoformat()})


def filter_kind(organisation: Organisation, kind: str) -> QuerySet[BundleItem]:
    return BundleItem.objects.filter(organisation=organisation, kind=kind)


def filter_billed_since(organisation: Organisation, kinds: Sequence[str], first_date: date) -> QuerySet[BundleItem]:
    """Leaves out an item whose sale Finance has reversed. A return's reversal has source `bundle`."""
    reversals = LedgerEntry.objects.filter(reverses=OuterRef("entry"), source=EntrySource.MANUAL)
    items = BundleItem.objects.filter(organisation=organisation, kind__in=kinds)
    return items.filter(~Exists(reversals), closed_at__gte=organisation.get_day_start(first_date))


def filter_active_referrers(target: BundleItem, kind: str) -> QuerySet[BundleItem]:
    return BundleItem.objects.filter(kind=kind, status__in=ACTIVE_STATUSES, references__target=target)


def count_referrers(
    target_ids: Collection[UUID | str], kind: str, statuses: Sequence[ItemStatus] = ACTIVE_STATUSES
) -> dict[UUID | None, int]:
    """Count the items of `kind` that refer to each target. A target without any has no key."""
    references = Reference.objects.filter(target__in=target_ids, item__kind=kind, item__status__in=statuses)
    return dict(references.values_list("target_id").annotate(Count("id")))


def count_items(kind: str, statuses: Sequence[ItemStatus] = ACTIVE_STATUSES) -> SubqueryBuilder:
    return lambda organisation: build_count_subquery(filter_kind(organisation, kind).filter(status__in=statuses))


def count_overdue_items(kind: str) -> SubqueryBuilder:
    return lambda organisation: build_count_subquery(
        filter_kind(organisation, kind).filter(build_overdue_condition(organisation.get_today()))
    )


def count_billed_today(kind: str) -> SubqueryBuilder:
    return lambda organisation: build_count_subquery(
        filter_billed_since(organisation, [kind], organisation.get_today())
    )


def build_totals_subquery(items: QuerySet[BundleItem]) -> Combinable:
    return build_sum_subquery(items, "amount") + build_sum_subquery(items, "tax_amount")


def sum_billed_today(*kinds: str) -> SubqueryBuilder:
    return lambda organisation: build_totals_subquery(
        filter_billed_since(organisation, kinds, organisation.get_today())
    )

from collections.abc import Sequence
from uuid import UUID

from django.db.models import Count, Q

from crewfold.bundles.access import BUNDLE_ACCESS
from crewfold.bundles.definitions import Bundle, Progress
from crewfold.bundles.kinds.registry import BUNDLES, KINDS
from crewfold.bundles.models import ACTIVE_STATUSES, BundleItem, ItemStatus
from crewfold.bundles.queries import build_overdue_condition
from crewfold.core.queries import Figures
from crewfold.organisations.models import Organisation
from crewfold.people.models import User


def measure_progress(items: Sequence[BundleItem]) -> dict[UUID, Progress]:
    """Return the progress of the items whose kind has one, with one query for each such kind."""
    progress: dict[UUID, Progress] = {}
    for kind_key in {item.kind for item in items}:
        if measure_kind := KINDS[kind_key].measure_progress:
            progress.update(measure_kind([item for item in items if item.kind == kind_key]))
    return progress


def list_figures(organisation: Organisation, bundle: Bundle) -> list[dict[str, object]]:
    subqueries = [figure.build_subquery(organisation) for figure in bundle.figures]
    values = Organisation.objects.values_list(*subqueries).get(id=organisation.id)
    return [
        {"label": figure.label, "value": value, "is_money": figure.is_money}
        for figure, value in zip(bundle.figures, values, strict=True)
    ]


def list_kind_counts(organisation: Organisation, bundle: Bundle) -> list[dict[str, object]]:
    """Count each kind's active items. Closed ones grow without limit, and are not counted."""
    items = BundleItem.objects.filter(
        organisation=organisation, kind__in=[kind.key for kind in bundle.kinds], status__in=ACTIVE_STATUSES
    )
    rows = items.values("kind").annotate(
        open_count=Count("id", filter=Q(status=ItemStatus.OPEN)),
        in_progress_count=Count("id", filter=Q(status=ItemStatus.IN_PROGRESS)),
        overdue_count=Count("id", filter=build_overdue_condition(organisation.get_today())),
    )
    return [dict(row) for row in rows.order_by("kind")]


def build_bundle_figures(actor: User) -> Figures:
    if not BUNDLE_ACCESS.allows_user(actor):
        return {}
    return {
        f"{bundle.key}_figure": bundle.figures[0].build_subquery(actor.organisation)
        for bundle in BUNDLES.values()
        if actor.organisation.has_module(bundle.key)
    }

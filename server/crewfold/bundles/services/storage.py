"""Converts between an item's stored `data` and its Python values, and writes the item."""

from uuid import UUID

from django.db.models import prefetch_related_objects

from crewfold.bundles.access import BUNDLE_ACCESS
from crewfold.bundles.definitions import FieldValues, Kind
from crewfold.bundles.models import BundleItem, KindCounter, Reference, ReferencedRecord
from crewfold.bundles.queries import build_references_prefetch
from crewfold.inventory.models import InventoryItem
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Module, Organisation
from crewfold.people.models import Employee
from crewfold.projects.models import Project

REFERENCE_COLUMNS = {BundleItem: "target", Employee: "employee", Project: "project", InventoryItem: "inventory_item"}
MAX_TITLE_LENGTH = 200


def publish_item_change(organisation_id: UUID) -> None:
    publish_stale_paths(["/bundle-items", "/home"], organisation_id=organisation_id, roles=BUNDLE_ACCESS.roles)


def load_values(kind: Kind, item: BundleItem) -> FieldValues:
    prefetch_related_objects([item], build_references_prefetch())
    records = {str(reference.record.id): reference.record for reference in item.references.all()}
    return {
        field.key: field.load_value(item.data[field.key], records) for field in kind.fields if field.key in item.data
    }


def list_referenced_records(kind: Kind, values: FieldValues) -> list[ReferencedRecord]:
    return [record for field in kind.fields if field.key in values for record in field.list_records(values[field.key])]


def assign_number(kind: Kind, item: BundleItem) -> None:
    """Lock the kind's counter until the transaction ends. Lock the items that `item` refers to first."""
    counters = KindCounter.objects.select_for_update(no_key=True)
    counter, _ = counters.get_or_create(organisation_id=item.organisation_id, kind=kind.key)
    counter.last_number += 1
    counter.save(update_fields=["last_number"])
    item.number = counter.last_number
    item.code = f"{kind.code_prefix}-{item.number:04}"


def save_item(kind: Kind, item: BundleItem, values: FieldValues) -> None:
    is_new = item._state.adding
    item.data = {field.key: field.dump_value(values[field.key]) for field in kind.fields if field.key in values}
    item.save(force_insert=is_new)
    if not is_new:
        Reference.objects.filter(item=item).delete()
    Reference.objects.bulk_create(
        Reference(item=item, **{REFERENCE_COLUMNS[type(record)]: record})
        for record in dict.fromkeys(list_referenced_records(kind, values))
    )
    publish_item_change(item.organisation_id)


def open_follow_up(
    *, organisation: Organisation, bundle: Module, kind: Kind, title: str, values: FieldValues
) -> BundleItem:
    """Create an item that the server opens by itself, such as the snag of a failed inspection."""
    item = BundleItem(organisation=organisation, bundle=bundle, kind=kind.key, title=title[:MAX_TITLE_LENGTH])
    assign_number(kind, item)
    save_item(kind, item, values)
    return item

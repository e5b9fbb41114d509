"""Every write to an item: its checks, the effects of closing it and the save share one transaction."""

from decimal import Decimal
from typing import Any

from django.db import transaction
from django.utils.timezone import now

from crewfold.bundles.definitions import FieldValues, ItemChange, Kind, build_field_error
from crewfold.bundles.fields import ChoiceField
from crewfold.bundles.kinds.registry import KINDS
from crewfold.bundles.models import BundleItem, ItemStatus
from crewfold.bundles.services.storage import (
    assign_number,
    list_referenced_records,
    load_values,
    publish_item_change,
    save_item,
)
from crewfold.core.errors import ConflictError, InvalidInputError, RuleError
from crewfold.core.fields import MAX_AMOUNT
from crewfold.finance.double_entry import calculate_tax
from crewfold.people.models import User

EMPTY_VALUES: tuple[object, ...] = (None, "", [])


def lock_editable_item(item: BundleItem) -> None:
    item.refresh_from_db(from_queryset=BundleItem.objects.select_for_update(no_key=True))
    kind = KINDS[item.kind]
    if kind.is_read_only(item):
        raise ConflictError(
            "already_closed",
            detail=f"item {item.id} is closed, and kind {kind.key} has closing effects",
            message=f"{item.code} is already {kind.get_status_label(item.status).lower()}, so it cannot be changed.",
        )


def lock_referenced_items(kind: Kind, values: FieldValues) -> None:
    """Serialise the writes that compete for one room, course or title, and reload what the rules read of it."""
    targets = [record for record in list_referenced_records(kind, values) if isinstance(record, BundleItem)]
    rows = BundleItem.objects.select_for_update(no_key=True).filter(id__in=[target.id for target in targets])
    locked_items = {item.id: item for item in rows.order_by("id")}
    for target in targets:
        if target.id not in locked_items:
            raise BundleItem.DoesNotExist
        target.status, target.data = locked_items[target.id].status, locked_items[target.id].data


def fill_defaults(kind: Kind, values: FieldValues) -> None:
    for field in (field for field in kind.fields if field.key not in values):
        if isinstance(field, ChoiceField) and field.default_choice:
            values[field.key] = field.default_choice
        elif field.default_from and (source := values.get(field.default_from)):
            source_values = load_values(KINDS[source.kind], source)
            if field.key in source_values:
                values[field.key] = source_values[field.key]


def check_required_values(kind: Kind, item: BundleItem, values: FieldValues) -> None:
    empty_fields = [field for field in kind.fields if field.key not in values]
    errors = {f"data.{field.key}": [f"{field.label} is required."] for field in empty_fields if field.is_required}
    if not item.title and not kind.title_from:
        errors["title"] = [f"{kind.title_label} is required."]
    if errors:
        message = " ".join(messages[0] for messages in errors.values())
        raise InvalidInputError("invalid_input", detail=f"missing: {', '.join(errors)}", message=message, fields=errors)
    for field in empty_fields:
        if item.is_closed and field.is_required_to_close:
            detail = f"data.{field.key} is required for status closed"
            raise build_field_error("incomplete", field.key, detail=detail, message=f"Fill in “{field.label}” first.")


def check_changed_values(kind: Kind, previous_values: FieldValues, values: FieldValues) -> None:
    for field in kind.fields:
        value = values.get(field.key)
        if value == previous_values.get(field.key):
            continue
        if field.is_fixed and field.key in previous_values:
            message = f"{field.label} cannot be changed. Add a new {kind.name.lower()} instead."
            raise build_field_error("field_fixed", field.key, detail=f"data.{field.key} is immutable", message=message)
        if value is not None and (refusal := field.find_refusal(value)):
            detail = f"data.{field.key} cannot be {field.dump_value(value)}"
            raise build_field_error("value_refused", field.key, detail=detail, message=refusal)


def apply_charge(kind: Kind, change: ItemChange) -> None:
    if not kind.calculate_charge:
        return
    charge = kind.calculate_charge(change)
    if charge.amount > MAX_AMOUNT:
        detail = f"amount must be at most {MAX_AMOUNT}, got {charge.amount}"
        raise RuleError("out_of_range", detail=detail, message="This amount is too large.")
    tax_rate = change.values.get("taxRate", Decimal(0))
    change.item.amount, change.item.amount_note = charge.amount, charge.note
    change.item.tax_amount = calculate_tax(charge.amount, tax_rate, change.actor.organisation.currency)


def apply_change(*, actor: User, item: BundleItem, previous_values: FieldValues, data: FieldValues) -> None:
    kind = KINDS[item.kind]
    values = {key: value for key, value in {**previous_values, **data}.items() if value not in EMPTY_VALUES}
    item.title = item.title or kind.default_title
    item.closed_at = (item.closed_at or now()) if item.is_closed else None
    lock_referenced_items(kind, values)
    check_changed_values(kind, previous_values, values)
    fill_defaults(kind, values)
    check_required_values(kind, item, values)
    if kind.title_from:
        item.title = values[kind.title_from].title
    if item._state.adding:
        assign_number(kind, item)
    change = ItemChange(actor, item, values)
    if kind.check_rules:
        kind.check_rules(change)
    apply_charge(kind, change)
    if item.is_closed and kind.closing:
        kind.closing.apply(change)
    save_item(kind, item, values)


@transaction.atomic(savepoint=False)
def create_item(*, actor: User, data: FieldValues, **columns: Any) -> BundleItem:
    """`columns` are `bundle` and `kind`, and optionally `id`, `title` and `status`."""
    item = BundleItem(organisation=actor.organisation, **columns)
    apply_change(actor=actor, item=item, previous_values={}, data=data)
    return item


@transaction.atomic(savepoint=False)
def update_item(
    *,
    actor: User,
    item: BundleItem,
    title: str | None = None,
    status: ItemStatus | None = None,
    data: FieldValues | None = None,
) -> None:
    """Keys that `data` leaves out keep their values, and None clears one."""
    lock_editable_item(item)
    previous_values = load_values(KINDS[item.kind], item)
    item.title = item.title if title is None else title
    item.status = status or item.status
    apply_change(actor=actor, item=item, previous_values=previous_values, data=data or {})


@transaction.atomic(savepoint=False)
def delete_item(item: BundleItem) -> None:
    lock_editable_item(item)
    item.delete()
    publish_item_change(item.organisation_id)

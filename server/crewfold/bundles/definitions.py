"""What a bundle and its kinds declare. The app renders every list, detail and form from these."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models.expressions import Combinable

from crewfold.bundles.fields import Field
from crewfold.bundles.models import BundleItem, ItemStatus
from crewfold.core.errors import RuleError
from crewfold.organisations.models import Module, Organisation
from crewfold.people.models import User

# Python values by field key: Decimal, date, a record, a list of ItemLine. An empty field has no key.
FieldValues = dict[str, Any]
# An item with this key in `data` is overdue after that date, until it is closed.
DUE_DATE_KEY = "dueDate"


@dataclass(frozen=True)
class ItemChange:
    """An item as it is about to be saved. The items that it refers to are locked."""

    actor: User
    item: BundleItem
    values: FieldValues


@dataclass(frozen=True)
class Charge:
    # Before tax.
    amount: Decimal
    # How the amount was reached, in the user's words.
    note: str = ""


@dataclass(frozen=True)
class Progress:
    # From 0 to 1.
    fraction: float
    label: str


@dataclass(frozen=True)
class Closing:
    """The effects of closing. They run once, and the item is read-only afterwards."""

    apply: Callable[[ItemChange], None]
    # Tells the user what is about to happen.
    warning: str
    has_receipt: bool = False


@dataclass(frozen=True, kw_only=True)
class Kind:
    key: str
    name: str
    plural_name: str
    # A Material Community icon.
    icon: str
    code_prefix: str
    # The trade's words for open, in progress and closed.
    status_labels: tuple[str, str, str]
    # The buttons that lead to in progress and to closed.
    start_label: str
    close_label: str
    title_label: str
    # The title of an item that is saved without one.
    default_title: str = ""
    # The key of a required item field, whose title this item shows. The form then has no title input.
    title_from: str | None = None
    fields: Sequence[Field]
    ordering: str = "-number"
    # Runs on every save, and raises to refuse it.
    check_rules: Callable[[ItemChange], None] | None = None
    calculate_charge: Callable[[ItemChange], Charge] | None = None
    closing: Closing | None = None
    # Takes a page of items, and uses one query at most.
    measure_progress: Callable[[Sequence[BundleItem]], Mapping[UUID, Progress]] | None = None

    def get_status_label(self, status: str) -> str:
        return self.status_labels[ItemStatus.values.index(status)]

    def is_read_only(self, item: BundleItem) -> bool:
        return item.is_closed and self.closing is not None


@dataclass(frozen=True)
class Figure:
    label: str
    build_subquery: Callable[[Organisation], Combinable]
    is_money: bool = False


@dataclass(frozen=True)
class Bundle:
    key: Module
    kinds: Sequence[Kind]
    # The hub shows them all, and Home's tile the first.
    figures: Sequence[Figure]


def build_field_error(code: str, key: str, *, detail: str, message: str) -> RuleError:
    """Return a refusal that the form shows beside the field `key`."""
    return RuleError(code, detail=detail, message=message, fields={f"data.{key}": [message]})

"""The field types that a kind declares. Each validates its input, and converts its value to and from JSON."""

from collections.abc import Mapping, Sequence
from dataclasses import KW_ONLY, dataclass
from datetime import date, time
from decimal import Decimal
from typing import Any, ClassVar

from django.core.validators import URLValidator
from django.db.models import TextChoices
from rest_framework import serializers

from crewfold.bundles.models import ACTIVE_STATUSES, BundleItem, ItemStatus, ReferencedRecord
from crewfold.core import fields as input_fields
from crewfold.inventory.line_serializers import NewItemLineSerializer
from crewfold.inventory.lines import ItemLine
from crewfold.organisations.fields import ScopedRelatedField
from crewfold.people.models import Employee, EmployeeStatus
from crewfold.projects.models import Project

InputField = serializers.Field[Any, Any, Any, Any]
# By id, as `data` stores it.
Records = Mapping[str, Any]
# Whether a value is required depends on the item's status, so the service checks that.
NULLABLE: dict[str, Any] = {"required": False, "allow_null": True}
MAX_LINKED_ITEM_COUNT = 200


class FieldType(TextChoices):
    TEXT = "text"
    URL = "url"
    NUMBER = "number"
    MONEY = "money"
    DATE = "date"
    TIME = "time"
    CHOICE = "choice"
    EMPLOYEE = "employee"
    PROJECT = "project"
    ITEM = "item"
    ITEMS = "items"
    LINES = "lines"


@dataclass(frozen=True)
class Field:
    type: ClassVar[FieldType]
    # The key in `data`, in camelCase.
    key: str
    label: str
    _: KW_ONLY
    is_required: bool = False
    is_required_to_close: bool = False
    # Shown in the item's list row.
    is_summary: bool = False
    # Cannot change once the item exists.
    is_fixed: bool = False
    # The key of an item field. Left empty, this field takes that item's value for the same key.
    default_from: str | None = None
    hint: str = ""

    def build_input(self) -> InputField:
        raise NotImplementedError

    def dump_value(self, value: Any) -> Any:
        return value

    def load_value(self, stored: Any, records: Records) -> Any:
        return stored

    def list_records(self, value: Any) -> Sequence[ReferencedRecord]:
        return []

    def find_refusal(self, value: Any) -> str | None:
        """Return the user's message if a newly chosen `value` cannot be used."""
        return None


@dataclass(frozen=True, kw_only=True)
class TextField(Field):
    type = FieldType.TEXT
    is_multiline: bool = False
    # The app shows a phone keypad, and dials the value on a tap.
    is_phone: bool = False

    @property
    def max_length(self) -> int:
        return 2000 if self.is_multiline else 200

    def build_input(self) -> InputField:
        return serializers.CharField(max_length=self.max_length, allow_blank=True, **NULLABLE)


@dataclass(frozen=True)
class UrlField(Field):
    type = FieldType.URL
    max_length: ClassVar[int] = 2000

    def build_input(self) -> InputField:
        validator = URLValidator(schemes=["https", "http"], message="Enter a web address that starts with https://")
        return serializers.CharField(max_length=self.max_length, allow_blank=True, validators=[validator], **NULLABLE)


@dataclass(frozen=True)
class MoneyField(Field):
    type = FieldType.MONEY

    def build_input(self) -> InputField:
        return input_fields.MoneyField(**NULLABLE)

    def dump_value(self, value: Decimal) -> float:
        # Exact: the input limits allow at most 15 significant digits.
        return float(value)

    def load_value(self, stored: float, records: Records) -> Decimal:
        return Decimal(str(stored))


@dataclass(frozen=True, kw_only=True)
class NumberField(MoneyField):
    type = FieldType.NUMBER
    min_value: Decimal = Decimal(0)
    max_value: Decimal = Decimal(10**6)
    decimal_places: int = 0
    unit: str = ""

    def build_input(self) -> InputField:
        return input_fields.DecimalField(
            max_digits=None,
            decimal_places=self.decimal_places,
            min_value=self.min_value,
            max_value=self.max_value,
            **NULLABLE,
        )

    def dump_value(self, value: Decimal) -> float:
        return float(value) if self.decimal_places else int(value)


@dataclass(frozen=True, kw_only=True)
class DateField(Field):
    type = FieldType.DATE
    # The form starts with today's date plus this many days.
    default_day_offset: int | None = None

    def build_input(self) -> InputField:
        return input_fields.DateField(**NULLABLE)

    def dump_value(self, value: date) -> str:
        return value.isoformat()

    def load_value(self, stored: str, records: Records) -> date:
        return date.fromisoformat(stored)


@dataclass(frozen=True)
class TimeField(Field):
    type = FieldType.TIME

    def build_input(self) -> InputField:
        return serializers.TimeField(input_formats=["%H:%M"], **NULLABLE)

    def dump_value(self, value: time) -> str:
        return f"{value:%H:%M}"

    def load_value(self, stored: str, records: Records) -> time:
        return time.fromisoformat(stored)


@dataclass(frozen=True, kw_only=True)
class ChoiceField(Field):
    type = FieldType.CHOICE
    # Labels by value.
    choices: Mapping[str, str]
    default_choice: str | None = None

    def build_input(self) -> InputField:
        return serializers.ChoiceField(choices=list(self.choices), **NULLABLE)


@dataclass(frozen=True)
class RecordField(Field):
    def dump_value(self, value: ReferencedRecord) -> Any:
        return str(value.id)

    def load_value(self, stored: Any, records: Records) -> Any:
        return records[stored]

    def list_records(self, value: ReferencedRecord) -> Sequence[ReferencedRecord]:
        return [value]


@dataclass(frozen=True)
class EmployeeField(RecordField):
    type = FieldType.EMPLOYEE

    def build_input(self) -> InputField:
        return ScopedRelatedField(queryset=Employee.objects.exclude(status=EmployeeStatus.CANDIDATE), **NULLABLE)

    def find_refusal(self, value: Employee) -> str | None:
        return None if value.status == EmployeeStatus.ACTIVE else f"{value.name} no longer works here."


@dataclass(frozen=True)
class ProjectField(RecordField):
    type = FieldType.PROJECT

    def build_input(self) -> InputField:
        return ScopedRelatedField(queryset=Project.objects.all(), **NULLABLE)

    def find_refusal(self, value: Project) -> str | None:
        return f"{value.name} is archived." if value.is_archived else None


@dataclass(frozen=True, kw_only=True)
class ItemField(RecordField):
    type = FieldType.ITEM
    kind: str
    # The statuses in which an item can be chosen.
    statuses: Sequence[ItemStatus] = ACTIVE_STATUSES

    def build_input(self) -> InputField:
        return ScopedRelatedField(queryset=BundleItem.objects.filter(kind=self.kind), **NULLABLE)

    def find_refusal(self, value: BundleItem) -> str | None:
        return None if value.status in self.statuses else f"{value.title} cannot be chosen in its current status."


@dataclass(frozen=True, kw_only=True)
class ItemsField(Field):
    """Any of the items of `kind` that share this item's value for the key `within`."""

    type = FieldType.ITEMS
    kind: str
    within: str

    def build_input(self) -> InputField:
        child = ScopedRelatedField(queryset=BundleItem.objects.filter(kind=self.kind))
        return serializers.ListField(child=child, max_length=MAX_LINKED_ITEM_COUNT, **NULLABLE)

    def dump_value(self, value: list[BundleItem]) -> list[str]:
        return list(dict.fromkeys(str(item.id) for item in value))

    def load_value(self, stored: list[str], records: Records) -> list[BundleItem]:
        return [records[item_id] for item_id in stored]

    def list_records(self, value: list[BundleItem]) -> Sequence[ReferencedRecord]:
        return value


@dataclass(frozen=True, kw_only=True)
class LinesField(Field):
    type = FieldType.LINES
    has_prices: bool = False
    # The form warns of a shortage unless closing adds these lines to stock.
    adds_stock: bool = False

    def build_input(self) -> InputField:
        return NewItemLineSerializer(many=True, **NULLABLE)

    def dump_value(self, value: list[ItemLine]) -> list[dict[str, object]]:
        return [
            {"inventoryItemId": str(line.item.id), "qty": float(line.qty), "unitPrice": float(line.unit_price)}
            for line in value
        ]

    def load_value(self, stored: list[dict[str, Any]], records: Records) -> list[ItemLine]:
        return [
            ItemLine(records[line["inventoryItemId"]], Decimal(str(line["qty"])), Decimal(str(line["unitPrice"])))
            for line in stored
        ]

    def list_records(self, value: list[ItemLine]) -> Sequence[ReferencedRecord]:
        return [line.item for line in value]

    def find_refusal(self, value: list[ItemLine]) -> str | None:
        items = [line.item for line in value]
        repeated_item = next((item for item in items if items.count(item) > 1), None)
        return f"{repeated_item.name} is on two lines. Combine them." if repeated_item else None

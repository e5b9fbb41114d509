from collections.abc import Mapping
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewfold.bundles.definitions import DUE_DATE_KEY, FieldValues, Kind
from crewfold.bundles.kinds.registry import BUNDLES, KINDS
from crewfold.bundles.models import BUNDLE_CHOICES, BundleItem, ItemStatus
from crewfold.core.fields import MoneyField
from crewfold.core.serializers import ModelSerializer, Serializer

MAX_DATA_KEY_COUNT = 50


@extend_schema_field({"type": "object", "additionalProperties": {}})
class DataField(serializers.DictField):
    """Values by field key, which `validate_data` checks once the kind is known."""

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, dict) and len(data) > MAX_DATA_KEY_COUNT:
            raise serializers.ValidationError(f"Send at most {MAX_DATA_KEY_COUNT} fields.", code="max_length")
        return super().to_internal_value(data)

    def to_representation(self, value: Any) -> Any:
        return value


def validate_data(kind: Kind, data: Mapping[str, object], context: dict[str, Any]) -> FieldValues:
    serializer: serializers.Serializer[Any] = serializers.Serializer(data=data, context=context)
    for field in kind.fields:
        serializer.fields[field.key] = field.build_input()
    if unknown_keys := sorted(data.keys() - serializer.fields.keys()):
        message = f"A {kind.name.lower()} has no such field."
        raise serializers.ValidationError({"data": {key: [message] for key in unknown_keys}})
    if not serializer.is_valid():
        raise serializers.ValidationError({"data": serializer.errors})
    return dict(serializer.validated_data)


class BundleItemChangeSerializer(Serializer):
    title = serializers.CharField(max_length=200, allow_blank=True, required=False)
    status = serializers.ChoiceField(ItemStatus.choices, required=False)
    data = DataField(required=False)  # type: ignore[assignment]


class NewBundleItemSerializer(BundleItemChangeSerializer):
    id = serializers.UUIDField(required=False)
    bundle = serializers.ChoiceField(BUNDLE_CHOICES)
    kind = serializers.CharField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        kind_keys = [kind.key for kind in BUNDLES[attrs["bundle"]].kinds]
        if attrs["kind"] not in kind_keys:
            raise serializers.ValidationError({"kind": [f"Choose one of: {', '.join(kind_keys)}."]})
        return attrs


class BundleReferenceSerializer(Serializer):
    """A record whose id is in `data`."""

    id = serializers.UUIDField(source="record.id")
    name = serializers.CharField(source="record")
    code = serializers.CharField(source="target.code", allow_null=True)
    sku = serializers.CharField(source="inventory_item.sku", allow_null=True)
    unit = serializers.CharField(source="inventory_item.unit", allow_null=True)


class BundleProgressSerializer(Serializer):
    fraction = serializers.FloatField()
    label = serializers.CharField()  # type: ignore[assignment]


class BundleItemSerializer(ModelSerializer[BundleItem]):
    """Its context holds `today`, and `progress` by item id."""

    title = serializers.SerializerMethodField()
    data = DataField()  # type: ignore[assignment]
    references = BundleReferenceSerializer(many=True)
    total = MoneyField(allow_null=True)
    progress = serializers.SerializerMethodField()
    is_overdue = serializers.SerializerMethodField()
    is_read_only = serializers.SerializerMethodField()

    class Meta:
        model = BundleItem
        fields = [
            "id",
            "bundle",
            "kind",
            "code",
            "title",
            "status",
            "data",
            "references",
            "amount",
            "amount_note",
            "tax_amount",
            "total",
            "progress",
            "is_overdue",
            "is_read_only",
            "created_at",
            "closed_at",
        ]

    def get_title(self, item: BundleItem) -> str:
        """A title that comes from another item follows that item's renames."""
        source_id = item.data.get(KINDS[item.kind].title_from)
        targets = (reference.target for reference in item.references.all() if reference.target)
        return next((target.title for target in targets if str(target.id) == source_id), item.title)

    @extend_schema_field(BundleProgressSerializer(allow_null=True))
    def get_progress(self, item: BundleItem) -> dict[str, object] | None:
        progress = self.context["progress"].get(item.id)
        return {"fraction": progress.fraction, "label": progress.label} if progress else None

    def get_is_overdue(self, item: BundleItem) -> bool:
        due_date = item.data.get(DUE_DATE_KEY)
        return bool(due_date and not item.is_closed and due_date < self.context["today"].isoformat())

    def get_is_read_only(self, item: BundleItem) -> bool:
        return KINDS[item.kind].is_read_only(item)

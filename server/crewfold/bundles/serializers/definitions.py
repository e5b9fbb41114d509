"""The registry, as the app reads it."""

from typing import Any

from rest_framework import serializers

from crewfold.bundles.definitions import Kind
from crewfold.bundles.fields import Field, FieldType
from crewfold.bundles.kinds.registry import KINDS
from crewfold.bundles.models import BUNDLE_CHOICES, ItemStatus
from crewfold.core.serializers import Serializer


class BundleFieldSerializer(Serializer):
    """An option that the field's type does not have is null, false or empty."""

    key = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    type = serializers.ChoiceField(FieldType.choices)
    hint = serializers.CharField()
    is_required = serializers.BooleanField()
    is_required_to_close = serializers.BooleanField()
    is_summary = serializers.BooleanField()
    is_fixed = serializers.BooleanField()
    default_from = serializers.CharField(allow_null=True)
    is_multiline = serializers.BooleanField(default=False)
    is_phone = serializers.BooleanField(default=False)
    max_length = serializers.IntegerField(allow_null=True)
    min_value = serializers.FloatField(allow_null=True)
    max_value = serializers.FloatField(allow_null=True)
    decimal_places = serializers.IntegerField(allow_null=True)
    unit = serializers.CharField(default="")
    default_day_offset = serializers.IntegerField(allow_null=True)
    choices = serializers.SerializerMethodField(help_text="Labels by value.")
    default_choice = serializers.CharField(allow_null=True)
    kind = serializers.CharField(allow_null=True)
    statuses = serializers.ListField(child=serializers.ChoiceField(ItemStatus.choices), default=list)
    within = serializers.CharField(allow_null=True)
    has_prices = serializers.BooleanField(default=False)
    adds_stock = serializers.BooleanField(default=False)

    def get_choices(self, field: Field) -> dict[str, str]:
        return dict(getattr(field, "choices", {}))


class BundleStatusLabelsSerializer(serializers.Serializer[Any]):
    """Its keys are status values, so they are not renamed."""

    open = serializers.CharField()
    in_progress = serializers.CharField()
    closed = serializers.CharField()

    def to_representation(self, instance: tuple[str, str, str]) -> dict[str, str]:
        return dict(zip(ItemStatus.values, instance, strict=True))


class BundleClosingSerializer(Serializer):
    warning = serializers.CharField()
    has_receipt = serializers.BooleanField()


class BundleKindSerializer(Serializer):
    key = serializers.CharField()
    name = serializers.CharField()
    plural_name = serializers.CharField()
    # An enum, so that the app's type check fails on a name that its icon font lacks.
    icon = serializers.ChoiceField(sorted({kind.icon for kind in KINDS.values()}))
    status_labels = BundleStatusLabelsSerializer()
    start_label = serializers.CharField()
    close_label = serializers.CharField()
    title_label = serializers.CharField()
    default_title = serializers.CharField()
    title_from = serializers.CharField(allow_null=True)
    data_fields = BundleFieldSerializer(source="fields", many=True)
    closing = BundleClosingSerializer(allow_null=True)
    is_catalogue = serializers.SerializerMethodField(help_text="Its items are standing records, listed by title.")

    def get_is_catalogue(self, kind: Kind) -> bool:
        return kind.ordering == "title"


class BundleSerializer(Serializer):
    key = serializers.ChoiceField(BUNDLE_CHOICES)
    kinds = BundleKindSerializer(many=True)


class BundleQuerySerializer(Serializer):
    bundle = serializers.ChoiceField(BUNDLE_CHOICES)


class BundleFigureSerializer(Serializer):
    label = serializers.CharField()  # type: ignore[assignment]
    value = serializers.FloatField()
    is_money = serializers.BooleanField()


class BundleKindCountsSerializer(Serializer):
    kind = serializers.CharField()
    open_count = serializers.IntegerField()
    in_progress_count = serializers.IntegerField()
    overdue_count = serializers.IntegerField()


class BundleSummarySerializer(Serializer):
    figures = BundleFigureSerializer(many=True)
    counts = BundleKindCountsSerializer(many=True, help_text="A kind without active items is left out.")

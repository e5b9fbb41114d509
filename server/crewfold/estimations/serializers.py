from decimal import Decimal
from typing import Any

from rest_framework import serializers

from crewfold.core.serializers import ModelSerializer
from crewfold.estimations.models import MAX_OVERHEAD_PCT, Estimation, EstimationLine, LineKind
from crewfold.organisations.fields import ScopedRelatedField
from crewfold.projects.models import Task

MAX_LINE_COUNT = 300


class EstimationLineSerializer(ModelSerializer[EstimationLine]):
    class Meta:
        model = EstimationLine
        fields = ["kind", "desc", "qty", "rate", "amount"]
        extra_kwargs = {
            "qty": {"min_value": Decimal("0.001")},
            "rate": {"min_value": Decimal(0)},
            "amount": {"read_only": True},
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """A PATCH makes nested fields optional too, and it replaces whole lines."""
        if missing_names := {"kind", "desc", "qty", "rate"} - set(attrs):
            raise serializers.ValidationError(dict.fromkeys(missing_names, "This field is required."), code="required")
        return attrs


class EstimationSerializer(ModelSerializer[Estimation]):
    reference = serializers.CharField()
    task_id = serializers.UUIDField()
    task_title = serializers.CharField(source="task.title")
    project_name = serializers.CharField(source="task.project.name")
    customer = serializers.CharField(source="task.project.customer")
    author_name = serializers.CharField(source="author.name")
    lines = EstimationLineSerializer(many=True)

    class Meta:
        model = Estimation
        fields = [
            "id",
            "reference",
            "task_id",
            "task_title",
            "project_name",
            "customer",
            "author_name",
            "lines",
            "overhead_pct",
            "notes",
            "subtotal",
            "overhead_amount",
            "total",
            "status",
            "sent_at",
            "created_at",
        ]


def validate_priced_line(lines: list[dict[str, Any]]) -> None:
    if all(line["kind"] == LineKind.OVERHEAD for line in lines):
        raise serializers.ValidationError("Add a material or labour line.", code="rule")


class EstimationChangeSerializer(ModelSerializer[Estimation]):
    lines = serializers.ListField(
        child=EstimationLineSerializer(), max_length=MAX_LINE_COUNT, validators=[validate_priced_line]
    )

    class Meta:
        model = Estimation
        fields = ["lines", "overhead_pct", "notes", "status"]
        extra_kwargs = {"overhead_pct": {"min_value": Decimal(0), "max_value": MAX_OVERHEAD_PCT}}


class NewEstimationSerializer(EstimationChangeSerializer):
    id = serializers.UUIDField(required=False)
    task_id = ScopedRelatedField(source="task", queryset=Task.objects.select_related("project"))

    class Meta(EstimationChangeSerializer.Meta):
        fields = ["id", "task_id", *EstimationChangeSerializer.Meta.fields]

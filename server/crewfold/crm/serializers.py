from rest_framework import serializers

from crewfold.core.fields import MoneyField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.crm.models import Lead, LeadStatus, Opportunity, Stage, StageChange
from crewfold.finance.models import EntryStatus
from crewfold.inventory.line_serializers import ItemLineSerializer, NewItemLineSerializer
from crewfold.organisations.serializers import RecordIdSerializer

LEAD_FIELDS = ["id", "name", "contact_name", "contact_phone", "source", "notes", "status"]


class LeadSerializer(ModelSerializer[Lead]):
    opportunity_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Lead
        fields = [*LEAD_FIELDS, "opportunity_id", "created_at"]


class LeadInputSerializer(ModelSerializer[Lead]):
    id = serializers.UUIDField(required=False)
    # Only the convert route sets `converted`.
    status = serializers.ChoiceField(
        [status for status in LeadStatus.values if status != LeadStatus.CONVERTED], required=False
    )

    class Meta:
        model = Lead
        fields = LEAD_FIELDS


class LeadCountsSerializer(Serializer):
    new = serializers.IntegerField()
    contacted = serializers.IntegerField()
    qualified = serializers.IntegerField()
    lost = serializers.IntegerField()
    converted = serializers.IntegerField()


class ConversionSerializer(Serializer):
    title = serializers.CharField(max_length=200, allow_blank=True, required=False)
    value = MoneyField(required=False)


class OpportunityChangeSerializer(ConversionSerializer):
    stage = serializers.ChoiceField(Stage.choices)
    lines = NewItemLineSerializer(many=True)


class NewOpportunitySerializer(RecordIdSerializer, ConversionSerializer):
    """Converts the lead, then applies the other fields as a change would."""

    lead_id = serializers.UUIDField()
    stage = serializers.ChoiceField(Stage.choices, required=False)
    lines = NewItemLineSerializer(many=True, required=False)


class OpportunitySerializer(ModelSerializer[Opportunity]):
    lead_id = serializers.UUIDField()
    name = serializers.CharField(source="lead.name")

    class Meta:
        model = Opportunity
        fields = ["id", "lead_id", "name", "title", "value", "stage", "stage_changed_at"]


class OpportunityDetailSerializer(OpportunitySerializer):
    contact_name = serializers.CharField(source="lead.contact_name")
    contact_phone = serializers.CharField(source="lead.contact_phone")
    sale_id = serializers.UUIDField(allow_null=True)
    sale_status = serializers.ChoiceField(EntryStatus.choices, source="sale.status", allow_null=True)
    lines = ItemLineSerializer(many=True, source="item_lines")

    class Meta:
        model = Opportunity
        fields = [
            *OpportunitySerializer.Meta.fields,
            "contact_name",
            "contact_phone",
            "sale_id",
            "sale_status",
            "lines",
        ]


class StageChangeSerializer(ModelSerializer[StageChange]):
    changed_by_name = serializers.CharField(source="changed_by.name")

    class Meta:
        model = StageChange
        fields = ["id", "stage", "changed_by_name", "note", "created_at"]


class StageTotalSerializer(Serializer):
    stage = serializers.ChoiceField(Stage.choices)
    count = serializers.IntegerField()
    total_value = MoneyField()


class PipelineSerializer(Serializer):
    stages = StageTotalSerializer(many=True)

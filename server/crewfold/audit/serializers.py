from typing import Any

from rest_framework import serializers

from crewfold.audit.models import AuditCategory, AuditEntry
from crewfold.core.fields import DateField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.organisations.models import Role


class AuditPeriodSerializer(Serializer):
    """Dates in the organisation's timezone, both included."""

    from_ = DateField(required=False)
    to = DateField(required=False)


class AuditEntrySerializer(ModelSerializer[AuditEntry]):
    actor_name = serializers.CharField(source="actor.employee.name", allow_null=True)
    before = serializers.DictField(allow_null=True)
    after = serializers.DictField(allow_null=True)

    class Meta:
        model = AuditEntry
        fields = ["id", "created_at", "actor_name", "category", "action", "subject", "subject_id", "before", "after"]

    def to_representation(self, instance: AuditEntry) -> dict[str, Any]:
        representation = super().to_representation(instance)
        if instance.category == AuditCategory.PAY and not self.context["request"].user.has_role(Role.HR):
            return {**representation, "before": None, "after": None}
        return representation

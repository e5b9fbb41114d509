from typing import Any

from babel.numbers import is_currency
from rest_framework import serializers

from crewfold.core.errors import NotAllowedError
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.organisations.fields import ChoiceSetField, WorkingDaysField
from crewfold.organisations.models import Module, Organisation
from crewfold.organisations.regions import get_timezone_names


def validate_timezone(value: str) -> None:
    if value not in get_timezone_names():
        raise serializers.ValidationError("Choose a timezone such as Asia/Dubai.", code="rule")


def validate_currency(value: str) -> None:
    if not is_currency(value):
        raise serializers.ValidationError("Use a three-letter currency code such as AED.", code="rule")


class RecordIdSerializer(Serializer):
    """The base of a create body: an optional client-generated id makes the request safe to repeat."""

    id = serializers.UUIDField(required=False)


class OwnRecordSerializer(RecordIdSerializer):
    """The base of a body whose record belongs to the caller, and so must not name another employee."""

    employee_id = serializers.UUIDField(required=False, help_text="If given, the caller's own.")

    def to_internal_value(self, data: Any) -> Any:
        values = super().to_internal_value(data)
        own_id = self.context["request"].user.employee_id
        if (employee_id := values.pop("employee_id", own_id)) != own_id:
            raise NotAllowedError(detail=f"employeeId must be the caller's own, got {employee_id}")
        return values


class OrganisationSerializer(ModelSerializer[Organisation]):
    code = serializers.CharField(read_only=True)
    currency = serializers.CharField(validators=[validate_currency])
    timezone = serializers.CharField(validators=[validate_timezone])
    enabled_modules = ChoiceSetField(Module)
    working_days = WorkingDaysField()
    max_shift_hours = serializers.IntegerField(min_value=4, max_value=48, required=False)

    class Meta:
        model = Organisation
        fields = [
            "id",
            "code",
            "name",
            "address",
            "phone",
            "email",
            "currency",
            "timezone",
            "enabled_modules",
            "working_days",
            "max_shift_hours",
        ]


class RegionOptionSerializer(Serializer):
    id = serializers.CharField()
    name = serializers.CharField()


class OrganisationOptionsSerializer(Serializer):
    is_currency_fixed = serializers.BooleanField()
    currencies = RegionOptionSerializer(many=True)
    timezones = RegionOptionSerializer(many=True)


class HealthSerializer(Serializer):
    status = serializers.CharField()

from typing import Any

from rest_framework import serializers
from schwifty import IBAN
from schwifty.exceptions import SchwiftyException

from crewfold.core.fields import DateField, MoneyField, MonthField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.organisations.fields import ScopedRelatedField, WorkingDaysField
from crewfold.people.models import Employee, ExitReason, PayRate

PROFILE_FIELDS = [
    "id",
    "employee_number",
    "name",
    "department",
    "job_title",
    "email",
    "phone",
    "manager_id",
    "status",
    "recruit_stage",
    "join_date",
    "exit_date",
    "exit_reason",
    "successor_id",
    "working_days",
    "monthly_basic",
    "monthly_allowances",
    "iban",
    "opening_gratuity",
]


class IbanField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        try:
            return IBAN(super().to_internal_value(data)).compact
        except SchwiftyException as error:
            raise serializers.ValidationError("This is not a valid IBAN. Check each character.", code="rule") from error


class OptionalEmployeeField(ScopedRelatedField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(queryset=Employee.objects.all(), required=False, allow_null=True, **kwargs)


class ColleagueSerializer(ModelSerializer[Employee]):
    """What every employee may know about another."""

    class Meta:
        model = Employee
        fields = ["id", "name", "department", "job_title"]


class EmployeeSerializer(ModelSerializer[Employee]):
    manager_id = serializers.UUIDField(allow_null=True)
    manager_name = serializers.CharField(allow_null=True)
    successor_id = serializers.UUIDField(allow_null=True)
    successor_name = serializers.CharField(allow_null=True)
    monthly_basic = MoneyField()
    monthly_allowances = MoneyField()

    class Meta:
        model = Employee
        fields = [*PROFILE_FIELDS, "manager_name", "successor_name", "created_at"]


class EmployeeInputSerializer(ModelSerializer[Employee]):
    id = serializers.UUIDField(required=False)
    manager_id = OptionalEmployeeField(source="manager")
    successor_id = OptionalEmployeeField(source="successor")
    working_days = WorkingDaysField(required=False, allow_null=True)
    monthly_basic = MoneyField(required=False)
    monthly_allowances = MoneyField(required=False)
    pay_effective_month = MonthField(required=False)
    iban = IbanField(required=False, allow_blank=True)

    class Meta:
        model = Employee
        fields = [*PROFILE_FIELDS, "pay_effective_month"]


class HireSerializer(Serializer):
    join_date = DateField()
    monthly_basic = MoneyField()
    monthly_allowances = MoneyField(required=False)
    manager_id = OptionalEmployeeField(source="manager")
    employee_number = serializers.CharField(max_length=32, required=False, allow_blank=True)


class ExitSerializer(Serializer):
    exit_date = DateField()
    exit_reason = serializers.ChoiceField(ExitReason.choices)
    successor_id = OptionalEmployeeField(source="successor")


class PayRateSerializer(ModelSerializer[PayRate]):
    effective_month = MonthField()

    class Meta:
        model = PayRate
        fields = ["id", "effective_month", "monthly_basic", "monthly_allowances"]


class DepartmentSerializer(Serializer):
    name = serializers.CharField(source="department")
    active_count = serializers.IntegerField()


class StageCountsSerializer(Serializer):
    applied = serializers.IntegerField()
    interview = serializers.IntegerField()
    offer = serializers.IntegerField()
    hired = serializers.IntegerField()


class PeopleSummarySerializer(Serializer):
    active_count = serializers.IntegerField()
    leaving_count = serializers.IntegerField()
    exited_count = serializers.IntegerField()
    candidate_count = serializers.IntegerField()
    stage_counts = StageCountsSerializer(source="*")
    departments = DepartmentSerializer(many=True)

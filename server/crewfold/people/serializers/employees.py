from typing import Any

from rest_framework import serializers
from schwifty import IBAN
from schwifty.exceptions import SchwiftyException

from crewfold.core.fields import MoneyField, MonthField
from crewfold.core.serializers import ModelSerializer
from crewfold.organisations.fields import ScopedRelatedField, WorkingDaysField
from crewfold.people.models import Employee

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


class ColleagueSerializer(ModelSerializer[Employee]):
    """What every employee may know about another."""

    class Meta:
        model = Employee
        fields = ["id", "name", "department", "job_title"]


class EmployeeSerializer(ModelSerializer[Employee]):
    manager_id = serializers.UUIDField(allow_null=True)
    manager_name = serializers.CharField(source="manager.name", allow_null=True)
    monthly_basic = MoneyField()
    monthly_allowances = MoneyField()

    class Meta:
        model = Employee
        fields = [*PROFILE_FIELDS, "manager_name"]


class EmployeeInputSerializer(ModelSerializer[Employee]):
    id = serializers.UUIDField(required=False)
    manager_id = ScopedRelatedField(source="manager", queryset=Employee.objects.all(), required=False, allow_null=True)
    working_days = WorkingDaysField(required=False, allow_null=True)
    monthly_basic = MoneyField(required=False)
    monthly_allowances = MoneyField(required=False)
    pay_effective_month = MonthField(required=False)
    iban = IbanField(required=False, allow_blank=True)

    class Meta:
        model = Employee
        fields = [*PROFILE_FIELDS, "pay_effective_month"]

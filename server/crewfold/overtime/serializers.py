from rest_framework import serializers

from crewfold.approvals.serializers import REQUEST_FIELDS, EmployeeRequestSerializer
from crewfold.core.fields import DateField, DecimalField, MoneyField
from crewfold.core.serializers import Serializer
from crewfold.organisations.serializers import OwnRecordSerializer
from crewfold.overtime.models import Compensation, OvertimeRequest, OvertimeUnit


class OvertimeRequestSerializer(EmployeeRequestSerializer[OvertimeRequest]):
    """Holds no pay, since managers read it."""

    date = DateField(source="start_date")
    hours = serializers.FloatField()

    class Meta:
        model = OvertimeRequest
        fields = [*REQUEST_FIELDS, "date", "end_date", "unit", "amount", "hours", "compensation", "payroll_run_id"]

    def get_can_cancel(self, request: OvertimeRequest) -> bool:
        return super().get_can_cancel(request) and not request.is_paid


class OvertimeTermsSerializer(Serializer):
    date = DateField(source="start_date")
    unit = serializers.ChoiceField(OvertimeUnit.choices)
    amount = DecimalField(max_digits=12, decimal_places=2)
    compensation = serializers.ChoiceField(Compensation.choices)


class NewOvertimeSerializer(OwnRecordSerializer, OvertimeTermsSerializer):
    reason = serializers.CharField(max_length=500, allow_blank=True, default="")


class OvertimePreviewSerializer(Serializer):
    hours = serializers.FloatField()
    end_date = DateField()
    leave_days = serializers.FloatField()
    pay = MoneyField()

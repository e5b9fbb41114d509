from decimal import Decimal

from rest_framework import serializers

from crewfold.approvals.serializers import REQUEST_FIELDS, EmployeeRequestSerializer
from crewfold.core.fields import DateField, DecimalField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.leave.models import LeaveMovement, LeaveRequest
from crewfold.organisations.fields import ScopedRelatedField
from crewfold.organisations.models import Holiday
from crewfold.organisations.serializers import RecordIdSerializer
from crewfold.people.models import Employee

MAX_ADJUSTMENT_DAYS = Decimal(999)


class LeaveRequestSerializer(EmployeeRequestSerializer[LeaveRequest]):
    type = serializers.CharField(source="leave_type.code")
    type_name = serializers.CharField(source="leave_type.name")
    from_ = DateField(source="start_date")
    to = DateField(source="end_date")

    class Meta:
        model = LeaveRequest
        fields = [*REQUEST_FIELDS, "type", "type_name", "from_", "to", "half_day", "days"]


class NewLeaveSerializer(RecordIdSerializer):
    type = serializers.CharField(source="type_code", max_length=40)
    from_ = DateField(source="start_date")
    to = DateField(source="end_date")
    half_day = serializers.BooleanField(default=False)
    reason = serializers.CharField(max_length=500, allow_blank=True, default="")


class LeaveBalanceSerializer(Serializer):
    type = serializers.CharField(source="code")
    name = serializers.CharField()
    is_paid = serializers.BooleanField()
    yearly_days = DecimalField(max_digits=None, decimal_places=None)
    days = DecimalField(max_digits=None, decimal_places=None)
    pending_days = DecimalField(max_digits=None, decimal_places=None)


class LeaveMovementSerializer(ModelSerializer[LeaveMovement]):
    employee_id = serializers.UUIDField()
    type = serializers.CharField(source="leave_type.code")

    class Meta:
        model = LeaveMovement
        fields = ["id", "employee_id", "type", "kind", "days", "reason", "created_at"]


class LeaveAdjustmentSerializer(RecordIdSerializer):
    employee_id = ScopedRelatedField(source="employee", queryset=Employee.objects.all())
    type = serializers.CharField(source="type_code", max_length=40)
    days = DecimalField(max_digits=10, decimal_places=5, min_value=-MAX_ADJUSTMENT_DAYS, max_value=MAX_ADJUSTMENT_DAYS)
    reason = serializers.CharField(max_length=500)


class HolidaySerializer(ModelSerializer[Holiday]):
    id = serializers.UUIDField(required=False)

    class Meta:
        model = Holiday
        fields = ["id", "date", "name"]

from decimal import Decimal
from typing import Any

from rest_framework import serializers

from crewfold.approvals.serializers import REQUEST_FIELDS, EmployeeRequestSerializer
from crewfold.core.fields import DateField, DecimalField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.leave.models import LeaveAllocation, LeaveMovement, LeaveRequest, LeaveType
from crewfold.leave.selectors import HALF_DAY
from crewfold.organisations.fields import ScopedRelatedField
from crewfold.organisations.models import Holiday
from crewfold.organisations.serializers import OwnRecordSerializer, RecordIdSerializer
from crewfold.people.models import Employee

MAX_ADJUSTMENT_DAYS = Decimal(999)
MAX_YEARLY_DAYS = Decimal(366)
MAX_ALLOCATION_IDS = 1000


class YearlyDaysField(DecimalField):
    def __init__(self, *, min_value: Decimal = Decimal(0), **kwargs: Any) -> None:
        super().__init__(max_digits=12, decimal_places=2, min_value=min_value, max_value=MAX_YEARLY_DAYS, **kwargs)


class LeaveRequestSerializer(EmployeeRequestSerializer[LeaveRequest]):
    type = serializers.CharField(source="leave_type.code")
    type_name = serializers.CharField(source="leave_type.name")
    from_ = DateField(source="start_date")
    to = DateField(source="end_date")

    class Meta:
        model = LeaveRequest
        fields = [*REQUEST_FIELDS, "type", "type_name", "from_", "to", "half_day", "days"]


class NewLeaveSerializer(OwnRecordSerializer):
    type = serializers.CharField(source="type_code", max_length=40)
    from_ = DateField(source="start_date")
    to = DateField(source="end_date")
    half_day = serializers.BooleanField(default=False)
    reason = serializers.CharField(max_length=500, allow_blank=True, default="")


class LeaveBalanceSerializer(Serializer):
    employee_id = serializers.UUIDField()
    type = serializers.CharField(source="code")
    name = serializers.CharField()
    is_paid = serializers.BooleanField()
    yearly_days = DecimalField(max_digits=None, decimal_places=None)
    days = DecimalField(max_digits=None, decimal_places=None)
    pending_days = DecimalField(max_digits=None, decimal_places=None)
    taken_days = DecimalField(max_digits=None, decimal_places=None)


class BalanceHolderSerializer(Serializer):
    employee_id = ScopedRelatedField(source="employee", queryset=Employee.objects.all(), default=None)


class LeaveMovementSerializer(ModelSerializer[LeaveMovement]):
    employee_id = serializers.UUIDField()
    type = serializers.CharField(source="leave_type.code")
    request_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = LeaveMovement
        fields = ["id", "employee_id", "type", "kind", "days", "reason", "request_id", "created_at"]


class LeaveAdjustmentSerializer(RecordIdSerializer):
    employee_id = ScopedRelatedField(source="employee", queryset=Employee.objects.all())
    type = serializers.CharField(source="type_code", max_length=40)
    days = DecimalField(max_digits=10, decimal_places=5, min_value=-MAX_ADJUSTMENT_DAYS, max_value=MAX_ADJUSTMENT_DAYS)
    reason = serializers.CharField(max_length=500)


class LeaveTypeSerializer(ModelSerializer[LeaveType]):
    is_allocated = serializers.BooleanField()

    class Meta:
        model = LeaveType
        fields = ["id", "code", "name", "is_paid", "is_allocated", "yearly_days", "carry_forward_cap"]


class LeaveTypeChangeSerializer(Serializer):
    name = serializers.CharField(max_length=60)
    yearly_days = YearlyDaysField(required=False)
    carry_forward_cap = YearlyDaysField(required=False, allow_null=True)


class NewLeaveTypeSerializer(RecordIdSerializer, LeaveTypeChangeSerializer):
    is_paid = serializers.BooleanField(default=True)


class LeaveAllocationSerializer(ModelSerializer[LeaveAllocation]):
    type = serializers.CharField(source="leave_type.code")
    type_name = serializers.CharField(source="leave_type.name")

    class Meta:
        model = LeaveAllocation
        fields = ["id", "type", "type_name", "days", "reason", "employee_count", "created_at"]


class NewLeaveAllocationSerializer(RecordIdSerializer):
    type = serializers.CharField(source="type_code", max_length=40)
    days = YearlyDaysField(min_value=HALF_DAY)
    reason = serializers.CharField(max_length=500)
    department = serializers.CharField(max_length=80, required=False)
    employee_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_ALLOCATION_IDS, required=False
    )


class HolidaySerializer(ModelSerializer[Holiday]):
    id = serializers.UUIDField(required=False)

    class Meta:
        model = Holiday
        fields = ["id", "date", "name"]


class WorkingCalendarSerializer(Serializer):
    working_days = serializers.ListField(child=serializers.IntegerField())
    holidays = HolidaySerializer(many=True)

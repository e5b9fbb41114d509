from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewfold.approvals.serializers import REQUEST_FIELDS, EmployeeRequestSerializer
from crewfold.attendance.models import AttendanceCorrection, AttendanceEvent, DayState
from crewfold.attendance.serializers.events import AttendanceEventSerializer
from crewfold.core.fields import DateField, MonthField
from crewfold.core.serializers import Serializer
from crewfold.organisations.fields import ScopedRelatedField
from crewfold.organisations.serializers import RecordIdSerializer
from crewfold.people.models import Employee


@extend_schema_field({"type": "string", "pattern": r"^\d{2}:\d{2}$"})
class ClockTimeField(serializers.TimeField):
    """`HH:mm` in the organisation's timezone."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M", "%H:%M:%S"], **kwargs)


class ShiftSerializer(Serializer):
    started_at = serializers.DateTimeField()
    ended_at = serializers.DateTimeField(allow_null=True)
    is_missing_check_out = serializers.BooleanField()


class DayStateCountsSerializer(Serializer):
    present = serializers.IntegerField()
    missing_check_out = serializers.IntegerField()
    on_leave = serializers.IntegerField()
    not_in = serializers.IntegerField()
    day_off = serializers.IntegerField()


class TeamDateSerializer(Serializer):
    date = DateField(required=False, help_text="Defaults to today.")


class TeamQuerySerializer(TeamDateSerializer):
    state = serializers.ChoiceField(DayState.choices, required=False)


class TeamMemberSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    department = serializers.CharField()
    job_title = serializers.CharField()
    state = serializers.ChoiceField(DayState.choices)
    shifts = ShiftSerializer(many=True)


class MonthQuerySerializer(Serializer):
    month = MonthField()


class EmployeeMonthQuerySerializer(MonthQuerySerializer):
    employee_id = serializers.UUIDField(required=False, help_text="Defaults to the caller.")


class MonthDaySerializer(Serializer):
    date = serializers.DateField()
    state = serializers.ChoiceField(DayState.choices)
    minutes = serializers.IntegerField()
    shifts = ShiftSerializer(many=True)


class AttendanceMonthSerializer(Serializer):
    employee_id = serializers.UUIDField(source="employee.id")
    employee_name = serializers.CharField(source="employee.name")
    minutes = serializers.IntegerField()
    counts = DayStateCountsSerializer()
    days = MonthDaySerializer(many=True)


class NewCorrectionSerializer(RecordIdSerializer):
    date = DateField(source="day")
    check_in_time = ClockTimeField()
    check_out_time = ClockTimeField()
    reason = serializers.CharField(max_length=500)


class ManualShiftSerializer(NewCorrectionSerializer):
    employee_id = ScopedRelatedField(source="employee", queryset=Employee.objects.all())
    check_out_time = ClockTimeField(allow_null=True, default=None)


class AttendanceCorrectionSerializer(EmployeeRequestSerializer[AttendanceCorrection]):
    date = DateField(source="start_date")
    check_in_time = ClockTimeField()
    check_out_time = ClockTimeField()

    class Meta:
        model = AttendanceCorrection
        fields = [*REQUEST_FIELDS, "date", "check_in_time", "check_out_time"]


class ReviewEventSerializer(AttendanceEventSerializer):
    employee_name = serializers.CharField(source="employee.name")

    class Meta:
        model = AttendanceEvent
        fields = [*AttendanceEventSerializer.Meta.fields, "employee_name"]


class ReviewSelfieSerializer(Serializer):
    selfie = serializers.CharField(allow_null=True, help_text="A JPEG data URL; null once the selfie is deleted.")
    reference = serializers.CharField(allow_null=True, help_text="The enrolled photo, likewise.")


class FaceResetSerializer(Serializer):
    employee_id = serializers.UUIDField()

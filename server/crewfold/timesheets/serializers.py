from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from rest_framework import serializers

from crewfold.core.fields import DateField, DecimalField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.core.tables import ImportReportSerializer
from crewfold.organisations.serializers import OwnRecordSerializer, RecordIdSerializer
from crewfold.people.models import Employee
from crewfold.people.serializers.employees import ColleagueSerializer
from crewfold.projects.models import Project
from crewfold.projects.serializers import ProjectSerializer
from crewfold.timesheets.models import MAX_HOURS, MAX_NOTE_LENGTH, MIN_HOURS, Timecard, TimesheetEntry

MAX_GROUP_SIZE = 500
HOURS_RANGE_MESSAGE = f"Enter between {MIN_HOURS} and {MAX_HOURS} hours."


class HoursField(DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        messages: dict[str, Any] = dict.fromkeys(["min_value", "max_value"], HOURS_RANGE_MESSAGE)
        super().__init__(None, None, min_value=MIN_HOURS, max_value=MAX_HOURS, error_messages=messages, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data).quantize(Decimal("0.01"), rounding=ROUND_HALF_UP)


class WorkSerializer(Serializer):
    project_id = serializers.UUIDField(source="project.id", allow_null=True)
    project_name = serializers.CharField(source="project.name", allow_null=True)
    task_id = serializers.UUIDField(source="task.id", allow_null=True)
    task_title = serializers.CharField(source="task.title", allow_null=True)


class TimesheetEntrySerializer(WorkSerializer, ModelSerializer[TimesheetEntry]):
    employee_id = serializers.UUIDField()

    class Meta:
        model = TimesheetEntry
        fields = [
            "id",
            "employee_id",
            "project_id",
            "project_name",
            "task_id",
            "task_title",
            "date",
            "hours",
            "note",
            "source",
            "synced_to_sheet",
        ]


class WorkInputSerializer(RecordIdSerializer):
    """The service resolves both ids in one query."""

    project_id = serializers.UUIDField(required=False, allow_null=True)
    task_id = serializers.UUIDField(required=False, allow_null=True)
    date = DateField()
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True)


class TimesheetEntryInputSerializer(OwnRecordSerializer, WorkInputSerializer):
    hours = HoursField()


class MemberHoursSerializer(Serializer):
    employee_id = serializers.UUIDField()
    hours = HoursField()


class GroupTimesheetSerializer(WorkInputSerializer):
    entries = serializers.ListField(child=MemberHoursSerializer(), min_length=1, max_length=MAX_GROUP_SIZE)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len({entry["employee_id"] for entry in attrs["entries"]}) < len(attrs["entries"]):
            raise serializers.ValidationError({"entries": "List each person once."}, code="rule")
        return attrs


class GroupTimesheetResultSerializer(Serializer):
    entry_count = serializers.IntegerField()


class TeamMemberHoursSerializer(ColleagueSerializer):
    hours = serializers.FloatField()

    class Meta:
        model = Employee
        fields = [*ColleagueSerializer.Meta.fields, "hours"]


class ProjectSummarySerializer(ProjectSerializer):
    task_count = serializers.IntegerField()
    doing_task_count = serializers.IntegerField()
    done_task_count = serializers.IntegerField()
    hours = serializers.FloatField()

    class Meta:
        model = Project
        fields = [*ProjectSerializer.Meta.fields, "task_count", "doing_task_count", "done_task_count", "hours"]


class PersonHoursSerializer(Serializer):
    employee_id = serializers.UUIDField()
    name = serializers.CharField()
    total_hours = serializers.FloatField()


class TaskHoursSerializer(Serializer):
    total_hours = serializers.FloatField()
    people = PersonHoursSerializer(many=True)


class TeamQuerySerializer(Serializer):
    from_ = DateField()
    to = DateField()


class TimecardSerializer(ModelSerializer[Timecard]):
    unsynced_entry_count = serializers.IntegerField()

    class Meta:
        model = Timecard
        fields = ["name", "sync_status", "synced_at", "unsynced_entry_count", "deleted_entry_count", "created_at"]


class TimecardStateSerializer(Serializer):
    timecard = TimecardSerializer(allow_null=True)


class PreviewEntrySerializer(WorkSerializer):
    date = DateField()
    hours = serializers.FloatField()
    note = serializers.CharField()


class TimecardReportSerializer(ImportReportSerializer):
    differing_row_count = serializers.IntegerField()
    skipped_row_count = serializers.IntegerField()
    first_new_entries = PreviewEntrySerializer(many=True)

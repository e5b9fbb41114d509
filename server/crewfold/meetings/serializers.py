from uuid import UUID

from rest_framework import serializers

from crewfold.core.fields import DateTimeField, MonthField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.leave.models import LeaveRequest
from crewfold.leave.serializers import HolidaySerializer
from crewfold.meetings.models import Meeting
from crewfold.people.serializers.employees import ColleagueSerializer

MAX_INVITEE_COUNT = 200


class MeetingSummarySerializer(ModelSerializer[Meeting]):
    class Meta:
        model = Meeting
        fields = ["id", "title", "start", "end", "location"]


class MeetingSerializer(ModelSerializer[Meeting]):
    organiser = ColleagueSerializer()
    invitees = ColleagueSerializer(many=True)
    invitee_ids = serializers.SerializerMethodField()

    class Meta:
        model = Meeting
        fields = [
            *MeetingSummarySerializer.Meta.fields,
            "notes",
            "is_cancelled",
            "organiser",
            "invitees",
            "invitee_ids",
        ]

    def get_invitee_ids(self, meeting: Meeting) -> list[UUID]:
        return [invitee.id for invitee in meeting.invitees.all()]


class MeetingInputSerializer(ModelSerializer[Meeting]):
    id = serializers.UUIDField(required=False)
    invitee_ids = serializers.ListField(
        child=serializers.UUIDField(),
        required=False,
        max_length=MAX_INVITEE_COUNT,
        error_messages={"max_length": "Invite up to {max_length} people."},
    )

    class Meta:
        model = Meeting
        fields = [*MeetingSummarySerializer.Meta.fields, "notes", "invitee_ids"]


class MeetingPeriodSerializer(Serializer):
    from_ = DateTimeField(required=False, help_text="Only meetings that end after this instant.")
    to = DateTimeField(required=False, help_text="Only meetings that start before this instant.")


class CalendarQuerySerializer(Serializer):
    month = MonthField()


class CalendarLeaveSerializer(ModelSerializer[LeaveRequest]):
    type_name = serializers.CharField(source="leave_type.name")
    from_ = serializers.DateField(source="start_date")
    to = serializers.DateField(source="end_date")

    class Meta:
        model = LeaveRequest
        fields = ["id", "type_name", "from_", "to", "half_day"]


class CalendarMonthSerializer(Serializer):
    meetings = MeetingSummarySerializer(many=True)
    holidays = HolidaySerializer(many=True)
    leave = CalendarLeaveSerializer(many=True)

from uuid import UUID

from django.db.models import Prefetch, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.meetings.models import Meeting
from crewfold.meetings.selectors import build_participant_condition, filter_ending_after, get_calendar
from crewfold.meetings.serializers import (
    CalendarMonthSerializer,
    CalendarQuerySerializer,
    MeetingInputSerializer,
    MeetingPeriodSerializer,
    MeetingSerializer,
)
from crewfold.meetings.services import cancel_meeting, create_meeting, update_meeting
from crewfold.organisations.access import SIGNED_IN
from crewfold.organisations.viewsets import CreateMixin, RetrieveMixin, ScopedViewSet, UpdateMixin, Values
from crewfold.people.models import Employee
from crewfold.people.serializers.employees import ColleagueSerializer

INVITEES = Prefetch("invitees", Employee.objects.only(*ColleagueSerializer.Meta.fields).order_by("name"))


class MeetingViewSet(RetrieveMixin[Meeting], CreateMixin[Meeting], UpdateMixin[Meeting]):
    queryset = Meeting.objects.select_related("organiser").prefetch_related(INVITEES).order_by("start")
    serializer_class = MeetingSerializer
    input_serializers = {"create": MeetingInputSerializer, "partial_update": MeetingInputSerializer}
    filter_backends = []
    access = dict.fromkeys(["list", "retrieve", "create", "partial_update", "cancel"], SIGNED_IN)

    def restrict_queryset(self, queryset: QuerySet[Meeting]) -> QuerySet[Meeting]:
        return queryset.filter(build_participant_condition(self.actor))

    @extend_schema(parameters=[MeetingPeriodSerializer])
    def list(self, request: Request) -> Response:
        """The meetings that the caller organises or is invited to, without the cancelled ones."""
        period = self.validate_query(MeetingPeriodSerializer)
        meetings = self.get_queryset().filter(is_cancelled=False)
        if "from_" in period:
            meetings = filter_ending_after(meetings, period["from_"])
        if "to" in period:
            meetings = meetings.filter(start__lt=period["to"])
        return self.build_page_response(meetings)

    def create_record(self, values: Values) -> Meeting:
        meeting = create_meeting(actor=self.actor, **values)
        return self.get_queryset().get(id=meeting.id)

    def update_record(self, record: Meeting, values: Values) -> None:
        update_meeting(actor=self.actor, meeting_id=record.id, **values)

    @action(["POST"], detail=True)
    def cancel(self, request: Request, pk: UUID) -> Response:
        cancel_meeting(actor=self.actor, meeting_id=self.get_object().id)
        return self.build_response(self.get_object())


class CalendarViewSet(ScopedViewSet[Meeting]):
    serializer_class = CalendarMonthSerializer
    access = {"get_calendar": SIGNED_IN}

    @extend_schema(parameters=[CalendarQuerySerializer])
    def get_calendar(self, request: Request) -> Response:
        """One month of the caller's meetings and approved leave, and the organisation's holidays."""
        return self.build_response(get_calendar(actor=self.actor, **self.validate_query(CalendarQuerySerializer)))

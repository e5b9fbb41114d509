from datetime import date

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.attendance.exports import build_export_row, build_export_titles
from crewfold.attendance.models import AttendanceEvent
from crewfold.attendance.selectors.months import iterate_attendance_months
from crewfold.attendance.selectors.team import annotate_day_state, count_team_states, describe_members, get_team
from crewfold.attendance.serializers import team as serializers
from crewfold.attendance.serializers.events import AttendanceEventSerializer
from crewfold.attendance.services.manual_shifts import record_manual_shift
from crewfold.core.dates import get_month_end, iterate_dates
from crewfold.core.tables.download import TABLE_DOWNLOAD_SCHEMA, build_table_response
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, ScopedViewSet, Values
from crewfold.people.models import Employee
from crewfold.people.selectors import build_visibility_condition

SUPERVISORS = Access(roles=[Role.MANAGER, Role.HR], modules=[Module.ATTENDANCE])


class TeamViewSet(ScopedViewSet[Employee]):
    queryset = Employee.objects.all()
    serializer_class = serializers.TeamMemberSerializer
    search_fields = ["search_text"]
    access = {"list": SUPERVISORS, "count_team_states": SUPERVISORS}

    def get_date(self, query: Values) -> date:
        return query.get("date") or self.organisation.get_today()

    @extend_schema(operation_id="listTeamMembers", parameters=[serializers.TeamQuerySerializer])
    def list(self, request: Request) -> Response:
        query = self.validate_query(serializers.TeamQuerySerializer)
        day = self.get_date(query)
        team = self.filter_queryset(get_team(self.actor, start_date=day, end_date=day))
        if "state" in query:
            team = annotate_day_state(team, organisation=self.organisation, day=day).filter(state=query["state"])
        members = (
            self.paginate_queryset(team.only("name", "department", "job_title", "working_days").order_by("name")) or []
        )
        rows = describe_members(members, organisation=self.organisation, day=day)
        return self.get_paginated_response(self.get_serializer(rows, many=True).data)

    @extend_schema(parameters=[serializers.TeamDateSerializer])
    @action(["get"], detail=False, url_path="counts", serializer_class=serializers.DayStateCountsSerializer)
    def count_team_states(self, request: Request) -> Response:
        day = self.get_date(self.validate_query(serializers.TeamDateSerializer))
        return self.build_response(count_team_states(self.actor, day))


class MonthViewSet(ScopedViewSet[Employee]):
    queryset = Employee.objects.all()
    serializer_class = serializers.AttendanceMonthSerializer
    access = {"get_attendance_month": Access(modules=[Module.ATTENDANCE]), "export_attendance": SUPERVISORS}

    @extend_schema(parameters=[serializers.EmployeeMonthQuerySerializer])
    @action(["get"], detail=False, url_path="month")
    def get_attendance_month(self, request: Request) -> Response:
        query = self.validate_query(serializers.EmployeeMonthQuerySerializer)
        visible_employees = self.get_queryset().filter(build_visibility_condition(self.actor, prefix=""))
        employees = visible_employees.filter(id=query.get("employee_id", self.actor.employee_id))
        for attendance in iterate_attendance_months(employees, organisation=self.organisation, month=query["month"]):
            return self.build_response(attendance)
        raise Employee.DoesNotExist

    @extend_schema(parameters=[serializers.MonthQuerySerializer])
    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    @action(["get"], detail=False, url_path="export")
    def export_attendance(self, request: Request) -> HttpResponse:
        month = self.validate_query(serializers.MonthQuerySerializer)["month"]
        team = get_team(self.actor, start_date=month, end_date=get_month_end(month)).order_by("name")
        months = iterate_attendance_months(team, organisation=self.organisation, month=month)
        dates = list(iterate_dates(month, get_month_end(month)))
        rows = (build_export_row(attendance, dates) for attendance in months)
        return build_table_response(
            request, name=f"attendance-{month:%Y-%m}", titles=build_export_titles(dates), rows=rows
        )


@extend_schema_view(create=extend_schema(operation_id="recordManualShift"))
class ManualShiftViewSet(CreateMixin[AttendanceEvent]):
    queryset = AttendanceEvent.objects.all()
    serializer_class = AttendanceEventSerializer
    input_serializers = {"create": serializers.ManualShiftSerializer}
    access = {"create": SUPERVISORS}

    def create_record(self, values: Values) -> AttendanceEvent:
        return record_manual_shift(actor=self.actor, **values)

from functools import cached_property
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewfold.approvals.models import EmployeeRequest, RequestStatus
from crewfold.approvals.selectors import get_approvers
from crewfold.approvals.serializers import REQUEST_FIELDS, EmployeeRequestSerializer
from crewfold.attendance.serializers.team import ClockTimeField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.dashboards.requests.selectors import find_away_names, list_team_absences
from crewfold.leave.models import LeaveRequest
from crewfold.overtime.models import OvertimeRequest


class LeaveSummarySerializer(ModelSerializer[LeaveRequest]):
    type = serializers.CharField(source="leave_type.code")
    type_name = serializers.CharField(source="leave_type.name")

    class Meta:
        model = LeaveRequest
        fields = ["type", "type_name", "half_day", "days"]


class OvertimeSummarySerializer(ModelSerializer[OvertimeRequest]):
    leave_days = serializers.FloatField()
    is_paid = serializers.BooleanField()

    class Meta:
        model = OvertimeRequest
        fields = ["unit", "amount", "compensation", "leave_days", "is_paid"]


class CorrectionSummarySerializer(Serializer):
    check_in_time = ClockTimeField()
    check_out_time = ClockTimeField()


class RequestSummarySerializer(EmployeeRequestSerializer[EmployeeRequest]):
    """The field named after the request's `kind` holds its own values, and the other kinds' are null. No pay."""

    job_title = serializers.CharField(source="employee.job_title")
    balance_after = serializers.FloatField(allow_null=True)
    away_names = serializers.SerializerMethodField()
    leave = LeaveSummarySerializer(source="leaverequest", allow_null=True)
    overtime = OvertimeSummarySerializer(source="overtimerequest", allow_null=True)
    correction = CorrectionSummarySerializer(source="attendancecorrection", allow_null=True)

    class Meta:
        model = EmployeeRequest
        fields = [
            *REQUEST_FIELDS,
            "kind",
            "job_title",
            "start_date",
            "end_date",
            "balance_after",
            "away_names",
            "leave",
            "overtime",
            "correction",
        ]

    @cached_property
    def away_names_by_request(self) -> dict[UUID, list[str]]:
        """Looked up once for the whole page."""
        serialised: Any = self.root.instance
        requests = serialised if isinstance(serialised, list) else [serialised]
        return find_away_names(actor=self.context["request"].user, requests=requests)

    def get_away_names(self, request: EmployeeRequest) -> list[str] | None:
        return self.away_names_by_request.get(request.id)

    def get_can_cancel(self, request: EmployeeRequest) -> bool:
        is_paid = hasattr(request, "overtimerequest") and request.overtimerequest.is_paid
        return super().get_can_cancel(request) and not is_paid


class TeamAbsenceSerializer(ModelSerializer[EmployeeRequest]):
    employee_name = serializers.CharField(source="employee.name")

    class Meta:
        model = EmployeeRequest
        fields = ["id", "employee_name", "start_date", "end_date", "status"]


class RequestDetailSerializer(RequestSummarySerializer):
    cancelled_by_name = serializers.CharField(source="cancelled_by.name", allow_null=True)
    approver_names = serializers.SerializerMethodField()
    team_absences = serializers.SerializerMethodField()

    class Meta:
        model = EmployeeRequest
        fields = [*RequestSummarySerializer.Meta.fields, "cancelled_by_name", "approver_names", "team_absences"]

    def get_approver_names(self, request: EmployeeRequest) -> list[str]:
        if request.status != RequestStatus.PENDING:
            return []
        approvers = get_approvers(employee=request.employee, organisation=self.context["request"].user.organisation)
        return sorted(approver.name for approver in approvers)

    @extend_schema_field(TeamAbsenceSerializer(many=True, allow_null=True))
    def get_team_absences(self, request: EmployeeRequest) -> Any:
        absences = list_team_absences(actor=self.context["request"].user, request=request)
        return None if absences is None else TeamAbsenceSerializer(absences, many=True).data

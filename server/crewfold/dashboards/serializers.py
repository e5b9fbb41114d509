from rest_framework import serializers

from crewfold.attendance.serializers.events import AttendanceSummarySerializer
from crewfold.core.fields import MonthField
from crewfold.core.serializers import Serializer
from crewfold.meetings.serializers import MeetingSummarySerializer


class HomeApprovalsSerializer(Serializer):
    count = serializers.IntegerField()
    oldest_at = serializers.DateTimeField(allow_null=True)


class HomeFiguresSerializer(Serializer):
    """A figure is null when the caller's roles or the enabled modules exclude it."""

    unread_notice_count = serializers.IntegerField()
    draft_entry_count = serializers.IntegerField(allow_null=True)
    low_stock_count = serializers.IntegerField(allow_null=True)
    open_opportunity_count = serializers.IntegerField(allow_null=True)
    factory_figure = serializers.FloatField(allow_null=True, help_text="Open work orders.")
    retail_figure = serializers.FloatField(allow_null=True, help_text="Today's sales.")
    hospitality_figure = serializers.FloatField(allow_null=True, help_text="Occupied rooms.")
    education_figure = serializers.FloatField(allow_null=True, help_text="Students.")
    construction_figure = serializers.FloatField(allow_null=True, help_text="Open snags.")
    device_count = serializers.IntegerField(allow_null=True)
    team_size = serializers.IntegerField(allow_null=True)
    team_checked_in_count = serializers.IntegerField(allow_null=True)
    letter_count = serializers.IntegerField(allow_null=True)
    annual_leave_days = serializers.FloatField(allow_null=True)
    latest_payslip_month = MonthField(allow_null=True)
    draft_payroll_month = MonthField(allow_null=True)
    posted_payroll_month = MonthField(allow_null=True)
    active_employee_count = serializers.IntegerField(allow_null=True)
    login_count = serializers.IntegerField(allow_null=True)
    has_site = serializers.BooleanField(allow_null=True)
    has_holidays = serializers.BooleanField(allow_null=True)
    has_colleagues = serializers.BooleanField(allow_null=True)
    has_yearly_leave = serializers.BooleanField(allow_null=True)
    own_open_task_count = serializers.IntegerField(allow_null=True)
    active_project_count = serializers.IntegerField(allow_null=True)
    week_logged_hours = serializers.FloatField(allow_null=True)


class HomeSerializer(Serializer):
    today = serializers.DateField()
    attendance = AttendanceSummarySerializer(allow_null=True)
    approvals = HomeApprovalsSerializer(allow_null=True)
    next_meeting = MeetingSummarySerializer(allow_null=True)
    figures = HomeFiguresSerializer()

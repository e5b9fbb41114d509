from django.db.models import F, QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.jobs import enqueue_after_commit
from crewfold.core.tables import TABLE_DOWNLOAD_SCHEMA, build_table_response
from crewfold.organisations.viewsets import ListMixin
from crewfold.workflows.models import OneTimeLogin
from crewfold.workflows.selectors import filter_ready_logins, get_login_progress
from crewfold.workflows.serializers.one_time_logins import LoginProgressSerializer, OneTimeLoginSerializer
from crewfold.workflows.services.one_time_logins import queue_logins
from crewfold.workflows.tasks import create_queued_logins
from crewfold.workflows.views.employees import HR_STAFF

EXPORT_TITLES = ["Name", "Department", "Organisation code", "Username", "One-time password"]


def build_export_row(login: OneTimeLogin, organisation_code: str) -> list[str]:
    employee = login.employee
    return [employee.name, employee.department, organisation_code, employee.user.username, login.password]


class OneTimeLoginViewSet(ListMixin[OneTimeLogin]):
    queryset = OneTimeLogin.objects.select_related("employee__user").annotate(name=F("employee__name")).order_by("name")
    serializer_class = OneTimeLoginSerializer
    search_fields = ["employee__name", "employee__employee_number", "employee__department"]
    access = dict.fromkeys(["list", "get_login_progress", "issue_logins", "export_logins"], HR_STAFF)

    def restrict_queryset(self, queryset: QuerySet[OneTimeLogin]) -> QuerySet[OneTimeLogin]:
        return filter_ready_logins(queryset)

    @action(["get"], detail=False, url_path="progress", serializer_class=LoginProgressSerializer)
    def get_login_progress(self, request: Request) -> Response:
        return self.build_response(get_login_progress(self.organisation))

    @action(["post"], detail=False, url_path="issue", serializer_class=LoginProgressSerializer)
    def issue_logins(self, request: Request) -> Response:
        """Queue a login for every current employee without one."""
        queue_logins(actor=self.actor)
        enqueue_after_commit(create_queued_logins)
        return self.build_response(get_login_progress(self.organisation))

    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    @action(["get"], detail=False, url_path="export")
    def export_logins(self, request: Request) -> HttpResponse:
        rows = (build_export_row(login, self.organisation.code) for login in self.get_queryset().iterator())
        response = build_table_response(request, name="one-time-passwords", titles=EXPORT_TITLES, rows=rows)
        record_audit_entry(
            actor=self.actor, category=AuditCategory.ACCESS, action="Exported passwords", subject=self.organisation
        )
        return response

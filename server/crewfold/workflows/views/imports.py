from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.memory import release_memory_after
from crewfold.core.tables import TABLE_DOWNLOAD_SCHEMA, ImportUploadSerializer, build_table_response
from crewfold.organisations.viewsets import ScopedViewSet
from crewfold.people.models import Employee
from crewfold.workflows.serializers.imports import EmployeeImportReportSerializer
from crewfold.workflows.services.employee_import.columns import list_columns
from crewfold.workflows.services.employee_import.exporting import iterate_export_rows
from crewfold.workflows.services.employee_import.importing import import_employees
from crewfold.workflows.services.employee_import.roster import list_leave_types, load_roster
from crewfold.workflows.views.employees import HR_STAFF


class EmployeeFileViewSet(ScopedViewSet[Employee]):
    parser_classes = [MultiPartParser]
    serializer_class = EmployeeImportReportSerializer
    input_serializers = {"import_employees": ImportUploadSerializer}
    access = dict.fromkeys(["import_employees", "get_employee_template", "export_employees"], HR_STAFF)

    def import_employees(self, request: Request) -> Response:
        """A dry run reports invalid cells in its reply. An import with any answers 422 and saves nothing."""
        return self.build_response(import_employees(actor=self.actor, **self.validate_body()))

    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    def get_employee_template(self, request: Request) -> HttpResponse:
        columns = list_columns(currency=self.organisation.currency, leave_types=list_leave_types(self.organisation))
        return build_table_response(
            request, name="people-template", titles=[column.title for column in columns], rows=[]
        )

    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    @release_memory_after
    def export_employees(self, request: Request) -> HttpResponse:
        roster = load_roster(self.organisation)
        titles = [column.title for column in roster.list_columns()]
        rows = iterate_export_rows(roster)
        response = build_table_response(request, name=f"people-{roster.today}", titles=titles, rows=rows)
        record_audit_entry(
            actor=self.actor, category=AuditCategory.PEOPLE, action="Exported people", subject=self.organisation
        )
        return response

from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.http import HttpResponse
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.search import SearchFilter
from crewfold.core.serializers import Serializer
from crewfold.core.tables import TABLE_DOWNLOAD_SCHEMA, build_table_response
from crewfold.organisations.viewsets import ListMixin, RetrieveMixin
from crewfold.payroll.access import PAYROLL_ACCESS
from crewfold.payroll.exports import build_gratuity_sheet, build_register, build_transfer_list
from crewfold.payroll.models import PayrollRun, Payslip, RunStatus
from crewfold.payroll.selectors.payslips import get_gratuity_sheet
from crewfold.payroll.serializers import (
    GratuityLineSerializer,
    NewPayrollRunSerializer,
    PayrollRunSerializer,
    PayslipSerializer,
    RunPostingSerializer,
)
from crewfold.payroll.services.drafts import calculate_payroll_run
from crewfold.payroll.services.posting import post_payroll_run

SEARCH_PARAMETER = OpenApiParameter("search", str, description="A name, employee number or department.")


class PayslipQuerySerializer(Serializer):
    needs_review = serializers.BooleanField(default=False, help_text="Only the payslips to review.")


class PayrollRunViewSet(ListMixin[PayrollRun], RetrieveMixin[PayrollRun]):
    queryset = PayrollRun.objects.select_related("organisation", "posted_by").order_by("-month")
    serializer_class = PayrollRunSerializer
    input_serializers = {"create": NewPayrollRunSerializer, "post_payroll_run": RunPostingSerializer}
    filter_backends = []
    # These search a run's payslips.
    search_fields = ["employee_name", "employee_number", "department"]
    access = dict.fromkeys(
        [
            *("list", "retrieve", "create", "post_payroll_run", "list_run_payslips", "list_gratuity_lines"),
            *("export_payroll_register", "export_gratuity_sheet", "export_bank_transfers"),
        ],
        PAYROLL_ACCESS,
    )

    def restrict_queryset(self, queryset: QuerySet[PayrollRun]) -> QuerySet[PayrollRun]:
        earlier_drafts = PayrollRun.objects.filter(
            organisation=self.organisation, status=RunStatus.DRAFT, month__lt=OuterRef("month")
        )
        return queryset.annotate(earlier_draft_month=Subquery(earlier_drafts.order_by("month").values("month")[:1]))

    def build_search_response(self, payslips: QuerySet[Payslip]) -> Response:
        return self.build_page_response(SearchFilter().filter_queryset(self.request, payslips, self))

    @extend_schema(responses={200: PayrollRunSerializer, 201: PayrollRunSerializer})
    def create(self, request: Request) -> Response:
        """Create the month's draft (201), or recalculate it (200)."""
        run, is_created = calculate_payroll_run(
            actor=self.actor, organisation=self.organisation, **self.validate_body()
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return self.build_response(self.get_queryset().get(id=run.id), status_code=status_code)

    @action(detail=True, methods=["post"], url_path="post")
    def post_payroll_run(self, request: Request, pk: UUID) -> Response:
        """Post the run and its journals. Answers 409 `inputs_changed` when the draft needs recalculating."""
        run = self.get_object()
        post_payroll_run(actor=self.actor, run=run, **self.validate_body())
        return self.build_response(run)

    @extend_schema(parameters=[SEARCH_PARAMETER, PayslipQuerySerializer], responses=PayslipSerializer(many=True))
    @action(detail=True, url_path="payslips", serializer_class=PayslipSerializer)
    def list_run_payslips(self, request: Request, pk: UUID) -> Response:
        payslips = self.get_object().payslips.order_by("employee_name")
        if self.validate_query(PayslipQuerySerializer)["needs_review"]:
            payslips = payslips.filter(needs_review=True)
        return self.build_search_response(payslips)

    @extend_schema(parameters=[SEARCH_PARAMETER], responses=GratuityLineSerializer(many=True))
    @action(detail=True, url_path="gratuity", serializer_class=GratuityLineSerializer)
    def list_gratuity_lines(self, request: Request, pk: UUID) -> Response:
        return self.build_search_response(get_gratuity_sheet(self.get_object()))

    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    @action(detail=True, url_path="exports/register")
    def export_payroll_register(self, request: Request, pk: UUID) -> HttpResponse:
        return build_table_response(request, **build_register(self.get_object())._asdict())

    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    @action(detail=True, url_path="exports/gratuity")
    def export_gratuity_sheet(self, request: Request, pk: UUID) -> HttpResponse:
        return build_table_response(request, **build_gratuity_sheet(self.get_object())._asdict())

    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    @action(detail=True, url_path="exports/bank-transfers")
    def export_bank_transfers(self, request: Request, pk: UUID) -> HttpResponse:
        return build_table_response(request, **build_transfer_list(self.get_object())._asdict())

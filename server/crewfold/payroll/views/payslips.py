from uuid import UUID

from django.db.models import QuerySet
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.organisations.documents import PrintableDocumentSerializer
from crewfold.organisations.viewsets import ListMixin, RetrieveMixin, SerializerClass
from crewfold.payroll.access import PAYROLL_ACCESS, PAYSLIP_ACCESS
from crewfold.payroll.documents import render_payslip
from crewfold.payroll.models import Payslip
from crewfold.payroll.selectors.payslips import get_gratuity_balance, get_own_payslips
from crewfold.payroll.serializers import GratuityBalanceSerializer, PayslipDetailSerializer, PayslipSerializer


class PayslipViewSet(ListMixin[Payslip], RetrieveMixin[Payslip]):
    """The list holds the caller's own posted payslips. HR may also open any other by its id."""

    queryset = Payslip.objects.select_related("run").order_by("-run__month")
    serializer_class = PayslipDetailSerializer
    filter_backends = []
    access = dict.fromkeys(["list", "retrieve", "get_payslip_document", "get_gratuity_balance"], PAYSLIP_ACCESS)

    def get_serializer_class(self) -> SerializerClass:
        return PayslipSerializer if self.action == "list" else super().get_serializer_class()

    def restrict_queryset(self, queryset: QuerySet[Payslip]) -> QuerySet[Payslip]:
        if self.detail and PAYROLL_ACCESS.allows_user(self.actor):
            return queryset
        return queryset & get_own_payslips(self.actor)

    @action(detail=True, url_path="document", serializer_class=PrintableDocumentSerializer)
    def get_payslip_document(self, request: Request, pk: UUID) -> Response:
        return self.build_response(render_payslip(self.get_object(), self.organisation))

    @action(detail=False, url_path="gratuity", serializer_class=GratuityBalanceSerializer)
    def get_gratuity_balance(self, request: Request) -> Response:
        """The caller's opening balance, and everything that posted runs have accrued."""
        return self.build_response(get_gratuity_balance(self.actor))

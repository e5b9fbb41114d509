from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.approvals.models import RequestKind
from crewfold.approvals.viewsets import RequestViewSet, build_request_access
from crewfold.core.serializers import ReasonSerializer
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module
from crewfold.organisations.viewsets import ScopedViewSet, Values
from crewfold.overtime.models import OvertimeRequest
from crewfold.overtime.serializers import (
    NewOvertimeSerializer,
    OvertimePreviewSerializer,
    OvertimeRequestSerializer,
    OvertimeTermsSerializer,
)
from crewfold.overtime.services import (
    approve_overtime_request,
    cancel_overtime_request,
    preview_overtime,
    submit_overtime_request,
)


class OvertimeRequestViewSet(RequestViewSet[OvertimeRequest]):
    # The redundant filter lets PostgreSQL skip the other kinds in the shared table.
    queryset = OvertimeRequest.objects.filter(kind=RequestKind.OVERTIME).order_by("-created_at")
    serializer_class = OvertimeRequestSerializer
    input_serializers = {"create": NewOvertimeSerializer, "refuse": ReasonSerializer}
    access = build_request_access(Module.HR)

    def create_record(self, values: Values) -> OvertimeRequest:
        return submit_overtime_request(actor=self.actor, **values)

    def approve_record(self, record: OvertimeRequest) -> None:
        approve_overtime_request(actor=self.actor, overtime_request=record)

    def cancel_record(self, record: OvertimeRequest) -> None:
        cancel_overtime_request(actor=self.actor, overtime_request=record)


class OvertimePreviewViewSet(ScopedViewSet[OvertimeRequest]):
    serializer_class = OvertimePreviewSerializer
    access = {"get_overtime_preview": Access(modules=[Module.HR])}

    @extend_schema(parameters=[OvertimeTermsSerializer])
    def get_overtime_preview(self, request: Request) -> Response:
        """What the caller would get for this overtime. It holds their own pay, so clients must not store it."""
        return self.build_response(preview_overtime(actor=self.actor, **self.validate_query(OvertimeTermsSerializer)))

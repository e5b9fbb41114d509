from crewfold.approvals.viewsets import RequestViewSet, build_request_access
from crewfold.core.serializers import ReasonSerializer
from crewfold.organisations.models import Module
from crewfold.organisations.viewsets import Values
from crewfold.overtime.models import OvertimeRequest
from crewfold.overtime.serializers import NewOvertimeSerializer, OvertimeRequestSerializer
from crewfold.overtime.services import approve_overtime_request, cancel_overtime_request, submit_overtime_request


class OvertimeRequestViewSet(RequestViewSet[OvertimeRequest]):
    queryset = OvertimeRequest.objects.order_by("-created_at")
    serializer_class = OvertimeRequestSerializer
    input_serializers = {"create": NewOvertimeSerializer, "refuse": ReasonSerializer}
    access = build_request_access(Module.HR)

    def create_record(self, values: Values) -> OvertimeRequest:
        return submit_overtime_request(actor=self.actor, **values)

    def approve_record(self, record: OvertimeRequest) -> None:
        approve_overtime_request(actor=self.actor, overtime_request=record)

    def cancel_record(self, record: OvertimeRequest) -> None:
        cancel_overtime_request(actor=self.actor, overtime_request=record)

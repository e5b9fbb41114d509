from crewfold.approvals.viewsets import RequestViewSet, build_request_access
from crewfold.core.serializers import ReasonSerializer
from crewfold.leave.models import LeaveRequest
from crewfold.leave.serializers import LeaveRequestSerializer, NewLeaveSerializer
from crewfold.leave.services.requests import approve_leave_request, cancel_leave_request, submit_leave_request
from crewfold.organisations.models import Module
from crewfold.organisations.viewsets import Values


class LeaveRequestViewSet(RequestViewSet[LeaveRequest]):
    queryset = LeaveRequest.objects.select_related("leave_type").order_by("-created_at")
    serializer_class = LeaveRequestSerializer
    input_serializers = {"create": NewLeaveSerializer, "refuse": ReasonSerializer}
    access = build_request_access(Module.HR)

    def create_record(self, values: Values) -> LeaveRequest:
        return submit_leave_request(actor=self.actor, **values)

    def approve_record(self, record: LeaveRequest) -> None:
        approve_leave_request(actor=self.actor, leave_request=record)

    def cancel_record(self, record: LeaveRequest) -> None:
        cancel_leave_request(actor=self.actor, leave_request=record)

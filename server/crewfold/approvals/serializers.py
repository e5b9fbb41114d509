from rest_framework import serializers

from crewfold.approvals.models import EmployeeRequest, RequestT
from crewfold.approvals.selectors import can_cancel_request, can_decide_request
from crewfold.core.serializers import ModelSerializer

REQUEST_FIELDS = [
    "id",
    "employee_id",
    "employee_name",
    "reason",
    "status",
    "created_at",
    "decided_by",
    "decided_by_name",
    "decided_at",
    "refuse_reason",
    "cancelled_at",
    "can_decide",
    "can_cancel",
]


class EmployeeRequestSerializer(ModelSerializer[RequestT]):
    employee_id = serializers.UUIDField()
    employee_name = serializers.CharField(source="employee.name")
    decided_by = serializers.UUIDField(source="decided_by_id", allow_null=True)
    decided_by_name = serializers.CharField(source="decided_by.name", allow_null=True)
    can_decide = serializers.SerializerMethodField()
    can_cancel = serializers.SerializerMethodField()

    def get_can_decide(self, request: EmployeeRequest) -> bool:
        return can_decide_request(actor=self.context["request"].user, request=request)

    def get_can_cancel(self, request: RequestT) -> bool:
        return can_cancel_request(actor=self.context["request"].user, request=request)

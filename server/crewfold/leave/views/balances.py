from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.leave.models import LeaveMovement, LeaveType
from crewfold.leave.selectors import get_balances
from crewfold.leave.serializers import LeaveAdjustmentSerializer, LeaveBalanceSerializer, LeaveMovementSerializer
from crewfold.leave.services.balances import adjust_balance
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, ScopedViewSet, Values


class LeaveBalanceViewSet(ScopedViewSet[LeaveType]):
    serializer_class = LeaveBalanceSerializer
    filter_backends = []
    access = {"list": Access(modules=[Module.HR])}

    @extend_schema(operation_id="listLeaveBalances")
    def list(self, request: Request) -> Response:
        """The caller's balance for each leave type."""
        return self.build_page_response(get_balances(self.actor.employee))


@extend_schema_view(create=extend_schema(operation_id="adjustLeaveBalance"))
class LeaveAdjustmentViewSet(CreateMixin[LeaveMovement]):
    queryset = LeaveMovement.objects.select_related("leave_type")
    serializer_class = LeaveMovementSerializer
    input_serializers = {"create": LeaveAdjustmentSerializer}
    access = {"create": Access(roles=[Role.HR], modules=[Module.HR])}

    def create_record(self, values: Values) -> LeaveMovement:
        return adjust_balance(actor=self.actor, **values)

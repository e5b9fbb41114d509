from crewfold.leave.models import LeaveType
from crewfold.leave.serializers import LeaveTypeChangeSerializer, LeaveTypeSerializer, NewLeaveTypeSerializer
from crewfold.leave.services.leave_types import create_leave_type, update_leave_type
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, ListMixin, UpdateMixin, Values


class LeaveTypeViewSet(ListMixin[LeaveType], CreateMixin[LeaveType], UpdateMixin[LeaveType]):
    queryset = LeaveType.objects.order_by("created_at")
    serializer_class = LeaveTypeSerializer
    input_serializers = {"create": NewLeaveTypeSerializer, "partial_update": LeaveTypeChangeSerializer}
    access = dict.fromkeys(["list", "create", "partial_update"], Access(roles=[Role.HR], modules=[Module.HR]))

    def create_record(self, values: Values) -> LeaveType:
        return create_leave_type(actor=self.actor, **values)

    def update_record(self, record: LeaveType, values: Values) -> None:
        update_leave_type(actor=self.actor, leave_type=record, **values)

from django.db.models import QuerySet, Value
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.filters import FilterSet
from crewfold.leave.models import LeaveAllocation, LeaveMovement, LeaveType
from crewfold.leave.selectors import annotate_taken_days, get_balance_holder, get_balances
from crewfold.leave.serializers import (
    BalanceHolderSerializer,
    LeaveAdjustmentSerializer,
    LeaveAllocationSerializer,
    LeaveBalanceSerializer,
    LeaveMovementSerializer,
    NewLeaveAllocationSerializer,
)
from crewfold.leave.services.allocation import allocate_extra_days
from crewfold.leave.services.balances import adjust_balance
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, ListMixin, ScopedViewSet, Values


class LeaveBalanceViewSet(ScopedViewSet[LeaveType]):
    serializer_class = LeaveBalanceSerializer
    filter_backends = []
    access = {"list": Access(modules=[Module.HR])}

    @extend_schema(operation_id="listLeaveBalances", parameters=[BalanceHolderSerializer])
    def list(self, request: Request) -> Response:
        """The caller's balance for each leave type. HR may name another employee."""
        employee = get_balance_holder(actor=self.actor, **self.validate_query(BalanceHolderSerializer))
        year = self.organisation.get_today().year
        leave_types = get_balances(organisation_id=employee.organisation_id, employee_id=employee.id)
        balances = annotate_taken_days(leave_types, employee=employee, year=year)
        return self.build_page_response(balances.annotate(employee_id=Value(employee.id)))


class LeaveMovementFilterSet(FilterSet):
    type = filters.CharFilter("leave_type__code")


@extend_schema_view(list=extend_schema(parameters=[BalanceHolderSerializer]))
class LeaveMovementViewSet(ListMixin[LeaveMovement]):
    queryset = LeaveMovement.objects.select_related("leave_type").order_by("-created_at")
    serializer_class = LeaveMovementSerializer
    filterset_class = LeaveMovementFilterSet
    access = {"list": Access(modules=[Module.HR])}

    def restrict_queryset(self, queryset: QuerySet[LeaveMovement]) -> QuerySet[LeaveMovement]:
        employee = get_balance_holder(actor=self.actor, **self.validate_query(BalanceHolderSerializer))
        return queryset.filter(employee=employee)


@extend_schema_view(create=extend_schema(operation_id="adjustLeaveBalance"))
class LeaveAdjustmentViewSet(CreateMixin[LeaveMovement]):
    queryset = LeaveMovement.objects.select_related("leave_type")
    serializer_class = LeaveMovementSerializer
    input_serializers = {"create": LeaveAdjustmentSerializer}
    access = {"create": Access(roles=[Role.HR], modules=[Module.HR])}

    def create_record(self, values: Values) -> LeaveMovement:
        return adjust_balance(actor=self.actor, **values)


class LeaveAllocationViewSet(ListMixin[LeaveAllocation], CreateMixin[LeaveAllocation]):
    queryset = LeaveAllocation.objects.select_related("leave_type").order_by("-created_at")
    serializer_class = LeaveAllocationSerializer
    input_serializers = {"create": NewLeaveAllocationSerializer}
    access = dict.fromkeys(["list", "create"], Access(roles=[Role.HR], modules=[Module.HR]))

    def create_record(self, values: Values) -> LeaveAllocation:
        return allocate_extra_days(actor=self.actor, **values)

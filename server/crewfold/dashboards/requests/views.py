from typing import Any

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.approvals.models import MODULE_BY_KIND, EmployeeRequest, RequestKind
from crewfold.approvals.selectors import get_approvers, select_employees
from crewfold.approvals.viewsets import RequestFilterSet
from crewfold.dashboards.requests.selectors import get_request_summaries
from crewfold.dashboards.requests.serializers import RequestDetailSerializer, RequestSummarySerializer
from crewfold.organisations.access import Access
from crewfold.organisations.viewsets import ListMixin, RetrieveMixin, ScopedViewSet, SerializerClass
from crewfold.people.models import Employee
from crewfold.people.serializers.employees import ColleagueSerializer

ANY_REQUEST_MODULE = Access(modules=sorted(set(MODULE_BY_KIND.values())))


class RequestListFilterSet(RequestFilterSet):
    kind = filters.ChoiceFilter(choices=RequestKind.choices)
    scope = filters.ChoiceFilter(choices=[("own", "own"), ("team", "team")], method="filter_scope")
    order = filters.ChoiceFilter(choices=[("oldest", "oldest")], method="order_oldest_first")

    def filter_scope(self, requests: QuerySet[EmployeeRequest], name: str, scope: str) -> QuerySet[EmployeeRequest]:
        request: Any = self.request
        employee_id = request.user.employee_id
        return requests.filter(employee_id=employee_id) if scope == "own" else requests.exclude(employee_id=employee_id)

    def order_oldest_first(self, requests: QuerySet[EmployeeRequest], *_: str) -> QuerySet[EmployeeRequest]:
        return requests.order_by("created_at")


@extend_schema_view(list=extend_schema(operation_id="listRequests"), retrieve=extend_schema(operation_id="getRequest"))
class CombinedRequestViewSet(ListMixin[EmployeeRequest], RetrieveMixin[EmployeeRequest]):
    queryset = EmployeeRequest.objects.all()
    filterset_class = RequestListFilterSet
    search_fields = ["employee__name"]
    access = dict.fromkeys(["list", "retrieve"], ANY_REQUEST_MODULE)

    def get_serializer_class(self) -> SerializerClass:
        return RequestDetailSerializer if self.action == "retrieve" else RequestSummarySerializer

    def restrict_queryset(self, queryset: QuerySet[EmployeeRequest]) -> QuerySet[EmployeeRequest]:
        requests = get_request_summaries(self.actor).order_by("-created_at")
        return select_employees(requests, is_list=self.action == "list")


class ApproverViewSet(ScopedViewSet[Employee]):
    queryset = Employee.objects.order_by("name")
    serializer_class = ColleagueSerializer
    filter_backends = []
    access = {"list": ANY_REQUEST_MODULE}

    @extend_schema(operation_id="listApprovers")
    def list(self, request: Request) -> Response:
        """Who is asked to decide the caller's requests."""
        approvers = get_approvers(employee=self.actor.employee, organisation=self.organisation)
        employee_ids = [approver.employee_id for approver in approvers]
        return self.build_page_response(self.get_queryset().filter(id__in=employee_ids))

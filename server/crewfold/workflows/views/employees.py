from uuid import UUID

from django.db.models import F, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.audit.models import AuditEntry
from crewfold.audit.serializers import AuditEntrySerializer
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, ListMixin, RetrieveMixin, UpdateMixin, Values
from crewfold.people.models import Employee, EmployeeStatus, RecruitStage
from crewfold.people.selectors import annotate_pay, get_people_summary
from crewfold.people.serializers import employees as serializers
from crewfold.people.services.employees import delete_candidate
from crewfold.people.views.directory import ColleagueFilterSet
from crewfold.workflows.services.employment import add_employee, change_employee, hire_candidate

HR_STAFF = Access(roles=[Role.HR], modules=[Module.HR])


class EmployeeFilterSet(ColleagueFilterSet):
    status = filters.ChoiceFilter(choices=EmployeeStatus.choices)
    recruit_stage = filters.ChoiceFilter(choices=RecruitStage.choices)
    has_exit_date = filters.BooleanFilter(field_name="exit_date", lookup_expr="isnull", exclude=True)


class EmployeeViewSet(
    ListMixin[Employee], RetrieveMixin[Employee], CreateMixin[Employee], UpdateMixin[Employee], DestroyMixin[Employee]
):
    queryset = Employee.objects.annotate(manager_name=F("manager__name"), successor_name=F("successor__name")).order_by(
        "name"
    )
    serializer_class = serializers.EmployeeSerializer
    input_serializers = {
        "create": serializers.EmployeeInputSerializer,
        "partial_update": serializers.EmployeeInputSerializer,
        "hire": serializers.HireSerializer,
        "exit": serializers.ExitSerializer,
    }
    filterset_class = EmployeeFilterSet
    search_fields = ["search_text"]
    access = dict.fromkeys(
        [*input_serializers, "list", "retrieve", "destroy", "get_people_summary", "list_pay_rates", "list_history"],
        HR_STAFF,
    )

    def restrict_queryset(self, queryset: QuerySet[Employee]) -> QuerySet[Employee]:
        return annotate_pay(queryset, on_date=self.organisation.get_today())

    def create_record(self, values: Values) -> Employee:
        return self.get_queryset().get(id=add_employee(actor=self.actor, **values).id)

    def update_record(self, record: Employee, values: Values) -> None:
        change_employee(actor=self.actor, employee=record, **values)

    def delete_record(self, record: Employee) -> None:
        delete_candidate(actor=self.actor, employee=record)

    @action(["post"], detail=True)
    def hire(self, request: Request, pk: UUID) -> Response:
        hire_candidate(actor=self.actor, employee=self.get_object(), **self.validate_body())
        return self.build_response(self.get_object())

    @action(["post"], detail=True)
    def exit(self, request: Request, pk: UUID) -> Response:
        """Takes effect once `exitDate` has passed. Setting the employee's `exitDate` to null cancels it."""
        change_employee(actor=self.actor, employee=self.get_object(), **self.validate_body())
        return self.build_response(self.get_object())

    @action(["get"], detail=False, url_path="summary", serializer_class=serializers.PeopleSummarySerializer)
    def get_people_summary(self, request: Request) -> Response:
        return self.build_response(get_people_summary(self.organisation))

    @extend_schema(responses=serializers.PayRateSerializer(many=True), filters=False)
    @action(["get"], detail=True, url_path="pay-rates", serializer_class=serializers.PayRateSerializer)
    def list_pay_rates(self, request: Request, pk: UUID) -> Response:
        return self.build_page_response(self.get_object().pay_rates.order_by("-effective_month"))

    @extend_schema(operation_id="listEmployeeHistory", responses=AuditEntrySerializer(many=True), filters=False)
    @action(["get"], detail=True, url_path="history", serializer_class=AuditEntrySerializer)
    def list_history(self, request: Request, pk: UUID) -> Response:
        entries = AuditEntry.objects.filter(organisation=self.organisation, subject_id=self.get_object().id)
        return self.build_page_response(entries.select_related("actor__employee").order_by("-created_at"))

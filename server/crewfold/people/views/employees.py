from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view

from crewfold.core.filters import FilterSet
from crewfold.organisations.access import SIGNED_IN, Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, ListMixin, RetrieveMixin, UpdateMixin, Values
from crewfold.people.models import Employee, EmployeeStatus, RecruitStage
from crewfold.people.selectors import annotate_pay
from crewfold.people.serializers.employees import ColleagueSerializer, EmployeeInputSerializer, EmployeeSerializer
from crewfold.people.services.employees import create_employee, update_employee

HR_STAFF = Access(roles=[Role.HR], modules=[Module.HR])


class ColleagueFilterSet(FilterSet):
    department = filters.CharFilter()
    manager_id = filters.UUIDFilter()


class EmployeeFilterSet(ColleagueFilterSet):
    status = filters.ChoiceFilter(choices=EmployeeStatus.choices)
    recruit_stage = filters.ChoiceFilter(choices=RecruitStage.choices)


class EmployeeViewSet(ListMixin[Employee], RetrieveMixin[Employee], CreateMixin[Employee], UpdateMixin[Employee]):
    queryset = Employee.objects.select_related("manager").order_by("name")
    serializer_class = EmployeeSerializer
    input_serializers = {"create": EmployeeInputSerializer, "partial_update": EmployeeInputSerializer}
    filterset_class = EmployeeFilterSet
    search_fields = ["name", "employee_number", "department", "job_title"]
    access = dict.fromkeys(["list", "retrieve", "create", "partial_update"], HR_STAFF)

    def restrict_queryset(self, queryset: QuerySet[Employee]) -> QuerySet[Employee]:
        return annotate_pay(queryset, on_date=self.organisation.get_today())

    def create_record(self, values: Values) -> Employee:
        employee = create_employee(actor=self.actor, organisation=self.organisation, **values)
        return self.get_queryset().get(id=employee.id)

    def update_record(self, record: Employee, values: Values) -> None:
        update_employee(actor=self.actor, employee=record, **values)


@extend_schema_view(list=extend_schema(operation_id="listColleagues"))
class DirectoryViewSet(ListMixin[Employee]):
    queryset = (
        Employee.objects.filter(status=EmployeeStatus.ACTIVE).only(*ColleagueSerializer.Meta.fields).order_by("name")
    )
    serializer_class = ColleagueSerializer
    filterset_class = ColleagueFilterSet
    search_fields = ["name", "department", "job_title"]
    access = {"list": SIGNED_IN}

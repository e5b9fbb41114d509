from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view

from crewfold.core.filters import FilterSet
from crewfold.organisations.access import SIGNED_IN
from crewfold.organisations.viewsets import ListMixin
from crewfold.people.models import Employee, EmployeeStatus
from crewfold.people.serializers.employees import ColleagueSerializer
from crewfold.people.views.users import MANAGE_LOGINS


class ColleagueFilterSet(FilterSet):
    department = filters.CharFilter()
    manager_id = filters.UUIDFilter()


@extend_schema_view(list=extend_schema(operation_id="listColleagues"))
class DirectoryViewSet(ListMixin[Employee]):
    queryset = (
        Employee.objects.filter(status=EmployeeStatus.ACTIVE).only(*ColleagueSerializer.Meta.fields).order_by("name")
    )
    serializer_class = ColleagueSerializer
    filterset_class = ColleagueFilterSet
    search_fields = ["search_text"]
    access = {"list": SIGNED_IN}


@extend_schema_view(list=extend_schema(operation_id="listEmployeesWithoutLogin"))
class EmployeeWithoutLoginViewSet(DirectoryViewSet):
    """The active employees who can be issued a login."""

    queryset = DirectoryViewSet.queryset.filter(user__isnull=True)
    access = {"list": MANAGE_LOGINS}

from django.db.models import QuerySet, Value
from django.db.models.functions import Lower
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view

from crewfold.core.filters import FilterSet
from crewfold.core.search import MAX_SEARCH_LENGTH, MAX_SEARCH_WORD_COUNT
from crewfold.organisations.access import SIGNED_IN
from crewfold.organisations.viewsets import ListMixin
from crewfold.people.models import Employee, EmployeeStatus
from crewfold.people.serializers.employees import ColleagueSerializer


class ColleagueFilterSet(FilterSet):
    department = filters.CharFilter()
    manager_id = filters.UUIDFilter()
    search = filters.CharFilter(method="filter_search", max_length=MAX_SEARCH_LENGTH)

    def filter_search(self, employees: QuerySet[Employee], name: str, search: str) -> QuerySet[Employee]:
        for word in search.split()[:MAX_SEARCH_WORD_COUNT]:
            employees = employees.filter(search_text__contains=Lower(Value(word)))
        return employees


@extend_schema_view(list=extend_schema(operation_id="listColleagues"))
class DirectoryViewSet(ListMixin[Employee]):
    queryset = (
        Employee.objects.filter(status=EmployeeStatus.ACTIVE).only(*ColleagueSerializer.Meta.fields).order_by("name")
    )
    serializer_class = ColleagueSerializer
    filterset_class = ColleagueFilterSet
    filter_backends = [filters.DjangoFilterBackend]
    access = {"list": SIGNED_IN}

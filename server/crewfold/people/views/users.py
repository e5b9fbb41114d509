from django.db.models import QuerySet
from django_filters import rest_framework as filters

from crewfold.core.filters import FilterSet
from crewfold.organisations.access import Access
from crewfold.organisations.models import Role
from crewfold.organisations.viewsets import CreateMixin, ListMixin, RetrieveMixin, UpdateMixin, Values
from crewfold.people.models import User
from crewfold.people.serializers.users import NewUserSerializer, UserChangeSerializer, UserSerializer
from crewfold.people.services.users import create_user, update_user

MANAGE_LOGINS = Access(roles=[Role.HR, Role.ADMIN])


class UserFilterSet(FilterSet):
    employee_id = filters.UUIDFilter()
    role = filters.ChoiceFilter(choices=Role.choices, method="filter_role")

    def filter_role(self, users: QuerySet[User], name: str, role: str) -> QuerySet[User]:
        return users.filter(roles__contains=[role])


class UserViewSet(ListMixin[User], RetrieveMixin[User], CreateMixin[User], UpdateMixin[User]):
    queryset = User.objects.select_related("employee").order_by("employee__name")
    serializer_class = UserSerializer
    input_serializers = {"create": NewUserSerializer, "partial_update": UserChangeSerializer}
    filterset_class = UserFilterSet
    search_fields = ["username", "employee__name"]
    access = dict.fromkeys(["list", "retrieve", "create", "partial_update"], MANAGE_LOGINS)

    def restrict_queryset(self, queryset: QuerySet[User]) -> QuerySet[User]:
        # Redundant as a scope, but it lets PostgreSQL read the page from the index of employees by name.
        return queryset.filter(employee__organisation=self.organisation)

    def create_record(self, values: Values) -> User:
        return create_user(actor=self.actor, **values)

    def update_record(self, record: User, values: Values) -> None:
        update_user(actor=self.actor, user=record, **values)

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view

from crewfold.core.filters import FilterSet
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module
from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, ListMixin, RetrieveMixin, UpdateMixin, Values
from crewfold.projects.access import PROJECT_MEMBERS, PROJECT_PLANNERS
from crewfold.projects.models import Project, Task, TaskStatus
from crewfold.projects.selectors import filter_visible_tasks
from crewfold.projects.serializers import (
    NewTaskSerializer,
    ProjectOptionSerializer,
    ProjectSerializer,
    TaskChangeSerializer,
    TaskSerializer,
)
from crewfold.projects.services import create_task, delete_task, update_task


class ProjectFilterSet(FilterSet):
    is_archived = filters.BooleanFilter()


class TaskFilterSet(FilterSet):
    project_id = filters.UUIDFilter()
    assignee_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=TaskStatus.choices)
    is_active = filters.BooleanFilter(method="filter_active", help_text="Not done, and in a project not archived.")

    def filter_active(self, tasks: QuerySet[Task], name: str, is_active: bool) -> QuerySet[Task]:
        condition = {"status__in": [TaskStatus.OPEN, TaskStatus.DOING], "project__is_archived": False}
        return tasks.filter(**condition) if is_active else tasks.exclude(**condition)


class ProjectViewSet(ListMixin[Project], RetrieveMixin[Project], CreateMixin[Project], UpdateMixin[Project]):
    queryset = Project.objects.order_by("name")
    serializer_class = ProjectSerializer
    input_serializers = {"create": ProjectSerializer, "partial_update": ProjectSerializer}
    filterset_class = ProjectFilterSet
    search_fields = ["name", "customer"]
    access = dict.fromkeys(["list", "retrieve", "create", "partial_update"], PROJECT_PLANNERS)


@extend_schema_view(list=extend_schema(operation_id="listProjectOptions"))
class ProjectOptionViewSet(ListMixin[Project]):
    queryset = Project.objects.filter(is_archived=False).order_by("name")
    serializer_class = ProjectOptionSerializer
    search_fields = ["name"]
    access = {"list": Access(modules=[Module.PROJECTS, Module.TIMESHEETS, Module.CONSTRUCTION])}


class TaskViewSet(ListMixin[Task], RetrieveMixin[Task], CreateMixin[Task], UpdateMixin[Task], DestroyMixin[Task]):
    queryset = Task.objects.select_related("project", "assignee").order_by("-created_at")
    serializer_class = TaskSerializer
    input_serializers = {"create": NewTaskSerializer, "partial_update": TaskChangeSerializer}
    filterset_class = TaskFilterSet
    search_fields = ["title", "project__name"]
    access = {
        **dict.fromkeys(["list", "retrieve", "partial_update"], PROJECT_MEMBERS),
        **dict.fromkeys(["create", "destroy"], PROJECT_PLANNERS),
    }

    def restrict_queryset(self, queryset: QuerySet[Task]) -> QuerySet[Task]:
        return filter_visible_tasks(queryset, actor=self.actor)

    def create_record(self, values: Values) -> Task:
        return create_task(actor=self.actor, **values)

    def update_record(self, record: Task, values: Values) -> None:
        update_task(actor=self.actor, task=record, **values)

    def delete_record(self, record: Task) -> None:
        delete_task(record)

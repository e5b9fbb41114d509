"""Projects and tasks with their logged hours."""

from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.organisations.viewsets import ListMixin, RetrieveMixin, ScopedViewSet
from crewfold.projects.access import PROJECT_MEMBERS, PROJECT_PLANNERS
from crewfold.projects.models import Project, Task
from crewfold.projects.selectors import annotate_task_counts, filter_visible_tasks
from crewfold.projects.views import ProjectViewSet
from crewfold.timesheets.selectors import annotate_project_hours, get_task_hours
from crewfold.timesheets.serializers import ProjectSummarySerializer, TaskHoursSerializer


@extend_schema_view(
    list=extend_schema(operation_id="listProjectSummaries"), retrieve=extend_schema(operation_id="getProjectSummary")
)
class ProjectSummaryViewSet(ListMixin[Project], RetrieveMixin[Project]):
    queryset = ProjectViewSet.queryset
    serializer_class = ProjectSummarySerializer
    filterset_class = ProjectViewSet.filterset_class
    search_fields = ProjectViewSet.search_fields
    access = dict.fromkeys(["list", "retrieve"], PROJECT_PLANNERS)

    def restrict_queryset(self, queryset: QuerySet[Project]) -> QuerySet[Project]:
        return annotate_project_hours(annotate_task_counts(queryset))


class TaskHoursViewSet(ScopedViewSet[Task]):
    queryset = Task.objects.all()
    serializer_class = TaskHoursSerializer
    access = {"get_task_hours": PROJECT_MEMBERS}

    def restrict_queryset(self, queryset: QuerySet[Task]) -> QuerySet[Task]:
        return filter_visible_tasks(queryset, actor=self.actor)

    @action(detail=True, url_path="hours")
    def get_task_hours(self, request: Request, pk: UUID) -> Response:
        return self.build_response(get_task_hours(self.get_object()))

from django.db.models import OuterRef, QuerySet

from crewfold.core.queries import Figures, build_count_subquery
from crewfold.organisations.models import Module
from crewfold.people.models import User
from crewfold.projects.access import PLANNER_ROLES
from crewfold.projects.models import Project, Task, TaskStatus


def annotate_task_counts(projects: QuerySet[Project]) -> QuerySet[Project]:
    tasks = Task.objects.filter(project=OuterRef("pk"))
    return projects.annotate(
        task_count=build_count_subquery(tasks),
        doing_task_count=build_count_subquery(tasks.filter(status=TaskStatus.DOING)),
        done_task_count=build_count_subquery(tasks.filter(status=TaskStatus.DONE)),
    )


def filter_visible_tasks(tasks: QuerySet[Task], *, actor: User) -> QuerySet[Task]:
    return tasks if actor.has_role(*PLANNER_ROLES) else tasks.filter(assignee=actor.employee_id)


def build_project_figures(actor: User) -> Figures:
    if not actor.organisation.has_module(Module.PROJECTS):
        return {}
    own_tasks = Task.objects.filter(assignee=actor.employee_id, project__is_archived=False)
    figures: Figures = {"own_open_task_count": build_count_subquery(own_tasks.exclude(status=TaskStatus.DONE))}
    if actor.has_role(*PLANNER_ROLES):
        projects = Project.objects.filter(organisation=actor.organisation, is_archived=False)
        figures["active_project_count"] = build_count_subquery(projects)
    return figures

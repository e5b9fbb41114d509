from django.db import models

from crewfold.core.indexes import build_search_index
from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee


class TaskStatus(models.TextChoices):
    OPEN = "open"
    DOING = "doing"
    DONE = "done"


class Project(OrganisationRecord):
    name = models.CharField(max_length=120)
    customer = models.CharField(max_length=120)
    # An archived project keeps its tasks and hours, and is left out of pickers.
    is_archived = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "name", "id"]),
            build_search_index("project_search", "name", "customer"),
        ]

    def __str__(self) -> str:
        return self.name


class Task(OrganisationRecord):
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="tasks", db_index=False)
    title = models.CharField(max_length=200)
    description = models.CharField(max_length=2000, blank=True)
    status = models.CharField(max_length=8, choices=TaskStatus.choices, default=TaskStatus.OPEN)
    assignee = models.ForeignKey(Employee, null=True, on_delete=models.PROTECT, related_name="+")
    due_date = models.DateField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["project", "status"]),
            models.Index(fields=["organisation", "-created_at", "-id"]),
            build_search_index("task_search", "title"),
        ]
        constraints = [
            models.CheckConstraint(name="task_status_valid", condition=models.Q(status__in=TaskStatus.values))
        ]

    def __str__(self) -> str:
        return self.title

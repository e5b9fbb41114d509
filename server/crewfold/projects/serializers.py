from rest_framework import serializers

from crewfold.core.serializers import ModelSerializer
from crewfold.organisations.fields import ScopedRelatedField
from crewfold.people.models import Employee, EmployeeStatus
from crewfold.projects.models import Project, Task


class ProjectOptionSerializer(ModelSerializer[Project]):
    """What every employee may know about a project."""

    class Meta:
        model = Project
        fields = ["id", "name"]


class ProjectSerializer(ModelSerializer[Project]):
    id = serializers.UUIDField(required=False)

    class Meta:
        model = Project
        fields = ["id", "name", "customer", "is_archived"]


class TaskSerializer(ModelSerializer[Task]):
    project_id = serializers.UUIDField()
    project_name = serializers.CharField(source="project.name")
    assignee_id = serializers.UUIDField(allow_null=True)
    assignee_name = serializers.CharField(source="assignee.name", allow_null=True)

    class Meta:
        model = Task
        fields = [
            "id",
            "project_id",
            "project_name",
            "title",
            "description",
            "status",
            "assignee_id",
            "assignee_name",
            "due_date",
        ]


class TaskChangeSerializer(ModelSerializer[Task]):
    """A task stays in its project, because its timesheet entries name both."""

    assignee_id = ScopedRelatedField(
        source="assignee",
        queryset=Employee.objects.filter(status=EmployeeStatus.ACTIVE),
        required=False,
        allow_null=True,
    )

    class Meta:
        model = Task
        fields = ["title", "description", "status", "assignee_id", "due_date"]


class NewTaskSerializer(TaskChangeSerializer):
    id = serializers.UUIDField(required=False)
    project_id = ScopedRelatedField(source="project", queryset=Project.objects.all())

    class Meta:
        model = Task
        fields = ["id", "project_id", *TaskChangeSerializer.Meta.fields]

import factory
from factory.django import DjangoModelFactory

from crewfold.projects.models import Project, Task
from tests.factories import OrganisationFactory


class ProjectFactory(DjangoModelFactory):
    class Meta:
        model = Project

    organisation = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"Project {index:05}")
    customer = "Marina Heights LLC"


class TaskFactory(DjangoModelFactory):
    class Meta:
        model = Task

    organisation = factory.SubFactory(OrganisationFactory)
    project = factory.SubFactory(ProjectFactory, organisation=factory.SelfAttribute("..organisation"))
    title = factory.Sequence(lambda index: f"Task {index:05}")

from celery import shared_task

from crewfold.organisations.models import Organisation
from crewfold.workflows.services.exits import complete_exits


@shared_task
def complete_due_exits() -> None:
    for organisation in Organisation.objects.all():
        complete_exits(organisation)

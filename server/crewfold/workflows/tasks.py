from celery import shared_task

from crewfold.organisations.models import Organisation
from crewfold.workflows.services.exits import complete_exits
from crewfold.workflows.services.one_time_logins import create_next_login, delete_spent_logins

LOGINS_PER_TASK = 100


@shared_task
def complete_organisation_exits(organisation_id: str) -> None:
    complete_exits(Organisation.objects.get(id=organisation_id))


@shared_task
def complete_due_exits() -> None:
    for organisation_id in Organisation.objects.values_list("id", flat=True):
        complete_organisation_exits.delay(str(organisation_id))


@shared_task
def create_queued_logins() -> None:
    """Work in batches, so that a long queue does not hold up mail and other jobs."""
    if all(create_next_login() for _ in range(LOGINS_PER_TASK)):
        create_queued_logins.delay()


@shared_task
def delete_spent_one_time_logins() -> None:
    delete_spent_logins()

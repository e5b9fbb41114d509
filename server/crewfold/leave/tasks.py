from celery import shared_task

from crewfold.leave.services.allocation import allocate_yearly_leave, is_allocation_due
from crewfold.organisations.models import Organisation


@shared_task
def allocate_organisation_leave(organisation_id: str) -> None:
    allocate_yearly_leave(organisation=Organisation.objects.get(id=organisation_id), actor=None)


@shared_task
def allocate_due_leave() -> None:
    """Open a new year in each organisation where one has begun, and make any grant that is still missing."""
    for organisation in Organisation.objects.iterator():
        if is_allocation_due(organisation):
            allocate_organisation_leave.delay(str(organisation.id))

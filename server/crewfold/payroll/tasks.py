from uuid import UUID

from celery import shared_task

from crewfold.organisations.models import Organisation
from crewfold.payroll.models import PendingAnnouncement
from crewfold.payroll.services.announcements import announce_run
from crewfold.payroll.services.month_end import close_due_month, find_due_month


@shared_task
def close_due_months(organisation_id: str) -> None:
    organisation = Organisation.objects.get(id=organisation_id)
    while find_due_month(organisation):
        close_due_month(organisation)


@shared_task
def schedule_month_ends() -> None:
    for organisation in Organisation.objects.all():
        if find_due_month(organisation):
            close_due_months.delay(str(organisation.id))


@shared_task
def announce_posted_run(announcement_id: str) -> None:
    announce_run(UUID(announcement_id))


@shared_task
def announce_posted_runs() -> None:
    for announcement_id in PendingAnnouncement.objects.order_by("created_at").values_list("id", flat=True):
        announce_posted_run.delay(str(announcement_id))

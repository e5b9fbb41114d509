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
    """One task per organisation, so that a failure in one does not hold up the others."""
    for organisation in Organisation.objects.all():
        if find_due_month(organisation):
            close_due_months.delay(str(organisation.id))


@shared_task
def announce_posted_runs() -> None:
    for announcement_id in PendingAnnouncement.objects.order_by("created_at").values_list("id", flat=True):
        announce_run(announcement_id)

from uuid import UUID

from celery import shared_task

from crewfold.timesheets.models import SyncStatus, Timecard
from crewfold.timesheets.services.sync import run_queued_sync


@shared_task
def sync_timecard(employee_id: str) -> None:
    run_queued_sync(UUID(employee_id))


@shared_task
def sync_queued_timecards() -> None:
    """Run the syncs whose job the broker lost."""
    for employee_id in Timecard.objects.filter(sync_status=SyncStatus.QUEUED).values_list("employee_id", flat=True):
        sync_timecard.delay(str(employee_id))

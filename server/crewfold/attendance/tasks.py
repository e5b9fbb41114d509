from celery import shared_task

from crewfold.attendance.services.faces import delete_selfies_past_retention


@shared_task
def delete_expired_selfies() -> None:
    delete_selfies_past_retention()

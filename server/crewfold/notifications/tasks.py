from datetime import timedelta

from celery import shared_task
from django.utils.timezone import now

from crewfold.notifications.mail import send_next_mail
from crewfold.notifications.models import Notice

NOTICE_RETENTION = timedelta(days=180)


@shared_task
def send_pending_mail() -> None:
    while send_next_mail():
        pass


@shared_task
def delete_expired_notices() -> None:
    Notice.objects.filter(created_at__lt=now() - NOTICE_RETENTION).delete()

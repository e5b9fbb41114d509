from datetime import timedelta

from celery import shared_task
from django.utils.timezone import now

from crewfold.organisations.models import CreateReceipt

RECEIPT_LIFETIME = timedelta(days=90)


@shared_task
def delete_expired_receipts() -> None:
    """After this, a repeated id still creates nothing: the record's primary key refuses it with 409."""
    CreateReceipt.objects.filter(created_at__lt=now() - RECEIPT_LIFETIME).delete()

from django.conf import settings
from django.db import models
from django.utils.timezone import now

from crewfold.organisations.models import OrganisationRecord


class NoticeTarget(models.TextChoices):
    """The kind of record that a notice opens."""

    LEAVE = "leave"
    OVERTIME = "overtime"
    CORRECTION = "correction"
    MEETING = "meeting"
    LETTER = "letter"
    PAYSLIP = "payslip"
    TASK = "task"


class Notice(OrganisationRecord):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False)
    title = models.CharField(max_length=300)
    body = models.CharField(max_length=700, blank=True)
    target = models.CharField(max_length=16, choices=NoticeTarget.choices)
    target_id = models.UUIDField()
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"]),
            models.Index(name="notice_unread", fields=["user"], condition=models.Q(read_at=None)),
        ]

    def __str__(self) -> str:
        return self.title


class OutgoingMail(OrganisationRecord):
    """A message that has not been delivered to the SMTP server yet. It is deleted on delivery."""

    recipient = models.EmailField()
    subject = models.CharField(max_length=300)
    body = models.TextField()
    attachment_name = models.CharField(max_length=100, blank=True)
    attachment_type = models.CharField(max_length=100, blank=True)
    attachment_text = models.TextField(blank=True)
    # Messages with the same thread and recipient are delivered in the order of their index.
    thread_id = models.UUIDField(null=True, db_index=True)
    thread_index = models.PositiveIntegerField(default=0)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=now, db_index=True)

    def __str__(self) -> str:
        return self.subject

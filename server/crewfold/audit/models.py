from django.conf import settings
from django.db import models
from rest_framework.utils.encoders import JSONEncoder

from crewfold.core.indexes import build_search_index
from crewfold.organisations.models import OrganisationRecord


class AuditCategory(models.TextChoices):
    ORGANISATION = "organisation"
    PEOPLE = "people"
    # Values in this category are shown only to the hr role.
    PAY = "pay"
    ACCESS = "access"
    ATTENDANCE = "attendance"
    FACE = "face"
    LEAVE = "leave"
    REQUESTS = "requests"
    POSTING = "posting"
    STOCK = "stock"


class AuditEntry(OrganisationRecord):
    # Null for a scheduled job or a management command.
    actor = models.ForeignKey(settings.AUTH_USER_MODEL, null=True, on_delete=models.PROTECT, related_name="+")
    category = models.CharField(max_length=16, choices=AuditCategory.choices)
    # What happened, in the user's words and without amounts: "Changed pay".
    action = models.CharField(max_length=80)
    subject = models.CharField(max_length=200)
    # The employee that the change concerns, or otherwise the changed record.
    subject_id = models.UUIDField()
    before = models.JSONField(null=True, encoder=JSONEncoder)
    after = models.JSONField(null=True, encoder=JSONEncoder)

    class Meta:
        verbose_name_plural = "audit entries"
        indexes = [
            models.Index(fields=["organisation", "-created_at"]),
            models.Index(fields=["subject_id", "-created_at"]),
            build_search_index("audit_entry_search", "subject", "action"),
        ]

    def __str__(self) -> str:
        return f"{self.action}: {self.subject}"

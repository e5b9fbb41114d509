from datetime import timedelta

from django.db import models
from django.db.models import F, Q

from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee

MAX_MEETING_DURATION = timedelta(hours=24)


class Meeting(OrganisationRecord):
    organiser = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="+")
    title = models.CharField(max_length=120)
    start = models.DateTimeField()
    end = models.DateTimeField()
    location = models.CharField(max_length=200, blank=True)
    notes = models.CharField(max_length=2000, blank=True)
    # Never includes the organiser.
    invitees = models.ManyToManyField(Employee, related_name="+")
    is_cancelled = models.BooleanField(default=False)
    # The iCalendar SEQUENCE: a mail client keeps the revision with the highest one.
    revision = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [models.Index(fields=["organisation", "start"])]
        constraints = [
            models.CheckConstraint(
                name="meeting_duration_valid",
                condition=Q(end__gt=F("start"), end__lte=F("start") + MAX_MEETING_DURATION),
            )
        ]

    def __str__(self) -> str:
        return self.title

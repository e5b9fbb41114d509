from typing import TypeVar

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateRangeField, RangeBoundary, RangeOperators
from django.db import models
from django.db.models import F, Func, Q

from crewfold.core.formatting import format_date_range
from crewfold.organisations.models import Module, OrganisationRecord
from crewfold.people.models import Employee


class RequestKind(models.TextChoices):
    LEAVE = "leave"
    OVERTIME = "overtime"
    CORRECTION = "correction"


class RequestStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REFUSED = "refused"
    CANCELLED = "cancelled"


# The statuses in which a request occupies its dates.
ACTIVE_STATUSES = (RequestStatus.PENDING, RequestStatus.APPROVED)
MODULE_BY_KIND = {
    RequestKind.LEAVE: Module.HR,
    RequestKind.OVERTIME: Module.HR,
    RequestKind.CORRECTION: Module.ATTENDANCE,
}


class EmployeeRequest(OrganisationRecord):
    """What every kind of request shares. Each kind is a child model, so one query lists or counts them all."""

    kind = models.CharField(max_length=16, choices=RequestKind.choices)
    employee = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="requests", db_index=False)
    start_date = models.DateField()
    end_date = models.DateField()
    reason = models.CharField(max_length=500, blank=True)
    status = models.CharField(max_length=16, choices=RequestStatus.choices, default=RequestStatus.PENDING)
    decided_by = models.ForeignKey(Employee, null=True, on_delete=models.PROTECT, related_name="+")
    decided_at = models.DateTimeField(null=True)
    refuse_reason = models.CharField(max_length=500, null=True)
    cancelled_by = models.ForeignKey(Employee, null=True, on_delete=models.PROTECT, related_name="+")
    cancelled_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["employee", "-created_at"]),
            models.Index(fields=["organisation", "-created_at"]),
            models.Index(name="request_by_kind", fields=["organisation", "kind", "-created_at"]),
            # Finds the requests that cover a recent date without reading the past ones.
            models.Index(name="request_by_end_date", fields=["organisation", "end_date", "start_date"]),
            models.Index(
                name="request_pending", fields=["organisation", "created_at"], condition=Q(status=RequestStatus.PENDING)
            ),
        ]
        constraints = [
            models.CheckConstraint(name="request_dates_ordered", condition=Q(end_date__gte=F("start_date"))),
            models.CheckConstraint(name="request_not_self_decided", condition=~Q(decided_by=F("employee"))),
            ExclusionConstraint(
                name="request_no_overlap",
                expressions=[
                    ("employee", RangeOperators.EQUAL),
                    ("kind", RangeOperators.EQUAL),
                    (
                        Func(
                            "start_date",
                            "end_date",
                            RangeBoundary(inclusive_upper=True),
                            function="DATERANGE",
                            output_field=DateRangeField(),
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
                # An approved correction may itself need correcting.
                condition=Q(status=RequestStatus.PENDING)
                | (Q(status=RequestStatus.APPROVED) & ~Q(kind=RequestKind.CORRECTION)),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()}, {format_date_range(self.start_date, self.end_date)}"


RequestT = TypeVar("RequestT", bound=EmployeeRequest)

from decimal import Decimal

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models
from django.db.models import Q

from crewfold.core.indexes import build_search_index
from crewfold.core.model_fields import MoneyField
from crewfold.finance.models import LedgerEntry
from crewfold.inventory.models import InventoryItem
from crewfold.organisations.models import BUNDLE_MODULES, OrganisationRecord
from crewfold.people.models import Employee
from crewfold.projects.models import Project

BUNDLE_CHOICES = [(module.value, module.label) for module in BUNDLE_MODULES]


class ItemStatus(models.TextChoices):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    CLOSED = "closed"


ACTIVE_STATUSES = (ItemStatus.OPEN, ItemStatus.IN_PROGRESS)


class BundleItem(OrganisationRecord):
    bundle = models.CharField(max_length=16, choices=BUNDLE_CHOICES)
    # A key of the registry in kinds/registry.py.
    kind = models.CharField(max_length=32)
    # Counts from 1 within the organisation and kind. `code` is its printed form: "WO-0012".
    number = models.PositiveIntegerField()
    code = models.CharField(max_length=20)
    title = models.CharField(max_length=200)
    status = models.CharField(max_length=16, choices=ItemStatus.choices, default=ItemStatus.OPEN)
    # The values of the kind's fields, by key. Records are stored as ids, and mirrored in `references`.
    data = models.JSONField(default=dict)
    # Before tax. Null for a kind that charges nothing.
    amount = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    amount_note = models.CharField(max_length=120, blank=True)
    tax_amount = MoneyField(default=Decimal(0))
    closed_at = models.DateTimeField(null=True)
    entry = models.OneToOneField(LedgerEntry, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="bundle_item_number_unique", fields=["organisation", "kind", "number"]),
            models.CheckConstraint(
                name="bundle_item_closed_at_matches_status",
                condition=Q(status=ItemStatus.CLOSED, closed_at__isnull=False)
                | Q(status__in=ACTIVE_STATUSES, closed_at__isnull=True),
            ),
            models.CheckConstraint(
                name="bundle_item_entry_needs_closed", condition=Q(entry__isnull=True) | Q(status=ItemStatus.CLOSED)
            ),
        ]
        indexes = [
            models.Index(fields=["organisation", "kind", "status", "number"]),
            models.Index(fields=["organisation", "kind", "closed_at"]),
            models.Index(fields=["organisation", "bundle", "-created_at", "-id"]),
            build_search_index("bundle_item_search", "title", "code"),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def is_closed(self) -> bool:
        return self.status == ItemStatus.CLOSED

    @property
    def total(self) -> Decimal | None:
        return None if self.amount is None else self.amount + self.tax_amount


ReferencedRecord = BundleItem | Employee | Project | InventoryItem


class Reference(models.Model):
    """An id in an item's `data`, as a foreign key. It protects the record from deletion and makes it joinable."""

    item = models.ForeignKey(BundleItem, on_delete=models.CASCADE, related_name="references")
    target = models.ForeignKey(BundleItem, null=True, on_delete=models.PROTECT, related_name="referrers")
    employee = models.ForeignKey(Employee, null=True, on_delete=models.PROTECT, related_name="+")
    project = models.ForeignKey(Project, null=True, on_delete=models.PROTECT, related_name="+")
    inventory_item = models.ForeignKey(InventoryItem, null=True, on_delete=models.PROTECT, related_name="+")

    def __str__(self) -> str:
        return str(self.record)

    @property
    def record(self) -> ReferencedRecord:
        record = self.target or self.employee or self.project or self.inventory_item
        if record is None:
            raise ValueError(f"reference {self.pk} has no foreign key set")
        return record


class Reservation(models.Model):
    """The period for which a booking holds a room or a lab."""

    item = models.OneToOneField(BundleItem, primary_key=True, on_delete=models.CASCADE, related_name="reservation")
    resource = models.ForeignKey(BundleItem, on_delete=models.PROTECT, related_name="+")
    # Wall-clock times stored as UTC, so that a change of the organisation's timezone moves no booking.
    period = DateTimeRangeField()

    class Meta:
        constraints = [
            ExclusionConstraint(
                name="reservation_no_overlap",
                expressions=[("resource", RangeOperators.EQUAL), ("period", RangeOperators.OVERLAPS)],
            )
        ]

    def __str__(self) -> str:
        return f"{self.resource_id}: {self.period}"


class KindCounter(OrganisationRecord):
    """The last number given to an item of `kind`. A deleted item's number is not used again."""

    kind = models.CharField(max_length=32)
    last_number = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(name="kind_counter_unique", fields=["organisation", "kind"])]

    def __str__(self) -> str:
        return f"{self.kind}: {self.last_number}"

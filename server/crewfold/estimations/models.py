from decimal import Decimal

import pgtrigger
from django.db import models
from django.db.models import F, Q

from crewfold.core.model_fields import MoneyField
from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee
from crewfold.projects.models import Task

MAX_OVERHEAD_PCT = Decimal(999)

REFUSE_CHANGE_WHEN_SENT = """
    IF (SELECT status FROM estimations_estimation WHERE id = COALESCE(NEW.estimation_id, OLD.estimation_id)) = 'sent'
    THEN RAISE EXCEPTION 'lines of a sent estimation are read-only';
    END IF;
    RETURN COALESCE(NEW, OLD);
"""


class EstimationStatus(models.TextChoices):
    DRAFT = "draft"
    SENT = "sent"


class LineKind(models.TextChoices):
    MATERIAL = "material"
    LABOUR = "labour"
    OVERHEAD = "overhead"


class Estimation(OrganisationRecord):
    task = models.ForeignKey(Task, on_delete=models.PROTECT, related_name="+")
    number = models.PositiveIntegerField()
    author = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="+")
    overhead_pct = models.DecimalField(max_digits=5, decimal_places=2, default=Decimal(0))
    notes = models.CharField(max_length=2000, blank=True)
    # Material and labour lines.
    subtotal = MoneyField()
    overhead_amount = MoneyField()
    total = MoneyField()
    status = models.CharField(max_length=8, choices=EstimationStatus.choices, default=EstimationStatus.DRAFT)
    sent_at = models.DateTimeField(null=True)
    # The document as it was sent, which later changes to the project or the letterhead do not alter.
    sent_html = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="estimation_number_unique", fields=["organisation", "number"]),
            models.CheckConstraint(
                name="estimation_total_adds_up", condition=Q(total=F("subtotal") + F("overhead_amount"))
            ),
            models.CheckConstraint(
                name="estimation_overhead_in_range", condition=Q(overhead_pct__range=(0, MAX_OVERHEAD_PCT))
            ),
        ]
        triggers = [
            pgtrigger.Protect(
                name="sent_is_read_only",
                operation=pgtrigger.Update | pgtrigger.Delete,
                condition=pgtrigger.Q(old__status="sent"),
            )
        ]

    def __str__(self) -> str:
        return self.reference

    @property
    def reference(self) -> str:
        return f"EST-{self.number:04}"


class EstimationLine(OrganisationRecord):
    estimation = models.ForeignKey(Estimation, on_delete=models.CASCADE, related_name="lines", db_index=False)
    index = models.PositiveSmallIntegerField()
    kind = models.CharField(max_length=8, choices=LineKind.choices)
    desc = models.CharField(max_length=200)
    qty = models.DecimalField(max_digits=9, decimal_places=3)
    # Not rounded to the currency: only `amount` is.
    rate = models.DecimalField(max_digits=11, decimal_places=3)
    amount = MoneyField()

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(name="estimation_line_index_unique", fields=["estimation", "index"]),
            models.CheckConstraint(name="estimation_line_in_range", condition=Q(qty__gt=0, rate__gte=0)),
        ]
        triggers = [
            pgtrigger.Trigger(
                name="sent_is_read_only",
                when=pgtrigger.Before,
                operation=pgtrigger.Insert | pgtrigger.Update | pgtrigger.Delete,
                func=REFUSE_CHANGE_WHEN_SENT,
            )
        ]

    def __str__(self) -> str:
        return self.desc

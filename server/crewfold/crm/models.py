from django.db import models
from django.db.models import Q
from django.utils.timezone import now

from crewfold.core.indexes import build_search_index
from crewfold.core.model_fields import MoneyField
from crewfold.finance.models import LedgerEntry
from crewfold.inventory.lines import ItemLine, convert_line_records
from crewfold.inventory.models import ItemLineRecord
from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee


class LeadStatus(models.TextChoices):
    NEW = "new"
    CONTACTED = "contacted"
    QUALIFIED = "qualified"
    LOST = "lost"
    CONVERTED = "converted"


class Lead(OrganisationRecord):
    name = models.CharField(max_length=120)
    contact_name = models.CharField(max_length=120, blank=True)
    contact_phone = models.CharField(max_length=40, blank=True)
    source = models.CharField(max_length=60, blank=True)
    notes = models.CharField(max_length=2000, blank=True)
    status = models.CharField(max_length=16, choices=LeadStatus.choices, default=LeadStatus.NEW)

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "-created_at"]),
            models.Index(name="lead_by_status", fields=["organisation", "status", "-created_at"]),
            build_search_index("lead_search", "name", "contact_name", "contact_phone", "source"),
        ]

    def __str__(self) -> str:
        return self.name


class Stage(models.TextChoices):
    PROSPECT = "prospect"
    PROPOSAL = "proposal"
    NEGOTIATION = "negotiation"
    WON = "won"
    LOST = "lost"


OPEN_STAGES = (Stage.PROSPECT, Stage.PROPOSAL, Stage.NEGOTIATION)


class Opportunity(OrganisationRecord):
    lead = models.OneToOneField(Lead, on_delete=models.PROTECT, related_name="opportunity")
    title = models.CharField(max_length=200, blank=True)
    value = MoneyField(default=0)
    stage = models.CharField(max_length=16, choices=Stage.choices, default=Stage.PROSPECT)
    stage_changed_at = models.DateTimeField(default=now)
    sale = models.OneToOneField(LedgerEntry, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        verbose_name_plural = "opportunities"
        indexes = [
            models.Index(
                name="opportunity_board", fields=["organisation", "stage", "-stage_changed_at"], include=["value"]
            ),
            build_search_index("opportunity_search", "title"),
        ]
        constraints = [
            models.CheckConstraint(name="opportunity_value_not_negative", condition=Q(value__gte=0)),
            models.CheckConstraint(
                name="opportunity_sale_exactly_when_won",
                condition=Q(stage=Stage.WON, sale__isnull=False) | (~Q(stage=Stage.WON) & Q(sale__isnull=True)),
            ),
        ]

    def __str__(self) -> str:
        return self.lead.name

    @property
    def item_lines(self) -> list[ItemLine]:
        return convert_line_records(self.lines.select_related("item"))


class OpportunityLine(ItemLineRecord):
    opportunity = models.ForeignKey(Opportunity, on_delete=models.CASCADE, related_name="lines")


class StageChange(OrganisationRecord):
    opportunity = models.ForeignKey(Opportunity, on_delete=models.CASCADE, related_name="stage_changes")
    stage = models.CharField(max_length=16, choices=Stage.choices)
    changed_by = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="+")
    # Why the server moved the opportunity. Empty for a salesperson's own move.
    note = models.CharField(max_length=400, blank=True, db_default="")

    def __str__(self) -> str:
        return self.stage

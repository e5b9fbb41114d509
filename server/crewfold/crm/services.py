"""Leads, and the stock and draft sale that follow an opportunity into and out of `won`.

Each function runs in its caller's transaction, which holds the row lock of the lead or opportunity.
"""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.utils.timezone import now

from crewfold.core.errors import ConflictError, RuleError
from crewfold.core.fields import MAX_AMOUNT
from crewfold.crm.models import Lead, LeadStatus, Opportunity, OpportunityLine, Stage, StageChange
from crewfold.finance.models import EntryItemLine, EntryKind, EntrySource, EntryStatus
from crewfold.finance.services.entries import create_entry, delete_entry, update_entry
from crewfold.inventory.lines import ItemLine, calculate_lines_total, convert_line_records, sum_quantities
from crewfold.inventory.models import MovementKind
from crewfold.inventory.services.stock import StockSource, set_source_quantities
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Role
from crewfold.people.models import User


def publish_crm_change(organisation_id: UUID) -> None:
    publish_stale_paths(["/leads", "/opportunities", "/home"], organisation_id=organisation_id, roles=[Role.SALES])


def check_lead_not_converted(lead: Lead) -> None:
    if lead.status == LeadStatus.CONVERTED:
        detail = f"lead {lead.id} has status converted"
        raise ConflictError("already_converted", detail=detail, message="This lead is already in the pipeline.")


def record_stage(*, actor: User, opportunity: Opportunity, note: str = "") -> None:
    StageChange.objects.create(
        organisation=actor.organisation,
        opportunity=opportunity,
        stage=opportunity.stage,
        changed_by=actor.employee,
        note=note,
    )


def convert_lead(*, actor: User, lead: Lead, **values: Any) -> Opportunity:
    check_lead_not_converted(lead)
    lead.status = LeadStatus.CONVERTED
    lead.save(update_fields=["status"])
    opportunity = Opportunity.objects.create(organisation=actor.organisation, lead=lead, **values)
    record_stage(actor=actor, opportunity=opportunity)
    publish_crm_change(actor.organisation_id)
    return opportunity


def replace_lines(opportunity: Opportunity, lines: Sequence[ItemLine]) -> None:
    opportunity.lines.all().delete()
    OpportunityLine.objects.bulk_create(
        OpportunityLine(
            organisation_id=opportunity.organisation_id, opportunity=opportunity, position=index, **vars(line)
        )
        for index, line in enumerate(lines)
    )


def set_deducted_stock(*, actor: User, opportunity: Opportunity, lines: Sequence[ItemLine]) -> None:
    """An earlier win's deduction stays among the opportunity's movements, because its reversal returned the stock."""
    reversed_lines = EntryItemLine.objects.filter(entry__reverses__ref_id=opportunity.id).select_related("item")
    quantities = sum_quantities(removed=[*lines, *convert_line_records(reversed_lines)])
    source = StockSource(MovementKind.OPPORTUNITY, f"Deal with {opportunity}", opportunity.id)
    set_source_quantities(actor=actor, source=source, quantities=quantities)


def save_draft_sale(*, actor: User, opportunity: Opportunity) -> None:
    """Make the draft sale and the stock deduction match the won `opportunity`."""
    lines = opportunity.item_lines
    values: dict[str, Any] = {"amount": opportunity.value, "lines": lines, "description": opportunity.title}
    if opportunity.sale:
        update_entry(actor=actor, entry=opportunity.sale, source=EntrySource.OPPORTUNITY, **values)
    else:
        opportunity.sale = create_entry(
            actor=actor,
            kind=EntryKind.SALE,
            date=actor.organisation.get_today(),
            party=opportunity.lead.name,
            source=EntrySource.OPPORTUNITY,
            ref_id=opportunity.id,
            moves_stock=False,
            **values,
        )
    set_deducted_stock(actor=actor, opportunity=opportunity, lines=lines)


def calculate_value(lines: Sequence[ItemLine], currency: str) -> Decimal:
    total = calculate_lines_total(lines, currency)
    if total > MAX_AMOUNT:
        detail = f"the lines' total must be at most {MAX_AMOUNT}, got {total}"
        raise RuleError("out_of_range", detail=detail, message="This total is too large.", field="lines")
    return total


def update_opportunity(
    *, actor: User, opportunity: Opportunity, lines: Sequence[ItemLine] | None = None, **changes: Any
) -> None:
    """Apply `changes`. New `lines` replace the old, and set `value` unless it is given."""
    if lines:
        changes.setdefault("value", calculate_value(lines, actor.organisation.currency))
    changes = {name: value for name, value in changes.items() if getattr(opportunity, name) != value}
    if not changes and lines is None:
        return
    sale = opportunity.sale
    if sale and sale.status == EntryStatus.POSTED:
        message = "Finance has posted this sale, so the deal cannot change unless Finance reverses it."
        raise RuleError("sale_posted", detail=f"ledger entry {sale.id} is posted", message=message)
    for name, value in changes.items():
        setattr(opportunity, name, value)
    if lines is not None:
        replace_lines(opportunity, lines)
    if "stage" in changes:
        opportunity.stage_changed_at = now()
        record_stage(actor=actor, opportunity=opportunity)

    if opportunity.stage == Stage.WON:
        save_draft_sale(actor=actor, opportunity=opportunity)
    else:
        opportunity.sale = None
    opportunity.save()
    if sale and opportunity.stage != Stage.WON:
        delete_entry(actor=actor, entry=sale, source=EntrySource.OPPORTUNITY)
        set_deducted_stock(actor=actor, opportunity=opportunity, lines=[])
    publish_crm_change(actor.organisation_id)


def reopen_opportunity(*, actor: User, opportunity: Opportunity, reason: str) -> None:
    """Take back a win whose sale was reversed. The salesperson then corrects and wins it again, or marks it lost."""
    opportunity.stage, opportunity.stage_changed_at, opportunity.sale = Stage.NEGOTIATION, now(), None
    opportunity.save(update_fields=["stage", "stage_changed_at", "sale"])
    note = f"Finance reversed the sale: {reason}" if reason else "Finance reversed the sale"
    record_stage(actor=actor, opportunity=opportunity, note=note)
    publish_crm_change(actor.organisation_id)

from typing import Any

from django.db.models import Count, Sum

from crewfold.core.queries import Figures, build_count_subquery
from crewfold.crm.access import SALES_TEAM
from crewfold.crm.models import OPEN_STAGES, Lead, LeadStatus, Opportunity, Stage
from crewfold.organisations.models import Organisation
from crewfold.people.models import User


def summarise_pipeline(organisation: Organisation) -> list[dict[str, Any]]:
    rows = Opportunity.objects.filter(organisation=organisation).values("stage")
    totals = {row["stage"]: row for row in rows.annotate(count=Count("*"), total_value=Sum("value"))}
    return [{"stage": stage, "count": 0, "total_value": 0, **totals.get(stage, {})} for stage in Stage.values]


def count_leads(organisation: Organisation) -> dict[str, int]:
    counts = dict(Lead.objects.filter(organisation=organisation).values_list("status").annotate(count=Count("*")))
    return {status: counts.get(status, 0) for status in LeadStatus.values}


def build_crm_figures(actor: User) -> Figures:
    if not SALES_TEAM.allows_user(actor):
        return {}
    open_opportunities = Opportunity.objects.filter(organisation=actor.organisation, stage__in=OPEN_STAGES)
    return {"open_opportunity_count": build_count_subquery(open_opportunities)}

"""Returns to negotiation each won opportunity whose sale is reversed. The reversal has already returned its stock."""

from typing import Any

from django.db import migrations


def reopen_reversed_deals(apps: Any, schema_editor: Any) -> None:
    opportunities = apps.get_model("crm", "Opportunity").objects
    stage_changes = apps.get_model("crm", "StageChange").objects
    audit_entries = apps.get_model("audit", "AuditEntry").objects
    for opportunity in opportunities.filter(sale__reversals__isnull=False).distinct():
        reversal = opportunity.sale.reversals.latest("created_at")
        opportunity.stage, opportunity.stage_changed_at, opportunity.sale = "negotiation", reversal.created_at, None
        opportunity.save(update_fields=["stage", "stage_changed_at", "sale"])
        if audit_entry := audit_entries.filter(subject_id=reversal.id, actor__isnull=False).first():
            stage_changes.create(
                organisation_id=opportunity.organisation_id,
                opportunity=opportunity,
                stage=opportunity.stage,
                changed_by_id=audit_entry.actor.employee_id,
                note="Finance reversed the sale",
            )


class Migration(migrations.Migration):
    dependencies = [("crm", "0002_stage_change_note"), ("audit", "0001_initial"), ("finance", "0002_initial")]

    operations = [migrations.RunPython(reopen_reversed_deals, migrations.RunPython.noop)]

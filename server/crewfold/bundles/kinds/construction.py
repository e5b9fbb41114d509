"""Construction, MEP and facade."""

from dataclasses import replace
from decimal import Decimal

from django.db.models.expressions import Combinable

from crewfold.bundles.definitions import Bundle, Charge, Closing, Figure, ItemChange, Kind, build_field_error
from crewfold.bundles.fields import (
    ChoiceField,
    DateField,
    EmployeeField,
    ItemField,
    LinesField,
    MoneyField,
    NumberField,
    ProjectField,
    TextField,
)
from crewfold.bundles.kinds.shared_fields import ASSIGNEE, DUE_DATE, NOTES, PRIORITY, TAX_RATE
from crewfold.bundles.models import BundleItem, ItemStatus
from crewfold.bundles.queries import build_totals_subquery, count_items, filter_billed_since
from crewfold.bundles.services.effects import record_sale, remove_lines_from_stock
from crewfold.bundles.services.storage import open_follow_up
from crewfold.core.formatting import format_number
from crewfold.core.money import format_money, round_money
from crewfold.finance.models import EntryStatus
from crewfold.organisations.models import Module, Organisation
from crewfold.projects.models import Project

TRADES = {
    "civil": "Civil",
    "mechanical": "Mechanical",
    "electrical": "Electrical",
    "plumbing": "Plumbing",
    "facade": "Facade",
    "finishes": "Finishes",
}
PROJECT = ProjectField("project", "Project", is_required=True, is_summary=True)
TRADE = ChoiceField("trade", "Trade", choices=TRADES, is_required=True, is_summary=True)
LOCATION = TextField("location", "Location")


def open_snag_if_failed(change: ItemChange) -> None:
    if change.values["result"] != "failed":
        return
    copied_values = {
        key: value for key, value in change.values.items() if key in ("project", "trade", "location", "notes")
    }
    open_follow_up(
        organisation=change.actor.organisation,
        bundle=Module.CONSTRUCTION,
        kind=SNAG,
        title=f"Rectify: {change.item.title}",
        values={**copied_values, "inspection": change.item, "priority": "normal"},
    )


def check_claim_limit(change: ItemChange) -> None:
    project, trade, percent = change.values["project"], change.values["trade"], change.values["percent"]
    Project.objects.select_for_update(no_key=True).values_list("id").get(id=project.id)
    claims = BundleItem.objects.filter(kind=change.item.kind, references__project=project, data__trade=trade)
    # A claim whose sale Finance has reversed no longer counts, so its share can be claimed again.
    other_percents = (
        claims.filter(entry__reversals=None).exclude(id=change.item.id).values_list("data__percent", flat=True)
    )
    remaining_percent = 100 - sum((Decimal(str(other)) for other in other_percents), Decimal(0))
    if percent > remaining_percent:
        raise build_field_error(
            "claim_exceeds_contract",
            "percent",
            detail=f"data.percent must be at most {remaining_percent}, got {percent}",
            message=f"{format_number(remaining_percent)}% is left to claim for {trade} work on {project.name}.",
        )


def charge_percentage(change: ItemChange) -> Charge:
    percent, contract_value = change.values["percent"], change.values["contractValue"]
    currency = change.actor.organisation.currency
    note = f"{format_number(percent)}% of {format_money(contract_value, currency)}"
    return Charge(round_money(contract_value * percent / 100, currency), note)


def draft_claim_sale(change: ItemChange) -> None:
    record_sale(change, party=change.values["project"].customer, status=EntryStatus.DRAFT)


def sum_month_claims(organisation: Organisation) -> Combinable:
    month_start = organisation.get_today().replace(day=1)
    return build_totals_subquery(filter_billed_since(organisation, [PROGRESS_CLAIM.key], month_start))


SITE_REPORT = Kind(
    key="site_report",
    name="Site report",
    plural_name="Site reports",
    icon="clipboard-text-outline",
    code_prefix="SR",
    status_labels=("Draft", "Submitted", "Approved"),
    start_label="Submit",
    close_label="Approve",
    title_label="Summary",
    fields=[
        PROJECT,
        TRADE,
        DateField("date", "Date", default_day_offset=0, is_required=True, is_summary=True),
        NumberField("workerCount", "Workers on site"),
        TextField("workDone", "Work done", is_multiline=True),
        TextField("delays", "Delays and issues", is_multiline=True),
    ],
)
INSPECTION = Kind(
    key="inspection",
    name="Inspection",
    plural_name="Inspections",
    icon="clipboard-check-outline",
    code_prefix="IR",
    status_labels=("Requested", "Inspecting", "Signed off"),
    start_label="Start",
    close_label="Sign off",
    title_label="Work to inspect",
    fields=[
        PROJECT,
        TRADE,
        LOCATION,
        EmployeeField("inspector", "Inspector"),
        replace(DUE_DATE, is_summary=False),
        ChoiceField(
            "result",
            "Result",
            choices={"passed": "Passed", "failed": "Failed"},
            is_required_to_close=True,
            is_summary=True,
        ),
        replace(NOTES, label="Findings"),
    ],
    closing=Closing(open_snag_if_failed, "The result becomes final. A failed inspection opens a snag."),
)
SNAG = Kind(
    key="snag",
    name="Snag",
    plural_name="Snags",
    icon="alert-decagram-outline",
    code_prefix="SN",
    status_labels=("Raised", "Rectifying", "Cleared"),
    start_label="Start fixing",
    close_label="Clear",
    title_label="Defect",
    fields=[
        ItemField("inspection", "Inspection", kind=INSPECTION.key, statuses=list(ItemStatus)),
        replace(PROJECT, default_from="inspection"),
        replace(TRADE, default_from="inspection"),
        LOCATION,
        PRIORITY,
        replace(ASSIGNEE, is_summary=False),
        DUE_DATE,
        NOTES,
    ],
)
MATERIAL_REQUEST = Kind(
    key="material_request",
    name="Material request",
    plural_name="Material requests",
    icon="dolly",
    code_prefix="MR",
    status_labels=("Requested", "Picking", "Issued"),
    start_label="Start picking",
    close_label="Issue",
    title_label="Needed for",
    fields=[PROJECT, TRADE, DUE_DATE, LinesField("lines", "Materials", is_required=True), NOTES],
    closing=Closing(remove_lines_from_stock, "Its materials leave stock."),
)
PROGRESS_CLAIM = Kind(
    key="progress_claim",
    name="Progress claim",
    plural_name="Progress claims",
    icon="file-percent-outline",
    code_prefix="PC",
    status_labels=("Draft", "Submitted", "Certified"),
    start_label="Submit",
    close_label="Certify",
    title_label="Work claimed",
    fields=[
        PROJECT,
        TRADE,
        MoneyField("contractValue", "Contract value", is_required=True, hint="For this trade on this project."),
        NumberField(
            "percent",
            "This claim",
            min_value=Decimal("0.01"),
            max_value=Decimal(100),
            decimal_places=2,
            unit="%",
            is_required=True,
            is_summary=True,
            hint="The share done since the last claim.",
        ),
        TAX_RATE,
        NOTES,
    ],
    check_rules=check_claim_limit,
    calculate_charge=charge_percentage,
    closing=Closing(draft_claim_sale, "A sale to the project's customer is drafted for the accountant."),
)

CONSTRUCTION = Bundle(
    Module.CONSTRUCTION,
    kinds=[SITE_REPORT, INSPECTION, SNAG, MATERIAL_REQUEST, PROGRESS_CLAIM],
    figures=[
        Figure("Open snags", count_items(SNAG.key)),
        Figure("To inspect", count_items(INSPECTION.key)),
        Figure("To issue", count_items(MATERIAL_REQUEST.key)),
        Figure("Certified this month", sum_month_claims, is_money=True),
    ],
)

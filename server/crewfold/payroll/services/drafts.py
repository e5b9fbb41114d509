"""Creates and recalculates draft runs. The organisation's lock serialises every write to its runs."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID, uuid4

from django.db import transaction
from django.utils.timezone import now
from psycopg.types.json import Jsonb

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.bulk import copy_rows
from crewfold.core.dates import add_months
from crewfold.core.errors import ConflictError, RuleError
from crewfold.core.formatting import format_month
from crewfold.core.memory import release_memory_after
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Organisation
from crewfold.payroll.access import PAYROLL_ACCESS
from crewfold.payroll.calculation.formulas import ZERO
from crewfold.payroll.calculation.payslips import CalculatedPayslip, calculate_payslips
from crewfold.payroll.calculation.review import list_review_reasons
from crewfold.payroll.models import PayrollRun, Payslip, PayslipLine, RunStatus, build_payslip_id
from crewfold.payroll.selectors.absences import find_absent_days
from crewfold.payroll.selectors.inputs import load_run_inputs
from crewfold.payroll.services.journals import create_run_journal, update_gratuity_journal
from crewfold.people.locks import lock_organisation
from crewfold.people.models import User

TOTAL_COLUMNS = (
    "basic",
    "allowances",
    "overtime_pay",
    "adjustments",
    "deductions",
    "unrecovered",
    "net",
    "gratuity_accrued",
    "gratuity_correction",
    "gratuity_to_date",
)


def publish_run_change(run: PayrollRun) -> None:
    paths = ["/payroll", "/payslips", "/home"]
    publish_stale_paths(paths, organisation_id=run.organisation_id, roles=PAYROLL_ACCESS.roles)


def lock_draft(run: PayrollRun) -> None:
    """Take the organisation's lock, reload `run`, and refuse it unless it is a draft."""
    lock_organisation(run.organisation)
    run.refresh_from_db(from_queryset=PayrollRun.objects.select_related("organisation", "gratuity_journal"))
    if run.status != RunStatus.DRAFT:
        raise ConflictError(
            "already_posted",
            detail=f"payroll run {run.id} for {run.month:%Y-%m} is posted",
            message=f"{format_month(run.month)} is already posted. Corrections go in the next run.",
        )


def replace_payslips(
    run: PayrollRun, calculated: Mapping[UUID, CalculatedPayslip], absences: Mapping[UUID, list[int]]
) -> None:
    """Rewrite only the payslips that differ from `calculated`, and raise `run.revision` if pay changed."""
    stored_rows = run.payslips.values_list("employee_id", "digest", "previous_net", "absent_days")
    stored = {row[0]: row[1:] for row in stored_rows}
    previous_payslips = Payslip.objects.filter(
        run__organisation_id=run.organisation_id, run__month=add_months(run.month, -1)
    )
    previous_nets = dict(previous_payslips.values_list("employee_id", "net"))
    owner = {"organisation_id": run.organisation_id, "created_at": run.calculated_at}
    payslip_rows, line_rows = [], []
    outdated_ids = stored.keys() - calculated.keys()
    for employee_id, payslip in calculated.items():
        previous_net, absent_days = previous_nets.get(employee_id), absences.get(employee_id, [])
        if stored.get(employee_id) == (payslip.digest, previous_net, absent_days):
            continue
        if employee_id in stored:
            outdated_ids.add(employee_id)
        payslip_id = build_payslip_id(run_id=run.id, employee_id=employee_id)
        reasons = list_review_reasons(
            payslip.values, month=run.month, previous_net=previous_net, absent_days=absent_days
        )
        review = {"previous_net": previous_net, "absent_days": Jsonb(absent_days), "needs_review": bool(reasons)}
        values = payslip.values._asdict() | {"working_days": Jsonb(payslip.values.working_days)}
        payslip_rows.append({"id": payslip_id, "run_id": run.id, "digest": payslip.digest, **owner, **values, **review})
        line_rows += [
            {"id": uuid4(), "payslip_id": payslip_id, "position": position, **owner, **line._asdict()}
            for position, line in enumerate(payslip.lines)
        ]

    PayslipLine.objects.filter(payslip__run=run, payslip__employee_id__in=outdated_ids).delete()
    run.payslips.filter(employee_id__in=outdated_ids).delete()
    copy_rows(Payslip, payslip_rows)
    copy_rows(PayslipLine, line_rows)
    if {row[0] for row in stored.values()} != {payslip.digest for payslip in calculated.values()}:
        run.revision += 1


def recalculate_draft(run: PayrollRun) -> None:
    """Bring a draft that the caller has locked up to date with its inputs."""
    inputs = load_run_inputs(run)
    calculated = calculate_payslips(inputs)
    run.calculated_at = now()
    replace_payslips(run, calculated, find_absent_days(run.organisation, inputs))
    for column in TOTAL_COLUMNS:
        setattr(run, column, sum((getattr(payslip.values, column) for payslip in calculated.values()), ZERO))
    run.payslip_count = len(calculated)
    run.review_count = run.payslips.filter(needs_review=True).count()
    run.save()
    update_gratuity_journal(run)
    publish_run_change(run)


def create_empty_run(*, organisation: Organisation, month: date, run_id: UUID) -> PayrollRun:
    if month > organisation.get_today():
        raise RuleError(
            "month_not_started",
            detail=f"month {month:%Y-%m} starts after the organisation's date {organisation.get_today()}",
            message=f"{format_month(month)} has not started yet.",
            field="month",
        )
    journal = create_run_journal(
        organisation=organisation, run_id=run_id, month=month, subject="Gratuity", net_debits={}
    )
    return PayrollRun.objects.create(
        id=run_id, organisation=organisation, month=month, calculated_at=now(), gratuity_journal=journal
    )


@release_memory_after
@transaction.atomic
def calculate_payroll_run(
    *, actor: User | None, organisation: Organisation, month: date, id: UUID | None = None
) -> tuple[PayrollRun, bool]:
    """Create the month's draft or recalculate it. Return the run, and whether it was created."""
    lock_organisation(organisation)
    existing_run = PayrollRun.objects.filter(organisation=organisation, month=month).first()
    run = existing_run or create_empty_run(organisation=organisation, month=month, run_id=id or uuid4())
    lock_draft(run)
    previous_revision, previous_net = run.revision, run.net
    recalculate_draft(run)
    if run.revision != previous_revision:
        record_audit_entry(
            actor=actor,
            category=AuditCategory.PAY,
            action="Recalculated payroll" if existing_run else "Calculated payroll",
            subject=run,
            before={"net": previous_net} if existing_run else None,
            after={"net": run.net},
        )
    return run, existing_run is None

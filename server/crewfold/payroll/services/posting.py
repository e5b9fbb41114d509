"""Posts a run with its two journals, in one transaction."""

from collections.abc import Iterable
from decimal import Decimal

from django.db import transaction
from django.utils.timezone import now

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import ConflictError
from crewfold.core.jobs import enqueue_after_commit
from crewfold.core.memory import release_memory_after
from crewfold.finance.models import EntrySource
from crewfold.finance.services.posting import post_entry
from crewfold.overtime.services import mark_overtime_paid
from crewfold.payroll.calculation.formulas import ZERO
from crewfold.payroll.calculation.lines import sum_lines
from crewfold.payroll.calculation.payslips import CalculatedPayslip, calculate_payslips
from crewfold.payroll.models import LineKind, PayrollRun, PendingAnnouncement, RunStatus
from crewfold.payroll.selectors.inputs import load_run_inputs
from crewfold.payroll.services.drafts import lock_draft, publish_run_change
from crewfold.payroll.services.journals import create_salary_journal
from crewfold.payroll.tasks import announce_posted_run
from crewfold.people.locks import lock_all_employees
from crewfold.people.models import User


def check_revision(run: PayrollRun, revision: int | None) -> None:
    if revision not in (None, run.revision):
        raise ConflictError(
            "run_recalculated",
            detail=f"revision is {run.revision}, got {revision}",
            message="This draft was recalculated since you opened it. Check the new figures, then post.",
        )


def check_up_to_date(run: PayrollRun, payslips: Iterable[CalculatedPayslip]) -> None:
    if set(run.payslips.values_list("digest", flat=True)) != {payslip.digest for payslip in payslips}:
        raise ConflictError(
            "inputs_changed",
            detail=f"the inputs of payroll run {run.id} changed after {run.calculated_at.isoformat()}",
            message="Pay, leave, overtime or people changed since this draft was calculated.",
        )


def calculate_withheld(payslip: CalculatedPayslip) -> Decimal:
    """Return what HR's deductions recovered from the payslip."""
    return max(ZERO, -sum_lines(payslip.lines, [LineKind.DEDUCTION]) - payslip.values.unrecovered)


@release_memory_after
@transaction.atomic
def post_payroll_run(*, actor: User, run: PayrollRun, revision: int | None = None) -> None:
    """Post `run` if calculating it again gives the same payslips. `revision` is the one that the actor reviewed."""
    lock_draft(run)
    check_revision(run, revision)
    # No request can be decided or cancelled between the comparison and the commit.
    lock_all_employees(run.organisation)
    inputs = load_run_inputs(run)
    payslips = calculate_payslips(inputs).values()
    check_up_to_date(run, payslips)

    overtime_ids = [overtime.id for employee in inputs.employees.values() for overtime in employee.overtime]
    mark_overtime_paid(overtime_ids, payroll_run_id=run.id)
    salary_journal = create_salary_journal(run, withheld=sum(map(calculate_withheld, payslips), ZERO))
    for journal in (run.gratuity_journal, salary_journal):
        post_entry(actor=actor, entry=journal, source=EntrySource.PAYROLL)
    run.status, run.salary_journal = RunStatus.POSTED, salary_journal
    run.posted_at, run.posted_by = now(), actor.employee
    run.save()
    record_audit_entry(
        actor=actor,
        category=AuditCategory.PAY,
        action="Posted payroll",
        subject=run,
        before={"status": RunStatus.DRAFT},
        after={"status": run.status, "net": run.net, "gratuity": run.gratuity_total},
    )
    announcement = PendingAnnouncement.objects.create(organisation=run.organisation, run=run)
    enqueue_after_commit(announce_posted_run, str(announcement.id))
    publish_run_change(run)

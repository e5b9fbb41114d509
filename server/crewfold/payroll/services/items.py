"""HR's deductions and adjustments. Each change recalculates the draft, so the run never lags behind them."""

from decimal import Decimal
from uuid import UUID, uuid4

from django.db import transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import RuleError
from crewfold.payroll.models import ItemKind, PayrollItem, PayrollRun
from crewfold.payroll.services.drafts import lock_draft, recalculate_draft
from crewfold.people.models import Employee, EmployeeStatus, User


def describe_item(item: PayrollItem) -> dict[str, object]:
    return {"month": f"{item.run.month:%Y-%m}", "description": item.description, "amount": item.amount}


def check_item(*, employee: Employee, kind: str, amount: Decimal) -> None:
    if employee.status == EmployeeStatus.CANDIDATE:
        detail = f"employee {employee.id} has status candidate"
        raise RuleError("candidate_not_paid", detail=detail, message="Candidates are not paid.", field="employee_id")
    if amount == 0 or (amount < 0 and kind == ItemKind.DEDUCTION):
        detail = f"amount must be above 0, or below 0 for an adjustment; got {amount} for kind {kind}"
        raise RuleError("amount_out_of_range", detail=detail, message="Enter an amount above 0.", field="amount")


@transaction.atomic
def add_payroll_item(
    *,
    actor: User,
    run: PayrollRun,
    employee: Employee,
    kind: str,
    description: str,
    amount: Decimal,
    id: UUID | None = None,
) -> PayrollItem:
    check_item(employee=employee, kind=kind, amount=amount)
    lock_draft(run)
    item = run.items.create(
        id=id or uuid4(),
        organisation=run.organisation,
        employee=employee,
        kind=kind,
        description=description,
        amount=amount,
    )
    recalculate_draft(run)
    record_audit_entry(
        actor=actor, category=AuditCategory.PAY, action=f"Added {kind}", subject=employee, after=describe_item(item)
    )
    return item


@transaction.atomic
def delete_payroll_item(*, actor: User, item: PayrollItem) -> None:
    run = item.run
    lock_draft(run)
    item.refresh_from_db()
    action, before = f"Removed {item.kind}", describe_item(item)
    record_audit_entry(actor=actor, category=AuditCategory.PAY, action=action, subject=item.employee, before=before)
    item.delete()
    recalculate_draft(run)

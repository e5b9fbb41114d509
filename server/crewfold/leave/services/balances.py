"""Manual changes to one employee's balance."""

from decimal import Decimal
from uuid import UUID, uuid4

from django.db import transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import RuleError
from crewfold.core.formatting import format_count
from crewfold.leave.models import LeaveMovement, LeaveType, MovementKind
from crewfold.leave.selectors import get_balance
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Role
from crewfold.people.locks import lock_employee
from crewfold.people.models import Employee, User

BALANCE_PATHS = ("/leave", "/requests", "/home")


def check_has_balance(leave_type: LeaveType) -> None:
    if not leave_type.is_paid:
        detail = f"leave type {leave_type.code} is unpaid"
        raise RuleError("no_balance", detail=detail, message="Unpaid leave has no balance.", field="type")


@transaction.atomic
def adjust_balance(
    *, actor: User, employee: Employee, type_code: str, days: Decimal, reason: str, id: UUID | None = None
) -> LeaveMovement:
    lock_employee(employee.id)
    balance = get_balance(employee=employee, type_code=type_code)
    check_has_balance(balance)
    if not days:
        raise RuleError(
            "zero_days", detail="days must not be 0", message="Enter the days to add or remove.", field="days"
        )
    if days < 0 and balance.days + days < 0:
        detail = f"days {days} would take the balance {balance.days} below 0"
        message = f"{employee.name} has only {format_count(balance.days, 'day')} to remove."
        raise RuleError("insufficient_balance", detail=detail, message=message, field="days")
    record_audit_entry(
        actor=actor,
        category=AuditCategory.LEAVE,
        action="Adjusted leave balance",
        subject=employee,
        before={"type": balance.name, "days": balance.days},
        after={"type": balance.name, "days": balance.days + days, "reason": reason},
    )
    user_ids = list(User.objects.filter(employee=employee).values_list("id", flat=True))
    publish_stale_paths(BALANCE_PATHS, organisation_id=employee.organisation_id, user_ids=user_ids, roles=[Role.HR])
    return LeaveMovement.objects.create(
        id=id or uuid4(),
        organisation_id=employee.organisation_id,
        employee=employee,
        leave_type=balance,
        kind=MovementKind.ADJUSTMENT,
        days=days,
        reason=reason,
        actor=actor,
    )

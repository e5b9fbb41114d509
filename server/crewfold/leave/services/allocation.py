"""Yearly grants, the carry-forward cap, imported opening balances and extra days, each for many employees at once."""

from collections.abc import Collection, Mapping
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import F, OuterRef, Q, QuerySet
from django.utils.timezone import now

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.bulk import copy_records, copy_rows
from crewfold.core.errors import NotFoundError, RuleError
from crewfold.core.formatting import format_count
from crewfold.leave.models import ANNUAL_CODE, LeaveAllocation, LeaveGrant, LeaveMovement, LeaveType, MovementKind
from crewfold.leave.selectors import annotate_balance, get_granted_days, require_leave_type
from crewfold.leave.services.balances import BALANCE_PATHS, check_has_balance
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Organisation, Role
from crewfold.people.locks import lock_all_employees, lock_organisation
from crewfold.people.models import Employee, EmployeeStatus, User

BATCH_SIZE = 2000


def prorate_yearly_days(yearly_days: Decimal, *, join_date: date, year: int) -> Decimal:
    """Prorate by the calendar days left in `year` at `join_date`, to the nearest half day."""
    year_start, next_year_start = date(year, 1, 1), date(year + 1, 1, 1)
    if join_date <= year_start:
        return yearly_days
    if join_date >= next_year_start:
        return Decimal(0)
    exact_days = yearly_days * (next_year_start - join_date).days / (next_year_start - year_start).days
    return min((exact_days * 2).quantize(Decimal(1), ROUND_HALF_UP) / 2, yearly_days)


def post_movements(
    days_by_employee: Mapping[UUID, Decimal], *, leave_type: LeaveType, actor: User | None, action: str, reason: str
) -> int:
    """Write one allocation movement per non-zero entry, and one audit entry for all. Return the movement count."""
    shared_values = {
        "organisation_id": leave_type.organisation_id,
        "created_at": now(),
        "leave_type_id": leave_type.id,
        "kind": MovementKind.ALLOCATION.value,
        "reason": reason,
        "actor_id": actor.id if actor else None,
    }
    movements = [
        {"id": uuid4(), "employee_id": employee_id, "days": days, **shared_values}
        for employee_id, days in days_by_employee.items()
        if days
    ]
    if movements:
        copy_rows(LeaveMovement, movements)
        after = {"people": len(movements), "total_days": sum(days_by_employee.values()), "reason": reason}
        record_audit_entry(actor=actor, category=AuditCategory.LEAVE, action=action, subject=leave_type, after=after)
        publish_stale_paths(BALANCE_PATHS, organisation_id=leave_type.organisation_id, roles=list(Role))
    return len(movements)


def save_grants(grants: list[LeaveGrant], *, previous_days: Mapping[UUID, Decimal]) -> dict[UUID, Decimal]:
    """Insert or replace `grants`. Return by how many days each employee's grant changed."""
    copy_records([grant for grant in grants if grant.employee_id not in previous_days])
    LeaveGrant.objects.bulk_create(
        [grant for grant in grants if grant.employee_id in previous_days],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["employee", "leave_type", "year"],
        update_fields=["days", "yearly_days", "join_date"],
    )
    return {grant.employee_id: grant.days - previous_days.get(grant.employee_id, 0) for grant in grants}


def filter_current_employees(organisation_id: UUID, *, year: int) -> QuerySet[Employee]:
    employees = Employee.objects.filter(organisation_id=organisation_id, status=EmployeeStatus.ACTIVE)
    return employees.exclude(exit_date__year__lt=year)


def get_employees_due(leave_type: LeaveType, *, year: int) -> QuerySet[Employee]:
    """Return the employees whose grant is missing, or was calculated from other yearly days or another join date."""
    # Uncorrelated subqueries are hashed once. An anti-join is quadratic until PostgreSQL has analysed new grants.
    granted_ids = LeaveGrant.objects.filter(leave_type=leave_type, year=year).values("employee_id")
    is_current = Q(yearly_days=None) | Q(yearly_days=leave_type.yearly_days, join_date=F("employee__join_date"))
    employees = filter_current_employees(leave_type.organisation_id, year=year).filter(
        ~Q(id__in=granted_ids.filter(is_current)),
        # A join date that moves into next year withdraws this year's grant.
        Q(join_date__year__lte=year) | Q(id__in=granted_ids),
    )
    return employees if leave_type.yearly_days else employees.filter(id__in=granted_ids)


def get_allocated_types(organisation: Organisation) -> list[LeaveType]:
    return [leave_type for leave_type in LeaveType.objects.filter(organisation=organisation) if leave_type.is_allocated]


def is_year_open(leave_type: LeaveType, *, year: int) -> bool:
    return (leave_type.allocation_year or 0) >= year


def is_allocation_due(organisation: Organisation) -> bool:
    """Check without locks whether `allocate_yearly_leave` has anything to do."""
    year = organisation.get_today().year
    return any(
        not is_year_open(leave_type, year=year) or get_employees_due(leave_type, year=year).exists()
        for leave_type in get_allocated_types(organisation)
    )


def expire_excess_days(leave_type: LeaveType, *, cap: Decimal, year: int) -> None:
    employees = Employee.objects.filter(organisation_id=leave_type.organisation_id, status=EmployeeStatus.ACTIVE)
    balances = annotate_balance(employees, employee=OuterRef("pk"), leave_type=leave_type)
    changes = {
        employee_id: min(cap + pending_days - days, Decimal(0))
        for employee_id, days, pending_days in balances.values_list("id", "days", "pending_days")
    }
    reason = f"Expired: only {format_count(cap, 'day')} can carry into {year}"
    post_movements(changes, leave_type=leave_type, actor=None, action="Expired unused leave", reason=reason)


def open_leave_year(organisation: Organisation) -> int:
    """Take the allocation locks, apply each carry-forward cap if a new year has begun, and return the year."""
    lock_organisation(organisation)
    lock_all_employees(organisation)
    year = organisation.get_today().year
    for leave_type in get_allocated_types(organisation):
        if is_year_open(leave_type, year=year):
            continue
        if leave_type.allocation_year and leave_type.carry_forward_cap is not None:
            expire_excess_days(leave_type, cap=leave_type.carry_forward_cap, year=year)
        leave_type.allocation_year = year
        leave_type.save(update_fields=["allocation_year"])
    return year


def grant_yearly_days(
    leave_type: LeaveType,
    employees: QuerySet[Employee],
    *,
    previous_days: Mapping[UUID, Decimal],
    actor: User | None,
    year: int,
) -> int:
    grants = [
        LeaveGrant(
            organisation_id=leave_type.organisation_id,
            employee_id=employee_id,
            leave_type_id=leave_type.id,
            year=year,
            days=prorate_yearly_days(leave_type.yearly_days, join_date=join_date, year=year),
            yearly_days=leave_type.yearly_days,
            join_date=join_date,
        )
        for employee_id, join_date in employees.values_list("id", "join_date")
        if join_date
    ]
    changes = save_grants(grants, previous_days=previous_days)
    reason = f"Allowance for {year}, at {format_count(leave_type.yearly_days, 'day')} a year"
    return post_movements(changes, leave_type=leave_type, actor=actor, action="Granted yearly leave", reason=reason)


@transaction.atomic
def allocate_yearly_leave(*, organisation: Organisation, actor: User | None) -> int:
    """Bring every current employee's grants for this year up to date. Return how many balances changed.

    Repeating it changes nothing. A change of yearly days or of a join date posts only the difference, and an imported
    opening balance is left as it is.
    """
    year = open_leave_year(organisation)
    changed_count = 0
    for leave_type in get_allocated_types(organisation):
        employees, previous_days = get_employees_due(leave_type, year=year), get_granted_days(leave_type, year=year)
        changed_count += grant_yearly_days(leave_type, employees, previous_days=previous_days, actor=actor, year=year)
    return changed_count


@transaction.atomic
def allocate_new_employee_leave(*, actor: User, employee: Employee) -> None:
    """Grant this year's days to an employee created in this transaction, without locking or reading the others."""
    organisation = actor.organisation
    lock_organisation(organisation)
    year, leave_types = organisation.get_today().year, get_allocated_types(organisation)
    if not all(is_year_open(leave_type, year=year) for leave_type in leave_types):
        # Otherwise the carry-forward cap would later remove part of the new grant.
        allocate_yearly_leave(organisation=organisation, actor=actor)
        return
    joiners = filter_current_employees(organisation.id, year=year).filter(id=employee.id, join_date__year__lte=year)
    for leave_type in leave_types:
        if leave_type.yearly_days:
            grant_yearly_days(leave_type, joiners, previous_days={}, actor=actor, year=year)


@transaction.atomic
def set_opening_balances(*, actor: User, days_by_employee: Mapping[UUID, Decimal], type_code: str = ANNUAL_CODE) -> int:
    """Replace this year's grant of each employee, who must be of the actor's organisation. Return how many changed.

    Leave already taken stays deducted. Later changes of yearly days or of the join date leave the new grant alone.
    """
    year = open_leave_year(actor.organisation)
    leave_type = LeaveType.objects.get(organisation=actor.organisation, code=type_code)
    previous_days = get_granted_days(leave_type, year=year)
    grants = [
        LeaveGrant(
            organisation_id=actor.organisation_id,
            employee_id=employee_id,
            leave_type_id=leave_type.id,
            year=year,
            days=days,
        )
        for employee_id, days in days_by_employee.items()
    ]
    changes = save_grants(grants, previous_days=previous_days)
    reason = f"Opening balance for {year}"
    action = "Imported opening balances"
    return post_movements(changes, leave_type=leave_type, actor=actor, action=action, reason=reason)


@transaction.atomic
def allocate_extra_days(
    *,
    actor: User,
    type_code: str,
    days: Decimal,
    reason: str,
    employee_ids: Collection[UUID] | None = None,
    department: str | None = None,
    id: UUID | None = None,
) -> LeaveAllocation:
    """Add `days` to the balance of each current employee, or of those in `employee_ids` and `department`."""
    leave_type = require_leave_type(
        LeaveType.objects.filter(organisation=actor.organisation, code=type_code).first(), code=type_code
    )
    check_has_balance(leave_type)
    open_leave_year(actor.organisation)
    employees = Employee.objects.filter(organisation=actor.organisation, status=EmployeeStatus.ACTIVE)
    if department:
        employees = employees.filter(department__iexact=department)
    if employee_ids:
        employees = employees.filter(id__in=employee_ids)
    days_by_employee = dict.fromkeys(employees.values_list("id", flat=True), days)
    if missing_ids := set(employee_ids or ()) - set(days_by_employee):
        detail = f"employee_ids {sorted(map(str, missing_ids))} are not current employees"
        message = "Some of these people are no longer current employees."
        raise NotFoundError("unknown_employee", detail=detail, message=message, field="employee_ids")
    if not days_by_employee:
        detail = f"no current employee is in department {department!r}"
        raise RuleError("no_employees", detail=detail, message="No one works in this department.", field="department")
    post_movements(days_by_employee, leave_type=leave_type, actor=actor, action="Allocated leave", reason=reason)
    return LeaveAllocation.objects.create(
        id=id or uuid4(),
        organisation=actor.organisation,
        leave_type=leave_type,
        days=days,
        reason=reason,
        employee_count=len(days_by_employee),
    )

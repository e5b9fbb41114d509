"""Writes checked changes in bulk. The caller holds the transaction and the locks."""

from collections.abc import Iterator
from datetime import date

from crewfold.audit.models import AuditCategory, AuditEntry
from crewfold.audit.services import build_audit_entry, describe_value
from crewfold.core.bulk import copy_records
from crewfold.leave.services.allocation import allocate_yearly_leave, set_opening_balances
from crewfold.people.models import Employee, PayRate, User
from crewfold.people.services.pay import backdate_starting_pay
from crewfold.workflows.services.employee_import.columns import (
    PAY_DETAIL_KEYS,
    PAY_RATE_KEYS,
    PROFILE_KEYS,
    get_leave_key,
)
from crewfold.workflows.services.employee_import.matching import RowChange
from crewfold.workflows.services.employee_import.roster import NO_PAY, Roster

BATCH_SIZE = 1000
EMPLOYEE_KEYS = (*PROFILE_KEYS, *PAY_DETAIL_KEYS, "manager")
AUDITED_KEYS = {
    (AuditCategory.PEOPLE, "Imported profile"): (*PROFILE_KEYS, "manager"),
    (AuditCategory.PAY, "Imported pay"): (*PAY_RATE_KEYS, *PAY_DETAIL_KEYS),
}


def save_employees(changes: list[RowChange]) -> None:
    for change in changes:
        for key in change.after.keys() & EMPLOYEE_KEYS:
            setattr(change.employee, key, change.after[key])
    copy_records([change.employee for change in changes if change.is_new])
    # An upsert, because `bulk_update` builds a CASE branch for every value.
    Employee.objects.bulk_create(
        [change.employee for change in changes if not change.is_new and change.after.keys() & EMPLOYEE_KEYS],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=EMPLOYEE_KEYS,
    )


def build_pay_rate(change: RowChange, roster: Roster) -> PayRate:
    """A first rate starts in the month of joining, and a change in the current month."""
    join_date: date = change.row.values["join_date"]
    stored_pay = roster.find_pay(
        change.employee.id, join_date=max(join_date, change.before.get("join_date") or join_date)
    )
    amounts = {key: change.after.get(key, amount) for key, amount in (stored_pay or NO_PAY).items()}
    return PayRate(
        organisation_id=roster.organisation.id,
        employee_id=change.employee.id,
        effective_month=(max(roster.today, join_date) if stored_pay else join_date).replace(day=1),
        **amounts,
    )


def save_pay_rates(changes: list[RowChange], roster: Roster) -> None:
    pay_changes = [change for change in changes if change.after.keys() & PAY_RATE_KEYS]
    copy_records(build_pay_rate(change, roster) for change in pay_changes if change.is_new)
    PayRate.objects.bulk_create(
        [build_pay_rate(change, roster) for change in pay_changes if not change.is_new],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["employee", "effective_month"],
        update_fields=PAY_RATE_KEYS,
    )


def save_leave(changes: list[RowChange], roster: Roster, actor: User) -> None:
    for leave_type in roster.leave_types:
        key = get_leave_key(leave_type)
        days_by_employee = {
            change.employee.id: change.row.values[key]
            for change in changes
            # An unchanged cell counts beside a new join date, which would otherwise prorate the grant again.
            if change.row.values.get(key) is not None and change.after.keys() & {key, "join_date"}
        }
        if days_by_employee:
            set_opening_balances(actor=actor, days_by_employee=days_by_employee, type_code=leave_type.code)
    allocate_yearly_leave(organisation=roster.organisation, actor=actor)


def build_audit_entries(change: RowChange, actor: User) -> Iterator[AuditEntry]:
    for (category, action), keys in AUDITED_KEYS.items():
        if after := {key: describe_value(change.after[key]) for key in keys if key in change.after}:
            before = None if change.is_new else {key: describe_value(change.before[key]) for key in after}
            yield build_audit_entry(
                actor=actor, category=category, action=action, subject=change.employee, before=before, after=after
            )


def save_changes(changes: list[RowChange], *, roster: Roster, actor: User) -> None:
    save_employees(changes)
    redated_changes = [change for change in changes if not change.is_new and "join_date" in change.after]
    backdate_starting_pay({change.employee: change.before["join_date"] for change in redated_changes})
    save_pay_rates(changes, roster)
    save_leave(changes, roster, actor)
    copy_records(entry for change in changes for entry in build_audit_entries(change, actor))

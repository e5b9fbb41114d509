"""Leave types. Saving one brings this year's grants up to date."""

from typing import Any

from django.db import transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry, save_audited_changes
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import RuleError
from crewfold.leave.models import ANNUAL_CODE, COMPENSATORY_CODE, UNPAID_CODE, LeaveType
from crewfold.leave.services.allocation import allocate_yearly_leave, open_leave_year
from crewfold.leave.services.balances import BALANCE_PATHS
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Organisation, Role
from crewfold.people.locks import lock_organisation
from crewfold.people.models import User

DEFAULT_TYPE_NAMES = {
    ANNUAL_CODE: "Annual",
    "sick": "Sick",
    COMPENSATORY_CODE: "Time off in lieu",
    UNPAID_CODE: "Unpaid",
}
# Keeps an employee's balances on one page.
MAX_TYPE_COUNT = 30


def create_default_leave_types(organisation: Organisation) -> None:
    for code, name in DEFAULT_TYPE_NAMES.items():
        LeaveType.objects.create(organisation=organisation, code=code, name=name, is_paid=code != UNPAID_CODE)


def build_name_error(name: str) -> RuleError:
    detail = f"a leave type is named {name!r}"
    return RuleError("leave_type_exists", detail=detail, message="A leave type already has this name.", field="name")


def check_allowance(leave_type: LeaveType) -> None:
    if not leave_type.is_allocated and (leave_type.yearly_days or leave_type.carry_forward_cap is not None):
        raise RuleError(
            "type_not_allocated",
            detail=f"yearly_days and carry_forward_cap do not apply to leave type {leave_type.code}",
            message="Unpaid leave and time off in lieu have no yearly days or carry-forward limit.",
            field="yearly_days",
        )


def apply_leave_types(actor: User) -> None:
    allocate_yearly_leave(organisation=actor.organisation, actor=actor)
    publish_stale_paths(BALANCE_PATHS, organisation_id=actor.organisation_id, roles=list(Role))


@transaction.atomic
def create_leave_type(*, actor: User, **values: Any) -> LeaveType:
    lock_organisation(actor.organisation)
    if LeaveType.objects.filter(organisation=actor.organisation).count() >= MAX_TYPE_COUNT:
        detail = f"the organisation has {MAX_TYPE_COUNT} leave types"
        raise RuleError("too_many_types", detail=detail, message=f"You can have up to {MAX_TYPE_COUNT} leave types.")
    leave_type = LeaveType(organisation=actor.organisation, **values)
    # Not derived from the name, which may change or have no Latin letters.
    leave_type.code = leave_type.id.hex
    check_allowance(leave_type)
    with translate_violation("leave_type_name_unique", build_name_error(leave_type.name)):
        leave_type.save(force_insert=True)
    after = {"yearly_days": leave_type.yearly_days, "carry_forward_cap": leave_type.carry_forward_cap}
    record_audit_entry(
        actor=actor, category=AuditCategory.LEAVE, action="Added leave type", subject=leave_type, after=after
    )
    apply_leave_types(actor)
    return leave_type


@transaction.atomic
def update_leave_type(*, actor: User, leave_type: LeaveType, **changes: Any) -> None:
    # A year that the job has not opened yet carries forward under the cap that was in force at its start.
    open_leave_year(actor.organisation)
    leave_type.refresh_from_db()
    with translate_violation("leave_type_name_unique", build_name_error(changes.get("name", ""))):
        save_audited_changes(
            leave_type, changes, actor=actor, category=AuditCategory.LEAVE, action="Changed leave type"
        )
    check_allowance(leave_type)
    apply_leave_types(actor)

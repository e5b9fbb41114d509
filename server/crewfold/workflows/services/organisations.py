"""Organisation set-up and settings."""

from typing import Any

from django.db import transaction
from django.db.models import Q

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import save_audited_changes
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import RuleError
from crewfold.finance.services.accounts import create_default_accounts
from crewfold.leave.services.leave_types import create_default_leave_types
from crewfold.leave.services.recounts import apply_week_change
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import BUNDLE_MODULES, Module, Organisation, Role
from crewfold.organisations.selectors import has_recorded_money
from crewfold.people.locks import lock_organisation
from crewfold.people.models import User
from crewfold.people.services.employees import create_employee
from crewfold.people.services.users import create_user

DEFAULT_MODULES = [module for module in Module.values if module not in BUNDLE_MODULES]
MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5]


def create_default_records(organisation: Organisation) -> None:
    create_default_leave_types(organisation)
    create_default_accounts(organisation)


@transaction.atomic
def create_organisation(
    *,
    code: str,
    name: str,
    currency: str,
    timezone: str,
    admin_username: str,
    admin_password: str,
    admin_name: str = "",
) -> User:
    """Create an organisation with its defaults, and return its first user."""
    code_error = RuleError("code_taken", detail=f"code {code!r} is in use", message="This code is already in use.")
    with translate_violation("organisations_organisation_code_key", code_error):
        organisation = Organisation.objects.create(
            code=code.lower(),
            name=name,
            currency=currency,
            timezone=timezone,
            enabled_modules=DEFAULT_MODULES,
            working_days=MONDAY_TO_FRIDAY,
        )
    create_default_records(organisation)
    employee = create_employee(
        actor=None,
        organisation=organisation,
        # A generated number could belong to someone else in the first import.
        employee_number="ADMIN",
        name=admin_name or admin_username,
        department="Administration",
        join_date=organisation.get_today(),
    )
    roles: list[str] = [Role.EMPLOYEE, Role.HR, Role.ADMIN]
    return create_user(actor=None, employee=employee, username=admin_username, password=admin_password, roles=roles)


@transaction.atomic
def update_organisation(*, actor: User, **changes: Any) -> None:
    organisation = actor.organisation
    lock_organisation(organisation)
    organisation.refresh_from_db()
    if changes.get("currency", organisation.currency) != organisation.currency and has_recorded_money(organisation):
        raise RuleError(
            "currency_fixed",
            detail=f"amounts are recorded in {organisation.currency}",
            message="The currency cannot change once money is recorded.",
            field="currency",
        )
    previous_days = organisation.working_days
    save_audited_changes(
        organisation, changes, actor=actor, category=AuditCategory.ORGANISATION, action="Changed settings"
    )
    if organisation.working_days != previous_days:
        apply_week_change(actor=actor, request_condition=Q(employee__working_days=None), previous_days=previous_days)
    publish_stale_paths(["/me", "/home", "/organisation"], organisation_id=organisation.id, roles=list(Role))

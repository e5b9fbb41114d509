"""Holiday changes, which recount the leave requests that cover them."""

from collections.abc import Collection
from datetime import date
from typing import Any

from django.db import transaction
from django.db.models import Q

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry, save_audited_changes
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import RuleError
from crewfold.leave.services.balances import BALANCE_PATHS
from crewfold.leave.services.recounts import get_active_leave, recount_requests
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Holiday, Role
from crewfold.people.locks import lock_all_employees
from crewfold.people.models import User

CATEGORY = AuditCategory.ORGANISATION
HOLIDAY_PATHS = ("/holidays", "/calendar", *BALANCE_PATHS)


def apply_holiday_change(*, actor: User, changed_dates: Collection[date]) -> None:
    organisation = actor.organisation
    covers_date = Q(*[Q(start_date__lte=day, end_date__gte=day) for day in changed_dates], _connector=Q.OR)
    recount_requests(get_active_leave(organisation).filter(covers_date), actor=actor, cause="Holiday change")
    publish_stale_paths(HOLIDAY_PATHS, organisation_id=organisation.id, roles=list(Role))


def build_duplicate_error(day: date) -> RuleError:
    detail = f"a holiday exists on {day}"
    return RuleError("holiday_exists", detail=detail, message="This date is already a holiday.", field="date")


@transaction.atomic
def create_holiday(*, actor: User, **values: Any) -> Holiday:
    lock_all_employees(actor.organisation)
    with translate_violation("holiday_date_unique", build_duplicate_error(values["date"])):
        holiday = Holiday.objects.create(organisation=actor.organisation, **values)
    apply_holiday_change(actor=actor, changed_dates=[holiday.date])
    record_audit_entry(
        actor=actor, category=CATEGORY, action="Added holiday", subject=holiday, after={"date": holiday.date}
    )
    return holiday


@transaction.atomic
def update_holiday(*, actor: User, holiday: Holiday, **changes: Any) -> None:
    lock_all_employees(actor.organisation)
    holiday.refresh_from_db()
    previous_date = holiday.date
    with translate_violation("holiday_date_unique", build_duplicate_error(changes.get("date", previous_date))):
        save_audited_changes(holiday, changes, actor=actor, category=CATEGORY, action="Changed holiday")
    apply_holiday_change(actor=actor, changed_dates=[previous_date, holiday.date])


@transaction.atomic
def delete_holiday(*, actor: User, holiday: Holiday) -> None:
    lock_all_employees(actor.organisation)
    holiday.refresh_from_db()
    before = {"date": holiday.date}
    record_audit_entry(actor=actor, category=CATEGORY, action="Removed holiday", subject=holiday, before=before)
    holiday.delete()
    apply_holiday_change(actor=actor, changed_dates=[holiday.date])

"""The scheduled month end, which runs once for each month since the organisation was created."""

from datetime import date

from django.db import transaction

from crewfold.core.dates import add_months, get_month_end
from crewfold.organisations.models import Module, Organisation
from crewfold.payroll.models import MonthEnd, PayrollRun, RunStatus
from crewfold.payroll.services.drafts import calculate_payroll_run
from crewfold.people.locks import lock_organisation


def find_due_month(organisation: Organisation) -> date | None:
    """Return the earliest unhandled month whose last day has begun in the organisation's timezone."""
    latest = MonthEnd.objects.filter(organisation=organisation).order_by("month").last()
    first_month = organisation.get_local_date(organisation.created_at).replace(day=1)
    month = add_months(latest.month, 1) if latest else first_month
    return month if get_month_end(month) <= organisation.get_today() else None


@transaction.atomic
def close_due_month(organisation: Organisation) -> None:
    """Calculate the due month's draft. A month that is posted, or ends while payroll is disabled, is only marked."""
    lock_organisation(organisation)
    month = find_due_month(organisation)
    if month is None:
        return
    is_posted = PayrollRun.objects.filter(organisation=organisation, month=month, status=RunStatus.POSTED).exists()
    if organisation.has_module(Module.PAYROLL) and not is_posted:
        calculate_payroll_run(actor=None, organisation=organisation, month=month)
    MonthEnd.objects.create(organisation=organisation, month=month)

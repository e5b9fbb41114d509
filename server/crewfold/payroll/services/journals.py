"""A run's two journals. They hold totals only, since accountants read them."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from crewfold.core.dates import get_month_end
from crewfold.core.formatting import format_month
from crewfold.finance.models import EntrySource, LedgerEntry, SystemAccount
from crewfold.finance.services.journals import build_system_postings, create_journal, update_journal
from crewfold.organisations.models import Organisation
from crewfold.payroll.models import PayrollRun


def create_run_journal(
    *, organisation: Organisation, run_id: UUID, month: date, subject: str, net_debits: dict[SystemAccount, Decimal]
) -> LedgerEntry:
    return create_journal(
        organisation=organisation,
        postings=build_system_postings(organisation, net_debits),
        date=get_month_end(month),
        description=f"{subject} for {format_month(month)}",
        source=EntrySource.PAYROLL,
        ref_id=run_id,
    )


def update_gratuity_journal(run: PayrollRun) -> None:
    net_debits = {
        SystemAccount.GRATUITY_EXPENSE: run.gratuity_total,
        SystemAccount.GRATUITY_PROVISION: -run.gratuity_total,
    }
    postings = build_system_postings(run.organisation, net_debits)
    update_journal(entry=run.gratuity_journal, source=EntrySource.PAYROLL, postings=postings)


def create_salary_journal(run: PayrollRun, *, withheld: Decimal) -> LedgerEntry:
    """`withheld` is what HR's deductions recovered. Unpaid leave was never earned, so it is not an expense."""
    net_debits = {
        SystemAccount.SALARY_EXPENSE: run.net + withheld,
        SystemAccount.SALARIES_PAYABLE: -run.net,
        SystemAccount.PAYROLL_DEDUCTIONS: -withheld,
    }
    return create_run_journal(
        organisation=run.organisation, run_id=run.id, month=run.month, subject="Salaries", net_debits=net_debits
    )

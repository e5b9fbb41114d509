"""Journals: entries whose debit and credit lines are given, by an accountant or by payroll."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import Any

from django.db import transaction

from crewfold.core.errors import RuleError
from crewfold.core.money import format_money
from crewfold.finance.double_entry import Posting
from crewfold.finance.models import Account, EntryKind, EntrySource, LedgerEntry, SystemAccount
from crewfold.finance.selectors import get_system_accounts
from crewfold.finance.services.posting import (
    check_not_archived,
    check_source,
    create_lines,
    lock_draft,
    publish_ledger_change,
)
from crewfold.organisations.models import Organisation


def build_system_postings(organisation: Organisation, net_debits: Mapping[SystemAccount, Decimal]) -> list[Posting]:
    """Return postings to system accounts. A positive amount is a debit, and a negative one a credit."""
    accounts = get_system_accounts(organisation.id)
    return [Posting(accounts[key], net_debit) for key, net_debit in net_debits.items()]


def build_transfer_postings(
    organisation: Organisation, *, amount: Decimal, debited: Account | None, credited: Account | None
) -> list[Posting]:
    """Return the two postings of a journal that has only an amount. The default accounts make it an accrual."""
    accounts = get_system_accounts(organisation.id)
    return [
        Posting(debited or accounts[SystemAccount.GENERAL_EXPENSES], amount),
        Posting(credited or accounts[SystemAccount.PAYABLE], -amount),
    ]


def summarise_postings(entry: LedgerEntry, postings: Sequence[Posting]) -> None:
    """Check that `postings` balance, and set the amount and account of `entry` from them."""
    if difference := sum(posting.net_debit for posting in postings):
        raise RuleError(
            "journal_unbalanced",
            detail=f"debits less credits must be 0, got {difference}",
            message=f"Debits and credits differ by {format_money(abs(difference), entry.organisation.currency)}.",
            field="journal_lines",
        )
    if not entry.reverses_id:
        check_not_archived((posting.account for posting in postings), field="journal_lines")
    debits = [posting for posting in postings if posting.net_debit > 0]
    entry.amount = sum((posting.net_debit for posting in debits), Decimal(0))
    entry.account = debits[0].account if debits else None


@transaction.atomic(savepoint=False)
def create_journal(*, organisation: Organisation, postings: Sequence[Posting], **values: Any) -> LedgerEntry:
    """Create a draft journal. `values` are `date`, and optionally `description`, `source` and `ref_id`."""
    entry = LedgerEntry(organisation=organisation, kind=EntryKind.JOURNAL, **values)
    summarise_postings(entry, postings)
    entry.save(force_insert=True)
    create_lines(entry, postings)
    return entry


@transaction.atomic(savepoint=False)
def update_journal(
    *,
    entry: LedgerEntry,
    source: EntrySource = EntrySource.MANUAL,
    postings: Sequence[Posting] | None = None,
    **changes: Any,
) -> None:
    """Change a draft journal that `source` made. New `postings` replace the old."""
    lock_draft(entry)
    check_source(entry, source)
    for name, value in changes.items():
        setattr(entry, name, value)
    if postings is None:
        publish_ledger_change(entry.organisation_id)
    else:
        summarise_postings(entry, postings)
        entry.journal_lines.all().delete()
        create_lines(entry, postings)
    entry.save()

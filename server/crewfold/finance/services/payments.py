"""Payments, which settle entries made on credit."""

from decimal import Decimal
from typing import Any

from django.db import transaction
from django.db.models import Sum

from crewfold.core.errors import RuleError
from crewfold.core.money import format_money
from crewfold.finance.double_entry import Posting, get_credit_account
from crewfold.finance.models import Account, EntryKind, LedgerEntry
from crewfold.finance.selectors import get_system_accounts
from crewfold.finance.services.journals import create_journal
from crewfold.finance.services.posting import check_payment_account, lock_posted_entry, mark_posted
from crewfold.people.models import User


def check_amount_is_owed(entry: LedgerEntry, amount: Decimal) -> None:
    settled_amount = entry.settlements.aggregate(sum=Sum("settled_amount", default=0))["sum"]
    outstanding = entry.total - settled_amount if entry.is_on_credit else Decimal(0)
    if amount > outstanding:
        owed = format_money(outstanding, entry.organisation.currency)
        raise RuleError(
            "payment_exceeds_outstanding",
            detail=f"amount must be at most {outstanding}, got {amount}",
            message=f"Only {owed} is still owed." if outstanding > 0 else "Nothing is owed on this entry.",
            field="amount",
        )


@transaction.atomic(savepoint=False)
def record_payment(
    *, actor: User, entry: LedgerEntry, amount: Decimal, payment_account: Account, **values: Any
) -> LedgerEntry:
    """Post a journal that settles `amount` of `entry`. `values` are `date`, and optionally `reference`."""
    lock_posted_entry(entry)
    check_payment_account(payment_account)
    check_amount_is_owed(entry, amount)
    credit_account = get_credit_account(entry.kind, get_system_accounts(entry.organisation_id))
    is_received = entry.kind == EntryKind.SALE
    debited, credited = (payment_account, credit_account) if is_received else (credit_account, payment_account)
    payment = create_journal(
        organisation=entry.organisation,
        postings=[Posting(debited, amount), Posting(credited, -amount)],
        description="Payment received" if is_received else "Payment made",
        party=entry.party,
        payment_account=payment_account,
        settles=entry,
        settled_amount=amount,
        **values,
    )
    mark_posted(actor=actor, entry=payment, action="Recorded payment")
    return payment

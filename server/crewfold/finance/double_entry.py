"""Derives debit and credit lines. Nothing here touches the database."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

from crewfold.core.money import round_money
from crewfold.finance.models import Account, EntryKind, LedgerEntry, SystemAccount

SystemAccounts = Mapping[str, Account]


@dataclass(frozen=True)
class Posting:
    account: Account
    # Positive is a debit, negative a credit.
    net_debit: Decimal


def calculate_tax(amount: Decimal, tax_rate: Decimal, currency: str) -> Decimal:
    return round_money(amount * tax_rate / 100, currency)


def invert_postings(postings: list[Posting]) -> list[Posting]:
    return [Posting(posting.account, -posting.net_debit) for posting in postings]


def get_credit_account(kind: str, accounts: SystemAccounts) -> Account:
    """Return the account that holds what is owed on an entry of `kind`."""
    return accounts[SystemAccount.RECEIVABLE if kind == EntryKind.SALE else SystemAccount.PAYABLE]


def derive_postings(entry: LedgerEntry, accounts: SystemAccounts) -> list[Posting]:
    """Return the postings of a sale, purchase or expense, or of a reversal of one."""
    if entry.account is None:
        raise ValueError(f"entry {entry.id} of kind {entry.kind} has no account")
    is_sale = entry.kind == EntryKind.SALE
    cost_postings = [
        Posting(entry.account, entry.amount),
        Posting(accounts[SystemAccount.OUTPUT_TAX if is_sale else SystemAccount.INPUT_TAX], entry.tax_amount),
        Posting(entry.payment_account or get_credit_account(entry.kind, accounts), -entry.total),
    ]
    postings = invert_postings(cost_postings) if is_sale else cost_postings
    return sorted(invert_postings(postings) if entry.reverses_id else postings, key=lambda line: line.net_debit < 0)

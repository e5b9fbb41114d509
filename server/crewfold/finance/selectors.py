from decimal import Decimal
from uuid import UUID

from django.db.models import Case, Exists, F, OuterRef, Prefetch, Q, QuerySet, When

from crewfold.core.queries import Figures, build_count_subquery, build_sum_subquery
from crewfold.finance.access import FINANCE_ACCESS
from crewfold.finance.models import (
    Account,
    AccountType,
    DailyTotal,
    EntryItemLine,
    EntryKind,
    EntrySource,
    EntryStatus,
    JournalLine,
    LedgerEntry,
)
from crewfold.people.models import User

IS_POSTED_ON_CREDIT = Q(status=EntryStatus.POSTED, payment_account=None, reverses=None) & ~Q(kind=EntryKind.JOURNAL)
CREDIT_BALANCE_TYPES = (AccountType.LIABILITY, AccountType.EQUITY, AccountType.INCOME)


def get_system_accounts(organisation_id: UUID) -> dict[str, Account]:
    """Return the organisation's system accounts, keyed by `SystemAccount`."""
    accounts = Account.objects.filter(organisation_id=organisation_id).exclude(system_key="")
    return {account.system_key: account for account in accounts}


def annotate_balance(accounts: QuerySet[Account]) -> QuerySet[Account]:
    """Add `balance`: all posted lines, positive on the side that is normal for the account's type."""
    net_debit = build_sum_subquery(DailyTotal.objects.filter(account=OuterRef("pk")), "net_debit")
    return accounts.annotate(balance=Case(When(type__in=CREDIT_BALANCE_TYPES, then=-net_debit), default=net_debit))


def annotate_settlement(entries: QuerySet[LedgerEntry]) -> QuerySet[LedgerEntry]:
    """Add `outstanding`, which is what is still owed, and `reversed_amount`."""
    settled_amount = build_sum_subquery(LedgerEntry.objects.filter(settles=OuterRef("pk")), "settled_amount")
    unsettled_amount = F("amount") + F("tax_amount") - settled_amount
    return entries.select_related("account", "payment_account").annotate(
        outstanding=Case(When(IS_POSTED_ON_CREDIT, then=unsettled_amount), default=Decimal(0)),
        reversed_amount=build_sum_subquery(LedgerEntry.objects.filter(reverses=OuterRef("pk")), "amount"),
    )


def prefetch_entry_lines(entries: QuerySet[LedgerEntry]) -> QuerySet[LedgerEntry]:
    return entries.prefetch_related(
        Prefetch("journal_lines", JournalLine.objects.select_related("account")),
        Prefetch("item_lines", EntryItemLine.objects.select_related("item")),
    )


def get_related_entries(entry: LedgerEntry) -> QuerySet[LedgerEntry]:
    """Return the entries that `entry` pays or reverses, and those that pay or reverse it, oldest first."""
    targets = [entry_id for entry_id in (entry.reverses_id, entry.settles_id) if entry_id]
    entries = LedgerEntry.objects.filter(Q(id__in=targets) | Q(reverses=entry) | Q(settles=entry))
    return annotate_settlement(entries).order_by("date", "created_at")


def filter_by_account(entries: QuerySet[LedgerEntry], account_id: UUID) -> QuerySet[LedgerEntry]:
    """Keep the entries with a line on the account, and add `net_debit`: their effect on it."""
    lines = JournalLine.objects.filter(entry=OuterRef("pk"), account_id=account_id)
    net_debit = build_sum_subquery(lines, "debit") - build_sum_subquery(lines, "credit")
    return entries.filter(Exists(lines)).annotate(net_debit=net_debit)


def get_drafts_to_post(organisation_id: UUID) -> QuerySet[LedgerEntry]:
    drafts = LedgerEntry.objects.filter(organisation_id=organisation_id, status=EntryStatus.DRAFT)
    return drafts.exclude(source=EntrySource.PAYROLL)


def build_finance_figures(actor: User) -> Figures:
    if not FINANCE_ACCESS.allows_user(actor):
        return {}
    return {"draft_entry_count": build_count_subquery(get_drafts_to_post(actor.organisation_id))}

"""What every kind of entry shares: locking, storing lines, and posting."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import ConflictError, RuleError
from crewfold.finance.access import FINANCE_ACCESS
from crewfold.finance.double_entry import Posting
from crewfold.finance.models import Account, EntryItemLine, EntrySource, EntryStatus, JournalLine, LedgerEntry
from crewfold.inventory.lines import ItemLine
from crewfold.notifications.live import publish_stale_paths
from crewfold.people.models import User

OWNER_MESSAGES: dict[str, str] = {
    EntrySource.MANUAL: "This entry is managed in Finance.",
    EntrySource.OPPORTUNITY: "This sale comes from a won opportunity. Its items and value are changed in CRM.",
    EntrySource.PAYROLL: "This journal belongs to a payroll run, so it is changed and posted in Payroll.",
    EntrySource.BUNDLE: "This sale comes from a closed record in a workspace, so it cannot be changed here.",
}


def publish_ledger_change(organisation_id: UUID) -> None:
    paths = ["/ledger", "/accounts", "/reports", "/home"]
    publish_stale_paths(paths, organisation_id=organisation_id, roles=FINANCE_ACCESS.roles)


def lock_entry(entry: LedgerEntry) -> None:
    """Lock the row of `entry`, and reload it."""
    entries = LedgerEntry.objects.select_related("organisation", "account", "payment_account")
    entry.refresh_from_db(from_queryset=entries.select_for_update(of=["self"], no_key=True))


def check_source(entry: LedgerEntry, source: EntrySource) -> None:
    if entry.source != source:
        detail = f"entry {entry.id} has source {entry.source}, and the caller is {source}"
        raise RuleError("entry_managed_elsewhere", detail=detail, message=OWNER_MESSAGES[entry.source])


def lock_draft(entry: LedgerEntry) -> None:
    lock_entry(entry)
    if entry.status != EntryStatus.DRAFT:
        raise ConflictError(
            "already_posted",
            detail=f"entry {entry.id} is posted",
            message="This entry is already posted. To correct it, reverse it and record a new one.",
        )


def lock_posted_entry(entry: LedgerEntry) -> None:
    lock_entry(entry)
    if entry.status != EntryStatus.POSTED:
        raise RuleError("not_posted", detail=f"entry {entry.id} is a draft", message="Post this entry first.")


def check_not_archived(accounts: Iterable[Account], *, field: str) -> None:
    for account in accounts:
        if account.is_archived:
            message = f"{account.name} is archived. Choose another account."
            raise RuleError(
                "account_archived", detail=f"account {account.code} is archived", message=message, field=field
            )


def check_payment_account(account: Account) -> None:
    check_not_archived([account], field="payment_account")
    if not account.is_payment_account:
        raise RuleError(
            "not_a_payment_account",
            detail=f"account {account.code} has isPaymentAccount false",
            message=f"{account.name} is not a cash or bank account.",
            field="payment_account",
        )


def create_lines(entry: LedgerEntry, postings: Sequence[Posting], item_lines: Sequence[ItemLine] = ()) -> None:
    owner = {"organisation_id": entry.organisation_id, "entry": entry}
    JournalLine.objects.bulk_create(
        JournalLine(
            account=posting.account,
            position=position,
            debit=max(posting.net_debit, Decimal(0)),
            credit=max(-posting.net_debit, Decimal(0)),
            **owner,
        )
        for position, posting in enumerate(postings)
        if posting.net_debit
    )
    EntryItemLine.objects.bulk_create(
        EntryItemLine(item=line.item, position=position, qty=line.qty, unit_price=line.unit_price, **owner)
        for position, line in enumerate(item_lines)
    )
    publish_ledger_change(entry.organisation_id)


def mark_posted(*, actor: User | None, entry: LedgerEntry, action: str = "Posted entry") -> None:
    """Post a draft that the caller has locked or just created."""
    entry.status = EntryStatus.POSTED
    entry.save(update_fields=["status"])
    after = {"status": entry.status, "kind": entry.kind, "date": entry.date, "total": entry.total}
    before = {"status": EntryStatus.DRAFT}
    category = AuditCategory.PAY if entry.source == EntrySource.PAYROLL else AuditCategory.POSTING
    record_audit_entry(actor=actor, category=category, action=action, subject=entry, before=before, after=after)


@transaction.atomic(savepoint=False)
def post_entry(*, actor: User | None, entry: LedgerEntry, source: EntrySource = EntrySource.MANUAL) -> None:
    """Post a draft. Any caller may post any draft but payroll's, which is posted with its run."""
    lock_draft(entry)
    if entry.source == EntrySource.PAYROLL:
        check_source(entry, source)
    mark_posted(actor=actor, entry=entry)
    publish_ledger_change(entry.organisation_id)

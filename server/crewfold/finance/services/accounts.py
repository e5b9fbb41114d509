"""The chart of accounts."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from django.db import transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import save_audited_changes
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import ConflictError, RuleError
from crewfold.finance.chart import list_default_account_values
from crewfold.finance.models import Account, AccountType, JournalLine
from crewfold.finance.services.posting import publish_ledger_change
from crewfold.organisations.models import Organisation
from crewfold.people.models import User

# What the server relies on in a system account.
FIXED_SYSTEM_FIELDS = ("type", "is_payment_account", "is_archived")


def create_default_accounts(organisation: Organisation) -> None:
    Account.objects.bulk_create(
        Account(organisation=organisation, **values) for values in list_default_account_values()
    )


@contextmanager
def translate_duplicates() -> Iterator[None]:
    code_error = RuleError(
        "code_taken", detail="code is in use", message="Another account has this code.", field="code"
    )
    name_error = RuleError(
        "name_taken", detail="name is in use", message="Another account has this name.", field="name"
    )
    with translate_violation("account_code_unique", code_error), translate_violation("account_name_unique", name_error):
        yield


def check_payment_account_type(account: Account) -> None:
    if account.is_payment_account and account.type not in (AccountType.ASSET, AccountType.LIABILITY):
        raise RuleError(
            "wrong_account_type",
            detail=f"isPaymentAccount needs type asset or liability, got {account.type}",
            message="Only an asset, or a liability such as a credit card, can be used for payments.",
            field="is_payment_account",
        )


def is_in_use(account: Account) -> bool:
    return JournalLine.objects.filter(account=account).exists()


@transaction.atomic(savepoint=False)
def create_account(*, actor: User, **values: Any) -> Account:
    account = Account(organisation=actor.organisation, **values)
    check_payment_account_type(account)
    with translate_duplicates():
        account.save(force_insert=True)
    publish_ledger_change(account.organisation_id)
    return account


@transaction.atomic(savepoint=False)
def update_account(*, actor: User, account: Account, **changes: Any) -> None:
    changed_fields = {name for name, value in changes.items() if getattr(account, name) != value}
    if account.system_key and changed_fields.intersection(FIXED_SYSTEM_FIELDS):
        message = "Crewfold posts to this account, so only its code and name can change."
        raise RuleError("system_account", detail=f"account {account.code} is a system account", message=message)
    if "type" in changed_fields and is_in_use(account):
        message = "This account has entries, so its type cannot change."
        raise RuleError("account_in_use", detail=f"account {account.code} has lines", message=message, field="type")
    with translate_duplicates():
        save_audited_changes(account, changes, actor=actor, category=AuditCategory.POSTING, action="Changed account")
    check_payment_account_type(account)
    publish_ledger_change(account.organisation_id)


@transaction.atomic(savepoint=False)
def delete_account(*, account: Account) -> None:
    if account.system_key:
        message = "Crewfold posts to this account, so it cannot be deleted."
        raise RuleError("system_account", detail=f"account {account.code} is a system account", message=message)
    if is_in_use(account):
        message = "This account has entries, so it cannot be deleted. Archive it instead."
        raise ConflictError("in_use", detail=f"account {account.code} has lines", message=message)
    account.delete()
    publish_ledger_change(account.organisation_id)

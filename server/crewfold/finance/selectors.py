from uuid import UUID

from crewfold.finance.models import Account


def get_system_accounts(organisation_id: UUID) -> dict[str, Account]:
    """Return the organisation's system accounts, keyed by `SystemAccount`."""
    accounts = Account.objects.filter(organisation_id=organisation_id).exclude(system_key="")
    return {account.system_key: account for account in accounts}

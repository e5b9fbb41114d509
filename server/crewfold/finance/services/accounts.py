"""The chart of accounts."""

from crewfold.finance.chart import list_default_account_values
from crewfold.finance.models import Account
from crewfold.organisations.models import Organisation


def create_default_accounts(organisation: Organisation) -> None:
    Account.objects.bulk_create(
        Account(organisation=organisation, **values) for values in list_default_account_values()
    )

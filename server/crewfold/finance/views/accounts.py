from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from crewfold.core.filters import FilterSet
from crewfold.finance.access import FINANCE_ACCESS
from crewfold.finance.models import Account, AccountType, EntryKind
from crewfold.finance.selectors import annotate_balance
from crewfold.finance.serializers.accounts import AccountSerializer, NewAccountSerializer
from crewfold.finance.services.accounts import create_account, delete_account, update_account
from crewfold.finance.services.entries import ACCOUNT_TYPES
from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, ListMixin, RetrieveMixin, UpdateMixin, Values

USAGE_CONDITIONS = {
    **{str(kind): Q(type__in=types, is_payment_account=False) for kind, types in ACCOUNT_TYPES.items()},
    EntryKind.JOURNAL.value: Q(),
    "payment": Q(is_payment_account=True),
}


class AccountFilterSet(FilterSet):
    type = filters.ChoiceFilter(choices=AccountType.choices)
    usage = filters.ChoiceFilter(choices=[(usage, usage) for usage in USAGE_CONDITIONS], method="filter_usage")

    def filter_usage(self, accounts: QuerySet[Account], name: str, usage: str) -> QuerySet[Account]:
        return accounts.filter(USAGE_CONDITIONS[usage], is_archived=False)


class AccountViewSet(
    ListMixin[Account], RetrieveMixin[Account], CreateMixin[Account], UpdateMixin[Account], DestroyMixin[Account]
):
    queryset = annotate_balance(Account.objects.order_by("code"))
    serializer_class = AccountSerializer
    input_serializers = {"create": NewAccountSerializer, "partial_update": NewAccountSerializer}
    filterset_class = AccountFilterSet
    search_fields = ["name", "^code"]
    access = dict.fromkeys(["list", "retrieve", "create", "partial_update", "destroy"], FINANCE_ACCESS)

    def create_record(self, values: Values) -> Account:
        return create_account(actor=self.actor, **values)

    def update_record(self, record: Account, values: Values) -> None:
        update_account(actor=self.actor, account=record, **values)

    def delete_record(self, record: Account) -> None:
        delete_account(account=record)

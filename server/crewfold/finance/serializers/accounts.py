from typing import Any, cast

from rest_framework import serializers

from crewfold.core.fields import MoneyField
from crewfold.core.serializers import ModelSerializer
from crewfold.finance.models import Account

ACCOUNT_FIELDS = ["id", "code", "name", "type", "is_payment_account", "is_archived"]


class AccountField(serializers.CharField):
    """An account of the caller's organisation, by its code or its name. One query serves the whole request."""

    default_error_messages = {"does_not_exist": "This account no longer exists."}

    def get_accounts(self) -> dict[str, Account]:
        if "accounts" not in self.context:
            accounts = Account.objects.filter(organisation=self.context["request"].user.organisation)
            by_name = {account.name.casefold(): account for account in accounts}
            self.context["accounts"] = by_name | {account.code.casefold(): account for account in accounts}
        return cast("dict[str, Account]", self.context["accounts"])

    def run_validation(self, data: Any = serializers.empty) -> Any:
        text = super().run_validation(data)
        return None if text is None else self.get_accounts().get(text.casefold()) or self.fail("does_not_exist")


class AccountSerializer(ModelSerializer[Account]):
    balance = MoneyField(default=0)

    class Meta:
        model = Account
        fields = [*ACCOUNT_FIELDS, "system_key", "balance"]


class NewAccountSerializer(ModelSerializer[Account]):
    id = serializers.UUIDField(required=False)

    class Meta:
        model = Account
        fields = ACCOUNT_FIELDS

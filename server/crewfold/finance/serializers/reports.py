from typing import Any

from rest_framework import serializers

from crewfold.core.fields import DateField, MoneyField, MonthField
from crewfold.core.serializers import Serializer
from crewfold.finance.models import AccountType


class EndDateSerializer(Serializer):
    to = DateField(source="end_date", required=False, help_text="Defaults to today.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"end_date": self.context["request"].user.organisation.get_today(), **attrs}


class PeriodSerializer(EndDateSerializer):
    from_ = DateField(source="start_date", required=False, help_text="Defaults to 1 January of the year of `to`.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        period = super().validate(attrs)
        period.setdefault("start_date", period["end_date"].replace(month=1, day=1))
        if period["start_date"] > period["end_date"]:
            raise serializers.ValidationError({"to": "The period cannot end before it starts."}, code="rule")
        return period


class ReportRowSerializer(Serializer):
    """`amount` is the balance, positive on the side that is normal for the account's type."""

    account_id = serializers.UUIDField(source="account.id")
    code = serializers.CharField(source="account.code")
    name = serializers.CharField(source="account.name")
    type = serializers.ChoiceField(AccountType.choices, source="account.type")
    debit = MoneyField()
    credit = MoneyField()
    amount = MoneyField(min_value=None)


class TrialBalanceSerializer(Serializer):
    rows = ReportRowSerializer(many=True)
    total_debit = MoneyField()
    total_credit = MoneyField()


class MonthFiguresSerializer(Serializer):
    month = MonthField()
    income = MoneyField(min_value=None)
    costs = MoneyField(min_value=None)


class ProfitAndLossSerializer(Serializer):
    rows = ReportRowSerializer(many=True)
    months = MonthFiguresSerializer(many=True)
    total_income = MoneyField(min_value=None)
    total_costs = MoneyField(min_value=None)
    net_profit = MoneyField(min_value=None)


class FinanceSummarySerializer(Serializer):
    cash = MoneyField(min_value=None)
    receivable = MoneyField(min_value=None)
    payable = MoneyField(min_value=None)
    month_profit = MoneyField(min_value=None)
    draft_count = serializers.IntegerField()

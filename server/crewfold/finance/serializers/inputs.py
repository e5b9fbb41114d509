"""The request bodies of the ledger."""

from decimal import Decimal
from typing import Any

from rest_framework import serializers

from crewfold.core.fields import DateField, DecimalField, MoneyField
from crewfold.core.serializers import Serializer
from crewfold.finance.double_entry import Posting
from crewfold.finance.models import EntryKind, EntryStatus
from crewfold.finance.serializers.accounts import AccountField
from crewfold.inventory.line_serializers import MAX_LINE_COUNT, NewItemLineSerializer
from crewfold.organisations.serializers import RecordIdSerializer

DERIVED_JOURNAL_FIELDS = {"amount", "account", "payment_account", "tax_rate", "lines"}


class PositiveMoneyField(MoneyField):
    def run_validation(self, data: Any = serializers.empty) -> Any:
        amount = super().run_validation(data)
        if amount == 0:
            raise serializers.ValidationError("Enter an amount above 0.", code="rule")
        return amount


class NewJournalLineSerializer(Serializer):
    account = AccountField()
    debit = MoneyField(required=False)
    credit = MoneyField(required=False)

    def validate(self, attrs: dict[str, Any]) -> Posting:
        debit, credit = attrs.get("debit", Decimal(0)), attrs.get("credit", Decimal(0))
        if "account" not in attrs or bool(debit) == bool(credit):
            raise serializers.ValidationError("Give each line an account, and a debit or a credit.", code="rule")
        return Posting(attrs["account"], debit - credit)


class EntryDetailsSerializer(Serializer):
    """`amount` is before tax, and defaults to the total of `lines`. A journal may take `journalLines` instead."""

    date = DateField()
    status = serializers.ChoiceField(EntryStatus.choices, required=False)
    amount = PositiveMoneyField(required=False)
    account = AccountField(required=False, allow_null=True)
    payment_account = AccountField(required=False, allow_null=True)
    tax_rate = DecimalField(
        max_digits=6, decimal_places=3, min_value=Decimal(0), max_value=Decimal(100), required=False
    )
    party = serializers.CharField(max_length=200, allow_blank=True, required=False)
    description = serializers.CharField(max_length=300, allow_blank=True, required=False)
    reference = serializers.CharField(max_length=60, allow_blank=True, required=False)
    lines = NewItemLineSerializer(many=True, required=False)
    journal_lines = serializers.ListField(
        source="postings", child=NewJournalLineSerializer(), min_length=2, max_length=MAX_LINE_COUNT, required=False
    )


class NewEntrySerializer(RecordIdSerializer, EntryDetailsSerializer):
    kind = serializers.ChoiceField(EntryKind.choices)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] == EntryKind.JOURNAL and not attrs.keys() & {"postings", "amount"}:
            raise serializers.ValidationError({"journalLines": "Add the debit and credit lines."}, code="required")
        if attrs["kind"] != EntryKind.JOURNAL and "amount" not in attrs and not attrs.get("lines"):
            raise serializers.ValidationError({"amount": "Enter an amount."}, code="required")
        return attrs


def check_fields_fit_kind(kind: str, values: dict[str, Any]) -> None:
    if kind == EntryKind.JOURNAL and DERIVED_JOURNAL_FIELDS & values.keys():
        message = "A journal takes its amounts and accounts from its debit and credit lines only."
        raise serializers.ValidationError({"journalLines": message}, code="rule")
    if kind != EntryKind.JOURNAL and "postings" in values:
        raise serializers.ValidationError({"journalLines": "Only a journal takes debit and credit lines."}, code="rule")


class PaymentSerializer(RecordIdSerializer):
    date = DateField()
    amount = PositiveMoneyField()
    payment_account = AccountField()
    reference = serializers.CharField(max_length=60, allow_blank=True, required=False)


class ReversalSerializer(Serializer):
    """`date` defaults to today, or to the entry's date if that is later."""

    date = DateField(required=False)
    reason = serializers.CharField(source="description", max_length=300, allow_blank=True, required=False)

"""Ledger entries in replies."""

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewfold.core.fields import MoneyField
from crewfold.core.serializers import ModelSerializer
from crewfold.finance.models import JournalLine, LedgerEntry
from crewfold.finance.selectors import get_related_entries
from crewfold.inventory.line_serializers import ItemLineSerializer

ENTRY_FIELDS = [
    *("id", "kind", "status", "date", "amount", "tax_rate", "tax_amount", "total"),
    *("account", "account_name", "payment_account", "payment_account_name"),
    *("party", "description", "reference", "source", "ref_id"),
    *("reverses_id", "settles_id", "outstanding", "reversed_amount", "net_debit"),
]


class LedgerEntrySerializer(ModelSerializer[LedgerEntry]):
    """`account` and `paymentAccount` are codes. `netDebit` is the effect on the list's `accountId`, if it has one."""

    total = MoneyField()
    account = serializers.CharField(source="account.code", allow_null=True)
    account_name = serializers.CharField(source="account.name", allow_null=True)
    payment_account = serializers.CharField(source="payment_account.code", allow_null=True)
    payment_account_name = serializers.CharField(source="payment_account.name", allow_null=True)
    reverses_id = serializers.UUIDField(allow_null=True)
    settles_id = serializers.UUIDField(allow_null=True)
    outstanding = MoneyField(min_value=None)
    reversed_amount = MoneyField()
    net_debit = MoneyField(min_value=None, allow_null=True)

    class Meta:
        model = LedgerEntry
        fields = ENTRY_FIELDS


class JournalLineSerializer(ModelSerializer[JournalLine]):
    account = serializers.CharField(source="account.code")
    account_name = serializers.CharField(source="account.name")

    class Meta:
        model = JournalLine
        fields = ["account", "account_name", "debit", "credit"]


class LedgerEntryDetailSerializer(LedgerEntrySerializer):
    lines = ItemLineSerializer(source="item_lines", many=True)
    journal_lines = JournalLineSerializer(many=True)
    related_entries = serializers.SerializerMethodField()

    class Meta:
        model = LedgerEntry
        fields = [*ENTRY_FIELDS, "lines", "journal_lines", "related_entries"]

    @extend_schema_field(LedgerEntrySerializer(many=True))
    def get_related_entries(self, entry: LedgerEntry) -> object:
        return LedgerEntrySerializer(get_related_entries(entry), many=True).data

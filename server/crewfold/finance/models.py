from decimal import Decimal

from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower

from crewfold.core.indexes import build_search_index
from crewfold.core.model_fields import MoneyField
from crewfold.finance.triggers import ENTRY_TRIGGERS, ITEM_LINE_TRIGGERS, JOURNAL_LINE_TRIGGERS
from crewfold.inventory.models import ItemLineRecord
from crewfold.organisations.models import OrganisationRecord


class AccountType(models.TextChoices):
    ASSET = "asset"
    LIABILITY = "liability"
    EQUITY = "equity"
    INCOME = "income"
    EXPENSE = "expense"


class SystemAccount(models.TextChoices):
    """The accounts that the server posts to by itself. They can be renamed, but not removed."""

    CASH = "cash"
    BANK = "bank"
    RECEIVABLE = "receivable"
    INPUT_TAX = "input_tax"
    PAYABLE = "payable"
    OUTPUT_TAX = "output_tax"
    SALARIES_PAYABLE = "salaries_payable"
    PAYROLL_DEDUCTIONS = "payroll_deductions"
    GRATUITY_PROVISION = "gratuity_provision"
    OPENING_EQUITY = "opening_equity"
    SALES = "sales"
    PURCHASES = "purchases"
    SALARY_EXPENSE = "salary_expense"
    GRATUITY_EXPENSE = "gratuity_expense"
    GENERAL_EXPENSES = "general_expenses"


class Account(OrganisationRecord):
    code = models.CharField(max_length=16)
    name = models.CharField(max_length=80)
    type = models.CharField(max_length=16, choices=AccountType.choices)
    system_key = models.CharField(max_length=24, choices=SystemAccount.choices, blank=True)
    # Cash, a bank account or a card: something that money is paid into or out of.
    is_payment_account = models.BooleanField(default=False)
    is_archived = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint("organisation", Lower("code"), name="account_code_unique"),
            models.UniqueConstraint("organisation", Lower("name"), name="account_name_unique"),
            models.UniqueConstraint(
                name="account_system_key_unique", fields=["organisation", "system_key"], condition=~Q(system_key="")
            ),
        ]

    def __str__(self) -> str:
        return f"{self.code} {self.name}"


class EntryKind(models.TextChoices):
    SALE = "sale"
    PURCHASE = "purchase"
    EXPENSE = "expense"
    JOURNAL = "journal"


class EntryStatus(models.TextChoices):
    DRAFT = "draft"
    POSTED = "posted"


class EntrySource(models.TextChoices):
    """The module that made an entry, and that alone may edit or delete its draft."""

    MANUAL = "manual"
    OPPORTUNITY = "opportunity"
    PAYROLL = "payroll"
    BUNDLE = "bundle"


class LedgerEntry(OrganisationRecord):
    kind = models.CharField(max_length=16, choices=EntryKind.choices)
    status = models.CharField(max_length=16, choices=EntryStatus.choices, default=EntryStatus.DRAFT)
    date = models.DateField()
    # Before tax. For a journal, the sum of its debits.
    amount = MoneyField()
    # A percentage of amount.
    tax_rate = models.DecimalField(max_digits=6, decimal_places=3, default=Decimal(0))
    tax_amount = MoneyField(default=Decimal(0))
    # For a journal, the first account that it debits; null when it has no lines.
    account = models.ForeignKey(Account, null=True, on_delete=models.PROTECT, related_name="+")
    # Null means on credit.
    payment_account = models.ForeignKey(Account, null=True, on_delete=models.PROTECT, related_name="+")
    # The customer or supplier.
    party = models.CharField(max_length=200, blank=True)
    description = models.CharField(max_length=300, blank=True)
    # An invoice or receipt number.
    reference = models.CharField(max_length=60, blank=True)
    source = models.CharField(max_length=16, choices=EntrySource.choices, default=EntrySource.MANUAL)
    # The opportunity, payroll run or bundle item that made the entry.
    ref_id = models.UUIDField(null=True, db_index=True)
    # False when the source has moved the stock of the item lines itself.
    moves_stock = models.BooleanField(default=True)
    reverses = models.ForeignKey("self", null=True, on_delete=models.PROTECT, related_name="reversals")
    # A payment, or a reversal, lowers what is owed on `settles` by settled_amount. A reversed payment raises it.
    settles = models.ForeignKey("self", null=True, on_delete=models.PROTECT, related_name="settlements")
    settled_amount = MoneyField(default=Decimal(0))

    class Meta:
        verbose_name_plural = "ledger entries"
        constraints = [
            models.CheckConstraint(name="ledger_entry_not_negative", condition=Q(amount__gte=0, tax_amount__gte=0)),
            models.CheckConstraint(name="ledger_entry_status_known", condition=Q(status__in=EntryStatus.values)),
        ]
        indexes = [
            models.Index(fields=["organisation", "-date", "-created_at", "-id"]),
            models.Index(fields=["organisation", "kind", "-date", "-created_at", "-id"]),
            models.Index(name="ledger_entry_drafts", fields=["organisation"], condition=Q(status="draft")),
            build_search_index("ledger_entry_search", "party", "description", "reference"),
        ]
        triggers = ENTRY_TRIGGERS

    def __str__(self) -> str:
        preposition = "to" if self.kind == EntryKind.SALE else "from"
        if self.party and self.kind != EntryKind.JOURNAL:
            return f"{self.get_kind_display()} {preposition} {self.party}"
        return self.description or self.get_kind_display()

    @property
    def total(self) -> Decimal:
        return self.amount + self.tax_amount

    @property
    def is_on_credit(self) -> bool:
        return self.kind != EntryKind.JOURNAL and self.payment_account_id is None and self.reverses_id is None


class JournalLine(OrganisationRecord):
    entry = models.ForeignKey(LedgerEntry, on_delete=models.CASCADE, related_name="journal_lines")
    account = models.ForeignKey(Account, on_delete=models.PROTECT, related_name="+")
    position = models.PositiveSmallIntegerField()
    debit = MoneyField()
    credit = MoneyField()

    class Meta:
        ordering = ["position"]
        constraints = [
            models.CheckConstraint(
                name="journal_line_has_one_side", condition=Q(debit__gt=0, credit=0) | Q(debit=0, credit__gt=0)
            )
        ]
        triggers = JOURNAL_LINE_TRIGGERS

    def __str__(self) -> str:
        return f"{self.account}: {self.debit - self.credit}"


class EntryItemLine(ItemLineRecord):
    entry = models.ForeignKey(LedgerEntry, on_delete=models.CASCADE, related_name="item_lines")

    class Meta(ItemLineRecord.Meta):
        constraints = [models.CheckConstraint(name="entry_item_line_qty_positive", condition=Q(qty__gt=0))]
        triggers = ITEM_LINE_TRIGGERS

    def __str__(self) -> str:
        return f"{self.qty} of {self.item}"


class DailyTotal(models.Model):
    """An account's posted debits less credits on one date. A trigger writes it; reports read nothing else."""

    account = models.ForeignKey(Account, on_delete=models.PROTECT, related_name="daily_totals", db_index=False)
    date = models.DateField()
    net_debit = models.DecimalField(max_digits=24, decimal_places=3)

    class Meta:
        constraints = [models.UniqueConstraint(name="daily_total_unique", fields=["account", "date"])]

    def __str__(self) -> str:
        return f"{self.account} on {self.date}"

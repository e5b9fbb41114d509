"""Six months of a contractor's books, ending today."""

from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from dateutil.relativedelta import relativedelta

from crewfold.finance.double_entry import Posting
from crewfold.finance.models import Account, AccountType, EntryKind, EntryStatus, LedgerEntry
from crewfold.finance.services.accounts import create_account
from crewfold.finance.services.entries import create_entry
from crewfold.finance.services.journals import create_journal
from crewfold.finance.services.payments import record_payment
from crewfold.finance.services.posting import post_entry
from crewfold.finance.services.reversals import reverse_entry
from crewfold.inventory.lines import ItemLine
from dev.server.demo.company import DemoCompany
from dev.server.demo.inventory import get_demo_item

MONTH_COUNT = 6
VAT_RATE = Decimal(5)
CREDIT_DAYS = 35
# Day of the month, kind, party, description, account name and typical amount.
MONTHLY_ENTRIES = [
    (1, EntryKind.SALE, "Dune Towers", "Curtain wall progress", "Sales", 380_000),
    (1, EntryKind.EXPENSE, "Al Quoz Properties", "Warehouse rent", "Rent", 32_000),
    (4, EntryKind.PURCHASE, "Gulf Extrusions", "Aluminium profiles", "Purchases", 120_000),
    (7, EntryKind.EXPENSE, "City Power and Water", "Electricity and water", "Utilities", 7_400),
    (12, EntryKind.SALE, "Harbour School", "MEP works progress", "Sales", 240_000),
    (15, EntryKind.EXPENSE, "Falcon Scaffolding", "Scaffold hire", "Subcontractors", 68_000),
    (21, EntryKind.SALE, "Palm Clinic", "Fit-out and maintenance", "Sales", 110_000),
    (25, EntryKind.EXPENSE, "Desert Fuel", "Fleet fuel", "Transport and fuel", 14_500),
]


class DemoBooks:
    def __init__(self, company: DemoCompany) -> None:
        self.company = company
        self.actor = company.users["meera"]
        create_account(actor=self.actor, code="5100", name="Subcontractors", type=AccountType.EXPENSE)
        self.accounts = {account.name: account for account in Account.objects.filter(organisation=company.organisation)}

    def add_entry(self, kind: EntryKind, day: date, party: str, description: str, **values: Any) -> LedgerEntry:
        reference = f"INV-{day:%y%m%d}" if kind == EntryKind.SALE else ""
        defaults: dict[str, Any] = {"status": EntryStatus.POSTED, "tax_rate": VAT_RATE, "reference": reference}
        return create_entry(
            actor=self.actor, kind=kind, date=day, party=party, description=description, **(defaults | values)
        )

    def add_payment(self, entry: LedgerEntry, day: date, amount: Decimal) -> None:
        record_payment(actor=self.actor, entry=entry, date=day, amount=amount, payment_account=self.accounts["Bank"])

    def add_opening_balances(self, day: date) -> None:
        balances = {"Bank": 940_000, "Cash": 25_000, "Equipment and vehicles": 410_000, "Owner's capital": -1_375_000}
        postings = [Posting(self.accounts[name], Decimal(amount)) for name, amount in balances.items()]
        journal = create_journal(
            organisation=self.company.organisation, postings=postings, date=day, description="Opening balances"
        )
        post_entry(actor=self.actor, entry=journal)

    def add_month(self, month: date) -> None:
        for day_number, kind, party, description, account_name, typical_amount in MONTHLY_ENTRIES:
            day = month.replace(day=day_number)
            if day > self.company.today:
                return
            percentage = 100 if account_name == "Rent" else self.company.random.randint(75, 125)
            entry = self.add_entry(
                kind,
                day,
                party,
                description,
                amount=Decimal(typical_amount * percentage // 100),
                account=self.accounts[account_name],
                payment_account=self.accounts["Bank"] if kind == EntryKind.EXPENSE else None,
            )
            due_date = day + timedelta(days=CREDIT_DAYS)
            if entry.is_on_credit and due_date <= self.company.today:
                self.add_payment(entry, due_date, entry.total)

    def build_lines(self, quantities: dict[str, int]) -> list[ItemLine]:
        items = {sku: get_demo_item(self.company, sku) for sku in quantities}
        return [ItemLine(items[sku], Decimal(qty), items[sku].unit_price) for sku, qty in quantities.items()]

    def add_recent_entries(self) -> None:
        today = self.company.today
        delivery = self.build_lines({"CEM-OPC50": 400, "REB-T16": 8})
        self.add_entry(
            EntryKind.PURCHASE, today - timedelta(days=3), "Union Building Supplies", "Cement and rebar", lines=delivery
        )
        supply = self.build_lines({"CEM-OPC50": 150, "BLK-200": 2400, "WPM-4": 12})
        sale = self.add_entry(
            EntryKind.SALE, today - timedelta(days=2), "Creek Villas", "Boundary wall materials", lines=supply
        )
        self.add_payment(sale, today, Decimal(5000))
        duplicate = self.add_entry(
            EntryKind.EXPENSE, today - timedelta(days=5), "Swift Couriers", "Drawings delivery", amount=Decimal(380)
        )
        reverse_entry(actor=self.actor, entry=duplicate, date=duplicate.date, description="Entered twice")
        draft = {"status": EntryStatus.DRAFT}
        self.add_entry(
            EntryKind.SALE,
            today,
            "Marina Offices",
            "Lighting upgrade",
            lines=self.build_lines({"LED-6060": 60}),
            **draft,
        )
        self.add_entry(
            EntryKind.EXPENSE, today, "Safe Site Training", "First aid course", amount=Decimal(2400), **draft
        )


def load_finance(company: DemoCompany) -> None:
    books = DemoBooks(company)
    first_month = company.today.replace(day=1) - relativedelta(months=MONTH_COUNT - 1)
    books.add_opening_balances(first_month)
    for offset in range(MONTH_COUNT):
        books.add_month(first_month + relativedelta(months=offset))
    books.add_recent_entries()

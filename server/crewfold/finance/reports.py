"""Reports. They read the daily totals of posted entries, so their cost does not depend on the number of lines."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from dateutil.rrule import MONTHLY, rrule
from django.db.models import Q, QuerySet, Sum
from django.db.models.functions import TruncMonth

from crewfold.core.dates import get_month_end
from crewfold.finance.models import Account, AccountType, DailyTotal, SystemAccount
from crewfold.finance.selectors import CREDIT_BALANCE_TYPES, get_drafts_to_post
from crewfold.organisations.models import Organisation

ZERO = Decimal(0)
PROFIT_TYPES = (AccountType.INCOME, AccountType.EXPENSE)


@dataclass(frozen=True)
class ReportRow:
    account: Account
    net_debit: Decimal

    @property
    def debit(self) -> Decimal:
        return max(self.net_debit, ZERO)

    @property
    def credit(self) -> Decimal:
        return max(-self.net_debit, ZERO)

    @property
    def amount(self) -> Decimal:
        """Positive on the side that is normal for the account's type."""
        return -self.net_debit if self.account.type in CREDIT_BALANCE_TYPES else self.net_debit


@dataclass(frozen=True)
class MonthFigures:
    month: date
    income: Decimal
    costs: Decimal


@dataclass(frozen=True)
class TrialBalance:
    rows: list[ReportRow]
    total_debit: Decimal
    total_credit: Decimal


@dataclass(frozen=True)
class ProfitAndLoss:
    rows: list[ReportRow]
    months: list[MonthFigures]
    total_income: Decimal
    total_costs: Decimal
    net_profit: Decimal


def get_daily_totals(organisation: Organisation) -> QuerySet[DailyTotal]:
    return DailyTotal.objects.filter(account__organisation=organisation)


def list_rows(totals: QuerySet[DailyTotal]) -> list[ReportRow]:
    """Return a row for each account whose `totals` do not cancel out, ordered by code."""
    net_debits = dict(totals.values_list("account_id").annotate(Sum("net_debit")))
    accounts = Account.objects.filter(id__in=net_debits).order_by("code")
    return [ReportRow(account, net_debits[account.id]) for account in accounts if net_debits[account.id]]


def sum_amounts(rows: Iterable[ReportRow], account_type: AccountType) -> Decimal:
    return sum((row.amount for row in rows if row.account.type == account_type), ZERO)


def list_months(totals: QuerySet[DailyTotal], start_date: date, end_date: date) -> list[MonthFigures]:
    monthly_totals = totals.values_list(TruncMonth("date"), "account__type").annotate(Sum("net_debit"))
    net_debits = defaultdict(Decimal, {(month, account_type): total for month, account_type, total in monthly_totals})
    months = (start.date() for start in rrule(MONTHLY, dtstart=start_date.replace(day=1), until=end_date))
    return [
        MonthFigures(month, -net_debits[month, AccountType.INCOME], net_debits[month, AccountType.EXPENSE])
        for month in months
    ]


def build_trial_balance(organisation: Organisation, *, end_date: date) -> TrialBalance:
    rows = list_rows(get_daily_totals(organisation).filter(date__lte=end_date))
    return TrialBalance(rows, sum((row.debit for row in rows), ZERO), sum((row.credit for row in rows), ZERO))


def build_profit_and_loss(organisation: Organisation, *, start_date: date, end_date: date) -> ProfitAndLoss:
    totals = get_daily_totals(organisation).filter(date__range=(start_date, end_date), account__type__in=PROFIT_TYPES)
    rows = list_rows(totals)
    income, costs = sum_amounts(rows, AccountType.INCOME), sum_amounts(rows, AccountType.EXPENSE)
    return ProfitAndLoss(rows, list_months(totals, start_date, end_date), income, costs, income - costs)


def get_finance_summary(organisation: Organisation) -> dict[str, object]:
    today = organisation.get_today()
    is_this_month = Q(date__range=(today.replace(day=1), get_month_end(today)))

    def sum_net_debit(condition: Q) -> Sum:
        return Sum("net_debit", filter=condition, default=0)

    figures = get_daily_totals(organisation).aggregate(
        cash=sum_net_debit(Q(account__is_payment_account=True, account__type=AccountType.ASSET)),
        receivable=sum_net_debit(Q(account__system_key=SystemAccount.RECEIVABLE)),
        payable=-sum_net_debit(Q(account__system_key=SystemAccount.PAYABLE)),
        month_profit=-sum_net_debit(is_this_month & Q(account__type__in=PROFIT_TYPES)),
    )
    return {**figures, "draft_count": get_drafts_to_post(organisation.id).count()}

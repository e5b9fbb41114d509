from collections.abc import Iterator

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.tables import TABLE_DOWNLOAD_SCHEMA, build_table_response
from crewfold.core.tables.writer import CellValue
from crewfold.finance.access import FINANCE_ACCESS
from crewfold.finance.models import Account, AccountType
from crewfold.finance.reports import (
    ProfitAndLoss,
    TrialBalance,
    build_profit_and_loss,
    build_trial_balance,
    get_finance_summary,
)
from crewfold.finance.serializers.reports import (
    EndDateSerializer,
    FinanceSummarySerializer,
    PeriodSerializer,
    ProfitAndLossSerializer,
    TrialBalanceSerializer,
)
from crewfold.organisations.viewsets import ScopedViewSet


def iterate_profit_rows(report: ProfitAndLoss) -> Iterator[list[CellValue]]:
    totals = [
        (AccountType.INCOME, "Total income", report.total_income),
        (AccountType.EXPENSE, "Total costs", report.total_costs),
    ]
    for account_type, total_title, total in totals:
        for row in report.rows:
            if row.account.type == account_type:
                yield [row.account.code, row.account.name, row.amount]
        yield [None, total_title, total]
    yield [None, "Net profit", report.net_profit]


def iterate_balance_rows(report: TrialBalance) -> Iterator[list[CellValue]]:
    for row in report.rows:
        yield [row.account.code, row.account.name, row.debit, row.credit]
    yield [None, "Total", report.total_debit, report.total_credit]


class ReportViewSet(ScopedViewSet[Account]):
    queryset = Account.objects.all()
    access = {
        **dict.fromkeys(["get_finance_summary", "get_profit_and_loss", "get_trial_balance"], FINANCE_ACCESS),
        **dict.fromkeys(["export_profit_and_loss", "export_trial_balance"], FINANCE_ACCESS),
    }

    @action(["GET"], detail=False, url_path="summary", serializer_class=FinanceSummarySerializer)
    def get_finance_summary(self, request: Request) -> Response:
        return self.build_response(get_finance_summary(self.organisation))

    @extend_schema(parameters=[PeriodSerializer])
    @action(["GET"], detail=False, url_path="profit-and-loss", serializer_class=ProfitAndLossSerializer)
    def get_profit_and_loss(self, request: Request) -> Response:
        return self.build_response(build_profit_and_loss(self.organisation, **self.validate_query(PeriodSerializer)))

    @extend_schema(parameters=[EndDateSerializer])
    @action(["GET"], detail=False, url_path="trial-balance", serializer_class=TrialBalanceSerializer)
    def get_trial_balance(self, request: Request) -> Response:
        return self.build_response(build_trial_balance(self.organisation, **self.validate_query(EndDateSerializer)))

    @extend_schema(parameters=[PeriodSerializer])
    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    @action(["GET"], detail=False, url_path="profit-and-loss/export")
    def export_profit_and_loss(self, request: Request) -> HttpResponse:
        period = self.validate_query(PeriodSerializer)
        return build_table_response(
            request,
            name=f"Profit and loss {period['start_date']} to {period['end_date']}",
            titles=["Code", "Account", f"Amount ({self.organisation.currency})"],
            rows=iterate_profit_rows(build_profit_and_loss(self.organisation, **period)),
        )

    @extend_schema(parameters=[EndDateSerializer])
    @extend_schema(**TABLE_DOWNLOAD_SCHEMA)
    @action(["GET"], detail=False, url_path="trial-balance/export")
    def export_trial_balance(self, request: Request) -> HttpResponse:
        end_date = self.validate_query(EndDateSerializer)["end_date"]
        report = build_trial_balance(self.organisation, end_date=end_date)
        currency = self.organisation.currency
        return build_table_response(
            request,
            name=f"Trial balance {end_date}",
            titles=["Code", "Account", f"Debit ({currency})", f"Credit ({currency})"],
            rows=iterate_balance_rows(report),
        )

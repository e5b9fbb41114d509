from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewfold.core.fields import MAX_AMOUNT, MoneyField, MonthField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.organisations.fields import ScopedRelatedField
from crewfold.organisations.serializers import RecordIdSerializer
from crewfold.payroll.calculation.review import ReviewReason, list_review_reasons
from crewfold.payroll.models import ItemKind, PayrollItem, PayrollRun, Payslip, RunStatus
from crewfold.payroll.statement import StatementSection, list_statement_lines
from crewfold.people.models import Employee

PAY_FIELDS = ["basic", "allowances", "overtime_pay", "adjustments", "deductions", "unrecovered"]


class NewPayrollRunSerializer(RecordIdSerializer):
    month = MonthField()


class RunPostingSerializer(Serializer):
    revision = serializers.IntegerField(required=False, help_text="The reviewed revision. Another one gets 409.")


class PayrollRunSerializer(ModelSerializer[PayrollRun]):
    month = MonthField()
    totals = MoneyField(source="net", help_text="The net pay of all payslips.")
    adjustments = MoneyField(min_value=None)
    gratuity_total = MoneyField(min_value=None, help_text="The amount of the gratuity journal.")
    gratuity_journal_id = serializers.UUIDField()
    salary_journal_id = serializers.UUIDField(allow_null=True)
    posted_by_name = serializers.CharField(source="posted_by.name", allow_null=True)
    earlier_draft_month = MonthField(allow_null=True, help_text="The first earlier month that is still a draft.")

    class Meta:
        model = PayrollRun
        fields = [
            *("id", "month", "status", "revision", "payslip_count", "review_count"),
            *PAY_FIELDS,
            *("totals", "gratuity_total", "gratuity_to_date", "gratuity_journal_id", "salary_journal_id"),
            *("calculated_at", "posted_at", "posted_by_name", "earlier_draft_month"),
        ]


class PayslipSerializer(ModelSerializer[Payslip]):
    run_id = serializers.UUIDField()
    employee_id = serializers.UUIDField()
    month = MonthField()
    status = serializers.ChoiceField(RunStatus.choices, source="run.status")
    adjustments = MoneyField(min_value=None)
    absent_days = serializers.ListField(child=serializers.IntegerField(), help_text="Days of the month.")
    review_reasons = serializers.SerializerMethodField()

    class Meta:
        model = Payslip
        fields = [
            *("id", "run_id", "month", "status", "employee_id", "employee_name", "department", "job_title"),
            *("join_date", "exit_date", "overtime_hours"),
            *PAY_FIELDS,
            *("net", "previous_net", "absent_days", "review_reasons"),
        ]

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(ReviewReason.choices)))
    def get_review_reasons(self, payslip: Payslip) -> list[ReviewReason]:
        return list_review_reasons(
            payslip, month=payslip.month, previous_net=payslip.previous_net, absent_days=payslip.absent_days
        )


class StatementLineSerializer(Serializer):
    section = serializers.ChoiceField(StatementSection.choices)
    description = serializers.CharField()
    explanation = serializers.CharField(allow_blank=True)
    amount = MoneyField(min_value=None, help_text="Negative lowers pay.")
    item_id = serializers.UUIDField(allow_null=True)


class PayslipDetailSerializer(PayslipSerializer):
    lines = serializers.SerializerMethodField()

    class Meta(PayslipSerializer.Meta):
        fields = [
            *PayslipSerializer.Meta.fields,
            *("employee_number", "iban", "monthly_basic", "years_of_service", "gratuity_to_date", "lines"),
        ]

    @extend_schema_field(StatementLineSerializer(many=True))
    def get_lines(self, payslip: Payslip) -> Any:
        currency = self.context["request"].user.organisation.currency
        return StatementLineSerializer(list_statement_lines(payslip, currency), many=True).data


class GratuityLineSerializer(ModelSerializer[Payslip]):
    payslip_id = serializers.UUIDField(source="id")
    run_id = serializers.UUIDField()
    employee_id = serializers.UUIDField()
    accrued = MoneyField(source="gratuity_accrued")
    correction = MoneyField(source="gratuity_correction", min_value=None)
    to_date = MoneyField(source="gratuity_to_date")
    journal_entry_id = serializers.UUIDField(source="run.gratuity_journal_id")

    class Meta:
        model = Payslip
        fields = [
            *("payslip_id", "run_id", "employee_id", "employee_name", "years_of_service"),
            *("accrued", "correction", "to_date", "journal_entry_id"),
        ]


class GratuityBalanceSerializer(Serializer):
    opening_balance = MoneyField()
    to_date = MoneyField()
    last_month = MonthField(allow_null=True)


class NewPayrollItemSerializer(RecordIdSerializer):
    run_id = ScopedRelatedField(source="run", queryset=PayrollRun.objects.all())
    employee_id = ScopedRelatedField(source="employee", queryset=Employee.objects.all())
    kind = serializers.ChoiceField(ItemKind.choices)
    description = serializers.CharField(max_length=200)
    amount = MoneyField(min_value=-MAX_AMOUNT, help_text="A deduction is above 0. An adjustment is signed.")


class PayrollItemSerializer(ModelSerializer[PayrollItem]):
    run_id = serializers.UUIDField()
    employee_id = serializers.UUIDField()
    amount = MoneyField(min_value=None)

    class Meta:
        model = PayrollItem
        fields = ["id", "run_id", "employee_id", "kind", "description", "amount"]

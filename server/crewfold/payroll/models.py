from datetime import date
from decimal import Decimal
from uuid import UUID, uuid5

from django.db import models
from django.db.models import F, Q

from crewfold.core.formatting import format_month
from crewfold.core.indexes import build_search_index
from crewfold.core.model_fields import MoneyField
from crewfold.finance.models import LedgerEntry
from crewfold.organisations.models import OrganisationRecord
from crewfold.payroll.triggers import PAYSLIP_LINE_TRIGGERS, RUN_RECORD_TRIGGERS, RUN_TRIGGERS
from crewfold.people.models import Employee


class RunStatus(models.TextChoices):
    DRAFT = "draft"
    POSTED = "posted"


class PayrollRun(OrganisationRecord):
    # The first day of the month.
    month = models.DateField()
    status = models.CharField(max_length=8, choices=RunStatus.choices, default=RunStatus.DRAFT)
    # Counts the calculations that changed pay, so that a client can post exactly the figures it showed.
    revision = models.PositiveIntegerField(default=0)
    calculated_at = models.DateTimeField()
    payslip_count = models.PositiveIntegerField(default=0)
    review_count = models.PositiveIntegerField(default=0)
    # Each is the sum of the payslips' column of that name.
    basic = MoneyField(default=Decimal(0))
    allowances = MoneyField(default=Decimal(0))
    overtime_pay = MoneyField(default=Decimal(0))
    adjustments = MoneyField(default=Decimal(0))
    deductions = MoneyField(default=Decimal(0))
    unrecovered = MoneyField(default=Decimal(0))
    net = MoneyField(default=Decimal(0))
    gratuity_accrued = MoneyField(default=Decimal(0))
    gratuity_correction = MoneyField(default=Decimal(0))
    gratuity_to_date = MoneyField(default=Decimal(0))
    gratuity_journal = models.OneToOneField(LedgerEntry, on_delete=models.PROTECT, related_name="+")
    salary_journal = models.OneToOneField(LedgerEntry, null=True, on_delete=models.PROTECT, related_name="+")
    posted_at = models.DateTimeField(null=True)
    posted_by = models.ForeignKey(Employee, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="payroll_run_month_unique", fields=["organisation", "month"]),
            models.CheckConstraint(name="payroll_run_month_starts_month", condition=Q(month__day=1)),
            models.CheckConstraint(
                name="payroll_run_posted_with_journal",
                condition=Q(status=RunStatus.DRAFT, salary_journal=None)
                | Q(status=RunStatus.POSTED, salary_journal__isnull=False),
            ),
        ]
        triggers = RUN_TRIGGERS

    def __str__(self) -> str:
        return f"Payroll for {format_month(self.month)}"

    @property
    def gratuity_total(self) -> Decimal:
        return self.gratuity_accrued + self.gratuity_correction


def build_payslip_id(*, run_id: UUID, employee_id: UUID) -> UUID:
    """A payslip keeps its id when recalculation replaces its row."""
    return uuid5(run_id, employee_id.hex)


class Payslip(OrganisationRecord):
    """One employee's pay and gratuity in a run, with a copy of the inputs that they came from."""

    run = models.ForeignKey(PayrollRun, on_delete=models.PROTECT, related_name="payslips", db_index=False)
    employee = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="payslips")
    # A hash of the inputs, amounts and lines. Posting compares it with a new calculation's.
    digest = models.CharField(max_length=64)

    employee_number = models.CharField(max_length=32)
    employee_name = models.CharField(max_length=120)
    department = models.CharField(max_length=80)
    job_title = models.CharField(max_length=80, blank=True)
    iban = models.CharField(max_length=34, blank=True)
    join_date = models.DateField()
    # Null unless employment had ended by the end of the run's month.
    exit_date = models.DateField(null=True)
    # ISO weekdays.
    working_days = models.JSONField()
    rate_month = models.DateField()
    monthly_basic = MoneyField()
    monthly_allowances = MoneyField()
    # Calendar days employed in the month. 0 on a payslip that only carries adjustments.
    paid_days = models.PositiveSmallIntegerField()

    basic = MoneyField()
    allowances = MoneyField()
    overtime_hours = models.DecimalField(max_digits=8, decimal_places=2)
    overtime_pay = MoneyField()
    # Signed.
    adjustments = MoneyField()
    deductions = MoneyField()
    # What the zero floor left of the deductions and negative adjustments.
    unrecovered = MoneyField()
    net = MoneyField()

    years_of_service = models.DecimalField(max_digits=4, decimal_places=1)
    gratuity_accrued = MoneyField()
    # The change to what posted months accrued.
    gratuity_correction = MoneyField()
    gratuity_to_date = MoneyField()
    has_corrections = models.BooleanField()

    # For review only: these change no amount, and are not in `digest`.
    previous_net = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    # Days of the month.
    absent_days = models.JSONField()
    needs_review = models.BooleanField()

    class Meta:
        indexes = [
            models.Index(fields=["run", "employee_name", "id"]),
            build_search_index("payslip_search", "employee_name", "employee_number", "department"),
        ]
        constraints = [
            models.UniqueConstraint(name="payslip_employee_unique", fields=["run", "employee"]),
            models.CheckConstraint(
                name="payslip_net_follows_formula",
                condition=Q(
                    net__gte=0,
                    unrecovered__gte=0,
                    net=F("basic")
                    + F("allowances")
                    + F("overtime_pay")
                    + F("adjustments")
                    - F("deductions")
                    + F("unrecovered"),
                ),
            ),
        ]
        triggers = RUN_RECORD_TRIGGERS

    def __str__(self) -> str:
        return f"Payslip of {self.employee_name}"

    @property
    def month(self) -> date:
        return self.run.month


class LineKind(models.TextChoices):
    OVERTIME = "overtime"
    # Overtime of someone who left before the run's month.
    LATE_OVERTIME = "late_overtime"
    UNPAID_LEAVE = "unpaid_leave"
    # Entered by HR.
    DEDUCTION = "deduction"
    ADJUSTMENT = "adjustment"
    # The difference between what a posted month owes now and what posted runs settled for it.
    PAY_CORRECTION = "pay_correction"
    LEAVE_CORRECTION = "leave_correction"
    OVERTIME_CORRECTION = "overtime_correction"
    GRATUITY_CORRECTION = "gratuity_correction"
    # Offsets a refund against an earlier correction that the zero floor left unrecovered.
    ARREARS = "arrears"


class PayslipLine(OrganisationRecord):
    """An amount beyond the month's basic pay and allowances."""

    # The service deletes lines before their payslips, which lets Django delete payslips without loading them.
    payslip = models.ForeignKey(Payslip, on_delete=models.DO_NOTHING, related_name="lines")
    position = models.PositiveIntegerField()
    kind = models.CharField(max_length=24, choices=LineKind.choices)
    # The month in which the amount was earned or lost.
    source_month = models.DateField()
    # The overtime request or the `PayrollItem`.
    source_id = models.UUIDField(null=True)
    description = models.CharField(max_length=200)
    explanation = models.CharField(max_length=300, blank=True)
    hours = models.DecimalField(max_digits=4, decimal_places=2)
    # Negative lowers pay.
    amount = MoneyField()
    # For a correction, the part that the zero floor left unrecovered.
    unrecovered = MoneyField()

    class Meta:
        ordering = ["position"]
        triggers = PAYSLIP_LINE_TRIGGERS

    def __str__(self) -> str:
        return self.description


class ItemKind(models.TextChoices):
    DEDUCTION = "deduction"
    ADJUSTMENT = "adjustment"


class PayrollItem(OrganisationRecord):
    """A deduction or adjustment that HR entered. It is an input of its run, so recalculation keeps it."""

    run = models.ForeignKey(PayrollRun, on_delete=models.PROTECT, related_name="items")
    employee = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="+")
    kind = models.CharField(max_length=16, choices=ItemKind.choices)
    description = models.CharField(max_length=200)
    # A deduction is positive. An adjustment is signed.
    amount = MoneyField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="payroll_item_amount_valid", condition=Q(amount__gt=0) | Q(kind=ItemKind.ADJUSTMENT, amount__lt=0)
            )
        ]
        triggers = RUN_RECORD_TRIGGERS

    def __str__(self) -> str:
        return self.description


class MonthEnd(OrganisationRecord):
    """A month whose end the scheduled task has handled."""

    month = models.DateField()

    class Meta:
        constraints = [models.UniqueConstraint(name="month_end_unique", fields=["organisation", "month"])]

    def __str__(self) -> str:
        return format_month(self.month)


class PendingAnnouncement(OrganisationRecord):
    """A posted run whose employees have not been notified yet. It is deleted when they are."""

    run = models.OneToOneField(PayrollRun, on_delete=models.PROTECT, related_name="+")

    def __str__(self) -> str:
        return str(self.run)

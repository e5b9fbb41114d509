from decimal import Decimal

from django.db import models
from django.db.models import Q

from crewfold.approvals.models import EmployeeRequest

HOURS_PER_DAY = 8


class OvertimeUnit(models.TextChoices):
    HOURS = "hours"
    DAYS = "days"


class Compensation(models.TextChoices):
    LEAVE = "leave"
    CASH = "cash"


AMOUNT_RANGES: dict[str, tuple[Decimal, Decimal]] = {
    OvertimeUnit.HOURS: (Decimal("0.5"), Decimal(12)),
    OvertimeUnit.DAYS: (Decimal(1), Decimal(5)),
}


def convert_to_hours(*, unit: str, amount: Decimal) -> Decimal:
    return amount * HOURS_PER_DAY if unit == OvertimeUnit.DAYS else amount


class OvertimeRequest(EmployeeRequest):
    """`start_date` is the request's date. Overtime in days continues on consecutive dates until `end_date`."""

    unit = models.CharField(max_length=8, choices=OvertimeUnit.choices)
    amount = models.DecimalField(max_digits=4, decimal_places=2)
    compensation = models.CharField(max_length=8, choices=Compensation.choices)
    # The posted run that paid it. Not a foreign key, because payroll is in a higher layer.
    payroll_run_id = models.UUIDField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="overtime_amount_in_range",
                condition=Q(unit=OvertimeUnit.HOURS, amount__range=AMOUNT_RANGES[OvertimeUnit.HOURS])
                | Q(unit=OvertimeUnit.DAYS, amount__range=AMOUNT_RANGES[OvertimeUnit.DAYS]),
            ),
            models.CheckConstraint(
                name="overtime_paid_only_in_cash", condition=Q(payroll_run_id=None) | Q(compensation=Compensation.CASH)
            ),
        ]

    @property
    def hours(self) -> Decimal:
        return convert_to_hours(unit=self.unit, amount=self.amount)

    @property
    def is_paid(self) -> bool:
        return self.payroll_run_id is not None

    @property
    def leave_days(self) -> Decimal:
        """The days that leave compensation credits, unrounded."""
        return self.hours / HOURS_PER_DAY

"""Why HR should look at a payslip before posting."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from django.db import models

from crewfold.payroll.calculation.payslips import PayslipValues
from crewfold.payroll.models import Payslip

NET_CHANGE_THRESHOLD = Decimal("0.2")


class ReviewReason(models.TextChoices):
    JOINER = "joiner"
    LEAVER = "leaver"
    NO_PAY_RATE = "no_pay_rate"
    ABSENCE = "absence"
    CORRECTION = "correction"
    UNRECOVERED = "unrecovered"
    NO_BANK_ACCOUNT = "no_bank_account"
    NET_CHANGE = "net_change"


def list_review_reasons(
    payslip: Payslip | PayslipValues, *, month: date, previous_net: Decimal | None, absent_days: Sequence[int]
) -> list[ReviewReason]:
    applies_by_reason = {
        ReviewReason.JOINER: payslip.join_date >= month,
        ReviewReason.LEAVER: payslip.exit_date is not None,
        ReviewReason.NO_PAY_RATE: payslip.paid_days > 0 and payslip.monthly_basic == 0,
        ReviewReason.ABSENCE: len(absent_days) > 0,
        ReviewReason.CORRECTION: payslip.has_corrections,
        ReviewReason.UNRECOVERED: payslip.unrecovered > 0,
        ReviewReason.NO_BANK_ACCOUNT: payslip.net > 0 and not payslip.iban,
        ReviewReason.NET_CHANGE: previous_net is not None
        and abs(payslip.net - previous_net) > previous_net * NET_CHANGE_THRESHOLD,
    }
    return [reason for reason, applies in applies_by_reason.items() if applies]

"""Pay rates by effective month."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import RuleError
from crewfold.people.models import Employee, PayRate, User


def choose_effective_month(*, employee: Employee, requested_month: date | None, today: date) -> date:
    """Default to the join month for an employee's first rate, and to the current month after that."""
    join_date = employee.join_date or today
    join_month = join_date.replace(day=1)
    if requested_month is None:
        return max(today.replace(day=1), join_month) if employee.pay_rates.exists() else join_month
    if employee.join_date and requested_month < join_month:
        raise RuleError(
            "pay_before_join",
            detail=f"pay_effective_month {requested_month} precedes join_date {join_date}",
            message=f"Choose {join_month:%B %Y}, the month of joining, or a later one.",
            field="pay_effective_month",
        )
    return requested_month.replace(day=1)


def backdate_starting_pay(previous_join_dates: Mapping[Employee, date | None]) -> None:
    """Extend the rate that covered each employee's previous join date back to the month of their current one."""
    rates = PayRate.objects.filter(employee__in=previous_join_dates).select_related("employee")
    backdated_rates = []
    for first_rate in rates.order_by("employee_id", "effective_month").distinct("employee_id"):
        join_date, previous_join_date = first_rate.employee.join_date, previous_join_dates[first_rate.employee]
        was_starting_rate = previous_join_date and first_rate.effective_month <= previous_join_date
        if was_starting_rate and join_date and first_rate.effective_month > join_date:
            first_rate.effective_month = join_date.replace(day=1)
            backdated_rates.append(first_rate)
    PayRate.objects.bulk_update(backdated_rates, ["effective_month"], batch_size=500)


def set_pay_rate(
    *,
    actor: User | None,
    employee: Employee,
    effective_month: date,
    monthly_basic: Decimal | None = None,
    monthly_allowances: Decimal | None = None,
) -> None:
    """Set pay from `effective_month`. An amount that is None keeps the value in force in that month."""
    previous = employee.pay_rates.filter(effective_month__lte=effective_month).order_by("effective_month").last()
    before = {
        "monthly_basic": previous.monthly_basic if previous else Decimal(0),
        "monthly_allowances": previous.monthly_allowances if previous else Decimal(0),
    }
    given = {"monthly_basic": monthly_basic, "monthly_allowances": monthly_allowances}
    amounts = before | {name: amount for name, amount in given.items() if amount is not None}
    if amounts == before:
        return
    earlier_rates = employee.pay_rates.filter(effective_month__lt=effective_month).order_by("effective_month")
    if amounts == earlier_rates.values("monthly_basic", "monthly_allowances").last():
        # The change is withdrawn. A row with the old amounts would undo a later change to an earlier month.
        employee.pay_rates.filter(effective_month=effective_month).delete()
    else:
        employee.pay_rates.update_or_create(
            organisation_id=employee.organisation_id, effective_month=effective_month, defaults=amounts
        )
    after = {**amounts, "effective_month": f"{effective_month:%Y-%m}"}
    record_audit_entry(
        actor=actor, category=AuditCategory.PAY, action="Changed pay", subject=employee, before=before, after=after
    )

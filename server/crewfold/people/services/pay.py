"""Pay rates by effective month."""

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


def backdate_starting_pay(*, employee: Employee, previous_join_date: date | None) -> None:
    """Extend the rate that covered `previous_join_date` back to the month of the employee's new join date."""
    first_rate = employee.pay_rates.order_by("effective_month").first()
    if first_rate is None or employee.join_date is None:
        return
    was_starting_rate = previous_join_date is None or first_rate.effective_month <= previous_join_date
    if was_starting_rate and first_rate.effective_month > employee.join_date:
        first_rate.effective_month = employee.join_date.replace(day=1)
        first_rate.save(update_fields=["effective_month"])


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
    PayRate.objects.update_or_create(
        organisation_id=employee.organisation_id, employee=employee, effective_month=effective_month, defaults=amounts
    )
    after = {**amounts, "effective_month": f"{effective_month:%Y-%m}"}
    record_audit_entry(
        actor=actor, category=AuditCategory.PAY, action="Changed pay", subject=employee, before=before, after=after
    )

"""What a calculation reads."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from crewfold.payroll.calculation.formulas import ZERO


class Rate(NamedTuple):
    effective_month: date
    monthly_basic: Decimal
    monthly_allowances: Decimal


NO_RATE = Rate(date.min, ZERO, ZERO)


class UnpaidLeave(NamedTuple):
    start_date: date
    end_date: date
    half_day: bool


class Overtime(NamedTuple):
    id: UUID
    date: date
    hours: Decimal


class Item(NamedTuple):
    id: UUID
    kind: str
    description: str
    amount: Decimal


class PostedLine(NamedTuple):
    kind: str
    hours: Decimal
    amount: Decimal
    unrecovered: Decimal


@dataclass
class PostedMonth:
    """What posted runs have settled for one employee's earlier month."""

    month: date
    # As they were when the month was posted, so that a new working week rewrites no history.
    working_days: Sequence[int]
    # The month's own basic pay and allowances.
    pay: Decimal = ZERO
    gratuity_accrued: Decimal = ZERO
    lines: list[PostedLine] = field(default_factory=list)


@dataclass
class EmployeeInputs:
    id: UUID
    employee_number: str
    name: str
    department: str
    job_title: str
    iban: str
    join_date: date
    exit_date: date | None
    working_days: Sequence[int]
    # The opening balance, and what the posted runs of earlier months added.
    gratuity_brought_forward: Decimal
    # Oldest first.
    rates: list[Rate] = field(default_factory=list)
    unpaid_leave: list[UnpaidLeave] = field(default_factory=list)
    overtime: list[Overtime] = field(default_factory=list)
    items: list[Item] = field(default_factory=list)
    # Only the months whose inputs may have changed since they were posted.
    posted_months: list[PostedMonth] = field(default_factory=list)

    def get_rate(self, month: date) -> Rate:
        return next((rate for rate in reversed(self.rates) if rate.effective_month <= month), NO_RATE)


@dataclass(frozen=True)
class RunInputs:
    month: date
    currency: str
    holidays: frozenset[date]
    employees: Mapping[UUID, EmployeeInputs]

"""What the organisation already holds, loaded in a fixed number of queries."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from crewfold.core.tables import Column
from crewfold.leave.models import LeaveType
from crewfold.leave.selectors import get_granted_days
from crewfold.leave.services.allocation import get_allocated_types
from crewfold.organisations.models import Organisation
from crewfold.people.models import Employee, PayRate, User
from crewfold.workflows.services.employee_import.columns import (
    PAY_DETAIL_KEYS,
    PROFILE_KEYS,
    get_leave_key,
    list_columns,
)

NO_PAY = {"monthly_basic": Decimal(0), "monthly_allowances": Decimal(0)}


@dataclass(frozen=True)
class Roster:
    organisation: Organisation
    today: date
    employees_by_id: dict[UUID, Employee]
    # By employee id, for those who have a login.
    login_roles: dict[UUID, list[str]]
    # Each employee's rates as (effective month, basic, allowances), the latest first.
    pay_rates: dict[UUID, list[tuple[date, Decimal, Decimal]]]
    leave_types: list[LeaveType]
    granted_days_by_key: dict[str, dict[UUID, Decimal]]

    def list_columns(self) -> list[Column]:
        return list_columns(currency=self.organisation.currency, leave_types=self.leave_types)

    def find_pay(self, employee_id: UUID, *, join_date: date) -> dict[str, Decimal] | None:
        """Return the pay in force today, or on `join_date` if that is later."""
        for month, basic, allowances in self.pay_rates.get(employee_id, []):
            if month <= max(self.today, join_date):
                return {"monthly_basic": basic, "monthly_allowances": allowances}
        return None

    def get_values(self, employee: Employee, *, join_date: date) -> dict[str, Any]:
        """Return the employee's value for every column but the number and the manager."""
        return {
            **{key: getattr(employee, key) for key in PROFILE_KEYS + PAY_DETAIL_KEYS},
            **(self.find_pay(employee.id, join_date=join_date) or NO_PAY),
            **{key: granted_days.get(employee.id) for key, granted_days in self.granted_days_by_key.items()},
        }


def list_leave_types(organisation: Organisation) -> list[LeaveType]:
    return sorted(get_allocated_types(organisation), key=lambda leave_type: leave_type.code)


def load_roster(organisation: Organisation) -> Roster:
    today = organisation.get_today()
    pay_rates = defaultdict(list)
    rates = PayRate.objects.filter(organisation=organisation).order_by("-effective_month")
    for employee_id, month, basic, allowances in rates.values_list(
        "employee_id", "effective_month", "monthly_basic", "monthly_allowances"
    ):
        pay_rates[employee_id].append((month, basic, allowances))
    leave_types = list_leave_types(organisation)
    users = User.objects.filter(organisation=organisation)
    return Roster(
        organisation=organisation,
        today=today,
        employees_by_id=Employee.objects.filter(organisation=organisation).order_by("name", "id").in_bulk(),
        login_roles=dict(users.values_list("employee_id", "roles")),
        pay_rates=pay_rates,
        leave_types=leave_types,
        granted_days_by_key={
            get_leave_key(leave_type): get_granted_days(leave_type, year=today.year) for leave_type in leave_types
        },
    )

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from typing import Any, TypeAlias, TypedDict, TypeVar
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet
from django_stubs_ext import WithAnnotations

from crewfold.approvals.models import RequestStatus
from crewfold.core.compiled_queries import CompiledQuery
from crewfold.core.dates import list_working_dates
from crewfold.core.errors import NotAllowedError, RuleError
from crewfold.core.queries import Figures, build_sum_subquery
from crewfold.leave.models import ANNUAL_CODE, LeaveMovement, LeaveRequest, LeaveType
from crewfold.organisations.models import Module, Role
from crewfold.people.models import Employee, User

HALF_DAY = Decimal("0.5")

LeaveTypeT = TypeVar("LeaveTypeT", bound=LeaveType)


class BalanceAnnotations(TypedDict):
    days: Decimal
    pending_days: Decimal


Balance: TypeAlias = "WithAnnotations[LeaveType, BalanceAnnotations]"


def count_leave_days(
    *, start_date: date, end_date: date, half_day: bool, working_days: Collection[int], holidays: Collection[date]
) -> Decimal:
    date_count = len(list_working_dates(start_date, end_date, working_days=working_days, holidays=holidays))
    return date_count * (HALF_DAY if half_day else Decimal(1))


def annotate_balance(
    queryset: QuerySet[Any], *, employee: UUID | OuterRef, leave_type: LeaveType | OuterRef
) -> QuerySet[Any]:
    """Add `days`, the sum of the movements, and `pending_days`, which pending requests reserve."""
    owner = Q(employee=employee, leave_type=leave_type)
    figures: Figures = {
        "days": build_sum_subquery(LeaveMovement.objects.filter(owner), "days"),
        "pending_days": build_sum_subquery(LeaveRequest.objects.filter(owner, status=RequestStatus.PENDING), "days"),
    }
    balances: QuerySet[Any] = queryset.annotate(**figures)
    return balances


def get_balances(*, organisation_id: UUID, employee_id: UUID) -> "QuerySet[Balance]":
    """Return the organisation's leave types with the employee's `days` and `pending_days`."""
    leave_types = LeaveType.objects.filter(organisation_id=organisation_id).order_by("created_at")
    return annotate_balance(leave_types, employee=employee_id, leave_type=OuterRef("pk"))


@CompiledQuery
def select_balance(*, organisation_id: UUID, employee_id: UUID, type_code: str) -> "QuerySet[Balance]":
    return get_balances(organisation_id=organisation_id, employee_id=employee_id).filter(code=type_code)


def require_leave_type(leave_type: LeaveTypeT | None, *, code: str) -> LeaveTypeT:
    if leave_type is None:
        detail = f"no leave type has code {code!r}"
        raise RuleError("unknown_leave_type", detail=detail, message="Choose a leave type.", field="type")
    return leave_type


def get_balance(*, employee: Employee, type_code: str) -> Balance:
    balance = select_balance.find_record(
        organisation_id=employee.organisation_id, employee_id=employee.id, type_code=type_code
    )
    return require_leave_type(balance, code=type_code)


def annotate_taken_days(leave_types: QuerySet[LeaveType], *, employee: Employee, year: int) -> QuerySet[LeaveType]:
    """Add `taken_days`: the approved leave that starts in `year`."""
    requests = LeaveRequest.objects.filter(
        employee=employee, leave_type=OuterRef("pk"), status=RequestStatus.APPROVED, start_date__year=year
    )
    return leave_types.annotate(taken_days=build_sum_subquery(requests, "days"))


def get_balance_holder(*, actor: User, employee: Employee | None) -> Employee:
    """Return whose balances `actor` asks for: their own by default, and anyone's for HR."""
    if employee and employee.id != actor.employee_id and not actor.has_role(Role.HR):
        raise NotAllowedError(detail=f"only HR reads the balances of employee {employee.id}")
    return employee or actor.employee


def get_granted_days(leave_type: LeaveType, *, year: int) -> dict[UUID, Decimal]:
    return dict(leave_type.grants.filter(year=year).values_list("employee_id", "days"))


def get_approved_leave(*, organisation_id: UUID, start_date: date, end_date: date) -> QuerySet[LeaveRequest]:
    """Return the approved requests that cover any date in the range."""
    return LeaveRequest.objects.filter(
        organisation_id=organisation_id,
        status=RequestStatus.APPROVED,
        start_date__lte=end_date,
        end_date__gte=start_date,
    )


def build_leave_figures(actor: User) -> Figures:
    if not actor.organisation.has_module(Module.HR):
        return {}
    movements = LeaveMovement.objects.filter(employee_id=actor.employee_id, leave_type__code=ANNUAL_CODE)
    return {"annual_leave_days": build_sum_subquery(movements, "days")}

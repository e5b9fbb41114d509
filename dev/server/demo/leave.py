from datetime import date, timedelta
from decimal import Decimal

from crewfold.approvals.models import EmployeeRequest, RequestStatus
from crewfold.approvals.services import decide_request
from crewfold.core.dates import list_working_dates
from crewfold.leave.models import LeaveMovement, LeaveType
from crewfold.leave.services.allocation import allocate_extra_days
from crewfold.leave.services.balances import adjust_balance
from crewfold.leave.services.holidays import create_holiday
from crewfold.leave.services.leave_types import update_leave_type
from crewfold.leave.services.requests import approve_leave_request, submit_leave_request
from crewfold.organisations.selectors import get_holiday_dates
from dev.server.demo.company import DemoCompany

ALLOWANCES = {
    "annual": {"yearly_days": Decimal(30), "carry_forward_cap": Decimal(10)},
    "sick": {"yearly_days": Decimal(15), "carry_forward_cap": Decimal(0)},
}
HOLIDAYS = [(1, 1, "New Year's Day"), (12, 2, "National Day"), (12, 3, "National Day holiday")]
# Username, type, first working date counted from today, working days, reason and status.
REQUESTS = [
    ("omar", "annual", -30, 5, "Visiting family", RequestStatus.APPROVED),
    ("omar", "annual", -12, 2, "Long weekend", RequestStatus.REFUSED),
    ("omar", "annual", 6, 3, "Cousin's wedding", RequestStatus.PENDING),
    ("bilal", "sick", 1, 1, "Dentist appointment", RequestStatus.PENDING),
    ("priya", "annual", 7, 2, "Moving house", RequestStatus.APPROVED),
    ("hassan", "annual", -2, 8, "Home leave", RequestStatus.APPROVED),
    ("ravi", "unpaid", -6, 2, "Visa renewal", RequestStatus.APPROVED),
    ("layla", "annual", 20, 4, "School holidays", RequestStatus.PENDING),
]


def backdate_request(request: EmployeeRequest, *, company: DemoCompany, days_ago: int) -> None:
    """Move the request, its decision and its movements to working hours on an earlier date."""
    day_start = company.organisation.get_day_start(company.today - timedelta(days=days_ago))
    sent_at = day_start + timedelta(hours=9, minutes=days_ago * 17 % 180)
    decided_at = request.decided_at and sent_at + timedelta(minutes=200)
    EmployeeRequest.objects.filter(id=request.id).update(created_at=sent_at, decided_at=decided_at)
    if decided_at:
        request.movements.update(created_at=decided_at)


def load_leave(company: DemoCompany) -> None:
    organisation, today = company.organisation, company.today
    for year in (today.year, today.year + 1):
        for month, day, name in HOLIDAYS:
            create_holiday(actor=company.hr, date=date(year, month, day), name=name)
    for code, allowance in ALLOWANCES.items():
        leave_type = LeaveType.objects.get(organisation=organisation, code=code)
        update_leave_type(actor=company.hr, leave_type=leave_type, **allowance)
    allocate_extra_days(
        actor=company.hr, type_code="annual", days=Decimal(1), reason="Early handover of Tower A", department="Facade"
    )
    adjust_balance(
        actor=company.hr,
        employee=company.users["omar"].employee,
        type_code="annual",
        days=Decimal(2),
        reason="Carried over from last year",
    )
    year_start = organisation.get_day_start(date(today.year, 1, 1))
    LeaveMovement.objects.filter(organisation=organisation).update(created_at=year_start)

    start_date, end_date = today - timedelta(days=60), today + timedelta(days=60)
    holidays = get_holiday_dates(organisation=organisation, start_date=start_date, end_date=end_date)
    dates = list_working_dates(start_date, end_date, working_days=organisation.working_days, holidays=holidays)
    today_index = sum(day < today for day in dates)
    manager = company.users["layla"]
    for username, code, offset, day_count, reason, status in REQUESTS:
        request = submit_leave_request(
            actor=company.users[username],
            type_code=code,
            start_date=dates[today_index + offset],
            end_date=dates[today_index + offset + day_count - 1],
            reason=reason,
        )
        if status == RequestStatus.APPROVED:
            approve_leave_request(actor=manager, leave_request=request)
        elif status == RequestStatus.REFUSED:
            decide_request(actor=manager, request=request, status=status, reason="The concrete pour is that week.")
        backdate_request(request, company=company, days_ago=10 - offset if offset < 0 else 1 + offset % 3)

from datetime import date, timedelta
from decimal import Decimal

from crewfold.approvals.models import RequestStatus
from crewfold.approvals.services import decide_request
from crewfold.core.dates import list_working_dates
from crewfold.leave.models import LeaveType
from crewfold.leave.services.balances import adjust_balance
from crewfold.leave.services.holidays import create_holiday
from crewfold.leave.services.requests import approve_leave_request, submit_leave_request
from crewfold.organisations.selectors import get_holiday_dates
from dev.server.demo.company import DemoCompany

YEARLY_DAYS = {"annual": 30, "sick": 15}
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


def load_leave(company: DemoCompany) -> None:
    organisation, today = company.organisation, company.today
    for year in (today.year, today.year + 1):
        for month, day, name in HOLIDAYS:
            create_holiday(actor=company.hr, date=date(year, month, day), name=name)
    for code, days in YEARLY_DAYS.items():
        LeaveType.objects.filter(organisation=organisation, code=code).update(yearly_days=days)
        for employee in company.employees:
            adjust_balance(
                actor=company.hr, employee=employee, type_code=code, days=Decimal(days), reason="Opening balance"
            )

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

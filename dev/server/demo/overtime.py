from datetime import timedelta
from decimal import Decimal

from crewfold.overtime.services import approve_overtime_request, submit_overtime_request
from dev.server.demo.company import DemoCompany
from dev.server.demo.leave import backdate_request

# Username, days ago, hours, compensation, reason, and whether it is approved.
REQUESTS = [
    ("omar", 17, 8, "leave", "Night pour for the podium slab", True),
    ("bilal", 6, 6, "cash", "Unloading the glass delivery", True),
    ("priya", 3, 4, "cash", "Shop drawings for the tower B submission", False),
]


def load_overtime(company: DemoCompany) -> None:
    for username, days_ago, hours, compensation, reason, is_approved in REQUESTS:
        request = submit_overtime_request(
            actor=company.users[username],
            start_date=company.today - timedelta(days=days_ago),
            unit="hours",
            amount=Decimal(hours),
            compensation=compensation,
            reason=reason,
        )
        if is_approved:
            approve_overtime_request(actor=company.users["layla"], overtime_request=request)
        backdate_request(request, company=company, days_ago=days_ago - 1)

from decimal import Decimal

from crewfold.leave.models import LeaveMovement, LeaveType, MovementKind
from tests.api import create_client


def grant_days(user, days, type_code="annual"):
    LeaveMovement.objects.create(
        organisation=user.organisation,
        employee=user.employee,
        leave_type=LeaveType.objects.get(organisation=user.organisation, code=type_code),
        kind=MovementKind.ADJUSTMENT,
        days=Decimal(days),
        reason="Opening balance",
    )


def build_leave_body(start_date="2027-03-08", end_date=None, **overrides):
    return {"type": "annual", "from": start_date, "to": end_date or start_date, "reason": "Family visit", **overrides}


def request_leave(user, *dates, **overrides):
    return create_client(user).post("/leave", build_leave_body(*dates, **overrides))


def create_pending_leave(user, *dates, **overrides):
    response = request_leave(user, *dates, **overrides)
    assert response.status_code == 201, response.json()
    return response.json()["id"]


def create_approved_leave(user, approver, *dates, **overrides):
    request_id = create_pending_leave(user, *dates, **overrides)
    assert create_client(approver).post(f"/leave/{request_id}/approve").status_code == 200
    return request_id


def fetch_balance(user, type_code="annual"):
    balances = create_client(user).get("/leave/balances").json()["results"]
    return next(balance for balance in balances if balance["type"] == type_code)

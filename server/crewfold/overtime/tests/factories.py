from tests.api import create_client


def build_overtime_body(date="2027-02-27", **overrides):
    return {"date": date, "unit": "hours", "amount": 8, "compensation": "leave", "reason": "Slab pour", **overrides}


def request_overtime(user, *dates, **overrides):
    return create_client(user).post("/overtime", build_overtime_body(*dates, **overrides))


def create_pending_overtime(user, *dates, **overrides):
    response = request_overtime(user, *dates, **overrides)
    assert response.status_code == 201, response.json()
    return response.json()["id"]


def create_approved_overtime(user, approver, *dates, **overrides):
    request_id = create_pending_overtime(user, *dates, **overrides)
    assert create_client(approver).post(f"/overtime/{request_id}/approve").status_code == 200
    return request_id

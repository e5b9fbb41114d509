"""A call for every route that succeeds on the demo company. Tests change one part of it at a time.

A refusal then proves that the changed part was refused, and not something else in the request.
"""

from django.db.models import Q

from crewfold.attendance.models import NEEDS_REVIEW
from crewfold.attendance.tests.factories import encode_image
from crewfold.people.models import User
from crewfold.people.tokens import start_session
from dev.server.demo.company import DEMO_CODE, DEMO_PASSWORD, UNENROLLED_USERNAME
from dev.server.demo.devices import LIVE_DEVICES
from tests.security.calls import Call
from tests.security.routes import ROUTES

TODAY = "2027-03-01"
ACCOUNT = {"organisationCode": DEMO_CODE, "username": "omar"}
NEW_PASSWORD = "another-horse-43"
RESET_CODE = "123456"
REASON = {"reason": "Agreed on site"}
EMPLOYEE_TABLE = b"Employee number,Name,Department,Join date,Monthly basic\n7001,Dina,Civil,2027-03-25,4000"
REQUIRED_QUERIES = {
    "/attendance/export": {"month": "2027-02"},
    "/attendance/month": {"month": "2027-02"},
    "/bundle-items/summary": {"bundle": "factory"},
    "/calendar": {"month": "2027-03"},
    "/devices/{id}/history": {"metric": "pressure"},
    "/devices/{id}/readings": {"metric": "pressure"},
    "/overtime/preview": {"date": "2027-03-25", "unit": "hours", "amount": 2, "compensation": "cash"},
    "/timesheets/team": {"from": "2027-02-22", "to": "2027-02-28"},
}


def build_bodies(user, ids):
    """Return the bodies by route. `ids` has the id of a record for each name of an id field."""
    refresh_token = start_session(user).refresh
    employee = {"employeeId": ids["employeeId"]}
    work = {"projectId": ids["projectId"]}
    item_lines = {"lines": [{"inventoryItemId": ids["inventoryItemId"], "qty": 1}]}
    estimation_lines = {"lines": [{"kind": "material", "desc": "Glass", "qty": 2, "rate": 150}]}
    shift = {"date": "2026-06-01", "checkInTime": "07:00", "checkOutTime": "16:00", **REASON}
    letter = {**employee, "template": "appreciation"}
    position = {"lat": 25, "lng": 55, "accuracyM": 10}
    meeting = {"title": "Handover", "start": "2027-03-20T09:00:00Z", "end": "2027-03-20T10:00:00Z"}
    return {
        "POST /accounts": {"code": "6990", "name": "Training", "type": "expense"},
        "POST /attendance": {"type": "in", **position, "faceVerificationId": ids["faceVerificationId"]},
        "POST /attendance/corrections": {**shift, "date": "2027-02-28"},
        "POST /attendance/corrections/{id}/refuse": REASON,
        "POST /attendance/manual": {**employee, **shift, "date": TODAY, "checkOutTime": "08:00"},
        "POST /auth/login": {**ACCOUNT, "password": DEMO_PASSWORD},
        "POST /auth/logout": {"refresh": refresh_token},
        "POST /auth/org": {"organisationCode": DEMO_CODE},
        "POST /auth/password": {"currentPassword": DEMO_PASSWORD, "newPassword": NEW_PASSWORD},
        "POST /auth/password-reset": ACCOUNT,
        "POST /auth/password-reset/confirm": {**ACCOUNT, "code": RESET_CODE, "newPassword": NEW_PASSWORD},
        "POST /auth/refresh": {"refresh": refresh_token},
        "POST /bundle-items": {"bundle": "retail", "kind": "bill", "data": item_lines},
        "POST /device-readings": {"readings": [{"metric": "pressure", "value": 7, "at": "2027-03-01T04:59:00Z"}]},
        "POST /devices": {"name": "Chiller"},
        "POST /devices/{id}/thresholds": {"metric": "pressure"},
        "POST /employees": {"name": "Dina Samir", "department": "Civil", "joinDate": TODAY, "monthlyBasic": 4000},
        "POST /employees/{id}/exit": {"exitDate": "2027-03-31", "exitReason": "resignation"},
        "POST /employees/{id}/hire": {"joinDate": TODAY, "monthlyBasic": 4000},
        "POST /estimations": {"taskId": ids["taskId"], **estimation_lines},
        "PATCH /estimations/{id}": estimation_lines,
        "POST /face/enrol": {"selfie": encode_image()},
        "POST /face/reset": {"employeeId": user.employee.manager_id},
        "POST /face/verify": {"selfie": encode_image()},
        "POST /geofences": {"name": "Yard", "lat": 25, "lng": 55, "radiusM": 200},
        "POST /holidays": {"date": "2027-07-14", "name": "Founding day"},
        "POST /imports/employees": {"file": EMPLOYEE_TABLE},
        "POST /imports/inventory": {"file": b"SKU,Name\nHINGE-9,Hinge"},
        "POST /inventory": {"sku": "HINGE-9", "name": "Hinge"},
        "POST /inventory/{id}/adjust": {"mode": "add", "qty": 1, **REASON},
        "POST /leads": {"name": "Harbour Hotel"},
        "POST /leave": {"type": "unpaid", "from": "2027-09-06", "to": "2027-09-07"},
        "POST /leave/{id}/refuse": REASON,
        "POST /leave/adjustments": {**employee, "type": "annual", "days": 1, **REASON},
        "POST /leave/allocations": {"employeeIds": [ids["employeeIds"]], "type": "annual", "days": 1, **REASON},
        "POST /leave/types": {"name": "Study"},
        "POST /ledger": {"kind": "purchase", "date": TODAY, **item_lines},
        "PATCH /ledger/{id}": item_lines,
        "POST /ledger/{id}/pay": {"date": TODAY, "amount": 1, "paymentAccount": "1000"},
        "POST /letters": letter,
        "POST /letters/{id}/pdf": {"file": b"%PDF-1.7\n%%EOF"},
        "POST /letters/preview": letter,
        "POST /meetings": {**meeting, "inviteeIds": [ids["inviteeIds"]]},
        "PATCH /meetings/{id}": {"inviteeIds": [ids["inviteeIds"]]},
        "POST /opportunities": {"leadId": ids["leadId"], **item_lines},
        "PATCH /opportunities/{id}": item_lines,
        "POST /overtime": REQUIRED_QUERIES["/overtime/preview"],
        "POST /overtime/{id}/refuse": REASON,
        "POST /payroll/items": {
            **employee,
            "runId": ids["runId"],
            "kind": "adjustment",
            "description": "Bonus",
            "amount": 100,
        },
        "POST /payroll/runs": {"month": "2027-03"},
        "POST /projects": {"name": "Atrium", "customer": "Harbour Hotel"},
        "POST /tasks": {"projectId": ids["projectId"], "title": "Survey"},
        "POST /timesheets": {**work, "date": TODAY, "hours": 1},
        "PATCH /timesheets/{id}": work,
        "POST /timesheets/group": {**work, "date": TODAY, "entries": [{**employee, "hours": 1}]},
        "POST /timesheets/timecard": {"file": b"Date,Hours\n2026-11-25,8"},
        "POST /todos": {"title": "Order glass"},
        "POST /todos/reorder": {"ids": [ids["ids"]]},
        "POST /users": {**employee, "username": "dina", "password": NEW_PASSWORD},
    }


def build_record_conditions(user):
    """Return, by the start of a path, which records its routes accept from `user`. The longest match applies."""
    pending_for_others = Q(status="pending") & ~Q(employee=user.employee)
    return {
        "/accounts/{id}": Q(name="Unused"),
        "/attendance/corrections/{id}": pending_for_others,
        "/attendance/review/{id}": NEEDS_REVIEW,
        "/bundle-items/{id}": Q(kind="bill", status="open"),
        "/bundle-items/{id}/receipt": Q(kind="bill", status="closed"),
        "/devices/{id}": Q(name="Air compressor"),
        "/employees/{id}": Q(status="candidate"),
        "/employees/{id}/exit": Q(name="Victor Okafor"),
        "/estimations/{id}": Q(status="draft"),
        "/inventory/{id}": Q(name="Unused"),
        "/leads/{id}": Q(status="new"),
        "/leave/{id}": pending_for_others,
        "/ledger/{id}": Q(status="draft", kind="purchase"),
        "/ledger/{id}/pay": Q(party="Unpaid customer"),
        "/ledger/{id}/reverse": Q(party="Unpaid customer"),
        "/letters/{id}": ~Q(pdf=""),
        "/meetings/{id}": Q(organiser=user.employee),
        "/notices/{id}": Q(user=user),
        "/opportunities/{id}": ~Q(stage__in=["won", "lost"]),
        "/overtime/{id}": pending_for_others,
        "/payroll/items/{id}": Q(description="Phone instalment"),
        "/payroll/runs/{id}": Q(status="draft"),
        "/payroll/runs/{id}/exports": Q(status="posted"),
        "/tasks/{id}": Q(title="Unused"),
        "/timesheets/{id}": Q(employee=user.employee),
        "/todos/{id}": Q(user=user),
    }


def find_record_id(route, user):
    if not route.model:
        return "factory" if route.path == "/bundles/{id}" else None
    conditions = build_record_conditions(user)
    prefix = max((prefix for prefix in conditions if route.path.startswith(prefix)), key=len, default=None)
    records = route.model.objects.filter(conditions.get(prefix, Q()), organisation=user.organisation)
    return records.values_list("id", flat=True).first()


def build_sample_calls(user, ids):
    bodies = build_bodies(user, ids)
    unenrolled_user = User.objects.get(organisation=user.organisation, username=UNENROLLED_USERNAME)
    tokens = {"/device-readings": LIVE_DEVICES[0].key, "/face/enrol": start_session(unenrolled_user).access}
    return {
        route: Call(
            route,
            record_id=find_record_id(route, user),
            query=REQUIRED_QUERIES.get(route.path, {}),
            body=bodies.get(str(route), {}),
            token=tokens.get(route.path),
        )
        for route in ROUTES
    }

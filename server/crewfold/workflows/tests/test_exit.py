from datetime import UTC, date, datetime

import pytest
from django.core.files.base import ContentFile
from django.db import connection
from django.test.utils import CaptureQueriesContext

from crewfold.approvals.models import EmployeeRequest
from crewfold.audit.models import AuditEntry
from crewfold.meetings.models import Meeting
from crewfold.people.models import Employee
from crewfold.workflows.tasks import complete_due_exits
from tests.api import create_client
from tests.factories import EmployeeFactory

PAST_EXIT = {"exitDate": "2027-02-28", "exitReason": "resignation"}
EXIT_TODAY = {"exitDate": "2027-03-01", "exitReason": "resignation"}
MIDNIGHT_IN_DUBAI = datetime(2027, 3, 1, 20, tzinfo=UTC)


def record_exit(hr, employee, **values):
    return create_client(hr).post(f"/employees/{employee.id}/exit", {**PAST_EXIT, **values})


@pytest.fixture(params=["exit route", "patch date", "patch status", "periodic task"])
def exit_employee(request, hr, clock):
    """Exits an employee in each of the ways that must have the same effects."""

    def complete_exit(employee):
        if request.param == "exit route":
            record_exit(hr, employee)
        elif request.param == "periodic task":
            record_exit(hr, employee, **EXIT_TODAY)
            clock.move_to(MIDNIGHT_IN_DUBAI)
            complete_due_exits()
        else:
            status = {"status": "exited"} if request.param == "patch status" else {}
            create_client(hr).patch(f"/employees/{employee.id}", {**PAST_EXIT, **status})

    return complete_exit


def reload_employee(employee):
    return Employee.objects.get(id=employee.id)


def create_request(employee, *, day, status):
    dates = {"start_date": date(2027, 2, day), "end_date": date(2027, 2, day)}
    return EmployeeRequest.objects.create(
        organisation=employee.organisation, employee=employee, kind="overtime", status=status, **dates
    )


def test_exit_ends_every_session(worker, exit_employee):
    create_client(worker)

    exit_employee(worker.employee)

    assert (reload_employee(worker.employee).status, worker.login_sessions.count()) == ("exited", 0)


def test_exit_hands_reports_to_the_leavers_manager(organisation, manager, worker, exit_employee):
    junior = EmployeeFactory(organisation=organisation, manager=worker.employee)

    exit_employee(worker.employee)

    assert reload_employee(junior).manager == manager.employee


def test_exit_cancels_only_pending_requests(worker, exit_employee):
    create_request(worker.employee, day=1, status="approved")
    create_request(worker.employee, day=2, status="pending")

    exit_employee(worker.employee)

    assert [request.status for request in EmployeeRequest.objects.order_by("start_date")] == ["approved", "cancelled"]


def test_exit_deletes_the_face_reference(worker, exit_employee, media_root, django_capture_on_commit_callbacks):
    worker.face_encoding = b"encoding"
    worker.face_ref_path.save("reference.jpg", ContentFile(b"jpeg"))

    with django_capture_on_commit_callbacks(execute=True):
        exit_employee(worker.employee)

    worker.refresh_from_db()
    assert (worker.is_face_enrolled, list(media_root.rglob("*.jpg"))) == (False, [])


def test_access_ends_at_local_midnight_without_the_periodic_task(hr, worker, clock):
    record_exit(hr, worker.employee, **EXIT_TODAY)
    clock.move_to(datetime(2027, 3, 1, 19, 59, tzinfo=UTC))
    client = create_client(worker)
    assert client.get("/me").status_code == 200

    clock.move_to(MIDNIGHT_IN_DUBAI)

    assert client.get("/me").status_code == 401


def test_exit_locks_the_user_before_its_sessions_as_a_password_change_does(hr, worker):
    worker.face_encoding = b"encoding"
    worker.save()

    with CaptureQueriesContext(connection) as queries:
        record_exit(hr, worker.employee)

    statements = " ".join(query["sql"] for query in queries)
    assert statements.index('UPDATE "people_user"') < statements.index('DELETE FROM "people_loginsession"')


def test_periodic_task_leaves_an_employee_on_their_last_day(hr, worker):
    record_exit(hr, worker.employee, **EXIT_TODAY)

    complete_due_exits()

    assert reload_employee(worker.employee).status == "active"


def test_repeated_periodic_task_completes_an_exit_once(hr, worker, clock):
    record_exit(hr, worker.employee, **EXIT_TODAY)
    clock.move_to(MIDNIGHT_IN_DUBAI)

    complete_due_exits()
    complete_due_exits()

    assert AuditEntry.objects.filter(action="Completed exit").count() == 1


def test_successor_from_within_the_team_moves_up_without_a_cycle(hr, organisation, manager, worker):
    successor = EmployeeFactory(organisation=organisation, manager=worker.employee)

    record_exit(hr, manager.employee, successorId=str(successor.id))

    assert (reload_employee(worker.employee).manager, reload_employee(successor).manager) == (successor, None)


def test_successor_who_left_first_gets_no_reports(hr, organisation, manager, worker, clock):
    successor = EmployeeFactory(organisation=organisation)
    record_exit(hr, manager.employee, **EXIT_TODAY, successorId=str(successor.id))
    record_exit(hr, successor)
    clock.move_to(MIDNIGHT_IN_DUBAI)

    complete_due_exits()

    assert reload_employee(worker.employee).manager is None


def test_leaver_cannot_be_their_own_successor(hr, worker):
    response = record_exit(hr, worker.employee, successorId=str(worker.employee_id))

    assert list(response.json()["fields"]) == ["successorId"]


@pytest.mark.parametrize(("exit_date", "expected_status"), [("2027-02-28", "exited"), ("2027-03-09", "active")])
def test_exit_date_decides_the_status_of_a_new_record(hr, exit_date, expected_status):
    body = {"name": "Karim Adel", "department": "MEP", "joinDate": "2026-01-01", "status": "exited"}

    assert create_client(hr).post("/employees", {**body, "exitDate": exit_date}).json()["status"] == expected_status


def test_exited_status_needs_a_date(hr, worker):
    response = create_client(hr).patch(f"/employees/{worker.employee_id}", {"status": "exited"})

    assert response.json()["code"] == "exit_date_required"


def test_exit_before_the_join_date_is_refused(hr, worker):
    assert record_exit(hr, worker.employee, exitDate="2020-01-01").json()["code"] == "exit_before_join"


def test_last_admin_cannot_exit(hr, admin):
    assert record_exit(hr, admin.employee, exitDate="2027-12-31").json()["code"] == "last_admin"


def test_clearing_the_exit_date_restores_the_employee(hr, worker):
    record_exit(hr, worker.employee)

    employee = create_client(hr).patch(f"/employees/{worker.employee_id}", {"exitDate": None}).json()

    assert (employee["status"], employee["exitReason"]) == ("active", None)


def test_exit_cancels_only_the_meetings_that_the_leaver_has_yet_to_hold(hr, worker):
    for day in ("2027-02-25", "2027-03-04"):
        times = {"start": f"{day}T10:00:00+04:00", "end": f"{day}T11:00:00+04:00"}
        create_client(worker).post("/meetings", {"title": "Site walk", "inviteeIds": [hr.employee_id], **times})

    record_exit(hr, worker.employee)

    assert [meeting.is_cancelled for meeting in Meeting.objects.order_by("start")] == [False, True]


def test_exit_removes_the_leaver_only_from_meetings_that_have_yet_to_start(hr, worker):
    for day in ("2027-02-25", "2027-03-04"):
        times = {"start": f"{day}T10:00:00+04:00", "end": f"{day}T11:00:00+04:00"}
        create_client(hr).post("/meetings", {"title": "Site walk", "inviteeIds": [worker.employee_id], **times})

    record_exit(hr, worker.employee)

    assert [meeting.invitees.count() for meeting in Meeting.objects.order_by("start")] == [1, 0]

"""Within an organisation, a person's records are closed to everyone but HR and their own manager."""

import pytest

from crewfold.approvals.models import EmployeeRequest
from crewfold.attendance.models import AttendanceEvent
from crewfold.leave.models import LeaveMovement
from crewfold.letters.models import Letter
from crewfold.meetings.models import Meeting
from crewfold.notifications.models import Notice
from crewfold.organisations.models import Role
from crewfold.payroll.models import Payslip
from crewfold.people.models import PayRate
from crewfold.timesheets.models import TimesheetEntry
from crewfold.todos.models import Todo
from tests.api import create_client
from tests.factories import UserFactory
from tests.security.calls import find_ids, list_ids, read_all_pages, try_call
from tests.security.routes import GET_ROUTES, ID_FIELDS, ID_FILTERS, RECORD_ROUTES, get_field_name

PERSONAL_MODELS = (
    *(AttendanceEvent, EmployeeRequest, LeaveMovement, Letter, Meeting),
    *(Notice, PayRate, Payslip, TimesheetEntry, Todo),
)
PERSONAL_ROUTES = [route for route in RECORD_ROUTES if issubclass(route.model, PERSONAL_MODELS)]
EMPLOYEE_FILTER_ROUTES = [route for route, name in ID_FILTERS if name == "employeeId"]
# An admin gives any employee a login.
EMPLOYEE_FIELDS = [
    (route, field_path)
    for route, field_path in ID_FIELDS
    if get_field_name(field_path) == "employeeId" and route.path != "/users"
]
ROLE_SETS = {
    "employee": [Role.EMPLOYEE],
    "unrelated-manager": [role for role in Role.values if role not in (Role.HR, Role.ADMIN)],
}


@pytest.fixture(params=ROLE_SETS)
def colleague_client(request, demo):
    """A user without records or reports."""
    return create_client(UserFactory(organisation=demo.user.organisation, roles=ROLE_SETS[request.param]))


def test_personal_record_in_a_path_is_refused(colleague_client, samples):
    statuses = {str(route): try_call(colleague_client, samples[route]).status_code for route in PERSONAL_ROUTES}

    assert {route: status for route, status in statuses.items() if status not in (403, 404)} == {}


def test_employee_in_a_body_is_refused(colleague_client, demo, samples):
    calls = [samples[route].replace_field(field_path, demo.ids["employeeId"]) for route, field_path in EMPLOYEE_FIELDS]

    responses = {str(call.route): try_call(colleague_client, call) for call in calls}

    assert [route for route, response in responses.items() if response.status_code < 400] == []


def test_employee_in_a_filter_is_refused_or_matches_nothing(colleague_client, demo, samples):
    calls = [samples[route].replace_query(employeeId=demo.user.employee_id) for route in EMPLOYEE_FILTER_ROUTES]

    responses = {call.url: try_call(colleague_client, call) for call in calls}

    assert [
        url for url, response in responses.items() if response.status_code == 200 and response.data["results"]
    ] == []


def test_no_reply_has_a_personal_record(colleague_client, samples):
    personal_ids = list_ids(*(model.objects.all() for model in PERSONAL_MODELS))

    replies = {route: read_all_pages(colleague_client, samples[route]) for route in GET_ROUTES}

    assert [str(route) for route, text in replies.items() if find_ids(text) & personal_ids] == []

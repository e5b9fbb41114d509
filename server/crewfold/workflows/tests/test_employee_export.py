import pytest

from crewfold.leave.models import LeaveType
from crewfold.leave.tasks import allocate_due_leave
from crewfold.leave.tests.factories import create_approved_leave, fetch_balance
from crewfold.workflows.tests.employee_files import FULL_FILE, get_counts, upload_file
from tests.api import create_client
from tests.factories import EmployeeFactory


@pytest.fixture
def client(hr):
    return create_client(hr)


@pytest.fixture
def yearly_leave(organisation):
    LeaveType.objects.filter(organisation=organisation, code="annual").update(yearly_days=30)


@pytest.mark.usefixtures("yearly_leave")
@pytest.mark.parametrize("table_format", ["xlsx", "csv"])
def test_export_imports_again_unchanged(client, table_format):
    upload_file(client, FULL_FILE)

    response = upload_file(client, client.get("/exports/employees", {"format": table_format}).content)

    assert get_counts(response) == (0, 0, 3)


def test_export_with_irregular_spacing_imports_again_unchanged(client, organisation):
    EmployeeFactory(organisation=organisation, employee_number="B  7", name="Omar\u00a0 Saleh")

    assert get_counts(upload_file(client, client.get("/exports/employees").content)) == (0, 0, 2)


def test_export_holds_only_the_current_employees_of_the_organisation(client, hr, outsider):
    EmployeeFactory(organisation=hr.organisation, status="candidate")

    lines = client.get("/exports/employees", {"format": "csv"}).content.decode().splitlines()

    assert [line.split(",")[1] for line in lines[1:]] == [hr.employee.name]


def test_template_has_only_columns_that_the_import_reads(client):
    report = upload_file(client, client.get("/imports/employees/template").content).json()

    assert (report["rowCount"], report["ignoredColumns"]) == (0, [])


@pytest.mark.usefixtures("yearly_leave")
def test_export_imports_again_unchanged_after_leave_was_taken(client, hr, worker):
    allocate_due_leave()
    create_approved_leave(worker, hr, "2027-02-08", "2027-02-09")

    response = upload_file(client, client.get("/exports/employees", {"format": "csv"}).getvalue())

    assert (get_counts(response), fetch_balance(worker)["days"]) == ((0, 0, 3), 28)

import pytest

from crewfold.leave.models import LeaveMovement, LeaveType
from crewfold.people.models import Employee, PayRate
from tests.api import create_client

TERMS = {"joinDate": "2027-07-02", "monthlyBasic": 9000}


@pytest.fixture
def client(hr):
    return create_client(hr)


@pytest.fixture
def path(client):
    """The path of a candidate who was offered 8000."""
    body = {"name": "Rania Khoury", "department": "Sales", "status": "candidate", "monthlyBasic": 8000}
    return f"/employees/{client.post('/employees', body).json()['id']}"


def test_candidate_starts_as_applied_without_a_number(client, path):
    candidate = client.get(path).json()

    assert (candidate["recruitStage"], candidate["employeeNumber"]) == ("applied", "")


def test_candidate_moves_between_stages(client, path):
    candidate = client.patch(path, {"recruitStage": "offer"}).json()

    assert (candidate["status"], candidate["recruitStage"]) == ("candidate", "offer")


def test_hire_makes_the_candidate_active_with_the_terms(client, path, manager):
    employee = client.post(f"{path}/hire", {**TERMS, "managerId": str(manager.employee_id)}).json()

    expected = {**TERMS, "status": "active", "recruitStage": "hired", "managerName": manager.employee.name}
    assert {name: employee[name] for name in expected} == expected


@pytest.mark.parametrize("changes", [{"status": "active"}, {"recruitStage": "hired"}])
def test_hire_by_patch_has_the_same_effects(client, path, changes):
    LeaveType.objects.filter(code="annual").update(yearly_days=30)

    employee = client.patch(path, {**TERMS, **changes}).json()

    assert (employee["status"], employee["recruitStage"], employee["employeeNumber"]) == ("active", "hired", "1001")
    assert LeaveMovement.objects.get(employee_id=employee["id"]).days == 15


def test_hire_with_a_past_join_date_replaces_the_offered_pay(client, path):
    client.patch(path, {"joinDate": "2027-09-01", "monthlyBasic": 8500})

    client.post(f"{path}/hire", {**TERMS, "joinDate": "2027-01-10"})

    assert [(str(rate.effective_month), rate.monthly_basic) for rate in PayRate.objects.all()] == [("2027-01-01", 9000)]


def test_move_to_hired_needs_a_join_date(client, path):
    assert client.patch(path, {"recruitStage": "hired"}).json()["code"] == "join_date_required"


def test_second_hire_is_a_conflict(client, path):
    client.post(f"{path}/hire", TERMS)

    assert client.post(f"{path}/hire", TERMS).status_code == 409


@pytest.mark.parametrize("changes", [{"status": "candidate"}, {"recruitStage": "offer"}])
def test_employee_cannot_return_to_recruitment(client, worker, changes):
    assert client.patch(f"/employees/{worker.employee_id}", changes).status_code == 422


def test_candidate_cannot_exit(client, path):
    response = client.post(f"{path}/exit", {"exitDate": "2027-03-01", "exitReason": "resignation"})

    assert response.json()["code"] == "not_employed"


def test_candidate_can_be_removed(client, path):
    assert client.delete(path).status_code == 204
    assert not Employee.objects.filter(name="Rania Khoury").exists()


def test_employee_cannot_be_removed(client, worker):
    assert client.delete(f"/employees/{worker.employee_id}").json()["code"] == "not_candidate"

from datetime import date
from uuid import uuid4

import pytest

from crewfold.leave.models import LeaveType
from crewfold.people.models import Employee
from tests.api import create_client, get_status_codes, list_all, run_concurrently
from tests.factories import EmployeeFactory, PayRateFactory

NEW_PERSON = {"name": "Bilal Khan", "department": "Facade", "joinDate": "2027-03-01", "monthlyBasic": 4800}


@pytest.fixture
def client(hr):
    return create_client(hr)


def add_person(client, **values):
    return client.post("/employees", {**NEW_PERSON, **values})


def list_names(client, **params):
    return [employee["name"] for employee in list_all(client, "/employees", **params)]


def list_rates(client, employee_id):
    rates = list_all(client, f"/employees/{employee_id}/pay-rates")
    return [(rate["effectiveMonth"], rate["monthlyBasic"], rate["monthlyAllowances"]) for rate in rates]


def test_create_returns_an_active_employee_with_pay(client):
    employee = add_person(client).json()

    assert (employee["status"], employee["monthlyBasic"], employee["employeeNumber"]) == ("active", 4800, "1001")


def test_repeated_create_makes_one_employee(client):
    employee_id = str(uuid4())

    responses = [add_person(client, id=employee_id) for _ in range(2)]

    assert get_status_codes(responses) == [201, 201]
    assert Employee.objects.filter(name="Bilal Khan").count() == 1


def test_create_grants_prorated_leave(client):
    LeaveType.objects.filter(code="annual").update(yearly_days=30)

    employee_id = add_person(client, joinDate="2027-07-02").json()["id"]

    assert [movement.days for movement in Employee.objects.get(id=employee_id).leave_movements.all()] == [15]


def test_employee_number_is_unique_in_any_letter_case(client):
    add_person(client, employeeNumber="a-7")

    assert list(add_person(client, employeeNumber="A-7").json()["fields"]) == ["employeeNumber"]


def test_active_employee_needs_a_join_date(client):
    assert add_person(client, joinDate=None).json()["code"] == "join_date_required"


def test_iban_is_stored_without_spaces(client):
    assert add_person(client, iban="ae07 0331 2345 6789 0123 456").json()["iban"] == "AE070331234567890123456"


def test_iban_with_a_wrong_checksum_is_refused(client):
    response = add_person(client, iban="AE080331234567890123456")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["iban"])


def test_manager_cycle_is_refused(client, organisation, manager, worker):
    junior = EmployeeFactory(organisation=organisation, manager=worker.employee)

    response = client.patch(f"/employees/{manager.employee_id}", {"managerId": str(junior.id)})

    assert (response.status_code, response.json()["code"]) == (422, "manager_cycle")


@pytest.mark.django_db(transaction=True)
def test_concurrent_manager_changes_make_no_cycle(hr, organisation):
    first, second = EmployeeFactory.create_batch(2, organisation=organisation)
    first_client, second_client = create_client(hr), create_client(hr)

    responses = run_concurrently(
        lambda: first_client.patch(f"/employees/{first.id}", {"managerId": str(second.id)}),
        lambda: second_client.patch(f"/employees/{second.id}", {"managerId": str(first.id)}),
    )

    assert get_status_codes(responses) == [200, 422]


def test_manager_of_another_organisation_is_not_found(client, outsider):
    assert add_person(client, managerId=str(outsider.employee_id)).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("PATCH", ""),
        ("DELETE", ""),
        ("GET", "/pay-rates"),
        ("GET", "/history"),
        ("POST", "/hire"),
        ("POST", "/exit"),
    ],
)
def test_employee_of_another_organisation_is_not_found(worker, outsider, method, suffix):
    assert create_client(outsider).generic(method, f"/employees/{worker.employee_id}{suffix}").status_code == 404


def test_hr_cannot_redirect_the_reset_mail_of_an_admin(client, admin):
    assert client.patch(f"/employees/{admin.employee_id}", {"email": "hr@example.com"}).status_code == 403


def test_hr_changes_the_email_of_a_plain_employee(client, worker):
    response = client.patch(f"/employees/{worker.employee_id}", {"email": "omar@example.com"})

    assert response.json()["email"] == "omar@example.com"


def test_future_raise_leaves_current_pay(client, worker):
    PayRateFactory(employee=worker.employee)

    response = client.patch(f"/employees/{worker.employee_id}", {"monthlyBasic": 32000, "payEffectiveMonth": "2027-05"})

    assert response.json()["monthlyBasic"] == 30000
    assert list_rates(client, worker.employee_id) == [("2027-05", 32000, 0), ("2025-03", 30000, 0)]


def test_restoring_the_old_amounts_withdraws_a_raise(client, worker):
    PayRateFactory(employee=worker.employee)
    PayRateFactory(employee=worker.employee, effective_month=date(2027, 5, 1), monthly_basic=32000)

    client.patch(f"/employees/{worker.employee_id}", {"monthlyBasic": 30000, "payEffectiveMonth": "2027-05"})

    assert list_rates(client, worker.employee_id) == [("2025-03", 30000, 0)]


def test_allowance_change_starts_this_month_and_keeps_the_basic(client, worker):
    PayRateFactory(employee=worker.employee)

    client.patch(f"/employees/{worker.employee_id}", {"monthlyAllowances": 500})

    assert list_rates(client, worker.employee_id)[0] == ("2027-03", 30000, 500)


def test_first_pay_rate_starts_in_the_join_month(client, worker):
    client.patch(f"/employees/{worker.employee_id}", {"monthlyBasic": 9000})

    assert list_rates(client, worker.employee_id) == [("2025-03", 9000, 0)]


def test_pay_change_before_the_join_month_is_refused(client, worker):
    response = client.patch(f"/employees/{worker.employee_id}", {"monthlyBasic": 1, "payEffectiveMonth": "2025-02"})

    assert list(response.json()["fields"]) == ["payEffectiveMonth"]


def test_earlier_join_date_extends_the_starting_pay(client, worker):
    PayRateFactory(employee=worker.employee)

    client.patch(f"/employees/{worker.employee_id}", {"joinDate": "2024-11-20"})

    assert list_rates(client, worker.employee_id) == [("2024-11", 30000, 0)]


def test_earlier_join_date_does_not_backdate_a_later_rate(client, worker):
    PayRateFactory(employee=worker.employee, effective_month=date(2026, 6, 1))

    client.patch(f"/employees/{worker.employee_id}", {"joinDate": "2024-11-20"})

    assert list_rates(client, worker.employee_id) == [("2026-06", 30000, 0)]


def test_history_shows_values_before_and_after(client, worker):
    client.patch(f"/employees/{worker.employee_id}", {"department": "MEP"})

    [entry] = list_all(client, f"/employees/{worker.employee_id}/history")

    assert (entry["before"], entry["after"]) == ({"department": "Projects"}, {"department": "MEP"})


@pytest.mark.parametrize("search", ["khan BILAL", "foreman", "x-77", "ÉTUDES"])
def test_search_matches_every_word_in_any_column(client, search):
    add_person(client, jobTitle="Foreman", employeeNumber="X-77", department="Études")

    assert list_names(client, search=search) == ["Bilal Khan"]


def test_search_treats_wildcards_as_text(client):
    assert list_names(client, search="%") == []


def test_list_filters_people_with_an_exit_date(client):
    add_person(client, exitDate="2027-04-30")

    assert list_names(client, hasExitDate="true") == ["Bilal Khan"]


def test_search_takes_two_queries(client, organisation, manager, django_assert_num_queries):
    EmployeeFactory.create_batch(5, organisation=organisation, manager=manager.employee)

    with django_assert_num_queries(2):
        assert len(client.get("/employees", {"search": "employee"}).json()["results"]) == 7


def test_summary_counts_only_this_organisation(client, outsider):
    add_person(client, exitDate="2027-04-30")
    add_person(client, status="candidate", recruitStage="offer")

    assert client.get("/employees/summary").json() == {
        "activeCount": 2,
        "leavingCount": 1,
        "exitedCount": 0,
        "candidateCount": 1,
        "stageCounts": {"applied": 0, "interview": 0, "offer": 1, "hired": 0},
        "departments": [{"name": "Facade", "activeCount": 1}, {"name": "Projects", "activeCount": 1}],
    }


def test_directory_shows_current_colleagues_without_private_fields(client, hr):
    add_person(client, status="candidate")

    assert list_all(client, "/directory") == [
        {"id": str(hr.employee_id), "name": hr.employee.name, "department": "Projects", "jobTitle": ""}
    ]

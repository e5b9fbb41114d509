from datetime import date
from decimal import Decimal
from functools import partial

import pytest

from crewfold.audit.models import AuditEntry
from crewfold.leave.models import LeaveType
from crewfold.leave.selectors import get_balance
from crewfold.people.models import Employee, PayRate
from crewfold.workflows.tests.employee_files import (
    FULL_FILE,
    HEADER,
    OMAR,
    count_written_rows,
    get_counts,
    get_employee,
    list_error_cells,
    upload_file,
)
from tests.api import create_client, get_status_codes, run_concurrently
from tests.factories import EmployeeFactory, PayRateFactory


@pytest.fixture
def client(hr):
    return create_client(hr)


@pytest.fixture
def yearly_leave(organisation):
    LeaveType.objects.filter(organisation=organisation, code="annual").update(yearly_days=30)


def test_import_saves_every_column(client):
    upload_file(client, FULL_FILE)

    saved = client.get(f"/employees/{get_employee('0042').id}").json()

    expected = {
        "name": "=Omar",
        "department": "Projects",
        "joinDate": "2025-03-18",
        "monthlyBasic": 3100.5,
        "monthlyAllowances": 400,
        "jobTitle": "Mason",
        "managerName": "ليلى حداد",
        "email": "omar@example.com",
        "phone": "+971 50 1",
        "iban": "AE070331234567890123456",
        "openingGratuity": 900,
    }
    assert {name: saved[name] for name in expected} == expected


def test_dry_run_reports_without_saving(client):
    row_counts = count_written_rows()

    response = upload_file(client, FULL_FILE, dryRun=True)

    assert (get_counts(response), count_written_rows()) == ((2, 0, 0), row_counts)


def test_ambiguous_date_names_its_cell_and_creates_nothing(client):
    content = f"{HEADER},Manager\n{OMAR},A2\nA2,Layla Haddad,Projects,03/04/2027,9000,"

    response = upload_file(client, content)

    assert response.status_code == 422
    assert "Row 3, Join date: 03/04/2027" in response.json()["message"]
    assert Employee.objects.count() == 1


def test_invalid_manager_row_does_not_also_fail_their_report(client):
    content = f"{HEADER},Manager\n{OMAR},A2\nA2,Layla Haddad,Projects,soon,9000,"

    assert list_error_cells(client, content) == [(3, "Join date")]


@pytest.mark.parametrize("manager_cell", ["a2", "Layla Haddad"])
def test_import_links_a_manager_listed_below_their_report(client, manager_cell):
    upload_file(client, f"{HEADER},Manager\n{OMAR},{manager_cell}\nA2,Layla Haddad,Projects,2027-04-03,9000,")

    assert get_employee("A1").manager == get_employee("A2")


def test_import_refuses_a_manager_name_that_two_people_share(client, organisation):
    EmployeeFactory.create_batch(2, organisation=organisation, name="Ali Khan")

    assert list_error_cells(client, f"{HEADER},Manager\n{OMAR},Ali Khan") == [(2, "Manager")]


def test_import_refuses_a_manager_cycle_within_the_file(client):
    content = f"{HEADER},Manager\n{OMAR},A2\nA2,B,MEP,2025-01-01,1,A3\nA3,C,MEP,2025-01-01,1,A2"

    assert list_error_cells(client, content) == [(3, "Manager"), (4, "Manager")]


def test_import_refuses_a_manager_cycle_through_stored_employees(client, organisation):
    omar = EmployeeFactory(organisation=organisation, employee_number="A1")
    EmployeeFactory(organisation=organisation, employee_number="A2", manager=omar)

    assert list_error_cells(client, f"{HEADER},Manager\n{OMAR},A2") == [(2, "Manager")]


def test_import_does_not_find_a_manager_of_another_organisation(client, outsider):
    content = f"{HEADER},Manager\n{OMAR},{outsider.employee.employee_number}"

    assert list_error_cells(client, content) == [(2, "Manager")]


def test_import_does_not_match_a_number_of_another_organisation(client):
    EmployeeFactory(employee_number="A1")

    assert get_counts(upload_file(client, f"{HEADER}\n{OMAR}")) == (1, 0, 0)


def test_import_refuses_a_number_that_repeats_in_the_file(client):
    assert list_error_cells(client, f"{HEADER}\n{OMAR}\n{OMAR.lower()}") == [(3, "Employee number")]


def test_import_refuses_to_give_a_login_to_another_person(client, worker):
    content = f"{HEADER}\n{worker.employee.employee_number},Omar Saleh,Projects,2025-03-18,3100"

    assert list_error_cells(client, content) == [(2, "Employee number")]


def test_import_refuses_to_change_someone_who_has_left(client, organisation):
    EmployeeFactory(organisation=organisation, employee_number="A1", status="exited", exit_date=date(2026, 1, 1))

    assert list_error_cells(client, f"{HEADER}\n{OMAR}") == [(2, "Employee number")]


def test_import_refuses_a_number_that_lost_its_leading_zeros(client, organisation):
    EmployeeFactory(organisation=organisation, employee_number="0042", name="Omar Saleh")

    assert list_error_cells(client, f"{HEADER}\n42,Omar Saleh,Projects,2025-03-18,3100") == [(2, "Employee number")]


@pytest.mark.parametrize(("title", "cell"), [("Email", "omar"), ("IBAN", "AE00"), ("Phone", "9.71501E+11")])
def test_import_names_an_invalid_optional_cell(client, title, cell):
    assert list_error_cells(client, f"{HEADER},{title}\n{OMAR},{cell}") == [(2, title)]


def test_empty_cell_keeps_the_stored_value(client, organisation):
    EmployeeFactory(organisation=organisation, employee_number="A1", job_title="Mason")

    upload_file(client, f"{HEADER},Job title\n{OMAR},")

    assert (get_employee("A1").name, get_employee("A1").job_title) == ("Omar Saleh", "Mason")


def test_first_pay_starts_in_the_month_of_joining(client):
    upload_file(client, f"{HEADER}\n{OMAR}")

    assert get_employee("A1").pay_rates.get().effective_month == date(2025, 3, 1)


def test_changed_pay_starts_this_month_and_keeps_allowances(client, organisation):
    PayRateFactory(employee__organisation=organisation, employee__employee_number="A1", monthly_allowances=500)

    upload_file(client, f"{HEADER}\n{OMAR}")

    rates = get_employee("A1").pay_rates.order_by("effective_month")
    assert list(rates.values_list("effective_month", "monthly_basic", "monthly_allowances")) == [
        (date(2025, 3, 1), 30000, 500),
        (date(2027, 3, 1), 3100, 500),
    ]


def test_changed_pay_is_audited_with_both_amounts(client, hr):
    PayRateFactory(employee__organisation=hr.organisation, employee__employee_number="A1")

    upload_file(client, f"{HEADER}\n{OMAR}")

    entry = AuditEntry.objects.get(category="pay")
    assert (entry.actor, entry.before, entry.after) == (hr, {"monthlyBasic": 30000}, {"monthlyBasic": 3100})


def test_import_keeps_three_decimals_for_a_three_decimal_currency(client, organisation):
    organisation.currency = "KWD"
    organisation.save()

    upload_file(client, f"{HEADER}\nA1,Omar,Projects,2025-03-18,350.125")

    assert PayRate.objects.get().monthly_basic == Decimal("350.125")


@pytest.mark.usefixtures("yearly_leave")
@pytest.mark.parametrize(("number", "expected_days"), [("0042", Decimal("12.5")), ("A2", Decimal("17.5"))])
def test_opening_leave_replaces_the_grant_that_others_get_prorated(client, number, expected_days):
    upload_file(client, FULL_FILE)

    assert get_balance(employee=get_employee(number), type_code="annual").days == expected_days


@pytest.mark.usefixtures("yearly_leave")
def test_repeated_import_changes_nothing(client):
    upload_file(client, FULL_FILE)
    row_counts = count_written_rows()

    response = upload_file(client, FULL_FILE)

    assert (get_counts(response), count_written_rows()) == ((0, 0, 2), row_counts)


def test_query_count_does_not_grow_with_the_file(client, django_assert_max_num_queries):
    rows = "\n".join(f"N{index},Name,MEP,2025-01-01,100,N0,5" for index in range(1, 200))

    with django_assert_max_num_queries(45):
        response = upload_file(client, f"{HEADER},Manager,Opening leave\nN0,Name,MEP,2025-01-01,100,,5\n{rows}")

    assert get_counts(response) == (200, 0, 0)


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_create_each_employee_once(hr):
    responses = run_concurrently(*(partial(upload_file, create_client(hr), FULL_FILE) for _ in range(2)))

    assert (get_status_codes(responses), Employee.objects.count()) == ([200, 200], 3)


def test_hr_cannot_import_a_new_email_for_an_admin(client, admin):
    row = f"{admin.employee.employee_number},{admin.employee.name},Projects,2025-03-01,0,hr@example.com"

    assert list_error_cells(client, f"{HEADER},Email\n{row}") == [(2, "Email")]


def test_earlier_join_date_extends_the_starting_pay(client):
    upload_file(client, f"{HEADER}\n{OMAR}")

    upload_file(client, f"{HEADER}\n{OMAR.replace('2025-03-18', '2024-11-18')}")

    assert get_employee("A1").pay_rates.get().effective_month == date(2024, 11, 1)


def test_bringing_a_future_join_date_forward_keeps_the_allowances(client, organisation):
    employee = EmployeeFactory(organisation=organisation, employee_number="A1", join_date=date(2027, 6, 1))
    PayRateFactory(employee=employee, monthly_allowances=500)

    upload_file(client, f"{HEADER}\nA1,Omar Saleh,Projects,2027-04-01,3100")

    rates = employee.pay_rates.values_list("effective_month", "monthly_basic", "monthly_allowances")
    assert list(rates) == [(date(2027, 4, 1), 3100, 500)]


@pytest.mark.usefixtures("yearly_leave")
def test_repeated_import_of_a_new_join_date_with_opening_leave_changes_nothing(client):
    upload_file(client, f"{HEADER}\n{OMAR}")
    redated_file = f"{HEADER},Opening leave\nA1,Omar Saleh,Projects,2027-02-01,3100,30"
    upload_file(client, redated_file)

    assert get_counts(upload_file(client, redated_file)) == (0, 0, 1)


@pytest.mark.parametrize(("pay", "expected_cells"), [("AED 3100", []), ("USD 3100", [(2, "Monthly basic")])])
def test_import_takes_pay_only_in_the_organisations_currency(client, pay, expected_cells):
    assert list_error_cells(client, f"{HEADER}\nA1,Omar Saleh,Projects,2025-03-18,{pay}") == expected_cells

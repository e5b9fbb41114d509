"""Who sees pay, and where it may go."""

import pytest

from crewfold.payroll.tests.factories import PayrollClient, create_paid_user
from tests.api import create_client, list_all


def test_employee_lists_only_their_own_posted_payslips(organisation, payroll):
    user = create_paid_user(organisation)
    payroll.post("2027-01")
    payroll.post("2027-02")
    payroll.calculate("2027-03")

    rows = list_all(create_client(user), "/payslips")

    assert [(row["month"], row["net"]) for row in rows] == [("2027-02", 30000), ("2027-01", 30000)]


def test_payslip_list_of_hr_holds_only_their_own(organisation, hr, payroll):
    create_paid_user(organisation)
    payroll.post()

    assert [row["employeeId"] for row in list_all(payroll.client, "/payslips")] == [str(hr.employee_id)]


def test_employee_opens_their_payslip_only_once_it_is_posted(organisation, payroll):
    user = create_paid_user(organisation)
    path = f"/payslips/{payroll.calculate_payslip(user)['id']}"
    draft_status = create_client(user).get(path).status_code

    payroll.post()

    assert (draft_status, create_client(user).get(path).status_code) == (404, 200)


@pytest.mark.parametrize("viewer", ["manager", "accountant", "admin", "outsider"])
def test_payslip_is_hidden_from_everyone_else(request, worker, payroll, viewer):
    payslip = payroll.find_payslip(payroll.post(), worker)
    client = create_client(request.getfixturevalue(viewer))

    assert {client.get(f"/payslips/{payslip['id']}{suffix}").status_code for suffix in ("", "/document")} == {404}


def test_run_of_another_organisation_does_not_exist(outsider, payroll):
    run, other = payroll.calculate(), PayrollClient(outsider)
    suffixes = ["", "/payslips", "/gratuity", "/exports/register", "/exports/gratuity", "/exports/bank-transfers"]

    responses = [other.client.get(f"/payroll/runs/{run['id']}{suffix}") for suffix in suffixes]
    responses += [other.send_post(run), other.send_item(run, outsider, 5), payroll.send_item(run, outsider, 5)]

    assert {response.status_code for response in responses} == {404}


def test_run_pays_nobody_of_another_organisation(outsider, payroll):
    assert payroll.calculate_payslip(create_paid_user(outsider.organisation)) is None


def test_accountant_sees_journal_totals_without_names(organisation, accountant, payroll):
    create_paid_user(organisation, 3000)
    create_paid_user(organisation, 6000)
    payroll.post()

    entries = list_all(create_client(accountant), "/ledger")

    assert {(entry["description"], entry["amount"]) for entry in entries} == {
        ("Gratuity for March 2027", 525),
        ("Salaries for March 2027", 9000),
    }


def test_home_names_months_and_no_amounts(payroll):
    payroll.post("2027-02")
    payroll.calculate("2027-03")

    figures = payroll.client.get("/home").json()["figures"]

    assert {name: value for name, value in figures.items() if "pay" in name.lower()} == {
        "latestPayslipMonth": "2027-02",
        "postedPayrollMonth": "2027-02",
        "draftPayrollMonth": "2027-03",
    }


@pytest.mark.parametrize("path", ["/payroll/runs", "/payslips", "/payslips/gratuity"])
def test_replies_forbid_caching(payroll, path):
    assert "no-store" in payroll.client.get(path).headers["Cache-Control"]

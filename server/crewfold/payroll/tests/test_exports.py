import csv
import io

from openpyxl import load_workbook

from crewfold.payroll.tests.factories import create_paid_user
from tests.api import create_client


def download_export(payroll, run, name, **params):
    return payroll.client.get(f"/payroll/runs/{run['id']}/exports/{name}", params)


def read_csv_export(payroll, run, name):
    content = download_export(payroll, run, name, format="csv").content.decode("utf-8-sig")
    return {row["Name"]: row for row in csv.DictReader(io.StringIO(content))}


def test_register_has_the_amounts_of_each_payslip(organisation, payroll):
    user, run = create_paid_user(organisation, 3000, allowances=400, name="Bilal Khan"), payroll.calculate()
    payroll.send_item(run, user, 150.5)

    row = read_csv_export(payroll, run, "register")["Bilal Khan"]

    assert [row[title] for title in ("Basic", "Allowances", "Deductions", "Net pay")] == [
        "3000",
        "400",
        "150.5",
        "3249.5",
    ]


def test_gratuity_sheet_has_service_and_totals(organisation, payroll):
    create_paid_user(organisation, 30000, name="Layla Haddad", opening_gratuity=1000)

    row = read_csv_export(payroll, payroll.calculate(), "gratuity")["Layla Haddad"]

    assert [row[title] for title in ("Years of service", "This month", "To date")] == ["2", "1750", "2750"]


def test_transfer_list_has_everyone_with_net_pay(organisation, payroll):
    create_paid_user(organisation, 3000, name="Bilal Khan")
    create_paid_user(organisation, 2000, name="Joy Mensah", iban="")

    rows = read_csv_export(payroll, payroll.post(), "bank-transfers").values()

    assert [(row["IBAN"], row["Amount"]) for row in rows] == [("AE070331234567890123456", "3000"), ("", "2000")]


def test_transfer_list_of_a_draft_is_refused(payroll):
    assert download_export(payroll, payroll.calculate(), "bank-transfers").json()["code"] == "not_posted"


def test_name_that_looks_like_a_formula_stays_text(organisation, payroll):
    create_paid_user(organisation, name="=1+1")

    sheet = load_workbook(io.BytesIO(download_export(payroll, payroll.calculate(), "register").content)).active

    assert [cell.data_type for cell in sheet["B"] if cell.value == "=1+1"] == ["s"]


def test_document_shows_the_amounts_and_escapes_text(organisation, payroll):
    user = create_paid_user(organisation, 3000, name="Bilal <b>Khan</b>")
    payroll.send_item(payroll.calculate(), user, 500, description="<i>Advance</i>")
    payslip = payroll.find_payslip(payroll.post(), user)

    html = create_client(user).get(f"/payslips/{payslip['id']}/document").json()["html"]

    assert all(text in html for text in ("AED 2,500.00", "&lt;b&gt;Khan", "&lt;i&gt;Advance"))

from datetime import UTC, date, datetime

import pytest
from django.db import DatabaseError, connection

from crewfold.finance.models import JournalLine, LedgerEntry
from crewfold.leave.tests.factories import create_approved_leave
from crewfold.notifications.models import Notice
from crewfold.overtime.tests.factories import create_approved_overtime
from crewfold.payroll.models import PayrollItem, PayrollRun, Payslip, PayslipLine
from crewfold.payroll.tasks import announce_posted_runs
from crewfold.payroll.tests.factories import change_employee, create_paid_user, set_basic
from tests.api import create_client

INPUT_CHANGES = {
    "raise": lambda user, hr: set_basic(user, 31000, "2027-03"),
    "overtime": lambda user, hr: create_approved_overtime(user, hr, "2027-03-01", compensation="cash"),
    "unpaid leave": lambda user, hr: create_approved_leave(user, hr, "2027-03-08", type="unpaid"),
    "joiner": lambda user, hr: create_paid_user(user.organisation),
    "exit": lambda user, hr: change_employee(user, exit_date=date(2027, 2, 28)),
    "bank account": lambda user, hr: change_employee(user, iban=""),
}


@pytest.fixture
def posted_run(organisation, payroll):
    run = payroll.calculate()
    payroll.send_item(run, create_paid_user(organisation), 500)
    return payroll.post()


def get_posted_net_debits():
    lines = JournalLine.objects.filter(entry__status="posted")
    return {line.account.system_key: line.debit - line.credit for line in lines}


def test_posting_posts_both_journals(organisation, hr, payroll):
    user = create_paid_user(organisation, 27000)
    create_approved_leave(user, hr, "2027-03-08", type="unpaid")
    payroll.send_item(payroll.calculate(), user, 500)

    run = payroll.post()

    assert run["status"] == "posted"
    assert get_posted_net_debits() == {
        "salary_expense": 26000,
        "salaries_payable": -25500,
        "payroll_deductions": -500,
        "gratuity_expense": 1575,
        "gratuity_provision": -1575,
    }


def test_salary_journal_holds_only_the_recovered_part_of_a_deduction(organisation, payroll):
    payroll.send_item(payroll.calculate(), create_paid_user(organisation, 3600), 4000)

    payroll.post()

    assert get_posted_net_debits()["payroll_deductions"] == -3600


@pytest.mark.parametrize("change", INPUT_CHANGES)
def test_posting_after_an_input_changed_is_a_conflict(organisation, hr, payroll, change):
    user = create_paid_user(organisation)
    run = payroll.calculate()
    INPUT_CHANGES[change](user, hr)

    response = payroll.send_post(run)

    assert (response.status_code, response.json()["code"]) == (409, "inputs_changed")
    assert list(LedgerEntry.objects.values_list("status", flat=True)) == ["draft"]


def test_passing_days_and_changes_to_later_months_do_not_block_posting(organisation, hr, payroll, clock):
    user = create_paid_user(organisation)
    run = payroll.calculate()
    clock.move_to(datetime(2027, 4, 5, tzinfo=UTC))
    set_basic(user, 40000, "2027-04")
    change_employee(user, exit_date=date(2027, 4, 30))

    assert payroll.send_post(run).status_code == 200


def test_posting_a_revision_that_was_recalculated_is_a_conflict(organisation, payroll):
    user, run = create_paid_user(organisation), payroll.calculate()
    payroll.send_item(run, user, 500)

    assert payroll.send_post(run, revision=run["revision"]).json()["code"] == "run_recalculated"


def test_posted_overtime_cannot_be_cancelled(organisation, hr, payroll):
    request_id = create_approved_overtime(create_paid_user(organisation), hr, "2027-03-01", compensation="cash")

    payroll.post()

    assert create_client(hr).post(f"/overtime/{request_id}/cancel").json()["code"] == "overtime_paid"


def test_posted_payslip_keeps_its_inputs_after_a_raise_and_a_rename(organisation, payroll):
    user = create_paid_user(organisation)
    run = payroll.post()
    payslip = payroll.find_payslip(run, user)

    set_basic(user, 50000, "2027-03")
    change_employee(user, name="Another Name", iban="")

    assert payroll.find_payslip(run, user) == payslip


def test_api_refuses_every_change_to_a_posted_run(hr, payroll, posted_run):
    responses = [
        payroll.send_calculate(),
        payroll.send_post(posted_run),
        payroll.send_item(posted_run, hr, 10),
        payroll.client.delete(f"/payroll/items/{PayrollItem.objects.get().id}"),
    ]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {(409, "already_posted")}


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE payroll_payrollrun SET status = 'draft', salary_journal_id = NULL",
        "UPDATE payroll_payrollrun SET net = 1",
        "DELETE FROM payroll_payrollrun",
        "UPDATE payroll_payslip SET iban = ''",
        "DELETE FROM payroll_payslip",
        "UPDATE payroll_payslipline SET amount = 1",
        "DELETE FROM payroll_payslipline",
        "UPDATE payroll_payrollitem SET amount = 1",
        "DELETE FROM payroll_payrollitem",
    ],
)
def test_raw_sql_cannot_change_a_posted_run(posted_run, statement):
    with pytest.raises(DatabaseError, match=r"pgtrigger|posted payroll run"), connection.cursor() as cursor:
        cursor.execute(statement)


@pytest.mark.parametrize("model", [Payslip, PayslipLine, PayrollItem])
def test_database_refuses_a_new_row_in_a_posted_run(organisation, posted_run, model):
    row = model.objects.first()
    row.id, row.employee_id = None, create_paid_user(organisation).employee_id

    with pytest.raises(DatabaseError, match="posted payroll run"):
        row.save(force_insert=True)


def test_posting_notifies_each_employee_of_their_own_payslip(organisation, payroll, django_capture_on_commit_callbacks):
    user = create_paid_user(organisation)

    with django_capture_on_commit_callbacks(execute=True):
        run = payroll.post()

    notice = Notice.objects.get(user=user)
    assert (notice.title, notice.body) == ("Your payslip for March 2027 is ready", "")
    assert str(notice.target_id) == payroll.find_payslip(run, user)["id"]


def test_periodic_task_sends_a_missed_announcement_once(hr, posted_run):
    announce_posted_runs()
    announce_posted_runs()

    assert Notice.objects.filter(user=hr).count() == 1


def test_month_without_employees_can_be_posted(payroll):
    payroll.post("2020-01")

    assert PayrollRun.objects.get().payslip_count == 0

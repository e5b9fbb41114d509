from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from crewfold.attendance.models import AttendanceEvent
from crewfold.audit.models import AuditEntry
from crewfold.leave.tests.factories import create_approved_leave
from crewfold.overtime.tests.factories import create_approved_overtime
from crewfold.payroll.tests.factories import change_employee, create_paid_user, list_lines, set_basic


def record_check_in(user, day):
    AttendanceEvent.objects.create(
        organisation=user.organisation,
        employee=user.employee,
        type="in",
        status="accepted",
        at=user.organisation.get_day_start(day),
        shift_date=day,
    )


def count_queries(send_request):
    with CaptureQueriesContext(connection) as queries:
        assert send_request().status_code < 300
    return len(queries)


def test_recalculating_gives_the_same_run_and_payslips(organisation, payroll):
    create_paid_user(organisation)
    first = payroll.send_calculate()
    payslips = payroll.list_payslips(first.json())

    second = payroll.send_calculate()

    assert (first.status_code, second.status_code) == (201, 200)
    assert (second.json(), payroll.list_payslips(second.json())) == (first.json(), payslips)


def test_recalculating_removes_the_payslip_of_someone_no_longer_employed(organisation, payroll):
    user = create_paid_user(organisation)
    payroll.calculate()
    change_employee(user, exit_date=date(2027, 2, 28))

    assert payroll.calculate_payslip(user) is None


@pytest.mark.parametrize(("hour", "expected_status"), [(19, 422), (20, 201)])
def test_month_can_be_run_once_it_starts_in_the_organisations_timezone(payroll, clock, hour, expected_status):
    clock.move_to(datetime(2027, 3, 31, hour, tzinfo=UTC))

    assert payroll.send_calculate("2027-04").status_code == expected_status


@pytest.mark.parametrize("month", ["2027-13", "March", "2027-03-01", None])
def test_malformed_month_is_a_bad_request(payroll, month):
    assert payroll.send_calculate(month).status_code == 400


def test_run_names_an_earlier_month_that_is_still_a_draft(payroll):
    payroll.calculate("2027-02")

    assert payroll.calculate("2027-03")["earlierDraftMonth"] == "2027-02"


def test_items_survive_recalculation(organisation, payroll):
    user = create_paid_user(organisation, 3000)
    run = payroll.calculate()
    payroll.send_item(run, user, 500)
    payroll.send_item(run, user, 200, "adjustment", description="Site bonus")
    set_basic(user, 4000, "2027-03")

    payslip = payroll.calculate_payslip(user)

    assert list_lines(payslip, "deductions") == [("Salary advance", -500)]
    assert list_lines(payslip, "adjustments") == [("Site bonus", 200)]
    assert payslip["net"] == 3700


def test_repeating_an_item_request_adds_it_once(organisation, payroll):
    user, run, item_id = create_paid_user(organisation, 3000), payroll.calculate(), str(uuid4())

    for _ in range(2):
        payroll.send_item(run, user, 500, id=item_id)

    assert payroll.find_payslip(run, user)["net"] == 2500


def test_deleting_an_item_restores_the_payslip(organisation, payroll):
    user, run = create_paid_user(organisation, 3000), payroll.calculate()
    payroll.send_item(run, user, 500)

    payroll.client.delete(f"/payroll/items/{payroll.find_payslip(run, user)['lines'][-1]['itemId']}")

    assert payroll.find_payslip(run, user)["net"] == 3000


def test_item_is_audited_as_pay(organisation, payroll):
    payroll.send_item(payroll.calculate(), create_paid_user(organisation), 500)

    entry = AuditEntry.objects.get(action="Added deduction")
    assert (entry.category, entry.after["amount"]) == ("pay", 500)


@pytest.mark.parametrize(("kind", "amount"), [("deduction", -5), ("deduction", 0.004), ("adjustment", 0)])
def test_item_without_a_valid_amount_is_refused(organisation, payroll, kind, amount):
    response = payroll.send_item(payroll.calculate(), create_paid_user(organisation), amount, kind)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["amount"])


def test_item_for_a_candidate_is_refused(organisation, payroll):
    candidate = create_paid_user(organisation, status="candidate")

    assert payroll.send_item(payroll.calculate(), candidate, 100, "adjustment").status_code == 422


@pytest.mark.parametrize(
    ("values", "expected_reasons"),
    [
        ({}, []),
        ({"join_date": date(2027, 3, 1)}, ["joiner"]),
        ({"exit_date": date(2027, 3, 31)}, ["leaver"]),
        ({"iban": ""}, ["no_bank_account"]),
        ({"basic": 0}, ["no_pay_rate"]),
    ],
)
def test_payslip_lists_its_review_reasons(organisation, payroll, values, expected_reasons):
    assert payroll.calculate_payslip(create_paid_user(organisation, **values))["reviewReasons"] == expected_reasons


@pytest.mark.parametrize(("basic", "expected_reasons"), [(1200, []), (1201, ["net_change"]), (799, ["net_change"])])
def test_net_change_over_20_percent_is_for_review(organisation, payroll, basic, expected_reasons):
    user = create_paid_user(organisation, 1000)
    payroll.post("2027-02")
    set_basic(user, basic, "2027-03")

    assert payroll.calculate_payslip(user)["reviewReasons"] == expected_reasons


def test_review_list_holds_only_the_payslips_to_review(organisation, hr, payroll):
    set_basic(hr, 9000, "2025-03")
    create_paid_user(organisation)
    run = payroll.calculate()

    rows = payroll.list_payslips(run, needsReview="true")

    assert ([row["employeeId"] for row in rows], run["reviewCount"]) == ([str(hr.employee_id)], 1)


def test_absence_is_shown_and_not_deducted(organisation, hr, payroll, clock):
    clock.move_to(datetime(2027, 3, 9, 5, tzinfo=UTC))
    user = create_paid_user(organisation, 3000)
    for day in (2, 3, 6):
        record_check_in(user, date(2027, 3, day))
    create_approved_leave(user, hr, "2027-03-05", type="unpaid")

    payslip = payroll.calculate_payslip(user)

    assert (payslip["absentDays"], payslip["reviewReasons"]) == ([4, 8], ["absence"])
    assert list_lines(payslip, "deductions") == [("Unpaid leave, 1 day", -111.11)]


def test_query_count_does_not_grow_with_employees(organisation, hr, payroll):
    def add_employees(count):
        for _ in range(count):
            user = create_paid_user(organisation, join_date=date(2027, 1, 4))
            create_approved_overtime(user, hr, "2027-02-10", compensation="cash")
            create_approved_leave(user, hr, "2027-01-11", type="unpaid")

    payroll.post("2027-01")
    add_employees(1)
    payroll.calculate()
    add_employees(1)
    small_count = count_queries(payroll.send_calculate)
    add_employees(8)

    assert count_queries(payroll.send_calculate) == small_count


@pytest.mark.parametrize("list_name", ["payslips", "gratuity"])
def test_run_list_takes_at_most_4_queries(organisation, payroll, list_name, django_assert_max_num_queries):
    for _ in range(5):
        create_paid_user(organisation)
    run, client = payroll.calculate(), payroll.client

    with django_assert_max_num_queries(4):
        assert len(client.get(f"/payroll/runs/{run['id']}/{list_name}").json()["results"]) == 6

from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from crewfold.leave.models import LeaveGrant, LeaveMovement, LeaveType
from crewfold.leave.services.allocation import allocate_yearly_leave, is_allocation_due, set_opening_balances
from crewfold.leave.tasks import allocate_due_leave
from crewfold.leave.tests.factories import create_approved_leave, create_pending_leave, fetch_balance, grant_days
from crewfold.people.models import Employee, EmployeeStatus
from tests.api import create_client, run_concurrently
from tests.factories import EmployeeFactory, UserFactory

NEW_YEAR_IN_DUBAI = datetime(2027, 12, 31, 20, 1, tzinfo=UTC)


def configure_type(organisation, code="annual", **values):
    LeaveType.objects.filter(organisation=organisation, code=code).update(**values)
    allocate_due_leave()


def import_opening_balance(hr, user, days):
    return set_opening_balances(actor=hr, days_by_employee={user.employee_id: Decimal(days)})


def test_types_without_yearly_days_grant_nothing(worker):
    allocate_due_leave()

    assert (LeaveGrant.objects.count(), LeaveMovement.objects.count()) == (0, 0)


def test_repeated_allocation_grants_once(worker, organisation):
    configure_type(organisation, yearly_days=30)

    assert allocate_yearly_leave(organisation=organisation, actor=None) == 0
    assert fetch_balance(worker)["days"] == 30


def test_nothing_is_due_after_an_allocation(worker, organisation):
    configure_type(organisation, yearly_days=30)

    assert not is_allocation_due(organisation)


@pytest.mark.django_db(transaction=True)
def test_concurrent_allocations_grant_once(worker, organisation):
    LeaveType.objects.filter(code="annual").update(yearly_days=30)

    run_concurrently(allocate_due_leave, allocate_due_leave)

    assert fetch_balance(worker)["days"] == 30


def test_person_added_mid_year_gets_a_prorated_grant(organisation):
    configure_type(organisation, yearly_days=30)
    joiner = UserFactory(organisation=organisation, employee__join_date=date(2027, 3, 1))

    allocate_due_leave()

    assert fetch_balance(joiner)["days"] == 25


def test_corrected_join_date_posts_the_difference(worker, organisation):
    configure_type(organisation, yearly_days=30)
    worker.employee.join_date = date(2027, 3, 1)
    worker.employee.save()

    allocate_due_leave()

    assert fetch_balance(worker)["days"] == 25


def test_candidates_leavers_and_next_years_joiners_get_no_grant(organisation):
    EmployeeFactory(organisation=organisation, status=EmployeeStatus.CANDIDATE)
    EmployeeFactory(organisation=organisation, status=EmployeeStatus.EXITED, exit_date=date(2027, 1, 31))
    EmployeeFactory(organisation=organisation, join_date=date(2028, 1, 1))

    configure_type(organisation, yearly_days=30)

    assert not LeaveMovement.objects.exists()


@pytest.mark.parametrize("yearly_days", [0, 22, 35])
def test_changed_yearly_days_post_only_the_difference(worker, organisation, yearly_days):
    configure_type(organisation, yearly_days=30)

    configure_type(organisation, yearly_days=yearly_days)

    assert fetch_balance(worker)["days"] == yearly_days


def test_new_year_carries_every_day_without_a_cap(worker, organisation, clock):
    configure_type(organisation, yearly_days=30)
    clock.move_to(NEW_YEAR_IN_DUBAI)

    allocate_due_leave()

    assert fetch_balance(worker)["days"] == 60


def test_cap_removes_the_excess_once_before_the_new_grant(worker, organisation, clock):
    configure_type(organisation, yearly_days=30, carry_forward_cap=5)
    clock.move_to(NEW_YEAR_IN_DUBAI)

    for _ in range(2):
        allocate_yearly_leave(organisation=organisation, actor=None)

    assert fetch_balance(worker)["days"] == 35


def add_employee(hr, join_date):
    body = {"name": "Omar Saleh", "department": "Civil", "joinDate": join_date, "monthlyBasic": 3000}
    return Employee.objects.get(id=create_client(hr).post("/employees", body).json()["id"])


@pytest.mark.parametrize(
    ("join_date", "expected_days"), [("2025-01-01", [30]), ("2027-07-02", [15]), ("2028-02-01", [])]
)
def test_new_employee_gets_the_grant_that_a_full_allocation_would_give(hr, organisation, join_date, expected_days):
    configure_type(organisation, yearly_days=30)

    employee = add_employee(hr, join_date)

    assert [movement.days for movement in employee.leave_movements.all()] == expected_days
    assert not is_allocation_due(organisation)


def test_cap_spares_an_employee_added_before_the_new_year_is_allocated(hr, organisation, clock):
    configure_type(organisation, yearly_days=30, carry_forward_cap=0)
    clock.move_to(NEW_YEAR_IN_DUBAI)
    employee = add_employee(hr, "2028-01-01")

    allocate_due_leave()

    assert [movement.days for movement in employee.leave_movements.all()] == [30]


def test_cap_set_mid_year_waits_for_the_new_year(worker, organisation):
    grant_days(worker, 20)

    configure_type(organisation, carry_forward_cap=5)

    assert fetch_balance(worker)["days"] == 20


def test_cap_keeps_the_days_that_pending_requests_reserve(worker, organisation, clock):
    grant_days(worker, 20)
    configure_type(organisation, carry_forward_cap=0)
    create_pending_leave(worker, "2028-01-03", "2028-01-05")
    clock.move_to(NEW_YEAR_IN_DUBAI)

    allocate_due_leave()

    assert fetch_balance(worker)["days"] == 3


def test_cap_never_removes_compensatory_days(worker, organisation, clock):
    grant_days(worker, 4, "compensatory")
    configure_type(organisation, "compensatory", carry_forward_cap=0)
    clock.move_to(NEW_YEAR_IN_DUBAI)

    allocate_due_leave()

    assert fetch_balance(worker, "compensatory")["days"] == 4


def test_opening_balance_replaces_the_years_grant(worker, hr, organisation):
    configure_type(organisation, yearly_days=30)

    import_opening_balance(hr, worker, 12)

    assert fetch_balance(worker)["days"] == 12


@pytest.mark.parametrize("opening_days", [0, 12])
def test_opening_balance_prevents_the_years_grant(worker, hr, organisation, opening_days):
    import_opening_balance(hr, worker, opening_days)

    configure_type(organisation, yearly_days=30)

    assert fetch_balance(worker)["days"] == opening_days


def test_repeated_import_keeps_leave_taken_since(worker, hr):
    import_opening_balance(hr, worker, 12)
    create_approved_leave(worker, hr)

    import_opening_balance(hr, worker, 12)

    assert fetch_balance(worker)["days"] == 11


def test_join_date_postponed_into_next_year_withdraws_the_grant(worker, organisation):
    configure_type(organisation, yearly_days=30)

    Employee.objects.filter(id=worker.employee_id).update(join_date=date(2028, 2, 1))
    allocate_due_leave()

    assert fetch_balance(worker)["days"] == 0

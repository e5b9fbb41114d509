from crewfold.leave.tests.factories import create_pending_leave, grant_days
from crewfold.organisations.models import Role
from tests.api import create_client
from tests.factories import UserFactory


def fetch_home(user):
    return create_client(user).get("/home").json()


def test_approval_count_leaves_out_the_managers_own_request(worker, manager):
    create_pending_leave(worker, type="unpaid")
    create_pending_leave(manager, type="unpaid")

    assert fetch_home(manager)["approvals"]["count"] == 1


def test_employee_gets_no_approvals(worker):
    assert fetch_home(worker)["approvals"] is None


def test_home_shows_the_annual_leave_balance(worker):
    grant_days(worker, "12.5")

    assert fetch_home(worker)["figures"]["annualLeaveDays"] == 12.5


def test_disabled_modules_contribute_nothing(worker, organisation):
    organisation.enabled_modules = []
    organisation.save()

    home = fetch_home(worker)

    assert (home["attendance"], home["figures"]["annualLeaveDays"]) == (None, None)


def test_home_takes_at_most_12_queries_with_every_role(organisation, django_assert_max_num_queries):
    for user in UserFactory.create_batch(15, organisation=organisation):
        create_pending_leave(user, type="unpaid")
    client = create_client(UserFactory(organisation=organisation, roles=Role.values))

    with django_assert_max_num_queries(12):
        assert client.get("/home").status_code == 200

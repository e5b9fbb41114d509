"""The week changes from Monday to Saturday to Monday to Friday. Each request runs from a Monday to a Saturday."""

import pytest

from crewfold.leave.tests.factories import create_approved_leave, fetch_balance, grant_days
from tests.api import create_client

FIVE_DAY_WEEK = {"workingDays": [1, 2, 3, 4, 5]}


@pytest.fixture(autouse=True)
def twenty_day_balance(worker):
    grant_days(worker, 20)


@pytest.fixture(params=["organisation", "employee"])
def shorten_week(request, admin, hr, worker):
    def send_change():
        is_own_week = request.param == "employee"
        actor, path = (hr, f"/employees/{worker.employee_id}") if is_own_week else (admin, "/organisation")
        assert create_client(actor).patch(path, FIVE_DAY_WEEK).status_code == 200

    return send_change


def test_new_week_recounts_leave_that_has_not_started(worker, manager, shorten_week):
    create_approved_leave(worker, manager, "2027-03-08", "2027-03-13")

    shorten_week()

    assert fetch_balance(worker)["days"] == 15


def test_holiday_recounts_past_leave_by_the_week_in_which_it_was_taken(worker, manager, hr, shorten_week):
    create_approved_leave(worker, manager, "2027-02-08", "2027-02-13")
    shorten_week()

    create_client(hr).post("/holidays", {"date": "2027-02-09", "name": "Rain day"})

    assert fetch_balance(worker)["days"] == 15

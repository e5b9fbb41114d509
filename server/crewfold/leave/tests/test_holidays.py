import pytest

from crewfold.leave.tests.factories import create_approved_leave, create_pending_leave, fetch_balance, grant_days
from tests.api import create_client


@pytest.fixture(autouse=True)
def twenty_day_balance(worker):
    grant_days(worker, 20)


@pytest.fixture
def approved_path(worker, manager):
    return f"/leave/{create_approved_leave(worker, manager, '2027-05-10', '2027-05-22')}"


def add_holidays(hr, *dates):
    client = create_client(hr)
    return [client.post("/holidays", {"date": day, "name": "Eid al-Adha"}).json()["id"] for day in dates]


def test_new_holidays_recount_approved_leave(worker, hr, approved_path):
    add_holidays(hr, "2027-05-17", "2027-05-18", "2027-05-19")

    assert create_client(worker).get(approved_path).json()["days"] == 9
    assert fetch_balance(worker)["days"] == 11


def test_cancelling_recounted_leave_restores_the_original_balance(worker, hr, approved_path):
    add_holidays(hr, "2027-05-17", "2027-05-18", "2027-05-19")

    create_client(worker).post(f"{approved_path}/cancel")

    assert fetch_balance(worker)["days"] == 20


def test_new_holiday_recounts_the_reserved_days(worker, hr):
    create_pending_leave(worker, "2027-05-17", "2027-05-19")

    add_holidays(hr, "2027-05-18")

    balance = fetch_balance(worker)
    assert (balance["days"], balance["pendingDays"]) == (20, 2)


def test_removed_holiday_is_deducted_again(worker, hr, approved_path):
    [holiday_id] = add_holidays(hr, "2027-05-17")

    create_client(hr).delete(f"/holidays/{holiday_id}")

    assert fetch_balance(worker)["days"] == 8


def test_moved_holiday_recounts_its_previous_date(worker, hr, approved_path):
    [holiday_id] = add_holidays(hr, "2027-05-17")

    create_client(hr).patch(f"/holidays/{holiday_id}", {"date": "2027-06-01"})

    assert fetch_balance(worker)["days"] == 8


def test_another_organisations_holiday_changes_nothing(worker, outsider, approved_path):
    add_holidays(outsider, "2027-05-17")

    assert fetch_balance(worker)["days"] == 8


def test_second_holiday_on_a_date_is_refused(hr):
    add_holidays(hr, "2027-05-17")

    response = create_client(hr).post("/holidays", {"date": "2027-05-17", "name": "Eid"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["date"])


def test_calendar_has_the_employees_own_week_and_the_holidays(worker, hr):
    worker.employee.working_days = [6, 7]
    worker.employee.save()
    add_holidays(hr, "2027-05-17")

    calendar = create_client(worker).get("/leave/calendar").json()

    assert (calendar["workingDays"], [holiday["date"] for holiday in calendar["holidays"]]) == ([6, 7], ["2027-05-17"])

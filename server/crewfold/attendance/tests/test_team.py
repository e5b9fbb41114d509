import csv

import pytest

from crewfold.attendance.tests.factories import (
    create_geofence,
    fetch_month_day,
    get_dubai_time,
    record_shift,
    send_event,
)
from crewfold.leave.tests.factories import create_approved_leave
from crewfold.organisations.models import Holiday
from crewfold.people.models import Employee
from tests.api import create_client, list_all
from tests.factories import EmployeeFactory, UserFactory


@pytest.fixture
def team(organisation, manager, clock):
    """One report in each state on Tuesday 2 March at 08:00, named after that state."""
    create_geofence(organisation)
    names = ["present", "night shift", "missing_check_out", "on_leave", "not_in", "day_off"]
    users = {
        name: UserFactory(organisation=organisation, employee__name=name, employee__manager=manager.employee)
        for name in names
    }
    Employee.objects.filter(name="day_off").update(working_days=[7])
    create_approved_leave(users["on_leave"], manager, "2027-03-02", type="unpaid")
    send_event(users["missing_check_out"])
    clock.move_to(get_dubai_time("2027-03-01 22:00"))
    send_event(users["night shift"])
    clock.move_to(get_dubai_time("2027-03-02 08:00"))
    send_event(users["present"])
    return users


def fetch_states(user, **params):
    return {row["name"]: row["state"] for row in list_all(create_client(user), "/attendance/team", **params)}


def test_team_view_gives_each_report_their_state(team, manager):
    assert fetch_states(manager) == {name: name for name in team} | {"night shift": "present"}


def test_team_view_filters_by_state(team, manager):
    assert list(fetch_states(manager, state="on_leave")) == ["on_leave"]


def test_counts_agree_with_the_list(team, manager):
    counts = create_client(manager).get("/attendance/team/counts").json()

    assert counts == {"present": 2, "missingCheckOut": 1, "onLeave": 1, "notIn": 1, "dayOff": 1}


def test_month_agrees_with_the_team_view_on_a_past_date(team, manager, clock):
    clock.move_to(get_dubai_time("2027-03-04 08:00"))
    client = create_client(manager)

    months = [
        client.get("/attendance/month", {"month": "2027-03", "employeeId": user.employee_id}).json()
        for user in team.values()
    ]

    assert {month["employeeName"]: month["days"][1]["state"] for month in months} == fetch_states(
        manager, date="2027-03-02"
    )


def test_holiday_is_a_day_off(worker, manager, organisation):
    Holiday.objects.create(organisation=organisation, date="2027-03-01", name="Eid")

    assert fetch_states(manager) == {worker.employee.name: "day_off"}


def test_hr_sees_everyone_in_the_organisation(worker, manager, hr, outsider):
    assert set(fetch_states(hr)) == {user.employee.name for user in (worker, manager, hr)}


def test_employee_cannot_read_a_colleagues_month(worker, manager):
    params = {"month": "2027-03", "employeeId": manager.employee_id}

    assert create_client(worker).get("/attendance/month", params).status_code == 404


def test_export_has_each_reports_hours_by_date(worker, manager):
    record_shift(manager, worker, check_out="16:30")

    response = create_client(manager).get("/attendance/export", {"month": "2027-02", "format": "csv"})

    (row,) = csv.DictReader(response.getvalue().decode("utf-8-sig").splitlines())
    assert (row["Hours"], row["26 Fri"], row["27 Sat"], row["28 Sun"]) == ("9.5", "9.5", "Not in", "")


def test_export_covers_every_batch_of_employees(organisation, worker, manager, monkeypatch):
    monkeypatch.setattr("crewfold.attendance.selectors.months.EMPLOYEE_BATCH_SIZE", 1)
    teammate = UserFactory(organisation=organisation, employee__manager=manager.employee)
    record_shift(manager, worker, check_out="15:00")
    record_shift(manager, teammate, check_out="16:00")

    response = create_client(manager).get("/attendance/export", {"month": "2027-02", "format": "csv"})

    assert [row["Hours"] for row in csv.DictReader(response.getvalue().decode().splitlines())] == ["8", "9"]


def test_month_keeps_its_first_shift_after_a_change_of_timezone(organisation, worker, manager):
    record_shift(manager, worker, date="2027-02-01", check_in="00:30", check_out="08:30")
    organisation.timezone = "Pacific/Pago_Pago"
    organisation.save()

    assert fetch_month_day(worker, "2027-02-01")["state"] == "present"


def test_team_view_searches_like_the_directory(worker, manager):
    assert list(fetch_states(manager, search=worker.employee.employee_number)) == [worker.employee.name]


def test_home_counts_the_reports_that_the_team_view_shows_as_present(team, manager):
    figures = create_client(manager).get("/home").json()["figures"]

    assert (figures["teamCheckedInCount"], figures["teamSize"]) == (2, 6)


def test_team_view_for_500_reports_takes_at_most_6_queries(organisation, manager, django_assert_max_num_queries):
    Employee.objects.bulk_create(EmployeeFactory.build_batch(500, organisation=organisation, manager=manager.employee))
    client = create_client(manager)

    with django_assert_max_num_queries(6):
        assert client.get("/attendance/team").status_code == 200

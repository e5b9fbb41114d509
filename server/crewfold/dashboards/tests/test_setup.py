from crewfold.leave.models import LeaveType
from tests.api import create_client
from tests.factories import EmployeeFactory


def get_steps(user):
    figures = create_client(user).get("/home").json()["figures"]
    return [figures[name] for name in ("hasSite", "hasHolidays", "hasColleagues", "hasYearlyLeave")]


def test_new_organisation_has_every_step_open(hr, outsider):
    assert get_steps(hr) == [False, False, False, False]


def test_each_step_completes_with_its_first_record(hr, organisation):
    client = create_client(hr)
    client.post("/geofences", {"name": "Marina", "lat": 25, "lng": 55, "radiusM": 200})
    client.post("/holidays", {"date": "2027-12-02", "name": "National Day"})
    EmployeeFactory(organisation=organisation)
    LeaveType.objects.filter(code="annual").update(yearly_days=30)

    assert get_steps(hr) == [True, True, True, True]


def test_disabled_module_has_no_step(hr, organisation):
    organisation.enabled_modules = ["hr"]
    organisation.save()

    assert get_steps(hr) == [None, False, False, False]


def test_attendance_alone_asks_for_holidays(hr, organisation):
    organisation.enabled_modules = ["attendance"]
    organisation.save()

    assert get_steps(hr) == [False, False, None, None]


def test_only_hr_sees_the_steps(worker):
    assert get_steps(worker) == [None, None, None, None]

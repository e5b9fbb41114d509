import pytest

from crewfold.leave.models import LeaveType
from crewfold.leave.tests.factories import fetch_balance, request_leave
from tests.api import create_client


def get_type_path(user, code="annual"):
    return f"/leave/types/{LeaveType.objects.get(organisation=user.organisation, code=code).id}"


def test_setting_yearly_days_grants_them_at_once(worker, hr):
    create_client(hr).patch(get_type_path(hr), {"yearlyDays": 30})

    assert fetch_balance(worker)["days"] == 30


def test_new_type_can_be_requested(worker, hr):
    code = create_client(hr).post("/leave/types", {"name": "إجازة حج", "yearlyDays": 10}).json()["code"]

    assert request_leave(worker, type=code).json()["typeName"] == "إجازة حج"


def test_cap_can_be_removed(hr):
    client = create_client(hr)
    client.patch(get_type_path(hr), {"carryForwardCap": 5})

    assert client.patch(get_type_path(hr), {"carryForwardCap": None}).json()["carryForwardCap"] is None


@pytest.mark.parametrize(
    ("code", "changes", "expected_field"),
    [
        ("annual", {"name": "SICK"}, "name"),
        ("annual", {"yearlyDays": -1}, "yearlyDays"),
        ("annual", {"carryForwardCap": 1000}, "carryForwardCap"),
        ("unpaid", {"yearlyDays": 5}, "yearlyDays"),
        ("compensatory", {"carryForwardCap": 5}, "yearlyDays"),
    ],
)
def test_invalid_change_names_its_field(hr, code, changes, expected_field):
    response = create_client(hr).patch(get_type_path(hr, code), changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


def test_another_organisation_cannot_change_the_type(hr, outsider):
    assert create_client(outsider).patch(get_type_path(hr), {"yearlyDays": 30}).status_code == 404

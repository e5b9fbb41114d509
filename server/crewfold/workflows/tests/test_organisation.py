from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from crewfold.leave.models import LeaveType
from crewfold.organisations.models import Organisation
from tests.api import create_client
from tests.factories import PASSWORD, PayRateFactory

OPTIONS = {"code": "AlNoor", "name": "Al Noor", "currency": "AED", "timezone": "Asia/Dubai", "admin_username": "Noor"}


@pytest.fixture
def run_command(db, monkeypatch):
    def create_organisation(password=PASSWORD, **options):
        monkeypatch.setenv("ADMIN_PASSWORD", password)
        call_command("create_organisation", **{**OPTIONS, **options}, stdout=StringIO())

    return create_organisation


def test_first_user_signs_in_as_hr_and_admin(run_command):
    run_command()

    client = create_client()
    tokens = client.post("/auth/login", {"organisationCode": "alnoor", "username": "noor", "password": PASSWORD}).json()
    me = client.get("/me", headers={"Authorization": f"Bearer {tokens['access']}"}).json()
    assert (me["roles"], me["mustChangePassword"], me["joinDate"]) == (["employee", "hr", "admin"], False, "2027-03-01")


def test_new_organisation_has_the_default_settings(run_command):
    run_command()

    organisation = Organisation.objects.get()
    assert organisation.working_days == [1, 2, 3, 4, 5]
    assert " ".join(organisation.enabled_modules) == "hr attendance timesheets payroll letters crm projects finance"
    assert set(LeaveType.objects.values_list("code", flat=True)) == {"annual", "sick", "unpaid", "compensatory"}


def test_code_in_use_is_refused(run_command):
    run_command()

    with pytest.raises(CommandError, match="in use"):
        run_command(code="ALNOOR")


@pytest.mark.parametrize(
    "options", [{"currency": "XYZ"}, {"timezone": "Dubai"}, {"code": "al noor"}, {"password": "12345678"}]
)
def test_invalid_option_creates_nothing(run_command, options):
    with pytest.raises(CommandError, match=next(iter(options))):
        run_command(**options)

    assert not Organisation.objects.exists()


def test_settings_store_weekdays_and_modules_in_order_without_repeats(admin):
    changes = {"workingDays": [7, 1, 1], "enabledModules": ["crm", "hr", "crm"]}

    organisation = create_client(admin).patch("/organisation", changes).json()

    assert (organisation["workingDays"], organisation["enabledModules"]) == ([1, 7], ["hr", "crm"])


@pytest.mark.parametrize(
    "changes",
    [{"workingDays": []}, {"workingDays": [8]}, {"timezone": "localtime"}, {"currency": "XYZ"}, {"maxShiftHours": 1}],
)
def test_setting_out_of_range_is_refused(admin, changes):
    assert create_client(admin).patch("/organisation", changes).status_code == 422


def test_code_cannot_change(admin, organisation):
    assert create_client(admin).patch("/organisation", {"code": "other"}).json()["code"] == organisation.code


def test_currency_changes_while_only_another_organisation_has_money(admin, outsider):
    PayRateFactory(employee=outsider.employee)

    assert create_client(admin).patch("/organisation", {"currency": "KWD"}).json()["currency"] == "KWD"


def test_currency_is_fixed_once_money_is_recorded(admin):
    PayRateFactory(employee=admin.employee)
    client = create_client(admin)

    assert client.patch("/organisation", {"currency": "KWD"}).json()["code"] == "currency_fixed"
    assert client.get("/organisation/options").json()["isCurrencyFixed"]


def test_options_name_timezones_and_currencies(admin):
    options = create_client(admin).get("/organisation/options").json()

    assert {"id": "America/New_York", "name": "America/New York"} in options["timezones"]
    assert {"id": "KWD", "name": "KWD · Kuwaiti Dinar"} in options["currencies"]

from datetime import UTC, datetime

import pytest

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from tests.api import create_client, list_all
from tests.factories import UserFactory


def record_entry(actor, action, category=AuditCategory.PEOPLE):
    record_audit_entry(
        actor=actor, category=category, action=action, subject=actor.employee, after={"monthly_basic": 5}
    )


def list_actions(user, **params):
    return [entry["action"] for entry in list_all(create_client(user), "/audit-log", **params)]


def test_settings_change_records_who_and_the_values(admin):
    client = create_client(admin)
    client.patch("/organisation", {"name": "Al Noor Contracting", "maxShiftHours": 12})

    [entry] = list_all(client, "/audit-log")

    expected = (admin.employee.name, {"maxShiftHours": 16}, {"maxShiftHours": 12})
    assert (entry["actorName"], entry["before"], entry["after"]) == expected


@pytest.mark.parametrize(("roles", "expected_values"), [(["admin"], None), (["admin", "hr"], {"monthlyBasic": 5})])
def test_pay_values_need_the_hr_role(organisation, hr, roles, expected_values):
    record_entry(hr, "Changed pay", AuditCategory.PAY)

    [entry] = list_all(create_client(UserFactory(organisation=organisation, roles=roles)), "/audit-log")

    assert entry["after"] == expected_values


def test_password_reset_records_no_values(admin, worker):
    client = create_client(admin)
    client.patch(f"/users/{worker.id}", {"password": "temporary-pass-7"})

    [entry] = list_all(client, "/audit-log")

    assert (entry["action"], entry["before"], entry["after"]) == ("Reset password", None, None)


def test_log_hides_other_organisations(admin, outsider):
    record_entry(outsider, "Changed profile")

    assert list_actions(admin) == []


def test_log_filters_by_category(admin):
    record_entry(admin, "Changed pay", AuditCategory.PAY)
    record_entry(admin, "Changed profile")

    assert list_actions(admin, category="pay") == ["Changed pay"]


def test_log_filters_by_actor(admin, hr):
    record_entry(admin, "By admin")
    record_entry(hr, "By HR")

    assert list_actions(admin, actorEmployeeId=str(hr.employee_id)) == ["By HR"]


def test_log_filters_by_local_date(admin, clock):
    record_entry(admin, "On 1 March")
    clock.move_to(datetime(2027, 3, 1, 20, 30, tzinfo=UTC))
    record_entry(admin, "On 2 March")

    assert list_actions(admin, to="2027-03-01") == ["On 1 March"]
    assert list_actions(admin, **{"from": "2027-03-02"}) == ["On 2 March"]


def test_log_takes_two_queries(admin, hr, django_assert_num_queries):
    record_entry(admin, "By admin")
    record_entry(hr, "By HR")
    client = create_client(admin)

    with django_assert_num_queries(2):
        assert len(client.get("/audit-log").json()["results"]) == 2

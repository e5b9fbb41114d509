"""What every route shares: the error body, pagination and camelCase."""

import pytest

from crewfold.core.pagination import PAGE_SIZE
from tests.api import create_client, list_all
from tests.factories import EmployeeFactory

GEOFENCE = {"name": "Marina site", "lat": 25.08, "lng": 55.14, "radiusM": 200}


@pytest.mark.parametrize("body", ['{"name": ', "[]", '"text"', "null", '{"lat": NaN}', "[" * 100_000, b"\xff\xfe"])
def test_malformed_json_is_a_bad_request(hr, body):
    response = create_client(hr).post("/geofences", body, content_type="application/json")

    assert response.status_code == 400
    assert {"code", "detail", "message"} <= set(response.json())


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"radiusM": "wide"}, 400),
        ({"radiusM": None}, 400),
        ({"lat": "nan"}, 400),
        ({"name": "null\0byte"}, 400),
        ({"id": "not-a-uuid"}, 400),
        ({"radiusM": 49}, 422),
        ({"radiusM": 2001}, 422),
        ({"lat": 91}, 422),
        ({"name": "x" * 81}, 422),
    ],
)
def test_wrong_type_is_400_and_out_of_range_is_422(hr, overrides, expected_status):
    response = create_client(hr).post("/geofences", {**GEOFENCE, **overrides})

    assert (response.status_code, list(response.json()["fields"])) == (expected_status, list(overrides))


def test_unknown_route_has_the_error_body(db):
    assert create_client().get("/nowhere").json()["code"] == "not_found"


def test_unsupported_method_is_405(hr):
    assert create_client(hr).put("/geofences").status_code == 405


def test_health_needs_no_token(db):
    assert create_client().get("/health").json() == {"status": "ok"}


def test_pages_hold_every_row_once_when_the_ordering_column_ties(organisation, hr):
    namesakes = EmployeeFactory.create_batch(PAGE_SIZE * 2 + 1, organisation=organisation, name="Ali Khan")

    rows = list_all(create_client(hr), "/directory", search="Ali")

    assert sorted(row["id"] for row in rows) == sorted(str(employee.id) for employee in namesakes)


def test_row_inserted_before_the_cursor_does_not_repeat_a_row(organisation, hr):
    EmployeeFactory.create_batch(PAGE_SIZE, organisation=organisation)
    client = create_client(hr)
    first_page = client.get("/directory").json()
    EmployeeFactory(organisation=organisation, name="Aaron First")

    assert len(client.get(first_page["next"]).json()["results"]) == 1


@pytest.mark.parametrize("cursor", ["garbage", "W10", "WyJhIiwgImIiXQ", "MQ"])
def test_invalid_cursor_is_a_bad_request(hr, cursor):
    assert create_client(hr).get("/directory", {"cursor": cursor}).status_code == 400


def test_list_of_50_rows_takes_at_most_4_queries(organisation, hr, manager, django_assert_max_num_queries):
    EmployeeFactory.create_batch(PAGE_SIZE, organisation=organisation, manager=manager.employee)
    client = create_client(hr)

    with django_assert_max_num_queries(4):
        assert len(client.get("/employees").json()["results"]) == PAGE_SIZE


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/leave", {"type": "unpaid", "from": "2027-03-08", "to": "2027-03-08"}),
        ("/overtime", {"date": "2027-03-01", "unit": "hours", "amount": 2, "compensation": "cash"}),
        ("/timesheets", {"date": "2027-03-01", "hours": 8}),
    ],
)
def test_own_record_takes_no_employee_id_but_the_callers(manager, worker, path, body):
    client = create_client(manager)

    responses = [client.post(path, {**body, "employeeId": user.employee_id}) for user in (worker, manager)]

    assert [response.status_code for response in responses] == [403, 201]

from uuid import uuid4

import pytest

from crewfold.leave.models import LeaveRequest
from crewfold.leave.tests.factories import (
    build_leave_body,
    create_pending_leave,
    fetch_balance,
    grant_days,
    request_leave,
)
from crewfold.notifications.models import Notice
from crewfold.organisations.models import Holiday
from tests.api import create_client, get_status_codes, run_concurrently


@pytest.fixture(autouse=True)
def two_day_balance(worker):
    grant_days(worker, 2)


def get_refusal(response):
    return response.status_code, response.json()["code"]


def test_request_skips_the_weekend_and_holidays(worker, organisation):
    Holiday.objects.create(organisation=organisation, date="2027-03-08", name="Eid")

    assert request_leave(worker, "2027-03-06", "2027-03-09").json()["days"] == 2


def test_request_uses_the_employees_own_working_week(worker):
    worker.employee.working_days = [7]
    worker.employee.save()

    assert request_leave(worker, "2027-03-02", "2027-03-09").json()["days"] == 1


def test_dates_are_stored_as_sent_whatever_the_timezone(worker, organisation):
    organisation.timezone = "America/Los_Angeles"
    organisation.save()
    grant_days(worker, 1)

    body = request_leave(worker, "2027-03-08", "2027-03-10").json()

    assert (body["from"], body["to"], body["days"]) == ("2027-03-08", "2027-03-10", 3)


def test_half_day_counts_half(worker):
    assert request_leave(worker, halfDay=True).json()["days"] == 0.5


def test_request_over_the_balance_names_both_figures(worker):
    response = request_leave(worker, "2027-03-08", "2027-03-10")

    assert response.status_code == 422
    assert response.json()["message"] == "Not enough balance. You have 2 days left, and this request needs 3."
    assert not LeaveRequest.objects.exists()


@pytest.mark.parametrize(
    ("dates", "overrides", "expected_code"),
    [
        (["2027-03-07"], {"halfDay": True}, "no_working_day"),
        (["2027-03-08", "2027-03-10"], {"halfDay": True}, "half_day_range"),
        (["2027-03-10", "2027-03-08"], {}, "dates_out_of_order"),
        (["2027-03-08", "2029-03-08"], {}, "range_too_long"),
        (["2020-03-09"], {}, "outside_employment"),
        (["9999-12-31"], {}, "out_of_range"),
        (["2027-03-08"], {"type": "sabbatical"}, "unknown_leave_type"),
    ],
)
def test_invalid_request_is_refused_with_its_rule(worker, dates, overrides, expected_code):
    assert get_refusal(request_leave(worker, *dates, **overrides)) == (422, expected_code)


def test_pending_days_are_reserved(worker):
    create_pending_leave(worker, "2027-03-08", "2027-03-09")

    assert fetch_balance(worker)["pendingDays"] == 2
    assert get_refusal(request_leave(worker, "2027-03-15", "2027-03-16")) == (422, "insufficient_balance")


def test_unpaid_leave_needs_no_balance(worker):
    assert request_leave(worker, "2027-03-08", "2027-03-20", type="unpaid").status_code == 201


def test_half_day_on_a_pending_date_is_blocked(worker):
    create_pending_leave(worker, "2027-03-01")

    assert get_refusal(request_leave(worker, "2027-03-01", halfDay=True)) == (422, "request_overlap")


def test_cancelled_request_frees_its_dates(worker):
    create_client(worker).post(f"/leave/{create_pending_leave(worker, '2027-03-01')}/cancel")

    assert request_leave(worker, "2027-03-01", halfDay=True).status_code == 201


def test_new_request_notifies_the_manager(worker, manager, hr):
    create_pending_leave(worker)

    assert [notice.user for notice in Notice.objects.all()] == [manager]


def test_new_request_notifies_hr_when_there_is_no_manager(manager, hr):
    create_pending_leave(manager, type="unpaid")

    assert [notice.user for notice in Notice.objects.all()] == [hr]


def test_repeated_request_returns_the_stored_record(worker):
    request_id = str(uuid4())
    first, second = request_leave(worker, id=request_id), request_leave(worker, id=request_id)

    assert (second.status_code, second.json()) == (201, first.json())
    assert LeaveRequest.objects.count() == 1


def test_repeated_id_with_other_values_is_a_conflict(worker):
    request_id = create_pending_leave(worker, id=str(uuid4()))

    assert get_refusal(request_leave(worker, "2027-03-09", id=request_id)) == (409, "id_conflict")


def test_repeated_id_from_another_user_is_a_conflict(worker, manager):
    request_id = create_pending_leave(worker, id=str(uuid4()))

    assert get_refusal(request_leave(manager, id=request_id)) == (409, "id_conflict")


def test_id_of_an_existing_record_never_overwrites_it(worker, outsider):
    request_id = create_pending_leave(worker)

    assert request_leave(outsider, id=request_id, type="unpaid").status_code == 409
    assert LeaveRequest.objects.get().employee == worker.employee


def test_id_of_a_refused_attempt_can_be_used_again(worker):
    request_id = str(uuid4())
    request_leave(worker, "2027-03-08", "2027-03-10", id=request_id)

    assert request_leave(worker, id=request_id).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_cannot_overdraw_the_balance(worker):
    responses = run_concurrently(
        lambda: request_leave(worker, "2027-03-08", "2027-03-09"),
        lambda: request_leave(worker, "2027-03-15", "2027-03-16"),
    )

    assert get_status_codes(responses) == [201, 422]


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_request(worker):
    request_id = str(uuid4())

    responses = run_concurrently(*[lambda: request_leave(worker, id=request_id)] * 3)

    assert get_status_codes(responses) == [201, 201, 201]
    assert LeaveRequest.objects.count() == 1


def test_request_takes_at_most_12_queries(worker, django_assert_max_num_queries):
    client = create_client(worker)

    with django_assert_max_num_queries(12):
        assert client.post("/leave", build_leave_body(id=str(uuid4()))).status_code == 201

from functools import partial

import pytest

from crewfold.bundles.tests.workspace import Workspace, build_lines
from crewfold.finance.models import LedgerEntry
from crewfold.inventory.tests.factories import get_qty
from tests.api import get_status_codes, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def post_concurrently(operator, kind, bodies):
    calls = [partial(Workspace(operator).post, kind, **body) for body in bodies]
    return get_status_codes(run_concurrently(*calls))


def close_concurrently(operator, items):
    return get_status_codes(run_concurrently(*(partial(Workspace(operator).close, item) for item in items)))


def test_bill_closed_concurrently_is_sold_once(operator, workspace, glass):
    bill = workspace.create("bill", lines=build_lines((glass, 2)))

    assert close_concurrently(operator, [bill] * 3) == [200, 409, 409]
    assert (get_qty(glass), LedgerEntry.objects.count()) == (8, 1)


def test_concurrent_shipments_cannot_overdraw_stock(operator, workspace, glass):
    shipments = [workspace.create("shipment", destination="Muscat", lines=build_lines((glass, 4))) for _ in range(3)]

    assert (close_concurrently(operator, shipments), get_qty(glass)) == ([200, 200, 422], 2)


def test_concurrent_returns_cannot_exceed_the_bill(operator, workspace, glass):
    lines = build_lines((glass, 2))
    body = {"status": "closed", "bill": workspace.create("bill", status="closed", lines=lines)["id"], "lines": lines}

    assert (post_concurrently(operator, "return", [body] * 2), get_qty(glass)) == ([201, 422], 10)


def test_concurrent_bookings_take_a_night_once(operator, room):
    body = {"room": room["id"], "checkIn": "2027-03-10", "checkOut": "2027-03-12"}

    assert post_concurrently(operator, "booking", [body] * 3) == [201, 422, 422]


def test_concurrent_enrolments_respect_capacity(operator, workspace):
    course = workspace.create("course", capacity=2)
    bodies = [{"course": course["id"], "student": workspace.create("student")["id"]} for _ in range(3)]

    assert post_concurrently(operator, "enrolment", bodies) == [201, 201, 422]


def test_claims_raised_concurrently_never_pass_100_percent(operator, workspace, project):
    data = {"project": str(project.id), "trade": "civil", "contractValue": 1000, "percent": 10}
    claims = [workspace.create("progress_claim", **data) for _ in range(2)]

    responses = run_concurrently(*(partial(Workspace(operator).patch, claim, data={"percent": 60}) for claim in claims))

    assert get_status_codes(responses) == [200, 422]

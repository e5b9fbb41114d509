from decimal import Decimal
from uuid import uuid4

import pytest
from django.db import DatabaseError, transaction
from hypothesis import given
from hypothesis import strategies as st

from crewfold.estimations.models import Estimation, EstimationLine, LineKind
from crewfold.estimations.services import build_lines, set_totals
from crewfold.organisations.models import Organisation
from crewfold.projects.tests.factories import TaskFactory
from tests.api import create_client, run_concurrently

MATERIAL = {"kind": "material", "desc": "Glass panel", "qty": 10, "rate": 50}
LABOUR = {"kind": "labour", "desc": "Glazier", "qty": 5, "rate": 100}
OVERHEAD = {"kind": "overhead", "desc": "Crane hire", "qty": 1, "rate": 400}


@pytest.fixture
def api(salesperson):
    return create_client(salesperson)


@pytest.fixture
def task(organisation):
    return TaskFactory(organisation=organisation)


@pytest.fixture
def post_estimation(api, task):
    def post(**overrides):
        return api.post(
            "/estimations", {"taskId": task.id, "lines": [MATERIAL, LABOUR], "overheadPct": 10, **overrides}
        )

    return post


@pytest.fixture
def draft_path(post_estimation):
    return f"/estimations/{post_estimation().json()['id']}"


@pytest.fixture
def sent_path(api, draft_path):
    assert api.post(f"{draft_path}/send").json()["status"] == "sent"
    return draft_path


def test_total_adds_the_overhead_percentage_to_material_and_labour(post_estimation):
    assert post_estimation().json()["total"] == 1100


def test_overhead_lines_do_not_add_to_the_total(post_estimation):
    assert post_estimation(lines=[MATERIAL, LABOUR, OVERHEAD]).json()["total"] == 1100


@pytest.mark.parametrize(("currency", "expected_total"), [("AED", 2.02), ("KWD", 2.01)])
def test_each_line_is_rounded_half_up_to_the_currency(organisation, post_estimation, currency, expected_total):
    organisation.currency = currency
    organisation.save()

    response = post_estimation(lines=[{**MATERIAL, "qty": 1, "rate": 1.005}] * 2, overheadPct=0)

    assert response.json()["total"] == expected_total


NUMBERS = st.decimals(min_value="0.001", max_value=9999, places=3)
LINES = st.lists(
    st.fixed_dictionaries({"kind": st.sampled_from(LineKind), "qty": NUMBERS, "rate": NUMBERS}), max_size=9
)


@given(line_values=LINES, overhead_pct=st.decimals(min_value=0, max_value=100, places=2))
def test_total_stays_within_rounding_of_the_exact_formula(line_values, overhead_pct):
    estimation = Estimation(organisation=Organisation(currency="AED"), overhead_pct=overhead_pct)
    exact_subtotal = sum(line["qty"] * line["rate"] for line in line_values if line["kind"] != LineKind.OVERHEAD)

    set_totals(estimation, build_lines(estimation, line_values))

    assert abs(estimation.total - exact_subtotal * (1 + overhead_pct / 100)) <= Decimal("0.01") * (len(line_values) + 1)


@pytest.mark.parametrize(
    "overrides",
    [
        {"lines": []},
        {"lines": [OVERHEAD]},
        {"lines": [{**MATERIAL, "qty": 0}]},
        {"lines": [{**MATERIAL, "rate": -1}]},
        {"lines": [{**MATERIAL, "qty": 999_999, "rate": 99_999_999}]},
        {"overheadPct": -1},
    ],
)
def test_out_of_range_estimation_is_refused(post_estimation, overrides):
    assert post_estimation(**overrides).status_code == 422


def test_repeated_create_makes_one_estimation(post_estimation):
    estimation_id = uuid4()
    post_estimation(id=estimation_id)

    assert (post_estimation(id=estimation_id).status_code, Estimation.objects.count()) == (201, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_estimations_get_different_references(salesperson, task):
    body = {"taskId": task.id, "lines": [MATERIAL]}
    clients = [create_client(salesperson) for _ in range(2)]

    responses = run_concurrently(*(lambda client=client: client.post("/estimations", body) for client in clients))

    assert {response.json()["reference"] for response in responses} == {"EST-0001", "EST-0002"}


@pytest.mark.parametrize(("changes", "expected_total"), [({"overheadPct": 20}, 1200), ({"lines": [LABOUR]}, 550)])
def test_editing_a_draft_recalculates_the_total(api, draft_path, changes, expected_total):
    assert api.patch(draft_path, changes).json()["total"] == expected_total


def test_editing_refuses_an_incomplete_line(api, draft_path):
    response = api.patch(draft_path, {"lines": [{"kind": "labour", "desc": "Glazier", "qty": 1}]})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["lines.0.rate"])


def test_draft_can_be_deleted(api, draft_path):
    assert api.delete(draft_path).status_code == 204


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_sent_estimation_is_read_only(api, sent_path, method):
    response = getattr(api, method)(sent_path, {"overheadPct": 20})

    assert (response.status_code, response.json()["code"]) == (409, "already_sent")


@pytest.mark.usefixtures("sent_path")
@pytest.mark.parametrize(("model", "changes"), [(Estimation, {"notes": "x"}), (EstimationLine, {"desc": "x"})])
def test_database_refuses_changes_to_a_sent_estimation(model, changes):
    with pytest.raises(DatabaseError), transaction.atomic():
        model.objects.update(**changes)


def test_sent_document_keeps_the_customer_it_was_sent_to(api, sent_path, task):
    api.patch(f"/projects/{task.project_id}", {"customer": "Another customer"})

    assert "Marina Heights LLC" in api.get(f"{sent_path}/document").json()["html"]


def test_document_shows_the_total(api, draft_path):
    assert "AED 1,100.00" in api.get(f"{draft_path}/document").json()["html"]


def test_document_keeps_markup_in_a_description_as_text(api, post_estimation):
    estimation = post_estimation(lines=[{**MATERIAL, "desc": "<b>Glass</b>"}]).json()

    assert "&lt;b&gt;Glass&lt;/b&gt;" in api.get(f"/estimations/{estimation['id']}/document").json()["html"]


def test_another_organisations_estimation_does_not_exist(outsider, draft_path):
    assert create_client(outsider).get(f"{draft_path}/document").status_code == 404


def test_another_organisations_task_does_not_exist(post_estimation):
    assert post_estimation(taskId=TaskFactory().id).status_code == 404


def test_list_takes_a_fixed_number_of_queries(api, post_estimation, django_assert_num_queries):
    for _ in range(3):
        post_estimation()

    with django_assert_num_queries(3):
        api.get("/estimations")


def test_changing_the_status_to_sent_keeps_the_document_as_edited(api, draft_path):
    estimation = api.patch(draft_path, {"status": "sent", "lines": [LABOUR]}).json()

    html = api.get(f"{draft_path}/document").json()["html"]
    assert (estimation["status"], "Glazier" in html, "Glass panel" in html) == ("sent", True, False)


def test_estimation_created_as_sent_is_read_only(api, post_estimation):
    estimation_id = post_estimation(status="sent").json()["id"]

    assert api.patch(f"/estimations/{estimation_id}", {"overheadPct": 5}).status_code == 409

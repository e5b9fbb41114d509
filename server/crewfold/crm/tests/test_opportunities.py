from datetime import timedelta

import pytest

from crewfold.finance.models import LedgerEntry
from crewfold.inventory.models import InventoryItem
from tests.api import create_client, get_status_codes, run_concurrently


@pytest.fixture
def client(salesperson):
    return create_client(salesperson)


def create_item(client):
    return client.post("/inventory", {"sku": "GL-6", "name": "Glass panel", "qty": 10, "unitPrice": 250}).json()["id"]


@pytest.fixture
def item_id(client):
    return create_item(client)


def build_lines(item_id, qty):
    return {"lines": [{"inventoryItemId": item_id, "qty": qty}]}


def create_opportunity(client, **changes):
    lead_id = client.post("/leads", {"name": "Dune Towers"}).json()["id"]
    path = f"/opportunities/{client.post(f'/leads/{lead_id}/convert').json()['id']}"
    assert client.patch(path, changes).status_code == 200
    return path


@pytest.fixture
def won_path(client, item_id):
    return create_opportunity(client, stage="won", **build_lines(item_id, 4))


def get_stock():
    return InventoryItem.objects.get().qty


def list_sales():
    return list(LedgerEntry.objects.values_list("kind", "status", "amount"))


def post_sale(accountant):
    assert create_client(accountant).post(f"/ledger/{LedgerEntry.objects.get().id}/post").status_code == 200


def test_open_opportunity_takes_its_value_from_its_lines_and_moves_no_stock(client, item_id):
    path = create_opportunity(client, **build_lines(item_id, 4))

    assert (client.get(path).json()["value"], get_stock()) == (1000, 10)


@pytest.mark.usefixtures("won_path")
def test_winning_deducts_stock_and_drafts_the_sale():
    assert (get_stock(), list_sales()) == (6, [("sale", "draft", 1000)])


def test_winning_without_lines_drafts_a_sale_of_the_value(client):
    create_opportunity(client, stage="won", value=5000)

    assert list_sales() == [("sale", "draft", 5000)]


@pytest.mark.usefixtures("won_path")
def test_posting_the_sale_does_not_deduct_again(accountant):
    post_sale(accountant)

    assert get_stock() == 6


def test_shortage_blocks_the_win_and_changes_nothing(client, item_id):
    path = create_opportunity(client, **build_lines(item_id, 11))

    response = client.patch(path, {"stage": "won"})

    assert response.json()["message"] == "Not enough Glass panel: 10 pcs left, and this needs 11."
    assert (client.get(path).json()["stage"], get_stock(), list_sales()) == ("prospect", 10, [])


def test_leaving_won_undoes_the_stock_and_the_sale(client, won_path):
    client.patch(won_path, {"stage": "negotiation"})

    assert (get_stock(), list_sales()) == (10, [])


def test_editing_won_lines_updates_the_stock_and_the_sale(client, won_path, item_id):
    client.patch(won_path, build_lines(item_id, 1))

    assert (get_stock(), list_sales()) == (9, [("sale", "draft", 250)])


def test_posted_sale_fixes_the_opportunity(client, won_path, accountant):
    post_sale(accountant)

    assert client.patch(won_path, {"stage": "lost"}).json()["code"] == "sale_posted"


@pytest.mark.django_db(transaction=True)
def test_concurrent_wins_deduct_once(client, salesperson, item_id):
    path = create_opportunity(client, **build_lines(item_id, 4))

    responses = run_concurrently(*[lambda: create_client(salesperson).patch(path, {"stage": "won"})] * 2)

    assert (get_status_codes(responses), get_stock(), len(list_sales())) == ([200, 200], 6, 1)


def test_another_organisations_item_does_not_exist(client, outsider):
    lines = build_lines(create_item(create_client(outsider)), 1)

    assert client.patch(create_opportunity(client), lines).status_code == 404


def test_history_lists_the_stages_newest_first(client, clock):
    path = create_opportunity(client)
    clock.shift(timedelta(minutes=1))
    client.patch(path, {"stage": "proposal"})

    assert [change["stage"] for change in client.get(f"{path}/history").json()["results"]] == ["proposal", "prospect"]


def test_pipeline_totals_each_stage(client):
    create_opportunity(client, value=100)
    create_opportunity(client, value=50.5)

    prospect, proposal, *_ = client.get("/opportunities/pipeline").json()["stages"]

    assert [(stage["count"], stage["totalValue"]) for stage in (prospect, proposal)] == [(2, 150.5), (0, 0)]


def test_stage_move_takes_at_most_8_queries(client, item_id, django_assert_max_num_queries):
    path = create_opportunity(client, **build_lines(item_id, 4))

    with django_assert_max_num_queries(8):
        assert client.patch(path, {"stage": "proposal"}).status_code == 200


def test_creating_an_opportunity_converts_its_lead(client):
    lead_id = client.post("/leads", {"name": "Dune Towers"}).json()["id"]

    opportunity = client.post("/opportunities", {"leadId": lead_id, "value": 900, "stage": "proposal"}).json()

    assert (opportunity["value"], opportunity["stage"]) == (900, "proposal")
    assert client.get(f"/leads/{lead_id}").json()["status"] == "converted"


def test_opportunity_cannot_be_created_for_a_lead_of_another_organisation(client, outsider):
    lead_id = client.post("/leads", {"name": "Dune Towers"}).json()["id"]

    assert create_client(outsider).post("/opportunities", {"leadId": lead_id}).status_code == 404


@pytest.mark.usefixtures("won_path")
def test_finance_posts_the_draft_sale_by_changing_its_status(accountant):
    create_client(accountant).patch(f"/ledger/{LedgerEntry.objects.get().id}", {"status": "posted"})

    assert (get_stock(), list_sales()) == (6, [("sale", "posted", 1000)])


def test_finance_adds_tax_to_the_draft_sale_and_it_survives_an_edit(client, won_path, accountant, item_id):
    create_client(accountant).patch(f"/ledger/{LedgerEntry.objects.get().id}", {"taxRate": 5, "reference": "INV-7"})

    client.patch(won_path, build_lines(item_id, 2))

    assert list(LedgerEntry.objects.values_list("amount", "tax_amount", "reference")) == [(500, 25, "INV-7")]


@pytest.mark.usefixtures("won_path")
@pytest.mark.parametrize("changes", [{"amount": 1}, {"lines": []}, {"party": "Someone else"}])
def test_finance_cannot_change_what_the_opportunity_sets(accountant, changes):
    response = create_client(accountant).patch(f"/ledger/{LedgerEntry.objects.get().id}", changes)

    assert response.json()["code"] == "entry_managed_elsewhere"


@pytest.fixture
def reversed_path(won_path, accountant, clock):
    sale_id = LedgerEntry.objects.get().id
    post_sale(accountant)
    clock.shift(timedelta(minutes=1))
    assert create_client(accountant).post(f"/ledger/{sale_id}/reverse", {"reason": "Wrong price"}).status_code == 200
    return won_path


@pytest.mark.usefixtures("reversed_path")
def test_reversing_the_sale_moves_its_value_from_won_to_negotiation(client):
    stages = client.get("/opportunities/pipeline").json()["stages"]

    assert {stage["stage"]: stage["totalValue"] for stage in stages if stage["count"]} == {"negotiation": 1000}


def test_history_gives_the_reason_of_a_reversal(client, reversed_path):
    latest_change = client.get(f"{reversed_path}/history").json()["results"][0]

    assert latest_change["note"] == "Finance reversed the sale: Wrong price"


def test_losing_a_reversed_deal_does_not_return_its_stock_twice(client, reversed_path):
    assert client.patch(reversed_path, {"stage": "lost"}).status_code == 200

    assert get_stock() == 10


def test_winning_a_reversed_deal_deducts_stock_and_drafts_a_sale_again(client, reversed_path, item_id):
    client.patch(reversed_path, {"stage": "won", **build_lines(item_id, 3)})

    assert (get_stock(), LedgerEntry.objects.get(status="draft").amount) == (7, 750)


def test_leaving_won_after_a_second_win_returns_only_that_wins_stock(client, reversed_path):
    client.patch(reversed_path, {"stage": "won"})

    client.patch(reversed_path, {"stage": "lost"})

    assert get_stock() == 10

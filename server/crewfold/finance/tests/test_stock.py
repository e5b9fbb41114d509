import pytest

from crewfold.finance.tests.ledger import build_lines, create_draft, create_posted, get_path, send_entry
from crewfold.inventory.tests.factories import InventoryItemFactory, get_qty
from tests.api import list_all


def test_sale_of_more_than_the_stock_is_blocked(client, organisation):
    item = InventoryItemFactory(organisation=organisation, name="Fan coil unit", qty=2)

    response = send_entry(client, amount=150, lines=build_lines(item, 3))

    assert (response.status_code, response.json()["message"]) == (
        422,
        "Not enough Fan coil unit: 2 pcs left, and this needs 3.",
    )


def test_blocked_sale_changes_nothing(client, item, organisation):
    short_item = InventoryItemFactory(organisation=organisation, qty=0)

    send_entry(client, lines=build_lines(item, 1) + build_lines(short_item, 1))

    assert (get_qty(item), list_all(client, "/ledger")) == (10, [])


def test_lines_of_one_item_are_checked_together(client, item):
    assert send_entry(client, lines=build_lines(item, 6) * 2).json()["code"] == "insufficient_stock"


@pytest.mark.parametrize(("kind", "expected_qty"), [("sale", 7), ("purchase", 13)])
def test_saving_a_draft_moves_stock(client, item, kind, expected_qty):
    create_draft(client, kind, lines=build_lines(item, 3))

    assert get_qty(item) == expected_qty


def test_posting_does_not_move_stock_again(client, item):
    client.post(get_path(create_draft(client, lines=build_lines(item, 3)), "post"))

    assert get_qty(item) == 7


def test_amount_defaults_to_the_sum_of_the_rounded_lines(client, item):
    line = {"inventoryItemId": str(item.id), "qty": 0.5, "unitPrice": 0.25}

    assert create_draft(client, lines=[line, line])["amount"] == 0.26


def test_editing_lines_moves_the_difference(client, item):
    draft = create_draft(client, lines=build_lines(item, 8))

    client.patch(get_path(draft), {"lines": build_lines(item, 10)})

    movements = list_all(client, f"/inventory/{item.id}/movements")
    assert [(row["qty"], row["sourceId"]) for row in movements] == [(-2, draft["id"]), (-8, draft["id"])]


def test_editing_other_fields_keeps_the_lines(client, item):
    draft = create_draft(client, lines=build_lines(item, 3))

    edited = client.patch(get_path(draft), {"party": "Dune Towers"}).json()

    assert (edited["lines"], edited["amount"], get_qty(item)) == (draft["lines"], 150, 7)


def test_edited_line_needs_a_quantity(client, item):
    draft = create_draft(client, lines=build_lines(item, 3))

    assert client.patch(get_path(draft), {"lines": [{"inventoryItemId": str(item.id)}]}).status_code == 400


def test_deleting_a_draft_returns_its_stock(client, item):
    client.delete(get_path(create_draft(client, lines=build_lines(item, 3))))

    assert get_qty(item) == 10


def test_reversing_a_sale_returns_its_stock(client, item):
    client.post(get_path(create_posted(client, lines=build_lines(item, 3)), "reverse"))

    assert get_qty(item) == 10


@pytest.mark.parametrize(("status", "method", "action"), [("draft", "delete", ""), ("posted", "post", "reverse")])
def test_purchase_whose_stock_is_sold_cannot_be_undone(client, item, status, method, action):
    purchase = create_draft(client, "purchase", status=status, lines=build_lines(item, 5))
    create_draft(client, lines=build_lines(item, 12))

    response = getattr(client, method)(get_path(purchase, action))

    assert response.json()["message"] == "Not enough Cement: 3 pcs left, and this needs 5."


def test_expense_takes_no_lines(client, item):
    assert send_entry(client, "expense", lines=build_lines(item, 1)).json()["code"] == "lines_not_allowed"


def test_item_of_another_organisation_does_not_exist(client, outsider):
    foreign_item = InventoryItemFactory(organisation=outsider.organisation)

    assert send_entry(client, lines=build_lines(foreign_item, 1)).status_code == 404


@pytest.mark.parametrize("line_count", [1, 40])
def test_sale_takes_the_same_queries_for_any_number_of_lines(
    client, organisation, line_count, django_assert_num_queries
):
    items = InventoryItemFactory.create_batch(line_count, organisation=organisation)

    with django_assert_num_queries(15):
        create_draft(client, lines=[line for item in items for line in build_lines(item, 1)])

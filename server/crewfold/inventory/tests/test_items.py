from uuid import uuid4

import pytest

from crewfold.audit.models import AuditEntry
from crewfold.inventory.services.stock import StockSource, move_stock
from crewfold.inventory.tests.factories import InventoryItemFactory, get_qty
from tests.api import create_client, list_all


def adjust(client, item, mode, qty, **body):
    return client.post(f"/inventory/{item.id}/adjust", {"mode": mode, "qty": qty, "reason": "Stock count", **body})


def list_names(client, **params):
    return [row["name"] for row in list_all(client, "/inventory", **params)]


def test_opening_quantity_becomes_the_first_movement(client):
    item = client.post("/inventory", {"sku": "REB-16", "name": "Rebar", "qty": 2.5, "unitPrice": 2650}).json()

    [movement] = list_all(client, f"/inventory/{item['id']}/movements")

    assert (item["qty"], movement["kind"], movement["qty"]) == (2.5, "opening", 2.5)


@pytest.mark.parametrize("values", [{"qty": -1}, {"qty": 0.0001}, {"qty": 1e12}, {"unitPrice": -1}, {"sku": "x" * 41}])
def test_item_with_a_value_out_of_range_is_refused(client, values):
    response = client.post("/inventory", {"sku": "A", "name": "Anchor", **values})

    assert (response.status_code, list(response.json()["fields"])) == (422, list(values))


def test_sku_is_unique_in_any_letter_case(client, item):
    response = client.post("/inventory", {"sku": "cem-50", "name": "Other cement"})

    assert response.json()["fields"] == {"sku": ["Another item has this SKU."]}


def test_barcode_is_unique(client, item, organisation):
    InventoryItemFactory(organisation=organisation, barcode="123")

    response = client.patch(f"/inventory/{item.id}", {"barcode": "123"})

    assert response.json()["fields"] == {"barcode": ["Another item has this barcode."]}


def test_stock_is_low_at_the_reorder_level(client, organisation):
    InventoryItemFactory(organisation=organisation, name="At level", qty=5, reorder_level=5)
    InventoryItemFactory(organisation=organisation, name="Above level", qty=6, reorder_level=5)
    InventoryItemFactory(organisation=organisation, name="No level", qty=0)

    assert list_names(client, stock="low") == ["At level"]


@pytest.mark.parametrize("search", ["ceme", "cem-5", "629104"])
def test_search_matches_name_sku_and_barcode(client, organisation, search):
    InventoryItemFactory(organisation=organisation, name="Cement", sku="CEM-50", barcode="629104")
    InventoryItemFactory(organisation=organisation, name="Rebar")

    assert list_names(client, search=search) == ["Cement"]


def test_summary_counts_and_values_the_stock(client, item, organisation):
    InventoryItemFactory(organisation=organisation, qty=0, reorder_level=1)

    assert client.get("/inventory/summary").json() == {"itemCount": 2, "lowCount": 1, "outCount": 1, "value": 500}


def test_home_counts_low_items(client, organisation):
    InventoryItemFactory(organisation=organisation, qty=1, reorder_level=2)

    assert client.get("/home").json()["figures"]["lowStockCount"] == 1


@pytest.mark.parametrize(("mode", "expected_qty"), [("add", 14), ("remove", 6), ("count", 4)])
def test_adjustment_changes_the_stock(client, item, mode, expected_qty):
    assert adjust(client, item, mode, 4).json()["qty"] == expected_qty


def test_adjustment_cannot_remove_more_than_is_left(client, item):
    response = adjust(client, item, "remove", 11)

    assert (response.status_code, response.json()["message"]) == (
        422,
        "Not enough Cement: 10 bags left, and this needs 11.",
    )


def test_adjustment_needs_a_reason(client, item):
    assert list(adjust(client, item, "add", 1, reason=" ").json()["fields"]) == ["reason"]


def test_repeated_adjustment_is_applied_once(client, item):
    request_id = str(uuid4())

    responses = [adjust(client, item, "add", 5, id=request_id) for _ in range(2)]

    assert [response.json()["qty"] for response in responses] == [15, 15]


def test_adjustment_is_audited(client, item):
    adjust(client, item, "count", 7)

    entry = AuditEntry.objects.get(action="Adjusted stock")
    assert (entry.before, entry.after) == ({"qty": 10}, {"qty": 7, "reason": "Stock count"})


def test_history_lists_the_latest_movement_first(client, item, salesperson):
    adjust(client, item, "add", 5)
    adjust(client, item, "remove", 2)

    movements = list_all(client, f"/inventory/{item.id}/movements")

    name = salesperson.employee.name
    assert [(row["qty"], row["qtyAfter"], row["actorName"]) for row in movements] == [(-2, 13, name), (5, 15, name)]


def test_item_that_no_document_moved_can_be_deleted(client, item):
    adjust(client, item, "add", 5)

    client.delete(f"/inventory/{item.id}")

    assert list_names(client) == []


def test_item_that_a_document_moved_cannot_be_deleted(client, item, salesperson):
    move_stock(actor=salesperson, source=StockSource("bundle", "Shipment", uuid4()), changes={item.id: -1})

    assert client.delete(f"/inventory/{item.id}").status_code == 409


def test_another_organisation_cannot_reach_an_item(item, outsider):
    client = create_client(outsider)

    responses = [client.get(f"/inventory/{item.id}/movements"), adjust(client, item, "add", 1)]

    assert ([response.status_code for response in responses], list_names(client), get_qty(item)) == ([404, 404], [], 10)


def test_update_with_a_changed_qty_is_refused_whole(client):
    path = f"/inventory/{client.post('/inventory', {'sku': 'C', 'name': 'Cement', 'qty': 5}).json()['id']}"

    response = client.patch(path, {"name": "Lime", "qty": 9})

    assert (response.status_code, response.json()["code"]) == (422, "qty_needs_adjustment")
    assert [client.get(path).json()[key] for key in ("name", "qty")] == ["Cement", 5]


def test_update_may_repeat_the_stored_qty(client):
    item = client.post("/inventory", {"sku": "C", "name": "Cement", "qty": 2.5}).json()

    response = client.patch(f"/inventory/{item['id']}", {**item, "name": "Lime"})

    assert response.json() == {**item, "name": "Lime"}

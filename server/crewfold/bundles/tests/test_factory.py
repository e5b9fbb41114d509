import pytest

from crewfold.bundles.tests.workspace import build_lines, get_refusal
from crewfold.inventory.tests.factories import get_qty


@pytest.fixture
def work_order(workspace, glass, window):
    return workspace.create("work_order", materials=build_lines((glass, 6)), products=build_lines((window, 2)))


def test_open_work_order_moves_no_stock(work_order, glass, window):
    assert (get_qty(glass), get_qty(window)) == (10, 0)


def test_closing_a_work_order_consumes_materials_and_adds_products(workspace, work_order, glass, window):
    workspace.close(work_order)

    assert (get_qty(glass), get_qty(window)) == (4, 2)


def test_work_order_short_of_materials_changes_nothing(workspace, work_order, glass, window):
    response = workspace.patch(work_order, status="closed", data={"materials": build_lines((glass, 11))})

    assert response.json()["message"] == "Not enough Glass: 10 pcs left, and this needs 11."
    assert (workspace.get(work_order), get_qty(glass), get_qty(window)) == (work_order, 10, 0)


def test_work_order_without_materials_cannot_close(workspace, window):
    work_order = workspace.create("work_order", products=build_lines((window, 2)))

    assert get_refusal(workspace.close(work_order)) == (422, "incomplete")


def test_product_cannot_be_its_own_material(workspace, window):
    response = workspace.post("work_order", materials=build_lines((window, 1)), products=build_lines((window, 5)))

    assert get_refusal(response) == (422, "product_is_material")


@pytest.mark.parametrize("body", [{"status": "closed"}, {"status": "open"}, {"title": "Renamed"}])
def test_closed_work_order_is_read_only(workspace, work_order, glass, body):
    workspace.close(work_order)

    assert (get_refusal(workspace.patch(work_order, **body)), get_qty(glass)) == ((409, "already_closed"), 4)


def test_closed_work_order_cannot_be_deleted(workspace, work_order):
    workspace.close(work_order)

    assert get_refusal(workspace.delete(work_order)) == (409, "already_closed")


def test_goods_receipt_adds_stock(workspace, glass):
    workspace.close(workspace.create("goods_receipt", lines=build_lines((glass, 2.5))))

    assert get_qty(glass) == 12.5


def test_shipment_removes_stock(workspace, glass):
    workspace.close(workspace.create("shipment", destination="Muscat", lines=build_lines((glass, 3))))

    assert get_qty(glass) == 7

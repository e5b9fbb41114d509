import pytest

from crewfold.bundles.models import BundleItem
from crewfold.bundles.tests.workspace import build_lines, get_refusal
from crewfold.finance.models import LedgerEntry
from crewfold.inventory.models import InventoryItem
from crewfold.inventory.tests.factories import get_qty
from tests.api import create_client


@pytest.fixture
def bill(workspace, glass):
    return workspace.create("bill", "", "closed", lines=build_lines((glass, 3)), taxRate=5, payment="card")


def post_return(workspace, bill, lines, status="closed"):
    return workspace.post("return", status=status, bill=bill["id"], lines=lines)


def get_receipt(workspace, item):
    return workspace.client.get(f"/bundle-items/{item['id']}/receipt")


def test_closing_a_bill_posts_its_sale(bill):
    sale = LedgerEntry.objects.get()

    assert (sale.kind, sale.status, sale.total, sale.payment_account.name) == ("sale", "posted", 157.5, "Bank")
    assert (str(sale.ref_id), sale.party, bill["total"]) == (bill["id"], "Walk-in customer", 157.5)


@pytest.mark.usefixtures("bill")
def test_sale_is_described_by_its_bill_without_repeating_the_customer():
    assert LedgerEntry.objects.get().description == "Bill B-0001"


def test_closing_a_bill_reduces_stock(bill, glass):
    assert get_qty(glass) == 7


def test_bill_beyond_stock_saves_nothing(workspace, glass):
    response = workspace.post("bill", status="closed", lines=build_lines((glass, 11)))

    assert get_refusal(response) == (422, "insufficient_stock")
    assert (BundleItem.objects.count(), LedgerEntry.objects.count(), get_qty(glass)) == (0, 0, 10)


def test_bill_of_free_items_closes(workspace, glass):
    lines = [{"inventoryItemId": str(glass.id), "qty": 1, "unitPrice": 0}]

    assert (workspace.create("bill", status="closed", lines=lines)["total"], get_qty(glass)) == (0, 9)


def test_receipt_lists_the_lines_and_the_total(workspace, bill):
    receipt = get_receipt(workspace, bill).json()

    assert receipt["fileName"] == "receipt-b-0001.pdf"
    assert all(text in receipt["html"] for text in ["Glass", "3 pcs", "AED 7.50", "AED 157.50"])


def test_receipt_escapes_the_customers_name(workspace, glass):
    bill = workspace.create("bill", "<b>Ali</b>", "closed", lines=build_lines((glass, 1)))

    assert "&lt;b&gt;Ali&lt;/b&gt;" in get_receipt(workspace, bill).json()["html"]


def test_open_bill_has_no_receipt(workspace, glass):
    bill = workspace.create("bill", lines=build_lines((glass, 1)))

    assert get_refusal(get_receipt(workspace, bill)) == (422, "no_receipt")


def test_return_restores_stock(workspace, bill, glass):
    post_return(workspace, bill, build_lines((glass, 2)))

    assert get_qty(glass) == 9


def test_return_refunds_the_price_on_the_bill(workspace, bill, glass):
    InventoryItem.objects.filter(id=glass.id).update(unit_price=80)

    refund = post_return(workspace, bill, build_lines((glass, 1))).json()

    assert refund["total"] == LedgerEntry.objects.get(reverses__isnull=False).total == 52.5


def test_returns_together_cannot_exceed_the_bill(workspace, bill, glass):
    returns = [post_return(workspace, bill, build_lines((glass, 2)), "open").json() for _ in range(2)]
    workspace.close(returns[0])

    response = workspace.close(returns[1])

    assert (response.json()["message"], get_qty(glass)) == ("At most 1 pcs of Glass can still be returned.", 9)


def test_item_that_is_not_on_the_bill_cannot_be_returned(workspace, bill, window):
    assert get_refusal(post_return(workspace, bill, build_lines((window, 1)))) == (422, "reversal_exceeds_entry")


def test_open_bill_cannot_be_returned(workspace, glass):
    lines = build_lines((glass, 1))

    assert get_refusal(post_return(workspace, workspace.create("bill", lines=lines), lines)) == (422, "value_refused")


def test_figures_count_only_today_in_the_organisations_timezone(workspace, bill, glass):
    earlier_bill = workspace.create("bill", status="closed", lines=build_lines((glass, 1)))
    BundleItem.objects.filter(id=earlier_bill["id"]).update(closed_at="2027-02-28T19:59Z")
    BundleItem.objects.filter(id=bill["id"]).update(closed_at="2027-02-28T20:00Z")

    assert workspace.get_figures("retail") == {"Sales today": 157.5, "Bills": 1, "Refunds": 0, "To deliver": 0}


def test_last_return_refunds_what_rounding_left_of_the_bill(workspace, glass):
    line = {"inventoryItemId": str(glass.id), "qty": 0.25, "unitPrice": 0.33}
    bill = workspace.create("bill", status="closed", lines=[{**line, "qty": 0.5}])

    refunds = [post_return(workspace, bill, [line]).json()["total"] for _ in range(2)]

    assert (bill["total"], refunds) == (0.17, [0.08, 0.09])


@pytest.mark.usefixtures("bill")
def test_bill_that_finance_reversed_leaves_todays_figures(workspace, accountant):
    create_client(accountant).post(f"/ledger/{LedgerEntry.objects.get().id}/reverse")

    figures = workspace.get_figures("retail")

    assert (figures["Sales today"], figures["Bills"]) == (0, 0)

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from crewfold.inventory.models import InventoryItem
from crewfold.inventory.tests.factories import InventoryItemFactory, get_qty

CLEAN_FILE = "SKU,Name,Quantity,Unit price\nREB-16,Rebar,2.5,2650.50\nBLK-200,Block,800,3.4\n"


def upload(client, content, **fields):
    file = SimpleUploadedFile("items.csv", content.encode() if isinstance(content, str) else content)
    return client.post("/imports/inventory", {"file": file, **fields}, format="multipart")


def list_stored_items():
    return [(item.sku, float(item.qty), float(item.unit_price)) for item in InventoryItem.objects.order_by("sku")]


@pytest.mark.parametrize(
    "content",
    [CLEAN_FILE, "Stock list\n\nprice;ITEM NAME;Item code;Qty\n2650,50;Rebar;REB-16;2,5\n\n3,4;Block;BLK-200;800\n"],
)
def test_import_creates_items_with_their_stock(client, content):
    upload(client, content)

    assert list_stored_items() == [("BLK-200", 800, 3.4), ("REB-16", 2.5, 2650.5)]


def test_repeating_an_import_changes_nothing(client):
    upload(client, CLEAN_FILE)

    report = upload(client, CLEAN_FILE).json()

    assert (report["createdCount"], report["updatedCount"], report["unchangedCount"]) == (0, 0, 2)


def test_dry_run_reports_without_saving(client):
    report = upload(client, CLEAN_FILE, dryRun=True).json()

    assert (report["createdCount"], list_stored_items()) == (2, [])


def test_quantity_of_a_known_sku_moves_the_difference(client, item):
    upload(client, "SKU,Name,Quantity\ncem-50,Cement,4\n")

    assert (get_qty(item), item.movements.get().qty) == (4, -6)


def test_empty_cell_keeps_the_stored_value(client, item):
    upload(client, "SKU,Name,Quantity,Unit price\nCEM-50,White cement,,\n")

    item.refresh_from_db()
    assert (item.name, item.qty, item.unit_price) == ("White cement", 10, 50)


@pytest.mark.parametrize(
    ("bad_row", "expected_error"),
    [
        ("B,Bolt,-1,", "Row 3, Quantity: “-1” is too low. Use 0 or more."),
        ("a,Again,1,", "Row 3, SKU: Row 2 has the same SKU. Keep one row for each item."),
        ("B,Bolt,1,111", "Row 3, Barcode: Item A has this barcode."),
    ],
)
def test_one_bad_row_is_named_and_nothing_is_imported(client, bad_row, expected_error):
    response = upload(client, f"SKU,Name,Quantity,Barcode\nA,Anchor,5,111\n{bad_row}\n")

    assert (response.json()["fields"]["file"], list_stored_items()) == ([expected_error], [])


@pytest.mark.parametrize("table_format", ["xlsx", "csv"])
def test_exported_file_imports_without_changes(client, organisation, table_format):
    InventoryItemFactory(organisation=organisation, sku="007", name="=SUM(A1)", qty=1.125, barcode="0042")
    content = client.get("/exports/inventory", {"format": table_format}).content

    assert upload(client, content).json()["unchangedCount"] == 1


def test_import_takes_no_query_per_row(client, django_assert_max_num_queries):
    rows = "".join(f"S{index},Item {index},{index}\n" for index in range(300))

    with django_assert_max_num_queries(8):
        assert upload(client, f"SKU,Name,Quantity\n{rows}").json()["createdCount"] == 300

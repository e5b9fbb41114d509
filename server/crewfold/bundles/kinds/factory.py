"""Manufacturing, warehouse and freight."""

from crewfold.bundles.definitions import Bundle, Closing, Figure, ItemChange, Kind, build_field_error
from crewfold.bundles.fields import ChoiceField, LinesField, TextField
from crewfold.bundles.kinds.shared_fields import ASSIGNEE, DUE_DATE, NOTES, PRIORITY
from crewfold.bundles.queries import count_items
from crewfold.bundles.services.effects import add_lines_to_stock, move_item_stock, remove_lines_from_stock
from crewfold.organisations.models import Module


def check_work_order(change: ItemChange) -> None:
    materials = {line.item for line in change.values.get("materials", [])}
    for line in change.values["products"]:
        if line.item in materials:
            raise build_field_error(
                "product_is_material",
                "materials",
                detail=f"item {line.item.id} is in both data.products and data.materials",
                message=f"{line.item.name} is the product, so it cannot also be a material.",
            )


def complete_work_order(change: ItemChange) -> None:
    move_item_stock(change, added=change.values["products"], removed=change.values["materials"])


WORK_ORDER = Kind(
    key="work_order",
    name="Work order",
    plural_name="Work orders",
    icon="cog-transfer-outline",
    code_prefix="WO",
    status_labels=("Planned", "In production", "Completed"),
    start_label="Start",
    close_label="Complete",
    title_label="Job",
    fields=[
        ASSIGNEE,
        DUE_DATE,
        LinesField("products", "Products", adds_stock=True, is_required=True),
        LinesField("materials", "Materials", is_required_to_close=True),
        NOTES,
    ],
    check_rules=check_work_order,
    closing=Closing(complete_work_order, "Its materials leave stock, and its products are added."),
)
GOODS_RECEIPT = Kind(
    key="goods_receipt",
    name="Goods receipt",
    plural_name="Goods receipts",
    icon="package-down",
    code_prefix="GR",
    status_labels=("Expected", "Unloading", "Received"),
    start_label="Unload",
    close_label="Receive",
    title_label="Supplier",
    fields=[
        TextField("deliveryNote", "Delivery note", is_summary=True),
        DUE_DATE,
        LinesField("lines", "Goods", adds_stock=True, is_required=True),
        NOTES,
    ],
    closing=Closing(add_lines_to_stock, "Its goods are added to stock."),
)
SHIPMENT = Kind(
    key="shipment",
    name="Shipment",
    plural_name="Shipments",
    icon="truck-outline",
    code_prefix="SH",
    status_labels=("To pack", "Packing", "Shipped"),
    start_label="Pack",
    close_label="Ship",
    title_label="Consignee",
    fields=[
        TextField("destination", "Destination", is_required=True, is_summary=True),
        ChoiceField(
            "mode",
            "Freight",
            choices={"road": "Road", "sea": "Sea", "air": "Air"},
            default_choice="road",
            is_required=True,
        ),
        TextField("carrier", "Carrier"),
        TextField("trackingNumber", "Tracking number"),
        DUE_DATE,
        LinesField("lines", "Goods", is_required=True),
    ],
    closing=Closing(remove_lines_from_stock, "Its goods leave stock."),
)
MAINTENANCE_JOB = Kind(
    key="maintenance_job",
    name="Maintenance job",
    plural_name="Maintenance jobs",
    icon="wrench-outline",
    code_prefix="MJ",
    status_labels=("Reported", "In repair", "Fixed"),
    start_label="Start repair",
    close_label="Mark fixed",
    title_label="Problem",
    fields=[
        TextField("equipment", "Equipment", is_required=True, is_summary=True),
        PRIORITY,
        ASSIGNEE,
        DUE_DATE,
        NOTES,
    ],
)

FACTORY = Bundle(
    Module.FACTORY,
    kinds=[WORK_ORDER, GOODS_RECEIPT, SHIPMENT, MAINTENANCE_JOB],
    figures=[
        Figure("Open work orders", count_items(WORK_ORDER.key)),
        Figure("To receive", count_items(GOODS_RECEIPT.key)),
        Figure("To ship", count_items(SHIPMENT.key)),
        Figure("To repair", count_items(MAINTENANCE_JOB.key)),
    ],
)

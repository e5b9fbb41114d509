"""Retail billing."""

from dataclasses import replace

from crewfold.bundles.definitions import Bundle, Closing, Figure, ItemChange, Kind, build_field_error
from crewfold.bundles.fields import EmployeeField, ItemField, LinesField, TextField
from crewfold.bundles.kinds.shared_fields import DUE_DATE, NOTES, PAYMENT, PHONE, TAX_RATE
from crewfold.bundles.models import ItemStatus
from crewfold.bundles.queries import count_billed_today, count_items, sum_billed_today
from crewfold.bundles.services.effects import charge_lines, describe_entry, record_sale
from crewfold.core.errors import RuleError
from crewfold.finance.models import EntrySource
from crewfold.finance.services.reversals import check_lines_remain, reverse_entry_part
from crewfold.organisations.models import Module


def price_return_as_sold(change: ItemChange) -> None:
    """Refuse more than remains of the bill, and replace the prices and the tax rate with the bill's."""
    sale = change.values["bill"].entry
    try:
        check_lines_remain(sale, change.values["lines"])
    except RuleError as error:
        raise build_field_error(error.code, "lines", detail=error.detail, message=error.message) from error
    sold_prices = dict(sale.item_lines.values_list("item_id", "unit_price"))
    change.values["lines"] = [replace(line, unit_price=sold_prices[line.item.id]) for line in change.values["lines"]]
    change.values["taxRate"] = sale.tax_rate


def refund_return(change: ItemChange) -> None:
    item = change.item
    item.entry = reverse_entry_part(
        actor=change.actor,
        entry=change.values["bill"].entry,
        date=change.actor.organisation.get_today(),
        lines=change.values["lines"],
        description=describe_entry(change),
        source=EntrySource.BUNDLE,
        ref_id=item.id,
    )
    # The ledger rounds the last refund of a bill so that the refunds add up to what was paid.
    item.amount, item.tax_amount = item.entry.amount, item.entry.tax_amount


BILL = Kind(
    key="bill",
    name="Bill",
    plural_name="Bills",
    icon="receipt-text-outline",
    code_prefix="B",
    status_labels=("On hold", "At the till", "Billed"),
    start_label="Resume",
    close_label="Charge",
    title_label="Customer",
    default_title="Walk-in customer",
    fields=[
        LinesField("lines", "Items", has_prices=True, is_required=True, is_summary=True),
        replace(PAYMENT, is_summary=True),
        TAX_RATE,
    ],
    calculate_charge=charge_lines,
    closing=Closing(record_sale, "The sale is recorded, and its items leave stock.", has_receipt=True),
)
RETURN = Kind(
    key="return",
    name="Return",
    plural_name="Returns",
    icon="keyboard-return",
    code_prefix="RT",
    status_labels=("Requested", "Checking", "Refunded"),
    start_label="Check goods",
    close_label="Refund",
    title_label="Customer",
    title_from="bill",
    fields=[
        ItemField("bill", "Bill", kind=BILL.key, statuses=[ItemStatus.CLOSED], is_required=True, is_fixed=True),
        LinesField(
            "lines",
            "Returned items",
            adds_stock=True,
            default_from="bill",
            is_required=True,
            is_summary=True,
            hint="Refunded at the prices on the bill.",
        ),
        TextField("reason", "Reason", is_summary=True),
    ],
    check_rules=price_return_as_sold,
    calculate_charge=charge_lines,
    closing=Closing(refund_return, "The refund is recorded, and its items go back into stock.", has_receipt=True),
)
DELIVERY_ORDER = Kind(
    key="delivery_order",
    name="Delivery order",
    plural_name="Delivery orders",
    icon="truck-delivery-outline",
    code_prefix="DO",
    status_labels=("To dispatch", "On the way", "Delivered"),
    start_label="Dispatch",
    close_label="Mark delivered",
    title_label="Recipient",
    fields=[
        ItemField("bill", "Bill", kind=BILL.key, statuses=list(ItemStatus), is_required=True),
        TextField("address", "Address", is_required=True, is_summary=True),
        PHONE,
        EmployeeField("driver", "Driver"),
        DUE_DATE,
        NOTES,
    ],
)

RETAIL = Bundle(
    Module.RETAIL,
    kinds=[BILL, RETURN, DELIVERY_ORDER],
    figures=[
        Figure("Sales today", sum_billed_today(BILL.key), is_money=True),
        Figure("Bills", count_billed_today(BILL.key)),
        Figure("Refunds", sum_billed_today(RETURN.key), is_money=True),
        Figure("To deliver", count_items(DELIVERY_ORDER.key)),
    ],
)

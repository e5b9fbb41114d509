from crewfold.bundles.kinds.registry import KINDS
from crewfold.bundles.kinds.shared_fields import PAYMENT
from crewfold.bundles.models import BundleItem
from crewfold.core.errors import RuleError
from crewfold.core.formatting import format_number
from crewfold.core.money import format_money
from crewfold.organisations.documents import PrintableDocument, render_document
from crewfold.organisations.models import Organisation


def render_receipt(organisation: Organisation, item: BundleItem) -> PrintableDocument:
    kind, entry, currency = KINDS[item.kind], item.entry, organisation.currency
    if not (kind.closing and kind.closing.has_receipt and entry and item.closed_at):
        detail = f"item {item.id} of kind {kind.key} and status {item.status} has no receipt"
        raise RuleError("no_receipt", detail=detail, message=f"This {kind.name.lower()} has no receipt.")
    heading = "Refund receipt" if entry.reverses_id else "Receipt"
    lines = [
        {
            "name": line.item.name,
            "qty": f"{format_number(line.qty)} {line.item.unit}",
            "unit_price": format_money(line.unit_price, currency),
            "amount": format_money(line.qty * line.unit_price, currency),
        }
        for line in entry.item_lines.select_related("item")
    ]
    closed_at = item.closed_at.astimezone(organisation.zone)
    context = {
        "heading": heading,
        "item": item,
        "title_label": kind.title_label,
        "closed_at": f"{closed_at.day} {closed_at:%B %Y, %H:%M}",
        "payment": PAYMENT.choices.get(item.data.get(PAYMENT.key)),
        "refunded_code": entry.reverses.reference if entry.reverses else "",
        "lines": lines,
        "amount": format_money(entry.amount, currency),
        "tax_rate": format_number(entry.tax_rate) if entry.tax_rate else "",
        "tax_amount": format_money(entry.tax_amount, currency),
        "total": format_money(entry.total, currency),
    }
    title = f"{heading} {item.code}"
    return render_document("documents/receipt.html", organisation=organisation, title=title, context=context)

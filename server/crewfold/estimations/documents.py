"""The estimation as the customer receives it."""

from decimal import Decimal

from crewfold.core.formatting import format_date, format_number
from crewfold.core.money import format_money, round_money
from crewfold.estimations.models import Estimation, EstimationLine, EstimationStatus, LineKind
from crewfold.organisations.documents import PrintableDocument, build_pdf_name, render_document

SECTION_TITLES = {LineKind.MATERIAL: "Materials", LineKind.LABOUR: "Labour", LineKind.OVERHEAD: "Overheads"}


def format_amount(amount: Decimal, currency: str) -> str:
    """Show at least the currency's decimals, and more where a rate has them."""
    rounded_amount = round_money(amount, currency)
    return f"{rounded_amount if rounded_amount == amount else amount.normalize():,f}"


def build_section(kind: LineKind, lines: list[EstimationLine], currency: str) -> dict[str, object]:
    return {
        "title": SECTION_TITLES[kind],
        "is_overhead": kind == LineKind.OVERHEAD,
        "total": format_amount(sum((line.amount for line in lines), Decimal(0)), currency),
        "lines": [
            {
                "desc": line.desc,
                "qty": f"{line.qty.normalize():,f}",
                "rate": format_amount(line.rate, currency),
                "amount": format_amount(line.amount, currency),
            }
            for line in lines
        ],
    }


def get_estimation_document(estimation: Estimation) -> PrintableDocument:
    title = f"Estimation {estimation.reference}"
    if estimation.status == EstimationStatus.SENT:
        return PrintableDocument(html=estimation.sent_html, file_name=build_pdf_name(title))
    organisation = estimation.organisation
    currency, today = organisation.currency, organisation.get_today()
    lines_by_kind = {kind: [line for line in estimation.lines.all() if line.kind == kind] for kind in LineKind}
    context = {
        "estimation": estimation,
        "date": f"{format_date(today)} {today.year}",
        "sections": [build_section(kind, lines, currency) for kind, lines in lines_by_kind.items() if lines],
        "overhead_pct": format_number(estimation.overhead_pct),
        "subtotal": format_money(estimation.subtotal, currency),
        "overhead_amount": format_money(estimation.overhead_amount, currency),
        "total": format_money(estimation.total, currency),
    }
    return render_document("estimations/estimation.html", organisation=organisation, title=title, context=context)

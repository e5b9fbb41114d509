"""The printable payslip."""

from crewfold.core.formatting import format_month
from crewfold.core.money import format_amount, format_money
from crewfold.organisations.documents import PrintableDocument, render_document
from crewfold.organisations.models import Organisation
from crewfold.payroll.models import Payslip, RunStatus
from crewfold.payroll.statement import StatementSection, list_statement_lines


def render_payslip(payslip: Payslip, organisation: Organisation) -> PrintableDocument:
    currency = organisation.currency
    lines = list_statement_lines(payslip, currency)
    rows_by_section = {
        section: [(line, format_amount(line.amount, currency)) for line in lines if line.section == section]
        for section in StatementSection
    }
    gratuity_rows = rows_by_section.pop(StatementSection.GRATUITY)
    context = {
        "payslip": payslip,
        "month": format_month(payslip.month),
        "is_draft": payslip.run.status == RunStatus.DRAFT,
        "pay_sections": [(section.label, rows) for section, rows in rows_by_section.items() if rows],
        "gratuity_rows": gratuity_rows,
        "net": format_money(payslip.net, currency),
        "unrecovered": format_money(payslip.unrecovered, currency),
        "gratuity_to_date": format_money(payslip.gratuity_to_date, currency),
    }
    title = f"Payslip {payslip.month:%Y-%m} {payslip.employee_name}"
    return render_document("payroll/payslip.html", organisation=organisation, title=title, context=context)

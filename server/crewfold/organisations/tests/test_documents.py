from crewfold.organisations.documents import render_document
from crewfold.organisations.models import Organisation


def test_render_document_escapes_the_letterhead():
    organisation = Organisation(name="<b>Noor</b>", address="<i>Dubai</i>")

    html = render_document("documents/base.html", organisation=organisation, title="Payslip", context={}).html

    assert "&lt;b&gt;Noor&lt;/b&gt;" in html
    assert "<i>" not in html


def test_render_document_names_the_file_after_its_title():
    document = render_document("documents/base.html", organisation=Organisation(), title="Payslip ../عمر", context={})

    assert document.file_name == "payslip-عمر.pdf"

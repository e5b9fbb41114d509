"""Previews, issues and archives letters."""

from dataclasses import asdict
from datetime import date
from uuid import UUID

from django.core.files.base import File
from django.db import transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import RuleError, TooLargeError
from crewfold.letters.models import Letter, LetterTemplate
from crewfold.letters.wording import LetterContent, write_letter
from crewfold.notifications.live import publish_stale_paths
from crewfold.notifications.models import NoticeTarget
from crewfold.notifications.services import notify_users
from crewfold.organisations.documents import render_document
from crewfold.organisations.models import Organisation, Role
from crewfold.people.locks import lock_organisation
from crewfold.people.models import Employee, EmployeeStatus, User
from crewfold.people.selectors import get_active_users

LETTER_PATHS = ("/letters", "/home")
MAX_PDF_BYTES = 5 * 1024 * 1024
PDF_SIGNATURE = b"%PDF-"


def check_recipient(employee: Employee, *, template: LetterTemplate, month: date, today: date) -> None:
    if employee.status == EmployeeStatus.CANDIDATE or employee.join_date is None or employee.join_date > today:
        detail = f"employee {employee.id} has status {employee.status} and join_date {employee.join_date}"
        message = f"{employee.name} has not started work yet."
        raise RuleError("employee_not_joined", detail=detail, message=message, field="employee_id")
    first_month, last_day = employee.join_date.replace(day=1), min(today, employee.exit_date or today)
    if template == LetterTemplate.EMPLOYEE_OF_MONTH and not first_month <= month <= last_day:
        raise RuleError(
            "month_outside_employment",
            detail=f"month {month:%Y-%m} must be between {first_month:%Y-%m} and {last_day:%Y-%m}",
            message=f"Choose a month from {first_month:%B %Y} to {last_day:%B %Y}, while they worked here.",
            field="month",
        )


def preview_letter(
    *, actor: User, employee: Employee, template: str, month: date | None = None, message: str = ""
) -> LetterContent:
    """`month` applies to the employee of the month, and defaults to the current one."""
    today = actor.organisation.get_today()
    month = month or today.replace(day=1)
    check_recipient(employee, template=LetterTemplate(template), month=month, today=today)
    return write_letter(actor=actor, employee=employee, template=LetterTemplate(template), month=month, message=message)


def generate_reference(organisation: Organisation) -> str:
    """Number letters from 1 each year. The caller holds the organisation lock, and no letter is ever deleted."""
    prefix = f"LTR-{organisation.get_today().year}-"
    letter_count = Letter.objects.filter(organisation=organisation, reference__startswith=prefix).count()
    return f"{prefix}{letter_count + 1:04}"


def announce_letter(letter: Letter, *, actor: User) -> None:
    recipients = get_active_users(actor.organisation).filter(employee=letter.employee)
    notify_users(
        list(recipients.values_list("id", flat=True)),
        organisation_id=letter.organisation_id,
        title=f"You have a new letter: {letter.get_template_display()}",
        body=f"Issued by {actor.employee.name}",
        target=NoticeTarget.LETTER,
        target_id=letter.id,
        stale_paths=LETTER_PATHS,
    )
    publish_stale_paths(LETTER_PATHS, organisation_id=letter.organisation_id, roles=[Role.HR])


@transaction.atomic
def issue_letter(
    *, actor: User, id: UUID, employee: Employee, template: str, month: date | None = None, message: str = ""
) -> Letter:
    organisation = actor.organisation
    lock_organisation(organisation)
    content = preview_letter(actor=actor, employee=employee, template=template, month=month, message=message)
    reference = generate_reference(organisation)
    document = render_document(
        "letters/letter.html",
        organisation=organisation,
        title=f"{content.title} {reference}",
        context={"content": content, "reference": reference, "is_award": template != LetterTemplate.EXPERIENCE},
    )
    letter = Letter.objects.create(
        id=id,
        organisation=organisation,
        employee=employee,
        template=template,
        reference=reference,
        issued_by=actor,
        content=asdict(content),
        html=document.html,
    )
    after = {"letter": content.title, "reference": reference}
    record_audit_entry(
        actor=actor, category=AuditCategory.PEOPLE, action="Issued letter", subject=employee, after=after
    )
    announce_letter(letter, actor=actor)
    return letter


@transaction.atomic
def store_letter_pdf(*, letter: Letter, file: "File[bytes]") -> None:
    """Keep the first PDF that is uploaded. A later upload, such as a retry, changes nothing."""
    if file.size > MAX_PDF_BYTES:
        detail = f"file has {file.size} bytes, limit is {MAX_PDF_BYTES}"
        raise TooLargeError("file_too_large", detail=detail, message="A letter’s PDF can be up to 5 MB.")
    if file.read(len(PDF_SIGNATURE)) != PDF_SIGNATURE:
        raise RuleError("not_a_pdf", detail="file lacks the PDF signature", message="This is not a PDF.", field="file")
    locked_letter = Letter.objects.select_for_update().get(id=letter.id)
    if not locked_letter.pdf:
        locked_letter.pdf.save(f"{letter.id}.pdf", file, save=False)
        locked_letter.save(update_fields=["pdf"])

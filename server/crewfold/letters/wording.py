"""What each letter says. The app's preview and the printed page both lay out this content."""

from dataclasses import dataclass
from datetime import date

from dateutil.relativedelta import relativedelta

from crewfold.core.formatting import format_count, format_date
from crewfold.letters.models import LetterTemplate
from crewfold.organisations.models import Organisation
from crewfold.people.models import Employee, User


@dataclass(frozen=True)
class LetterContent:
    organisation_name: str
    organisation_address: str
    date: str
    title: str
    subtitle: str
    recipient_name: str
    recipient_role: str
    paragraphs: list[str]
    signatory_name: str
    signatory_title: str


def isolate_text(text: str) -> str:
    """Wrap non-ASCII `text` in directional isolates, so that an Arabic name does not reorder the sentence around it."""
    return text if text.isascii() else f"\N{FIRST STRONG ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


def format_long_date(value: date) -> str:
    return f"{format_date(value)} {value.year}"


def format_service_length(join_date: date, exit_date: date) -> str:
    length = relativedelta(exit_date + relativedelta(days=1), join_date)
    parts = [format_count(count, unit) for count, unit in ((length.years, "year"), (length.months, "month")) if count]
    return " and ".join(parts) or format_count(length.days, "day")


def describe_employment(employee: Employee, organisation: Organisation) -> str:
    assert employee.join_date, "check_recipient refuses an employee without a join_date"
    name, employer = isolate_text(employee.name), isolate_text(organisation.name)
    role = f"as {isolate_text(employee.job_title)} " if employee.job_title else ""
    position = f"{role}in the {isolate_text(employee.department)} department"
    joined = format_long_date(employee.join_date)
    if employee.exit_date and employee.exit_date <= organisation.get_today():
        period = f"from {joined} to {format_long_date(employee.exit_date)}"
        length = format_service_length(employee.join_date, employee.exit_date)
        return (
            f"This is to certify that {name} was employed by {employer} {period}, a period of {length}, "
            f"and last worked {position}."
        )
    period = f"since {joined}"
    last_day = f" Their last working day is {format_long_date(employee.exit_date)}." if employee.exit_date else ""
    return f"This is to certify that {name} has been employed by {employer} {period}, and works {position}.{last_day}"


def write_standard_text(
    template: LetterTemplate, *, employee: Employee, organisation: Organisation, month: date
) -> tuple[str, str]:
    """Return the opening and the closing paragraph. HR's own message goes between them."""
    employer, department = isolate_text(organisation.name), isolate_text(employee.department)
    match template:
        case LetterTemplate.APPRECIATION:
            return (
                f"On behalf of {employer}, thank you for your work in the {department} department. "
                "Your commitment, and the care that you bring to it, have been noticed and are greatly valued.",
                "Please accept this letter as a lasting record of our appreciation.",
            )
        case LetterTemplate.EMPLOYEE_OF_MONTH:
            return (
                f"We at {employer} are proud to name you Employee of the Month for {month:%B %Y}, "
                f"in recognition of your outstanding contribution to the {department} department.",
                "Congratulations, and thank you for the example that you set.",
            )
        case LetterTemplate.EXPERIENCE:
            return (
                describe_employment(employee, organisation),
                "This certificate is issued as a record of their service. We wish them every success.",
            )


def write_letter(
    *, actor: User, employee: Employee, template: LetterTemplate, month: date, message: str
) -> LetterContent:
    organisation = actor.organisation
    opening, closing = write_standard_text(template, employee=employee, organisation=organisation, month=month)
    subtitles = {
        LetterTemplate.EMPLOYEE_OF_MONTH: f"{month:%B %Y}",
        LetterTemplate.EXPERIENCE: "To whom it may concern",
    }
    return LetterContent(
        organisation_name=organisation.name,
        organisation_address=organisation.address,
        date=format_long_date(organisation.get_today()),
        title=str(template.label),
        subtitle=subtitles.get(template, ""),
        recipient_name=employee.name,
        recipient_role=" · ".join(isolate_text(text) for text in (employee.job_title, employee.department) if text),
        paragraphs=[opening, *filter(None, map(str.strip, message.splitlines())), closing],
        signatory_name=actor.employee.name,
        signatory_title=actor.employee.job_title or "Human resources",
    )

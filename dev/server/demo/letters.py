from datetime import timedelta
from uuid import uuid4

from crewfold.letters.models import LetterTemplate
from crewfold.letters.services import issue_letter
from dev.server.demo.company import DemoCompany

# Username, template and HR's message.
LETTERS = [
    ("priya", LetterTemplate.EXPERIENCE, "Priya prepares the shop drawings for our curtain wall projects."),
    ("layla", LetterTemplate.APPRECIATION, "The client singled out your team’s handover of Harbour School."),
    ("omar", LetterTemplate.EXPERIENCE, ""),
    ("bilal", LetterTemplate.APPRECIATION, "Your crew has worked 180 days without a lost-time injury."),
    ("omar", LetterTemplate.EMPLOYEE_OF_MONTH, "You closed the Marina snag list two weeks ahead of the programme."),
]


def load_letters(company: DemoCompany) -> None:
    last_month = (company.today.replace(day=1) - timedelta(days=1)).replace(day=1)
    for username, template, message in LETTERS:
        employee = company.users[username].employee
        issue_letter(
            actor=company.hr, id=uuid4(), employee=employee, template=template, month=last_month, message=message
        )

from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from crewfold.organisations.models import Organisation
from dev.server.demo.attendance import load_attendance
from dev.server.demo.bundles import load_bundles
from dev.server.demo.company import DEMO_CODE, create_demo_company, create_empty_organisation
from dev.server.demo.crm import load_crm
from dev.server.demo.devices import load_devices
from dev.server.demo.employee_import import load_new_crew
from dev.server.demo.estimations import load_estimations
from dev.server.demo.finance import load_finance
from dev.server.demo.inventory import load_inventory
from dev.server.demo.leave import load_leave
from dev.server.demo.letters import load_letters
from dev.server.demo.meetings import load_meetings
from dev.server.demo.notices import backdate_notices
from dev.server.demo.overtime import load_overtime
from dev.server.demo.payroll import load_payroll
from dev.server.demo.people import load_people
from dev.server.demo.projects import load_projects
from dev.server.demo.timesheets import load_timesheets
from dev.server.demo.todos import load_todos


class Command(BaseCommand):
    help = "Load the demo company and an empty organisation, unless they exist."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if Organisation.objects.filter(code=DEMO_CODE).exists():
            return
        create_empty_organisation()
        company = create_demo_company()
        load_new_crew(company)
        load_people(company)
        load_leave(company)
        load_letters(company)
        load_overtime(company)
        load_todos(company)
        load_meetings(company)
        load_projects(company)
        load_timesheets(company)
        load_estimations(company)
        load_attendance(company)
        load_inventory(company)
        load_finance(company)
        load_payroll(company)
        load_crm(company)
        load_bundles(company)
        load_devices(company)
        backdate_notices(company)
        self.stdout.write(f"Loaded the demo company with code {DEMO_CODE}.")

"""A crew that starts next month, imported from a file, whose logins wait to be handed out."""

from datetime import timedelta
from io import BytesIO

from crewfold.core.dates import get_month_end
from crewfold.core.tables import TableFormat, write_table
from crewfold.core.tables.writer import CellValue
from crewfold.workflows.services.employee_import.importing import import_employees
from crewfold.workflows.services.one_time_logins import create_next_login, queue_logins
from dev.server.demo.company import DemoCompany

TITLES = ["Employee number", "Name", "Department", "Job title", "Join date", "Monthly basic", "Manager"]
NAMES = ["Binod Tamang", "Chidi Nwosu", "Jamal Uddin", "Rodel Bautista"]


def load_new_crew(company: DemoCompany) -> None:
    join_date = get_month_end(company.today) + timedelta(days=1)
    rows: list[list[CellValue]] = [
        [f"C{number}", name, "Civil", "Scaffolder", join_date, 2800, "Layla Haddad"]
        for number, name in enumerate(NAMES, start=201)
    ]
    import_employees(actor=company.hr, file=BytesIO(write_table(TITLES, rows, TableFormat.CSV)), dry_run=False)
    queue_logins(actor=company.hr)
    while create_next_login():
        pass

from datetime import timedelta
from decimal import Decimal

from django.core.files.uploadedfile import SimpleUploadedFile

from crewfold.core.dates import list_working_dates
from crewfold.core.tables import TableFormat, write_table
from crewfold.projects.models import Task
from crewfold.timesheets.models import EntrySource, TimesheetEntry
from crewfold.timesheets.services.linking import link_timecard
from dev.server.demo.company import DemoCompany

HISTORY_DAYS = 14
# By username: each task's title and the hours of a usual day.
QUICK_WORK = {
    "omar": [("Curtain wall inspection", 5), ("Ground floor blockwork", 3)],
    "priya": [("Shop drawings for curtain wall", 8)],
    "layla": [("Curtain wall inspection", 2)],
    "daniel": [("Entrance canopy", 2)],
}
GROUP_TASK_BY_DEPARTMENT = {
    "Facade": "Install glazing, levels 1 to 8",
    "Civil": "Ground floor blockwork",
    "MEP": "Chilled water piping",
}


def link_earlier_timecard(company: DemoCompany) -> None:
    start_date = company.today - timedelta(days=HISTORY_DAYS + 7)
    dates = list_working_dates(start_date, start_date + timedelta(days=6), working_days=range(1, 7), holidays=())
    rows = [(day, 8, "Marina Tower facade", "Survey slab edges") for day in dates]
    content = write_table(["Date", "Hours", "Project", "Task"], rows, TableFormat.XLSX)
    link_timecard(actor=company.users["omar"], file=SimpleUploadedFile("Omar timecard.xlsx", content), dry_run=False)


def load_timesheets(company: DemoCompany) -> None:
    organisation, today = company.organisation, company.today
    tasks = {task.title: task for task in Task.objects.filter(organisation=organisation)}
    work = [
        (company.users[username].employee, title, hours, EntrySource.QUICK)
        for username, usual_day in QUICK_WORK.items()
        for title, hours in usual_day
    ] + [
        (employee, GROUP_TASK_BY_DEPARTMENT[employee.department], 8, EntrySource.GROUP)
        for employee in company.employees
        if employee.department in GROUP_TASK_BY_DEPARTMENT
    ]
    start_date = today - timedelta(days=HISTORY_DAYS)
    dates = list_working_dates(start_date, today, working_days=organisation.working_days, holidays=())
    TimesheetEntry.objects.bulk_create(
        TimesheetEntry(
            organisation=organisation,
            employee=employee,
            project_id=tasks[title].project_id,
            task=tasks[title],
            date=day,
            hours=hours + Decimal(company.random.randint(-2, 2)) / 2,
            source=source,
        )
        for day in dates
        for employee, title, hours, source in work
        if day < today or source == EntrySource.QUICK
    )
    link_earlier_timecard(company)

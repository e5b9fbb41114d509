"""Posted months, each paid from the bank, and a draft for the current one."""

from datetime import date, timedelta
from decimal import Decimal

from crewfold.core.dates import add_months, get_month_end, list_working_dates
from crewfold.core.formatting import format_month
from crewfold.core.money import round_money
from crewfold.finance.models import SystemAccount
from crewfold.finance.services.journals import build_system_postings, create_journal
from crewfold.finance.services.posting import post_entry
from crewfold.leave.services.requests import approve_leave_request, submit_leave_request
from crewfold.organisations.selectors import get_holiday_dates
from crewfold.overtime.services import approve_overtime_request, submit_overtime_request
from crewfold.payroll.models import ItemKind, PayrollRun, PendingAnnouncement
from crewfold.payroll.services.drafts import calculate_payroll_run
from crewfold.payroll.services.items import add_payroll_item
from crewfold.payroll.services.posting import post_payroll_run
from crewfold.people.models import Employee
from crewfold.people.selectors import annotate_pay
from dev.server.demo.company import DemoCompany
from dev.server.demo.leave import backdate_request

POSTED_MONTH_COUNT = 5
OVERTIME_USERNAMES = ["arjun", "ahmed", "anil", "deepak"]
# Username, kind, description and amount.
DRAFT_ITEMS = [
    ("priya", ItemKind.DEDUCTION, "Salary advance, 2 of 3", 750),
    ("ahmed", ItemKind.DEDUCTION, "Phone instalment", 120),
    ("daniel", ItemKind.ADJUSTMENT, "Commission, Harbour School", 4200),
]


def set_opening_gratuity(company: DemoCompany, first_month: date) -> None:
    employees = Employee.objects.filter(organisation=company.organisation, join_date__lt=first_month)
    for employee_id, join_date, basic in annotate_pay(employees, on_date=first_month).values_list(
        "id",
        "join_date",
        "monthly_basic",  # type: ignore[misc]
    ):
        balance = round_money(basic * 21 * (first_month - join_date).days / (30 * 365), company.organisation.currency)
        Employee.objects.filter(id=employee_id).update(opening_gratuity=balance)


def add_overtime(company: DemoCompany, username: str, day: date) -> None:
    request = submit_overtime_request(
        actor=company.users[username],
        start_date=day,
        unit="hours",
        amount=Decimal(company.random.choice([3, 4, 6, 8, 12])),
        compensation="cash",
        reason="Finishing before the inspection",
    )
    approve_overtime_request(actor=company.hr, overtime_request=request)
    backdate_request(request, company=company, days_ago=(company.today - day).days + 1)


def add_late_unpaid_leave(company: DemoCompany, month: date) -> None:
    organisation, month_end = company.organisation, get_month_end(month)
    holidays = get_holiday_dates(organisation=organisation, start_date=month, end_date=month_end)
    day = list_working_dates(month, month_end, working_days=organisation.working_days, holidays=holidays)[-1]
    request = submit_leave_request(
        actor=company.users["deepak"], type_code="unpaid", start_date=day, end_date=day, reason="Embassy visit"
    )
    approve_leave_request(actor=company.hr, leave_request=request)


def pay_salaries(company: DemoCompany, run: PayrollRun) -> None:
    net_debits = {SystemAccount.SALARIES_PAYABLE: run.net, SystemAccount.BANK: -run.net}
    journal = create_journal(
        organisation=company.organisation,
        postings=build_system_postings(company.organisation, net_debits),
        date=get_month_end(run.month),
        description=f"Salary transfer for {format_month(run.month)}",
    )
    post_entry(actor=company.users["meera"], entry=journal)


def load_payroll(company: DemoCompany) -> None:
    organisation, hr, current_month = company.organisation, company.hr, company.today.replace(day=1)
    months = [add_months(current_month, offset) for offset in range(-POSTED_MONTH_COUNT, 0)]
    set_opening_gratuity(company, months[0])
    for index, month in enumerate(months):
        add_overtime(company, "omar" if index % 2 else "arjun", month + timedelta(days=4))
        run, _ = calculate_payroll_run(actor=hr, organisation=organisation, month=month)
        # Only the latest month's notices belong in the inbox.
        PendingAnnouncement.objects.filter(organisation=organisation).delete()
        post_payroll_run(actor=hr, run=run)
        pay_salaries(company, run)

    add_late_unpaid_leave(company, months[-1])
    for username in OVERTIME_USERNAMES:
        add_overtime(company, username, current_month)
    run, _ = calculate_payroll_run(actor=hr, organisation=organisation, month=current_month)
    for username, kind, description, amount in DRAFT_ITEMS:
        employee = company.users[username].employee
        add_payroll_item(
            actor=hr, run=run, employee=employee, kind=kind, description=description, amount=Decimal(amount)
        )

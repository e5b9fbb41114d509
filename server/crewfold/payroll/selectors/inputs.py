"""Loads a run's inputs, in a fixed number of queries and without building a model per employee."""

from uuid import UUID

from crewfold.approvals.models import RequestStatus
from crewfold.core.dates import get_month_end
from crewfold.leave.models import LeaveRequest
from crewfold.organisations.models import Holiday, Organisation
from crewfold.overtime.models import convert_to_hours
from crewfold.overtime.selectors import get_unpaid_cash_overtime
from crewfold.payroll.calculation.inputs import EmployeeInputs, Item, Overtime, Rate, RunInputs, UnpaidLeave
from crewfold.payroll.models import PayrollRun
from crewfold.payroll.selectors.history import add_posted_history
from crewfold.people.models import Employee, EmployeeStatus, PayRate


def load_employees(organisation: Organisation) -> dict[UUID, EmployeeInputs]:
    employees = Employee.objects.filter(organisation=organisation).exclude(status=EmployeeStatus.CANDIDATE)
    copied_columns = ("id", "employee_number", "name", "department", "job_title", "iban", "join_date", "exit_date")
    return {
        row["id"]: EmployeeInputs(
            working_days=row.pop("working_days") or organisation.working_days,
            gratuity_brought_forward=row.pop("opening_gratuity"),
            **row,
        )
        for row in map(dict, employees.values(*copied_columns, "working_days", "opening_gratuity"))
    }


def load_run_inputs(run: PayrollRun) -> RunInputs:
    organisation, month_end = run.organisation, get_month_end(run.month)
    employees = load_employees(organisation)

    rates = PayRate.objects.filter(organisation=organisation, effective_month__lte=month_end)
    rate_rows = rates.order_by("effective_month").values_list("employee_id", *Rate._fields)
    unpaid_leave = LeaveRequest.objects.filter(
        organisation=organisation, status=RequestStatus.APPROVED, leave_type__is_paid=False, start_date__lte=month_end
    )
    overtime = get_unpaid_cash_overtime(organisation_id=organisation.id, end_date=month_end)
    overtime_rows = overtime.order_by("start_date", "id").values_list(
        "employee_id", "id", "start_date", "unit", "amount"
    )
    item_rows = run.items.order_by("created_at", "id").values_list("employee_id", *Item._fields)

    # A row of a candidate, or of someone added since `employees` was read, has no entry.
    for employee_id, *rate in rate_rows:
        if employee := employees.get(employee_id):
            employee.rates.append(Rate(*rate))
    for employee_id, *leave in unpaid_leave.values_list("employee_id", *UnpaidLeave._fields):
        if employee := employees.get(employee_id):
            employee.unpaid_leave.append(UnpaidLeave(*leave))
    for employee_id, request_id, day, unit, amount in overtime_rows:
        if employee := employees.get(employee_id):
            employee.overtime.append(Overtime(request_id, day, convert_to_hours(unit=unit, amount=amount)))
    for employee_id, *item in item_rows:
        if employee := employees.get(employee_id):
            employee.items.append(Item(*item))
    add_posted_history(run, employees)

    holidays = frozenset(Holiday.objects.filter(organisation=organisation).values_list("date", flat=True))
    return RunInputs(month=run.month, currency=organisation.currency, holidays=holidays, employees=employees)

from datetime import date

from tests.api import create_client, list_all
from tests.factories import PayRateFactory, UserFactory


def create_paid_user(organisation, basic=30000, allowances=0, **employee_values):
    """Return a user with pay from their join date, which defaults to 1 March 2025."""
    values = {"iban": "AE070331234567890123456", **employee_values}
    user = UserFactory(organisation=organisation, **{f"employee__{name}": value for name, value in values.items()})
    PayRateFactory(employee=user.employee, monthly_basic=basic, monthly_allowances=allowances)
    return user


def set_basic(user, basic, month):
    PayRateFactory(employee=user.employee, monthly_basic=basic, effective_month=date.fromisoformat(f"{month}-01"))


def change_employee(user, **changes):
    for name, value in changes.items():
        setattr(user.employee, name, value)
    user.employee.save()


def list_lines(payslip, section):
    return [(line["description"], line["amount"]) for line in payslip["lines"] if line["section"] == section]


class PayrollClient:
    """The payroll API, called as HR. Months are `YYYY-MM`, and runs and payslips are reply bodies."""

    def __init__(self, hr):
        self.hr = hr

    @property
    def client(self):
        return create_client(self.hr)

    def send_calculate(self, month="2027-03"):
        return self.client.post("/payroll/runs", {"month": month})

    def send_post(self, run, **body):
        return self.client.post(f"/payroll/runs/{run['id']}/post", body)

    def send_item(self, run, user, amount, kind="deduction", **overrides):
        body = {"runId": run["id"], "employeeId": str(user.employee_id), "kind": kind, "amount": amount}
        return self.client.post("/payroll/items", {**body, "description": "Salary advance", **overrides})

    def calculate(self, month="2027-03"):
        response = self.send_calculate(month)
        assert response.status_code in (200, 201), response.json()
        return response.json()

    def post(self, month="2027-03"):
        response = self.send_post(self.calculate(month))
        assert response.status_code == 200, response.json()
        return response.json()

    def list_payslips(self, run, **params):
        return list_all(self.client, f"/payroll/runs/{run['id']}/payslips", **params)

    def find_payslip(self, run, user):
        """Return the detail of the user's payslip, or None when the run has none."""
        rows = self.list_payslips(run, search=user.employee.employee_number)
        return self.client.get(f"/payslips/{rows[0]['id']}").json() if rows else None

    def calculate_payslip(self, user, month="2027-03"):
        return self.find_payslip(self.calculate(month), user)

    def get_gratuity_line(self, run, user):
        [line] = list_all(self.client, f"/payroll/runs/{run['id']}/gratuity", search=user.employee.employee_number)
        return line

from tests.permissions import EVERYONE, Allowed

HR = Allowed("hr", "payroll")
EMPLOYEES = Allowed(EVERYONE, "payroll")

PERMISSIONS = {
    "GET /payroll/runs": HR,
    "POST /payroll/runs": HR,
    "GET /payroll/runs/{id}": HR,
    "POST /payroll/runs/{id}/post": HR,
    "GET /payroll/runs/{id}/payslips": HR,
    "GET /payroll/runs/{id}/gratuity": HR,
    "GET /payroll/runs/{id}/exports/register": HR,
    "GET /payroll/runs/{id}/exports/gratuity": HR,
    "GET /payroll/runs/{id}/exports/bank-transfers": HR,
    "POST /payroll/items": HR,
    "DELETE /payroll/items/{id}": HR,
    "GET /payslips": EMPLOYEES,
    "GET /payslips/gratuity": EMPLOYEES,
    "GET /payslips/{id}": EMPLOYEES,
    "GET /payslips/{id}/document": EMPLOYEES,
}

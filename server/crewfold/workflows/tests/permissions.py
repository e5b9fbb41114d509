from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "POST /imports/employees": Allowed("hr", "hr"),
    "GET /imports/employees/template": Allowed("hr", "hr"),
    "GET /exports/employees": Allowed("hr", "hr"),
    "GET /one-time-logins": Allowed("hr", "hr"),
    "GET /one-time-logins/progress": Allowed("hr", "hr"),
    "POST /one-time-logins/issue": Allowed("hr", "hr"),
    "GET /one-time-logins/export": Allowed("hr", "hr"),
    "GET /employees": Allowed("hr", "hr"),
    "POST /employees": Allowed("hr", "hr"),
    "GET /employees/summary": Allowed("hr", "hr"),
    "GET /employees/{id}": Allowed("hr", "hr"),
    "PATCH /employees/{id}": Allowed("hr", "hr"),
    "DELETE /employees/{id}": Allowed("hr", "hr"),
    "GET /employees/{id}/pay-rates": Allowed("hr", "hr"),
    "GET /employees/{id}/history": Allowed("hr", "hr"),
    "POST /employees/{id}/hire": Allowed("hr", "hr"),
    "POST /employees/{id}/exit": Allowed("hr", "hr"),
    "GET /organisation": Allowed(EVERYONE),
    "GET /organisation/options": Allowed("admin"),
    "PATCH /organisation": Allowed("admin"),
}

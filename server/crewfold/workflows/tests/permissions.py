from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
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

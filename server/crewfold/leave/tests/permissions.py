from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /holidays": Allowed(EVERYONE),
    "POST /holidays": Allowed("hr"),
    "PATCH /holidays/{id}": Allowed("hr"),
    "DELETE /holidays/{id}": Allowed("hr"),
    "GET /leave/balances": Allowed(EVERYONE, "hr"),
    "POST /leave/adjustments": Allowed("hr", "hr"),
    "GET /leave/movements": Allowed(EVERYONE, "hr"),
    "GET /leave/calendar": Allowed(EVERYONE, "hr"),
    "GET /leave/allocations": Allowed("hr", "hr"),
    "POST /leave/allocations": Allowed("hr", "hr"),
    "GET /leave/types": Allowed("hr", "hr"),
    "POST /leave/types": Allowed("hr", "hr"),
    "PATCH /leave/types/{id}": Allowed("hr", "hr"),
    "GET /leave": Allowed(EVERYONE, "hr"),
    "POST /leave": Allowed(EVERYONE, "hr"),
    "GET /leave/{id}": Allowed(EVERYONE, "hr"),
    "POST /leave/{id}/approve": Allowed("manager hr", "hr"),
    "POST /leave/{id}/refuse": Allowed("manager hr", "hr"),
    "POST /leave/{id}/cancel": Allowed(EVERYONE, "hr"),
}

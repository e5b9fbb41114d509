from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /overtime": Allowed(EVERYONE, "hr"),
    "POST /overtime": Allowed(EVERYONE, "hr"),
    "GET /overtime/preview": Allowed(EVERYONE, "hr"),
    "GET /overtime/{id}": Allowed(EVERYONE, "hr"),
    "POST /overtime/{id}/approve": Allowed("manager hr", "hr"),
    "POST /overtime/{id}/refuse": Allowed("manager hr", "hr"),
    "POST /overtime/{id}/cancel": Allowed(EVERYONE, "hr"),
}

from tests.permissions import Allowed

ROUTES = [
    "GET /inventory",
    "POST /inventory",
    "GET /inventory/summary",
    "GET /inventory/{id}",
    "PATCH /inventory/{id}",
    "DELETE /inventory/{id}",
    "POST /inventory/{id}/adjust",
    "GET /inventory/{id}/movements",
    "POST /imports/inventory",
    "GET /exports/inventory",
]
MODULES = "crm finance factory retail hospitality education construction"
PERMISSIONS = dict.fromkeys(ROUTES, Allowed("sales accountant operator", MODULES))

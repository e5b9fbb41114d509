from tests.permissions import Allowed

PERMISSIONS = {
    "GET /leads": Allowed("sales", "crm"),
    "POST /leads": Allowed("sales", "crm"),
    "GET /leads/counts": Allowed("sales", "crm"),
    "GET /leads/{id}": Allowed("sales", "crm"),
    "PATCH /leads/{id}": Allowed("sales", "crm"),
    "POST /leads/{id}/convert": Allowed("sales", "crm"),
    "GET /opportunities": Allowed("sales", "crm"),
    "POST /opportunities": Allowed("sales", "crm"),
    "GET /opportunities/pipeline": Allowed("sales", "crm"),
    "GET /opportunities/{id}": Allowed("sales", "crm"),
    "PATCH /opportunities/{id}": Allowed("sales", "crm"),
    "GET /opportunities/{id}/history": Allowed("sales", "crm"),
}

from tests.permissions import Allowed

OPERATORS = Allowed("operator", "factory retail hospitality education construction")

PERMISSIONS = {
    "GET /bundles/{id}": OPERATORS,
    "GET /bundle-items": OPERATORS,
    "POST /bundle-items": OPERATORS,
    "GET /bundle-items/summary": OPERATORS,
    "GET /bundle-items/{id}": OPERATORS,
    "PATCH /bundle-items/{id}": OPERATORS,
    "DELETE /bundle-items/{id}": OPERATORS,
    "GET /bundle-items/{id}/receipt": OPERATORS,
}

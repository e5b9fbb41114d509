from tests.permissions import Allowed

ROUTES = [
    "GET /accounts",
    "POST /accounts",
    "GET /accounts/{id}",
    "PATCH /accounts/{id}",
    "DELETE /accounts/{id}",
    "GET /ledger",
    "POST /ledger",
    "GET /ledger/{id}",
    "PATCH /ledger/{id}",
    "DELETE /ledger/{id}",
    "POST /ledger/{id}/post",
    "POST /ledger/{id}/pay",
    "POST /ledger/{id}/reverse",
    "GET /reports/summary",
    "GET /reports/profit-and-loss",
    "GET /reports/profit-and-loss/export",
    "GET /reports/trial-balance",
    "GET /reports/trial-balance/export",
]
PERMISSIONS = dict.fromkeys(ROUTES, Allowed("accountant", "finance"))

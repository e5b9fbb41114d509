from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /calendar": Allowed(EVERYONE),
    "GET /meetings": Allowed(EVERYONE),
    "POST /meetings": Allowed(EVERYONE),
    "GET /meetings/{id}": Allowed(EVERYONE),
    "PATCH /meetings/{id}": Allowed(EVERYONE),
    "POST /meetings/{id}/cancel": Allowed(EVERYONE),
}

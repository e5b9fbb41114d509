from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /notices": Allowed(EVERYONE),
    "POST /notices/{id}/read": Allowed(EVERYONE),
    "POST /notices/read": Allowed(EVERYONE),
}

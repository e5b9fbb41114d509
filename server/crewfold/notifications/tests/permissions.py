from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /notices": Allowed(EVERYONE),
}

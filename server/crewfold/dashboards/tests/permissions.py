from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /home": Allowed(EVERYONE),
}

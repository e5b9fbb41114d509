from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /requests": Allowed(EVERYONE, "hr attendance"),
    "GET /requests/approvers": Allowed(EVERYONE, "hr attendance"),
    "GET /requests/{id}": Allowed(EVERYONE, "hr attendance"),
    "GET /home": Allowed(EVERYONE),
}

from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /organisation": Allowed(EVERYONE),
    "PATCH /organisation": Allowed("admin"),
}

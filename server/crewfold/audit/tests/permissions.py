from tests.permissions import Allowed

PERMISSIONS = {
    "GET /audit-log": Allowed("admin"),
}

from tests.permissions import PUBLIC, Allowed

ADMINS = Allowed("admin", "factory")
USERS = Allowed("admin operator", "factory")

PERMISSIONS = {
    "GET /devices": USERS,
    "POST /devices": ADMINS,
    "GET /devices/{id}": USERS,
    "PATCH /devices/{id}": ADMINS,
    "POST /devices/{id}/key": ADMINS,
    "POST /devices/{id}/revoke": ADMINS,
    "POST /devices/{id}/thresholds": USERS,
    "GET /devices/{id}/readings": USERS,
    "GET /devices/{id}/history": USERS,
    # Takes a device key, which test_keys.py covers.
    "POST /device-readings": PUBLIC,
}

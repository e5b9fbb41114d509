from tests.permissions import EVERYONE, PUBLIC, Allowed

PERMISSIONS = {
    "POST /auth/org": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/logout": PUBLIC,
    "POST /auth/password-reset": PUBLIC,
    "POST /auth/password-reset/confirm": PUBLIC,
    "POST /auth/password": Allowed(EVERYONE),
    "GET /me": Allowed(EVERYONE),
    "GET /directory": Allowed(EVERYONE),
    "GET /users": Allowed("hr admin"),
    "GET /users/eligible-employees": Allowed("hr admin"),
    "POST /users": Allowed("hr admin"),
    "GET /users/{id}": Allowed("hr admin"),
    "PATCH /users/{id}": Allowed("hr admin"),
}

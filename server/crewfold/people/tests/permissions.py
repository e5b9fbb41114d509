from tests.permissions import EVERYONE, PUBLIC, Allowed

PERMISSIONS = {
    "POST /auth/org": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/logout": PUBLIC,
    "POST /auth/password": Allowed(EVERYONE),
    "GET /me": Allowed(EVERYONE),
    "GET /directory": Allowed(EVERYONE),
    "GET /employees": Allowed("hr", "hr"),
    "POST /employees": Allowed("hr", "hr"),
    "GET /employees/{id}": Allowed("hr", "hr"),
    "PATCH /employees/{id}": Allowed("hr", "hr"),
    "GET /users": Allowed("hr admin"),
    "POST /users": Allowed("hr admin"),
    "GET /users/{id}": Allowed("hr admin"),
    "PATCH /users/{id}": Allowed("hr admin"),
}

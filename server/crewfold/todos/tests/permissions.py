from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /todos": Allowed(EVERYONE),
    "POST /todos": Allowed(EVERYONE),
    "PATCH /todos/{id}": Allowed(EVERYONE),
    "DELETE /todos/{id}": Allowed(EVERYONE),
    "POST /todos/reorder": Allowed(EVERYONE),
    "DELETE /todos/done": Allowed(EVERYONE),
}

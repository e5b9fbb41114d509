from tests.permissions import EVERYONE, Allowed

PLANNERS = Allowed("manager sales", "projects")
MEMBERS = Allowed(EVERYONE, "projects")

PERMISSIONS = {
    "GET /projects": PLANNERS,
    "POST /projects": PLANNERS,
    "GET /projects/{id}": PLANNERS,
    "PATCH /projects/{id}": PLANNERS,
    "GET /projects/options": Allowed(EVERYONE, "projects timesheets construction"),
    "GET /tasks": MEMBERS,
    "POST /tasks": PLANNERS,
    "GET /tasks/{id}": MEMBERS,
    "PATCH /tasks/{id}": MEMBERS,
    "DELETE /tasks/{id}": PLANNERS,
}

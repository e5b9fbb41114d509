from tests.permissions import EVERYONE, Allowed

USERS = Allowed(EVERYONE, "timesheets")
MANAGERS = Allowed("manager", "timesheets")

PERMISSIONS = {
    "GET /timesheets": USERS,
    "POST /timesheets": USERS,
    "GET /timesheets/{id}": USERS,
    "PATCH /timesheets/{id}": USERS,
    "DELETE /timesheets/{id}": USERS,
    "GET /timesheets/suggestions": USERS,
    "POST /timesheets/group": MANAGERS,
    "GET /timesheets/team": MANAGERS,
    "GET /timesheets/timecard": USERS,
    "POST /timesheets/timecard": USERS,
    "DELETE /timesheets/timecard": USERS,
    "GET /timesheets/timecard/file": USERS,
    "POST /timesheets/sync": USERS,
    "GET /projects/summaries": Allowed("manager sales", "projects"),
    "GET /projects/summaries/{id}": Allowed("manager sales", "projects"),
    "GET /tasks/{id}/hours": Allowed(EVERYONE, "projects"),
}

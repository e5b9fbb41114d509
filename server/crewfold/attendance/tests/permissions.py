from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /attendance": Allowed(EVERYONE, "attendance"),
    "POST /attendance": Allowed(EVERYONE, "attendance"),
    "GET /attendance/{id}": Allowed(EVERYONE, "attendance"),
    "GET /attendance/summary": Allowed(EVERYONE, "attendance"),
    "POST /face/enrol": Allowed(EVERYONE, "attendance"),
    "POST /face/verify": Allowed(EVERYONE, "attendance"),
    "GET /geofences": Allowed(EVERYONE, "attendance"),
    "GET /geofences/{id}": Allowed(EVERYONE, "attendance"),
    "POST /geofences": Allowed("hr", "attendance"),
    "PATCH /geofences/{id}": Allowed("hr", "attendance"),
    "DELETE /geofences/{id}": Allowed("hr", "attendance"),
}

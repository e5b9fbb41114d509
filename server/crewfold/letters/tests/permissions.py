from tests.permissions import EVERYONE, Allowed

PERMISSIONS = {
    "GET /letters": Allowed(EVERYONE, "letters"),
    "POST /letters": Allowed("hr", "letters"),
    "POST /letters/preview": Allowed("hr", "letters"),
    "GET /letters/recipients": Allowed("hr", "letters"),
    "GET /letters/{id}": Allowed(EVERYONE, "letters"),
    "GET /letters/{id}/document": Allowed(EVERYONE, "letters"),
    "GET /letters/{id}/pdf": Allowed(EVERYONE, "letters"),
    "POST /letters/{id}/pdf": Allowed("hr", "letters"),
}

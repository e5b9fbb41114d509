from tests.permissions import Allowed

PERMISSIONS = dict.fromkeys(
    [
        "GET /estimations",
        "POST /estimations",
        "GET /estimations/{id}",
        "PATCH /estimations/{id}",
        "DELETE /estimations/{id}",
        "POST /estimations/{id}/send",
        "GET /estimations/{id}/document",
    ],
    Allowed("sales", "projects"),
)

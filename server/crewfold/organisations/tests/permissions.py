from tests.permissions import PUBLIC

PERMISSIONS = {
    "GET /health": PUBLIC,
}

from rest_framework.routers import SimpleRouter


def create_router() -> SimpleRouter:
    """Return a router for the API's paths: no trailing slash, and UUID path converters."""
    return SimpleRouter(trailing_slash=False, use_regex_path=False)

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from crewfold.people.models import LoginSession, User
from crewfold.people.tokens import authenticate_access_token


class BearerAuthentication(BaseAuthentication):
    """Loads the session, user, employee and organisation in one query."""

    def authenticate(self, request: Request) -> tuple[User, LoginSession] | None:
        scheme, _, encoded_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = authenticate_access_token(encoded_token)
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class BearerAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerAuthentication
    name = "bearer"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}

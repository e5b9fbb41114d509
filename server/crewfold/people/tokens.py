"""Issues and checks access and refresh tokens."""

from dataclasses import dataclass
from typing import TypeVar

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from crewfold.core.errors import NotSignedInError
from crewfold.notifications.live import publish_access_change
from crewfold.people.models import LoginSession, User
from crewfold.people.session_query import find_session

TokenT = TypeVar("TokenT", AccessToken, RefreshToken)


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


def build_token_error(detail: str) -> NotSignedInError:
    return NotSignedInError("token_invalid", detail=detail, message="Sign in again to continue.")


def encode_token(token_class: type[TokenT], session: LoginSession) -> str:
    token = token_class.for_user(session.user)
    token["sessionId"] = str(session.id)
    token["orgId"] = str(session.user.organisation_id)
    token["roles"] = session.user.roles
    return str(token)


def decode_token(token_class: type[TokenT], encoded_token: str) -> TokenT:
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise build_token_error(str(error)) from error


def load_session(token: AccessToken | RefreshToken) -> LoginSession:
    session = find_session(token["sessionId"])
    if session is None:
        raise build_token_error("the token's session has ended")
    if not session.user.can_sign_in():
        raise build_token_error("the token's user no longer has access")
    return session


def start_session(user: User) -> TokenPair:
    session = LoginSession.objects.create(user=user)
    return TokenPair(access=encode_token(AccessToken, session), refresh=encode_token(RefreshToken, session))


def authenticate_access_token(encoded_token: str) -> LoginSession:
    token = decode_token(AccessToken, encoded_token)
    session = load_session(token)
    if token["roles"] != session.user.roles:
        raise build_token_error("the token's roles no longer match its user")
    return session


def refresh_session(encoded_token: str) -> TokenPair:
    """Issue an access token with the current roles. The refresh token stays, so a lost reply is harmless."""
    session = load_session(decode_token(RefreshToken, encoded_token))
    return TokenPair(access=encode_token(AccessToken, session), refresh=encoded_token)


def end_session(encoded_token: str) -> None:
    token = decode_token(RefreshToken, encoded_token)
    LoginSession.objects.filter(id=token["sessionId"]).delete()
    publish_access_change(token["userId"])


def end_all_sessions(user: User) -> None:
    user.login_sessions.all().delete()
    publish_access_change(user.id)

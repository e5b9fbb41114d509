from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from crewfold.organisations.access import PUBLIC, Access
from crewfold.organisations.viewsets import ScopedViewSet
from crewfold.people import tokens
from crewfold.people.models import User
from crewfold.people.serializers import auth as serializers
from crewfold.people.services import password_reset, sign_in

BEFORE_PASSWORD_CHANGE = Access(allows_temporary_password=True)


def get_client_address(request: Request) -> str:
    return str(BaseThrottle().get_ident(request))[:100]


class SignInViewSet(ScopedViewSet[User]):
    authentication_classes = []
    serializer_class = serializers.TokenPairSerializer
    input_serializers = {
        "find_organisation": serializers.OrganisationCodeSerializer,
        "sign_in": serializers.CredentialsSerializer,
        "refresh_tokens": serializers.RefreshTokenSerializer,
        "sign_out": serializers.RefreshTokenSerializer,
        "request_password_reset": serializers.AccountSerializer,
        "confirm_password_reset": serializers.PasswordResetSerializer,
    }
    access = dict.fromkeys(input_serializers, PUBLIC)

    @action(["post"], detail=False, url_path="org", serializer_class=serializers.OrganisationNameSerializer)
    def find_organisation(self, request: Request) -> Response:
        return self.build_response(sign_in.find_organisation(self.validate_body()["organisation_code"]))

    @action(["post"], detail=False, url_path="login")
    def sign_in(self, request: Request) -> Response:
        return self.build_response(sign_in.sign_in_user(address=get_client_address(request), **self.validate_body()))

    @action(["post"], detail=False, url_path="refresh")
    def refresh_tokens(self, request: Request) -> Response:
        return self.build_response(tokens.refresh_session(self.validate_body()["refresh"]))

    @extend_schema(responses={204: None})
    @action(["post"], detail=False, url_path="logout")
    def sign_out(self, request: Request) -> Response:
        tokens.end_session(self.validate_body()["refresh"])
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    @action(["post"], detail=False, url_path="password-reset")
    def request_password_reset(self, request: Request) -> Response:
        """Mails a code if the login exists and has an email address. The reply is the same either way."""
        password_reset.send_reset_code(address=get_client_address(request), **self.validate_body())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    @action(["post"], detail=False, url_path="password-reset/confirm")
    def confirm_password_reset(self, request: Request) -> Response:
        """Sets the password and ends every session of the user."""
        password_reset.reset_password(address=get_client_address(request), **self.validate_body())
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountViewSet(ScopedViewSet[User]):
    serializer_class = serializers.MeSerializer
    input_serializers = {"change_password": serializers.PasswordChangeSerializer}
    access = {"get_me": BEFORE_PASSWORD_CHANGE, "change_password": BEFORE_PASSWORD_CHANGE}

    def get_me(self, request: Request) -> Response:
        return self.build_response(self.actor)

    @extend_schema(responses=serializers.TokenPairSerializer)
    def change_password(self, request: Request) -> Response:
        """Ends every session of the user and returns tokens for a new one."""
        token_pair = sign_in.change_password(
            actor=self.actor, address=get_client_address(request), **self.validate_body()
        )
        return Response(serializers.TokenPairSerializer(token_pair).data)

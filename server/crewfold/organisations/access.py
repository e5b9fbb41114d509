"""The one role and module check. A view action without an `access` entry is refused."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import TYPE_CHECKING

from rest_framework.exceptions import MethodNotAllowed, NotAuthenticated
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from crewfold.core.errors import NotAllowedError
from crewfold.organisations.models import Module, Role

if TYPE_CHECKING:
    from rest_framework.views import APIView

    from crewfold.people.models import User


@dataclass(frozen=True)
class Access:
    """Allows users with any of `roles`, when any of `modules` is enabled or none is named."""

    roles: Collection[Role] = tuple(Role)
    modules: Collection[Module] = ()
    is_public: bool = False
    allows_temporary_password: bool = False

    def allows_user(self, user: "User") -> bool:
        return user.has_role(*self.roles) and (not self.modules or user.organisation.has_module(*self.modules))


PUBLIC = Access(is_public=True)
SIGNED_IN = Access()
ADMIN_ONLY = Access(roles=[Role.ADMIN])


class AccessPolicy(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        action = getattr(view, "action", None)
        if action in (None, "metadata"):
            raise MethodNotAllowed(str(request.method))
        access: Access | None = getattr(view, "access", {}).get(action)
        if access is None:
            raise NotAllowedError(detail=f"{type(view).__name__}.access has no entry for action {action}")
        if access.is_public:
            return True
        user = request.user
        if user is None or not user.is_authenticated:
            raise NotAuthenticated
        if user.must_change_password and not access.allows_temporary_password:
            raise NotAllowedError(
                "password_change_required",
                detail="the password was set by another user and must be replaced",
                message="Choose your own password to continue.",
            )
        if not access.allows_user(user):
            roles, modules = ", ".join(access.roles), ", ".join(access.modules) or "any"
            raise NotAllowedError(detail=f"{action} needs one of the roles [{roles}] and modules [{modules}]")
        return True

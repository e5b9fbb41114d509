"""Logins and their roles."""

from collections.abc import Collection
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry, save_audited_changes
from crewfold.core.constraints import translate_violation
from crewfold.core.errors import NotAllowedError, RuleError
from crewfold.notifications.live import publish_access_change, publish_stale_paths
from crewfold.organisations.models import Role
from crewfold.people.locks import lock_organisation
from crewfold.people.models import Employee, EmployeeStatus, User
from crewfold.people.selectors import get_active_users
from crewfold.people.services.sign_in import set_user_password, validate_new_password
from crewfold.people.tokens import end_all_sessions

LOGIN_PATHS = ("/users", "/audit-log")


def can_manage_roles(*, actor: User, roles: Collection[str]) -> bool:
    return actor.has_role(Role.ADMIN) or set(roles) == {Role.EMPLOYEE}


def check_can_manage_roles(*, actor: User | None, roles: Collection[str]) -> None:
    if actor and not can_manage_roles(actor=actor, roles=roles):
        raise NotAllowedError(detail=f"only an admin manages a login with roles {sorted(roles)}")


def check_other_admin_remains(user: User) -> None:
    """Refuse to take access from `user` when no other admin would keep it. The caller holds the organisation lock."""
    admins = get_active_users(user.organisation).filter(roles__contains=[Role.ADMIN], employee__exit_date=None)
    if user.has_role(Role.ADMIN) and not admins.exclude(id=user.id).exists():
        raise RuleError(
            "last_admin",
            detail=f"user {user.id} is the organisation's last admin",
            message="This is the only admin. Make someone else an admin first.",
        )


def build_username_error(username: str) -> RuleError:
    detail = f"username {username!r} exists in this organisation"
    return RuleError("username_taken", detail=detail, message="Someone already has this username.", field="username")


@transaction.atomic
def create_user(
    *, actor: User | None, employee: Employee, username: str, password: str, roles: list[str], id: UUID | None = None
) -> User:
    """Create a login. With an `actor`, the password is temporary."""
    check_can_manage_roles(actor=actor, roles=roles)
    validate_new_password(password, field="password")
    if employee.status != EmployeeStatus.ACTIVE:
        detail = f"employee {employee.id} has status {employee.status}"
        raise RuleError(
            "employee_not_active",
            detail=detail,
            message="Only a current employee can have a login.",
            field="employee_id",
        )
    if User.objects.filter(employee=employee).exists():
        detail = f"employee {employee.id} already has a user"
        raise RuleError(
            "login_exists", detail=detail, message=f"{employee.name} already has a login.", field="employee_id"
        )
    user = User(
        id=id or uuid4(),
        organisation_id=employee.organisation_id,
        employee=employee,
        username=username.lower(),
        roles=roles,
        must_change_password=actor is not None,
    )
    user.set_password(password)
    with translate_violation("user_username_unique", build_username_error(user.username)):
        user.save()
    after = {"username": user.username, "roles": roles}
    record_audit_entry(actor=actor, category=AuditCategory.ACCESS, action="Issued login", subject=employee, after=after)
    publish_stale_paths(LOGIN_PATHS, organisation_id=user.organisation_id, roles=[Role.HR, Role.ADMIN])
    return user


@transaction.atomic
def update_user(*, actor: User, user: User, password: str | None = None, **changes: Any) -> None:
    lock_organisation(actor.organisation)
    user.refresh_from_db(fields=["roles", "is_active"])
    roles = changes.get("roles", user.roles)
    check_can_manage_roles(actor=actor, roles={*user.roles, *roles})
    if password is not None and user == actor:
        detail = "a user changes their own password with POST /auth/password"
        raise RuleError("own_password", detail=detail, message="Change your own password in Settings.")
    if Role.ADMIN not in roles or changes.get("is_active") is False:
        check_other_admin_remains(user)
    with translate_violation("user_username_unique", build_username_error(changes.get("username", ""))):
        save_audited_changes(
            user, changes, actor=actor, category=AuditCategory.ACCESS, action="Changed login", subject=user.employee
        )
    publish_access_change(user.id)
    if password is not None:
        set_user_password(user=user, password=password, actor=actor)
    if not user.is_active:
        end_all_sessions(user)
    publish_stale_paths(["/me", "/home"], organisation_id=user.organisation_id, user_ids=[user.id])
    publish_stale_paths(LOGIN_PATHS, organisation_id=user.organisation_id, roles=[Role.HR, Role.ADMIN])

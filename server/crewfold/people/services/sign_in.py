"""Sign-in, its throttle, and passwords."""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Count, Q
from django.utils.timezone import now

from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry
from crewfold.core.errors import NotFoundError, NotSignedInError, RuleError, ThrottledError
from crewfold.organisations.models import Organisation
from crewfold.people.models import FailedSignIn, User
from crewfold.people.tokens import TokenPair, end_all_sessions, start_session

THROTTLE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_ACCOUNT = 10
# A whole site signs in from one address.
MAX_FAILURES_PER_ADDRESS = 200


def find_organisation(code: str) -> Organisation:
    try:
        return Organisation.objects.get(code=code.lower())
    except Organisation.DoesNotExist as error:
        raise NotFoundError(
            "organisation_not_found",
            detail=f"no organisation has code {code!r}",
            message="Organisation not found",
            field="organisation_code",
        ) from error


def check_throttle(*, account: str, address: str, account_limit: int = MAX_FAILURES_PER_ACCOUNT) -> None:
    recent_failures = FailedSignIn.objects.filter(
        Q(account=account) | Q(address=address), created_at__gt=now() - THROTTLE_WINDOW
    )
    counts = recent_failures.aggregate(
        for_account=Count("pk", filter=Q(account=account)), for_address=Count("pk", filter=Q(address=address))
    )
    if counts["for_account"] >= account_limit or counts["for_address"] >= MAX_FAILURES_PER_ADDRESS:
        raise ThrottledError(
            "too_many_attempts",
            detail=f"too many failed attempts within {THROTTLE_WINDOW}",
            message="Too many attempts. Try again in 15 minutes.",
        )


def check_password_throttled(*, user: User | None, password: str, account: str, address: str) -> bool:
    """Return whether `password` is the user's, counting a failure against `account` and `address`."""
    check_throttle(account=account, address=address)
    if user is None:
        # Hash anyway, so the response time does not reveal which usernames exist.
        make_password(password)
    elif user.check_password(password):
        return True
    FailedSignIn.objects.create(account=account, address=address)
    return False


def get_account_key(organisation: Organisation, username: str) -> str:
    return f"{organisation.id}/{username}"


def sign_in_user(*, organisation_code: str, username: str, password: str, address: str) -> TokenPair:
    organisation = find_organisation(organisation_code)
    username = username.lower()
    users = User.objects.select_related("organisation", "employee")
    user = users.filter(organisation=organisation, username=username).first()
    account = get_account_key(organisation, username)
    is_password_correct = check_password_throttled(user=user, password=password, account=account, address=address)
    if user is None or not is_password_correct:
        detail = "username or password is incorrect"
        raise NotSignedInError("invalid_credentials", detail=detail, message="Wrong username or password.")
    if not user.can_sign_in():
        message = "This login is no longer active. Ask your HR team."
        raise NotSignedInError("login_inactive", detail="the user no longer has access", message=message)
    return start_session(user)


def validate_new_password(password: str, *, field: str) -> None:
    try:
        validate_password(password)
    except ValidationError as error:
        detail = f"{field} fails the password policy"
        raise RuleError("weak_password", detail=detail, message=error.messages[0], field=field) from error


@transaction.atomic
def set_user_password(*, user: User, password: str, actor: User | None, field: str = "password") -> None:
    """Replace the password and end every session. A password that another user sets is temporary."""
    validate_new_password(password, field=field)
    user.set_password(password)
    user.must_change_password = actor != user
    user.save(update_fields=["password", "must_change_password"])
    end_all_sessions(user)
    FailedSignIn.objects.filter(account=get_account_key(user.organisation, user.username)).delete()
    action = "Changed password" if actor == user else "Reset password"
    record_audit_entry(actor=actor, category=AuditCategory.ACCESS, action=action, subject=user.employee)


def change_password(*, actor: User, current_password: str, new_password: str, address: str) -> TokenPair:
    account = get_account_key(actor.organisation, actor.username)
    if not check_password_throttled(user=actor, password=current_password, account=account, address=address):
        raise RuleError(
            "wrong_password",
            detail="current_password is incorrect",
            message="That is not your current password.",
            field="current_password",
        )
    if new_password == current_password:
        raise RuleError(
            "password_unchanged",
            detail="new_password equals current_password",
            message="Choose a password that differs from your current one.",
            field="new_password",
        )
    set_user_password(user=actor, password=new_password, actor=actor, field="new_password")
    return start_session(actor)

"""Password reset with a mailed code. No reply depends on whether the login exists."""

import string
from datetime import timedelta

from django.db import transaction
from django.utils.crypto import get_random_string, salted_hmac
from django.utils.timezone import now

from crewfold.core.errors import RuleError
from crewfold.notifications.models import OutgoingMail
from crewfold.notifications.services import queue_mail
from crewfold.organisations.models import Organisation
from crewfold.people.locks import lock_organisation
from crewfold.people.models import FailedSignIn, PasswordResetCode, User
from crewfold.people.selectors import get_active_users
from crewfold.people.services import sign_in

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15
MAX_REQUESTS_PER_ACCOUNT = 3
MAX_GUESSES_PER_ACCOUNT = 10


@transaction.atomic
def count_attempt(*, scope: str, organisation: Organisation, username: str, address: str, account_limit: int) -> None:
    """Count an attempt, or refuse it. `scope` keeps these counts apart from those that block sign-in."""
    account, address = f"{scope}/{sign_in.get_account_key(organisation, username)}", f"{scope}/{address}"[:100]
    # Without the lock, parallel attempts would all pass the check before any is counted.
    lock_organisation(organisation)
    sign_in.check_throttle(account=account, address=address, account_limit=account_limit)
    FailedSignIn.objects.create(account=account, address=address)


def find_resettable_user(*, organisation: Organisation, username: str) -> User | None:
    users = get_active_users(organisation).select_related("employee", "organisation")
    return users.filter(username=username).exclude(employee__email="").first()


def compute_digest(user: User, code: str) -> str:
    """Bind `code` to the user's password and email, so that a change of either voids it."""
    content = f"{user.id}/{user.password}/{user.employee.email}/{code}"
    return salted_hmac("password-reset", content, algorithm="sha256").hexdigest()


def issue_code(user: User) -> OutgoingMail:
    """Replace the user's code, and return the unsaved mail that carries the new one."""
    code = get_random_string(CODE_LENGTH, string.digits)
    values = {"digest": compute_digest(user, code), "expires_at": now() + timedelta(minutes=CODE_LIFETIME_MINUTES)}
    PasswordResetCode.objects.update_or_create(user=user, defaults=values)
    return OutgoingMail(
        organisation=user.organisation,
        recipient=user.employee.email,
        subject="Your Crewfold password reset code",
        body=(
            f"Hello {user.employee.name},\n\n"
            f"Enter this code in the Crewfold app to choose a new password for {user.organisation.name}:\n\n"
            f"{code}\n\n"
            f"It works for {CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone. "
            "If you didn't ask for it, you can ignore this message.\n"
        ),
    )


def send_reset_code(*, organisation_code: str, username: str, address: str) -> None:
    organisation, username = sign_in.find_organisation(organisation_code), username.lower()
    count_attempt(
        scope="reset-request",
        organisation=organisation,
        username=username,
        address=address,
        account_limit=MAX_REQUESTS_PER_ACCOUNT,
    )
    user = find_resettable_user(organisation=organisation, username=username)
    with transaction.atomic():
        # An empty list also calls the broker, which is most of this request's duration.
        queue_mail([issue_code(user)] if user else [])


def reset_password(*, organisation_code: str, username: str, code: str, new_password: str, address: str) -> None:
    organisation, username = sign_in.find_organisation(organisation_code), username.lower()
    sign_in.validate_new_password(new_password, field="new_password")
    count_attempt(
        scope="reset-guess",
        organisation=organisation,
        username=username,
        address=address,
        account_limit=MAX_GUESSES_PER_ACCOUNT,
    )
    user = find_resettable_user(organisation=organisation, username=username)
    digest = compute_digest(user, "".join(code.split())) if user else ""
    with transaction.atomic():
        deleted_count, _ = PasswordResetCode.objects.filter(user=user, digest=digest, expires_at__gt=now()).delete()
        if user is None or not deleted_count:
            message = "That code is wrong or has expired."
            raise RuleError("invalid_code", detail="code is incorrect or expired", message=message, field="code")
        sign_in.set_user_password(user=user, password=new_password, actor=user, field="new_password")

"""Issues logins in bulk. Hashing a password is slow on purpose, so a background job creates the users."""

import re
from itertools import count

from django.db import transaction

from crewfold.core.bulk import copy_records
from crewfold.core.errors import DomainError
from crewfold.organisations.models import Role
from crewfold.people.locks import lock_organisation
from crewfold.people.models import Employee, User
from crewfold.people.services.users import create_user
from crewfold.workflows.models import OneTimeLogin
from crewfold.workflows.selectors import filter_ready_logins, get_employees_without_login


@transaction.atomic
def queue_logins(*, actor: User) -> None:
    """Queue a login for every current employee without one. Repeating it queues nobody twice."""
    lock_organisation(actor.organisation)
    copy_records(
        [
            OneTimeLogin(organisation_id=actor.organisation_id, employee_id=employee_id, issued_by_id=actor.id)
            for employee_id in get_employees_without_login(actor.organisation).values_list("id", flat=True)
        ]
    )


def choose_username(employee: Employee) -> str:
    """Return the employee number in lower case, with a numeric suffix if that username is taken."""
    base = re.sub(r"[^\w.@+-]", "", employee.employee_number.lower()) or "employee"
    users = User.objects.filter(organisation_id=employee.organisation_id)
    candidates = (base if attempt == 1 else f"{base}.{attempt}" for attempt in count(1))
    return next(username for username in candidates if not users.filter(username=username).exists())


@transaction.atomic
def create_next_login() -> bool:
    """Create the user of one queued login. Return False when none is queued."""
    queued_logins = OneTimeLogin.objects.filter(password_hash="").select_related("employee", "issued_by")
    login = queued_logins.select_for_update(skip_locked=True, of=["self"]).first()
    if login is None:
        return False
    try:
        user = create_user(
            actor=login.issued_by,
            employee=login.employee,
            username=choose_username(login.employee),
            password=login.password,
            roles=[Role.EMPLOYEE],
        )
    except DomainError:
        # While the login was queued, the employee left or got a login, or another user took the username.
        login.delete()
    else:
        login.password_hash = user.password
        login.save(update_fields=["password_hash"])
    return True


def delete_spent_logins() -> None:
    issued_logins = OneTimeLogin.objects.exclude(password_hash="")
    issued_logins.exclude(id__in=filter_ready_logins(issued_logins).values("id")).delete()

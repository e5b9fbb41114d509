import secrets

from django.db import models
from django.utils.crypto import salted_hmac

from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee, User

# 32 characters, so that a byte maps to one without bias. It omits 0, 1, l and o, which look alike on paper.
PASSWORD_ALPHABET = "abcdefghijkmnpqrstuvwxyz23456789"


class OneTimeLogin(OrganisationRecord):
    """A login that was issued in bulk and has yet to be handed out.

    The password is stored nowhere. It is derived from `password_seed` and SECRET_KEY, so the database alone does not
    reveal it, and deleting the row makes it unrecoverable.
    """

    employee = models.OneToOneField(Employee, on_delete=models.CASCADE, related_name="+")
    issued_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    password_seed = models.CharField(max_length=64, default=secrets.token_hex)
    # Empty while queued. It equals the user's hash until that password is replaced or reset.
    password_hash = models.CharField(max_length=128, blank=True)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def password(self) -> str:
        digest = salted_hmac("one-time-login", self.password_seed, algorithm="sha256").digest()
        characters = "".join(PASSWORD_ALPHABET[byte % len(PASSWORD_ALPHABET)] for byte in digest)
        return f"{characters[:4]}-{characters[4:8]}-{characters[8:12]}"

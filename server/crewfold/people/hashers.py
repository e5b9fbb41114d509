from django.contrib.auth.hashers import Argon2PasswordHasher


class Argon2idHasher(Argon2PasswordHasher):
    """OWASP's Argon2id parameters. Django's default takes 100 MB per concurrent sign-in."""

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1

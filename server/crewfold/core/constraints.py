"""Lets a database constraint enforce a rule while the user still gets a clear error."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from django.db import IntegrityError

from crewfold.core.errors import DomainError


@contextmanager
def translate_violation(constraint_name: str, error: DomainError) -> Iterator[None]:
    """Raise `error` when the block violates `constraint_name`. The enclosing transaction must then roll back."""
    try:
        yield
    except IntegrityError as violation:
        cause = violation.__cause__
        if isinstance(cause, psycopg.Error) and cause.diag.constraint_name == constraint_name:
            raise error from violation
        raise

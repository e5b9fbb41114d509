"""Loads a session with its user, organisation and employee.

Every request does this, and compiling the query takes the ORM longer than PostgreSQL takes to run it. So the ORM
compiles it once.
"""

from functools import cache
from itertools import islice
from typing import TypeVar
from uuid import uuid4

from django.db import DEFAULT_DB_ALIAS, connection, models

from crewfold.organisations.models import Organisation
from crewfold.people.models import Employee, LoginSession, User

ModelT = TypeVar("ModelT", bound=models.Model)

PREFIX_BY_MODEL: dict[type[models.Model], str] = {
    LoginSession: "",
    User: "user__",
    Organisation: "user__organisation__",
    Employee: "user__employee__",
}


@cache
def list_field_names(model: type[models.Model]) -> list[str]:
    return [field.attname for field in model._meta.concrete_fields]


@cache
def compile_session_query() -> str:
    """Return SQL whose one parameter is the session's id."""
    paths = [prefix + name for model, prefix in PREFIX_BY_MODEL.items() for name in list_field_names(model)]
    return LoginSession.objects.filter(id=uuid4()).values_list(*paths).query.sql_with_params()[0]


def find_session(session_id: str) -> LoginSession | None:
    with connection.cursor() as cursor:
        cursor.execute(compile_session_query(), [session_id])
        row = cursor.fetchone()
    if row is None:
        return None
    values = iter(row)

    def build_record(model: type[ModelT]) -> ModelT:
        names = list_field_names(model)
        return model.from_db(DEFAULT_DB_ALIAS, names, list(islice(values, len(names))))

    # In the order of PREFIX_BY_MODEL.
    session = build_record(LoginSession)
    session.user = build_record(User)
    session.user.organisation = build_record(Organisation)
    session.user.employee = build_record(Employee)
    return session

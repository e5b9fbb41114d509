"""Loads a session with its user, organisation and employee, as every request does."""

from functools import cache
from itertools import islice
from typing import Any, TypeVar

from django.db import DEFAULT_DB_ALIAS, models

from crewfold.core.compiled_queries import CompiledQuery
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


@CompiledQuery
def select_session(*, session_id: str) -> models.QuerySet[LoginSession, Any]:
    paths = [prefix + name for model, prefix in PREFIX_BY_MODEL.items() for name in list_field_names(model)]
    return LoginSession.objects.filter(id=session_id).values_list(*paths)


def find_session(session_id: str) -> LoginSession | None:
    rows = select_session.fetch_rows(session_id=session_id)
    if not rows:
        return None
    values = iter(rows[0])

    def build_record(model: type[ModelT]) -> ModelT:
        names = list_field_names(model)
        return model.from_db(DEFAULT_DB_ALIAS, names, list(islice(values, len(names))))

    # In the order of PREFIX_BY_MODEL.
    session = build_record(LoginSession)
    session.user = build_record(User)
    session.user.organisation = build_record(Organisation)
    session.user.employee = build_record(Employee)
    return session

"""Queries that the ORM compiles once. For a small query, compiling takes longer than PostgreSQL takes to run it."""

from collections.abc import Callable
from typing import Any, Generic, ParamSpec, TypeVar

from django.db import connection, models
from django.db.models import QuerySet, Value

ArgumentsT = ParamSpec("ArgumentsT")
ModelT = TypeVar("ModelT", bound=models.Model)


class Parameter(Value):
    """Stands for the argument `name` in the compiled SQL. `value` gives it its type."""

    def __init__(self, name: str, value: object) -> None:
        super().__init__(value)
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        return "%s", [self]


class CompiledQuery(Generic[ArgumentsT, ModelT]):
    """Decorates a function that builds a queryset from keyword arguments.

    The function runs only once, with a `Parameter` for each argument. So it may use an argument only as the value of a
    lookup, and must read nothing else that changes, such as the clock. An argument must not be None.
    """

    def __init__(self, build_queryset: Callable[ArgumentsT, QuerySet[ModelT, Any]]) -> None:
        self.build_queryset: Callable[..., QuerySet[ModelT, Any]] = build_queryset
        self.compiled: tuple[type[ModelT], str, tuple[object, ...]] | None = None

    def bind_arguments(self, arguments: dict[str, Any]) -> tuple[type[ModelT], str, list[Any]]:
        if self.compiled is None:
            queryset = self.build_queryset(**{name: Parameter(name, value) for name, value in arguments.items()})
            self.compiled = (queryset.model, *queryset.query.sql_with_params())
        model, sql, params = self.compiled
        return model, sql, [arguments[param.name] if isinstance(param, Parameter) else param for param in params]

    def fetch_rows(self, *_: ArgumentsT.args, **arguments: ArgumentsT.kwargs) -> list[tuple[Any, ...]]:
        """Run a `values_list` query."""
        _model, sql, params = self.bind_arguments(arguments)
        with connection.cursor() as cursor:
            cursor.execute(sql, params)
            return list(cursor.fetchall())

    def fetch_records(self, *_: ArgumentsT.args, **arguments: ArgumentsT.kwargs) -> list[ModelT]:
        """Run a query for records, with their annotations but without `select_related`."""
        model, sql, params = self.bind_arguments(arguments)
        return list(model._default_manager.raw(sql, params))

    def find_record(self, *args: ArgumentsT.args, **arguments: ArgumentsT.kwargs) -> ModelT | None:
        return next(iter(self.fetch_records(*args, **arguments)), None)

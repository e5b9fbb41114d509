from typing import Any
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import transaction
from django.db.models import BigIntegerField, Count, F, Func, Min, UUIDField, Value

from crewfold.core.errors import RuleError
from crewfold.people.locks import lock_employee
from crewfold.people.models import User
from crewfold.todos.models import Todo

# The app loads and draws the whole list, since any task can be dragged to any index.
MAX_TODO_COUNT = 300


@transaction.atomic
def create_todo(*, actor: User, order: int | None = None, **values: Any) -> Todo:
    """Without an `order`, the to-do goes first."""
    lock_employee(actor.employee_id)
    totals = Todo.objects.filter(user=actor).aggregate(todo_count=Count("pk"), first_order=Min("order", default=1))
    if totals["todo_count"] >= MAX_TODO_COUNT:
        raise RuleError(
            "too_many_todos",
            detail=f"user {actor.id} already has the maximum of {MAX_TODO_COUNT} to-dos",
            message=f"Your list holds up to {MAX_TODO_COUNT} tasks. Clear the finished ones to add more.",
        )
    if order is None:
        order = totals["first_order"] - 1
    return Todo.objects.create(organisation=actor.organisation, user=actor, order=order, **values)


def reorder_todos(*, actor: User, ids: list[UUID]) -> None:
    """Number the actor's to-dos in `ids` from 1, in one statement. An id that is not theirs is skipped."""
    id_array = Value(ids, output_field=ArrayField(UUIDField()))
    position = Func(id_array, F("id"), function="ARRAY_POSITION", output_field=BigIntegerField())
    Todo.objects.filter(user=actor, id__in=ids).update(order=position)

"""Hands work to Celery without tying a request's outcome to the broker."""

from typing import Any

from celery import Task
from django.db import transaction


def enqueue_after_commit(task: "Task[Any, Any]", *arguments: str) -> None:
    """Enqueue `task` once the transaction commits. A broker failure is only logged.

    The caller stores the job as a row, and a periodic task picks up rows that were never processed.
    """

    def enqueue_task() -> None:
        task.delay(*arguments)

    transaction.on_commit(enqueue_task, robust=True)

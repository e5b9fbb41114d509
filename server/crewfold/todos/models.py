from django.db import models

from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import User


class Todo(OrganisationRecord):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    title = models.CharField(max_length=200)
    done = models.BooleanField(default=False)
    # Ascending within a user's list. It may be negative and have gaps.
    order = models.BigIntegerField()
    due = models.DateField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "order"])]
        constraints = [models.CheckConstraint(name="todo_title_not_blank", condition=~models.Q(title=""))]

    def __str__(self) -> str:
        return self.title

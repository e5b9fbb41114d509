"""Serializer fields that depend on the organisation."""

from typing import Any, cast

from django.db.models import QuerySet, TextChoices
from rest_framework import serializers

# Repeats included.
MAX_SET_LENGTH = 100


class ScopedRelatedField(serializers.PrimaryKeyRelatedField[Any]):
    """The id of a record of the caller's organisation. Another organisation's id behaves as a missing one."""

    default_error_messages = {"does_not_exist": "This record no longer exists."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def get_queryset(self) -> QuerySet[Any]:
        queryset = cast("QuerySet[Any]", super().get_queryset())
        return queryset.filter(organisation=self.context["request"].user.organisation)


class ChoiceSetField(serializers.ListField):
    """Values of `choices`, in its order and without repeats."""

    def __init__(self, choices: type[TextChoices], **kwargs: Any) -> None:
        super().__init__(child=serializers.ChoiceField(choices.choices), max_length=MAX_SET_LENGTH, **kwargs)
        self.ordered_values = choices.values

    def to_internal_value(self, data: Any) -> list[str]:
        values = super().to_internal_value(data)
        return [value for value in self.ordered_values if value in values]


class WorkingDaysField(serializers.ListField):
    """ISO weekdays, sorted and without repeats."""

    child = serializers.IntegerField(min_value=1, max_value=7)
    default_error_messages = {"min_length": "Choose at least one working day."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=MAX_SET_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> list[int]:
        return sorted(set(super().to_internal_value(data)))

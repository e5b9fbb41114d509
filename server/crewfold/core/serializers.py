"""Base serializers: fields are declared in snake_case and exposed in camelCase.

Because fields are renamed, per-field `validate_<name>` hooks do not run. Use `validators=[...]` or `validate`.
"""

from copy import copy, deepcopy
from datetime import date, datetime
from functools import cached_property
from typing import Any, TypeVar
from uuid import UUID

from django.db import models
from rest_framework import serializers

from crewfold.core import fields, model_fields
from crewfold.core.naming import convert_to_camel_case

InstanceT = TypeVar("InstanceT")
ModelT = TypeVar("ModelT", bound=models.Model)
Field = serializers.Field[Any, Any, Any, Any]
FieldMap = dict[str, Field]

NESTING_FIELD_TYPES = (
    serializers.BaseSerializer,
    serializers.DictField,
    serializers.ListField,
    serializers.ManyRelatedField,
)

# The renderer writes values of these types exactly as the field would.
UNCONVERTED_TYPE_BY_FIELD_CLASS: dict[type, type] = {
    serializers.BooleanField: bool,
    serializers.CharField: str,
    serializers.UUIDField: UUID,
    fields.DateField: date,
    fields.DateTimeField: datetime,
    fields.FloatField: float,
}

# Building a model serializer's fields takes longer than serialising a record, so each class does it once.
unbound_fields_by_class: dict[type, FieldMap] = {}


def copy_field(field: Field) -> Field:
    """Return a copy that can be bound to another serializer. A nested field reaches the context through its parent."""
    return deepcopy(field) if isinstance(field, NESTING_FIELD_TYPES) else copy(field)


def rename_fields(field_map: FieldMap) -> FieldMap:
    renamed: FieldMap = {}
    for name, field in field_map.items():
        api_name = convert_to_camel_case(name)
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{name}"
        elif field.source is None and api_name != name:
            field.source = name
        renamed[api_name] = field
    return renamed


class BaseSerializer(serializers.Serializer[InstanceT]):
    def get_fields(self) -> FieldMap:
        if type(self) not in unbound_fields_by_class:
            unbound_fields_by_class[type(self)] = super().get_fields()
        return rename_fields({name: copy_field(field) for name, field in unbound_fields_by_class[type(self)].items()})

    @cached_property
    def output_fields(self) -> list[tuple[str, Field, type | None]]:
        """Each readable field, with its name and the type of value that it would return unchanged."""
        readable_fields = [(name, field) for name, field in self.fields.items() if not field.write_only]
        return [(name, field, UNCONVERTED_TYPE_BY_FIELD_CLASS.get(type(field))) for name, field in readable_fields]

    def to_representation(self, instance: InstanceT) -> dict[str, Any]:
        """Read stored attributes directly: DRF's general lookup is the main cost of serialising a page."""
        stored = getattr(instance, "__dict__", {})
        representation = {}
        for name, field, unconverted_type in self.output_fields:
            value = stored[field.source] if field.source in stored else field.get_attribute(instance)
            is_ready = value is None or type(value) is unconverted_type
            representation[name] = value if is_ready else field.to_representation(value)
        return representation


class Serializer(BaseSerializer[Any]):
    pass


class ModelSerializer(BaseSerializer[ModelT], serializers.ModelSerializer[ModelT]):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateField: fields.DateField,
        models.DateTimeField: fields.DateTimeField,
        models.DecimalField: fields.DecimalField,
        models.FloatField: fields.FloatField,
        model_fields.MoneyField: fields.MoneyField,
    }

    def get_validators(self) -> list[Any]:
        """Leave uniqueness to database constraints: DRF's validators would query across organisations."""
        return []

    def build_relational_field(self, field_name: str, relation_info: Any) -> Any:
        raise TypeError(f"{type(self).__name__}.{field_name} must be declared, as a ScopedRelatedField if writable")

    def build_standard_field(self, field_name: str, model_field: Any) -> Any:
        if model_field.primary_key:
            return serializers.UUIDField, {"read_only": True}
        return super().build_standard_field(field_name, model_field)


class ReasonSerializer(Serializer):
    reason = serializers.CharField(max_length=500)


class UploadSerializer(Serializer):
    file = serializers.FileField()

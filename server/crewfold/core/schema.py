"""How views become the OpenAPI file that the app's client is generated from."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction

from crewfold.core.naming import convert_to_camel_case

VERB_BY_ACTION = {"retrieve": "get", "partial_update": "update", "destroy": "delete"}
ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "detail", "message"],
    "properties": {
        "code": {"type": "string"},
        "detail": {"type": "string"},
        "message": {"type": "string"},
        "fields": {"type": "object", "additionalProperties": {"type": "array", "items": {"type": "string"}}},
    },
}
ERROR_RESPONSE = {
    "description": "The request was refused.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}


class ApiSchema(AutoSchema):
    view: Any

    def get_operation_id(self) -> str:
        """Complete a bare verb with the model's name (`listLeaveRequests`). Other actions keep their method's name."""
        verb = VERB_BY_ACTION.get(self.view.action, self.view.action)
        if "_" in verb:
            return convert_to_camel_case(verb)
        options = self.view.queryset.model._meta
        noun = options.verbose_name_plural if verb == "list" else options.verbose_name
        return convert_to_camel_case(f"{verb}_{noun.replace(' ', '_')}")

    def get_tags(self) -> list[str]:
        return [type(self.view).__module__.split(".")[1]]

    def get_description(self) -> str:  # type: ignore[override]
        return getattr(self.view, self.view.action).__doc__ or ""

    def get_request_serializer(self) -> Any:
        if hasattr(self.view, "get_input_serializer_class"):
            return self.view.get_input_serializer_class()
        return super().get_request_serializer()

    def get_operation(self, *args: Any, **kwargs: Any) -> Any:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            operation["responses"]["4XX"] = ERROR_RESPONSE
        return operation

    def _map_basic_serializer(self, serializer: Any, direction: Direction) -> Any:
        """Mark every response field as required: replies use null, never a missing key."""
        schema = super()._map_basic_serializer(serializer, direction)  # type: ignore[no-untyped-call]
        if direction == "response" and "properties" in schema:
            schema["required"] = list(schema["properties"])
        return schema


def add_error_component(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    result["components"]["schemas"]["ErrorBody"] = ERROR_SCHEMA
    return result

"""The routes of openapi.yaml, so that a new route is tested as soon as it is described."""

from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import yaml
from django.urls import resolve

OPENAPI = yaml.load((Path(__file__).parents[2] / "openapi.yaml").read_text(), yaml.CSafeLoader)


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
    return resolve_schema(schema["allOf"][0]) if "allOf" in schema else schema


def iterate_fields(schema, field_path=()):
    """Yield (field path, schema) for every value in `schema`. An array's item has the index 0."""
    schema = resolve_schema(schema)
    if field_path:
        yield field_path, schema
    for name, property_schema in schema.get("properties", {}).items():
        yield from iterate_fields(property_schema, (*field_path, name))
    if "items" in schema:
        yield from iterate_fields(schema["items"], (*field_path, 0))


@dataclass(frozen=True)
class Route:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def operation(self):
        return OPENAPI["paths"][self.path][self.method.lower()]

    @property
    def query_fields(self):
        parameters = self.operation.get("parameters", [])
        return {parameter["name"]: parameter["schema"] for parameter in parameters if parameter["in"] == "query"}

    @property
    def body_fields(self):
        content = self.operation.get("requestBody", {}).get("content", {})
        return {path: schema for media in content.values() for path, schema in iterate_fields(media["schema"])}

    @property
    def is_multipart(self):
        return "multipart/form-data" in self.operation.get("requestBody", {}).get("content", {})

    @property
    def model(self):
        """The model whose id is in the path, or None."""
        parameters = self.operation.get("parameters", [])
        if not any(parameter["in"] == "path" and is_id(parameter["schema"]) for parameter in parameters):
            return None
        return resolve(f"/api/v1{self.path.format(id=uuid4())}").func.cls.queryset.model


def is_id(schema):
    return schema.get("format") == "uuid"


def get_field_name(field_path):
    return next(part for part in reversed(field_path) if isinstance(part, str))


ROUTES = [Route(method.upper(), path) for path, operations in OPENAPI["paths"].items() for method in operations]
GET_ROUTES = [route for route in ROUTES if route.method == "GET"]
INPUT_ROUTES = [route for route in ROUTES if route.query_fields or route.body_fields]
RECORD_ROUTES = [route for route in ROUTES if route.model]
ID_FILTERS = [(route, name) for route in ROUTES for name, schema in route.query_fields.items() if is_id(schema)]
# A body's own `id` names the record to create, and refers to none.
ID_FIELDS = [
    (route, field_path)
    for route in ROUTES
    for field_path, schema in route.body_fields.items()
    if is_id(schema) and field_path != ("id",)
]

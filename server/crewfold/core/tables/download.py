"""Serves a table as a download."""

from collections.abc import Iterable, Sequence
from typing import Any

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from django.utils.text import slugify
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request

from crewfold.core.errors import InvalidInputError
from crewfold.core.tables.formats import CONTENT_TYPES, TableFormat
from crewfold.core.tables.writer import CellValue, write_table

FORMAT_NAMES = [table_format.value for table_format in TableFormat]
FORMAT_PARAMETER = OpenApiParameter("format", str, enum=FORMAT_NAMES, default=TableFormat.XLSX.value)
# Use as `@extend_schema(**TABLE_DOWNLOAD_SCHEMA)`. Stack a second `extend_schema` to add parameters.
TABLE_DOWNLOAD_SCHEMA: dict[str, Any] = {
    "parameters": [FORMAT_PARAMETER],
    "responses": {(200, content_type): OpenApiTypes.BINARY for content_type in CONTENT_TYPES.values()},
}


def get_requested_format(request: Request) -> TableFormat:
    name = request.query_params.get("format", TableFormat.XLSX)
    if name not in FORMAT_NAMES:
        detail = f"format must be one of {FORMAT_NAMES}, got {name!r}"
        raise InvalidInputError("invalid_input", detail=detail, message="Choose Excel or CSV.", field="format")
    return TableFormat(name)


def build_table_response(
    request: Request, *, name: str, titles: Sequence[str], rows: Iterable[Sequence[CellValue]]
) -> HttpResponse:
    """Respond with the table in the format that `request` asks for. `name` is the file name without an extension."""
    table_format = get_requested_format(request)
    disposition = content_disposition_header(as_attachment=True, filename=f"{slugify(name)}.{table_format}")
    return HttpResponse(
        write_table(titles, rows, table_format),
        content_type=CONTENT_TYPES[table_format],
        headers={"Content-Disposition": disposition},
    )

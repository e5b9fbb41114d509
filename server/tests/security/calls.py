"""A request as data, which a test can vary and send without leaving a change behind."""

import json
import re
from contextlib import contextmanager
from copy import deepcopy
from dataclasses import dataclass, field, replace
from io import BytesIO
from itertools import pairwise
from urllib.parse import urlencode
from zipfile import ZipFile, is_zipfile

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection, transaction

from tests.api import ApiClient
from tests.security.routes import Route

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


@dataclass(frozen=True)
class Call:
    route: Route
    record_id: object = None
    query: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)
    # Replaces the client's own token.
    token: str | None = None

    @property
    def url(self):
        return f"{self.route.path.format(id=self.record_id)}?{urlencode(self.query)}"

    def replace_record(self, record_id):
        return replace(self, record_id=record_id)

    def replace_query(self, **values):
        return replace(self, query={**self.query, **values})

    def replace_field(self, field_path, value):
        body = container = deepcopy(self.body)
        for key, next_key in pairwise(field_path):
            if isinstance(container, dict) and key not in container:
                container[key] = [{}] if next_key == 0 else {}
            container = container[key]
        container[field_path[-1]] = value
        return replace(self, body=body)


@contextmanager
def roll_back_changes():
    """Undo the block's writes, after running the constraints that a commit would run."""
    with transaction.atomic():
        yield
        if not transaction.get_rollback():
            connection.check_constraints()
        transaction.set_rollback(True)


def send_call(client, call, **headers):
    if call.token:
        client = ApiClient(headers={"Authorization": f"Bearer {call.token}"})
    if call.route.is_multipart:
        parts = {
            name: SimpleUploadedFile("upload", value) if isinstance(value, bytes) else value
            for name, value in call.body.items()
        }
        return client.post(call.url, parts, format="multipart", **headers)
    content = json.dumps(call.body, default=str) if call.body else ""
    return client.generic(call.route.method, call.url, content, content_type="application/json", **headers)


def try_call(client, call, **headers):
    with roll_back_changes():
        return send_call(client, call, **headers)


def read_text(response):
    """Return the reply as searchable text. A workbook gives the XML of all its parts."""
    content = response.getvalue()
    if is_zipfile(BytesIO(content)):
        archive = ZipFile(BytesIO(content))
        content = b"".join(map(archive.read, archive.namelist()))
    return content.decode(errors="replace")


def read_all_pages(client, call):
    response = send_call(client, call)
    texts = [read_text(response)]
    while isinstance(data := getattr(response, "data", None), dict) and data.get("next"):
        response = client.get(data["next"])
        texts.append(read_text(response))
    return "\n".join(texts)


def find_ids(text):
    return set(UUID_PATTERN.findall(text))


def list_ids(*querysets):
    return {str(record_id) for queryset in querysets for record_id in queryset.values_list("id", flat=True)}

"""Encodes replies with msgspec, which writes dates and timestamps without a Python call for each."""

from typing import Any

import msgspec
from rest_framework.renderers import BaseRenderer
from rest_framework.utils.encoders import JSONEncoder


def convert_unsupported_value(value: object) -> object:
    """msgspec does not encode subclasses of str, such as `SafeString`, or lazy values."""
    return "".join(value) if isinstance(value, str) else JSONEncoder().default(value)


encoder = msgspec.json.Encoder(enc_hook=convert_unsupported_value, decimal_format="number")


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(self, data: Any, accepted_media_type: str | None = None, renderer_context: Any = None) -> bytes:
        return b"" if data is None else encoder.encode(data)

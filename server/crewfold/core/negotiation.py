from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.request import Request

from crewfold.core.tables.formats import CONTENT_TYPES

DOWNLOAD_TYPES = {*CONTENT_TYPES.values(), "application/pdf"}


class ContentNegotiation(DefaultContentNegotiation):
    """Lets a client ask for a download by its media type. A download uses no renderer, and its errors are JSON."""

    def get_accept_list(self, request: Request) -> list[str]:
        media_types = super().get_accept_list(request)
        return ["application/json" if media_type in DOWNLOAD_TYPES else media_type for media_type in media_types]

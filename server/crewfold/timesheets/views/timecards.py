from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.jobs import enqueue_after_commit
from crewfold.core.tables import ImportUploadSerializer
from crewfold.core.tables.formats import CONTENT_TYPES
from crewfold.organisations.viewsets import ScopedViewSet
from crewfold.timesheets.models import Timecard
from crewfold.timesheets.selectors import get_timecard
from crewfold.timesheets.serializers import TimecardReportSerializer, TimecardStateSerializer
from crewfold.timesheets.services.linking import link_timecard, unlink_timecard
from crewfold.timesheets.services.sync import mark_sync_queued
from crewfold.timesheets.tasks import sync_timecard
from crewfold.timesheets.views.entries import TIMESHEET_USERS


class TimecardViewSet(ScopedViewSet[Timecard]):
    """The caller's own timecard."""

    queryset = Timecard.objects.all()
    serializer_class = TimecardStateSerializer
    input_serializers = {"link_timecard": ImportUploadSerializer}
    access = dict.fromkeys(
        ["get_timecard", "link_timecard", "unlink_timecard", "download_timecard", "sync_timecard"], TIMESHEET_USERS
    )

    @action(detail=False, url_path="timecard", parser_classes=[MultiPartParser])
    def get_timecard(self, request: Request) -> Response:
        return self.build_response({"timecard": get_timecard(self.actor)})

    @extend_schema(responses=TimecardReportSerializer)
    @get_timecard.mapping.post
    def link_timecard(self, request: Request) -> Response:
        return Response(TimecardReportSerializer(link_timecard(actor=self.actor, **self.validate_body())).data)

    @get_timecard.mapping.delete
    def unlink_timecard(self, request: Request) -> Response:
        unlink_timecard(actor=self.actor)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={(200, content_type): OpenApiTypes.BINARY for content_type in CONTENT_TYPES.values()})
    @action(detail=False, url_path="timecard/file")
    def download_timecard(self, request: Request) -> FileResponse:
        """The file as of the last sync, or the upload before the first one."""
        timecard = self.get_queryset().get(employee=self.actor.employee_id)
        return FileResponse(
            (timecard.synced_file or timecard.original_file).open("rb"),
            as_attachment=True,
            filename=timecard.name,
            content_type=CONTENT_TYPES[timecard.layout["table_format"]],
        )

    @extend_schema(responses={202: TimecardStateSerializer})
    @action(methods=["post"], detail=False, url_path="sync")
    def sync_timecard(self, request: Request) -> Response:
        """Queue a sync. Read the timecard until its `syncStatus` is `idle` or `failed`."""
        mark_sync_queued(actor=self.actor)
        enqueue_after_commit(sync_timecard, str(self.actor.employee_id))
        return self.build_response({"timecard": get_timecard(self.actor)}, status_code=status.HTTP_202_ACCEPTED)

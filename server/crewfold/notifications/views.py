from uuid import UUID

from django.db.models import QuerySet
from django.utils.timezone import now
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.filters import FilterSet
from crewfold.notifications.models import Notice
from crewfold.notifications.serializers import NoticeSerializer
from crewfold.organisations.access import SIGNED_IN
from crewfold.organisations.viewsets import ListMixin


class NoticeFilterSet(FilterSet):
    is_unread = filters.BooleanFilter("read_at", "isnull")


class NoticeViewSet(ListMixin[Notice]):
    queryset = Notice.objects.order_by("-created_at")
    serializer_class = NoticeSerializer
    filterset_class = NoticeFilterSet
    access = dict.fromkeys(["list", "mark_notice_read", "mark_all_notices_read"], SIGNED_IN)

    def restrict_queryset(self, queryset: QuerySet[Notice]) -> QuerySet[Notice]:
        return queryset.filter(user=self.actor)

    @action(["POST"], detail=True, url_path="read")
    def mark_notice_read(self, request: Request, pk: UUID) -> Response:
        self.get_queryset().filter(pk=pk, read_at=None).update(read_at=now())
        return self.build_response(self.get_object())

    @extend_schema(responses={204: None})
    @action(["POST"], detail=False, url_path="read")
    def mark_all_notices_read(self, request: Request) -> Response:
        self.get_queryset().filter(read_at=None).update(read_at=now())
        return Response(status=status.HTTP_204_NO_CONTENT)

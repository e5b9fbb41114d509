from django.db.models import QuerySet

from crewfold.notifications.models import Notice
from crewfold.notifications.serializers import NoticeSerializer
from crewfold.organisations.access import SIGNED_IN
from crewfold.organisations.viewsets import ListMixin


class NoticeViewSet(ListMixin[Notice]):
    queryset = Notice.objects.order_by("-created_at")
    serializer_class = NoticeSerializer
    access = {"list": SIGNED_IN}

    def restrict_queryset(self, queryset: QuerySet[Notice]) -> QuerySet[Notice]:
        return queryset.filter(user=self.actor)

from django.db import connection
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.organisations.access import PUBLIC
from crewfold.organisations.models import Organisation
from crewfold.organisations.serializers import HealthSerializer
from crewfold.organisations.viewsets import ScopedViewSet


class HealthViewSet(ScopedViewSet[Organisation]):
    authentication_classes = []
    serializer_class = HealthSerializer
    access = {"get_health": PUBLIC}

    def get_health(self, request: Request) -> Response:
        """Answers 200 when PostgreSQL does."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return self.build_response({"status": "ok"})

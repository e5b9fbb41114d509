from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.dashboards.home import get_home
from crewfold.dashboards.serializers import HomeSerializer
from crewfold.organisations.access import SIGNED_IN
from crewfold.organisations.models import Organisation
from crewfold.organisations.viewsets import ScopedViewSet


class HomeViewSet(ScopedViewSet[Organisation]):
    serializer_class = HomeSerializer
    access = {"get_home": SIGNED_IN}

    def get_home(self, request: Request) -> Response:
        return self.build_response(get_home(self.actor))

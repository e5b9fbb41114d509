from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.organisations.access import ADMIN_ONLY, SIGNED_IN
from crewfold.organisations.models import Organisation
from crewfold.organisations.serializers import OrganisationSerializer
from crewfold.organisations.viewsets import ScopedViewSet
from crewfold.workflows.services.organisations import update_organisation


class OrganisationViewSet(ScopedViewSet[Organisation]):
    serializer_class = OrganisationSerializer
    input_serializers = {"update_organisation": OrganisationSerializer}
    access = {"get_organisation": SIGNED_IN, "update_organisation": ADMIN_ONLY}

    def get_organisation(self, request: Request) -> Response:
        return self.build_response(self.organisation)

    def update_organisation(self, request: Request) -> Response:
        update_organisation(actor=self.actor, **self.validate_body())
        return self.build_response(self.organisation)

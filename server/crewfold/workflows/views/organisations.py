from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.organisations.access import ADMIN_ONLY, SIGNED_IN
from crewfold.organisations.models import Organisation
from crewfold.organisations.regions import list_currency_options, list_timezone_options
from crewfold.organisations.selectors import has_recorded_money
from crewfold.organisations.serializers import OrganisationOptionsSerializer, OrganisationSerializer
from crewfold.organisations.viewsets import ScopedViewSet
from crewfold.workflows.services.organisations import update_organisation


class OrganisationViewSet(ScopedViewSet[Organisation]):
    serializer_class = OrganisationSerializer
    input_serializers = {"update_organisation": OrganisationSerializer}
    access = {"get_organisation": SIGNED_IN, "update_organisation": ADMIN_ONLY, "get_organisation_options": ADMIN_ONLY}

    def get_organisation(self, request: Request) -> Response:
        return self.build_response(self.organisation)

    def update_organisation(self, request: Request) -> Response:
        update_organisation(actor=self.actor, **self.validate_body())
        return self.build_response(self.organisation)

    @extend_schema(responses=OrganisationOptionsSerializer)
    def get_organisation_options(self, request: Request) -> Response:
        options = {
            "is_currency_fixed": has_recorded_money(self.organisation),
            "currencies": list_currency_options(),
            "timezones": list_timezone_options(),
        }
        return Response(OrganisationOptionsSerializer(options).data)

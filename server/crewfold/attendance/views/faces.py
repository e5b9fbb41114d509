from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.attendance.models import FaceVerification
from crewfold.attendance.serializers.events import FaceEnrolmentSerializer, FaceVerificationSerializer, SelfieSerializer
from crewfold.attendance.services.faces import enrol_face, verify_face
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module
from crewfold.organisations.viewsets import ScopedViewSet


class FaceViewSet(ScopedViewSet[FaceVerification]):
    parser_classes = [MultiPartParser]
    input_serializers = {"enrol_face": FaceEnrolmentSerializer, "verify_face": SelfieSerializer}
    access = dict.fromkeys(input_serializers, Access(modules=[Module.ATTENDANCE]))

    @extend_schema(responses={201: FaceEnrolmentSerializer})
    @action(["post"], detail=False, url_path="enrol", serializer_class=FaceEnrolmentSerializer)
    def enrol_face(self, request: Request) -> Response:
        enrol_face(actor=self.actor, content=self.validate_body()["selfie"].read())
        return self.build_response(self.actor, status_code=status.HTTP_201_CREATED)

    @extend_schema(responses={201: FaceVerificationSerializer})
    @action(["post"], detail=False, url_path="verify", serializer_class=FaceVerificationSerializer)
    def verify_face(self, request: Request) -> Response:
        values = self.validate_body()
        verification = verify_face(actor=self.actor, content=values["selfie"].read(), id=values.get("id"))
        return self.build_response(verification, status_code=status.HTTP_201_CREATED)

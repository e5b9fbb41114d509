"""What HR does with faces: review the selfies of rejected and offline events, and reset an enrolment."""

from base64 import b64encode
from uuid import UUID

from django.db.models.fields.files import FieldFile
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.attendance.models import NEEDS_REVIEW, REPLACED_REASON, AttendanceEvent, EventStatus
from crewfold.attendance.serializers.team import FaceResetSerializer, ReviewEventSerializer, ReviewSelfieSerializer
from crewfold.attendance.services.faces import reset_face
from crewfold.core.filters import FilterSet
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import ListMixin, ScopedViewSet
from crewfold.people.models import User

ATTENDANCE_REVIEWERS = Access(roles=[Role.HR], modules=[Module.ATTENDANCE])


def build_data_url(photo: FieldFile) -> str | None:
    if not photo:
        return None
    with photo.open() as file:
        return f"data:image/jpeg;base64,{b64encode(file.read()).decode()}"


class ReviewFilterSet(FilterSet):
    status = filters.ChoiceFilter(choices=EventStatus.choices)


@extend_schema_view(list=extend_schema(operation_id="listReviewEvents"))
class ReviewViewSet(ListMixin[AttendanceEvent]):
    queryset = (
        AttendanceEvent.objects.filter(NEEDS_REVIEW)
        .exclude(reason=REPLACED_REASON)
        .select_related("employee")
        .order_by("-created_at")
    )
    serializer_class = ReviewEventSerializer
    filterset_class = ReviewFilterSet
    access = {"list": ATTENDANCE_REVIEWERS, "get_review_selfie": ATTENDANCE_REVIEWERS}

    @action(["get"], detail=True, url_path="selfie", serializer_class=ReviewSelfieSerializer)
    def get_review_selfie(self, request: Request, pk: UUID) -> Response:
        verification = self.get_object().face_verification
        return self.build_response(
            {
                "selfie": verification and build_data_url(verification.selfie),
                "reference": verification and build_data_url(verification.user.face_ref_path),
            }
        )


class FaceResetViewSet(ScopedViewSet[User]):
    queryset = User.objects.all()
    input_serializers = {"reset_face": FaceResetSerializer}
    access = {"reset_face": ATTENDANCE_REVIEWERS}

    @extend_schema(responses={204: None})
    @action(["post"], detail=False, url_path="reset")
    def reset_face(self, request: Request) -> Response:
        reset_face(actor=self.actor, user=self.get_queryset().get(employee_id=self.validate_body()["employee_id"]))
        return Response(status=status.HTTP_204_NO_CONTENT)

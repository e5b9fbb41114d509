from django.db import transaction

from crewfold.approvals.models import RequestKind
from crewfold.approvals.services import cancel_request
from crewfold.approvals.viewsets import RequestViewSet, build_request_access
from crewfold.attendance.models import AttendanceCorrection
from crewfold.attendance.serializers.team import AttendanceCorrectionSerializer, NewCorrectionSerializer
from crewfold.attendance.services.manual_shifts import approve_correction, submit_correction
from crewfold.core.serializers import ReasonSerializer
from crewfold.organisations.models import Module
from crewfold.organisations.viewsets import Values


class AttendanceCorrectionViewSet(RequestViewSet[AttendanceCorrection]):
    # The redundant filter lets PostgreSQL skip the other kinds in the shared table.
    queryset = AttendanceCorrection.objects.filter(kind=RequestKind.CORRECTION).order_by("-created_at")
    serializer_class = AttendanceCorrectionSerializer
    input_serializers = {"create": NewCorrectionSerializer, "refuse": ReasonSerializer}
    access = build_request_access(Module.ATTENDANCE)

    def create_record(self, values: Values) -> AttendanceCorrection:
        return submit_correction(actor=self.actor, **values)

    def approve_record(self, record: AttendanceCorrection) -> None:
        approve_correction(actor=self.actor, correction=record)

    @transaction.atomic
    def cancel_record(self, record: AttendanceCorrection) -> None:
        cancel_request(actor=self.actor, request=record)

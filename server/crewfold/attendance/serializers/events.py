from typing import Any

from rest_framework import serializers

from crewfold.attendance.models import AttendanceEvent, EventType, FaceVerification, Geofence
from crewfold.core.fields import DateTimeField, FloatField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.organisations.serializers import RecordIdSerializer


class GeofenceSerializer(ModelSerializer[Geofence]):
    id = serializers.UUIDField(required=False)
    org_id = serializers.UUIDField(source="organisation_id", read_only=True)

    class Meta:
        model = Geofence
        fields = ["id", "org_id", "name", "lat", "lng", "radius_m"]


class FaceEnrolmentSerializer(Serializer):
    selfie = serializers.FileField(write_only=True)
    is_face_enrolled = serializers.BooleanField(read_only=True)


class SelfieSerializer(RecordIdSerializer):
    selfie = serializers.FileField()


class FaceVerificationSerializer(ModelSerializer[FaceVerification]):
    class Meta:
        model = FaceVerification
        fields = ["id", "face_score", "reason"]


class AttendanceEventSerializer(ModelSerializer[AttendanceEvent]):
    employee_id = serializers.UUIDField()
    geofence_id = serializers.UUIDField(allow_null=True)
    is_manual = serializers.BooleanField()
    received_at = serializers.DateTimeField(source="created_at")

    class Meta:
        model = AttendanceEvent
        fields = [
            "id",
            "employee_id",
            "type",
            "at",
            "received_at",
            "shift_date",
            "status",
            "reason",
            "is_offline",
            "is_manual",
            "lat",
            "lng",
            "accuracy_m",
            "geofence_id",
            "geofence_name",
            "distance_m",
            "face_score",
        ]


class NewAttendanceEventSerializer(RecordIdSerializer):
    type = serializers.ChoiceField(EventType.choices)
    lat = FloatField(min_value=-90, max_value=90)
    lng = FloatField(min_value=-180, max_value=180)
    accuracy_m = FloatField(min_value=0, allow_null=True, required=False)
    face_verification_id = serializers.UUIDField()
    captured_at = DateTimeField(required=False)
    sent_at = DateTimeField(required=False)
    is_mocked = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "captured_at" in attrs and "sent_at" not in attrs:
            raise serializers.ValidationError({"sentAt": "This field is required with capturedAt."})
        return attrs


class AttendanceDaySerializer(Serializer):
    date = serializers.DateField()
    is_working_day = serializers.BooleanField()
    minutes = serializers.IntegerField(help_text="Closed shifts only.")
    is_missing_check_out = serializers.BooleanField()


class AttendanceSummarySerializer(Serializer):
    open_check_in = AttendanceEventSerializer(allow_null=True)
    today_minutes = serializers.IntegerField(help_text="Closed shifts only.")
    week = AttendanceDaySerializer(many=True, help_text="Monday to Sunday.")
    today_events = AttendanceEventSerializer(many=True, help_text="Newest first.")

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q

from crewfold.approvals.models import EmployeeRequest
from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee, User

MIN_RADIUS_M = 50
MAX_RADIUS_M = 2000
REPLACED_REASON = "replaced by a manual entry"


class Geofence(OrganisationRecord):
    name = models.CharField(max_length=80)
    lat = models.FloatField(validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(validators=[MinValueValidator(-180), MaxValueValidator(180)])
    radius_m = models.IntegerField(validators=[MinValueValidator(MIN_RADIUS_M), MaxValueValidator(MAX_RADIUS_M)])

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="geofence_radius_range", condition=Q(radius_m__range=(MIN_RADIUS_M, MAX_RADIUS_M))
            )
        ]

    def __str__(self) -> str:
        return self.name


class FaceVerification(OrganisationRecord):
    """One selfie's score against its user's enrolled face. It serves one attendance event."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    face_score = models.FloatField()
    # Why the score is 0, when the selfie does not show exactly one face.
    reason = models.CharField(max_length=40, null=True)
    # Emptied when the retention period ends.
    selfie = models.FileField(upload_to="selfies/%Y/%m", blank=True)
    upload_digest = models.CharField(max_length=64)

    class Meta:
        indexes = [models.Index(name="verification_with_selfie", fields=["created_at"], condition=~Q(selfie=""))]

    def __str__(self) -> str:
        return str(self.id)


class EventType(models.TextChoices):
    IN = "in"
    OUT = "out"


class EventStatus(models.TextChoices):
    ACCEPTED = "accepted"
    REJECTED = "rejected"


# The events whose selfie HR may see.
NEEDS_REVIEW = Q(status=EventStatus.REJECTED) | Q(is_offline=True)


class DayState(models.TextChoices):
    PRESENT = "present", "Present"
    MISSING_CHECK_OUT = "missing_check_out", "Missing check-out"
    ON_LEAVE = "on_leave", "On leave"
    NOT_IN = "not_in", "Not in"
    DAY_OFF = "day_off", "Day off"


class AttendanceEvent(OrganisationRecord):
    """A check-in or check-out. `created_at` is when the server received it, and `at` when it happened."""

    employee = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="attendance_events", db_index=False)
    type = models.CharField(max_length=3, choices=EventType.choices)
    at = models.DateTimeField()
    # The organisation's date of `at`; for an accepted check-out, the date of its check-in.
    shift_date = models.DateField()
    status = models.CharField(max_length=16, choices=EventStatus.choices)
    # Why the event was rejected, or why it was recorded manually.
    reason = models.CharField(max_length=500, null=True)
    # Set on a manual event, which has no position or selfie.
    recorded_by = models.ForeignKey(Employee, null=True, on_delete=models.PROTECT, related_name="+", db_index=False)
    # The check-in that an accepted check-out closes.
    check_in = models.OneToOneField("self", null=True, on_delete=models.PROTECT, related_name="check_out")
    is_offline = models.BooleanField(default=False)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True)
    geofence = models.ForeignKey(Geofence, null=True, on_delete=models.SET_NULL, related_name="+")
    # A copy, so that history keeps the site's name after the geofence is deleted.
    geofence_name = models.CharField(max_length=80, null=True)
    # To the centre of the containing geofence, or otherwise of the nearest one.
    distance_m = models.FloatField(null=True)
    face_score = models.FloatField(null=True)
    face_verification = models.OneToOneField(
        FaceVerification, null=True, on_delete=models.PROTECT, related_name="event"
    )

    class Meta:
        indexes = [
            models.Index(fields=["employee", "-at"]),
            models.Index(fields=["organisation", "shift_date"]),
            models.Index(name="event_to_review", fields=["organisation", "-created_at"], condition=NEEDS_REVIEW),
            models.Index(
                name="event_rejected", fields=["organisation", "-created_at"], condition=Q(status=EventStatus.REJECTED)
            ),
            models.Index(name="event_recorded_by", fields=["recorded_by"], condition=Q(recorded_by__isnull=False)),
        ]
        constraints = [
            models.CheckConstraint(
                name="accepted_check_out_has_check_in",
                condition=~Q(type=EventType.OUT, status=EventStatus.ACCEPTED) | Q(check_in__isnull=False),
            )
        ]

    def __str__(self) -> str:
        return f"Check-{self.type} at {self.at:%Y-%m-%d %H:%M} UTC"

    @property
    def is_manual(self) -> bool:
        return self.recorded_by_id is not None


class AttendanceCorrection(EmployeeRequest):
    """A request to record a shift on `start_date`. The times are in the organisation's timezone."""

    check_in_time = models.TimeField()
    check_out_time = models.TimeField()

import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q, Value
from django.db.models.functions import Concat, Lower
from django.utils.timezone import now

from crewfold.core.indexes import build_search_index
from crewfold.core.model_fields import MoneyField
from crewfold.organisations.models import OrganisationRecord, Role


class EmployeeStatus(models.TextChoices):
    CANDIDATE = "candidate"
    ACTIVE = "active"
    EXITED = "exited"


class RecruitStage(models.TextChoices):
    APPLIED = "applied"
    INTERVIEW = "interview"
    OFFER = "offer"
    HIRED = "hired"


class ExitReason(models.TextChoices):
    RESIGNATION = "resignation"
    TERMINATION = "termination"
    RETIREMENT = "retirement"


class Employee(OrganisationRecord):
    # Blank only for a candidate.
    employee_number = models.CharField(max_length=32, blank=True)
    name = models.CharField(max_length=120)
    department = models.CharField(max_length=80)
    job_title = models.CharField(max_length=80, blank=True)
    email = models.EmailField(blank=True)
    phone = models.CharField(max_length=40, blank=True)
    manager = models.ForeignKey("self", null=True, on_delete=models.PROTECT, related_name="reports")
    status = models.CharField(max_length=16, choices=EmployeeStatus.choices, default=EmployeeStatus.ACTIVE)
    recruit_stage = models.CharField(max_length=16, choices=RecruitStage.choices, null=True)
    join_date = models.DateField(null=True)
    # The last day of employment. The status stays `active` until it has passed.
    exit_date = models.DateField(null=True)
    exit_reason = models.CharField(max_length=16, choices=ExitReason.choices, null=True)
    # Takes over the direct reports at the exit. Null hands them to this employee's manager.
    successor = models.ForeignKey("self", null=True, on_delete=models.PROTECT, related_name="+")
    # Null follows the organisation's week.
    working_days = ArrayField(models.PositiveSmallIntegerField(), null=True)
    iban = models.CharField(max_length=34, blank=True)
    # Gratuity accrued before the first payroll run in Crewfold.
    opening_gratuity = MoneyField(default=0)
    # Searching this column avoids case-folding four columns of every row in each query.
    search_text = models.GeneratedField(
        expression=Lower(
            Concat("name", Value(" "), "employee_number", Value(" "), "department", Value(" "), "job_title")
        ),
        output_field=models.TextField(),
        db_persist=True,
    )

    class Meta:
        indexes = [
            # The included columns let the directory read the index alone.
            models.Index(
                name="employee_by_name",
                fields=["organisation", "name", "id"],
                include=["status", "department", "job_title", "search_text"],
            ),
            models.Index(name="employee_headcount", fields=["organisation", "status", "exit_date", "join_date"]),
            build_search_index("employee_search", F("search_text"), "name"),
        ]
        constraints = [
            models.UniqueConstraint(
                "organisation",
                Lower("employee_number"),
                name="employee_number_unique",
                condition=~Q(employee_number=""),
            ),
            models.CheckConstraint(name="employee_not_own_manager", condition=~Q(manager=F("id"))),
            models.CheckConstraint(name="employee_exit_after_join", condition=Q(exit_date__gte=F("join_date"))),
            models.CheckConstraint(
                name="employee_has_join_date", condition=Q(status=EmployeeStatus.CANDIDATE) | Q(join_date__isnull=False)
            ),
            models.CheckConstraint(
                name="employee_has_exit_date", condition=~Q(status=EmployeeStatus.EXITED) | Q(exit_date__isnull=False)
            ),
        ]

    def __str__(self) -> str:
        return self.name


class PayRate(OrganisationRecord):
    """An employee's monthly pay from `effective_month` until their next rate."""

    employee = models.ForeignKey(Employee, on_delete=models.CASCADE, related_name="pay_rates", db_index=False)
    # The first day of the month.
    effective_month = models.DateField()
    monthly_basic = MoneyField()
    monthly_allowances = MoneyField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="pay_rate_month_unique", fields=["employee", "effective_month"]),
            models.CheckConstraint(
                name="pay_rate_not_negative", condition=Q(monthly_basic__gte=0, monthly_allowances__gte=0)
            ),
        ]

    def __str__(self) -> str:
        return f"Pay from {self.effective_month:%Y-%m}"


class User(OrganisationRecord, AbstractBaseUser):
    employee = models.OneToOneField(Employee, on_delete=models.PROTECT, related_name="user")
    # Stored in lower case.
    username = models.CharField(max_length=64)
    roles = ArrayField(models.CharField(max_length=16, choices=Role.choices))
    is_active = models.BooleanField(default=True)
    must_change_password = models.BooleanField(default=True)
    face_ref_path = models.FileField(upload_to="faces", blank=True)
    face_encoding = models.BinaryField(null=True)

    objects = BaseUserManager["User"]()

    # Usernames repeat across organisations, and Django needs a globally unique field here.
    USERNAME_FIELD = "id"

    class Meta:
        indexes = [build_search_index("user_search", "username")]
        constraints = [models.UniqueConstraint(name="user_username_unique", fields=["organisation", "username"])]

    def __str__(self) -> str:
        return self.username

    @property
    def is_face_enrolled(self) -> bool:
        return self.face_encoding is not None

    def has_role(self, *roles: str) -> bool:
        """Return whether the user holds any of `roles`."""
        return any(role in self.roles for role in roles)

    def can_sign_in(self) -> bool:
        exit_date = self.employee.exit_date
        is_employed = exit_date is None or self.organisation.get_today() <= exit_date
        return self.is_active and self.employee.status == EmployeeStatus.ACTIVE and is_employed


class LoginSession(models.Model):
    """One sign-in. Its tokens name it, so deleting the row revokes them at once."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="login_sessions")
    created_at = models.DateTimeField(default=now)

    def __str__(self) -> str:
        return str(self.id)


class PasswordResetCode(models.Model):
    """The latest code mailed to a user."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="+")
    digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.user_id)


class FailedSignIn(models.Model):
    """Counted by the sign-in throttle. It is in PostgreSQL so that the throttle holds while Redis is down."""

    account = models.CharField(max_length=200, db_index=True)
    address = models.CharField(max_length=100, db_index=True)
    created_at = models.DateTimeField(default=now)

    def __str__(self) -> str:
        return self.account

import uuid
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower
from django.utils.timezone import now


class Module(models.TextChoices):
    HR = "hr"
    ATTENDANCE = "attendance"
    TIMESHEETS = "timesheets"
    PAYROLL = "payroll"
    LETTERS = "letters"
    CRM = "crm"
    PROJECTS = "projects"
    FINANCE = "finance"
    FACTORY = "factory"
    RETAIL = "retail"
    HOSPITALITY = "hospitality"
    EDUCATION = "education"
    CONSTRUCTION = "construction"


BUNDLE_MODULES = (Module.FACTORY, Module.RETAIL, Module.HOSPITALITY, Module.EDUCATION, Module.CONSTRUCTION)


class Role(models.TextChoices):
    EMPLOYEE = "employee"
    MANAGER = "manager"
    HR = "hr"
    SALES = "sales"
    ACCOUNTANT = "accountant"
    OPERATOR = "operator"
    ADMIN = "admin"


class Organisation(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    code = models.SlugField(max_length=32, unique=True)
    name = models.CharField(max_length=120)
    address = models.CharField(max_length=300, blank=True)
    phone = models.CharField(max_length=40, blank=True)
    email = models.EmailField(blank=True)
    currency = models.CharField(max_length=3)
    timezone = models.CharField(max_length=64)
    enabled_modules = ArrayField(models.CharField(max_length=16, choices=Module.choices))
    # ISO weekdays: 1 is Monday.
    working_days = ArrayField(models.PositiveSmallIntegerField())
    max_shift_hours = models.PositiveSmallIntegerField(default=16)
    created_at = models.DateTimeField(default=now)

    class Meta:
        constraints = [
            models.CheckConstraint(name="organisation_code_lowercase", condition=models.Q(code=Lower("code")))
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def max_shift_duration(self) -> timedelta:
        return timedelta(hours=self.max_shift_hours)

    def get_today(self) -> date:
        return self.get_local_date(now())

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.zone)

    def has_module(self, *modules: str) -> bool:
        """Return whether any of `modules` is enabled."""
        return any(module in self.enabled_modules for module in modules)


class OrganisationRecord(models.Model):
    """The base of every tenant-owned model."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    organisation = models.ForeignKey(Organisation, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=now, editable=False)

    class Meta:
        abstract = True


class Holiday(OrganisationRecord):
    date = models.DateField()
    name = models.CharField(max_length=120)

    class Meta:
        constraints = [models.UniqueConstraint(name="holiday_date_unique", fields=["organisation", "date"])]

    def __str__(self) -> str:
        return self.name


class CreateReceipt(models.Model):
    """Proof that a create with a client-generated id committed, and of who sent which values."""

    id = models.UUIDField(primary_key=True)
    fingerprint = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=now)

    def __str__(self) -> str:
        return str(self.id)

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower

from crewfold.approvals.models import EmployeeRequest
from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee, User

ANNUAL_CODE = "annual"
COMPENSATORY_CODE = "compensatory"
UNPAID_CODE = "unpaid"


class LeaveType(OrganisationRecord):
    code = models.SlugField(max_length=40, db_index=False)
    name = models.CharField(max_length=60)
    # Unpaid leave has no balance, and payroll deducts it.
    is_paid = models.BooleanField(default=True)
    yearly_days = models.DecimalField(max_digits=5, decimal_places=2, default=0)
    # Null carries every unused day into the next year.
    carry_forward_cap = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    # The latest year that allocation has opened, so the cap applies once per year. Null before the first run.
    allocation_year = models.PositiveSmallIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="leave_type_code_unique", fields=["organisation", "code"]),
            models.UniqueConstraint("organisation", Lower("name"), name="leave_type_name_unique"),
            models.CheckConstraint(
                name="leave_type_days_not_negative", condition=Q(yearly_days__gte=0, carry_forward_cap__gte=0)
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def is_allocated(self) -> bool:
        """Whether yearly days and a cap apply. Compensatory days come only from overtime, and never expire."""
        return self.is_paid and self.code != COMPENSATORY_CODE


class LeaveRequest(EmployeeRequest):
    leave_type = models.ForeignKey(LeaveType, on_delete=models.PROTECT, related_name="requests")
    half_day = models.BooleanField(default=False)
    # 0 when holidays added later cover every date.
    days = models.DecimalField(max_digits=4, decimal_places=1)
    # ISO weekdays, kept when the week changes after the leave has started. Null follows the employee's week.
    working_days = ArrayField(models.PositiveSmallIntegerField(), null=True)

    class Meta:
        constraints = [models.CheckConstraint(name="leave_days_not_negative", condition=Q(days__gte=0))]


class MovementKind(models.TextChoices):
    ALLOCATION = "allocation"
    ADJUSTMENT = "adjustment"
    LEAVE = "leave"
    OVERTIME = "overtime"


class LeaveMovement(OrganisationRecord):
    """A signed change to a balance. A balance is the sum of its movements, which are never edited."""

    employee = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="leave_movements")
    leave_type = models.ForeignKey(LeaveType, on_delete=models.PROTECT, related_name="movements")
    kind = models.CharField(max_length=16, choices=MovementKind.choices)
    # Five decimals hold any overtime credit of hours / 8 unrounded.
    days = models.DecimalField(max_digits=10, decimal_places=5)
    reason = models.CharField(max_length=500)
    request = models.ForeignKey(EmployeeRequest, null=True, on_delete=models.PROTECT, related_name="movements")
    actor = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")

    def __str__(self) -> str:
        return self.reason


class LeaveGrant(OrganisationRecord):
    """What an employee was granted for one type and year. Each change to `days` writes a movement of the difference."""

    employee = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="leave_grants", db_index=False)
    leave_type = models.ForeignKey(LeaveType, on_delete=models.PROTECT, related_name="grants")
    year = models.PositiveSmallIntegerField()
    days = models.DecimalField(max_digits=10, decimal_places=5)
    # The inputs that `days` was calculated from. Both are null for an imported opening balance.
    yearly_days = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    join_date = models.DateField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(name="leave_grant_unique", fields=["employee", "leave_type", "year"])]

    def __str__(self) -> str:
        return f"{self.days} days for {self.year}"


class LeaveAllocation(OrganisationRecord):
    """Days that HR gave to many people at once, on top of their yearly grants."""

    leave_type = models.ForeignKey(LeaveType, on_delete=models.PROTECT, related_name="+")
    days = models.DecimalField(max_digits=5, decimal_places=2)
    reason = models.CharField(max_length=500)
    employee_count = models.PositiveIntegerField()

    class Meta:
        constraints = [models.CheckConstraint(name="leave_allocation_days_positive", condition=Q(days__gt=0))]

    def __str__(self) -> str:
        return self.reason

from datetime import timedelta

from django.db.models import F, QuerySet
from django.utils.timezone import now

from crewfold.organisations.models import Organisation, Role
from crewfold.people.models import Employee, EmployeeStatus
from crewfold.workflows.models import OneTimeLogin

ONE_TIME_LOGIN_RETENTION = timedelta(days=14)


def get_employees_without_login(organisation: Organisation) -> QuerySet[Employee]:
    """Return the current employees who neither have a login nor wait for one."""
    employees = Employee.objects.filter(organisation=organisation, status=EmployeeStatus.ACTIVE, user=None)
    queued_logins = OneTimeLogin.objects.filter(organisation=organisation)
    return employees.exclude(exit_date__lt=organisation.get_today()).exclude(id__in=queued_logins.values("employee"))


def filter_ready_logins(logins: QuerySet[OneTimeLogin]) -> QuerySet[OneTimeLogin]:
    """Keep the logins whose password still works and that HR may manage."""
    return logins.filter(
        password_hash=F("employee__user__password"),
        employee__user__roles=[Role.EMPLOYEE],
        employee__user__is_active=True,
        employee__status=EmployeeStatus.ACTIVE,
        created_at__gt=now() - ONE_TIME_LOGIN_RETENTION,
    )


def get_login_progress(organisation: Organisation) -> dict[str, int]:
    logins = OneTimeLogin.objects.filter(organisation=organisation)
    return {
        "without_login_count": get_employees_without_login(organisation).count(),
        "queued_count": logins.filter(password_hash="").count(),
        "ready_count": filter_ready_logins(logins).count(),
    }

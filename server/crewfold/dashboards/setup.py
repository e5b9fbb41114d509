"""The steps of the set-up checklist that HR sees on Home."""

from django.db.models import Exists

from crewfold.attendance.models import Geofence
from crewfold.core.queries import Figures
from crewfold.leave.models import LeaveType
from crewfold.organisations.models import Holiday, Module, Role
from crewfold.people.models import Employee, EmployeeStatus, User

HOLIDAY_MODULES = (Module.HR, Module.ATTENDANCE, Module.PAYROLL)


def build_setup_figures(actor: User) -> Figures:
    organisation = actor.organisation
    figures: Figures = {}
    if actor.has_role(Role.HR) and organisation.has_module(Module.ATTENDANCE):
        figures["has_site"] = Exists(Geofence.objects.filter(organisation=organisation))
    if actor.has_role(Role.HR) and organisation.has_module(*HOLIDAY_MODULES):
        figures["has_holidays"] = Exists(Holiday.objects.filter(organisation=organisation))
    if actor.has_role(Role.HR) and organisation.has_module(Module.HR):
        employees = Employee.objects.filter(organisation=organisation).exclude(status=EmployeeStatus.CANDIDATE)
        figures["has_colleagues"] = Exists(employees.exclude(id=actor.employee_id))
        figures["has_yearly_leave"] = Exists(LeaveType.objects.filter(organisation=organisation, yearly_days__gt=0))
    return figures

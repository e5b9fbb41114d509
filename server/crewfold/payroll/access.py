from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role

PAYROLL_ACCESS = Access(roles=[Role.HR], modules=[Module.PAYROLL])
PAYSLIP_ACCESS = Access(modules=[Module.PAYROLL])

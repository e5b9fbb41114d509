from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role

FINANCE_ACCESS = Access(roles=[Role.ACCOUNTANT], modules=[Module.FINANCE])

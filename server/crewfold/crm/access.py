from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role

SALES_TEAM = Access(roles=[Role.SALES], modules=[Module.CRM])

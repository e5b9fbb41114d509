from crewfold.organisations.access import Access
from crewfold.organisations.models import BUNDLE_MODULES, Module, Role

INVENTORY_ROLES = (Role.SALES, Role.ACCOUNTANT, Role.OPERATOR)
INVENTORY_ACCESS = Access(roles=INVENTORY_ROLES, modules=[Module.CRM, Module.FINANCE, *BUNDLE_MODULES])

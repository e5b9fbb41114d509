from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role

ESTIMATORS = Access(roles=[Role.SALES], modules=[Module.PROJECTS])

from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role

DEVICE_ADMINS = Access(roles=[Role.ADMIN], modules=[Module.FACTORY])
DEVICE_USERS = Access(roles=[Role.ADMIN, Role.OPERATOR], modules=[Module.FACTORY])

from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role

# The roles that see and change every project and task.
PLANNER_ROLES = (Role.MANAGER, Role.SALES)
PROJECT_PLANNERS = Access(roles=PLANNER_ROLES, modules=[Module.PROJECTS])
PROJECT_MEMBERS = Access(modules=[Module.PROJECTS])

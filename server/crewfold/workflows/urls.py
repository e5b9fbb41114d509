from django.urls import path

from crewfold.core.routers import create_router
from crewfold.workflows.views.employees import EmployeeViewSet
from crewfold.workflows.views.imports import EmployeeFileViewSet
from crewfold.workflows.views.one_time_logins import OneTimeLoginViewSet
from crewfold.workflows.views.organisations import OrganisationViewSet
from crewfold.workflows.views.reversals import ReversalViewSet

router = create_router()
router.register("employees", EmployeeViewSet)
router.register("one-time-logins", OneTimeLoginViewSet)

urlpatterns = [
    path("imports/employees", EmployeeFileViewSet.as_view({"post": "import_employees"})),
    path("imports/employees/template", EmployeeFileViewSet.as_view({"get": "get_employee_template"})),
    path("exports/employees", EmployeeFileViewSet.as_view({"get": "export_employees"})),
    path("organisation", OrganisationViewSet.as_view({"get": "get_organisation", "patch": "update_organisation"})),
    path("organisation/options", OrganisationViewSet.as_view({"get": "get_organisation_options"})),
    path("ledger/<uuid:pk>/reverse", ReversalViewSet.as_view({"post": "reverse"})),
    *router.urls,
]

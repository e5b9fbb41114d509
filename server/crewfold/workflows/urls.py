from django.urls import path

from crewfold.core.routers import create_router
from crewfold.workflows.views.employees import EmployeeViewSet
from crewfold.workflows.views.organisations import OrganisationViewSet

router = create_router()
router.register("employees", EmployeeViewSet)

urlpatterns = [
    path("organisation", OrganisationViewSet.as_view({"get": "get_organisation", "patch": "update_organisation"})),
    path("organisation/options", OrganisationViewSet.as_view({"get": "get_organisation_options"})),
    *router.urls,
]

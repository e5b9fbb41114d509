from django.urls import path

from crewfold.workflows.views.organisations import OrganisationViewSet

urlpatterns = [
    path("organisation", OrganisationViewSet.as_view({"get": "get_organisation", "patch": "update_organisation"})),
]

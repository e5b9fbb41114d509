from django.urls import path

from crewfold.organisations.views import HealthViewSet

urlpatterns = [path("health", HealthViewSet.as_view({"get": "get_health"}))]

from django.urls import path

from crewfold.dashboards.views import HomeViewSet

urlpatterns = [path("home", HomeViewSet.as_view({"get": "get_home"}))]

from django.urls import path

from crewfold.core.routers import create_router
from crewfold.dashboards.requests.views import ApproverViewSet, CombinedRequestViewSet
from crewfold.dashboards.views import HomeViewSet

router = create_router()
router.register("requests/approvers", ApproverViewSet, basename="approver")
router.register("requests", CombinedRequestViewSet)

urlpatterns = [path("home", HomeViewSet.as_view({"get": "get_home"})), *router.urls]

from django.urls import path

from crewfold.core.routers import create_router
from crewfold.overtime.views import OvertimePreviewViewSet, OvertimeRequestViewSet

router = create_router()
router.register("overtime", OvertimeRequestViewSet)

urlpatterns = [path("overtime/preview", OvertimePreviewViewSet.as_view({"get": "get_overtime_preview"})), *router.urls]

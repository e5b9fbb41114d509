from crewfold.core.routers import create_router
from crewfold.overtime.views import OvertimeRequestViewSet

router = create_router()
router.register("overtime", OvertimeRequestViewSet)

urlpatterns = router.urls

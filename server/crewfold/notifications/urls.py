from crewfold.core.routers import create_router
from crewfold.notifications.views import NoticeViewSet

router = create_router()
router.register("notices", NoticeViewSet)

urlpatterns = router.urls

from crewfold.core.routers import create_router
from crewfold.estimations.views import EstimationViewSet

router = create_router()
router.register("estimations", EstimationViewSet)

urlpatterns = router.urls

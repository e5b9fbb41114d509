from crewfold.core.routers import create_router
from crewfold.devices.views import DeviceViewSet, IngestionViewSet

router = create_router()
router.register("devices", DeviceViewSet)
router.register("device-readings", IngestionViewSet)

urlpatterns = router.urls

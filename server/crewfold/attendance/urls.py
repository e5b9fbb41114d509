from crewfold.attendance.views.events import AttendanceEventViewSet
from crewfold.attendance.views.faces import FaceViewSet
from crewfold.attendance.views.geofences import GeofenceViewSet
from crewfold.core.routers import create_router

router = create_router()
router.register("attendance", AttendanceEventViewSet)
router.register("face", FaceViewSet, basename="face")
router.register("geofences", GeofenceViewSet)

urlpatterns = router.urls

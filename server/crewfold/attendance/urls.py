from crewfold.attendance.views.corrections import AttendanceCorrectionViewSet
from crewfold.attendance.views.events import AttendanceEventViewSet
from crewfold.attendance.views.faces import FaceViewSet
from crewfold.attendance.views.geofences import GeofenceViewSet
from crewfold.attendance.views.review import FaceResetViewSet, ReviewViewSet
from crewfold.attendance.views.team import ManualShiftViewSet, MonthViewSet, TeamViewSet
from crewfold.core.routers import create_router

router = create_router()
router.register("attendance", AttendanceEventViewSet)
router.register("attendance", MonthViewSet, basename="attendance-month")
router.register("attendance/corrections", AttendanceCorrectionViewSet)
router.register("attendance/manual", ManualShiftViewSet, basename="attendance-manual")
router.register("attendance/review", ReviewViewSet, basename="attendance-review")
router.register("attendance/team", TeamViewSet, basename="attendance-team")
router.register("face", FaceViewSet, basename="face")
router.register("face", FaceResetViewSet, basename="face-reset")
router.register("geofences", GeofenceViewSet)

urlpatterns = router.urls

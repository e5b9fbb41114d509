from crewfold.core.routers import create_router
from crewfold.timesheets.views.entries import TimesheetEntryViewSet
from crewfold.timesheets.views.project_hours import ProjectSummaryViewSet, TaskHoursViewSet
from crewfold.timesheets.views.timecards import TimecardViewSet

router = create_router()
router.register("projects/summaries", ProjectSummaryViewSet, basename="project-summary")
router.register("tasks", TaskHoursViewSet, basename="task-hours")
router.register("timesheets", TimecardViewSet)
router.register("timesheets", TimesheetEntryViewSet)

urlpatterns = router.urls

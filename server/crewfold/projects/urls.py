from crewfold.core.routers import create_router
from crewfold.projects.views import ProjectOptionViewSet, ProjectViewSet, TaskViewSet

router = create_router()
router.register("projects/options", ProjectOptionViewSet, basename="project-option")
router.register("projects", ProjectViewSet)
router.register("tasks", TaskViewSet)

urlpatterns = router.urls

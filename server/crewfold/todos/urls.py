from crewfold.core.routers import create_router
from crewfold.todos.views import TodoViewSet

router = create_router()
router.register("todos", TodoViewSet)

urlpatterns = router.urls

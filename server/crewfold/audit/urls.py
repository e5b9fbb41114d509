from crewfold.audit.views import AuditEntryViewSet
from crewfold.core.routers import create_router

router = create_router()
router.register("audit-log", AuditEntryViewSet)

urlpatterns = router.urls

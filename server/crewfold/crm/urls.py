from crewfold.core.routers import create_router
from crewfold.crm.views import LeadViewSet, OpportunityViewSet

router = create_router()
router.register("leads", LeadViewSet)
router.register("opportunities", OpportunityViewSet)

urlpatterns = router.urls

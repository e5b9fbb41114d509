from crewfold.core.routers import create_router
from crewfold.inventory.views import InventoryFileViewSet, InventoryViewSet

router = create_router()
router.register("inventory", InventoryViewSet)
router.register("", InventoryFileViewSet, basename="inventory-file")

urlpatterns = router.urls

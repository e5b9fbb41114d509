from crewfold.bundles.views import BundleItemViewSet, BundleViewSet
from crewfold.core.routers import create_router

router = create_router()
router.register("bundles", BundleViewSet, basename="bundle")
router.register("bundle-items", BundleItemViewSet)

urlpatterns = router.urls

from crewfold.core.routers import create_router
from crewfold.finance.views.accounts import AccountViewSet
from crewfold.finance.views.entries import LedgerViewSet
from crewfold.finance.views.reports import ReportViewSet

router = create_router()
router.register("accounts", AccountViewSet)
router.register("ledger", LedgerViewSet)
router.register("reports", ReportViewSet, basename="report")

urlpatterns = router.urls

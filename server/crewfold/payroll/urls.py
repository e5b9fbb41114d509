from crewfold.core.routers import create_router
from crewfold.payroll.views.items import PayrollItemViewSet
from crewfold.payroll.views.payslips import PayslipViewSet
from crewfold.payroll.views.runs import PayrollRunViewSet

router = create_router()
router.register("payroll/runs", PayrollRunViewSet)
router.register("payroll/items", PayrollItemViewSet)
router.register("payslips", PayslipViewSet)

urlpatterns = router.urls

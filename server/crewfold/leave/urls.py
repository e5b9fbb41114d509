from crewfold.core.routers import create_router
from crewfold.leave.views.balances import LeaveAdjustmentViewSet, LeaveBalanceViewSet
from crewfold.leave.views.holidays import HolidayViewSet
from crewfold.leave.views.requests import LeaveRequestViewSet

router = create_router()
router.register("holidays", HolidayViewSet)
router.register("leave/adjustments", LeaveAdjustmentViewSet, basename="leave-adjustment")
router.register("leave/balances", LeaveBalanceViewSet, basename="leave-balance")
router.register("leave", LeaveRequestViewSet)

urlpatterns = router.urls

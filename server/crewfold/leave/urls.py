from django.urls import path

from crewfold.core.routers import create_router
from crewfold.leave.views.balances import (
    LeaveAdjustmentViewSet,
    LeaveAllocationViewSet,
    LeaveBalanceViewSet,
    LeaveMovementViewSet,
)
from crewfold.leave.views.holidays import HolidayViewSet, WorkingCalendarViewSet
from crewfold.leave.views.leave_types import LeaveTypeViewSet
from crewfold.leave.views.requests import LeaveRequestViewSet

router = create_router()
router.register("holidays", HolidayViewSet)
router.register("leave/adjustments", LeaveAdjustmentViewSet, basename="leave-adjustment")
router.register("leave/allocations", LeaveAllocationViewSet)
router.register("leave/balances", LeaveBalanceViewSet, basename="leave-balance")
router.register("leave/movements", LeaveMovementViewSet)
router.register("leave/types", LeaveTypeViewSet)
router.register("leave", LeaveRequestViewSet)

urlpatterns = [path("leave/calendar", WorkingCalendarViewSet.as_view({"get": "get_working_calendar"})), *router.urls]

from django.urls import path

from crewfold.core.routers import create_router
from crewfold.meetings.views import CalendarViewSet, MeetingViewSet

router = create_router()
router.register("meetings", MeetingViewSet)

urlpatterns = [path("calendar", CalendarViewSet.as_view({"get": "get_calendar"})), *router.urls]

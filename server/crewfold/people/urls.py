from django.urls import path

from crewfold.core.routers import create_router
from crewfold.people.views.auth import AccountViewSet, SignInViewSet
from crewfold.people.views.directory import DirectoryViewSet, EmployeeWithoutLoginViewSet
from crewfold.people.views.users import UserViewSet

router = create_router()
router.register("auth", SignInViewSet, basename="auth")
router.register("directory", DirectoryViewSet, basename="directory")
router.register("users/eligible-employees", EmployeeWithoutLoginViewSet, basename="eligible-employee")
router.register("users", UserViewSet)

urlpatterns = [
    path("me", AccountViewSet.as_view({"get": "get_me"})),
    path("auth/password", AccountViewSet.as_view({"post": "change_password"})),
    *router.urls,
]

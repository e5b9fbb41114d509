from importlib.util import find_spec

from django.conf import settings
from django.urls import include, path

url_modules = [f"{domain}.urls" for domain in settings.DOMAIN_APPS]
urlpatterns = [path("api/v1/", include(module)) for module in url_modules if find_spec(module)]

handler400 = "crewfold.core.exception_handler.render_bad_request"
handler404 = "crewfold.core.exception_handler.render_not_found"
handler500 = "crewfold.core.exception_handler.render_server_error"

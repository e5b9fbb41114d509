"""Production settings. Every deployment-specific value comes from the environment."""

from datetime import timedelta

import django_stubs_ext
import environ
from django.core.exceptions import ImproperlyConfigured

django_stubs_ext.monkeypatch()

env = environ.Env()

SECRET_KEY = env.str("SECRET_KEY")
if not SECRET_KEY:
    # Django notices an empty key only on first use, so a worker would start with one.
    raise ImproperlyConfigured("SECRET_KEY must not be empty")
DEBUG = False
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
MEDIA_ROOT = env.str("MEDIA_ROOT")
REDIS_URL = env.str("REDIS_URL")

# One Django app per domain, lowest layer first. Its urls.py is served under /api/v1.
DOMAIN_APPS = [
    "crewfold.organisations",
    "crewfold.audit",
    "crewfold.notifications",
    "crewfold.people",
    "crewfold.approvals",
    "crewfold.inventory",
    "crewfold.leave",
    "crewfold.letters",
    "crewfold.projects",
    "crewfold.todos",
    "crewfold.attendance",
    "crewfold.estimations",
    "crewfold.finance",
    "crewfold.meetings",
    "crewfold.overtime",
    "crewfold.timesheets",
    "crewfold.bundles",
    "crewfold.crm",
    "crewfold.payroll",
    "crewfold.devices",
    "crewfold.dashboards",
    "crewfold.workflows",
]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "drf_spectacular",
    "pgtrigger",
    *DOMAIN_APPS,
]
MIDDLEWARE = ["django.middleware.security.SecurityMiddleware"]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL"),
        # Requests run on more threads than there are connections, so each returns its connection to the pool.
        "CONN_MAX_AGE": 0,
        "CONN_HEALTH_CHECKS": True,
    }
}
DATABASES["default"]["OPTIONS"] = {
    "pool": {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 10,
        # The delay between reconnection attempts doubles until this timeout; the next request then starts over.
        # With the default of 300 s, requests would fail for up to two minutes after PostgreSQL has returned.
        "reconnect_timeout": 5,
    },
    # psycopg's default lets one attempt wait 130 s for a host that does not answer.
    "connect_timeout": 5,
    # JIT compilation and starting parallel workers each take longer than most of these queries.
    "options": "-c jit=off -c max_parallel_workers_per_gather=0",
    **DATABASES["default"].get("OPTIONS", {}),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TIME_ZONE = "UTC"
USE_TZ = True
USE_I18N = False

AUTH_USER_MODEL = "people.User"
PASSWORD_HASHERS = ["crewfold.people.hashers.Argon2idHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=30),
    "USER_ID_CLAIM": "userId",
}
FACE_MATCHER = env.str("FACE_MATCHER", default="crewfold.attendance.faces.dlib_matcher.DlibFaceMatcher")
FACE_PROCESS_COUNT = env.int("FACE_PROCESS_COUNT", default=1)

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^api/v1/health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# The API uses no cookies and serves no pages, so the frame and CSRF middleware have nothing to protect.
SILENCED_SYSTEM_CHECKS = ["security.W002", "security.W003"]
FILE_UPLOAD_PERMISSIONS = 0o600
FILE_UPLOAD_DIRECTORY_PERMISSIONS = 0o700

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["crewfold.people.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["crewfold.organisations.access.AccessPolicy"],
    "DEFAULT_RENDERER_CLASSES": ["crewfold.core.renderers.JsonRenderer"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "crewfold.core.negotiation.ContentNegotiation",
    "DEFAULT_PAGINATION_CLASS": "crewfold.core.pagination.KeysetPagination",
    "DEFAULT_FILTER_BACKENDS": [
        "django_filters.rest_framework.DjangoFilterBackend",
        "crewfold.core.search.SearchFilter",
    ],
    "DEFAULT_SCHEMA_CLASS": "crewfold.core.schema.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "crewfold.core.exception_handler.handle_exception",
    # The renderer writes timestamps as ISO 8601, without a timezone conversion for each value.
    "DATETIME_FORMAT": None,
    "COERCE_DECIMAL_TO_STRING": False,
    "URL_FORMAT_OVERRIDE": None,
    "UNAUTHENTICATED_USER": None,
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Crewfold API",
    "VERSION": "1",
    "SERVERS": [{"url": "/api/v1"}],
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline, so the client names each one after its schema and field.
    "POSTPROCESSING_HOOKS": ["crewfold.core.schema.add_error_component"],
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": None}]},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A request does not wait for an unreachable broker: a periodic task picks up the stored job.
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1, "socket_timeout": 2}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default="Crewfold <crewfold@localhost>")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name}: {message}", "style": "{"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}},
}

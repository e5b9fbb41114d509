"""Development settings: the production settings with local defaults, the demo commands and CORS for the preview."""

import os
from pathlib import Path

import environ

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]

if (REPOSITORY_ROOT / ".env").exists():
    environ.Env.read_env(REPOSITORY_ROOT / ".env")
os.environ.setdefault("SECRET_KEY", "development-only-key-that-signs-nothing-of-value")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("DATABASE_URL", "postgres:///crewfold_dev")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379")
os.environ.setdefault("MEDIA_ROOT", str(REPOSITORY_ROOT / ".local" / "media"))
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("FACE_MATCHER", "dev.server.face_matcher.FakeFaceMatcher")

from config import settings as production  # noqa: E402
from config.settings import *  # noqa: E402, F403

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev.server"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Content-Disposition"]
SECURE_SSL_REDIRECT = False

# End-to-end tests and benchmarks set a suffix, which gives them a database and a Celery queue of their own.
production.DATABASES["default"]["NAME"] += os.environ.get("DATABASE_SUFFIX", "")
CELERY_TASK_DEFAULT_QUEUE = production.DATABASES["default"]["NAME"]

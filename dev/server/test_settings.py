"""Settings for pytest."""

from dev.server.settings import *  # noqa: F403

FACE_MATCHER = "dev.server.face_matcher.FakeFaceMatcher"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

"""The production settings, in a process of their own."""

import os
import subprocess
import sys
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[1]
ENVIRONMENT = {
    "PATH": os.environ["PATH"],
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "ALLOWED_HOSTS": "crewfold.example.com",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "MEDIA_ROOT": "unused",
}
SECRET_KEY = "test-only-key-with-over-fifty-characters-0123456789-abcdefghij"


def run_python(*arguments, **variables):
    environment = {**ENVIRONMENT, **variables}
    command = [sys.executable, *arguments]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, timeout=120)


def test_deployment_check_reports_no_issues():
    process = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING", SECRET_KEY=SECRET_KEY)

    assert process.returncode == 0, process.stderr


@pytest.mark.parametrize("variables", [{}, {"SECRET_KEY": ""}], ids=["missing", "empty"])
def test_process_refuses_to_start_without_a_secret_key(variables):
    """Daphne, the worker and manage.py all begin with `django.setup()`."""
    process = run_python("-c", "import django; django.setup()", **variables)

    assert process.returncode == 1
    assert "SECRET_KEY" in process.stderr.splitlines()[-1]

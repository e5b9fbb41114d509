"""Daphne's memory depends on what it imports at start-up."""

import subprocess
import sys

DEFERRED_PACKAGES = {"dlib", "icalendar", "lxml", "numpy", "openpyxl", "xlsxwriter"}
PROGRAM = "import sys, config.asgi, crewfold.attendance.faces.dlib_matcher; print(*sys.modules)"


def test_server_starts_without_its_rarely_used_packages():
    output = subprocess.run([sys.executable, "-c", PROGRAM], capture_output=True, text=True, check=True).stdout

    assert set(output.split()) & DEFERRED_PACKAGES == set()

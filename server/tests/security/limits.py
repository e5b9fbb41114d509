"""Caps the memory and the processor time of a block of code."""

import resource
import signal
from contextlib import contextmanager

import psutil
import pytest

MEMORY_LIMIT_BYTES = 256 * 1024 * 1024
CPU_LIMIT_SECONDS = 5


@contextmanager
def limit_resources():
    """Fail the test if the block exceeds a limit. Processor time does not depend on the machine's load."""
    address_space_limits = resource.getrlimit(resource.RLIMIT_AS)
    limit_bytes = psutil.Process().memory_info().vms + MEMORY_LIMIT_BYTES
    handler = signal.signal(signal.SIGPROF, lambda *_: pytest.fail(f"used over {CPU_LIMIT_SECONDS} s of CPU time"))
    resource.setrlimit(resource.RLIMIT_AS, (limit_bytes, address_space_limits[1]))
    signal.setitimer(signal.ITIMER_PROF, CPU_LIMIT_SECONDS)
    try:
        yield
    finally:
        signal.setitimer(signal.ITIMER_PROF, 0)
        resource.setrlimit(resource.RLIMIT_AS, address_space_limits)
        signal.signal(signal.SIGPROF, handler)

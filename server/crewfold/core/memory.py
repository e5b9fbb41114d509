"""Returns memory to the operating system after a bulk operation. Otherwise a process stays near its peak size."""

import ctypes
import gc
import platform
import time
from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

# A shorter call cannot have allocated much.
MIN_CPU_SECONDS = 0.3

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


def release_free_memory() -> None:
    gc.collect()
    if platform.libc_ver()[0] == "glibc":
        # On its own, glibc returns only the free space at the end of its heap.
        ctypes.CDLL(None).malloc_trim(0)


def release_memory_after(function: Callable[ParametersT, ResultT]) -> Callable[ParametersT, ResultT]:
    @wraps(function)
    def call_and_release(*args: ParametersT.args, **kwargs: ParametersT.kwargs) -> ResultT:
        started_at = time.thread_time()
        try:
            return function(*args, **kwargs)
        finally:
            if time.thread_time() - started_at >= MIN_CPU_SECONDS:
                release_free_memory()

    return call_and_release

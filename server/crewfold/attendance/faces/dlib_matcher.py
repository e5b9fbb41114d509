"""Face matching with dlib, in child processes: it holds the GIL, and would stall every other request."""

import multiprocessing
import os
import threading
from concurrent.futures.process import BrokenProcessPool, ProcessPoolExecutor
from functools import cache

import numpy as np
from django.conf import settings
from PIL.Image import Image

from crewfold.attendance.faces.dlib_encoder import ENCODING_TYPE, compute_encoding
from crewfold.core.errors import UnavailableError

# The encoding distance that scores exactly 0.80.
THRESHOLD_DISTANCE = 0.50
# Lets short requests go first when the cores are busy.
NICE_INCREMENT = 5


def exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(0)


def initialise_process() -> None:
    os.nice(NICE_INCREMENT)
    # A pool's processes would outlive a server that was killed.
    threading.Thread(target=exit_with_parent, daemon=True).start()


@cache
def get_process_pool() -> ProcessPoolExecutor:
    # Forking a process that has threads can deadlock the child.
    context = multiprocessing.get_context("spawn")
    return ProcessPoolExecutor(settings.FACE_PROCESS_COUNT, mp_context=context, initializer=initialise_process)


class DlibFaceMatcher:
    def encode_face(self, image: Image) -> bytes:
        try:
            return get_process_pool().submit(compute_encoding, image).result()
        except BrokenProcessPool as error:
            get_process_pool.cache_clear()
            message = "Your face could not be checked. Try again."
            raise UnavailableError("unavailable", detail="a face matching process died", message=message) from error

    def compute_score(self, reference: bytes, candidate: bytes) -> float:
        difference = np.frombuffer(reference, ENCODING_TYPE) - np.frombuffer(candidate, ENCODING_TYPE)
        return max(0.0, 1 - 0.2 * (float(np.linalg.norm(difference)) / THRESHOLD_DISTANCE) ** 2)

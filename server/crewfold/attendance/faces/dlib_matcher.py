"""Face matching with dlib, in child processes: its detector holds the GIL, and would stall every other request."""

import math
import struct
from queue import LifoQueue

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from PIL.Image import Image

from crewfold.attendance.faces.encoder_process import EncoderProcess

# The encoding distance that scores exactly 0.80.
THRESHOLD_DISTANCE = 0.50
ENCODING_FORMAT = "<128f"


def create_process_pool(process_count: int) -> LifoQueue[EncoderProcess]:
    if process_count < 1:
        raise ImproperlyConfigured(f"FACE_PROCESS_COUNT must be at least 1, got {process_count}")
    # Last in, first out, so that a further child starts only when the running ones are busy.
    pool: LifoQueue[EncoderProcess] = LifoQueue()
    for _ in range(process_count):
        pool.put(EncoderProcess())
    return pool


idle_processes = create_process_pool(settings.FACE_PROCESS_COUNT)


class DlibFaceMatcher:
    def encode_face(self, image: Image) -> bytes:
        process = idle_processes.get()
        try:
            return process.encode_face(image)
        finally:
            idle_processes.put(process)

    def compute_score(self, reference: bytes, candidate: bytes) -> float:
        distance = math.dist(struct.unpack(ENCODING_FORMAT, reference), struct.unpack(ENCODING_FORMAT, candidate))
        return max(0.0, 1 - 0.2 * (distance / THRESHOLD_DISTANCE) ** 2)

"""The program that an EncoderProcess runs: it answers each image on standard input, until that is closed.

It imports neither Django nor Pillow, to stay small.
"""

import os
import pickle
import sys
from contextlib import suppress

import numpy as np

from crewfold.attendance.faces.dlib_encoder import DlibEncoder

# Lets short requests go first when the cores are busy.
NICE_INCREMENT = 5


def serve_requests() -> None:
    encoder = DlibEncoder()
    while True:
        (width, height), rgb_bytes = pickle.load(sys.stdin.buffer)
        pixels = np.frombuffer(rgb_bytes, np.uint8).reshape(height, width, 3)
        faces = encoder.detect_faces(pixels)
        encoding = encoder.compute_encoding(pixels, faces[0]) if len(faces) == 1 else None
        pickle.dump((len(faces), encoding), sys.stdout.buffer)
        sys.stdout.buffer.flush()


if __name__ == "__main__":
    os.nice(NICE_INCREMENT)
    with suppress(EOFError, BrokenPipeError):
        serve_requests()

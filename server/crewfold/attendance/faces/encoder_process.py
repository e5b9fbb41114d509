"""A child process that encodes faces.

It is not a multiprocessing child: that would import Daphne again, and start a resource tracker process beside it.
"""

import os
import pickle
import sys
from contextlib import suppress
from pathlib import Path
from subprocess import PIPE, Popen

from PIL.Image import Image

import crewfold
from crewfold.attendance.faces.matcher import FaceCountError
from crewfold.core.errors import UnavailableError


def start_child() -> Popen[bytes]:
    return Popen(
        [sys.executable, "-m", "crewfold.attendance.faces.encoder_main"],
        stdin=PIPE,
        stdout=PIPE,
        cwd=Path(crewfold.__file__).parents[1],
        # More BLAS threads would spin on the cores that serve requests.
        env={**os.environ, "OPENBLAS_NUM_THREADS": "1"},
        # Keeps the terminal's Ctrl+C from the child, which exits when the parent's end of its input closes.
        process_group=0,
    )


class EncoderProcess:
    """Starts its child on first use, and again after the child has died. Serves one thread at a time."""

    def __init__(self) -> None:
        self.child: Popen[bytes] | None = None

    def encode_face(self, image: Image) -> bytes:
        if self.child is None or self.child.poll() is not None:
            self.stop()
            self.child = start_child()
        assert self.child.stdin
        assert self.child.stdout
        try:
            pickle.dump((image.size, image.tobytes()), self.child.stdin)
            self.child.stdin.flush()
            face_count, encoding = pickle.load(self.child.stdout)
        except (BrokenPipeError, EOFError) as error:
            self.stop()
            message = "Your face could not be checked. Try again."
            raise UnavailableError("unavailable", detail="a face matching process died", message=message) from error
        if face_count != 1:
            raise FaceCountError(face_count)
        return bytes(encoding)

    def stop(self) -> None:
        if self.child is not None:
            # Leaving the context closes the pipes and waits for the exit.
            with suppress(BrokenPipeError), self.child:
                self.child.kill()
            self.child = None

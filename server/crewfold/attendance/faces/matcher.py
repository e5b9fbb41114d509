"""The interface between attendance and a face model. `settings.FACE_MATCHER` names the implementation."""

from functools import cache
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string
from PIL.Image import Image


class FaceCountError(Exception):
    def __init__(self, face_count: int) -> None:
        super().__init__(f"expected exactly 1 clear face, found {face_count}")
        self.reason = "no face found" if face_count == 0 else "more than one face"


class FaceMatcher(Protocol):
    def encode_face(self, image: Image) -> bytes:
        """Return the encoding of the one face in `image`, or raise FaceCountError."""

    def compute_score(self, reference: bytes, candidate: bytes) -> float:
        """Return the similarity of two encodings, from 0 to 1."""


@cache
def load_face_matcher(class_path: str) -> FaceMatcher:
    matcher: FaceMatcher = import_string(class_path)()
    return matcher


def get_face_matcher() -> FaceMatcher:
    return load_face_matcher(settings.FACE_MATCHER)

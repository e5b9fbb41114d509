"""Face matching with dlib's HOG detector, 5-point landmark predictor and ResNet encoder."""

import threading
from dataclasses import dataclass
from functools import cache
from importlib.metadata import distribution
from typing import Any

import dlib
import numpy as np
from PIL.Image import Image

from crewfold.attendance.faces.matcher import FaceCountError

# Weaker detections, such as upside-down faces, give encodings that match the wrong people.
MIN_DETECTION_CONFIDENCE = 0.5
# The encoding distance that scores exactly 0.80.
THRESHOLD_DISTANCE = 0.50

# dlib's models crash or give wrong results when threads share them.
model_lock = threading.Lock()


@dataclass(frozen=True)
class FaceModels:
    detector: Any
    predictor: Any
    encoder: Any


def get_weights_path(file_name: str) -> str:
    # Importing face_recognition_models needs pkg_resources, so its files are located through its metadata.
    return str(distribution("face_recognition_models").locate_file(f"face_recognition_models/models/{file_name}"))


@cache
def load_models() -> FaceModels:
    return FaceModels(
        detector=dlib.get_frontal_face_detector(),
        predictor=dlib.shape_predictor(get_weights_path("shape_predictor_5_face_landmarks.dat")),
        encoder=dlib.face_recognition_model_v1(get_weights_path("dlib_face_recognition_resnet_model_v1.dat")),
    )


class DlibFaceMatcher:
    def encode_face(self, image: Image) -> bytes:
        pixels = np.asarray(image)
        with model_lock:
            models = load_models()
            boxes, confidences, _ = models.detector.run(pixels, 0)
            faces = [box for box, score in zip(boxes, confidences, strict=True) if score >= MIN_DETECTION_CONFIDENCE]
            if len(faces) != 1:
                raise FaceCountError(len(faces))
            encoding = models.encoder.compute_face_descriptor(pixels, models.predictor(pixels, faces[0]))
        return np.array(encoding, dtype="<f4").tobytes()

    def compute_score(self, reference: bytes, candidate: bytes) -> float:
        distance = float(np.linalg.norm(np.frombuffer(reference, "<f4") - np.frombuffer(candidate, "<f4")))
        return max(0.0, 1 - 0.2 * (distance / THRESHOLD_DISTANCE) ** 2)

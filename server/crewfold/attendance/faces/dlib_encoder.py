"""Encodes a face with dlib's HOG detector, 5-point landmark predictor and ResNet. Not safe to share by threads."""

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
ENCODING_TYPE = "<f4"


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


def compute_encoding(image: Image) -> bytes:
    pixels = np.asarray(image)
    models = load_models()
    boxes, confidences, _ = models.detector.run(pixels, 0)
    faces = [box for box, score in zip(boxes, confidences, strict=True) if score >= MIN_DETECTION_CONFIDENCE]
    if len(faces) != 1:
        raise FaceCountError(len(faces))
    encoding = models.encoder.compute_face_descriptor(pixels, models.predictor(pixels, faces[0]))
    return np.array(encoding, dtype=ENCODING_TYPE).tobytes()

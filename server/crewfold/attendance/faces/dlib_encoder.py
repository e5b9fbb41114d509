"""Encodes a face with dlib's HOG detector, 5-point landmark predictor and ResNet. Not safe to share by threads."""

from importlib.util import find_spec
from pathlib import Path

import dlib
import numpy as np
from numpy.typing import NDArray

from crewfold.attendance.faces.resnet import compute_descriptor
from crewfold.attendance.faces.resnet_weights import load_weights

# Weaker detections, such as upside-down faces, give encodings that match the wrong people.
MIN_DETECTION_CONFIDENCE = 0.5
PREDICTOR_FILE_NAME = "shape_predictor_5_face_landmarks.dat"
RESNET_FILE_NAME = "dlib_face_recognition_resnet_model_v1.dat"


def get_weights_path(file_name: str) -> str:
    # Importing face_recognition_models needs pkg_resources, so the package is only located.
    spec = find_spec("face_recognition_models")
    if spec is None or spec.origin is None:
        raise ModuleNotFoundError("face_recognition_models is not installed")
    return str(Path(spec.origin).with_name("models") / file_name)


class DlibEncoder:
    def __init__(self) -> None:
        self.detector = dlib.get_frontal_face_detector()
        self.predictor = dlib.shape_predictor(get_weights_path(PREDICTOR_FILE_NAME))
        self.weights = load_weights(get_weights_path(RESNET_FILE_NAME))

    def detect_faces(self, pixels: NDArray[np.uint8]) -> list[dlib.rectangle]:
        # The detector finds faces from about 70 pixels, so a smaller image would hide a person in the background.
        boxes, confidences, _ = self.detector.run(pixels, 0)
        return [box for box, score in zip(boxes, confidences, strict=True) if score >= MIN_DETECTION_CONFIDENCE]

    def compute_encoding(self, pixels: NDArray[np.uint8], face: dlib.rectangle) -> bytes:
        """Return 128 little-endian 32-bit floats."""
        face_chip = dlib.get_face_chip(pixels, self.predictor(pixels, face), size=150, padding=0.25)
        return compute_descriptor(face_chip, self.weights).astype("<f4").tobytes()

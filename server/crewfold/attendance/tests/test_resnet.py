"""The NumPy network against dlib's own. References enrolled with either must match the other's encodings."""

import os
from pathlib import Path

import dlib
import numpy as np
import pytest
from PIL import Image, ImageEnhance
from skimage import data

from crewfold.attendance.faces.dlib_encoder import RESNET_FILE_NAME, DlibEncoder, get_weights_path

MAX_DISTANCE = 1e-5
ASTRONAUT = Image.fromarray(data.astronaut())
PORTRAITS = [
    pytest.param(ASTRONAUT, id="astronaut"),
    pytest.param(ImageEnhance.Brightness(ASTRONAUT.rotate(10)).enhance(0.4), id="dark and tilted"),
    pytest.param(ASTRONAUT.crop((165, 50, 290, 200)).resize((480, 640)), id="filling the frame"),
]
if fixtures_directory := os.environ.get("FACE_FIXTURES_DIRECTORY"):
    PORTRAITS += [
        pytest.param(Image.fromarray(dlib.load_rgb_image(str(path))), id=path.stem)
        for path in sorted(Path(fixtures_directory).glob("*.jpg"))
    ]


@pytest.fixture(scope="module")
def encoder():
    return DlibEncoder()


@pytest.fixture(scope="module")
def dlib_network():
    return dlib.face_recognition_model_v1(get_weights_path(RESNET_FILE_NAME))


@pytest.mark.parametrize("portrait", PORTRAITS)
def test_encoding_equals_that_of_dlib(encoder, dlib_network, portrait):
    pixels = np.asarray(portrait)
    [face] = encoder.detect_faces(pixels)
    expected_encoding = np.array(dlib_network.compute_face_descriptor(pixels, encoder.predictor(pixels, face)))

    encoding = np.frombuffer(encoder.compute_encoding(pixels, face), "<f4")

    assert np.linalg.norm(encoding - expected_encoding) < MAX_DISTANCE

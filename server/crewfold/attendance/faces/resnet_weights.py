"""Reads the weights of dlib's face ResNet from the file that dlib serialised them in."""

import math
import mmap
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Tensor = NDArray[np.float32]

CONVOLUTION_COUNT = 29


@dataclass(frozen=True)
class Convolution:
    """A convolution and the affine layer after it. Each tensor has one row per output channel."""

    filters: Tensor
    biases: Tensor
    scales: Tensor
    shifts: Tensor


@dataclass(frozen=True)
class ResNetWeights:
    convolutions: list[Convolution]
    projection: Tensor


def read_integer(file: mmap.mmap) -> int:
    """Read dlib's unsigned integer: a byte count, then that many little-endian bytes."""
    return int.from_bytes(file.read(file.read_byte()), "little")


def read_next_layer(file: mmap.mmap, layer_name: bytes, *, setting_count: int = 0) -> Tensor:
    """Return the parameters of the next layer named `layer_name`, which follow its `setting_count` integers."""
    file.seek(file.find(layer_name) + len(layer_name))
    *_settings, _tensor_version = (read_integer(file) for _ in range(setting_count + 1))
    shape = [read_integer(file) for _ in range(4)]
    parameters = np.frombuffer(file, "<f4", count=math.prod(shape), offset=file.tell())
    file.seek(file.tell() + parameters.nbytes)
    return parameters


def read_convolution(file: mmap.mmap) -> Convolution:
    parameters = read_next_layer(file, b"con_4")
    scales, shifts = read_next_layer(file, b"affine_").reshape(2, -1, 1)
    channel_count = len(scales)
    filters, biases = parameters[:-channel_count], parameters[-channel_count:]
    return Convolution(filters.reshape(channel_count, -1), biases.reshape(channel_count, 1), scales, shifts)


def load_weights(path: str) -> ResNetWeights:
    # The tensors are views of a read-only mapping, so the processes of one machine share their memory.
    with open(path, "rb") as weights_file:
        file = mmap.mmap(weights_file.fileno(), 0, access=mmap.ACCESS_READ)
    convolutions = [read_convolution(file) for _ in range(CONVOLUTION_COUNT)]
    projection = read_next_layer(file, b"fc_2", setting_count=2)
    return ResNetWeights(convolutions, projection.reshape(len(convolutions[-1].filters), -1))

"""The forward pass of dlib's face ResNet, `anet_type` in its tools/python/src/face_recognition.cpp.

dlib's wheels are built without BLAS, so NumPy computes the same encoding several times as fast.
Feature maps have the shape (channels, height, width).
"""

import math

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from crewfold.attendance.faces.resnet_weights import Convolution, ResNetWeights, Tensor

MEAN_RGB = np.array([122.782, 117.001, 104.298], np.float32)
BLOCK_STRIDES = [1, 1, 1, 2, 1, 1, 1, 2, 1, 1, 2, 1, 1, 2]


def get_windows(features: Tensor, *, size: int, stride: int) -> Tensor:
    """Return the values under each position of a square window, as (channels, size * size, rows, columns)."""
    windows = sliding_window_view(features, (size, size), axis=(1, 2))[:, ::stride, ::stride]
    return windows.transpose(0, 3, 4, 1, 2).reshape(len(features), size * size, *windows.shape[1:3])


def apply_convolution(features: Tensor, layer: Convolution, *, stride: int) -> Tensor:
    filter_length = layer.filters.shape[1]
    size = math.isqrt(filter_length // len(features))
    padding = size // 2 if stride == 1 else 0
    windows = get_windows(np.pad(features, [(0, 0), (padding, padding), (padding, padding)]), size=size, stride=stride)
    output = (layer.filters @ windows.reshape(filter_length, -1) + layer.biases) * layer.scales + layer.shifts
    return output.reshape(-1, *windows.shape[2:])


def add_with_zero_padding(first: Tensor, second: Tensor) -> Tensor:
    total = np.zeros(np.maximum(first.shape, second.shape), np.float32)
    for addend in (first, second):
        channel_count, height, width = addend.shape
        total[:channel_count, :height, :width] += addend
    return total


def apply_residual_block(features: Tensor, first: Convolution, second: Convolution, *, stride: int) -> Tensor:
    hidden = apply_convolution(features, first, stride=stride).clip(min=0)
    shortcut = get_windows(features, size=stride, stride=stride).mean(axis=1)
    return add_with_zero_padding(apply_convolution(hidden, second, stride=1), shortcut).clip(min=0)


def compute_descriptor(face_chip: NDArray[np.uint8], weights: ResNetWeights) -> Tensor:
    """Return the 128 values that describe `face_chip`, an aligned RGB face of 150 by 150 pixels."""
    stem, *block_layers = weights.convolutions
    features = ((face_chip - MEAN_RGB) / 256).transpose(2, 0, 1)
    features = apply_convolution(features, stem, stride=2).clip(min=0)
    features = get_windows(features, size=3, stride=2).max(axis=1)
    for first, second, stride in zip(block_layers[::2], block_layers[1::2], BLOCK_STRIDES, strict=True):
        features = apply_residual_block(features, first, second, stride=stride)
    descriptor: Tensor = features.mean(axis=(1, 2)) @ weights.projection
    return descriptor

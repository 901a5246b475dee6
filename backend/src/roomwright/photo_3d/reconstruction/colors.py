"""Estimates a surface's colour from its CIELAB pixels."""

import cv2
import numpy as np

from roomwright.photo_3d.reconstruction.arrays import Array

# Scales L, a and b so that shading, which changes mostly lightness, counts for little.
SHADING_TOLERANT_WEIGHTS = np.array((0.45, 1, 1))
_MAX_SAMPLE_COUNT = 300
_MODE_RADIUS = 11
# The model is shaded again when it is drawn, so its colour is that of the lit side.
_LIT_QUANTILES = (0.45, 0.85)


def get_color_distance(first: Array, second: Array) -> Array:
    return np.asarray(np.linalg.norm((first - second) * SHADING_TOLERANT_WEIGHTS, axis=-1))


def estimate_color(pixels: Array) -> Array:
    """Return the commonest colour of (n, 3) `pixels`, without its shadows and highlights."""
    samples = pixels[:: len(pixels) // _MAX_SAMPLE_COUNT + 1]
    distances = get_color_distance(samples[:, None], samples[None])
    mode_index = np.exp(-((distances / _MODE_RADIUS) ** 2)).sum(axis=1).argmax()
    inliers = samples[distances[mode_index] < 1.5 * _MODE_RADIUS]
    start, end = (int(quantile * len(inliers)) for quantile in _LIT_QUANTILES)
    return np.asarray(inliers[inliers[:, 0].argsort()][start : end + 1].mean(axis=0))


def format_color(lab: Array) -> str:
    """Return sRGB `#RRGGBB`."""
    rgb = cv2.cvtColor(lab.astype(np.float32).reshape(1, 1, 3), cv2.COLOR_Lab2RGB)
    return "#" + bytes((rgb.clip(0, 1) * 255).round().astype(np.uint8)).hex().upper()

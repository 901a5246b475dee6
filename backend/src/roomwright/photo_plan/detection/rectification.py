"""Finds the homography that makes most of a plan's walls horizontal or vertical."""

import math

import cv2
import numpy as np
from numpy.typing import NDArray
from scipy.optimize import least_squares

MIN_EDGE_LENGTH_PX = 20
MAX_SKEW_RADIANS = math.radians(10)
# An edge whose ends differ by much more than this across its axis is an oblique wall's.
EDGE_NOISE_PX = 1.5
# Keeps the fit near a pure rotation when few edges constrain it.
REGULARIZATION_WEIGHT = 8
# A fit that moves no edge this far is noise: the drawing is square already.
MIN_DISPLACEMENT_PX = 0.6

Matrix = NDArray[np.float64]
Points = NDArray[np.float64]


def transform_points(matrix: Matrix, points: Points) -> Points:
    """Apply `matrix` to `points`, whose last axis is (x, y)."""
    projected = points @ matrix[:, :2].T + matrix[:, 2]
    return projected[..., :2] / projected[..., 2:]


def create_translation(x: float, y: float) -> Matrix:
    return np.array([[1, 0, x], [0, 1, y], [0, 0, 1]], np.float64)


def find_edges(wall_probability: NDArray[np.float32]) -> Points:
    """Return the straight faces of the walls, of shape (count, 2 ends, 2)."""
    image = (wall_probability * 255).astype(np.uint8)
    lines = cv2.createLineSegmentDetector().detect(image)[0]
    edges = np.zeros((0, 2, 2)) if lines is None else np.asarray(lines, float).reshape(-1, 2, 2)
    _, lengths = measure_edges(edges)
    return edges[lengths >= MIN_EDGE_LENGTH_PX]


def get_axis_deviations(angles: NDArray[np.float64]) -> NDArray[np.float64]:
    return (angles + math.pi / 4) % (math.pi / 2) - math.pi / 4


def measure_edges(edges: Points) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return the angles and the lengths."""
    deltas = edges[:, 1] - edges[:, 0]
    return np.arctan2(deltas[:, 1], deltas[:, 0]), np.hypot(*deltas.T)


def measure_wobble(edges: Points) -> float:
    """Return the upper quartile of the rectified `edges`' slopes: 0 if ruled, 0.02 if freehand."""
    angles, lengths = measure_edges(edges)
    slopes = np.abs(get_axis_deviations(angles))
    weights = lengths * (slopes < MAX_SKEW_RADIANS) + np.finfo(float).eps
    return float(np.quantile(slopes, 0.75, weights=weights, method="inverted_cdf"))


def estimate_rectification(edges: Points, width: int, height: int) -> Matrix:
    """Return a homography that keeps the centre of the image of `edges`, and the scale there."""
    angles, lengths = measure_edges(edges)
    candidates = np.radians(np.arange(-45, 45, 0.5))
    deviations = get_axis_deviations(angles - candidates[:, None])
    rotation = candidates[np.argmax(np.exp(-((deviations / 0.06) ** 2)) @ lengths)]
    cosine, sine = math.cos(rotation), math.sin(rotation)
    upright = np.array([[cosine, sine, 0], [-sine, cosine, 0], [0, 0, 1]])
    upright = upright @ create_translation(-width / 2, -height / 2)

    is_square = np.abs(get_axis_deviations(angles - rotation)) < MAX_SKEW_RADIANS
    square_edges = transform_points(upright, edges[is_square])
    cross_axes = np.abs(square_edges[:, 1] - square_edges[:, 0]).argmin(axis=1)

    def create_matrix(parameters: NDArray[np.float64]) -> Matrix:
        shear_x, shear_y, tilt_x, tilt_y = parameters
        return np.array([[1, shear_x, 0], [shear_y, 1, 0], [tilt_x / width, tilt_y / height, 1]])

    def get_residuals(parameters: NDArray[np.float64]) -> NDArray[np.float64]:
        ends = transform_points(create_matrix(parameters), square_edges)
        offsets = (ends[:, 1] - ends[:, 0])[np.arange(len(ends)), cross_axes]
        return np.concatenate([offsets, REGULARIZATION_WEIGHT * parameters])

    parameters = np.zeros(4)
    for noise_px in (4 * EDGE_NOISE_PX, EDGE_NOISE_PX):
        parameters = least_squares(
            get_residuals, parameters, loss="cauchy", f_scale=noise_px, bounds=(-0.3, 0.3)
        ).x
    homography = create_translation(width / 2, height / 2) @ create_matrix(parameters) @ upright
    displacement = np.abs(transform_points(homography, edges) - edges).max()
    return homography if displacement > MIN_DISPLACEMENT_PX else np.eye(3)

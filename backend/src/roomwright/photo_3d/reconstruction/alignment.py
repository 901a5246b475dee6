"""Moves a pose so that the model's outline and creases lie on the photo's, by Gauss-Newton."""

from collections.abc import Iterable
from dataclasses import dataclass

import cv2
import numpy as np

from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.edges import blur_image
from roomwright.photo_3d.reconstruction.evidence import Evidence
from roomwright.photo_3d.reconstruction.pose import (
    POSE_LENGTH,
    SCALES,
    THICKNESS,
    ZOOM,
    project_points,
)
from roomwright.photo_3d.reconstruction.rasterizer import Rendering, render_shape
from roomwright.photo_3d.reconstruction.shape import Shape

_MAX_OUTLINE_POINT_COUNT = 260
_MAX_CREASE_POINT_COUNT = 120
# The weight of a photo's edge relative to a step in the foreground probability.
_EDGE_WEIGHT = 0.45
# Neighbouring points share their errors: together they count as this many measurements.
_MEASUREMENT_COUNT = 60
_DIFFERENCE_STEP = 1e-4
_DAMPING = 0.3


@dataclass(frozen=True)
class Constraints:
    """Each of the (3, n) `points` should move by its offset along its (2, n) image normal."""

    points: Array
    normals: Array
    # In image space.
    offsets: Array
    # Inverse variances of the offsets.
    weights: Array
    is_outline: Array


def solve_pose(shape: Shape, pose: Array, constraints: Constraints) -> Array:
    """Take one damped Gauss-Newton step toward `constraints` and the prior."""
    poses = np.vstack([pose, pose + _DIFFERENCE_STEP * np.eye(POSE_LENGTH)])
    projected = project_points(constraints.points, shape.height, poses)
    jacobian = ((projected[1:] - projected[0]) * constraints.normals).sum(axis=1) / _DIFFERENCE_STEP
    # Thicker members push the outline outward horizontally.
    jacobian[THICKNESS] = np.exp(pose[ZOOM]) * abs(constraints.normals[0]) * constraints.is_outline
    weighted, prior = jacobian * constraints.weights, shape.prior
    hessian = weighted @ jacobian.T + (1 + _DAMPING) * prior.precision + 20 * np.eye(POSE_LENGTH)
    gradient = weighted @ constraints.offsets + prior.precision @ (prior.mean - pose)
    # An unknown at a bound is held there, so that the others do not count on it moving.
    is_free = np.where(gradient > 0, pose < prior.upper_bounds, pose > prior.lower_bounds)
    step = np.zeros(POSE_LENGTH)
    step[is_free] = np.linalg.solve(hessian[np.ix_(is_free, is_free)], gradient[is_free])
    return np.asarray(np.clip(pose + step, prior.lower_bounds, prior.upper_bounds))


def _sample_pixels(mask: Array, max_count: int) -> tuple[Array, Array]:
    indices = np.flatnonzero(mask)
    rows, columns = np.divmod(indices[:: len(indices) // max_count + 1], mask.shape[1])
    return rows, columns


def _list_outline_pixels(rendering: Rendering) -> tuple[Array, Array, Array]:
    """Return rows, columns and outward normals."""
    mask = rendering.mask.astype(np.uint8)
    inner = cv2.erode(mask, cv2.getStructuringElement(cv2.MORPH_CROSS, (3, 3)))
    rows, columns = _sample_pixels(mask > inner, _MAX_OUTLINE_POINT_COUNT)
    smooth = blur_image(mask.astype(np.float32), 0.8)
    gradients = [cv2.Sobel(smooth, cv2.CV_32F, x, 1 - x)[rows, columns] for x in (1, 0)]
    return rows, columns, -np.array(gradients) / (np.hypot(*gradients) + 1e-3)


def _list_crease_pixels(rendering: Rendering) -> tuple[Array, Array, Array]:
    cosines, sines = cv2.split(rendering.get_edge_field())
    is_inner = cv2.erode(rendering.mask.astype(np.uint8), np.ones((5, 5), np.uint8)) > 0
    is_crease = is_inner & (cv2.magnitude(cosines, sines) > 0.5)
    rows, columns = _sample_pixels(is_crease, _MAX_CREASE_POINT_COUNT)
    angles = np.arctan2(sines[rows, columns], cosines[rows, columns]) / 2
    return rows, columns, np.array([np.cos(angles), np.sin(angles)])


def _find_constraints(
    rendering: Rendering, pose: Array, evidence: Evidence, radius: float, has_creases: bool
) -> Constraints:
    """Search along the normal of each edge point for the best matching edge of the photo."""
    groups = [_list_outline_pixels(rendering)]
    if has_creases:
        groups.append(_list_crease_pixels(rendering))
    rows, columns, normals = (
        np.concatenate(arrays, axis=-1) for arrays in zip(*groups, strict=True)
    )
    is_outline = np.arange(len(rows)) < len(groups[0][0])
    radius_px = max(radius * evidence.pixels_per_unit, 1.5)
    reach_px = round(2 * radius_px) + 1
    steps = np.arange(-reach_px, reach_px + 1)
    # The outline runs half a pixel outside the centres of its pixels.
    distances = steps + 0.5 * is_outline[:, None]
    map_x = (columns[:, None] + normals[0, :, None] * distances).astype(np.float32)
    map_y = (rows[:, None] + normals[1, :, None] * distances).astype(np.float32)
    foreground = cv2.remap(evidence.foreground, map_x, map_y, cv2.INTER_LINEAR)
    edges = cv2.remap(evidence.edges, map_x, map_y, cv2.INTER_LINEAR)
    doubled = np.array([normals[0] ** 2 - normals[1] ** 2, 2 * normals[0] * normals[1]])
    parallel = edges[..., 0] * doubled[0, :, None] + edges[..., 1] * doubled[1, :, None]
    drops = np.maximum(foreground[:, :-2] - foreground[:, 2:], 0) * is_outline[:, None]
    responses = drops + _EDGE_WEIGHT * np.maximum(parallel[:, 1:-1], 0) ** 2
    responses *= np.exp(-0.5 * (steps[1:-1] / radius_px) ** 2)
    # The centroid of the strongest peak locates the edge within a pixel.
    peaks = responses * (abs(np.arange(2 * reach_px - 1) - responses.argmax(axis=1)[:, None]) <= 1)
    offsets_px = peaks @ steps[1:-1] / (peaks.sum(axis=1) + 1e-6)
    deviation = (0.25 * radius_px + 0.5) / evidence.pixels_per_unit
    return Constraints(
        # Undoing the scales alone is exact enough for derivatives.
        points=rendering.unproject_pixels(columns, rows) / np.exp(pose[SCALES, None]),
        normals=normals,
        offsets=offsets_px / evidence.pixels_per_unit,
        weights=responses.max(axis=1) * _MEASUREMENT_COUNT / len(rows) / deviation**2,
        is_outline=is_outline,
    )


def align_pose(
    shape: Shape, pose: Array, evidence: Evidence, radii: Iterable[float], has_creases: bool = False
) -> Array:
    """Take one step per search radius. `radii` are in image space."""
    for radius in radii:
        rendering = render_shape(shape, pose, evidence.size)
        if rendering.mask.all() or not rendering.mask.any():
            break
        constraints = _find_constraints(rendering, pose, evidence, radius, has_creases)
        pose = solve_pose(shape, pose, constraints)
    return pose

"""The vector of unknowns that is fitted: a camera, and a deformation of the design's model.

Model space is centred on the design's bounding box, whose diagonal is 1. Image space has its origin
at the top left corner and y down, and its unit is the square root of the photo's area.
"""

from dataclasses import dataclass

import numpy as np

from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.designs import KindPrior

# Angles are in radians. PERSPECTIVE is the inverse of the camera's distance. KEYSTONE tilts the
# image plane, as an off-centre crop does. ZOOM and SCALES (x, y, z) are logarithms.
YAW, PITCH, ROLL, PERSPECTIVE, KEYSTONE, ZOOM, CENTER_X, CENTER_Y = range(8)
SCALES = slice(8, 11)
# The vertical displacements of the inner _LEVELS, as fractions of the height.
LEVEL_SHIFTS = slice(11, 14)
FLOOR_TAPER_X, FLOOR_TAPER_Z, TOP_TAPER_X, TOP_LEAN, THICKNESS = range(14, 19)
POSE_LENGTH = 19

_LEVELS = np.array((0, 0.2, 0.5, 0.85, 1))


@dataclass(frozen=True)
class PosePrior:
    mean: Array
    precision: Array
    lower_bounds: Array
    upper_bounds: Array

    def get_cost(self, pose: Array) -> float:
        """Return the squared Mahalanobis distance of `pose` from the mean."""
        return float((pose - self.mean) @ self.precision @ (pose - self.mean))


def create_pose_prior(kind: KindPrior) -> PosePrior:
    width, depth, height = kind.size_deviations
    taper = kind.taper_deviation
    # Columns: mean, standard deviation, lower bound, upper bound.
    rows = [
        (0, 10, -4, 4),
        (0.33, 0.2, -0.05, 1),
        (0, 0.035, -0.3, 0.3),
        (0.6, 0.25, 0.1, 1.15),
        (0.04, 0.1, -0.2, 0.35),
        (0, 10, -3, 2),
        *[(0.5, 10, -3, 6)] * 2,
        *[(0, deviation, -0.7, 0.6) for deviation in (width, height, depth)],
        (0, 0.04, -0.11, 0.1),
        (0, 0.06, -0.12, 0.14),
        (0, 0.04, -0.12, 0.06),
        *[(0, taper, -3 * taper, 3 * taper)] * 4,
        (0, 0.003, -0.2 * kind.max_thickening, kind.max_thickening),
    ]
    mean, deviations, lower_bounds, upper_bounds = np.array(rows).T
    precision = np.diag(deviations**-2.0)
    if kind.is_round:
        difference = np.zeros(POSE_LENGTH)
        difference[SCALES] = (100, 0, -100)
        precision += np.outer(difference, difference)
    return PosePrior(mean, precision, lower_bounds, upper_bounds)


def get_rotations(poses: Array) -> Array:
    """Return per pose the matrix whose rows are the camera's right, up and backward axes."""
    sin_yaw, sin_pitch, sin_roll = np.sin(poses[:, :3]).T
    cos_yaw, cos_pitch, cos_roll = np.cos(poses[:, :3]).T
    right = np.array([cos_yaw, np.zeros_like(cos_yaw), -sin_yaw])
    up = np.array([-sin_pitch * sin_yaw, cos_pitch, -sin_pitch * cos_yaw])
    backward = np.array([cos_pitch * sin_yaw, sin_pitch, cos_pitch * cos_yaw])
    axes = [cos_roll * right + sin_roll * up, cos_roll * up - sin_roll * right, backward]
    return np.array(axes).transpose(2, 0, 1)


def get_projections(poses: Array) -> Array:
    """Return per pose the 3 by 4 matrix from deformed model space to homogeneous image space."""
    right, up, backward = get_rotations(poses).transpose(1, 0, 2)
    matrices = np.zeros((len(poses), 3, 4))
    matrices[:, 2, :3] = poses[:, KEYSTONE, None] * up - poses[:, PERSPECTIVE, None] * backward
    matrices[:, 2, 3] = 1
    matrices[:, :2] = poses[:, (CENTER_X, CENTER_Y), None] * matrices[:, 2:]
    zoom = np.exp(poses[:, ZOOM, None])
    matrices[:, 0, :3] += zoom * right
    matrices[:, 1, :3] -= zoom * up
    return matrices


def deform_points(points: Array, height: float, poses: Array) -> Array:
    """Deform (3, n) `points` of a model that is `height` tall. Return (pose count, 3, n)."""
    x, y, z = points
    level = y / height + 0.5
    shifts = np.array([np.interp(level, _LEVELS, row) for row in np.eye(len(_LEVELS))[1:-1]])
    below, above = np.maximum(1 - 2 * level, 0), np.maximum(2 * level - 1, 0)
    deformed = np.empty((len(poses), 3, len(x)))
    deformed[:, 0] = x + poses[:, (FLOOR_TAPER_X, TOP_TAPER_X)] @ np.array([x * below, x * above])
    deformed[:, 1] = y + height * poses[:, LEVEL_SHIFTS] @ shifts
    # Only the rear half leans, so that a back reclines while arms and seat stay in place.
    depth_terms = np.array([z * below, np.minimum(z, 0) * above * 2])
    deformed[:, 2] = z + poses[:, (FLOOR_TAPER_Z, TOP_LEAN)] @ depth_terms
    deformed *= np.exp(poses[:, SCALES, None])
    return deformed


def project_points(points: Array, height: float, poses: Array) -> Array:
    """Deform and project (3, n) `points`. Return (pose count, 2, n) in image space."""
    matrices = get_projections(poses)
    projected = matrices[..., :3] @ deform_points(points, height, poses) + matrices[..., 3:]
    return np.asarray(projected[:, :2] / projected[:, 2:])

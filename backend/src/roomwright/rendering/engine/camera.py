"""The camera in scene space, with the lens shift that keeps verticals upright."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from roomwright.catalog.modeling import FloatArray
from roomwright.catalog.modeling.mesh import normalize_vectors
from roomwright.rendering.engine.surface import METERS_PER_CM
from roomwright.rendering.scene_input import SceneInput

# A steeper pitch tilts the camera by the remainder, since a larger shift stretches the picture.
_MAX_SHIFT_DEG = 25
_MIN_SUBJECT_DEPTH = 0.1


@dataclass(frozen=True, eq=False)
class Camera:
    origin: FloatArray
    # Unit rows: right, up and forward.
    axes: FloatArray
    # The half size of the frame, and the height of its centre, at a distance of 1.
    half_width: float
    half_height: float
    shift: float

    def get_directions(self, width: int, height: int) -> FloatArray:
        """Return the unit direction through the centre of each pixel."""
        x = ((np.arange(width) + 0.5) / width * 2 - 1) * self.half_width
        y = (1 - (np.arange(height) + 0.5) / height * 2) * self.half_height + self.shift
        right, up, forward = self.axes
        return normalize_vectors(x[None, :, None] * right + y[:, None, None] * up + forward)

    def project_points(self, points: FloatArray) -> FloatArray:
        """Return x and y, from -1 to 1 inside the frame, and the depth."""
        x, y, depth = ((points - self.origin) @ self.axes.T).T
        divisor = np.maximum(depth, 1e-6)
        frame_y = (y / divisor - self.shift) / self.half_height
        return np.stack([x / divisor / self.half_width, frame_y, depth], axis=-1)


def create_camera(scene: SceneInput, aspect_ratio: float) -> Camera:
    source = scene.camera
    shift_deg = 0 if scene.is_cutaway else max(-_MAX_SHIFT_DEG, min(_MAX_SHIFT_DEG, source.pitch))
    yaw, tilt = math.radians(source.yaw), math.radians(source.pitch - shift_deg)
    right = np.array([-math.sin(yaw), 0, math.cos(yaw)])
    forward = np.array([math.cos(yaw), math.tan(tilt), math.sin(yaw)]) * math.cos(tilt)
    half_height = math.tan(math.radians(source.vertical_fov_deg / 2))
    return Camera(
        origin=np.array([source.x, source.z, source.y]) * METERS_PER_CM,
        axes=np.array([right, np.cross(right, forward), forward]),
        half_width=half_height * aspect_ratio,
        half_height=half_height,
        shift=math.tan(math.radians(shift_deg)),
    )


def find_subject(scene: SceneInput, camera: Camera, width: int, height: int) -> NDArray[np.bool_]:
    """Return the pixels to expose for: the rooms of a cutaway, or else the whole frame."""
    mask = np.zeros((height, width), np.uint8)
    for room in scene.rooms if scene.is_cutaway else ():
        corners = np.insert(np.array(room.polygon), 1, 0, axis=1) * METERS_PER_CM
        x, y, depth = camera.project_points(corners).T
        if depth.min() > _MIN_SUBJECT_DEPTH:
            pixels = np.stack([(1 + x) * width, (1 - y) * height], axis=1) / 2
            cv2.fillPoly(mask, [pixels.clip(-1e5, 1e5).astype(np.int32)], [1])
    return mask > 0 if mask.any() else np.ones_like(mask, dtype=bool)

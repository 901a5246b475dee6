"""The camera, the lighting and the floor shadow of product pictures."""

import math
from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from roomwright.catalog.modeling.mesh import FloatArray, Mesh, get_face_normals, normalize_vectors

FIELD_OF_VIEW_DEGREES = 24
_AZIMUTH_DEGREES = 30
_FRAME_FILL = 0.86
_KEY_LIGHT_DIRECTION = normalize_vectors(np.array((-0.42, 0.8, 0.8)))
# (greatest caster height in cm, blur radius as a fraction of the image width, opacity)
_SHADOW_LAYERS = ((3, 0.005, 0.22), (25, 0.014, 0.14), (110, 0.026, 0.13))


@dataclass(frozen=True)
class Camera:
    origin: FloatArray
    # Rows: right, up and backward.
    axes: FloatArray

    def project(self, points: FloatArray) -> FloatArray:
        """Return image coordinates from the centre, with y up; the image is 2 wide."""
        local = (points - self.origin) @ self.axes.T
        return local[..., :2] / (-local[..., 2:] * _get_half_width_slope())


def _get_half_width_slope() -> float:
    return math.tan(math.radians(FIELD_OF_VIEW_DEGREES / 2))


def create_camera(mesh: Mesh, aspect_ratio: float) -> Camera:
    """Frame `mesh` in a three-quarter view, from higher up when it is flat like a rug."""
    width, height, depth = np.ptp(mesh.bounds, axis=0)
    elevation = math.radians(48 if height < 0.08 * min(width, depth) else 19)
    azimuth = math.radians(_AZIMUTH_DEGREES)
    backward = normalize_vectors(
        np.array((math.sin(azimuth), math.tan(elevation), math.cos(azimuth)))
    )
    right = np.array((math.cos(azimuth), 0, -math.sin(azimuth)))
    axes = np.array([right, np.cross(backward, right), backward])
    # The footprint is framed too, since the shadow falls there.
    local = np.vstack([mesh.vertices, mesh.vertices * (1, 0, 1)]) @ axes.T
    slopes = _get_half_width_slope() * _FRAME_FILL * np.array((1, 1 / aspect_ratio))
    # Each pair of frustum planes is moved in until it touches the mesh.
    upper = (local[:, :2] + local[:, 2:] * slopes).max(axis=0)
    lower = (local[:, :2] - local[:, 2:] * slopes).min(axis=0)
    distance = ((upper - lower) / (2 * slopes)).max()
    return Camera(np.append((upper + lower) / 2, distance) @ axes, axes)


def create_environment() -> FloatArray:
    """Return a latitude-longitude map under which a matte top or front shows its own colour."""
    polar, azimuth = np.meshgrid(
        np.linspace(0, np.pi, 32), np.linspace(0, 2 * np.pi, 64, endpoint=False), indexing="ij"
    )
    directions = np.stack(
        [np.sin(polar) * np.sin(azimuth), np.cos(polar), -np.sin(polar) * np.cos(azimuth)], axis=-1
    )
    ambient = 0.42 + 0.12 * directions[..., 1]
    softbox = 4.2 * np.exp(11 * (directions @ _KEY_LIGHT_DIRECTION - 1))
    return np.repeat((ambient + softbox)[..., None], 3, axis=-1)


def draw_floor_shadow(mesh: Mesh, camera: Camera, width: int, height: int) -> FloatArray:
    """Return the shadow's opacity per pixel: the lower a part, the sharper its shadow."""
    is_downward = get_face_normals(mesh.vertices, mesh.faces)[:, 1] < -0.02
    casters = mesh.vertices[mesh.faces[is_downward]]
    points = camera.project(casters * (1, 0, 1)) * (width / 2, -width / 2) + (width / 2, height / 2)
    caster_heights = casters[..., 1].max(axis=1)
    mask = Image.new("L", (width, height))
    draw = ImageDraw.Draw(mask)
    transmittance = np.ones((height, width))
    min_height = -math.inf
    for max_height, blur, opacity in _SHADOW_LAYERS:
        in_layer = (caster_heights > min_height) & (caster_heights <= max_height)
        for triangle in points[in_layer].reshape(-1, 6).tolist():
            draw.polygon(triangle, fill=255)
        blurred = np.asarray(mask.filter(ImageFilter.GaussianBlur(blur * width)))
        transmittance *= 1 - opacity * blurred / 255
        min_height = max_height
    # The shadow fades out before the border so that the picture has no visible edge.
    fades = [np.minimum(np.arange(size), np.arange(size)[::-1]) for size in (height, width)]
    return np.asarray((1 - transmittance) * (np.minimum.outer(*fades) / (0.04 * width)).clip(0, 1))

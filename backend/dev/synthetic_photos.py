"""Draws seeded pictures of catalogue products in a room, for tests, benchmarks and tuning."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from roomwright.catalog.families import build_model, list_product_definitions
from roomwright.catalog.modeling import Model, merge_meshes
from roomwright.catalog.modeling.materials import decode_color, encode_srgb
from roomwright.photo_3d.reconstruction.arrays import Array, RgbImage
from roomwright.photo_3d.reconstruction.edges import blur_image
from roomwright.photo_3d.reconstruction.rasterizer import rasterize_mesh

_SIZE = (640, 560)
_CLUTTER_CATEGORIES = ("plants", "floor-lamps", "bookcases", "side-tables", "dressers", "wall-art")
_FLOOR_COLORS = ("#A9794C", "#6B4A33", "#B9B2A6", "#7C7F84", "#CDB48E")
_WALL_COLORS = ("#E9E5DC", "#C9D2D8", "#D8C7A6", "#9AA595", "#F2F2F0")


@dataclass(frozen=True)
class SyntheticPhoto:
    image: RgbImage
    mask: Array


def _create_projection(
    model: Model, yaw_degrees: float, pitch_degrees: float, distance: float
) -> Array:
    """Look at the model's centre from `distance` times its diagonal. w is 1 at that centre."""
    yaw, pitch = math.radians(yaw_degrees), math.radians(pitch_degrees)
    backward = np.array((math.sin(yaw), math.tan(pitch), math.cos(yaw))) * math.cos(pitch)
    right = np.array((math.cos(yaw), 0, -math.sin(yaw)))
    rotation = np.array([right, np.cross(right, backward), -backward])
    range_cm = distance * float(np.linalg.norm(model.size))
    origin = model.bounds.mean(axis=0) + range_cm * backward
    focal_px = 0.8 * distance * _SIZE[1]
    intrinsics = np.array([(focal_px, 0, _SIZE[0] / 2), (0, focal_px, _SIZE[1] / 2), (0, 0, 1)])
    return np.asarray(intrinsics @ np.column_stack([rotation, -rotation @ origin]) / range_cm)


def _draw_model(
    image: Array, model: Model, color: str, projection: Array, light: Array, offset: Array
) -> Array:
    """Draw `model` and its shadow over the linear `image`, and return its mask."""
    mesh = merge_meshes(part.mesh for part in model.parts)
    albedos = np.repeat(
        [decode_color(part.material.color or color) for part in model.parts],
        [len(part.mesh.vertices) for part in model.parts],
        axis=0,
    )
    ambient = 0.2 + 0.25 * mesh.vertices[:, 1] / model.size[2]
    colors = albedos * (ambient + 0.75 * np.maximum(mesh.normals @ light, 0))[:, None]
    vertices = mesh.vertices + offset
    footprint = vertices * (1, 0, 1) - 0.3 * vertices[:, 1:2] * light * (1, 0, 1)
    shadow, _, _ = rasterize_mesh(projection, footprint.T, mesh.faces, np.zeros_like(colors), _SIZE)
    image *= 1 - 0.55 * blur_image(shadow.astype(np.float32), 9)[..., None]
    mask, shaded, _ = rasterize_mesh(projection, vertices.T, mesh.faces, colors.clip(0, 1), _SIZE)
    image[mask] = shaded[mask]
    return mask


def _draw_room(projection: Array, wall_z: float, random: np.random.Generator) -> Array:
    """Draw a floor of boards, and a wall with a skirting board."""
    rows, columns = np.indices(_SIZE[::-1])
    inverse = np.linalg.inv(projection[:, :3])
    origin = -inverse @ projection[:, 3]
    rays = np.dstack([columns, rows, np.ones_like(rows)]) @ inverse.T
    wall_y = origin[1] + rays[..., 1] * (wall_z - origin[2]) / np.minimum(rays[..., 2], -1e-6)
    floor_x = origin[0] - rays[..., 0] * origin[1] / np.minimum(rays[..., 1], -1e-6)
    boards = random.uniform(0.7, 1.1, 64)[(floor_x // 14).astype(np.int64) % 64]
    floor = decode_color(random.choice(_FLOOR_COLORS)) * boards[..., None]
    wall = np.where(wall_y[..., None] < 10, 0.8, 0.8 * decode_color(random.choice(_WALL_COLORS)))
    return np.where(wall_y[..., None] > 0, wall, floor)


def _draw_clutter(
    image: Array, model: Model, projection: Array, light: Array, random: np.random.Generator
) -> None:
    products = [p for p in list_product_definitions() if p.category in _CLUTTER_CATEGORIES]
    for side in (-1, 0, 1):
        product = products[random.integers(len(products))]
        x = side * (model.size[0] + product.size.width) * random.uniform(0.4, 0.7)
        offset = np.array((x, 0, -(model.size[1] + product.size.depth) / 2 - 20))
        clutter = build_model(product.model.family, product.model.parameters)
        _draw_model(image, clutter, random.choice(product.colors), projection, light, offset)


def draw_photo(
    model: Model,
    color: str,
    yaw_degrees: float = 30,
    pitch_degrees: float = 20,
    is_cluttered: bool = False,
    seed: int = 0,
) -> SyntheticPhoto:
    random = np.random.default_rng(seed)
    projection = _create_projection(model, yaw_degrees, pitch_degrees, random.uniform(1.3, 2.4))
    light = np.array((random.uniform(-0.6, 0.6), 0.75, 0.5))
    image = np.full((*_SIZE[::-1], 3), 0.9)
    if is_cluttered:
        image = _draw_room(projection, -model.size[1] / 2 - 70, random)
        _draw_clutter(image, model, projection, light, random)
    mask = _draw_model(image, model, color, projection, light, np.zeros(3))
    illumination = cv2.resize(
        random.uniform(0.75, 1.15, (3, 3)), _SIZE, interpolation=cv2.INTER_CUBIC
    )
    # Grain stands in for the texture of cloth, timber and carpet.
    grain = np.exp(blur_image(random.normal(0, 0.9, _SIZE[::-1]), 3) * (mask | is_cluttered))
    pixels = 255 * encode_srgb(blur_image(image, 0.8) * (illumination * grain)[..., None])
    pixels += random.normal(0, 2.5, pixels.shape)
    return SyntheticPhoto(pixels.clip(0, 255).astype(np.uint8), mask)


def choose_crop(mask: Array, seed: int) -> tuple[slice, slice]:
    """Crop as a user does: each side leaves a margin of 2 to 15% of the piece's extent."""
    left, top, width, height = cv2.boundingRect(mask.astype(np.uint8))
    margins = np.random.default_rng(seed).uniform(0.02, 0.15, 4) * (width, height, width, height)
    before_x, before_y, after_x, after_y = margins.round().astype(int).tolist()
    return (
        slice(max(top - before_y, 0), top + height + after_y),
        slice(max(left - before_x, 0), left + width + after_x),
    )


def get_iou(first: Array, second: Array) -> float:
    return float((first & second).sum() / (first | second).sum())

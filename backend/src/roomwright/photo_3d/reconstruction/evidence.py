"""What the fit compares a model with: the photo's colours, edges and foreground."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from roomwright.photo_3d.reconstruction.arrays import Array, RgbImage
from roomwright.photo_3d.reconstruction.edges import blur_image, get_edge_field

# In CIELAB units per pixel. It is low, so that faint seams count nearly as much as the outline.
_EDGE_SATURATION = 2.5
_MIN_SIDE_PX = 16
# In image space.
_BAND_WIDTH = 0.03
# The deviation of the blur that lets a model's edge match a photo's edge beside it.
EDGE_TOLERANCE_PX = 1.3


@dataclass(frozen=True)
class Evidence:
    lab: Array
    edges: Array
    # Each pixel's probability of belonging to the piece.
    foreground: Array
    # `foreground` within a band along its outline, which holds all of a leg but little of a seat.
    foreground_band: Array
    # `edges`, blurred, without those far from the foreground, and scaled to a norm of 1.
    object_edges: Array

    @property
    def size(self) -> tuple[int, int]:
        return self.lab.shape[1], self.lab.shape[0]

    @property
    def pixels_per_unit(self) -> float:
        return math.sqrt(self.foreground.size)


def resize_image(image: Array, size: tuple[int, int]) -> Array:
    is_reduced = size[0] <= image.shape[1]
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if is_reduced else cv2.INTER_LINEAR)


def resize_to_area(image: Array, side_px: int) -> Array:
    """Resize `image` to the area of a square of `side_px`."""
    height, width = image.shape[:2]
    scale = side_px / math.sqrt(width * height)
    size = (max(round(width * scale), _MIN_SIDE_PX), max(round(height * scale), _MIN_SIDE_PX))
    return resize_image(image, size)


def convert_to_lab(image: RgbImage) -> Array:
    return cv2.cvtColor(image.astype(np.float32) / 255, cv2.COLOR_RGB2Lab)


def get_outline_band(region: Array) -> Array:
    """Return the part of the float32 `region` that is near its outline."""
    side_px = 2 * round(_BAND_WIDTH * math.sqrt(region.size)) + 1
    return np.asarray(region - cv2.erode(region, np.ones((side_px, side_px), np.uint8)))


def create_evidence(lab: Array, foreground: Array, side_px: int) -> Evidence:
    lab, foreground = resize_to_area(lab, side_px), resize_to_area(foreground, side_px)
    edges = get_edge_field(blur_image(lab, 0.6), _EDGE_SATURATION)
    proximity = np.clip(3 * blur_image(foreground, side_px / 40), 0.25, 1)
    object_edges = blur_image(edges, EDGE_TOLERANCE_PX) * proximity[..., None]
    object_edges /= np.linalg.norm(object_edges) + 1e-6
    return Evidence(lab, edges, foreground, get_outline_band(foreground), object_edges)

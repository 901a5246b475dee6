"""Draws in metres on a supersampled RGB image."""

import math
from dataclasses import dataclass, replace
from itertools import pairwise

import cv2
import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray

from training.generator.sampling import Color

SUPERSAMPLING = 2
FRACTION_BITS = 4
FONTS = [cv2.FontFace(name) for name in ("sans", "italic", "uni")]

Point = tuple[float, float]


@dataclass(frozen=True)
class Pen:
    color: Color
    # In supersampled pixels.
    width_px: int = 1
    # 0 draws a continuous line.
    dash_length_m: float = 0


@dataclass(frozen=True)
class Font:
    face_index: int
    weight: int
    height_m: float
    stretch: float
    color: Color


def get_arc_points(
    center: Point, radii: Point, start_degrees: float = 0, end_degrees: float = 360
) -> NDArray[np.float64]:
    angles = np.radians(np.linspace(start_degrees, end_degrees, 21))
    return np.asarray(np.column_stack([np.cos(angles), np.sin(angles)]) * radii + center)


def get_box_points(left: float, top: float, right: float, bottom: float) -> list[Point]:
    return [(left, top), (right, top), (right, bottom), (left, bottom), (left, top)]


@dataclass(frozen=True)
class Canvas:
    image: NDArray[np.uint8]
    # 3 x 3, from local coordinates to pixels.
    matrix: NDArray[np.float64]
    pixels_per_meter: float

    def transform(self, origin: Point, angle: float = 0, scale: Point = (1, 1)) -> "Canvas":
        """Return a view of the same image whose x axis leaves `origin` at `angle` radians."""
        cosine, sine = math.cos(angle), math.sin(angle)
        local = [
            [cosine * scale[0], -sine * scale[1], origin[0]],
            [sine * scale[0], cosine * scale[1], origin[1]],
            [0, 0, 1],
        ]
        return replace(self, matrix=self.matrix @ np.array(local))

    def project_points(self, points: ArrayLike) -> NDArray[np.int32]:
        """Return fixed-point pixel coordinates."""
        pixels = np.asarray(points, np.float64) @ self.matrix[:2, :2].T + self.matrix[:2, 2]
        return np.asarray(pixels * (1 << FRACTION_BITS), np.int32)

    def project_rings(self, shape: shapely.Geometry) -> list[NDArray[np.int32]]:
        rings = shapely.get_rings(shapely.get_parts(shape))
        return [self.project_points(shapely.get_coordinates(ring)) for ring in rings]

    def stroke_paths(self, paths: list[NDArray[np.int32]], pen: Pen) -> None:
        if pen.dash_length_m:
            dash_length = pen.dash_length_m * self.pixels_per_meter * (1 << FRACTION_BITS)
            paths = [dash for path in paths for dash in split_into_dashes(path, dash_length)]
        line_type = cv2.LINE_AA if pen.width_px == 2 else cv2.LINE_8
        # OpenCV draws an anti-aliased line of thickness 1 about 2 px wide, and thickness n > 1
        # about n + 1 px wide.
        thickness = max(pen.width_px - 1, 1)
        cv2.polylines(self.image, paths, False, pen.color, thickness, line_type, FRACTION_BITS)

    def draw_line(self, points: ArrayLike, pen: Pen) -> None:
        self.stroke_paths([self.project_points(points)], pen)

    def draw_polygon(self, points: ArrayLike, pen: Pen | None, fill: Color | None = None) -> None:
        path = self.project_points(points)
        self.draw_rings([np.vstack([path, path[:1]])], pen, fill)

    def draw_shape(
        self, shape: shapely.Geometry, pen: Pen | None, fill: Color | None = None
    ) -> None:
        self.draw_rings(self.project_rings(shape), pen, fill)

    def draw_rings(
        self, rings: list[NDArray[np.int32]], pen: Pen | None, fill: Color | None
    ) -> None:
        if fill and rings:
            cv2.fillPoly(self.image, rings, fill, cv2.LINE_8, FRACTION_BITS)
        if pen:
            self.stroke_paths(rings, pen)

    def draw_clipped_lines(self, lines: ArrayLike, clip: shapely.Geometry, pen: Pen) -> None:
        """Draw the parts of `lines`, of shape (line count, point count, 2), inside `clip`."""
        rings = self.project_rings(clip)
        if not rings:
            return
        pixels = np.maximum(np.vstack(rings) >> FRACTION_BITS, 0)
        corner, (right, bottom) = pixels.min(axis=0), pixels.max(axis=0) + 1
        region = self.image[corner[1] : bottom, corner[0] : right]
        if region.size == 0:
            return
        offset = corner << FRACTION_BITS
        layer = replace(self, image=region.copy())
        layer.stroke_paths(list(self.project_points(lines) - offset), pen)
        mask = np.zeros(region.shape[:2], np.uint8)
        cv2.fillPoly(mask, [ring - offset for ring in rings], (1,), cv2.LINE_8, FRACTION_BITS)
        region[:] = cv2.copyTo(layer.image, mask, region.copy())

    def draw_hatching(
        self, shape: shapely.Geometry, spacing_m: float, degrees: float, pen: Pen
    ) -> None:
        if shapely.is_empty(shape):
            return
        left, top, right, bottom = shapely.bounds(shape)
        radius = math.hypot(right - left, bottom - top) / 2
        along = np.array([math.cos(math.radians(degrees)), math.sin(math.radians(degrees))])
        offsets = np.arange(-radius, radius, spacing_m)[:, None] * (-along[1], along[0])
        centers = offsets + np.array([left + right, top + bottom]) / 2
        lines = np.stack([centers - along * radius, centers + along * radius], axis=1)
        self.draw_clipped_lines(lines, shape, pen)

    def draw_text(self, text: str, center: Point, font: Font, is_vertical: bool = False) -> None:
        size = max(round(font.height_m * self.pixels_per_meter), 7)
        mask = np.zeros((size * 3 // 2, size * (len(text) + 1)), np.uint8)
        face = FONTS[font.face_index]
        (end_x, _), _ = cv2.putText(mask, text, (1, size), (255,), face, size, font.weight)
        alpha = cv2.resize(mask[:, : end_x + 2], None, fx=font.stretch, fy=1)
        if is_vertical:
            alpha = np.rot90(alpha)
        center_x, center_y = self.project_points(center) >> FRACTION_BITS
        left, top = center_x - alpha.shape[1] // 2, center_y - alpha.shape[0] // 2
        alpha = alpha[max(-top, 0) :, max(-left, 0) :]
        region = self.image[max(top, 0) :, max(left, 0) :][: alpha.shape[0], : alpha.shape[1]]
        weight = alpha[: region.shape[0], : region.shape[1], None] * np.float32(1 / 255)
        region[:] = region + weight * (np.array(font.color, np.float32) - region)


def split_into_dashes(path: NDArray[np.int32], dash_length: float) -> list[NDArray[np.int32]]:
    distances = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(path, axis=0).T))])
    stops = np.arange(0, distances[-1], dash_length)
    points = np.column_stack([np.interp(stops, distances, axis) for axis in path.T])
    return [np.array(dash, np.int32) for dash in list(pairwise(points))[::2]]

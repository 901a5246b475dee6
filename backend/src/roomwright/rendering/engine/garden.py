"""Paints a strip of suburban garden, which repeats around the horizon."""

from dataclasses import dataclass
from functools import cache

import numpy as np

from roomwright.catalog.modeling import FloatArray
from roomwright.catalog.modeling.materials import decode_color
from roomwright.rendering.engine.filters import blur_image
from roomwright.rendering.engine.patterns.pattern import Canvas, smooth_step

# The strip is a cylinder's wall. Lengths are in metres on a cylinder of this radius.
RADIUS = 14.0
WIDTH = np.pi * RADIUS
BOTTOM, TOP = -6.0, 9.0
_PIXEL_SIZE = 0.018
# Where the lawn meets the hedge, below the eye.
_LAWN_EDGE = -1.5
_HAZE = decode_color("#CFDDE6")
_LEAF_COLORS = ("#93A562", "#78935A", "#A3AC6A", "#69865A", "#8A9C66")
# Each tree's position along the strip, and its height.
_TREES = (
    (2.4, 5.0), (7, 3.2), (10.2, 7.4), (14.5, 4.2), (18, 3.4), (22.6, 5.8), (27.4, 3.9),
    (31.4, 3.6), (36.8, 7.0), (41.5, 4.4),
)  # fmt: skip


@dataclass(frozen=True, eq=False)
class Garden:
    """Linear RGB with its coverage, and the windows that are lit after dark. Row 0 is lowest."""

    color: FloatArray
    coverage: FloatArray
    windows: FloatArray


class _Painter:
    def __init__(self) -> None:
        self.canvas = Canvas(WIDTH, TOP - BOTTOM, _PIXEL_SIZE, seed=21)
        self.random = self.canvas.random
        # RGB, coverage and lit windows.
        self.pixels = np.zeros((*self.canvas.shape, 5), np.float32)

    def fill_box(self, x: float, y: float, width: float, height: float, value: FloatArray) -> None:
        rows = slice(round((y - BOTTOM) / _PIXEL_SIZE), round((y + height - BOTTOM) / _PIXEL_SIZE))
        self.pixels[rows, round(x / _PIXEL_SIZE) : round((x + width) / _PIXEL_SIZE)] = value

    def paint_house(self, x: float, width: float, wall_color: str) -> None:
        def mix(color: str, shade: float = 1, window: float = 0) -> FloatArray:
            return np.array([*(0.7 * shade * decode_color(color) + 0.16 * _HAZE), 1, window])

        eaves, ridge = 0.95, 1.85
        self.fill_box(x, _LAWN_EDGE, width, eaves - _LAWN_EDGE, mix(wall_color))
        self.fill_box(x, _LAWN_EDGE, width * 0.22, eaves - _LAWN_EDGE, mix(wall_color, 0.5))
        self.fill_box(x, eaves - 0.13, width, 0.13, mix(wall_color, 0.3))
        self.fill_box(x + width * 0.62, ridge - 0.3, 0.22, 0.6, mix("#94705E"))
        for y in np.arange(eaves, ridge, _PIXEL_SIZE):
            inset = (y - eaves) * 0.9 - 0.15
            color = mix("#6B6562", self.random.uniform(0.75, 1.2))
            self.fill_box(x + inset, y, width - 2 * inset, 0.03, color)
        for left in np.arange(x + width * 0.3, x + width - 0.5, 0.85):
            for y in (-0.9, 0.1):
                glass = mix("#46525C", self.random.uniform(0.2, 1), self.random.choice([0, 0.5, 1]))
                self.fill_box(left, y, 0.42, 0.52, mix("#E8E6E0"))
                for pane_x in (0.03, 0.23):
                    self.fill_box(left + pane_x, y + 0.05, 0.17, 0.44, glass)

    def add_weathering(self) -> None:
        mottling = 0.07 * self.canvas.create_noise(0.06, 0.03) + 0.07 * self.canvas.create_noise(
            0.9
        )
        self.pixels[..., :3] *= 1 + mottling[..., None]

    def paint_foliage(self, x: float, y: float, radii: tuple[float, float], haze: float) -> None:
        """Scatter leaves over clumps within an ellipsoid, lit from the upper left."""
        random = self.random
        clump_count = round(14 + 26 * radii[0] * radii[1])
        clumps = random.normal(size=(clump_count, 1, 3))
        clumps *= random.uniform(0.45, 1, (clump_count, 1, 1)) / np.linalg.norm(
            clumps, axis=2, keepdims=True
        )
        leaves = random.normal(size=(clump_count, 170, 3))
        points = (clumps * (*radii, radii[0]) + leaves * (0.16, 0.1, 0.16)).reshape(-1, 3)
        light = ((0.75 * clumps + 0.3 * leaves) @ (-0.45, 0.8, 0.4)).ravel()
        light += random.normal(0, 0.28, len(light))
        shade = 0.1 + 1.35 * smooth_step(light, -0.7, 1.3)[:, None] ** np.array((1.5, 1.3, 1.1))
        colors = (1 - haze) * shade * decode_color(random.choice(_LEAF_COLORS)) + haze * _HAZE
        # Nearer leaves are written last, and each covers two by two pixels.
        order = np.argsort(points[:, 2])
        row_count, column_count = self.canvas.shape
        rows = np.add.outer((points[order, 1] + y - BOTTOM) / _PIXEL_SIZE, (0, 0, 1, 1)).astype(int)
        columns = np.add.outer((points[order, 0] + x) / _PIXEL_SIZE, (0, 1, 0, 1)).astype(int)
        values = np.pad(colors[order], ((0, 0), (0, 2)))
        values[:, 3] = 1
        self.pixels[rows.clip(0, row_count - 1), columns % column_count] = values[:, None]

    def paint_tree(self, x: float, height: float, haze: float) -> None:
        bark = np.array([*(0.5 * decode_color("#645C50") + 0.5 * haze * _HAZE), 1, 0])
        self.fill_box(x - height * 0.018, _LAWN_EDGE, height * 0.036, height * 0.6, bark)
        self.paint_foliage(x, _LAWN_EDGE + height * 0.64, (height * 0.3, height * 0.36), haze)

    def paint_lawn(self) -> None:
        canvas = self.canvas
        is_lawn = canvas.v + BOTTOM < _LAWN_EDGE + 0.03 * canvas.create_noise(0.2)
        dapple = canvas.create_noise(2.2, 0.22) + 0.4 * canvas.create_noise(0.35, 0.06)
        blades = canvas.create_noise(0.04, 0.03) + 0.6 * canvas.create_noise(0.5, 0.07)
        sunlight = smooth_step(dapple + 1.6 * (_LAWN_EDGE - canvas.v - BOTTOM), 0.2, 0.9)
        tone = (0.42 + 0.58 * sunlight) * (1 + 0.13 * blades)
        self.pixels[is_lawn] = (0, 0, 0, 1, 0)
        self.pixels[is_lawn, :3] = tone[is_lawn, None] * decode_color("#939F6E")


@cache
def paint_garden() -> Garden:
    painter = _Painter()
    random = painter.random
    painter.fill_box(0, _LAWN_EDGE - 0.2, WIDTH, 1.9, np.array([*(0.3 * _HAZE), 1, 0]))
    for x in np.arange(0, WIDTH, 1.3):
        painter.paint_foliage(x, random.uniform(0.1, 0.9), (1.1, random.uniform(0.7, 1.2)), 0.2)
    for x, width, color in ((3, 3.8, "#DCD2C0"), (18.5, 3.2, "#B5A292"), (32, 3.8, "#D2CCC4")):
        painter.paint_house(x, width, color)
    painter.add_weathering()
    for x in np.arange(0.5, WIDTH, 2.1):
        height = random.uniform(0.7, 1.25)
        painter.paint_foliage(x, _LAWN_EDGE + 0.9 * height, (0.85, height), 0.1)
    for x, height in _TREES:
        painter.paint_tree(x, height, 0.06)
    painter.fill_box(0, _LAWN_EDGE - 0.2, WIDTH, 0.75, np.array((0.02, 0.04, 0.015, 1, 0)))
    for x in np.arange(0, WIDTH, 0.75):
        radius = random.uniform(0.3, 0.65)
        painter.paint_foliage(x, _LAWN_EDGE + radius, (0.65, radius), 0.03)
    painter.paint_lawn()
    # The lens is focused on the room.
    pixels = blur_image(painter.pixels, 1)
    return Garden(pixels[..., :3], pixels[..., 3:4], pixels[..., 4:])

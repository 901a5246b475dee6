"""The record of a texture, and the noise that every texture is made from."""

from dataclasses import dataclass

import cv2
import numpy as np

from roomwright.catalog.modeling import FloatArray


@dataclass(frozen=True, eq=False)
class Pattern:
    """One repeat of `size` (u, v) metres. The row index grows with v."""

    size: tuple[float, float]
    # A factor on the surface's colour, about 1 on average.
    tone: FloatArray
    # In metres above the surface.
    relief: FloatArray
    # From 0 to 1: how much mortar or grout shows.
    joint: FloatArray | float = 0.0


class Canvas:
    """The pixel grid of one repeat, with a seeded source of noise."""

    def __init__(self, width: float, height: float, pixel_size: float, seed: int) -> None:
        self.size = (width, height)
        self.shape = (round(height / pixel_size), round(width / pixel_size))
        self.random = np.random.default_rng(seed)
        row_count, column_count = self.shape
        self.u, self.v = np.meshgrid(
            (np.arange(column_count) + 0.5) * width / column_count,
            (np.arange(row_count) + 0.5) * height / row_count,
        )

    def create_noise(self, cell_u: float, cell_v: float | None = None) -> FloatArray:
        """Return smooth noise with a deviation near 1 and features of the given size in metres."""
        row_count, column_count = self.shape
        columns = min(max(round(self.size[0] / cell_u), 2), column_count)
        rows = min(max(round(self.size[1] / (cell_v or cell_u)), 2), row_count)
        grid = self.random.standard_normal((rows, columns), dtype=np.float32)
        to_grid = np.array([[columns / column_count, 0, 0], [0, rows / row_count, 0]])
        return np.asarray(
            cv2.warpAffine(
                grid,
                to_grid,
                (column_count, row_count),
                flags=cv2.INTER_CUBIC | cv2.WARP_INVERSE_MAP,
                borderMode=cv2.BORDER_WRAP,
            ),
            dtype=float,
        )

    def create_fractal_noise(
        self, cell: float, octave_count: int, gain: float = 0.55
    ) -> FloatArray:
        octaves = (
            gain**index * self.create_noise(cell / 2**index) for index in range(octave_count)
        )
        return sum(octaves, np.zeros(self.shape))

    def sample(self, image: FloatArray, u: FloatArray, v: FloatArray) -> FloatArray:
        """Read `image`, which covers this canvas and repeats, at points in metres."""
        row_count, column_count = self.shape
        columns = (u / self.size[0] % 1 * column_count).astype(np.float32)
        rows = (v / self.size[1] % 1 * row_count).astype(np.float32)
        source = image.astype(np.float32)
        result = cv2.remap(source, columns, rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_WRAP)
        return np.asarray(result, dtype=float)


def get_edge_distance(offset: FloatArray, size: float) -> FloatArray:
    """Return the distance to the nearest of the lines that lie `size` apart."""
    remainder = offset % size
    return np.asarray(np.minimum(remainder, size - remainder))


def smooth_step(values: FloatArray, start: float, end: float) -> FloatArray:
    ratio: FloatArray = ((values - start) / (end - start)).clip(0, 1)
    return ratio * ratio * (3 - 2 * ratio)


def create_flat_pattern() -> Pattern:
    return Pattern((1, 1), np.ones((2, 2)), np.zeros((2, 2)))

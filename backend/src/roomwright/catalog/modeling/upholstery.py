"""Padded panels for backs, headboards and tops. Each stands on y = 0 and faces +z."""

from typing import Literal

import numpy as np

from roomwright.catalog.modeling.boxes import create_box, create_cushion
from roomwright.catalog.modeling.curves import get_cell_centers
from roomwright.catalog.modeling.mesh import (
    Mesh,
    create_grid_faces,
    create_smooth_mesh,
    merge_meshes,
    pair_z,
)

PaddingStyle = Literal["plain", "channel", "ribbed", "tufted", "quilted"]

_TUFT_SPACING = 24
_SAMPLES_PER_TUFT = 6


def _create_tufted_padding(width: float, height: float, thickness: float) -> Mesh:
    columns, rows = (max(round(length / _TUFT_SPACING), 2) for length in (width, height))
    u, v = np.meshgrid(
        np.linspace(0, columns, columns * _SAMPLES_PER_TUFT + 1),
        np.linspace(0, rows, rows * _SAMPLES_PER_TUFT + 1),
    )
    # Both sines vanish at a button, and one of them along each diagonal crease.
    puff = np.sqrt((np.abs(np.sin(np.pi * (u + v))) + np.abs(np.sin(np.pi * (u - v)))) / 2)
    border = (np.minimum(np.minimum(u, columns - u), np.minimum(v, rows - v)) * 3).clip(0, 1)
    relief = min(4, thickness / 2)
    z = thickness / 2 - relief - 0.1 + relief * np.sqrt(border) * (0.1 + 0.9 * puff)
    grid = np.stack([(u / columns - 0.5) * (width - 4), 2 + v / rows * (height - 4), z], axis=-1)
    face = create_smooth_mesh(grid.reshape(-1, 3), create_grid_faces(len(u), len(u[0]), False))
    core = create_box(width, height, thickness - relief, 2.5).translate(z=-relief / 2)
    return merge_meshes([core, face])


def create_padding(style: PaddingStyle, width: float, height: float, thickness: float) -> Mesh:
    match style:
        case "plain":
            return create_cushion(width, height, thickness, 4, min(2, thickness / 6))
        case "tufted":
            return _create_tufted_padding(width, height, thickness)
        case "channel":
            columns, rows = max(round(width / 17), 3), 1
        case "ribbed":
            columns, rows = 1, max(round(height / 16), 3)
        case "quilted":
            columns, rows = max(round(width / 38), 2), max(round(height / 38), 2)
    pad = create_box(width / columns + 0.6, height / rows + 0.6, thickness, 5.5)
    return merge_meshes(
        pad.translate(x, row * (height - 0.6) / rows)
        for x in get_cell_centers(width - 0.6, columns)
        for row in range(rows)
    )


def create_flat_padding(style: PaddingStyle, width: float, depth: float, thickness: float) -> Mesh:
    """Create padding that lies on y = 0 and faces up."""
    upright = create_padding(style, width, depth, thickness).translate(y=-depth / 2)
    return upright.rotate_x(-90).translate(y=thickness / 2)


def create_pillow(width: float, height: float, thickness: float) -> Mesh:
    """Create an upright pillow that thins to a seam at its edges."""
    steps = np.sin(np.linspace(-np.pi / 2, np.pi / 2, 11))
    u, v = np.meshgrid(steps, steps)
    x, y = u * (0.93 + 0.07 * v**2), v * (0.91 + 0.09 * u**2)
    z = ((1 - u**2) * (1 - v**2)).clip(0, 1) ** 0.42
    grid = np.stack([x, y + 1, z], axis=-1) * (width / 2, height / 2, thickness / 2)
    return pair_z(create_smooth_mesh(grid.reshape(-1, 3), create_grid_faces(11, 11, False)))

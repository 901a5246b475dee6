"""Lamp shades, open at the bottom and visible from inside."""

from typing import Literal

import numpy as np

from roomwright.catalog.modeling.curves import create_arc, smooth_path
from roomwright.catalog.modeling.lathes import create_ellipsoid, create_lathe
from roomwright.catalog.modeling.mesh import Mesh
from roomwright.catalog.modeling.sweeps import create_sheet

ShadeStyle = Literal["drum", "empire", "cone", "dome", "bell", "globe", "pleated"]

# (radius, height) as fractions of the shade's own.
_PROFILES = {
    "drum": np.array([(1, 0), (1, 1)]),
    "empire": np.array([(1, 0), (0.62, 1)]),
    "cone": np.array([(1, 0), (0.14, 1)]),
    "dome": create_arc(1, 0, 86, 9),
    "bell": smooth_path([(1, 0), (0.72, 0.28), (0.55, 0.72), (0.18, 1)], 10),
}
_PLEAT_COUNT = 28


def create_shade(style: ShadeStyle, diameter: float, height: float) -> Mesh:
    if style == "globe":
        return create_ellipsoid(diameter, height, diameter, 24)
    if style == "pleated":
        point_count = 2 * _PLEAT_COUNT + 1
        folds = np.where(np.arange(point_count) % 2, 0.9, 1)[:, None]
        rim = np.insert(create_arc(diameter / 2, 0, 360, point_count) * folds, 1, 0, axis=1)
        return create_sheet([rim, rim * 0.5 + (0, height, 0)])
    outside = _PROFILES[style] * (diameter / 2, height)
    inside = outside[::-1] * (0.97, 0.99)
    return create_lathe([*outside, *inside, outside[0]], 28)

"""Furniture legs in each collection's style."""

import numpy as np

from roomwright.catalog.modeling.boxes import create_box
from roomwright.catalog.modeling.curves import create_rectangle_outline, smooth_path
from roomwright.catalog.modeling.lathes import create_cylinder, create_lathe
from roomwright.catalog.modeling.mesh import Mesh, merge_meshes, pair_x, pair_z
from roomwright.catalog.modeling.sweeps import create_beam, create_loft, create_tube
from roomwright.catalog.taxonomy import LegStyle

# (radius, height) as fractions of the leg's own.
_TURNED_PROFILE = (
    (0, 0), (0.45, 0), (0.68, 0.05), (0.45, 0.11), (0.62, 0.35), (0.92, 0.66), (1, 0.76),
    (0.85, 0.83), (0.55, 0.87), (0.98, 0.92), (0.65, 0.96), (0.95, 1), (0, 1),
)  # fmt: skip
_BUN_PROFILE = (
    (0, 0), (0.6, 0), (0.88, 0.15), (1, 0.42), (0.88, 0.7), (0.65, 0.82), (0.85, 1), (0, 1),
)  # fmt: skip
_SPLAY_RATIO = 0.1


def _create_turned_leg(height: float, thickness: float) -> Mesh:
    block_height = height * 0.17 if height > 30 else 0
    turning = create_lathe(np.array(_TURNED_PROFILE) * (thickness / 2, height - block_height), 12)
    if not block_height:
        return turning
    block = create_box(thickness, block_height, thickness).translate(y=height - block_height)
    return merge_meshes([turning, block])


def _create_sabre_leg(height: float, thickness: float) -> Mesh:
    section = np.insert(create_rectangle_outline(thickness, thickness, thickness / 5), 1, 0, axis=1)
    stations = smooth_path([(0.25, 0, 0.45), (-0.05, 0.45, 0.68), (0, 1, 1)], 6)
    return create_loft(
        [
            section * scale + (offset * thickness, y * height, offset * thickness)
            for offset, y, scale in stations
        ]
    )


def create_leg(style: LegStyle, height: float, thickness: float = 4) -> Mesh:
    """Create a front right leg that stands on the origin, `thickness` wide at its top."""
    radius = thickness / 2
    match style:
        case "tapered":
            return create_cylinder(radius * 0.55, height, radius, 0, 12)
        case "cylinder":
            return create_cylinder(radius, height, bevel=0.5, segments=16)
        case "pin":
            return create_cylinder(max(radius * 0.5, 0.8), height, bevel=0, segments=12)
        case "block":
            return create_box(thickness, height, thickness)
        case "square":
            return create_beam((0, height, 0), (0, 0, 0), thickness, thickness, 0.62)
        case "turned":
            return _create_turned_leg(height, thickness)
        case "bun":
            return create_lathe(np.array(_BUN_PROFILE) * (radius, height), 16)
        case "sabre":
            return _create_sabre_leg(height, thickness)
        case "hairpin":
            spread = min(thickness * 1.6, height / 2)
            path = [
                (-spread, height, 0),
                (-1.2, 0.55, 0.6),
                (0.6, 0.55, -1.2),
                (0, height, -spread),
            ]
            return create_tube(path, 0.55, bend_radius=1.2, segments=6)


def create_legs(
    style: LegStyle, width: float, depth: float, height: float, thickness: float = 4
) -> Mesh:
    """Create four legs inside a `width` by `depth` footprint. Tapered legs splay outward."""
    leg = create_leg(style, height, thickness)
    if style == "tapered":
        shear = leg.vertices[:, 1:2] * (_SPLAY_RATIO, 0, _SPLAY_RATIO / 2)
        leg = Mesh(leg.vertices - shear, leg.normals, leg.faces)
    return pair_z(pair_x(leg.translate((width - thickness) / 2, 0, (depth - thickness) / 2)))

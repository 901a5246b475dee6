"""Open chair backs. Each is upright, stands on y = 0 and has its ends at z = 0."""

from typing import Literal

import numpy as np

from roomwright.catalog.modeling import (
    FloatArray,
    Mesh,
    create_arc,
    create_beam,
    create_box,
    create_panel,
    create_rectangle_outline,
    create_ring,
    create_rod,
    create_sweep,
    create_tube,
    get_cell_centers,
    merge_meshes,
    pair_x,
    smooth_path,
)

BackStyle = Literal[
    "ladder", "spindle", "slat", "cross", "band", "splat", "hoop", "bentwood", "cane", "padded",
    "oval", "full",
]  # fmt: skip

# These backs carry their own posts.
SELF_SUPPORTING_BACKS = ("hoop", "bentwood", "full")
_CURVE_DEPTH = 3


def _get_curve_z(x: float, width: float) -> float:
    return -_CURVE_DEPTH * (1 - (2 * x / width) ** 2)


def create_rail(width: float, y: float, height: float, thickness: float = 1.8) -> Mesh:
    """Create a curved horizontal rail centred on `y`."""
    path = [(x, y, _get_curve_z(x, width)) for x in np.linspace(-width / 2, width / 2, 9)]
    section = create_rectangle_outline(thickness, height, min(thickness * 0.45, 2.9))
    return create_sweep(path, section)


def _get_hoop_path(width: float, height: float) -> FloatArray:
    rise = min(width / 2, height * 0.55)
    arch = create_arc(1, 0, 180, 15) * (width / 2, rise) + (0, height - rise - 1.2)
    return np.insert(np.vstack([(width * 0.46, 0), arch, (-width * 0.46, 0)]), 2, 0, axis=1)


def _create_hoop_back(width: float, height: float) -> Mesh:
    path = _get_hoop_path(width, height)
    arch = path[-2:0:-1]
    spindles = [
        create_rod((x * 0.8, 0, 0), (x, np.interp(x, arch[:, 0], arch[:, 1]), 0), 0.65, segments=6)
        for x in get_cell_centers(width * 0.9, round(width / 7))
    ]
    return merge_meshes([create_tube(path, 1.25), *spindles])


def create_cane_webbing(width: float, height: float) -> Mesh:
    """Create an upright lattice of flat strands that stands on y = 0."""
    spacing = max(2.4, (width + height) / 70)
    upright = create_box(spacing * 0.6, height, 0.4, 0)
    across = create_box(width, spacing * 0.6, 0.5, 0).translate(y=height / 2 - spacing * 0.3)
    return merge_meshes(
        [
            *(upright.translate(x) for x in get_cell_centers(width, round(width / spacing))),
            *(across.translate(y=y) for y in get_cell_centers(height, round(height / spacing))),
        ]
    )


def create_back_frame(style: BackStyle, width: float, height: float) -> list[Mesh]:
    """Create the rigid members between the back posts."""
    top_rail = create_rail(width + 3, height - 3.2, 6.4, 2.2)
    bay_count = max(round(width / 45), 1)
    bays, bay_width = get_cell_centers(width, bay_count), width / bay_count
    match style:
        case "ladder":
            return [create_rail(width, height * y - 2.8, 5.2) for y in (0.42, 0.71, 1)]
        case "band":
            return [create_rail(width + 4, height - 6.5, 13, 2.4).translate(z=1.2)]
        case "spindle":
            return [top_rail] + [
                create_rod((x * 0.9, 0, 0), (x, height - 3, _get_curve_z(x, width)), 0.7, None, 6)
                for x in get_cell_centers(width - 6, round(width / 8))
            ]
        case "slat":
            slat = create_box(3.8, height - 12, 1, 0.25)
            return [top_rail, create_rail(width, 8, 3.5)] + [
                slat.translate(x, 8, _get_curve_z(x, width))
                for x in get_cell_centers(width - 4, round(width / 9))
            ]
        case "cross":
            end = bay_width / 2 - 2
            cross = pair_x(create_beam((-end, 7, -1), (end, height - 5, -1), 2.8, 1.2))
            return [top_rail, create_rail(width, 6, 3), *(cross.translate(x) for x in bays)]
        case "splat":
            edge = smooth_path([(4, 0), (3, 0.2), (7.5, 0.6), (3.5, 0.85), (6, 1)], 13)
            edge = edge * (1, height - 4)
            splat = create_panel([*edge, *edge[::-1] * (-1, 1)], 1.2, 0.25)
            return [top_rail, *(splat.translate(x, 0, _get_curve_z(x, width)) for x in bays)]
        case "hoop":
            return [_create_hoop_back(width, height)]
        case "bentwood":
            loops = (_get_hoop_path(width, height), _get_hoop_path(width * 0.5, height - 7))
            return [create_tube(loop, 1.3) for loop in loops]
        case "cane":
            rail = create_box(width, 3.2, 2.4, 0.9)
            return [rail.translate(y=height - 3.2), rail.translate(y=height * 0.28)]
        case "oval":
            ring = create_ring(width / 2 - 1, 1.6).rotate_x(90).scale(y=(height - 8) / (width + 1))
            return [ring.translate(y=height / 2 + 4)]
        case "padded" | "full":
            return []

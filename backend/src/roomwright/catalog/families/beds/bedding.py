"""A mattress made up with pillows and a turned-down duvet."""

import numpy as np

from roomwright.catalog.families.finishes import WHITE_LINEN
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    Part,
    create_box,
    create_loft,
    get_cell_centers,
    merge_meshes,
    round_corners,
)
from roomwright.catalog.modeling.upholstery import create_pillow

_DUVET_COLORS = {
    "nordic": "#A9BBD4", "studio": "#C9CCD0", "loft": "#8D9399", "heritage": "#DCD3BF",
    "midcentury": "#D9B877", "coastal": "#B9D0DD", "luxe": "#E2D3CB", "zen": "#CBBFAE",
}  # fmt: skip


def _create_cover(width: float, start: float, end: float, top: float, drop: float) -> Mesh:
    """Create a softly creased layer from z = `start` to `end` that hangs down both sides."""
    half = width / 2
    shoulder = round_corners([(half, -drop), (half, 0), (0, 0)], 7)[:-1]
    crown = [(x, 0) for x in np.linspace(half - 12, 12 - half, 9)]
    section = np.vstack([shoulder, crown, shoulder[::-1] * (-1, 1)])
    x, y = section.T
    stations = [
        (start, 2.5),
        (start + 1, 0.8),
        *((z, 0) for z in np.linspace(start + 3, end - 4, 9)),
    ]
    rings = []
    for z, inset in [*stations, (end - 1.2, 1.2), (end, 4)]:
        creases = 0.5 * np.sin(x * 0.11 + z * 0.07) * np.sin(z * 0.13 - x * 0.03)
        heights = np.maximum(top + y + creases - inset, top - drop)
        rings.append(np.column_stack([x * (1 - inset / half / 2), heights, np.full_like(x, z)]))
    return create_loft(rings)


def create_bedding(brand_id: str, width: float, length: float, thickness: float = 22) -> Model:
    """Create bedding that lies on y = 0, centred, with its head toward -z."""
    head, foot = -length / 2, length / 2
    count = 2 if width > 110 else 1
    pillow_depth = min(42, length * 0.21)
    pillow = create_pillow(min(width / count - 9, 70), pillow_depth, pillow_depth * 0.38)
    pillow = pillow.rotate_x(-68).translate(y=thickness + 1, z=head + pillow_depth + 3)
    fold_start = head + pillow_depth + 12
    drop = thickness * 0.8
    linen = [
        create_box(width, thickness, length, 5),
        _create_cover(width + 6, fold_start, fold_start + length * 0.13, thickness + 6, drop + 2),
        *(pillow.translate(x) for x in get_cell_centers(width - 6, count)),
    ]
    duvet = _create_cover(width + 4, fold_start + 4, foot + 2, thickness + 4, drop + 2)
    return Model(
        (
            Part(WHITE_LINEN, merge_meshes(linen)),
            Part(Material("fabric", _DUVET_COLORS[brand_id]), duvet),
        )
    )

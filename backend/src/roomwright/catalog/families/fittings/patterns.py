"""Patterns for rugs and pictures, as flat regions of colour that do not overlap."""

import math
from collections.abc import Callable, Iterable, Sequence
from typing import Literal

import numpy as np
import shapely
from shapely import Geometry, Polygon, affinity

from roomwright.catalog.families.fittings.outlines import inset_outline
from roomwright.catalog.families.fittings.shapes import create_flat_shape
from roomwright.catalog.modeling import Material, Mesh, get_cell_centers

# Painted in order over the ground, each in the next accent colour.
Layers = list[Geometry]
Painter = Callable[[Polygon, float, float], Layers]
Pattern = Literal[
    "plain", "bordered", "striped", "chequered", "trellis", "chevron", "kilim", "medallion",
    "braided", "dotted", "wave", "colour-block", "plaid", "terrazzo", "landscape", "rainbow",
    "botanical", "geometric",
]  # fmt: skip


def _create_circle(x: float, y: float, radius: float) -> Polygon | shapely.MultiPolygon:
    return shapely.Point(x, y).buffer(radius, quad_segs=12 if radius > 9 else 4)


def _create_diamond(x: float, y: float, width: float, height: float) -> Polygon:
    return Polygon([(x - width, y), (x, y - height), (x + width, y), (x, y + height)])


def _create_bands(area: Polygon, *insets: tuple[float, float]) -> Geometry:
    return _join(area.buffer(-start).difference(area.buffer(-end)) for start, end in insets)


def _join(shapes: Iterable[Geometry]) -> Geometry:
    return shapely.union_all(list(shapes))


def _divide(length: float, spacing: float) -> list[float]:
    return get_cell_centers(length, max(round(length / spacing), 2))


def _list_grid_points(width: float, height: float, spacing: float) -> list[tuple[float, float]]:
    return [(x, y) for x in _divide(width, spacing) for y in _divide(height, spacing)]


def _paint_stripes(_: Polygon, width: float, height: float) -> Layers:
    return [
        _join(shapely.box(x + start, -height, x + end, height) for x in _divide(width, 26))
        for start, end in ((-5, 5), (-1, 1))
    ]


def _paint_chequers(_: Polygon, width: float, height: float) -> Layers:
    columns, rows = _divide(width, 26), _divide(height, 26)
    x_size, y_size = width / len(columns) / 2 - 0.05, height / len(rows) / 2 - 0.05
    squares = (
        shapely.box(x - x_size, y - y_size, x + x_size, y + y_size)
        for index, x in enumerate(columns)
        for y in rows[index % 2 :: 2]
    )
    return [_join(squares)]


def _paint_trellis(_: Polygon, width: float, height: float) -> Layers:
    lines = (
        shapely.LineString([(x - side * height, -height), (x + side * height, height)])
        for x in _divide(width + height, 44)
        for side in (-0.8, 0.8)
    )
    return [_join(line.buffer(1.3, cap_style="flat") for line in lines)]


def _paint_waves(width: float, height: float, step: float, phase: float) -> Layers:
    """Paint sine waves sampled every `step` centimetres; half a period gives a zigzag."""
    y = np.arange(-height / 2 - step, height / 2 + 2 * step, step)
    line = shapely.LineString(np.column_stack([8 * np.cos(np.arange(len(y)) * phase), y]))
    band = line.buffer(3.6, join_style="mitre", cap_style="flat")
    bands = [affinity.translate(band, x) for x in _divide(width + 20, 21)]
    return [_join(bands[::2]), _join(bands[1::2])]


def _paint_kilim(area: Polygon, width: float, height: float) -> Layers:
    centers = _list_grid_points(width - 20, height - 20, 52)
    layers = [_join(_create_diamond(x, y, r, r) for x, y in centers) for r in (21, 14, 6)]
    return [_join([layers[0], _create_bands(area, (3, 6))]), *layers[1:]]


def _paint_medallion(area: Polygon, width: float, height: float) -> Layers:
    unit = min(width, height) / 16
    track = inset_outline(area, unit * 1.45).exterior
    motif_count = round(track.length / unit / 1.7)
    points = (
        track.interpolate(index / motif_count, normalized=True) for index in range(motif_count)
    )
    motifs = [_create_diamond(point.x, point.y, unit * 0.5, unit * 0.5) for point in points]
    petal = _create_diamond(unit * 2, 0, unit * 1.7, unit * 0.6)
    rosette = _join(affinity.rotate(petal, angle, (0, 0)) for angle in range(0, 360, 30))
    field = _create_diamond(0, 0, width / 2 - unit * 3.4, height / 2 - unit * 3.2)
    return [
        _join([_create_bands(area, (unit * 0.5, unit * 2.4)), field]),
        _join([rosette, _create_bands(area, (unit * 2.6, unit * 2.85))]),
        _join([*motifs, _create_circle(0, 0, unit)]),
    ]


def _paint_terrazzo(_: Polygon, width: float, height: float) -> Layers:
    generator = np.random.default_rng(1)
    chips = [
        shapely.MultiPoint(generator.uniform(-11, 11, (6, 2)) + center).convex_hull
        for center in _list_grid_points(width, height, 25)
    ]
    order = generator.permutation(len(chips))
    return [_join(chips[index] for index in order[start::3]) for start in range(3)]


def _paint_plaid(_: Polygon, width: float, height: float) -> Layers:
    warp = _join(shapely.box(x - 8, -height, x + 8, height) for x in _divide(width, 38))
    weft = _join(shapely.box(-width, y - 8, width, y + 8) for y in _divide(height, 38))
    return [shapely.union(warp, weft), shapely.intersection(warp, weft)]


def _paint_landscape(_: Polygon, width: float, height: float) -> Layers:
    x = np.linspace(-0.6, 0.6, 40)
    hills = [
        np.vstack([np.column_stack([x, y + 0.08 * np.sin(7 * x + phase)]), (1, -1), (-1, -1)])
        for y, phase in ((-0.04, 2.6), (-0.26, 0.2))
    ]
    sun = _create_circle(width * 0.16, height * 0.2, min(width, height) * 0.17)
    return [sun, *(Polygon(hill * (width, height)) for hill in hills)]


def _paint_rainbow(_: Polygon, width: float, height: float) -> Layers:
    unit = min(width, height)
    spine = shapely.LineString([(0, -height), (0, height * 0.4 - unit * 0.4)])
    panel = shapely.box(-width, -height * 0.4, width, height)
    return [spine.buffer(unit * radius).intersection(panel) for radius in (0.4, 0.28, 0.15)]


def _paint_botanical(_: Polygon, width: float, height: float) -> Layers:
    unit = min(width, height)
    leaf = affinity.scale(_create_circle(11, 0, 10), unit / 75, unit / 230, origin=(0, 0))
    leaves = [
        affinity.translate(affinity.rotate(leaf, angle, (0, 0)), 0, y)
        for y in np.linspace(-height * 0.3, height * 0.2, 5)
        for angle in (38, 142)
    ]
    stem = shapely.box(-unit / 130, -height * 0.42, unit / 130, height * 0.3)
    return [_create_circle(unit * 0.1, height * 0.12, unit * 0.3), _join([stem, *leaves])]


def _paint_geometric(_: Polygon, width: float, height: float) -> Layers:
    spacing = min(width, height) / 3
    half = min(width / len(_divide(width, spacing)), spacing) / 2 - 0.3
    quarter = _create_circle(-half, -half, 2 * half).intersection(
        shapely.box(-half, -half, half, half)
    )
    tiles = [
        affinity.translate(affinity.rotate(quarter, 90 * (index**2 // 3), (0, 0)), x, y)
        for index, (x, y) in enumerate(_list_grid_points(width, height, spacing))
    ]
    return [_join(tiles[index::4]) for index in (0, 1)] + [_join(tiles[2::4] + tiles[3::4])]


_PAINTERS: dict[Pattern, Painter] = {
    "plain": lambda area, *_: [_create_bands(area, (0, 1.5))],
    "bordered": lambda area, *_: [_create_bands(area, (6, 13), (16, 18))],
    "striped": _paint_stripes,
    "chequered": _paint_chequers,
    "trellis": _paint_trellis,
    "chevron": lambda _, width, height: _paint_waves(width, height, 20, math.pi),
    "wave": lambda _, width, height: _paint_waves(width, height, 6, 0.5),
    "kilim": _paint_kilim,
    "medallion": _paint_medallion,
    "braided": lambda area, *size: [
        _create_bands(area, *((inset, inset + 3) for inset in range(4, int(min(size) / 2), 9)))
    ],
    "dotted": lambda _, width, height: [
        _join(_create_circle(x, y, 4.5) for x, y in _list_grid_points(width, height, 24))
    ],
    "colour-block": lambda _, width, height: [
        shapely.box(-width, -height, -width * 0.08, height * 0.2),
        _create_circle(width * 0.12, -height * 0.08, min(width, height) * 0.3),
        shapely.box(width * 0.22, height * 0.05, width, height),
    ],
    "plaid": _paint_plaid,
    "terrazzo": _paint_terrazzo,
    "landscape": _paint_landscape,
    "rainbow": _paint_rainbow,
    "botanical": _paint_botanical,
    "geometric": _paint_geometric,
}


def paint_pattern(
    pattern: Pattern, area: Polygon, materials: Sequence[Material]
) -> list[tuple[Material, Mesh]]:
    """Cover `area` with coplanar surfaces at z = 0. The first material is the ground's."""
    left, bottom, right, top = area.bounds
    layers = [area, *_PAINTERS[pattern](area, right - left, top - bottom)]
    remaining: Geometry = area
    surfaces = []
    for material, layer in reversed(list(zip(materials, layers, strict=False))):
        parts = shapely.get_parts(shapely.intersection(remaining, layer, grid_size=0.01))
        visible = shapely.MultiPolygon([part for part in parts if part.area > 0.05])
        remaining = shapely.difference(remaining, layer)
        if not visible.is_empty:
            surfaces.append((material, create_flat_shape(visible)))
    return surfaces

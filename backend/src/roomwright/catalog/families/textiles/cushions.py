"""Scatter cushions, standing on one edge."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import LINEN, PRIMARY_FABRIC
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import create_ball, create_hoop, fit_mesh
from roomwright.catalog.modeling import (
    FloatArray,
    Mesh,
    Model,
    ModelBuilder,
    create_cylinder,
    create_ellipsoid,
    create_smooth_mesh,
    create_tube,
    pair_x,
    pair_z,
    repeat_radially,
)
from roomwright.catalog.modeling.mesh import create_grid_faces

_CELL_COUNT = 28


class CushionParameters(BrandedParameters):
    style: Literal[
        "piped", "striped", "chequered", "bordered", "colour-block", "ribbed", "quilted",
        "buttoned", "pom-pom", "round", "bolster", "knot",
    ]  # fmt: skip


def _create_face_grid(cushion: CushionParameters, margin: float) -> FloatArray:
    """Return the front's points: domed, with the edges drawn in between the corners."""
    u, v = np.meshgrid(*[np.linspace(-1, 1, _CELL_COUNT + 1)] * 2)
    z = ((1 - u**2) * (1 - v**2)) ** 0.48
    match cushion.style:
        case "ribbed":
            z *= 0.82 + 0.18 * np.abs(np.cos(u * np.pi * 3.5))
        case "quilted":
            z *= 0.78 + 0.22 * np.abs(np.cos(u * np.pi * 1.75) * np.cos(v * np.pi * 1.75)) ** 0.5
        case "buttoned":
            z *= 1 - 0.6 * np.exp(-(u**2 + v**2) * 16)
    x = u * (0.92 + 0.08 * v**2) * (cushion.width / 2 - margin)
    y = v * (0.92 + 0.08 * u**2) * (cushion.height / 2 - margin)
    return np.stack([x, y, z / z.max() * cushion.depth / 2], axis=-1)


def _add_pillow(builder: ModelBuilder, cushion: CushionParameters) -> None:
    grid = _create_face_grid(cushion, margin=2 if cushion.style == "pom-pom" else 0.4)
    side_count = _CELL_COUNT + 1
    front = create_smooth_mesh(
        grid.reshape(-1, 3), create_grid_faces(side_count, side_count, False)
    )
    rows, columns = np.divmod(front.faces.min(axis=1), side_count)
    inset = np.minimum.reduce([rows, columns, _CELL_COUNT - 1 - rows, _CELL_COUNT - 1 - columns])
    is_accent = {
        "striped": columns // 2 % 3 == 1,
        "chequered": (rows // 4 + columns // 4) % 2 == 1,
        "bordered": (inset == 3) | (inset == 4),
        "colour-block": rows < _CELL_COUNT * 0.4,
    }.get(cushion.style, rows < 0)
    # The accent is tufted, and stands proud of the weave.
    tufted = np.unique(front.faces[is_accent])
    front.vertices[tufted] += 0.4 * front.normals[tufted]
    for material, selection in ((PRIMARY_FABRIC, ~is_accent), (LINEN, is_accent)):
        if selection.any():
            builder.add(
                material, pair_z(Mesh(front.vertices, front.normals, front.faces[selection]))
            )
    seam = np.vstack([grid[0, :-1], grid[:-1, -1], grid[-1, :0:-1], grid[:0:-1, 0]])
    piping = create_tube(seam[::2], 0.45, closed=True, segments=5)
    builder.add(LINEN if cushion.style == "piped" else PRIMARY_FABRIC, piping)
    if cushion.style == "pom-pom":
        builder.add(LINEN, *(create_ball(4, 8).translate(*point) for point in seam[::7]))
    if cushion.style == "buttoned":
        builder.add(LINEN, pair_z(create_ball(4).translate(z=cushion.depth * 0.2)))


def build_cushion(cushion: CushionParameters) -> Model:
    width, depth, height = cushion.size
    builder = ModelBuilder()
    match cushion.style:
        case "round":
            gore = create_ellipsoid(width / 2, depth, width / 4.5, 12).translate(x=width / 4)
            builder.add(PRIMARY_FABRIC, repeat_radially(gore, 16).rotate_x(90))
            builder.add(LINEN, create_ellipsoid(6, 6, depth * 0.7).translate(y=-3, z=depth / 2))
        case "bolster":
            roll = create_cylinder(depth / 2, width, bevel=4).translate(y=-width / 2).rotate_z(90)
            band = create_hoop(depth / 2 - 0.2, 0.5).rotate_y(90).translate(x=width / 2 - 5)
            builder.add(PRIMARY_FABRIC, roll)
            builder.add(LINEN, pair_x(band))
        case "knot":
            t = np.linspace(0, 2 * np.pi, 72, endpoint=False)
            reach = 2 + 0.9 * np.cos(3 * t)
            path = np.column_stack([reach * np.cos(2 * t), reach * np.sin(2 * t), np.sin(3 * t)])
            knot = create_tube(path, 0.85, closed=True, segments=12)
            builder.add(PRIMARY_FABRIC, fit_mesh(knot, width, height, depth))
        case _:
            _add_pillow(builder, cushion)
    return builder.build()


CUSHION = Family("scatter-cushion", CushionParameters, build_cushion)

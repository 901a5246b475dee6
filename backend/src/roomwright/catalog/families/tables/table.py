"""Tables of every height: a top on a base, with an optional shelf, drawers or rim."""

from typing import Literal

import numpy as np
import shapely

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import DARK_PLASTIC, FinishedParameters
from roomwright.catalog.families.tables.bases import (
    APRON_BASES,
    METAL_BASES,
    BaseStyle,
    create_shelf,
    create_table_base,
)
from roomwright.catalog.modeling import (
    FloatArray,
    Mesh,
    Model,
    ModelBuilder,
    create_arc,
    create_box,
    create_ellipse_outline,
    create_front,
    create_handle,
    create_rectangle_outline,
    create_slab,
    get_cell_centers,
    get_metal,
    merge_meshes,
    pair_x,
    pair_z,
    round_corners,
)
from roomwright.catalog.taxonomy import BRANDS

TopShape = Literal["rectangle", "rounded", "ellipse", "racetrack", "boat", "pebble", "octagon"]

# The fractions of the top's width and depth within which a base fits under it.
_BASE_FRACTIONS: dict[TopShape, tuple[float, float]] = {
    "rectangle": (0.94, 0.9), "rounded": (0.88, 0.84), "ellipse": (0.68, 0.68),
    "racetrack": (0.74, 0.76), "boat": (0.84, 0.7), "pebble": (0.62, 0.62), "octagon": (0.72, 0.72),
}  # fmt: skip


class TableParameters(FinishedParameters):
    top: TopShape
    base: BaseStyle
    feature: Literal["none", "shelf", "drawers", "storage", "rim", "slats", "cables"] = "none"


def _create_outline(shape: TopShape, width: float, depth: float) -> FloatArray:
    match shape:
        case "rectangle":
            return create_rectangle_outline(width, depth, 0.8)
        case "rounded":
            return create_rectangle_outline(width, depth, min(depth * 0.17, 14))
        case "racetrack":
            return create_rectangle_outline(width, depth, depth / 2)
        case "ellipse":
            return create_ellipse_outline(width, depth, 56)
        case "boat":
            t = np.linspace(-1, 1, 15)
            edge = np.column_stack([t * width / 2, depth / 2 * (1 - 0.24 * t**2)])
            return np.vstack([edge, -edge])
        case "octagon":
            points = round_corners(create_arc(1, 22.5, 337.5, 8), 0.03, closed=True)
        case "pebble":
            angles = np.linspace(0, 2 * np.pi, 56, endpoint=False)
            points = create_ellipse_outline(2, 2, 56) * (1 + 0.075 * np.cos(3 * angles))[:, None]
    centered = points - (points.min(axis=0) + points.max(axis=0)) / 2
    return np.asarray(centered / np.ptp(points, axis=0) * (width, depth))


def _create_slatted_top(outline: FloatArray, width: float, depth: float, thickness: float) -> Mesh:
    count = round(depth / 9)
    half_slat = (depth / count - 0.8) / 2
    slats = (
        shapely.clip_by_rect(shapely.Polygon(outline), -width, z - half_slat, width, z + half_slat)
        for z in get_cell_centers(depth + 0.8, count)
    )
    batten = create_box(5, 2, depth * 0.82).translate(width * 0.2, -1.5)
    boards = [create_slab(shapely.get_coordinates(slat), thickness, 0.3) for slat in slats]
    return merge_meshes([*boards, pair_x(batten)])


def _add_drawers(
    builder: ModelBuilder, p: TableParameters, width: float, depth: float, top: float
) -> None:
    brand, height = BRANDS[p.brand], 12
    builder.add(p.wood, create_box(width - 1, height, depth - 2).translate(y=top - height))
    count = max(round(width / 50), 1)
    front = create_front(brand.front, (width - 11) / count - 0.8, height - 2.4, 1.4)
    for x in get_cell_centers(width - 11, count):
        builder.add(p.wood, front.translate(x, top - height / 2, depth / 2 - 1))
        handle = create_handle(brand.handle, 10).translate(x, top - height / 2, depth / 2 + 0.2)
        builder.add(get_metal(p.brand), handle)


def build_table(p: TableParameters) -> Model:
    builder = ModelBuilder()
    thickness = {"glass": 1.2, "acrylic": 1.8, "metal": 1.4, "concrete": 4.5}.get(
        p.finish, 4 if p.base in ("sled", "trestle", "cross", "panel", "block", "arch") else 2.6
    )
    rim_height = 3 if p.feature == "rim" else 0
    underside = p.height - thickness - rim_height
    outline = _create_outline(p.top, p.width, p.depth)
    if p.feature == "slats":
        top = _create_slatted_top(outline, p.width, p.depth, thickness)
    else:
        top = create_slab(outline, thickness, 0.5 if p.top == "rectangle" else 1)
    builder.add(p.primary, top.translate(y=underside))
    width, depth = np.multiply(_BASE_FRACTIONS[p.top], (p.width, p.depth))
    material = p.metal if p.base in METAL_BASES else p.get_leg_material(p.base)
    if p.finish in ("marble", "concrete", "acrylic") and p.base in (
        "drum",
        "cone",
        "panel",
        "arch",
    ):
        material = p.primary
    builder.add(material, create_table_base(p.base, width, depth, underside + 0.2))
    if p.feature in ("drawers", "storage"):
        _add_drawers(builder, p, width, depth, underside)
    elif p.base in APRON_BASES:
        inset = 3 + (underside * 0.1 if p.base == "tapered" else 0)
        height = min(7, underside * 0.13)
        long_rail = create_box(width - 2 * inset, height, 2).translate(z=depth / 2 - inset / 2 - 2)
        short_rail = create_box(2, height, depth - inset - 3).translate(width / 2 - inset)
        apron = merge_meshes([pair_z(long_rail), pair_x(short_rail)])
        builder.add(material, apron.translate(y=underside - height))
    if p.feature in ("shelf", "storage"):
        shelf = create_shelf(
            width * (0.82 if p.base == "panel" else 1),
            depth,
            p.top == "ellipse" and p.base != "frame",
        )
        builder.add(p.primary, shelf.translate(y=min(underside * 0.3, 15)))
    if rim_height:
        opening = outline * (1 - 2.6 / p.width, 1 - 2.6 / p.depth)
        rim = create_slab(outline, rim_height + 1, 0.3, [opening])
        builder.add(p.primary, rim.translate(y=p.height - rim_height - 1))
    if p.feature == "cables":
        lid = create_box(28, 0.6, 12, 0.2).translate(p.width / 5, p.height - 0.4)
        builder.add(DARK_PLASTIC, pair_x(lid))
    return builder.build()


TABLE = Family("table", TableParameters, build_table)

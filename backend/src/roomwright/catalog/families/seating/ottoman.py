"""Ottomans, pouffes and bean bags."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import FinishedParameters
from roomwright.catalog.families.seating.sofa_parts import BaseStyle, create_base, get_base_height
from roomwright.catalog.modeling import (
    FloatArray,
    Mesh,
    Model,
    ModelBuilder,
    create_arc,
    create_box,
    create_ellipse_outline,
    create_loft,
    create_slab,
    merge_meshes,
    smooth_path,
)
from roomwright.catalog.modeling.supports import create_fluted_column
from roomwright.catalog.modeling.upholstery import PaddingStyle, create_flat_padding


class OttomanParameters(FinishedParameters):
    body: PaddingStyle | Literal["drum", "fluted"]
    base: BaseStyle


def build_ottoman(p: OttomanParameters) -> Model:
    builder = ModelBuilder()
    bottom = get_base_height(p.base)
    height = p.height - bottom
    if p.body in ("drum", "fluted"):
        outline = create_ellipse_outline(p.width, p.depth)
        side = create_slab(outline * 0.99, height - 8, 2)
        if p.body == "fluted":
            side = create_fluted_column(p.width, p.depth, height - 8)
        body = merge_meshes([side, create_slab(outline, 10, 4.5).translate(y=height - 10)])
        base = create_base(p.base, p.width * 0.72 + 5, p.depth * 0.72 + 5)
        if p.base == "plinth":
            base = create_slab(outline * 0.95, bottom + 1)
    else:
        top = create_flat_padding(p.body, p.width, p.depth, 13).translate(y=height - 13)
        body = merge_meshes([create_box(p.width - 1, height - 11, p.depth - 1, 2.5), top])
        base = create_base(p.base, p.width, p.depth)
    builder.add(p.primary, body.translate(y=bottom))
    builder.add(p.primary if p.base == "skirt" else p.get_leg_material(p.base), base)
    return builder.build()


BagShape = Literal["round", "pear", "chair", "pumpkin", "knitted"]

# (radius, height, lift of the rear) as fractions, from the underside to the middle of the top.
_BAG_PROFILES: dict[BagShape, tuple[tuple[float, float, float], ...]] = {
    "round": ((0.7, 0, 0), (1, 0.25, 0.05), (0.88, 0.62, 0.2), (0.55, 0.7, 0.25), (0, 0.55, 0)),
    "pear": ((0.7, 0, 0), (1, 0.2, 0), (0.85, 0.42, 0.3), (0.55, 0.42, 0.55), (0, 0.38, 0)),
    "chair": ((0.85, 0, 0), (1, 0.2, 0), (0.95, 0.5, 0.45), (0.62, 0.5, 0.48), (0, 0.42, 0)),
    "pumpkin": ((0.65, 0, 0), (0.97, 0.3, 0), (0.95, 0.72, 0), (0.55, 1, 0), (0, 0.92, 0)),
    "knitted": ((0.7, 0, 0), (0.98, 0.3, 0), (0.98, 0.7, 0), (0.65, 0.98, 0), (0, 1, 0)),
}
# (seam count, seam depth as a fraction of the radius)
_BAG_SEAMS = {"pumpkin": (10, 0.1), "knitted": (20, 0.05)}


class BagParameters(FinishedParameters):
    shape: BagShape


def _create_bag(shape: BagShape) -> Mesh:
    seam_count, seam_depth = _BAG_SEAMS.get(shape, (6, 0.035))
    circle = create_arc(1, 0, 360, seam_count * (4 if shape == "knitted" else 8) + 1)[:-1]
    seams = np.abs(np.sin(np.linspace(0, np.pi * seam_count, len(circle), endpoint=False)))
    plan = circle * (1 - seam_depth * (1 - np.sqrt(seams)))[:, None]
    rearness = ((1 - circle[:, 1]) / 2) ** (1.3 if shape == "chair" else 2.4)
    rings: list[FloatArray] = [
        np.insert(plan * radius, 1, y + lift * rearness, axis=1)
        for radius, y, lift in smooth_path(_BAG_PROFILES[shape], 17)
    ]
    return create_loft(rings)


def build_bag(p: BagParameters) -> Model:
    bag = _create_bag(p.shape)
    builder = ModelBuilder()
    size = np.array((p.width, p.height, p.depth))
    builder.add(p.primary, bag.scale(*(size / np.ptp(bag.bounds, axis=0))))
    return builder.build()


OTTOMAN = Family("ottoman", OttomanParameters, build_ottoman)
BAG = Family("bean-bag", BagParameters, build_bag)

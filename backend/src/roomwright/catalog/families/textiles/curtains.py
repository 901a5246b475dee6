"""Curtains and blinds."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import LINEN, PRIMARY_FABRIC, PRIMARY_WOOD
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import (
    create_ball,
    create_frame,
    repeat_along_x,
    repeat_along_y,
)
from roomwright.catalog.modeling import (
    Mesh,
    Model,
    ModelBuilder,
    create_box,
    create_rod,
    create_sheet,
    pair_x,
)

_TIE_LEVEL = 0.42
_TIE_GATHER = 0.55


class CurtainParameters(BrandedParameters):
    heading: Literal["eyelet", "pencil-pleat", "pelmet"]
    # The share of the pole that the two panels cover.
    coverage: float = 0.5
    is_tied: bool = False


class BlindParameters(BrandedParameters):
    style: Literal["roller", "roman", "venetian", "vertical", "pleated", "shutter"]


def _create_drape(curtain: CurtainParameters, top: float) -> Mesh:
    """Create the right-hand panel."""
    outer_x, span = curtain.width / 2 - 6, (curtain.width / 2 - 6) * curtain.coverage
    fold_count = min(round(span / (13 if curtain.heading == "eyelet" else 8)) + 1, 14)
    across, up = np.meshgrid(np.linspace(0, 1, fold_count * 8 + 1), np.linspace(0, 1, 15))
    gather = np.interp(up, (0, _TIE_LEVEL, 0.55, 0.75, 1), (0.8, 1, 0.55, 0.2, 0))
    spread = span * (1 - _TIE_GATHER * gather * curtain.is_tied)
    fullness = 1 if curtain.heading == "eyelet" else 1 - 0.65 * up**4
    phase = 2 * np.pi * fold_count * across + 0.9 * (1 - up) * np.sin(11 * across)
    z = np.sin(phase) * fullness * (curtain.depth / 2 - 0.6)
    return create_sheet(np.stack([outer_x - spread * across, up * top, z], axis=-1))


def build_curtains(curtain: CurtainParameters) -> Model:
    width, depth, height = curtain.size
    builder, end = ModelBuilder(), width / 2 - 2.5
    pole_y = height - (5 if curtain.heading == "eyelet" else 2.5)
    top = height if curtain.heading == "eyelet" else pole_y - 1.5
    builder.add(PRIMARY_FABRIC, pair_x(_create_drape(curtain, top)))
    if curtain.heading == "pelmet":
        builder.add(PRIMARY_FABRIC, create_box(width, 20, depth, 1).translate(y=height - 20))
    else:
        builder.add(curtain.metal, create_rod((-end, pole_y, 0), (end, pole_y, 0), 1.3))
        builder.add(curtain.metal, pair_x(create_ball(5).translate(end, pole_y)))
    if curtain.is_tied:
        span = (width / 2 - 6) * curtain.coverage * (1 - _TIE_GATHER)
        tie = create_box(span + 3, 5, depth, 2.4).translate(width / 2 - 6 - span / 2, top * 0.41)
        builder.add(LINEN, pair_x(tie))
    return builder.build()


def build_blind(blind: BlindParameters) -> Model:
    width, depth, height = blind.size
    builder, drop = ModelBuilder(), height - 4
    material = PRIMARY_WOOD if blind.style in ("venetian", "shutter") else PRIMARY_FABRIC
    builder.add(material, create_box(width, 6, depth, 1.5).translate(y=height - 6))
    match blind.style:
        case "roller":
            builder.add(material, create_box(width - 3, drop, 0.3, 0))
            builder.add(blind.metal, create_rod((1 - width / 2, 1, 0), (width / 2 - 1, 1, 0), 1))
        case "roman":
            builder.add(material, create_box(width - 1, drop - 20, 1).translate(y=22, z=2))
            fold = create_box(width - 1, 14, 2.4, 1.1).rotate_x(12)
            builder.add(material, *(fold.translate(0, 7 * step, step - 2.5) for step in range(4)))
        case "venetian":
            slat = create_box(width - 2, 0.3, 5, 0).rotate_x(8)
            builder.add(material, repeat_along_y(slat, drop, int(drop / 5.5)).translate(y=drop / 2))
            builder.add(LINEN, pair_x(create_box(3, drop, 5.2, 0).translate(x=width * 0.32)))
        case "vertical":
            vane = create_box(8.9, drop, 0.2, 0).rotate_y(42)
            builder.add(material, repeat_along_x(vane, width, round(width / 11)))
        case "pleated":
            pleat = create_box(width - 2, 2.8, 2.8, 0).translate(y=-1.4).rotate_x(45)
            builder.add(
                material, repeat_along_y(pleat, drop, int(drop / 3.6)).translate(y=drop / 2)
            )
        case "shutter":
            leaf_count = max(round(width / 45), 2)
            frame = create_frame(width / leaf_count - 0.4, drop, 3, 5).translate(z=-1.5)
            louvre = create_box(width - 4, 0.9, 6, 0).rotate_x(25)
            louvres = repeat_along_y(louvre, drop - 10, int(drop / 7))
            leaves = repeat_along_x(frame.scale(z=1.7), width, leaf_count)
            builder.add(material, leaves.translate(y=drop / 2), louvres.translate(y=drop / 2))
    return builder.build()


CURTAINS = Family("curtains", CurtainParameters, build_curtains)
BLIND = Family("blind", BlindParameters, build_blind)

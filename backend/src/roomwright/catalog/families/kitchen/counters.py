"""Cabinets under a worktop: kitchen runs, islands and bathroom vanities."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family, Size
from roomwright.catalog.families.fittings.cases import CaseParameters, add_case
from roomwright.catalog.families.fittings.finishes import (
    CHROME,
    GRAPHITE,
    MARBLE,
    PORCELAIN,
    SLATE,
    STEEL,
)
from roomwright.catalog.families.fittings.ovens import GAS_HOB_HEIGHT, INDUCTION_HOB_HEIGHT, add_hob
from roomwright.catalog.families.fittings.shapes import create_bowl, repeat_along_x
from roomwright.catalog.families.fittings.taps import create_mixer_tap, create_swan_tap
from roomwright.catalog.modeling import (
    FloatArray,
    Material,
    Model,
    ModelBuilder,
    create_box,
    create_cylinder,
    create_ellipse_outline,
    create_rectangle_outline,
    create_slab,
    get_cell_centers,
    pair_x,
)

Fixture = Literal["none", "sink", "drainer", "butler", "induction", "gas", "basin", "vessel"]
# How far each fixture rises above the worktop.
_FIXTURE_HEIGHTS: dict[Fixture, float] = {
    "none": 0, "sink": 28, "drainer": 28, "butler": 28, "induction": INDUCTION_HOB_HEIGHT,
    "gas": GAS_HOB_HEIGHT, "basin": 15, "vessel": 26,
}  # fmt: skip
_WORKTOP_THICKNESS = 3
_APRON_HEIGHT = 22


class CounterParameters(CaseParameters):
    fixture: Fixture = "none"
    bowl_count: int = 1
    # The worktop's projection behind the cabinet, for stools.
    overhang: float = 0
    has_waterfall_ends: bool = False


def _get_worktop_material(counter: CounterParameters) -> Material:
    if counter.fixture == "basin":
        return MARBLE if counter.brand in ("luxe", "heritage") else PORCELAIN
    if counter.brand in ("nordic", "coastal", "zen") and counter.finish == "paint":
        return counter.wood
    return SLATE if counter.brand == "loft" else MARBLE


def _add_sinks(builder: ModelBuilder, counter: CounterParameters, top: float) -> list[FloatArray]:
    """Add the sinks and their tap, and return the outlines to cut from the worktop."""
    has_drainer = counter.fixture == "drainer"
    span = min(counter.width - 10, 84 if has_drainer or counter.bowl_count > 1 else 66)
    count, z = 2 if has_drainer else counter.bowl_count, counter.overhang / 2 + 1
    width, centers = span / count - 2, get_cell_centers(span, count)
    builder.add(counter.metal, create_swan_tap(28, 17).translate(y=top, z=z - 24))
    material, depth, height, rim = STEEL, 38.0, 17.0, 0.4
    if counter.fixture == "butler":
        material, depth, height, rim = PORCELAIN, 48, _APRON_HEIGHT + 4, 1
        z = counter.depth / 2 - depth / 2 + 1
    if has_drainer:
        rib = create_box(26, 0.9, 1.6).translate(y=0.2).rotate_y(90)
        ribs = repeat_along_x(rib, 30, 7).rotate_y(90)
        position = (centers.pop(), top, z)
        builder.add(STEEL, create_box(width + 3, 0.5, depth).translate(*position))
        builder.add(STEEL, ribs.translate(*position))
    for x in centers:
        bowl = create_bowl(width, height, depth, 14, 2, 0.5)
        builder.add(material, bowl.translate(x, top + rim - height, z))
        builder.add(GRAPHITE, create_cylinder(3.5, 3.4).translate(x, top + rim - height, z))
    hole = create_ellipse_outline(width - 3, depth - 3.4, 48, 14)
    return [hole + np.array((x, z)) for x in centers]


def _add_basins(builder: ModelBuilder, counter: CounterParameters, top: float) -> list[FloatArray]:
    """Add the basins and their taps, and return the outlines to cut from the worktop."""
    width = min(counter.width / counter.bowl_count - 12, 48)
    depth = min(counter.depth - 16, 33)
    exponent = 5 if counter.brand in ("studio", "loft", "nordic") else 2.2
    holes = []
    for x in get_cell_centers(counter.width, counter.bowl_count):
        tap = create_mixer_tap(_FIXTURE_HEIGHTS[counter.fixture])
        builder.add(counter.metal, tap.translate(x, top, -depth / 2 - 2))
        bottom = top if counter.fixture == "vessel" else top - 12.6
        bowl = create_bowl(width, 13, depth, exponent, 1.4, 4.5)
        builder.add(PORCELAIN, bowl.translate(x, bottom, 3))
        builder.add(CHROME, create_cylinder(2.2, 2.8, segments=12).translate(x, bottom, 3))
        if counter.fixture == "basin":
            holes.append(
                create_ellipse_outline(width - 2, depth - 2, 48, exponent) + np.array((x, 3))
            )
    return holes


def build_counter(counter: CounterParameters) -> Model:
    width, depth, height = counter.size
    top = height - _FIXTURE_HEIGHTS[counter.fixture]
    underside = top - _WORKTOP_THICKNESS
    builder, case_builder = ModelBuilder(), ModelBuilder()
    apron = _APRON_HEIGHT if counter.fixture == "butler" else 0
    case_width = width - 2 * _WORKTOP_THICKNESS * counter.has_waterfall_ends
    case_size = Size(case_width, depth - counter.overhang, underside - apron)
    add_case(case_builder, counter, case_size, has_top=False)
    builder.add_model(case_builder.build(), z=counter.overhang / 2)
    if apron:
        cheek = create_box(6, apron, depth - 3).translate(width / 2 - 3, underside - apron, -1.5)
        builder.add(counter.material, pair_x(cheek))

    holes = []
    match counter.fixture:
        case "sink" | "drainer" | "butler":
            holes = _add_sinks(builder, counter, top)
        case "basin" | "vessel":
            holes = _add_basins(builder, counter, top)
        case "induction" | "gas":
            add_hob(builder, min(width - 4, 76), top, is_gas=counter.fixture == "gas")
    material = _get_worktop_material(counter)
    worktop = create_slab(create_rectangle_outline(width, depth), _WORKTOP_THICKNESS, 0.15, holes)
    builder.add(material, worktop.translate(y=underside))
    if counter.has_waterfall_ends:
        end = create_box(_WORKTOP_THICKNESS, underside, depth, 0.15)
        builder.add(material, pair_x(end.translate(x=(width - _WORKTOP_THICKNESS) / 2)))
    return builder.build()


COUNTER = Family("counter", CounterParameters, build_counter)

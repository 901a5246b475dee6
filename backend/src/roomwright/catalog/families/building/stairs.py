"""Staircases that start at the front. Their height includes the handrail."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import GLASS, PRIMARY_WOOD, WHITE_PAINT
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_arc,
    create_beam,
    create_box,
    create_cylinder,
    create_panel,
    create_rod,
    create_slab,
    create_tube,
    pair_x,
)

_RAIL_HEIGHT = 90
_RISER_COUNT = 14
_TREAD_THICKNESS = 4
_FLIGHT_WIDTH = 90
Parts = list[tuple[Material, Mesh]]


class StairParameters(BrandedParameters):
    plan: Literal["straight", "quarter-turn", "half-turn", "spiral"]
    structure: Literal["closed", "open-riser", "floating"] = "closed"
    balustrade: Literal["spindle", "glass", "cable"] = "spindle"
    turn: Literal["left", "right"] = "right"

    @property
    def rise(self) -> float:
        return (self.height - _RAIL_HEIGHT) / _RISER_COUNT


def _create_balustrade(stair: StairParameters, step_count: int, going: float) -> Parts:
    start = np.array((0, stair.rise, -going / 2))
    end = np.array((0, stair.rise * step_count, going / 2 - going * step_count))
    up = np.array((0, _RAIL_HEIGHT - 3, 0))
    frame = WHITE_PAINT if stair.structure == "closed" else stair.metal
    post = create_box(5, _RAIL_HEIGHT, 5)
    parts = [(PRIMARY_WOOD, create_beam(start + up, end + up, 5.4, 4.5))]
    parts += [(frame, post.translate(*point)) for point in (start, end)]
    match stair.balustrade:
        case "spindle":
            spindle = create_box(2.2, _RAIL_HEIGHT + 6, 2.2, 0).translate(y=-10)
            points = np.linspace(start, end, 2 * step_count - 1)[1:-1]
            parts += [(frame, spindle.translate(*point)) for point in points]
        case "cable":
            levels = np.linspace(0.15, 0.85, 6)
            parts += [(frame, create_rod(start + up * t, end + up * t, 0.5)) for t in levels]
        case "glass":
            corners = np.array([start, end, end + up, start + up])
            parts.append((GLASS, create_panel(corners[:, :0:-1], 1, 0).rotate_y(-90)))
    return parts


def _create_flight(stair: StairParameters, width: float, step_count: int, going: float) -> Parts:
    """Create a flight that climbs from the origin toward -z."""
    parts: Parts = []
    for step in range(1, step_count + 1):
        top, z = step * stair.rise, going / 2 - step * going
        tread = create_box(width, _TREAD_THICKNESS, going, 0.9)
        parts.append((PRIMARY_WOOD, tread.translate(0, top - _TREAD_THICKNESS, z)))
        if stair.structure == "closed":
            riser = create_box(width - 3, stair.rise, going, 0)
            parts.append(
                (WHITE_PAINT, riser.translate(0, top - stair.rise - 1, z - 2).scale(z=0.995))
            )
    top, run = step_count * stair.rise - _TREAD_THICKNESS, step_count * going
    outline = [
        (-5, 0),
        (-5, stair.rise - 4),
        (going - run, top),
        (-run, top),
        (-run, top - 20),
        (-going - 8, 0),
    ]
    stringer = create_panel(outline, 12 if stair.structure == "floating" else 4).rotate_y(-90)
    if stair.structure == "floating":
        parts.append((stair.metal, stringer))
    else:
        material = WHITE_PAINT if stair.structure == "closed" else stair.metal
        parts.append((material, pair_x(stringer.translate(x=width / 2 - 3))))
    for material, mesh in _create_balustrade(stair, step_count, going):
        parts.append((material, pair_x(mesh.translate(x=width / 2 - 2.8))))
    return parts


def _create_turning_stair(stair: StairParameters) -> Parts:
    width, depth, _ = stair.size
    run, is_half_turn = depth - _FLIGHT_WIDTH, stair.plan == "half-turn"
    second_run = run if is_half_turn else width - _FLIGHT_WIDTH
    first_count = int((_RISER_COUNT - 1) * run / (run + second_run))
    second_count = _RISER_COUNT - 1 - first_count
    landing_y, landing_z = stair.rise * (first_count + 1), -run - _FLIGHT_WIDTH / 2
    parts = _create_flight(stair, _FLIGHT_WIDTH, first_count, run / first_count)
    for material, mesh in _create_flight(
        stair, _FLIGHT_WIDTH, second_count, second_run / second_count
    ):
        if is_half_turn:
            placed = mesh.rotate_y(180).translate(width - _FLIGHT_WIDTH, landing_y, -run)
        else:
            placed = mesh.rotate_y(-90).translate(_FLIGHT_WIDTH / 2, landing_y, landing_z)
        parts.append((material, placed))
    landing_width = width if is_half_turn else _FLIGHT_WIDTH
    landing = create_box(landing_width, 9, _FLIGHT_WIDTH, 0.9)
    center_x = (landing_width - _FLIGHT_WIDTH) / 2
    parts.append((PRIMARY_WOOD, landing.translate(center_x, landing_y - 9, landing_z)))
    frame = WHITE_PAINT if stair.structure == "closed" else stair.metal
    for z in (-depth + 3, -run - 3):
        post = pair_x(create_box(6, landing_y - 9, 6).translate(x=landing_width / 2 - 4))
        parts.append((frame, post.translate(center_x, 0, z)))
    return parts


def _create_spiral_stair(stair: StairParameters) -> Parts:
    radius, step_degrees = stair.width / 2 - 1, 27
    tread = create_slab([(0, -5), *create_arc(radius, -15, 15, 6), (0, 5)], _TREAD_THICKNESS, 0.8)
    spindle = create_cylinder(1, _RAIL_HEIGHT, segments=8).translate(x=radius - 2)
    parts = [(stair.metal, create_cylinder(6, stair.height))]
    for step in range(1, _RISER_COUNT + 1):
        angle, y = step_degrees * (step - 1) - 90, step * stair.rise - _TREAD_THICKNESS
        parts.append((PRIMARY_WOOD, tread.rotate_y(angle).translate(y=y)))
        parts.append((stair.metal, spindle.rotate_y(angle).translate(y=y + 2)))
    helix = create_arc(radius - 2, 90, 90 - step_degrees * (_RISER_COUNT - 1), 53)
    heights = np.linspace(stair.rise + _RAIL_HEIGHT - 2, stair.height - 2, len(helix))
    return [*parts, (stair.metal, create_tube(np.insert(helix, 1, heights, axis=1), 2))]


def build_stair(stair: StairParameters) -> Model:
    builder = ModelBuilder()
    if stair.plan == "straight":
        parts = _create_flight(stair, stair.width, _RISER_COUNT, stair.depth / _RISER_COUNT)
    elif stair.plan == "spiral":
        parts = _create_spiral_stair(stair)
    else:
        parts = _create_turning_stair(stair)
    for material, mesh in parts:
        builder.add(material, mesh if stair.turn == "right" else mesh.mirror_x())
    return builder.build()


STAIR = Family("stair", StairParameters, build_stair)

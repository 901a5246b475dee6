"""Lounge seating with an exposed frame and loose cushions, for indoors and outdoors."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import CANE, FinishedParameters
from roomwright.catalog.families.seating.chair_backs import create_cane_webbing
from roomwright.catalog.families.seating.sofa_parts import SEAM
from roomwright.catalog.modeling import (
    Mesh,
    Model,
    ModelBuilder,
    create_beam,
    create_box,
    create_cushion,
    create_rectangle_outline,
    create_rod,
    create_sweep,
    get_cell_centers,
    merge_meshes,
    pair_x,
    pair_z,
    round_corners,
)
from roomwright.catalog.modeling.supports import create_rockers
from roomwright.catalog.modeling.upholstery import PaddingStyle, create_padding

_ARM_HEIGHT = 58
_DECK_HEIGHT = 29


class FrameSeatParameters(FinishedParameters):
    side: Literal["open", "angled", "loop", "cross", "spindle", "slatted", "cane", "woven"]
    frame: Literal["timber", "steel"]
    back: PaddingStyle
    has_rockers: bool = False
    seat_count: int


def _create_side(p: FrameSeatParameters, bar: float, depth: float) -> Mesh:
    """Create one side frame in the plane x = 0."""
    end, top, floor = depth / 2 - bar / 2, _ARM_HEIGHT, 6 if p.has_rockers else 0
    if p.side == "loop":
        low = floor + 1.2 - 3 * p.has_rockers
        corners = [(0, low, end), (0, top, end), (0, top - 3, -end), (0, low, -end)]
        section = create_rectangle_outline(bar + 1.5, bar * 0.55, 0.5)
        return create_sweep(round_corners(corners, 13, closed=True), section, closed=True)
    rest = create_box(bar + 2, bar * 0.6, depth, 0.95).translate(y=top - 1)
    if p.side == "angled":
        front = create_beam((0, top, end - 12), (0, floor, end), bar, bar * 1.3, 0.6)
        rear = create_beam((0, top, -end * 0.25), (0, floor, -end), bar, bar * 1.3, 0.6)
        return merge_meshes([rest.scale(z=0.86).translate(z=-1), front, rear])
    if p.side == "cross":
        return merge_meshes([rest, pair_z(create_beam((0, floor, end), (0, top, -end), bar, bar))])
    members = [rest, pair_z(create_box(bar, top - floor, bar, 0.8).translate(y=floor, z=end))]
    if p.side == "spindle":
        spindle = create_rod((0, _DECK_HEIGHT - 3, 0), (0, top, 0), 0.8, segments=8)
        members += [spindle.translate(z=z) for z in get_cell_centers(depth - 12, 7)]
    if p.side == "slatted":
        members += [create_box(1.8, 6, depth - 2).translate(y=y) for y in (31, 39.5, 48)]
    return merge_meshes(members)


def _create_woven_panel(length: float, bottom: float, top: float) -> Mesh:
    count = round((top - bottom) / 3.4)
    strand = create_box(length, (top - bottom) / count + 0.2, 6, 0.95)
    return merge_meshes(
        strand.translate(y=bottom + (top - bottom) * row / count) for row in range(count)
    )


def build_frame_seat(p: FrameSeatParameters) -> Model:
    builder = ModelBuilder()
    frame, bar = (p.metal, 2.6) if p.frame == "steel" else (p.wood, 4.4)
    depth = p.depth - (16 if p.has_rockers else 0)
    x, inner_width = p.width / 2 - bar / 2 - 1, p.width - 2 * bar - 3
    deck = create_box(2 * x, bar + 1, depth - 6).translate(y=_DECK_HEIGHT - bar - 1)
    builder.add(frame, pair_x(_create_side(p, bar, depth).translate(x)), deck)
    back_height = p.height - _DECK_HEIGHT - 12
    count = round(inner_width / 11)
    slat = create_box(bar * 0.8, back_height, 1.6)
    back = [slat.translate(slat_x) for slat_x in get_cell_centers(inner_width - 2, count)]
    back.append(create_box(inner_width - 6, bar, 2.6, 0.9).translate(y=back_height - 1))
    lean = min(14, 700 / back_height)
    builder.add(frame, merge_meshes(back).rotate_x(-lean).translate(0, 27, 14 - depth / 2))
    if p.side == "cane":
        webbing = create_cane_webbing(depth - 6, _ARM_HEIGHT - _DECK_HEIGHT).rotate_y(90)
        builder.add(CANE, pair_x(webbing.translate(x, _DECK_HEIGHT)))
    if p.side == "woven":
        side = _create_woven_panel(depth - 1, 7, _ARM_HEIGHT - 1).rotate_y(90).translate(x - 0.6)
        apron = _create_woven_panel(2 * x, 7, _DECK_HEIGHT).translate(z=depth / 2 - 4)
        builder.add(CANE, pair_x(side), pair_z(apron))
    seat_width = inner_width / p.seat_count - SEAM
    seat = create_cushion(seat_width, 15, depth - 16, 4.5, 2).translate(0, _DECK_HEIGHT - 1, 7)
    padding = create_padding(p.back, seat_width, p.height - 41, 15).rotate_x(-lean)
    padding = padding.translate(y=p.height - padding.bounds[1, 1], z=19.5 - depth / 2)
    for seat_x in get_cell_centers(inner_width, p.seat_count):
        builder.add(p.primary, seat.translate(seat_x), padding.translate(seat_x))
    if p.has_rockers:
        builder.add(frame, create_rockers(2 * x + 3, p.depth))
    return builder.build()


FRAME_SEAT = Family("frame-seat", FrameSeatParameters, build_frame_seat)

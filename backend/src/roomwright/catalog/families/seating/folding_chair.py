"""Chairs on a scissor frame."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import FinishedParameters
from roomwright.catalog.modeling import (
    Mesh,
    Model,
    ModelBuilder,
    create_beam,
    create_box,
    create_rod,
    get_cell_centers,
    merge_meshes,
    pair_x,
    place_between,
)


class FoldingChairParameters(FinishedParameters):
    frame: Literal["timber", "steel"]
    seat: Literal["slatted", "panel", "padded"]
    has_arms: bool = False
    seat_height: float = 45


def _create_surface(style: str, width: float, length: float) -> Mesh:
    """Create an upright seat or back that stands on y = 0."""
    if style != "slatted":
        return create_box(width, length, 4.5 if style == "padded" else 2, 2.2)
    count = round(length / 6.5)
    slat = create_box(width, length / count - 1.2, 1.5)
    return merge_meshes(
        slat.translate(y=y + length / 2 - length / count / 2 + 0.6)
        for y in get_cell_centers(length, count)
    )


def build_folding_chair(p: FoldingChairParameters) -> Model:
    builder = ModelBuilder()
    frame = p.metal if p.frame == "steel" else p.wood
    x, end, y = p.width / 2 - 1.4, p.depth / 2 - 1.4, p.seat_height - 2

    def create_bar(start: tuple[float, float, float], stop: tuple[float, float, float]) -> Mesh:
        if p.frame == "steel":
            return create_rod(start, stop, 1.1)
        return create_beam(start, stop, 2.2, 3.6)

    members = [
        create_bar((x, 0.6, end), (x, p.height - 0.6, -end)),
        create_bar((x - 2.3, 0.6, -end), (x - 2.3, y - 1, end - 6)),
        create_bar((x - 2.3, y - 2, -end * 0.5), (x - 2.3, y - 2, end - 3)),
        create_rod((0, 8, end * (1 - 16 / p.height)), (x, 8, end * (1 - 16 / p.height)), 0.9),
        create_rod((0, 5, 4.5 - end), (x - 2.3, 5, 4.5 - end), 0.9),
    ]
    if p.has_arms:
        arm_y = y + 21
        rear = end * (1 - 2 * arm_y / p.height)
        members.append(create_beam((x - 1, arm_y, rear), (x - 1, arm_y, end - 3), 4, 2))
        members.append(create_bar((x - 2, y - 2, end - 9), (x - 1, arm_y, end - 7)))
    builder.add(frame, pair_x(merge_meshes(members)))
    seat = _create_surface(p.seat, 2 * x - 2.4, end * 1.55).rotate_x(90)
    back = _create_surface(p.seat, 2 * x, 19)
    builder.add(
        p.primary,
        seat.translate(y=y, z=-end * 0.55),
        place_between(back, (0, p.height - 1, 1.5 - end), (0, 0, end + 1.5)),
    )
    return builder.build()


FOLDING_CHAIR = Family("folding-chair", FoldingChairParameters, build_folding_chair)

"""Framed chairs with a back: dining chairs, bar chairs, benches, rockers and children's chairs."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import CANE, CREAM_FABRIC, FinishedParameters
from roomwright.catalog.families.seating.chair_backs import (
    SELF_SUPPORTING_BACKS,
    BackStyle,
    create_back_frame,
    create_cane_webbing,
    create_rail,
)
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_beam,
    create_box,
    create_cushion,
    create_ellipsoid,
    create_leg,
    create_rectangle_outline,
    create_rod,
    create_slab,
    create_tube,
    get_cell_centers,
    merge_meshes,
    pair_x,
    pair_z,
)
from roomwright.catalog.modeling.supports import create_rockers

_BACK_ANGLE_DEGREES = 10
_ROCKER_OVERHANG = 14
_FOOTREST_SEAT_HEIGHT = 55


class ChairParameters(FinishedParameters):
    back: BackStyle
    frame: Literal["round", "square", "turned", "tube", "cantilever"]
    seat: Literal["solid", "padded", "woven", "slatted"]
    has_arms: bool = False
    has_rockers: bool = False
    seat_height: float = 46


def _create_member(p: ChairParameters, start: tuple[float, ...], end: tuple[float, ...]) -> Mesh:
    """Create a leg or a post that thins from `start` to `end`."""
    if p.frame in ("tube", "cantilever"):
        return create_rod(start, end, 1.15)
    if p.frame == "round":
        return create_rod(start, end, 1.85, 1.25)
    return create_beam(start, end, 3.7, 3.7, 0.75)


def _get_overhang(p: ChairParameters) -> float:
    """Return how far the leaning back reaches behind the seat."""
    return max((p.height - p.seat_height) * 0.18 + 1.5, 4)


def _create_underframe(p: ChairParameters, x: float, front: float, rear: float) -> Mesh:
    top, floor = p.seat_height - 3, 4.5 if p.has_rockers else 0.2
    rake = min(_get_overhang(p), 7.5)
    if p.frame == "cantilever":
        side = [(x, top, rear), (x, top, front), (x, 1.2, front), (x, 1.2, rear - rake)]
        path = [*side, *((-x, y, z) for _, y, z in reversed(side))]
        return create_tube(path, 1.2, bend_radius=6)
    inset = 3 if p.frame in ("round", "tube") else 0
    front_leg = _create_member(p, (x - inset, top, front - inset), (x, floor, front))
    if p.frame == "turned":
        front_leg = create_leg("turned", top - floor, 4.6).translate(x, floor, front)
    rear_leg = _create_member(p, (x - 1, top + 1, rear), (x, floor, rear - rake))
    y = top * 0.42
    stretcher = create_rod(
        (x - inset / 2, y, front - inset / 2), (x - 0.5, y, rear - rake * 0.58), 0.85
    )
    members = [pair_x(merge_meshes([front_leg, rear_leg]))]
    if p.frame != "square" or p.seat_height > _FOOTREST_SEAT_HEIGHT:
        members += [pair_x(stretcher), create_rod((1 - x, y, 0), (x - 1, y, 0), 0.85)]
    if not inset:
        apron = create_box(2 * x + 1, 5, front - rear + 1).translate(0, top - 5, (front + rear) / 2)
        members.append(apron)
    return merge_meshes(members)


def _add_seat(
    builder: ModelBuilder, p: ChairParameters, frame: Material, width: float, depth: float
) -> None:
    y = p.seat_height - 3
    if p.seat == "slatted":
        count = round(depth / 7)
        slat = create_box(width, 2, depth / count - 0.9, 0.6)
        builder.add(frame, *(slat.translate(y=y + 1, z=z) for z in get_cell_centers(depth, count)))
        builder.add(frame, pair_x(create_box(3, 3, depth - 2).translate(width / 2 - 4, y - 2)))
        return
    radius = 2.5 if p.frame in ("square", "turned") else 9
    board = create_slab(create_rectangle_outline(width, depth, radius), 2.8, 1).translate(y=y)
    builder.add(p.wood if p.frame == "cantilever" else frame, board)
    if p.seat == "padded":
        thickness = 9 if p.back == "full" else 6
        cushion = create_cushion(width - 0.5, thickness, depth - 0.5, 3, 1.2).translate(y=y + 0.5)
        builder.add(p.primary if p.is_upholstered else CREAM_FABRIC, cushion)
    if p.seat == "woven":
        count = round(depth / 3)
        cord = create_box(width - 7, 1, (depth - 8) / count, 0.45).translate(y=y + 2.4)
        builder.add(CANE, *(cord.translate(z=z) for z in get_cell_centers(depth - 8, count)))


def _create_back_filling(p: ChairParameters, width: float, height: float) -> Mesh | None:
    match p.back:
        case "cane":
            return create_cane_webbing(width, height * 0.7 - 2).translate(y=height * 0.3)
        case "padded":
            return create_rail(width + 5, height * 0.72, height * 0.56, 5).translate(z=2.2)
        case "oval":
            return create_ellipsoid(width - 2, height - 10, 6, 24).translate(y=9)
        case "full":
            return create_cushion(width + 5, height + 3, 7.5, 3, 1).translate(y=-3)
    return None


def build_chair(p: ChairParameters) -> Model:
    builder = ModelBuilder()
    frame = p.metal if p.frame in ("tube", "cantilever") else p.wood
    if p.finish in ("acrylic", "plastic"):
        frame = p.primary
    back_height = p.height - p.seat_height
    overhang = _get_overhang(p)
    depth = p.depth - overhang - (2 * _ROCKER_OVERHANG if p.has_rockers else 0)
    x, front, rear = p.width / 2 - 2.4, depth / 2 - 2.5, 2 - depth / 2
    builder.add(frame, _create_underframe(p, x, front, rear))
    _add_seat(builder, p, frame, p.width - 1, depth)

    def lean(mesh: Mesh) -> Mesh:
        return mesh.rotate_x(-_BACK_ANGLE_DEGREES).translate(y=p.seat_height - 0.5, z=rear)

    back_width = 2 * x - 2
    members = create_back_frame(p.back, back_width, back_height)
    if p.back not in SELF_SUPPORTING_BACKS:
        post_height = back_height * (0.55 if p.back == "oval" else 0.98)
        members.append(pair_x(_create_member(p, (x - 1, -2, 0), (x - 1, post_height, 0))))
    builder.add(frame, *map(lean, members))
    if filling := _create_back_filling(p, back_width, back_height):
        padding = p.primary if p.is_upholstered else CREAM_FABRIC
        builder.add(CANE if p.back == "cane" else padding, lean(filling))
    if p.seat_height > _FOOTREST_SEAT_HEIGHT:
        y = p.seat_height - 43
        builder.add(frame, create_rod((1 - x, y, front - 0.6), (x - 1, y, front - 0.6), 1.1))
    if p.has_arms:
        y = p.seat_height + min(21, back_height * 0.55)
        rest = create_beam((x - 1, y, rear - 4), (x, y, front), 4, 2.2)
        post = _create_member(p, (x - 0.5, p.seat_height - 2, front - 5), (x, y, front - 3))
        builder.add(frame, pair_x(merge_meshes([rest, post])))
    if p.has_rockers:
        tie = create_rod((-x, 4, depth / 2 - 2), (x, 4, depth / 2 - 2), 0.9)
        runners = merge_meshes([create_rockers(p.width - 1.8, p.depth), pair_z(tie)])
        builder.add(frame, runners.translate(z=-overhang / 2))
    return builder.build()


CHAIR = Family("chair", ChairParameters, build_chair)

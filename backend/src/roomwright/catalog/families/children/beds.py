"""Children's beds and cots. Each lies along the wall: its length is the product's width."""

from typing import Literal

from roomwright.catalog.families.beds.bedding import create_bedding
from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import WHITE_LINEN, FinishedParameters
from roomwright.catalog.modeling import (
    Mesh,
    Model,
    ModelBuilder,
    create_beam,
    create_box,
    create_front,
    create_handle,
    create_rod,
    get_cell_centers,
    get_metal,
    get_wood,
    merge_meshes,
    pair_x,
    pair_z,
)
from roomwright.catalog.taxonomy import BRANDS

GuardStyle = Literal["rails", "slats", "spindles", "solid"]
_POST = 5
_LADDER_WIDTH = 42


def _create_guard(style: GuardStyle, length: float, height: float) -> Mesh:
    rail = create_box(length, 4.5, 2.6, 0.9)
    if style == "rails":
        infill = [rail.translate(y=height / 2 - 3)]
    elif style == "solid":
        infill = [create_box(length, height - 2, 1.4)]
    else:
        bar = create_box(3.6, height - 2, 1.2, 0.3)
        if style == "spindles":
            bar = create_rod((0, 0, 0), (0, height - 2, 0), 0.9, segments=6)
        infill = [bar.translate(x) for x in get_cell_centers(length, round(length / 8.5))]
    return merge_meshes([rail.translate(y=height - 4.5), *infill])


class KidsBedParameters(FinishedParameters):
    kind: Literal["low", "house", "tent", "bunk", "house-bunk", "loft", "desk-loft", "cot"]
    guard: GuardStyle
    has_drawers: bool = False


def _add_berth(
    builder: ModelBuilder, p: KidsBedParameters, y: float, guard_height: float, front_length: float
) -> None:
    """Add a platform at `y` with guards; the front guard starts at the head end."""
    length, depth = p.width - _POST, p.depth - _POST
    end = _create_guard(p.guard, depth, guard_height).rotate_y(90).translate(length / 2, y)
    builder.add(
        p.primary,
        create_box(length + 2, 11, depth + 2, 0.8).translate(y=y - 10),
        pair_x(end),
        _create_guard(p.guard, length, guard_height).translate(y=y, z=-depth / 2),
    )
    if front_length:
        front = _create_guard(p.guard, front_length, guard_height)
        stile = create_box(4, guard_height, 3, 0.9).translate(front_length / 2)
        guard = merge_meshes([front, stile])
        builder.add(p.primary, guard.translate((front_length - length) / 2, y, depth / 2))
    if p.kind == "cot":
        builder.add(WHITE_LINEN, create_box(length - 4, 10, depth - 4, 3).translate(y=y))
        return
    for part in create_bedding(p.brand, depth - 9, length - 8, 14).parts:
        builder.add(part.material, part.mesh.rotate_y(90).translate(y=y - 2))


def _create_ladder(p: KidsBedParameters, top: float) -> Mesh:
    stile = create_box(3, top + 28, 4, 0.8).translate(_LADDER_WIDTH / 2)
    rung = create_box(_LADDER_WIDTH, 3, 4, 0.9)
    rungs = [rung.translate(y=y + top / 2 + 6) for y in get_cell_centers(top, round(top / 27))]
    ladder = merge_meshes([pair_x(stile), *rungs])
    return ladder.translate(p.width / 2 - _POST - 2 - _LADDER_WIDTH / 2, z=p.depth / 2 - 0.5)


def _create_roof(p: KidsBedParameters, eave_height: float) -> Mesh:
    x, z = (p.width - _POST) / 2, (p.depth - _POST) / 2
    rafter = create_beam((x, eave_height - 1.5, z), (x, p.height - 2, 0), _POST, 4)
    beam = create_box(2 * x, 4, 4, 0.8)
    members = [pair_z(pair_x(rafter)), beam.translate(y=p.height - 5)]
    if p.kind != "tent":
        members.append(pair_z(beam.translate(y=eave_height - 4, z=z)))
    return merge_meshes(members)


def _add_drawers(builder: ModelBuilder, p: KidsBedParameters) -> None:
    brand, length = BRANDS[p.brand], p.width - 2 * _POST
    builder.add(p.primary, create_box(length, 16, p.depth - 10).translate(y=3))
    for x in get_cell_centers(length, 2):
        front = create_front(brand.front, length / 2 - 1, 16.5)
        builder.add(p.primary, front.translate(x, 11, p.depth / 2 - 5))
        handle = create_handle(brand.handle).translate(x, 12, p.depth / 2 - 3.4)
        builder.add(get_metal(p.brand), handle)


def build_kids_bed(p: KidsBedParameters) -> Model:
    builder = ModelBuilder()
    length = p.width - _POST
    roof_rise = {"house": p.depth / 2, "house-bunk": p.depth / 2, "tent": p.height - 32}
    post_height = p.height - roof_rise.get(p.kind, 0)
    post = create_box(_POST, post_height, _POST, 1.2).translate(length / 2, z=(p.depth - _POST) / 2)
    builder.add(p.primary, pair_z(pair_x(post)))
    if p.kind in roof_rise:
        builder.add(p.primary, _create_roof(p, post_height))
    if p.kind == "cot":
        _add_berth(builder, p, 30, p.height - 32, length)
    elif p.kind not in ("loft", "desk-loft"):
        is_bunk = p.kind in ("bunk", "house-bunk")
        _add_berth(builder, p, 30, 24 if p.kind == "tent" else 31, 0 if is_bunk else length * 0.5)
    if p.kind in ("bunk", "house-bunk", "loft", "desk-loft"):
        y = post_height - 36
        _add_berth(builder, p, y, 34, length - _LADDER_WIDTH - 6)
        builder.add(p.primary, _create_ladder(p, y))
    if p.kind in ("loft", "desk-loft"):
        builder.add(p.primary, create_box(length, 9, 2.4).translate(y=40, z=(_POST - p.depth) / 2))
        builder.add(p.primary, pair_x(create_box(2.4, 9, p.depth - 4).translate(length / 2, 62)))
    if p.kind == "desk-loft":
        builder.add(
            get_wood(p.brand), create_box(length, 3, 58).translate(y=71, z=31 - p.depth / 2)
        )
    if p.has_drawers:
        _add_drawers(builder, p)
    return builder.build()


KIDS_BED = Family("kids-bed", KidsBedParameters, build_kids_bed)

"""Fully upholstered seating: armchairs, sofas, sectionals, sofa beds and chaises."""

from dataclasses import dataclass
from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import WHITE_LINEN, FinishedParameters
from roomwright.catalog.families.seating.sofa_parts import (
    ARM_WIDTHS,
    BACK_THICKNESS,
    DECK_HEIGHT,
    SEAM,
    ArmStyle,
    BackStyle,
    BaseStyle,
    create_arm,
    create_back_padding,
    create_base,
    get_base_height,
    get_frame_height,
)
from roomwright.catalog.modeling import (
    Mesh,
    Model,
    ModelBuilder,
    create_box,
    create_cushion,
    create_cylinder,
    create_legs,
    get_cell_centers,
    merge_meshes,
    pair_x,
)
from roomwright.catalog.modeling.upholstery import create_pillow

_SEAT_THICKNESS = 16
_SEAT_WIDTH = 66


class SofaParameters(FinishedParameters):
    arm: ArmStyle
    back: BackStyle
    base: BaseStyle
    seat: Literal["split", "bench"] = "split"
    layout: Literal[
        "straight", "chaise", "double-chaise", "corner", "lounge", "meridienne", "sleeper", "bed"
    ] = "straight"
    is_mirrored: bool = False
    seat_count: int
    # The depth without a chaise, a return or an opened bed. None when there is no such part.
    body_depth: float | None = None


@dataclass(frozen=True)
class _Section:
    """A straight length of sofa, centred in x, with its rear at z = 0."""

    upholstery: Mesh
    base: Mesh


def _create_back(p: SofaParameters, length: float, seat_count: int) -> Mesh:
    bottom = get_base_height(p.base)
    frame = create_box(length + 4, get_frame_height(p.back, p.height) - bottom, BACK_THICKNESS, 4)
    padding = create_back_padding(p.back, length, seat_count, p.height)
    return merge_meshes([frame.translate(y=bottom, z=BACK_THICKNESS / 2), padding])


def _create_section(
    p: SofaParameters,
    length: float,
    seat_count: int,
    arms: tuple[bool, bool],
    chaise_indices: tuple[int, ...] = (),
) -> _Section:
    depth, bottom = p.body_depth or p.depth, get_base_height(p.base)
    left_width, right_width = (ARM_WIDTHS[p.arm] * has_arm for has_arm in arms)
    inner_length, center = length - left_width - right_width, (left_width - right_width) / 2
    deck_length = min(inner_length + 10, length)
    deck = create_box(deck_length, DECK_HEIGHT - bottom + 1, depth - 3, 2.5)
    deck_x = center if all(arms) else center - 5 * (bool(left_width) - bool(right_width)) / 2
    back_length = inner_length - (4 if p.arm == "none" else 0)
    meshes = [
        deck.translate(deck_x, bottom, depth / 2),
        _create_back(p, back_length, seat_count).translate(center),
    ]
    bases = [create_base(p.base, length, depth).translate(z=depth / 2)]
    cushion_count = 1 if p.seat == "bench" and not chaise_indices else seat_count
    seat_width = inner_length / cushion_count
    for index, x in enumerate(get_cell_centers(inner_length, cushion_count)):
        front = p.depth if index in chaise_indices else depth
        cushion = create_cushion(seat_width - SEAM, _SEAT_THICKNESS, front - 16, 4.5, 2)
        meshes.append(cushion.translate(center + x, DECK_HEIGHT - 1, front / 2 + 8))
        if index in chaise_indices:
            extension = front - depth + 6
            offset = (center + x, 0, front - 1 - extension / 2)
            body = create_box(seat_width, DECK_HEIGHT - bottom + 1, extension, 2.5)
            meshes.append(body.translate(y=bottom).translate(*offset))
            base = create_base(p.base, seat_width, front - 2)
            bases.append(base.translate(center + x, z=front / 2))
    if p.arm != "none":
        arm = create_arm(p.arm, depth - 1, bottom, get_frame_height(p.back, p.height))
        right_arm = arm.translate(length / 2)
        sides = (right_arm.mirror_x(), right_arm)
        meshes += [side for side, has_arm in zip(sides, arms, strict=True) if has_arm]
    return _Section(merge_meshes(meshes), merge_meshes(bases))


def _create_corner_sofa(p: SofaParameters) -> _Section:
    depth = p.body_depth or p.depth
    main_length, return_length = p.width - depth, p.depth - depth
    main = _create_section(p, main_length, round(main_length / _SEAT_WIDTH - 0.2), (True, False))
    side_count = max(round(return_length / _SEAT_WIDTH - 0.2), 1)
    side = _create_section(p, return_length, side_count, (False, True))
    corner = _create_section(p, depth - 4, 1, (False, False))

    def turn(mesh: Mesh, z: float) -> Mesh:
        return mesh.rotate_y(-90).translate(p.width / 2, z=z)

    def assemble(main_mesh: Mesh, corner_mesh: Mesh, side_mesh: Mesh) -> list[Mesh]:
        return [
            main_mesh.translate(-depth / 2),
            corner_mesh.translate(p.width / 2 - depth / 2 - 2),
            turn(side_mesh, depth + return_length / 2),
        ]

    corner_back = turn(_create_back(p, depth - 12, 1), depth / 2 + 6)
    return _Section(
        merge_meshes([*assemble(main.upholstery, corner.upholstery, side.upholstery), corner_back]),
        merge_meshes(assemble(main.base, corner.base, side.base)),
    )


def _create_body(p: SofaParameters) -> _Section:
    last_index = p.seat_count - 1
    if p.layout == "corner":
        return _create_corner_sofa(p)
    if p.layout == "meridienne":
        section = _create_section(p, p.width, p.seat_count, (True, False))
        bolster = create_cylinder(9, p.depth - 36, bevel=3).rotate_x(90)
        bolster = bolster.translate(ARM_WIDTHS[p.arm] + 9 - p.width / 2, 52, 32)
        return _Section(merge_meshes([section.upholstery, bolster]), section.base)
    chaises = {"chaise": (last_index,), "lounge": (0,), "double-chaise": (0, last_index)}
    return _create_section(p, p.width, p.seat_count, (True, True), chaises.get(p.layout, ()))


def _add_bed_mechanism(builder: ModelBuilder, p: SofaParameters) -> None:
    width, bottom = p.width - 2 * ARM_WIDTHS[p.arm] - 2, get_base_height(p.base)
    front = create_box(width, DECK_HEIGHT - bottom - 1, 4, 1.8).translate(y=bottom, z=p.depth - 2.5)
    strap = create_box(3, 9, 1).translate(width / 4, DECK_HEIGHT - 10, p.depth - 0.5)
    builder.add(p.primary, front)
    builder.add(p.metal, pair_x(strap))
    if p.layout == "bed":
        length = p.depth - 30
        mattress = create_cushion(width, 19, length, 4, 1).translate(y=29, z=29 + length / 2)
        pillow = create_pillow(min(width / 2 - 6, 60), 38, 14).rotate_x(-70)
        builder.add(WHITE_LINEN, mattress, pair_x(pillow.translate(width / 4, 51, 72)))
        builder.add(p.metal, create_legs("pin", width, 80, 31).translate(z=p.depth - 46))


def build_sofa(p: SofaParameters) -> Model:
    body = _create_body(p)
    direction = -1 if p.is_mirrored else 1
    builder = ModelBuilder()
    builder.add(p.primary, body.upholstery.scale(x=direction))
    base_material = p.primary if p.base == "skirt" else p.get_leg_material(p.base)
    builder.add(base_material, body.base.scale(x=direction))
    if p.layout in ("sleeper", "bed"):
        _add_bed_mechanism(builder, p)
    return builder.build()


SOFA = Family("sofa", SofaParameters, build_sofa)

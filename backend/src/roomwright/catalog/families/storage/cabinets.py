"""Free-standing and wall-hung cabinets, from bedside tables to wardrobes."""

from roomwright.catalog.families.definition import Family, Size
from roomwright.catalog.families.fittings.cases import CaseParameters, add_case
from roomwright.catalog.families.fittings.finishes import LINEN, MARBLE
from roomwright.catalog.families.fittings.shapes import repeat_at_corners
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_box,
    create_cushion,
    pair_x,
)

_EYE_HEIGHT = 140


class CabinetParameters(CaseParameters):
    has_seat: bool = False
    # Fitted units stand side by side, so nothing may overhang them.
    has_trim: bool = True


def _create_trim(cabinet: CabinetParameters) -> tuple[Material, list[Mesh], float]:
    """Return the brand's top, standing on y = 0, and its overhang at each side."""
    width, depth, height = cabinet.size
    material = cabinet.material
    match cabinet.brand if cabinet.has_trim else None:
        case "heritage" if height > _EYE_HEIGHT:
            steps = [create_box(width - inset, 2.2, depth - inset / 2, 0.8) for inset in (4, 2, 0)]
            return material, [mesh.translate(y=2 * i) for i, mesh in enumerate(steps)], 2.5
        case "heritage" | "coastal":
            top = cabinet.wood if cabinet.finish == "paint" else material
            return top, [create_box(width, 2.4, depth, 0.9)], 1.5
        case "luxe":
            top = cabinet.metal if height > _EYE_HEIGHT else MARBLE
            return top, [create_box(width, 2, depth, 0.6)], 0.6
        case "zen":
            return material, [create_box(width, 3, depth, 1.4)], 1
        case "midcentury":
            lip = create_box(1.8, 1.8, depth - 3, 0.8).translate(x=width / 2 - 0.9, z=-1.5)
            back_lip = create_box(width, 1.8, 1.8, 0.8).translate(z=0.9 - depth / 2)
            return material, [pair_x(lip), back_lip], 0
        case "loft":
            return cabinet.metal, [], 0.4
        case _:
            return material, [], 0


def build_cabinet(cabinet: CabinetParameters) -> Model:
    width, depth, height = cabinet.size
    builder = ModelBuilder()
    material, trim, overhang = _create_trim(cabinet)
    if cabinet.has_seat:
        material, trim = LINEN, [create_cushion(width, 6, depth, 2.5, 0.6)]
    case_height = height - max((float(mesh.bounds[1, 1]) for mesh in trim), default=0)
    board_depth = add_case(builder, cabinet, Size(width - 2 * overhang, depth, case_height))
    builder.add(material, *(mesh.translate(y=case_height) for mesh in trim))
    if cabinet.brand == "loft" and cabinet.has_trim:
        bottom = 0 if cabinet.base == "wall" else cabinet.base_height
        post = create_box(2.2, case_height - bottom + 0.1, 2.2, 0.2).translate(y=bottom)
        posts = repeat_at_corners(post, width - 2.2, board_depth - 1.9)
        builder.add(cabinet.metal, posts.translate(z=(board_depth - depth) / 2))
    return builder.build()


CABINET = Family("cabinet", CabinetParameters, build_cabinet)

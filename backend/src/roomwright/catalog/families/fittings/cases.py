"""A cabinet's body: its base, its boards and its cells."""

from typing import Literal

from roomwright.catalog.families.definition import Size
from roomwright.catalog.families.fittings.cells import (
    BOARD_THICKNESS,
    Casework,
    add_cells,
    get_front_projection,
)
from roomwright.catalog.families.fittings.finishes import IRON
from roomwright.catalog.families.fittings.layout import parse_layout
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import create_disc, create_frame, repeat_at_corners
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    ModelBuilder,
    create_box,
    create_legs,
    pair_x,
)
from roomwright.catalog.taxonomy import BRANDS

Base = Literal["legs", "plinth", "sled", "castors", "kickboard", "wall"]
_METAL_LEG_STYLES = ("pin", "hairpin", "sabre")
_MIN_TURNED_LEG_HEIGHT = 9


class CaseParameters(BrandedParameters):
    # In the notation of `parse_layout`.
    layout: str
    base: Base = "legs"
    base_height: float = 14
    finish: Literal["wood", "paint", "metal"] = "wood"

    @property
    def material(self) -> Material:
        return Material(self.finish)


def get_leg_material(parameters: BrandedParameters, body: Material) -> Material:
    if BRANDS[parameters.brand].leg in _METAL_LEG_STYLES:
        return parameters.metal
    return body if body.kind == "wood" else parameters.wood


def create_castors(width: float, depth: float, height: float) -> Mesh:
    wheel = create_disc(height / 2, 2.6, 14).translate(z=-1.3).rotate_y(90).translate(y=height / 2)
    return repeat_at_corners(wheel, width - 6, depth - height - 1)


def _create_base(case: CaseParameters, width: float, depth: float) -> tuple[Material, Mesh]:
    height = case.base_height
    match case.base:
        case "legs":
            style = BRANDS[case.brand].leg
            if style == "turned" and height < _MIN_TURNED_LEG_HEIGHT:
                style = "bun"
            thickness = 7 if style in ("bun", "turned") else 4.2
            legs = create_legs(style, width - 5, depth - 5, height, thickness)
            return get_leg_material(case, case.material), legs
        case "sled":
            runner = create_frame(depth - 3, height, 2, 2).rotate_y(90)
            return case.metal, pair_x(runner.translate(x=width / 2 - 6, y=height / 2))
        case "castors":
            return IRON, create_castors(width, depth, height)
        case "kickboard":
            return case.material, create_box(width, height, depth - 6, 0).translate(z=-3)
        case _:
            return case.material, create_box(width - 4, height, depth - 4)


def add_case(
    builder: ModelBuilder, case: CaseParameters, size: Size, has_top: bool = True
) -> float:
    """Add a cabinet that fills `size`, handles included, and return the depth of its boards."""
    width, depth, height = size
    bottom = 0 if case.base == "wall" else case.base_height
    # Fitted units have overlay fronts, and furniture has fronts set between its sides.
    is_fitted = case.base == "kickboard" or not has_top
    margin = 0.1 if is_fitted else BOARD_THICKNESS
    cells = parse_layout(case.layout, width - 2 * margin, bottom + margin, height - margin)
    brand = BRANDS[case.brand]
    projection = get_front_projection(brand, cells)
    front_z = depth / 2 - projection
    board_depth = depth - projection + (BOARD_THICKNESS if projection and not is_fitted else 0)
    center_z = (board_depth - depth) / 2

    side = create_box(BOARD_THICKNESS, height - bottom, board_depth, 0.3)
    board = create_box(width - 2 * BOARD_THICKNESS, BOARD_THICKNESS, board_depth, 0.3)
    back = create_box(width - 1, height - bottom - 1, 0.6, 0).translate(y=0.5, z=0.5 - depth / 2)
    boards = [pair_x(side.translate(x=(width - BOARD_THICKNESS) / 2)), board]
    if has_top:
        boards.append(board.translate(y=height - bottom - BOARD_THICKNESS))
    builder.add(case.material, back.translate(y=bottom))
    builder.add(case.material, *(mesh.translate(y=bottom, z=center_z) for mesh in boards))
    if bottom:
        material, base = _create_base(case, width, board_depth)
        builder.add(material, base.translate(z=center_z))
    is_wall_unit = case.base == "wall"
    add_cells(Casework(builder, brand, case.material, -depth / 2, front_z, is_wall_unit), cells)
    return board_depth

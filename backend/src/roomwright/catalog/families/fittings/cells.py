"""Fills one cell of a cabinet with a door, a drawer or open contents."""

from dataclasses import dataclass

from roomwright.catalog.families.fittings import contents
from roomwright.catalog.families.fittings.finishes import (
    ACCENTS,
    CANE,
    GLASS,
    IRON,
    LINEN,
    MIRROR,
)
from roomwright.catalog.families.fittings.layout import Cell
from roomwright.catalog.families.fittings.ovens import add_oven_front
from roomwright.catalog.families.fittings.shapes import (
    create_frame,
    create_plate,
    repeat_along_x,
    repeat_along_y,
)
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    ModelBuilder,
    create_box,
    create_front,
    create_handle,
    get_cell_centers,
    get_metal,
)
from roomwright.catalog.taxonomy import Brand

BOARD_THICKNESS = 1.8
_REVEAL = 0.6
_SHELF_SPACING = 33
_REACH_HEIGHT = 102
_HINGED_KINDS = ("door", "glass", "mirror", "cane", "sliding")
_PULLED_KINDS = ("drawer", "file", "flap")


@dataclass(frozen=True)
class Casework:
    """What the cells of one cabinet have in common."""

    builder: ModelBuilder
    brand: Brand
    material: Material
    back_z: float
    # The plane of the fronts' backs.
    front_z: float
    is_wall_unit: bool = False

    @property
    def depth(self) -> float:
        return self.front_z - self.back_z

    @property
    def center_z(self) -> float:
        return (self.front_z + self.back_z) / 2

    def add_to_front(self, cell: Cell, material: Material, mesh: Mesh) -> None:
        self.builder.add(material, mesh.translate(cell.x, cell.center_y, self.front_z))


def _add_handle(case: Casework, cell: Cell) -> None:
    style = case.brand.handle
    if cell.kind in _PULLED_KINDS:
        handle = create_handle(style, min(cell.width * 0.35, 20))
        if cell.width > 72 and style in ("knob", "cup", "ring", "tab"):
            handle = repeat_along_x(handle, cell.width, 2)
        handle = handle.translate(y=cell.height / 2 - 6 if cell.height > 31 else 0)
    else:
        handle = create_handle("knob" if style == "cup" else style, min(cell.height * 0.25, 26))
        if style in ("bar", "bow", "edge"):
            handle = handle.rotate_z(90)
        limit = max(cell.height * 0.36 - 5, 0)
        y = -limit if case.is_wall_unit else min(max(_REACH_HEIGHT - cell.center_y, -limit), limit)
        handle = handle.translate(x=cell.handle_side * (cell.width / 2 - 3.6), y=y)
    case.add_to_front(cell, get_metal(case.brand.id), handle.translate(z=1.5))


def _add_glazed_shelves(case: Casework, cell: Cell) -> None:
    count = max(round(cell.height / _SHELF_SPACING), 1)
    shelf = create_box(cell.width, 1.4, case.depth - 2, 0)
    for index in range(count):
        position = (cell.x, cell.bottom + cell.height * index / count, case.center_z)
        case.builder.add(case.material, shelf.translate(*position))
        contents.add_crockery(
            case.builder, cell.width - 6, (cell.x, position[1] + 1.4, position[2])
        )


def _add_front(case: Casework, cell: Cell) -> None:
    width, height = cell.width - _REVEAL, cell.height - _REVEAL
    if cell.kind in ("glass", "mirror", "cane", "sliding"):
        border = 4.5 if cell.kind in ("glass", "cane") else 2.5
        case.add_to_front(cell, case.material, create_frame(width, height, 1.8, border))
    else:
        case.add_to_front(cell, case.material, create_front(case.brand.front, width, height))
    pane = create_plate(width - 2, height - 2, 0.8, 0)
    match cell.kind:
        case "glass":
            case.add_to_front(cell, GLASS, pane)
            _add_glazed_shelves(case, cell)
        case "mirror":
            case.add_to_front(cell, MIRROR, pane)
        case "cane":
            warp = repeat_along_x(create_plate(1.2, height - 2, 1, 0), width - 6, int(width / 2.6))
            weft = repeat_along_y(create_plate(width - 2, 1.2, 1.2, 0), height - 6, int(height / 3))
            case.add_to_front(cell, CANE, warp)
            case.add_to_front(cell, CANE, weft)
        case "sliding":
            section = create_front(case.brand.front, width - 5, (height - 5) / 3 - 0.8, 1.3)
            case.add_to_front(cell, case.material, repeat_along_y(section, height - 5, 3))
        case "file":
            label_holder = create_frame(8, 4, 2.1, 0.5).translate(y=-2)
            case.add_to_front(cell, get_metal(case.brand.id), label_holder)
            case.add_to_front(cell, LINEN, create_plate(7, 3, 2, 0).translate(y=-2))
    if cell.kind != "glass":
        # A dark lining makes the reveals around the front read as shadow lines.
        lining = create_plate(cell.width - 0.2, cell.height - 0.2, 0.2, 0).translate(z=-0.1)
        case.add_to_front(cell, IRON, lining)
    _add_handle(case, cell)


def _add_contents(case: Casework, cell: Cell) -> None:
    builder, width, height = case.builder, cell.width - BOARD_THICKNESS, cell.height - 2
    position = (cell.x, cell.bottom + BOARD_THICKNESS / 2, case.center_z + 1)
    match cell.kind:
        case "books":
            contents.add_books(builder, width, height, position)
        case "crockery":
            contents.add_crockery(builder, width, position)
        case "shoes":
            contents.add_shoes(builder, width, position)
        case "rail":
            contents.add_clothes(builder, width, height - 6, position)
        case "basket":
            coil = create_box(width - 2, 3.4, case.depth - 2, 0.9)
            coil_count = int(min(height * 0.8, 30) / 3.2)
            coils = (coil.translate(y=3.2 * index) for index in range(coil_count))
            builder.add(CANE, *(mesh.translate(*position) for mesh in coils))
        case "towels":
            towel = create_box(min(width - 6, 30), 5, case.depth - 6, 2.4)
            for index in range(min(int(height / 8), 3)):
                builder.add(
                    ACCENTS[2 - index % 2], towel.translate(y=5 * index).translate(*position)
                )
        case "wine":
            upright = create_box(1, height, case.depth, 0)
            builder.add(
                case.material, repeat_along_x(upright, width, int(width / 12)).translate(*position)
            )
            for y in get_cell_centers(height, int(height / 12)):
                rack = create_box(width, 1, case.depth - 0.4, 0).translate(y=y + height / 2)
                builder.add(case.material, rack.translate(*position))


def add_cells(case: Casework, cells: list[Cell]) -> None:
    """Add each cell's front or contents, and the boards that separate it from its neighbours."""
    left = min(cell.x - cell.width / 2 for cell in cells)
    bottom = min(cell.bottom for cell in cells)
    for cell in cells:
        if cell.bottom > bottom + 1:
            shelf = create_box(cell.width, BOARD_THICKNESS, case.depth - 0.4, 0)
            case.builder.add(
                case.material, shelf.translate(cell.x, cell.bottom - 0.9, case.center_z)
            )
        if cell.x - cell.width / 2 > left + 1:
            divider = create_box(BOARD_THICKNESS, cell.height, case.depth - 0.3, 0)
            position = (cell.x - cell.width / 2, cell.bottom, case.center_z)
            case.builder.add(case.material, divider.translate(*position))
        if cell.kind == "oven":
            center = (cell.x, cell.center_y, case.front_z)
            add_oven_front(case.builder, cell.width - _REVEAL, cell.height - _REVEAL, center)
        elif cell.kind in _HINGED_KINDS + _PULLED_KINDS:
            _add_front(case, cell)
        else:
            _add_contents(case, cell)


def get_front_projection(brand: Brand, cells: list[Cell]) -> float:
    """Return how far the fronts and handles of `cells` project beyond the plane of their backs."""
    kinds = {cell.kind for cell in cells}
    if "oven" in kinds:
        return 4.4
    if kinds.isdisjoint(_HINGED_KINDS + _PULLED_KINDS):
        return 0
    return 1.5 + float(create_handle(brand.handle).bounds[1, 2])

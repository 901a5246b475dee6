"""Carcasses, fronts and handles. Fronts and handles are centred in x and y, backs at z = 0."""

from roomwright.catalog.modeling.boxes import create_box
from roomwright.catalog.modeling.curves import get_cell_centers
from roomwright.catalog.modeling.lathes import create_ellipsoid, create_lathe
from roomwright.catalog.modeling.mesh import Mesh, merge_meshes, pair_x
from roomwright.catalog.modeling.sweeps import create_ring, create_rod, create_tube
from roomwright.catalog.taxonomy import FrontStyle, HandleStyle

_KNOB_PROFILE = ((0.6, 0), (0.55, 1.1), (1.45, 1.6), (1.5, 2.1), (1, 2.5), (0, 2.6))


def create_carcass(
    width: float, height: float, depth: float, thickness: float = 1.8, has_back: bool = True
) -> Mesh:
    """Create an open-fronted case that stands on y = 0."""
    side = create_box(thickness, height, depth, 0.2).translate(x=(width - thickness) / 2)
    board = create_box(width - 2 * thickness, thickness, depth, 0.2)
    boards = [pair_x(side), board, board.translate(y=height - thickness)]
    if has_back:
        back = create_box(width - thickness, height - thickness, 0.6, 0)
        boards.append(back.translate(y=thickness / 2, z=0.5 - depth / 2))
    return merge_meshes(boards)


def _create_plate(width: float, height: float, thickness: float, radius: float = 0.25) -> Mesh:
    return create_box(width, height, thickness, radius).translate(y=-height / 2, z=thickness / 2)


def _create_border(width: float, height: float, thickness: float, border: float) -> list[Mesh]:
    stile = _create_plate(border, height, thickness).translate(x=(width - border) / 2)
    rail = _create_plate(width - 2 * border, border, thickness)
    return [pair_x(stile), *(rail.translate(y=side * (height - border) / 2) for side in (-1, 1))]


def create_front(style: FrontStyle, width: float, height: float, thickness: float = 1.8) -> Mesh:
    border = min(1.6 if style == "framed" else 6, min(width, height) / 5)
    inner_width, inner_height = width - 2 * border, height - 2 * border
    details: list[Mesh]
    match style:
        case "slab":
            return _create_plate(width, height, thickness)
        case "shaker" | "framed":
            details = _create_border(width, height, thickness, border)
        case "raised":
            field = _create_plate(inner_width - border, inner_height - border, thickness, 0.8)
            details = [*_create_border(width, height, thickness, border), field]
        case "louvred":
            slat = _create_plate(inner_width, 3.6, 0.5, 0).rotate_x(-18).translate(z=thickness / 3)
            rows = get_cell_centers(inner_height, max(round(inner_height / 4.2), 1))
            details = _create_border(width, height, thickness, border)
            details += [slat.translate(y=y) for y in rows]
        case "planked":
            count = max(round(width / 11), 2)
            plank = _create_plate(width / count - 0.2, height, thickness, 0.35)
            details = [plank.translate(x=x) for x in get_cell_centers(width, count)]
        case "fluted":
            count = max(round(width / 3.2), 2)
            reed = create_lathe([(0.5, -0.5), (0.5, 0.5), (0, 0.5)], 8)
            reed = reed.scale(width / count, height, thickness).translate(z=thickness / 2)
            details = [reed.translate(x=x) for x in get_cell_centers(width, count)]
    backing = _create_plate(width - 0.2, height - 0.2, thickness / 2, 0)
    return merge_meshes([backing, *details])


def create_handle(style: HandleStyle, length: float = 12) -> Mesh:
    """Create a horizontal handle that projects less than 3 cm."""
    end = length / 2
    match style:
        case "knob":
            return create_lathe(_KNOB_PROFILE, 12).rotate_x(90)
        case "bar":
            post = create_rod((end * 0.75, 0, 0), (end * 0.75, 0, 2.3), 0.4, segments=6)
            return merge_meshes([create_rod((-end, 0, 2.3), (end, 0, 2.3), 0.55), pair_x(post)])
        case "bow":
            path = [(-end, 0, 0), (-end * 0.7, 0, 2.3), (end * 0.7, 0, 2.3), (end, 0, 0)]
            return create_tube(path, 0.5, bend_radius=2, segments=6)
        case "cup":
            shell = create_ellipsoid(min(length, 8.5), 3.2, 2.6, 12).translate(y=-1.8, z=1.1)
            return merge_meshes([shell, _create_plate(min(length, 9), 1.2, 0.6).translate(y=1)])
        case "ring":
            ring = create_ring(2.2, 0.3).rotate_x(90).translate(y=-1, z=0.9)
            return merge_meshes([ring, create_rod((0, 1.2, 0), (0, 1.2, 1.5), 0.8)])
        case "edge":
            return _create_plate(length, 0.6, 1.8, 0.2)
        case "tab":
            return _create_plate(2.4, 5, 1.4, 0.6)

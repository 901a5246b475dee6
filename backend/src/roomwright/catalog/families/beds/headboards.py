"""Headboards, which also serve as footboards and daybed sides."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import CANE, FinishedParameters
from roomwright.catalog.families.seating.chair_backs import create_cane_webbing
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_arc,
    create_beam,
    create_box,
    create_cushion,
    create_ellipse_outline,
    create_ellipsoid,
    create_front,
    create_panel,
    create_rod,
    create_tube,
    get_cell_centers,
    merge_meshes,
    pair_x,
)
from roomwright.catalog.modeling.upholstery import PaddingStyle, create_padding

SoftStyle = PaddingStyle | Literal["wing", "arch", "scallop", "cushions"]
TimberStyle = Literal["slab", "slats", "spindles", "planks", "panels", "cross", "cane", "reeded"]
HeadboardStyle = SoftStyle | TimberStyle | Literal["rails", "hoop"]

THICKNESS = 8
_PANEL_BOTTOM = 26


def _create_soft_board(style: SoftStyle, width: float, height: float) -> Mesh:
    match style:
        case "arch":
            rise = min(height * 0.42, width * 0.3)
            crest = create_ellipse_outline(width, 2 * rise, 40, 2.3)[:21]
            crest[:, 1] += height - rise
            return create_panel([(-width / 2, 0), (width / 2, 0), *crest], THICKNESS, 3)
        case "scallop":
            count = 2 * round(width / 44) + 1
            petals = []
            for x in get_cell_centers(width, count):
                half, top = width / count / 2, height * (1 - 0.3 * (2 * x / width) ** 2)
                crest = create_arc(half, 0, 180, 9)
                crest[:, 1] += top - half
                petals.append(
                    create_panel([(-half, 0), (half, 0), *crest], THICKNESS, 3).translate(x)
                )
            return merge_meshes(petals)
        case "wing":
            wing = create_box(6, height, 24, 2.9).translate(width / 2 - 3, z=12 - THICKNESS / 2)
            return merge_meshes(
                [create_padding("tufted", width - 8, height, THICKNESS), pair_x(wing)]
            )
        case "cushions":
            cushion = create_cushion(width / 2 - 2, height * 0.56, 13, 4, 2.5).rotate_x(-6)
            board = create_box(width, height - 4, THICKNESS, 2.5)
            return merge_meshes(
                [board, pair_x(cushion.translate(width / 4 - 1, height * 0.44, 10))]
            )
        case _:
            return create_padding(style, width, height, THICKNESS)


def _create_infill(style: TimberStyle, width: float, height: float) -> list[Mesh]:
    bay_count = max(round(width / 55), 1)
    bays, bay_width = get_cell_centers(width, bay_count), width / bay_count
    match style:
        case "slab":
            return [create_box(width, height, 2.4)]
        case "slats":
            slat = create_box(5, height, 1.8)
            return [slat.translate(x) for x in get_cell_centers(width, round(width / 11))]
        case "spindles" | "reeded":
            radius, spacing = (1, 9) if style == "spindles" else (2, 4)
            rod = create_rod((0, 0, 0), (0, height, 0), radius, segments=8)
            return [rod.translate(x) for x in get_cell_centers(width, round(width / spacing))]
        case "planks":
            count = max(round(height / 15), 2)
            plank = create_box(width, height / count - 1.6, 2.4, 0.6)
            return [plank.translate(y=height * row / count + 0.8) for row in range(count)]
        case "panels":
            panel = create_front("raised", bay_width, height, 3).translate(y=height / 2, z=-1.5)
            return [panel.translate(x) for x in bays]
        case "cross":
            brace = create_beam((2 - bay_width / 2, 0, 0), (bay_width / 2 - 2, height, 0), 4, 2.6)
            return [create_box(width, height, 1), *(pair_x(brace).translate(x) for x in bays)]
        case "cane":
            return [create_box(4, height, 3).translate(x + bay_width / 2) for x in bays[:-1]]


def _create_metal_board(style: str, width: float, height: float) -> Mesh:
    x = width / 2 - 2.4
    top = height - (2 if style == "hoop" else 10)
    rods = [
        create_rod((rod_x, _PANEL_BOTTOM, 0), (rod_x, top, 0), 0.7, segments=8)
        for rod_x in get_cell_centers(width - 22, round(width / 15))
    ]
    rods.append(create_rod((-x, _PANEL_BOTTOM, 0), (x, _PANEL_BOTTOM, 0), 1.1))
    if style == "hoop":
        path = [(-x, 0, 0), (-x, top, 0), (x, top, 0), (x, 0, 0)]
        return merge_meshes([create_tube(path, 1.8, bend_radius=20), *rods])
    finial = create_ellipsoid(5.5, 5.5, 5.5, 12).translate(x, height - 5.5)
    post = merge_meshes([create_rod((x, 0, 0), (x, height - 4, 0), 1.7), finial])
    return merge_meshes([pair_x(post), create_rod((-x, top, 0), (x, top, 0), 1.2), *rods])


def create_headboard(
    style: HeadboardStyle, material: Material, width: float, height: float
) -> list[tuple[Material, Mesh]]:
    """Create a board that stands on the floor, centred on z = 0 and facing +z."""
    match style:
        case "rails" | "hoop":
            return [(material, _create_metal_board(style, width, height))]
        case "slab" | "slats" | "spindles" | "planks" | "panels" | "cross" | "cane" | "reeded":
            inner_width, inner_height = width - 10, height - _PANEL_BOTTOM - 7
            rail = create_box(inner_width + 1, 6, 3.6, 0.8)
            post = create_box(5.5, height, 5.5, 1.2).translate(width / 2 - 2.75)
            infill = _create_infill(style, inner_width, inner_height)
            members = [pair_x(post), rail.translate(y=height - 7.5), rail.translate(y=20.5)]
            members += [mesh.translate(y=_PANEL_BOTTOM) for mesh in infill]
            parts = [(material, merge_meshes(members))]
            if style == "cane":
                webbing = create_cane_webbing(inner_width, inner_height)
                parts.append((CANE, webbing.translate(y=_PANEL_BOTTOM)))
            return parts
        case _:
            bottom = min(_PANEL_BOTTOM, height * 0.3)
            board = _create_soft_board(style, width, height - bottom).translate(y=bottom)
            strut = create_box(7, bottom + 6, 3).translate(width / 2 - 14)
            return [(material, merge_meshes([board, pair_x(strut)]))]


class HeadboardParameters(FinishedParameters):
    style: HeadboardStyle


def build_headboard(p: HeadboardParameters) -> Model:
    builder = ModelBuilder()
    for material, mesh in create_headboard(p.style, p.primary, p.width, p.height):
        builder.add(material, mesh)
    return builder.build()


HEADBOARD = Family("headboard", HeadboardParameters, build_headboard)

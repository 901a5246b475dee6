"""The arms, backs and bases from which sofas and recliners are assembled."""

from typing import Literal

import numpy as np

from roomwright.catalog.modeling import (
    LegStyle,
    Mesh,
    create_box,
    create_cushion,
    create_cylinder,
    create_legs,
    create_panel,
    get_cell_centers,
    merge_meshes,
    pair_x,
    round_corners,
)
from roomwright.catalog.modeling.supports import create_rectangular_loop
from roomwright.catalog.modeling.upholstery import create_padding, create_pillow

ArmStyle = Literal[
    "none", "slim", "track", "wide", "round", "rolled", "sloped", "flared", "pillow", "tuxedo"
]
BackStyle = Literal["cushions", "tight", "channel", "tufted", "quilted", "scatter", "camel", "wing"]
BaseStyle = LegStyle | Literal["plinth", "sled", "rail", "skirt"]

ARM_WIDTHS: dict[ArmStyle, float] = {
    "none": 0, "slim": 8, "track": 15, "wide": 22, "round": 21, "rolled": 19, "sloped": 11,
    "flared": 15, "pillow": 17, "tuxedo": 12,
}  # fmt: skip
BACK_THICKNESS = 14
DECK_HEIGHT = 30
# The gap between cushions, which makes each a separate shape in the plan symbol.
SEAM = 0.2
_ARM_HEIGHT = 61
_LOW_BASE_HEIGHTS = {"plinth": 4, "block": 5, "bun": 8, "cylinder": 9, "skirt": 14, "turned": 13}


def get_base_height(style: BaseStyle) -> float:
    return _LOW_BASE_HEIGHTS.get(style, 17)


def get_frame_height(style: BackStyle, height: float) -> float:
    """Return the height of the back's frame, which loose cushions rise above."""
    return height - {"cushions": 10, "scatter": 10, "camel": 12}.get(style, 2)


def _create_side_panel(outline: list[tuple[float, float]], thickness: float) -> Mesh:
    """Create a padded panel from a (z, y) outline."""
    return create_panel(round_corners(outline, 14, closed=True), thickness, 3.5).rotate_y(-90)


def create_arm(style: ArmStyle, depth: float, bottom: float, frame_height: float) -> Mesh:
    """Create a right arm whose outer face is at x = 0 and whose rear is at z = 0."""
    width, height = ARM_WIDTHS[style], _ARM_HEIGHT - bottom
    match style:
        case "round":
            arm = create_box(width, height, depth, 10)
        case "wide":
            arm = create_box(width, height - 5, depth, 4.5)
        case "tuxedo":
            arm = create_box(width, min(frame_height, 80) - bottom, depth, 3.5)
        case "rolled":
            roll = create_cylinder(width / 2, depth, bevel=2.2, segments=20).rotate_x(90)
            post = create_box(16, height - 4, depth - 1.5, 2.5).translate(x=-1.4)
            arm = merge_meshes([post, roll.translate(y=height - 4, z=-depth / 2)])
        case "sloped":
            end, rear_height = depth / 2, min(frame_height, 78) - bottom
            top = [(end, height - 8), (-end * 0.2, height - 3), (-end, rear_height + 2)]
            outline = [(-end, 0), (end, 0), *round_corners([(end, 0), *top, (-end, 0)], 16)[1:-1]]
            arm = create_panel(outline, width, 3).rotate_y(-90)
        case "flared":
            box = create_box(9, height, depth, 4)
            lean = box.vertices[:, 1:2] / height * (6, 0, 0)
            arm = Mesh(box.vertices + lean, box.normals, box.faces).translate(x=-3)
        case "pillow":
            pad = create_cushion(width + 1, 13, depth - 10, 5.5, 1.5).translate(
                -0.5, height - 12, 5
            )
            arm = merge_meshes([create_box(width - 3, height - 8, depth - 1, 4), pad])
        case _:
            arm = create_box(width, height, depth, width * 0.3)
    return arm.translate(-width / 2, bottom, depth / 2)


def _lean(padding: Mesh, top: float, z: float, degrees: float = 10) -> Mesh:
    leaning = padding.rotate_x(-degrees)
    return leaning.translate(y=top - leaning.bounds[1, 1], z=z)


def _create_camel_back(length: float, height: float) -> Mesh:
    xs = np.linspace(1, -1, 21)
    crest = np.column_stack([xs * length / 2, height - 6 + 6 * np.cos(np.pi * xs)])
    return create_panel([(-length / 2, 0), (length / 2, 0), *crest], 18, 5)


def create_back_padding(style: BackStyle, length: float, seat_count: int, height: float) -> Mesh:
    """Create what covers the back's frame, above the seat. The frame's rear is at z = 0."""
    padding_height = height - 40
    match style:
        case "cushions":
            cushion = create_cushion(length / seat_count - SEAM, padding_height - 1, 19, 5, 3.2)
            cushion = _lean(cushion, height, 25, 12)
            return merge_meshes(cushion.translate(x) for x in get_cell_centers(length, seat_count))
        case "scatter":
            count = max(round(length / 44), 1)
            pillow = _lean(create_pillow(length / count + 4, padding_height, 22), height, 0, 15)
            return merge_meshes(
                pillow.rotate_y(7 if count > 1 else 0).translate(x, -2 * (index % 2), 29)
                for index, x in enumerate(get_cell_centers(length - 4, count))
            )
        case "camel":
            return _lean(_create_camel_back(length, padding_height), height, 16, 7)
        case "wing":
            outline = [(0.0, 48.0), (30, 48), (40, height - 10), (30, height), (0, height)]
            wing = _create_side_panel(outline, 8).translate(length / 2 + 3)
            padding = _lean(create_padding("plain", length, padding_height, 16), height, 20)
            return merge_meshes([pair_x(wing), padding])
        case "tight":
            return _lean(create_padding("plain", length, padding_height, 18), height, 20)
        case _:
            return _lean(create_padding(style, length, padding_height, 16), height, 20, 8)


def create_base(style: BaseStyle, length: float, depth: float) -> Mesh:
    """Create the base under a `length` by `depth` body that is centred in x and z."""
    height = get_base_height(style) + 1
    match style:
        case "plinth":
            return create_box(length - 8, height, depth - 8)
        case "skirt":
            panel = create_box(length / 2 - 2, height + 3, depth - 1.5, 0.9)
            return pair_x(panel.translate(length / 4 - 0.8))
        case "sled":
            runner = create_rectangular_loop(depth - 10, height + 1, 1.4, 4).rotate_y(90)
            return pair_x(runner.translate(length / 2 - 10))
        case "rail":
            rail = create_box(length - 1, 4.5, depth - 1, 0.9).translate(y=height - 5)
            return merge_meshes([rail, create_legs("square", length - 4, depth - 4, height - 4, 5)])
        case _:
            thickness = {"bun": 10, "block": 8, "cylinder": 7, "turned": 7}.get(style, 5)
            return create_legs(style, length - 9, depth - 9, height, thickness)

"""Table bases. Each fills a `width` by `depth` footprint up to the underside of the top."""

from typing import Literal

from roomwright.catalog.modeling import (
    LegStyle,
    Mesh,
    create_beam,
    create_box,
    create_cylinder,
    create_ellipse_outline,
    create_lathe,
    create_leg,
    create_legs,
    create_panel,
    create_ring,
    create_rod,
    create_slab,
    create_tube,
    merge_meshes,
    pair_x,
    pair_z,
    repeat_radially,
    smooth_path,
)
from roomwright.catalog.modeling.supports import (
    create_fluted_column,
    create_rectangular_loop,
    create_trumpet_base,
)

EndStyle = Literal["sled", "cross", "trestle", "a-frame", "panel", "arch", "folding", "t-leg"]
CenterStyle = Literal[
    "trumpet", "fluted", "cone", "baluster", "tripod", "spider", "cage", "drum", "disc"
]
BaseStyle = LegStyle | EndStyle | CenterStyle | Literal["frame"]

METAL_BASES = ("sled", "folding", "t-leg", "trumpet", "spider", "cage", "disc", "frame")
APRON_BASES = ("turned", "square", "block", "tapered", "sabre")


def _create_end(style: EndStyle, depth: float, height: float, bar: float) -> Mesh:
    """Create one end support in the plane z = 0, `depth` wide along x."""
    end = depth / 2 - bar / 2
    cleat = create_box(depth, bar * 0.6, bar).translate(y=height - bar * 0.6)
    match style:
        case "sled":
            return create_rectangular_loop(depth, height, bar * 0.35, bar)
        case "cross":
            brace = create_beam(
                (-end, bar / 3, 0), (end, height - bar / 2, 0), bar * 0.85, bar * 0.8
            )
            return merge_meshes([pair_x(brace), cleat])
        case "trestle":
            post = create_box(depth * 0.24, height, bar * 0.7)
            return merge_meshes([post, cleat, create_box(depth, bar * 0.8, bar * 1.1, 1.5)])
        case "a-frame":
            leg = create_beam((end * 0.35, height - 1, 0), (end, 0.5, 0), bar, bar * 0.6, 0.7)
            tie = create_box(end * 1.4, bar * 0.6, bar * 0.5).translate(y=height * 0.42)
            return merge_meshes([pair_x(leg), tie, cleat])
        case "panel":
            return create_box(depth, height, bar * 0.75, 1.2)
        case "arch":
            opening = create_ellipse_outline(depth * 0.56, height * 1.4, 24)[12::-1]
            half = depth / 2
            outline = [(-half, 0), *opening, (half, 0), (half, height), (-half, height)]
            return create_panel(outline, bar * 0.75, 0.7)
        case "folding":
            path = [(end, 0, 0), (end, height * 0.25, 0), (end * 0.45, height * 0.45, 0)]
            leg = create_tube([*path, (end * 0.45, height, 0)], 1.3, bend_radius=6)
            tie = create_rod((0, height * 0.5, 0), (end * 0.45, height * 0.5, 0), 1.1)
            stay = create_rod((0, height * 0.5, 0), (0, height, -height * 0.36), 0.8)
            return merge_meshes([pair_x(merge_meshes([leg, tie])), stay])
        case "t-leg":
            foot = create_box(depth, 2.8, 7, 1.2)
            return merge_meshes([create_box(8, height, 5, 1), foot, cleat])


def _create_pedestal(style: CenterStyle, diameter: float, height: float) -> Mesh:
    radius = diameter / 2
    match style:
        case "trumpet":
            return create_trumpet_base(diameter * 0.85, height, max(diameter / 17, 1.8))
        case "fluted":
            return create_fluted_column(diameter * 0.66, diameter * 0.66, height)
        case "cone":
            return create_cylinder(radius * 0.78, height, radius * 0.34, 0.6, 32)
        case "drum":
            return create_cylinder(radius * 0.95, height, bevel=1, segments=36)
        case "disc":
            stem = create_cylinder(max(radius / 9, 1.3), height, segments=14)
            return merge_meshes([create_cylinder(radius * 0.8, 1.8, segments=32), stem])
        case "baluster":
            turning = [(0.2, 0.2), (0.26, 0.3), (0.13, 0.4), (0.27, 0.55), (0.12, 0.85), (0.3, 1)]
            profile = smooth_path(turning, 21) * (radius, height)
            column = create_lathe([(0, height * 0.2), *profile], 16)
            path = [(0, height * 0.28, 0), (0, height * 0.24, radius * 0.5), (0, 2, radius * 0.85)]
            foot = create_tube(smooth_path([*path, (0, 1.6, radius)], 9), max(radius / 14, 1.4))
            return merge_meshes([column, repeat_radially(foot, 4, 45)])
        case "tripod":
            thickness = max(radius / 14, 1.6)
            leg = create_rod(
                (0, 0.3, radius), (0, height, radius * 0.5), thickness * 0.6, thickness
            )
            return repeat_radially(leg, 3)
        case "spider":
            bar = max(radius / 7, 1.6)
            leg = create_beam((bar / 2, bar / 3, radius), (bar / 2, height - 1, -radius), bar, bar)
            return repeat_radially(leg, 4, 45)
        case "cage":
            rod = create_rod(
                (0, 0.6, radius), (radius * 0.72, height, radius * 0.54), 0.45, None, 6
            )
            rings = [create_ring(radius, 0.7).translate(y=0.7)]
            rings.append(create_ring(radius * 0.9, 0.7).translate(y=height - 0.7))
            return merge_meshes([repeat_radially(pair_x(rod), 10), *rings])


def _create_box_frame(width: float, depth: float, height: float) -> Mesh:
    side = create_rectangular_loop(width, height, 2, 2).translate(z=depth / 2 - 1)
    rail = pair_x(create_box(2, 2, depth - 4).translate(width / 2 - 1))
    return merge_meshes([pair_z(side), rail, rail.translate(y=height - 2)])


def create_table_base(style: BaseStyle, width: float, depth: float, height: float) -> Mesh:
    bar = min(max((width + depth) / 34, 3.4), 7)
    match style:
        case "frame":
            return _create_box_frame(width, depth, height)
        case "sled" | "cross" | "trestle" | "a-frame" | "panel" | "arch" | "folding" | "t-leg":
            x = width / 2 - bar / 2 - (width * 0.08 if style != "sled" else 0)
            ends = pair_x(_create_end(style, depth, height, bar).rotate_y(90).translate(x))
            if style not in ("cross", "trestle", "a-frame"):
                return ends
            stretcher = create_box(2 * x + bar, bar * 0.7, bar * 0.5).translate(y=height * 0.44)
            return merge_meshes([ends, stretcher])
        case (
            "trumpet" | "fluted" | "cone" | "baluster" | "tripod" | "spider" | "cage" | "drum"
            | "disc"
        ):  # fmt: skip
            if width < 1.75 * depth:
                return _create_pedestal(style, depth, height)
            return pair_x(_create_pedestal(style, depth * 0.85, height).translate(width * 0.3))
        case "cylinder":
            leg = create_leg(style, height, bar * 1.6)
            return pair_z(pair_x(leg.translate(width / 2 - bar, z=depth / 2 - bar)))
        case _:
            return create_legs(style, width, depth, height, bar * (1.2 if style == "turned" else 1))


def create_shelf(width: float, depth: float, is_round: bool) -> Mesh:
    if is_round:
        return create_slab(create_ellipse_outline(width * 1.3, depth * 1.3), 1.8)
    return create_box(width - 1.5, 1.8, depth - 1.5)

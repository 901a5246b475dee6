"""Mirrors, pictures and clocks. Each is centred in x and y, with its back at z = 0."""

from typing import Literal

import shapely
from pydantic import TypeAdapter

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import (
    IRON,
    MIRROR,
    OPAL,
    PRIMARY_PAINT,
    WHITE_PAINT,
)
from roomwright.catalog.families.fittings.outlines import (
    OutlineShape,
    create_outline,
    get_outline_points,
    inset_outline,
)
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.patterns import Pattern, paint_pattern
from roomwright.catalog.families.fittings.shapes import (
    create_ball,
    create_disc,
    create_flat_shape,
    create_frame,
    create_hoop,
    create_plate,
)
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_panel,
    get_cell_centers,
    merge_meshes,
)
from roomwright.catalog.taxonomy import get_colors

_PICTURE_GAP = 5
_PATTERNS_ADAPTER = TypeAdapter(list[Pattern])
_PAPER = Material("paint", "#EFE6D6")
_INKS = tuple(Material("paint", color) for color in get_colors("apricot", "charcoal"))


class MirrorParameters(BrandedParameters):
    shape: OutlineShape
    frame: Literal["slim", "wide", "beaded", "window", "sunburst", "lit", "shelf"] = "slim"
    finish: Literal["metal", "wood", "rattan"] = "metal"


class PictureParameters(BrandedParameters):
    # One picture for each pattern, side by side, separated by spaces.
    patterns: str
    is_framed: bool = True

    def list_patterns(self) -> list[Pattern]:
        return _PATTERNS_ADAPTER.validate_python(self.patterns.split())


class ClockParameters(BrandedParameters):
    style: Literal["plain", "station", "skeleton", "starburst", "ball"]
    shape: OutlineShape = "round"


def _create_moulding(outline: shapely.Polygon, border: float, depth: float) -> Mesh:
    opening = get_outline_points(inset_outline(outline, border))
    moulding = create_panel(get_outline_points(outline), depth, min(border / 4, 0.9), [opening])
    return moulding.translate(z=depth / 2)


def _repeat_around_dial(mesh: Mesh, count: int) -> Mesh:
    return merge_meshes(mesh.rotate_z(360 * index / count) for index in range(count))


def build_mirror(mirror: MirrorParameters) -> Model:
    width, depth, height = mirror.size
    builder, material = ModelBuilder(), Material(mirror.finish)
    scale = 0.55 if mirror.frame == "sunburst" else 1
    outline = create_outline(mirror.shape, width * scale, height * scale)
    border = {"wide": 6, "beaded": 4, "window": 3}.get(mirror.frame, 1.4)
    thickness = min(depth, 3.5) - (mirror.frame == "beaded")
    builder.add(material, _create_moulding(outline, border, thickness))
    builder.add(MIRROR, create_flat_shape(inset_outline(outline, 0.5)).translate(z=1.2))
    builder.add(IRON, create_flat_shape(inset_outline(outline, 0.5)).translate(z=-0.2).mirror_z())
    match mirror.frame:
        case "beaded":
            track = inset_outline(outline, 2).exterior
            count, bead = round(track.length / 4), create_ball(4, 8)
            points = (track.interpolate(index / count, normalized=True) for index in range(count))
            builder.add(
                material, *(bead.translate(point.x, point.y, depth - 2) for point in points)
            )
        case "window":
            bars = [shapely.box(x - 0.7, -height, x + 0.7, height) for x in (-width / 6, width / 6)]
            bars += [
                shapely.box(-width, y - 0.7, width, y + 0.7)
                for y in get_cell_centers(height * 0.75, 3)
            ]
            grid = shapely.union_all(bars).intersection(inset_outline(outline, 1))
            builder.add(material, create_flat_shape(grid).translate(z=2))
        case "sunburst":
            for length, angle in ((0.23, 0), (0.16, 5)):
                ray = create_plate(1.5, width * length, 1.4).translate(
                    y=width * (0.27 + length / 2)
                )
                builder.add(material, _repeat_around_dial(ray.rotate_z(angle), 36))
        case "lit":
            strip = inset_outline(outline, 4).difference(inset_outline(outline, 6.5))
            builder.add(OPAL, create_flat_shape(strip).translate(z=1.8))
        case "shelf":
            builder.add(
                material, create_plate(width * 0.86, 1.8, depth).translate(y=-height * 0.36)
            )
    return builder.build()


def build_pictures(art: PictureParameters) -> Model:
    builder, patterns = ModelBuilder(), art.list_patterns()
    width = (art.width + _PICTURE_GAP) / len(patterns) - _PICTURE_GAP
    margin = min(width, art.height) * 0.12 if art.is_framed else 0
    area = create_outline("rectangular", width - 2 * margin, art.height - 2 * margin)
    centers = get_cell_centers(art.width + _PICTURE_GAP, len(patterns))
    for x, pattern in zip(centers, patterns, strict=True):
        face_z = art.depth - 0.8 * art.is_framed
        builder.add(
            WHITE_PAINT, create_plate(width - 0.2, art.height - 0.2, face_z - 0.4, 0).translate(x)
        )
        for material, surface in paint_pattern(
            pattern, area, (_PAPER, _INKS[0], PRIMARY_PAINT, _INKS[1])
        ):
            builder.add(material, surface.translate(x, 0, face_z))
        if art.is_framed:
            builder.add(art.wood, create_frame(width, art.height, art.depth, 1.8).translate(x))
    return builder.build()


def build_clock(clock: ClockParameters) -> Model:
    width, depth, height = clock.size
    builder, radius, face_z = ModelBuilder(), min(width, height) / 2, depth - 1.4
    marker = create_plate(radius * 0.04, radius * 0.15, 0.3, 0).translate(0, radius * 0.72, face_z)
    match clock.style:
        case "plain" | "station":
            outline = create_outline(clock.shape, width, height)
            is_station = clock.style == "station"
            builder.add(
                PRIMARY_PAINT,
                _create_moulding(outline, radius * (0.15 if is_station else 0.06), depth),
            )
            dial = create_panel(get_outline_points(inset_outline(outline, 0.5)), face_z, 0)
            builder.add(WHITE_PAINT if is_station else PRIMARY_PAINT, dial.translate(z=face_z / 2))
            builder.add(IRON, _repeat_around_dial(marker, 12))
            if is_station:
                tick = create_plate(radius * 0.012, radius * 0.06, 0.3, 0)
                builder.add(IRON, _repeat_around_dial(tick.translate(0, radius * 0.77, face_z), 60))
        case "skeleton":
            hoops = (create_hoop(size, 0.8) for size in (radius - 0.8, radius * 0.66))
            numeral = create_plate(radius * 0.06, radius * 0.32, 0.8).translate(y=radius * 0.82)
            spoke = create_plate(0.8, radius * 0.66, 0.6).translate(y=radius * 0.33)
            builder.add(PRIMARY_PAINT, *(hoop.translate(z=0.8) for hoop in hoops))
            builder.add(
                PRIMARY_PAINT, _repeat_around_dial(numeral, 12), _repeat_around_dial(spoke, 4)
            )
            builder.add(PRIMARY_PAINT, create_disc(radius * 0.14, face_z))
        case "starburst" | "ball":
            ray = create_panel(
                [(-radius * 0.09, 0), (radius * 0.09, 0), (0.2, radius), (-0.2, radius)], 1, 0
            )
            if clock.style == "ball":
                ray = create_ball(depth).translate(y=radius - depth / 2)
                spoke = create_plate(0.5, radius - 1, 0.5).translate(
                    y=radius / 2 - 0.5, z=depth / 2
                )
                builder.add(clock.metal, _repeat_around_dial(spoke, 12))
            builder.add(clock.wood, _repeat_around_dial(ray.translate(z=depth / 2), 12))
            builder.add(PRIMARY_PAINT, create_disc(radius * 0.34, face_z))
    for length, angle in ((0.45, 55), (0.68, -60)):
        hand = create_plate(radius * 0.045, radius * length, 0.5).translate(y=radius * length * 0.4)
        builder.add(IRON, hand.rotate_z(angle).translate(z=face_z + 0.5))
    builder.add(clock.metal, create_disc(radius * 0.05, 1.4, 12).translate(z=face_z))
    return builder.build()


WALL_MIRROR = Family("mirror", MirrorParameters, build_mirror)
PICTURES = Family("pictures", PictureParameters, build_pictures)
CLOCK = Family("clock", ClockParameters, build_clock)

"""Draws furniture, fittings and stairs, each with its back on y = 0."""

import string
from collections.abc import Callable
from dataclasses import dataclass, replace
from itertools import pairwise

import numpy as np
import shapely

from training.generator.canvas import Canvas, Font, Pen, Point, get_arc_points, get_box_points
from training.generator.layout import Layout, Segment
from training.generator.sampling import WHITE, Color, Sampler
from training.generator.style import Style


@dataclass(frozen=True)
class Symbol:
    """Draws in a unit square that is stretched to `width` x `depth` metres."""

    canvas: Canvas
    sampler: Sampler
    width: float
    depth: float
    pen: Pen
    fill: Color | None

    def draw_box(
        self, left: float = 0, top: float = 0, right: float = 1, bottom: float = 1
    ) -> None:
        self.canvas.draw_polygon(get_box_points(left, top, right, bottom), self.pen, self.fill)

    def draw_ellipse(self, center: Point, radii: Point) -> None:
        self.canvas.draw_polygon(get_arc_points(center, radii), self.pen, self.fill)

    def draw_line(self, *points: Point) -> None:
        self.canvas.draw_line(points, self.pen)

    def get_divisions(self, spacing: float) -> list[float]:
        return [float(x) for x in np.linspace(0, 1, max(round(self.width / spacing), 1) + 1)]


def draw_bed(symbol: Symbol) -> None:
    symbol.draw_box()
    for left, right in pairwise(symbol.get_divisions(0.8)):
        symbol.draw_box(left + 0.07, 0.04, right - 0.07, 0.2)
    symbol.draw_line((0, 0.27), (1, 0.27), (0, symbol.sampler.choice((0.27, 0.33, 0.6))))


def draw_sofa(symbol: Symbol) -> None:
    arm = 0.16 / symbol.width
    symbol.draw_box()
    for left, right in pairwise(symbol.get_divisions(0.7)):
        symbol.draw_box(max(left, arm), 0.24, min(right, 1 - arm), 1.03)


def draw_table(symbol: Symbol) -> None:
    for left, right in pairwise(symbol.get_divisions(0.6)):
        for top in (0.05, 0.7):
            symbol.draw_box(left + 0.05, top, right - 0.05, top + 0.25)
    if symbol.sampler.is_chosen(0.3):
        symbol.draw_ellipse((0.5, 0.5), (0.5, 0.33))
    else:
        symbol.draw_box(0, 0.22, 1, 0.78)


def draw_counter(symbol: Symbol) -> None:
    symbol.draw_box()
    has_units = symbol.sampler.is_chosen(0.5)
    for left, right in pairwise(symbol.get_divisions(0.6)):
        size, kind = right - left, symbol.sampler.randrange(9)
        if has_units:
            symbol.draw_box(left, 0, right, 1)
        if kind == 0:
            for x, y in ((0.3, 0.3), (0.7, 0.3), (0.3, 0.7), (0.7, 0.7)):
                symbol.draw_ellipse((left + size * x, y), (size * 0.14, 0.14))
        elif kind == 1:
            symbol.draw_box(left + size * 0.15, 0.2, right - size * 0.15, 0.85)
            symbol.draw_ellipse((left + size / 2, 0.5), (size * 0.05, 0.05))
        elif kind == 2:
            symbol.draw_line((left, 0), (right, 1), (right, 0), (left, 1), (left, 0))
        elif kind == 3:
            symbol.draw_line(
                (left, 0), (left + size * 0.6, 0.3), (left + size * 0.4, 0.7), (right, 1)
            )
        elif kind == 4:
            font = Font(0, 400, 0.22, 0.9, symbol.pen.color)
            text = "".join(symbol.sampler.choices(string.ascii_uppercase, k=2))
            symbol.canvas.draw_text(text, (left + size / 2, 0.5), font)
    if symbol.sampler.is_chosen(0.5):
        upper_pen = replace(symbol.pen, dash_length_m=symbol.sampler.choice((0, 0.08, 0.08)))
        symbol.canvas.draw_line([(0, 0.55), (1, 0.55)], upper_pen)


def draw_wardrobe(symbol: Symbol) -> None:
    symbol.draw_box()
    kind = symbol.sampler.randrange(5)
    for left, right in pairwise(symbol.get_divisions(0.12 if kind == 0 else 0.55)):
        if kind == 0:
            symbol.draw_line((left, 0.5), (right, 0.5), (right, 0.15), ((left + right) / 2, 0.85))
        elif kind < 4:
            symbol.draw_box(left, 0, right, 1)
        if kind == 1:
            symbol.draw_line((left, 0), (right, 1), (right, 0), (left, 1))
        elif kind == 2:
            symbol.draw_line((left, 1), (right - (right - left) * 0.1, 1.35))


def draw_bath(symbol: Symbol) -> None:
    symbol.draw_box()
    basin = shapely.box(0.27, 0.32, 0.73, 0.68).buffer(0.21, quad_segs=4)
    symbol.canvas.draw_shape(basin, symbol.pen, WHITE)
    symbol.draw_ellipse((0.2, 0.5), (0.02, 0.04))


def draw_toilet(symbol: Symbol) -> None:
    symbol.draw_ellipse((0.5, 0.6), (0.42, 0.4))
    symbol.draw_box(0, 0, 1, 0.28)


def draw_basin(symbol: Symbol) -> None:
    symbol.draw_box()
    symbol.draw_ellipse((0.5, 0.55), (0.36, 0.33))


def draw_shower(symbol: Symbol) -> None:
    symbol.draw_box()
    symbol.draw_line((0, 0), (1, 1), (1, 0), (0, 1))
    if symbol.sampler.is_chosen(0.5):
        symbol.draw_box(0.1, 0.1, 0.9, 0.9)


def draw_plant(symbol: Symbol) -> None:
    radii = 0.3 + 0.12 * symbol.sampler.sample_noise(21, 1)
    leaves = get_arc_points((0, 0), (1, 1)) * radii + 0.5
    symbol.canvas.draw_polygon(leaves, symbol.pen, symbol.fill)


def draw_car(symbol: Symbol) -> None:
    for inset in (0, 0.04, 0.12):
        body = shapely.box(0.14 + inset * 2, 0.14 + inset, 0.86 - inset, 0.86 - inset)
        symbol.canvas.draw_shape(body.buffer(0.14, quad_segs=3), symbol.pen, symbol.fill)
    symbol.draw_box(0.42, 0.2, 0.76, 0.8)
    symbol.draw_line(
        (0.03, 0.25), (0.26, 0.14), (0.42, 0.2), (0.42, 0.8), (0.26, 0.86), (0.03, 0.75)
    )


def draw_bench(symbol: Symbol) -> None:
    for top, bottom in pairwise(np.linspace(0, 1, round(symbol.depth / 0.11) + 1)):
        symbol.draw_box(0, top, 1, bottom)


def draw_stairs(symbol: Symbol) -> None:
    symbol.draw_box()
    has_winder = symbol.sampler.is_chosen(0.5)
    start = min(symbol.depth / symbol.width, 0.5) if has_winder else 0
    for x in symbol.get_divisions(symbol.sampler.uniform(0.18, 0.3)):
        if x >= start:
            symbol.draw_line((x, 0), (x, 1))
    for tip in ((0, 0), (0, 0.55), (start / 2, 0), (start, 0)) if has_winder else ():
        symbol.draw_line((start, 1 if symbol.depth < 1.4 else 0.5), tip)
    if symbol.sampler.is_chosen(0.6):
        symbol.draw_line((0.9, 0.5), (0.2, 0.5), (0.26, 0.4), (0.26, 0.6), (0.2, 0.5))
    if symbol.sampler.is_chosen(0.3):
        symbol.draw_box(start, 0.95, 1, 1)


def draw_spiral_stairs(symbol: Symbol) -> None:
    symbol.draw_ellipse((0.5, 0.5), (0.5, 0.5))
    for x, y in get_arc_points((0.5, 0.5), (0.5, 0.5))[:16]:
        symbol.draw_line((0.5, 0.5), (x, y))


# (function, width range, depth range, whether it stands against a wall, weight)
SYMBOLS: list[tuple[Callable[[Symbol], None], Point, Point, bool, float]] = [
    (draw_bed, (0.9, 1.9), (1.9, 2.1), True, 2),
    (draw_sofa, (0.8, 2.6), (0.8, 1), True, 2),
    (draw_table, (0.9, 2.2), (1.3, 1.7), False, 1.5),
    (draw_counter, (1.2, 4.5), (0.55, 0.68), True, 4),
    (draw_wardrobe, (0.5, 3), (0.35, 0.65), True, 4),
    (draw_bath, (1.4, 1.8), (0.65, 0.8), True, 1.5),
    (draw_toilet, (0.35, 0.48), (0.6, 0.72), True, 2),
    (draw_basin, (0.45, 0.8), (0.38, 0.6), True, 2),
    (draw_shower, (0.6, 1), (0.6, 1), True, 1.5),
    (draw_plant, (0.4, 0.9), (0.4, 0.9), False, 0.7),
    (draw_car, (3.6, 4.4), (1.6, 1.8), False, 1.5),
    (draw_bench, (1.2, 2.4), (0.5, 1.3), True, 0.8),
    (draw_stairs, (1.6, 3.8), (0.75, 1.1), True, 2),
    (draw_stairs, (1.8, 3), (1.6, 2), True, 0.7),
    (draw_spiral_stairs, (1.4, 1.8), (1.4, 1.8), False, 0.3),
    (Symbol.draw_box, (0.4, 2), (0.35, 0.8), True, 2),
    (Symbol.draw_box, (0.6, 2.4), (0.5, 1.6), False, 1),
]


def draw_furniture(canvas: Canvas, sampler: Sampler, layout: Layout, style: Style) -> None:
    fills: list[Color | None] = [sampler.choice((WHITE, WHITE, None))]
    if sampler.is_chosen(0.55 if style.has_colored_floors else 0.15):
        fills += [sampler.sample_color((0, 0.5), (0.45, 1)), sampler.sample_gray(120, 235)]
    occupied = [door.get_shape(0, 0.35) for door in layout.doors]
    for room in shapely.get_parts(shapely.difference(layout.footprint, layout.wall_shape)):
        if room.area < 0.6 or not sampler.is_chosen(style.clutter):
            continue
        corners = shapely.orient_polygons(room.simplify(0.01)).exterior.coords
        sides = [Segment(start, end, 0, False) for start, end in pairwise(corners)]
        bounds = room.buffer(0.02, join_style="mitre")
        for side in sampler.choices(
            sides, [side.length for side in sides], k=sampler.randint(5, 14)
        ):
            draw, widths, depths, is_against_wall, _ = sampler.choices(
                SYMBOLS, [entry[-1] for entry in SYMBOLS]
            )[0]
            width, depth = min(sampler.uniform(*widths), side.length), sampler.uniform(*depths)
            start = sampler.choice((0, 1, sampler.random())) * (side.length - width)
            offset = (
                sampler.choice((0, 0, 0, 0.05)) if is_against_wall else sampler.uniform(0.4, 1.6)
            )
            extent = side.get_box(start + 0.01, start + width - 0.01, offset, offset + depth)
            if width < widths[0] * 0.8 or not bounds.contains(extent):
                continue
            if shapely.intersects(extent, occupied).any():
                continue
            occupied.append(extent)
            local = canvas.transform(side.get_point(start, offset), side.angle, (width, depth))
            pen = replace(style.furniture_pen, dash_length_m=0.08 * sampler.is_chosen(0.06))
            draw(Symbol(local, sampler, width, depth, pen, sampler.choice(fills)))

"""Draws the text, dimension lines and marks that surround a plan's walls."""

import string
from dataclasses import replace

import numpy as np
import shapely

from training.generator.canvas import Canvas, Font, Pen, Point, get_arc_points, get_box_points
from training.generator.layout import Layout
from training.generator.sampling import WHITE, Sampler
from training.generator.style import Style

ROOM_NAMES = [
    "Bedroom",
    "Kitchen",
    "Living Room",
    "Hall",
    "Bath",
    "WC",
    "Dining",
    "Utility",
    "Study",
    "Garage",
    "Closet",
    "Entry",
    "Office",
    "Terrace",
    "Store",
    "Lift",
    "Family Room",
    "First Floor",
]


def sample_text(sampler: Sampler) -> str:
    name = sampler.choice(ROOM_NAMES)
    first, second = sampler.uniform(1, 20), sampler.uniform(1, 12)
    return sampler.choice(
        (
            name,
            name.upper(),
            "".join(sampler.choices(string.ascii_uppercase + "HHKKTLEI", k=sampler.randint(1, 6))),
            f"{first:.1f} m²",
            f"{first:.2f} x {second:.2f}m",
            f"{first:.0f}'{second:.0f}\" x {second:.0f}'1\"",
        )
    )


def draw_handwriting(canvas: Canvas, sampler: Sampler, center: Point, pen: Pen) -> None:
    size, count = sampler.uniform(0.08, 0.22), sampler.randint(40, 160)
    phases = np.cumsum(0.55 + 0.25 * sampler.sample_noise(count))
    heights = np.interp(np.arange(count) / 9, np.arange(20), sampler.sample_noise(20)) * 0.6 + 1
    x = np.linspace(-1, 1, count) * count / 22 + 0.6 * np.cos(phases)
    points = np.column_stack([x, heights * np.sin(phases)]) * size
    canvas.transform(center, sampler.gauss(0, 0.2)).draw_line(points, pen)


def draw_dimension(
    canvas: Canvas, sampler: Sampler, stops: list[float], pen: Pen, font: Font
) -> None:
    """Draw a dimension chain along the x axis with a mark at each of `stops`."""
    canvas.draw_line([(stops[0], 0), (stops[-1], 0)], pen)
    has_arrows, extension = sampler.is_chosen(0.4), sampler.choice((0.1, 0.15, 0.5))
    for index, x in enumerate(stops):
        canvas.draw_line([(x, -0.1), (x, extension)], pen)
        if has_arrows:
            tail = x + (0.18 if index == 0 else -0.18)
            canvas.draw_polygon([(x, 0), (tail, 0.05), (tail, -0.05)], pen, pen.color)
        else:
            canvas.draw_line([(x - 0.08, 0.08), (x + 0.08, -0.08)], pen)
        if index:
            center = ((x + stops[index - 1]) / 2, -font.height_m * 0.6)
            is_vertical = abs(canvas.matrix[0, 0]) < abs(canvas.matrix[1, 0])
            canvas.draw_text(f"{x - stops[index - 1]:.2f}", center, font, bool(is_vertical))


def draw_room_labels(canvas: Canvas, sampler: Sampler, layout: Layout, style: Style) -> None:
    font, pen = style.font, style.symbol_pen
    line_count = sampler.choice((0, 1, 1, 2, 3)) if style.clutter else sampler.choice((0, 0, 1))
    is_handwritten = style.family == "sketch" and sampler.is_chosen(0.6)
    has_dimensions = sampler.is_chosen(0.2) and style.clutter > 0
    for room in layout.rooms:
        center = room.representative_point()
        room_font = font if room.area > 5 else replace(font, height_m=font.height_m * 0.6)
        for index in range(line_count if room.area > 3 else min(line_count, 1)):
            position = (center.x, center.y + (index - line_count / 2 + 0.5) * font.height_m * 1.15)
            if is_handwritten:
                draw_handwriting(canvas, sampler, position, pen)
            else:
                canvas.draw_text(sample_text(sampler), position, room_font)
        left, top, right, bottom = room.bounds
        if has_dimensions and room.area > 5:
            local = canvas.transform((0, sampler.uniform(top + 0.4, bottom - 0.4)))
            small_font = replace(font, height_m=0.2)
            draw_dimension(local, sampler, [left + 0.1, right - 0.1], pen, small_font)
        if not style.is_single_line and sampler.is_chosen(0.16 * style.clutter):
            # A change of floor, a beam or a void.
            x = sampler.uniform(left, right)
            lines = [[(x, top), (x, bottom)]]
            if sampler.is_chosen(0.3):
                lines = [[(left, top), (right, bottom)], [(left, bottom), (right, top)]]
            dashed = replace(pen, dash_length_m=sampler.choice((0, 0.1, 0.1, 0.2)))
            canvas.draw_clipped_lines(lines, room, dashed)


def draw_emblem(canvas: Canvas, sampler: Sampler, style: Style) -> None:
    """Draw a compass, an arrow, a scale bar, a logo or a sign around the origin."""
    pen, kind = style.symbol_pen, sampler.randrange(5)
    color = sampler.choice((pen.color, sampler.sample_color((0.5, 1), (0.3, 0.9))))
    if kind == 0:
        canvas.draw_line(get_arc_points((0, 0), (0.5, 0.5)), pen)
        for index in range(4):
            ray = canvas.transform((0, 0), index * np.pi / 2)
            ray.draw_polygon([(0, 0), (0.8, 0), (0.15, 0.15)], pen, color)
    elif kind == 1:
        arrow = [(0, -0.4), (0.25, 0), (0.1, 0), (0.1, 0.3), (-0.1, 0.3), (-0.1, 0), (-0.25, 0)]
        canvas.draw_polygon(arrow, None, color)
    elif kind == 2:
        for index in range(-2, 3):
            box = get_box_points(index * 0.6, 0, index * 0.6 + 0.6, 0.12)
            canvas.draw_polygon(box, pen, WHITE if index % 2 else color)
    else:
        width = 1.6 if kind == 3 else 0.3
        canvas.draw_polygon(get_box_points(-width, -0.35, width, 0.35), None, color)
        text = sample_text(sampler)[: 12 if kind == 3 else 1]
        canvas.draw_text(text, (0, 0), replace(style.font, color=WHITE, height_m=0.45))


def draw_margins(canvas: Canvas, sampler: Sampler, layout: Layout, style: Style) -> None:
    left, top, right, bottom = shapely.bounds(layout.wall_shape)
    pen = Pen(style.symbol_pen.color, sampler.randint(1, style.furniture_pen.width_px))
    corners = get_box_points(left, top, right, bottom)
    has_dimensions = sampler.is_chosen(0.5 * style.clutter)
    for index in range(4):
        side = canvas.transform(corners[index], index * np.pi / 2)
        length = bottom - top if index % 2 else right - left
        distance = sampler.uniform(0.3, 0.8)
        for _ in range(sampler.randint(0, 3) if has_dimensions else 0):
            stops = [0, length, *(sampler.uniform(0, length) for _ in range(sampler.randint(0, 5)))]
            font = replace(style.font, height_m=0.22)
            draw_dimension(side.transform((0, -distance)), sampler, sorted(stops), pen, font)
            distance += sampler.uniform(0.3, 0.5)
        position = (sampler.uniform(0, length), -distance - sampler.uniform(0.2, 0.8))
        if sampler.is_chosen(0.4):
            font = replace(
                style.font, height_m=sampler.uniform(0.25, 0.9), weight=sampler.choice((400, 800))
            )
            text = f"{sample_text(sampler)} {sample_text(sampler)}"
            side.draw_text(text, position, font, index % 2 == 1)
        elif style.clutter and sampler.is_chosen(0.4):
            draw_emblem(side.transform(position), sampler, style)
    if style.family != "sketch" and sampler.is_chosen(0.15):
        gap = sampler.uniform(0.8, 2)
        frame = get_box_points(left - gap, top - gap, right + gap, bottom + gap)
        canvas.draw_line(frame, Pen(pen.color, sampler.randint(1, 5)))


def draw_technical_marks(canvas: Canvas, sampler: Sampler, layout: Layout, style: Style) -> None:
    """Draw the grid axes, codes, leaders and pen notes of a working drawing."""
    if style.is_single_line or not sampler.is_chosen(0.65 * style.clutter):
        return
    left, top, right, bottom = shapely.bounds(layout.wall_shape)
    pen, font = style.symbol_pen, replace(style.font, height_m=sampler.uniform(0.13, 0.24))
    for wall in sampler.choices(layout.walls, k=sampler.randint(0, 3)):
        axis = [wall.get_point(-20), wall.get_point(20)]
        canvas.draw_line(
            axis, Pen(pen.color, sampler.randint(1, pen.width_px), sampler.choice((0, 0.15, 0.4)))
        )
    for wall in sampler.choices(layout.walls, k=sampler.randint(0, 24)):
        offset = sampler.sample_sign() * (wall.thickness / 2 + sampler.uniform(0.1, 0.5))
        position = wall.get_point(sampler.uniform(0, wall.length), offset)
        canvas.draw_text(sample_text(sampler), position, font, abs(np.sin(wall.angle)) > 0.7)
    for _ in range(sampler.randint(0, 10)):
        x, y = sampler.uniform(left, right), sampler.uniform(top, bottom)
        kind, radius = sampler.randrange(8), sampler.sample_log_uniform(0.1, 0.9)
        if kind == 0:
            ink = sampler.choice((pen.color, (40, 50, 170), (200, 40, 40)))
            draw_handwriting(canvas, sampler, (x, y), Pen(ink, sampler.randint(2, 4)))
        elif kind == 1:
            canvas.draw_line([(x, y), (x + sampler.gauss(0, 1.5), y + sampler.gauss(0, 1.5))], pen)
        elif kind == 2:
            draw_emblem(canvas.transform((x, y), 0, (0.5, 0.5)), sampler, style)
        elif kind == 3:
            box = get_box_points(x - 0.7, y - font.height_m, x + 0.7, y + font.height_m)
            canvas.draw_line(box, pen)
            canvas.draw_text(sample_text(sampler)[:8], (x, y), font)
        elif kind == 4:
            marker = Pen(sampler.sample_color((0.5, 1), (0.1, 0.9)), sampler.randint(3, 7))
            for sign in (-1, 1):
                canvas.draw_line([(x - 0.25, y - sign * 0.25), (x + 0.25, y + sign * 0.25)], marker)
        else:
            circle_pen = replace(pen, dash_length_m=sampler.choice((0, 0.1)))
            canvas.draw_line(get_arc_points((x, y), (radius, radius)), circle_pen)

"""Draws images that hold no plan: blank paper, text, tables and photographs of rooms."""

from dataclasses import replace

import cv2
import numpy as np
import shapely

from training.generator.annotations import draw_emblem, draw_handwriting, sample_text
from training.generator.canvas import Canvas, Pen, get_arc_points, get_box_points
from training.generator.sampling import Sampler
from training.generator.style import Style


def draw_ruling(canvas: Canvas, sampler: Sampler, width: float, height: float) -> None:
    """Draw lined or squared paper."""
    pen = Pen(sampler.sample_color((0, 0.25), (0.72, 0.95)), sampler.randint(1, 2))
    spacing = sampler.uniform(14, 60) / canvas.pixels_per_meter
    for degrees in (0, 90)[: sampler.choice((1, 2, 2))]:
        canvas.draw_hatching(shapely.box(0, 0, width, height), spacing, degrees, pen)


def draw_document(canvas: Canvas, sampler: Sampler, style: Style, size: float) -> None:
    y = sampler.uniform(0.3, 1.5)
    while y < size:
        font = replace(style.font, height_m=sampler.sample_log_uniform(0.15, 0.6))
        kind, column_count = sampler.randrange(4), sampler.randint(2, 6)
        for _ in range(sampler.randint(2, 9)):
            row_height = font.height_m * (2 if kind == 0 else 1.3)
            if kind == 0:
                cell_width = (size - 2) / column_count
                for left in 1 + np.arange(column_count) * cell_width:
                    cell = get_box_points(left, y, left + cell_width, y + row_height)
                    canvas.draw_line(cell, style.symbol_pen)
                    center = (left + cell_width / 2, y + row_height / 2)
                    canvas.draw_text(sample_text(sampler), center, font)
            elif kind == 1:
                for x in np.arange(1.5, size - 1, 2):
                    draw_handwriting(canvas, sampler, (x, y), style.symbol_pen)
            else:
                words = [sample_text(sampler) for _ in range(int(size / font.height_m / 5))]
                canvas.draw_text(" ".join(words), (size / 2, y), font)
            y += row_height
        if sampler.is_chosen(0.3):
            canvas.draw_line([(1, y), (size - 1, y)], Pen(font.color, sampler.randint(1, 8)))
        elif sampler.is_chosen(0.3):
            draw_emblem(canvas.transform((sampler.uniform(1, size), y + 0.4)), sampler, style)
        y += sampler.uniform(0.3, 1)


def draw_room_photo(canvas: Canvas, sampler: Sampler, size: float) -> None:
    """Draw walls in perspective, behind frames, shelves and furniture, with uneven surfaces."""
    saturation = (0, sampler.uniform(0.1, 0.8))
    left, top = (size * sampler.uniform(-0.1, 0.35) for _ in range(2))
    right, bottom = (size * sampler.uniform(0.6, 1.1) for _ in range(2))
    inner, outer = get_box_points(left, top, right, bottom), get_box_points(0, 0, size, size)
    is_cut_out = sampler.is_chosen(0.25)
    if not is_cut_out:
        canvas.image[:] = sampler.sample_color(saturation, (0.5, 1))
    for index in range(0 if is_cut_out else 4):
        face = shapely.make_valid(
            shapely.Polygon([inner[index], inner[index + 1], outer[index + 1], outer[index]])
        )
        canvas.draw_shape(face, None, sampler.sample_color(saturation, (0.3, 1)))
        if sampler.is_chosen(0.3):
            pen = Pen(sampler.sample_color(saturation, (0.2, 0.7)), 2)
            canvas.draw_hatching(face, sampler.uniform(0.2, 0.9), sampler.uniform(0, 180), pen)
    for _ in range(sampler.randint(3, 22)):
        width, height = (size * sampler.sample_log_uniform(0.03, 0.5) for _ in range(2))
        origin = (sampler.uniform(0, size - width), sampler.uniform(0, size - height))
        local = canvas.transform(origin, sampler.gauss(0, 0.08), (width, height))
        color = sampler.sample_color(saturation, (0.05, 1))
        pen = Pen(sampler.sample_color(saturation, (0.05, 1)), sampler.randint(2, 16))
        kind = sampler.randrange(4)
        if kind == 0:
            local.draw_polygon(get_arc_points((0.5, 0.5), (0.5, 0.5)), None, color)
            continue
        corners = np.array(get_box_points(0, 0, 1, 1)[:4]) + 0.05 * sampler.sample_noise(4, 2)
        local.draw_polygon(corners, pen if kind == 1 else None, color)
        for position in np.linspace(0.05, 0.95, sampler.randint(2, 5)) if kind < 3 else ():
            shelf, leg = [(0, position), (1, position)], [(position, 1), (position, 1.6)]
            local.draw_line(shelf if kind == 1 else leg, pen)
    height_px, width_px = canvas.image.shape[:2]
    shading = sum(
        sampler.uniform(0, 0.09) * sampler.sample_field(height_px, width_px, period_px)
        for period_px in (6, 40, 200)
    )
    if not is_cut_out:
        canvas.image[:] = cv2.convertScaleAbs(canvas.image * np.atleast_3d(1 + shading))

"""Draws balconies, terraces, steps, eaves, cars and trees. None of their edges is a wall."""

from dataclasses import replace

import shapely

from training.generator.annotations import sample_text
from training.generator.canvas import Canvas, Pen, get_arc_points
from training.generator.furniture import Symbol, draw_car, draw_plant, draw_table
from training.generator.layout import Layout, Segment
from training.generator.sampling import Sampler
from training.generator.style import Style


def draw_terrace(
    canvas: Canvas, sampler: Sampler, side: Segment, layout: Layout, style: Style
) -> None:
    pen = replace(style.furniture_pen, dash_length_m=sampler.choice((0, 0, 0, 0, 0.15)))
    area = side.get_box(0, side.length * sampler.uniform(0.6, 1.6), 0, -sampler.uniform(0.8, 2.4))
    fill = sampler.sample_color((0, 0.4), (0.7, 1)) if style.has_colored_floors else None
    shape = shapely.difference(area, layout.footprint)
    canvas.draw_shape(shape, pen, fill)
    if sampler.is_chosen(0.35):
        railing = area.buffer(sampler.uniform(0.03, 0.06), join_style="mitre")
        canvas.draw_shape(shapely.difference(railing, layout.footprint), pen)
    spacing = sampler.sample_log_uniform(0.09, 0.5)
    paving_pen = Pen(pen.color, sampler.randint(1, pen.width_px))
    for degrees in sampler.choice(((), (), (), (0,), (90,), (0, 90), (0, 90), (45, 135))):
        canvas.draw_hatching(shape, spacing, degrees, paving_pen)
    canvas.draw_text(sample_text(sampler), (area.centroid.x, area.centroid.y), style.font)


def draw_outdoor_areas(canvas: Canvas, sampler: Sampler, layout: Layout, style: Style) -> None:
    pen = style.furniture_pen
    sides = [wall for wall in layout.walls if wall.is_exterior and wall.length > 1]
    for side in sampler.choices(sides, k=sampler.choice((0, 1, 1, 2, 3))):
        draw_terrace(canvas, sampler, side, layout, style)
    for side in sampler.choices(sides, k=sampler.choice((0, 0, 0, 1, 2))):
        draw, width, depth = sampler.choice(
            ((draw_car, 4.2, 1.75), (draw_plant, 1.2, 1.2), (draw_table, 1.5, 1.5))
        )
        origin = side.get_point(0, -sampler.uniform(0.4, 0.9))
        local = canvas.transform(origin, side.angle, (width, -depth))
        if not side.get_box(0, width, -0.4, -0.9 - depth).intersects(layout.footprint):
            fill = sampler.choice((None, pen.color)) if draw is draw_plant else None
            draw(Symbol(local, sampler, width, depth, pen, fill))
    for door in layout.doors:
        for index in range(sampler.choice((0, 0, 1, 3)) if door.is_exterior else 0):
            canvas.draw_shape(door.get_box(-0.2, door.length + 0.2, 0, -0.9 - 0.28 * index), pen)
    for _ in range(sampler.randint(1, 2) if sampler.is_chosen(0.35 * style.clutter) else 0):
        outline = sampler.choice((layout.footprint, shapely.envelope(layout.footprint)))
        eaves = shapely.buffer(outline, sampler.uniform(0.45, 1.2), join_style="mitre")
        canvas.draw_shape(eaves, replace(pen, dash_length_m=sampler.choice((0, 0.12, 0.25))))
    for side in sampler.choices(sides, k=sampler.choice((0, 0, 2))):
        # Posts.
        post = get_arc_points(side.get_point(0, -sampler.uniform(1, 2)), (0.1, 0.1), 45, 405)[::5]
        canvas.draw_polygon(post, pen, sampler.choice((None, pen.color)))

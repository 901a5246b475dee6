"""Draws door and window symbols, with x along the wall from the opening's start."""

from dataclasses import dataclass, replace

import numpy as np

from training.generator.canvas import Canvas, Pen, get_arc_points, get_box_points
from training.generator.layout import Layout, Segment
from training.generator.sampling import WHITE, Color, Sampler
from training.generator.style import Style

# Offsets of a window's lines from the centre line, in half thicknesses of the wall.
WINDOW_LINE_OFFSETS = [
    (-1, 0, 1),
    (-1, 0, 1),
    (-1, -0.25, 0.25, 1),
    (-1, -0.25, 0.25, 1),
    (-1, 1),
    (-0.3, 0.3),
    (0,),
    (-1, -0.5, 1),
    (-1, -0.6, -0.2),
    (-0.6, -0.2, 1),
    (-1, -0.6, -0.2, 0.2, 1),
]
MIN_DOUBLE_DOOR_WIDTH_M = 1.12


@dataclass(frozen=True)
class DoorStyle:
    swing: str
    degrees: float
    leaf_thickness: float
    leaf_fill: Color
    swing_fill: Color | None
    swing_pen: Pen
    threshold_offsets: tuple[float, ...]
    gap_fill: Color | None
    has_frame: bool


def sample_door_style(sampler: Sampler, style: Style) -> DoorStyle:
    swing = sampler.choices(("arc", "chord", "leaf", "gap"), (74, 8, 17, 1))[0]
    if style.is_single_line and sampler.is_chosen(0.4):
        swing = "gap"
    pen = style.symbol_pen
    is_outlined = style.interior_wall.fill == WHITE
    thresholds = (
        (),
        (),
        (-1, 1),
        (1,),
        (-1, 1) if is_outlined else (),
        (0,) if is_outlined else (),
    )
    return DoorStyle(
        swing,
        sampler.uniform(18, 60)
        if swing == "leaf"
        else sampler.choice((90, 90, 90, 90, 75, 45, 30)),
        sampler.choice((0, 0, 0.03, 0.05)),
        sampler.choice((WHITE, pen.color)),
        sampler.choice((WHITE, sampler.sample_gray(190, 240))) if sampler.is_chosen(0.15) else None,
        Pen(pen.color, sampler.randint(1, pen.width_px), 0.06 if sampler.is_chosen(0.1) else 0),
        () if style.is_single_line else sampler.choice(thresholds),
        WHITE if sampler.is_chosen(0.4) else None,
        sampler.is_chosen(0.25),
    )


def draw_leaf(canvas: Canvas, width: float, door_style: DoorStyle, pen: Pen) -> None:
    """Draw a leaf that is hinged at the origin and swings toward positive y."""
    arc = get_arc_points((0, 0), (width, width), 0, door_style.degrees)
    if door_style.swing == "chord":
        arc = arc[[0, -1]]
    if door_style.swing != "leaf":
        canvas.draw_polygon(np.vstack([(0, 0), arc]), None, door_style.swing_fill)
        canvas.draw_line(arc, door_style.swing_pen)
    leaf = get_box_points(0, -door_style.leaf_thickness, width, 0)
    canvas.transform((0, 0), np.radians(door_style.degrees)).draw_polygon(
        leaf, pen, door_style.leaf_fill
    )


def draw_door(
    canvas: Canvas, sampler: Sampler, door: Segment, door_style: DoorStyle, pen: Pen
) -> None:
    width, half = door.length, door.thickness / 2
    flips = sampler.sample_sign(), sampler.sample_sign()
    local = canvas.transform(door.get_point(width / 2), door.angle, flips).transform(
        (-width / 2, 0)
    )
    local.draw_polygon(get_box_points(0, -half, width, half), None, door_style.gap_fill)
    offsets = door_style.threshold_offsets
    if door.is_exterior and sampler.is_chosen(0.4):
        offsets = sampler.choice(((-1, 1), (-1,), (-1, 0, 1)))
    for offset in offsets:
        local.draw_line([(0, offset * half), (width, offset * half)], pen)
    for x in (0, width - 0.05) if door_style.has_frame else ():
        local.draw_polygon(get_box_points(x, -half - 0.02, x + 0.05, half + 0.02), pen, WHITE)
    is_wide = width > MIN_DOUBLE_DOOR_WIDTH_M
    hinge_y = half * sampler.choice((1, 1, 0))
    if width > 1.9 and sampler.is_chosen(0.5):
        # A garage door.
        for offset in sampler.choice(((0,), (-1, 1), (0.6, 1))):
            local.draw_line([(0, offset * half), (width, offset * half)], pen)
    elif width > 1.9 or sampler.is_chosen(0.3 if is_wide else 0.03):
        # Sliding panels.
        local.draw_polygon(get_box_points(0, -0.05, width * 0.55, 0), pen, WHITE)
        local.draw_polygon(get_box_points(width * 0.45, 0, width, 0.05), pen, WHITE)
    elif sampler.is_chosen(0.12 if is_wide else 0.02):
        # Folding panels.
        for x, step in ((0, width * 0.2), (width, -width * 0.2)):
            local.draw_line([(x, 0), (x + step, 0.3), (x + 2 * step, 0)], pen)
    elif door_style.swing != "gap":
        leaf_width = width / 2 if is_wide or sampler.is_chosen(0.07) else width
        draw_leaf(local.transform((0, hinge_y)), leaf_width, door_style, pen)
        if door.is_exterior and sampler.is_chosen(0.15):
            # An inner and an outer leaf.
            draw_leaf(local.transform((0, -half), 0, (1, -1)), leaf_width, door_style, pen)
        if leaf_width < width:
            draw_leaf(local.transform((width, hinge_y), 0, (-1, 1)), leaf_width, door_style, pen)


def draw_windows(canvas: Canvas, sampler: Sampler, layout: Layout, style: Style) -> None:
    offsets = sampler.choice(WINDOW_LINE_OFFSETS)
    outline = style.exterior_wall.outline
    if style.exterior_wall.fill == WHITE and len(offsets) == 2:
        offsets = (-1, -0.3, 0.3, 1)
    pen = outline if outline and sampler.is_chosen(0.4) else style.symbol_pen
    if not outline and sampler.is_chosen(0.4):
        pen = Pen(style.exterior_wall.fill, sampler.randint(2, 3))
    fill = sampler.choices((WHITE, None, (170, 215, 240), (205, 205, 205)), (12, 3, 2, 1))[0]
    glass_fill = sampler.choice((None, None, None, pen.color, (130, 190, 230)))
    pane_width = sampler.choice((9, 9, 0.6, 1))
    has_sill, has_frame, has_casements = (sampler.is_chosen(odds) for odds in (0.25, 0.3, 0.08))
    for window in layout.windows:
        width, half = window.length, max(window.thickness / 2, 0.09 * style.is_single_line)
        local = canvas.transform(window.start, window.angle)
        local.draw_polygon(get_box_points(0, -half, width, half), None, fill)
        if len(offsets) == 4:
            glass = get_box_points(0, offsets[1] * half, width, offsets[2] * half)
            local.draw_polygon(glass, None, glass_fill)
        for offset in offsets:
            local.draw_line([(0, offset * half), (width, offset * half)], pen)
        for x in np.linspace(0, width, int(width / pane_width) + 2):
            extent = 0.035 if has_frame else 0
            reach = half * (0.5 if has_frame else 1)
            local.draw_polygon(get_box_points(x - extent, -reach, x + extent, reach), pen, WHITE)
        if has_sill:
            local.draw_polygon(get_box_points(-0.06, -half - 0.07, width + 0.06, -half), pen, WHITE)
        if has_casements and width < 1.5:
            for x, sign in ((0, 1), (width, -1)):
                arc = get_arc_points((x, half), (sign * width / 2, width / 2), 0, 90)
                local.draw_line(np.vstack([arc, (x, half)]), style.symbol_pen)
        elif sampler.is_chosen(0.12 * style.clutter):
            # A radiator.
            radiator = get_box_points(width * 0.1, half + 0.06, width * 0.9, half + 0.16)
            local.draw_polygon(radiator, style.furniture_pen)


def draw_openings(canvas: Canvas, sampler: Sampler, layout: Layout, style: Style) -> None:
    draw_windows(canvas, sampler, layout, style)
    door_style = sample_door_style(sampler, style)
    pen = replace(style.symbol_pen, width_px=style.symbol_pen.width_px + sampler.choice((0, 0, 1)))
    for door in layout.doors:
        draw_door(canvas, sampler, door, door_style, pen)

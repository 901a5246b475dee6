"""Composes one labelled page from a seed."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
import shapely

from training.generator import annotations, negatives
from training.generator.camera import Image, degrade_image, distort_geometry
from training.generator.canvas import SUPERSAMPLING, Canvas, Pen, get_box_points
from training.generator.furniture import draw_furniture
from training.generator.layout import Layout, create_layout
from training.generator.openings import draw_openings
from training.generator.outdoors import draw_outdoor_areas
from training.generator.rooms import create_rooms
from training.generator.sampling import Sampler
from training.generator.style import Family, Style, sample_style
from training.generator.walls import draw_floors, draw_walls

NEGATIVE_PROBABILITY = 0.06
MAX_PLAN_SIZE_PX = 500
# A thinner label would not stay connected after resampling.
MIN_LABEL_THICKNESS_PX = 2.4
WALL_LABEL, DOOR_LABEL, WINDOW_LABEL = (255, 0, 0), (255, 255, 0), (255, 0, 255)


@dataclass(frozen=True)
class Page:
    image: Image
    # Coverage of wall (openings included), door and window, one in each channel.
    labels: Image
    pixels_per_meter: float


def create_canvas(width: float, height: float, pixels_per_meter: float) -> Canvas:
    shape = [round(size * pixels_per_meter) * SUPERSAMPLING for size in (height, width)]
    scale = pixels_per_meter * SUPERSAMPLING
    return Canvas(np.full((*shape, 3), 255, np.uint8), np.diag([scale, scale, 1.0]), scale)


def sample_thicknesses(
    sampler: Sampler, style: Style, pixels_per_meter: float
) -> tuple[float, float]:
    if style.is_single_line:
        thickness = sampler.sample_log_uniform(0.3, 3) / pixels_per_meter
        return thickness, thickness
    min_thickness = (2.4 if style.interior_wall.outline else 1.3) / pixels_per_meter
    interior = max(sampler.sample_log_uniform(0.05, 0.18), min_thickness)
    if sampler.is_chosen(0.15):
        interior = max(0.05, min_thickness)
    exterior = interior if sampler.is_chosen(0.15) else sampler.uniform(0.15, 0.48)
    return max(exterior, interior), interior


def draw_labels(canvas: Canvas, layout: Layout, style: Style) -> None:
    min_thickness = MIN_LABEL_THICKNESS_PX * SUPERSAMPLING / canvas.pixels_per_meter
    outline = style.exterior_wall.outline
    padding = (outline.width_px - 1) / 2 / canvas.pixels_per_meter if outline else 0
    canvas.draw_shape(
        shapely.buffer(layout.wall_shape, padding, join_style="mitre"), None, WALL_LABEL
    )
    for segments, label in (
        (layout.walls, WALL_LABEL),
        (layout.doors, DOOR_LABEL),
        (layout.windows, WINDOW_LABEL),
    ):
        for segment in segments:
            widening = max((min_thickness - segment.thickness) / 2, padding)
            canvas.draw_shape(segment.get_shape(0, widening), None, label)


def draw_plan(sampler: Sampler, style: Style) -> tuple[Image, Image]:
    pixels_per_meter = style.pixels_per_meter
    max_size = float(np.clip(MAX_PLAN_SIZE_PX / pixels_per_meter, 6.5, 17))
    width, height = (round(sampler.uniform(0.6, 1) * max_size, 1) for _ in range(2))
    is_simple = style.is_single_line and sampler.is_chosen(0.65)
    density = sampler.choice((0, 0, 0.5)) if is_simple else sampler.uniform(0.5, 0.85)
    layout = create_layout(
        sampler,
        create_rooms(sampler, width, height, is_simple),
        sample_thicknesses(sampler, style, pixels_per_meter),
        density,
        has_details=not style.is_single_line,
    )
    margin = sampler.uniform(0.4, min(2.4, 100 / pixels_per_meter))
    page = create_canvas(width + 2 * margin, height + 2 * margin, pixels_per_meter)
    if sampler.is_chosen(0.3 if style.family == "sketch" else 0.02):
        negatives.draw_ruling(page, sampler, width + 2 * margin, height + 2 * margin)
    elif style.has_colored_floors and sampler.is_chosen(0.15):
        page.image[:] = sampler.sample_color((0, 0.3), (0.7, 1))
    canvas = page.transform((margin, margin))
    if not style.is_single_line:
        draw_outdoor_areas(canvas, sampler, layout, style)
    for draw_layer in (
        draw_floors,
        annotations.draw_margins,
        draw_furniture,
        draw_walls,
        draw_openings,
        annotations.draw_room_labels,
        annotations.draw_technical_marks,
    ):
        draw_layer(canvas, sampler, layout, style)
    if sampler.is_chosen(0.1):
        # The edge of the sheet, of a frame or of a scanner's glass.
        edge = get_box_points(0, 0, width + 2 * margin, height + 2 * margin)
        page.draw_line(edge, Pen(sampler.sample_color((0, 0.8), (0, 0.6)), sampler.randint(4, 36)))
    label_canvas = replace(canvas, image=np.zeros_like(canvas.image))
    draw_labels(label_canvas, layout, style)
    return canvas.image, label_canvas.image


def draw_negative(sampler: Sampler, style: Style) -> tuple[Image, Image]:
    size = 11
    canvas = create_canvas(size, size, sampler.uniform(28, 48))
    kind = sampler.choices(("blank", "document", "room"), (1, 4, 6))[0]
    if kind == "room":
        negatives.draw_room_photo(canvas, sampler, size)
    elif sampler.is_chosen(0.4):
        negatives.draw_ruling(canvas, sampler, size, size)
    if kind == "document":
        negatives.draw_document(canvas, sampler, style, size)
    return canvas.image, np.zeros_like(canvas.image)


def generate_page(seed: int, family: Family | None = None) -> Page:
    """Return the page of `seed`. Without a `family`, a few seeds give a page with no plan."""
    sampler = Sampler(seed)
    is_negative = family is None and sampler.is_chosen(NEGATIVE_PROBABILITY)
    style = sample_style(sampler, family)
    layers = (draw_negative if is_negative else draw_plan)(sampler, style)
    # A crop with four corners only estimates the page's aspect ratio.
    stretch = sampler.uniform(1, 1.4) if sampler.is_chosen(0.3) else 1
    height, width = (size / SUPERSAMPLING for size in layers[0].shape[:2])
    size = round(width * stretch), round(height / stretch)
    image, labels = (
        np.asarray(cv2.resize(layer, size, interpolation=cv2.INTER_AREA), np.uint8)
        for layer in layers
    )
    is_sketch = style.family == "sketch"
    image, labels = distort_geometry(sampler, image, labels, is_sketch)
    return Page(degrade_image(sampler, image, is_sketch), labels, style.pixels_per_meter)

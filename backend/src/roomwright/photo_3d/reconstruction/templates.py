"""Finds starting poses by comparing small pictures of every design from many directions."""

import itertools
import math
from dataclasses import dataclass

import cv2
import numpy as np

from roomwright.photo_3d.reconstruction.alignment import Constraints, solve_pose
from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.edges import blur_image
from roomwright.photo_3d.reconstruction.evidence import Evidence, resize_image, resize_to_area
from roomwright.photo_3d.reconstruction.pose import (
    CENTER_X,
    CENTER_Y,
    PITCH,
    YAW,
    ZOOM,
    get_projections,
    project_points,
)
from roomwright.photo_3d.reconstruction.rasterizer import render_shape
from roomwright.photo_3d.reconstruction.scoring import EDGE_WEIGHT, get_choice_cost, get_span_cost
from roomwright.photo_3d.reconstruction.shape import Shape

_YAWS_DEGREES = (0, 14, 28, 43, 58, 74, 90, 120, 150, 180)
_PITCHES_DEGREES = (8, 20, 34)
_RENDER_SIDE_PX = 56
_GRID_SIZE = (24, 24)
# A template shows its box and this fraction of the box around it.
_PADDING = 0.04
# The margins, as fractions of the photo, that a crop usually leaves around the piece.
_USUAL_MARGIN = 0.07
_BOX_SHIFTS = (-0.07, 0, 0.07)
_STRETCH_COST = 0.12


@dataclass(frozen=True)
class Template:
    shape: Shape
    pose: Array
    # Left, top, right and bottom of the silhouette in image space.
    bounds: Array
    silhouette: Array
    edges: Array


@dataclass(frozen=True)
class Match:
    template: Template
    # Left, top, right and bottom, as fractions of the photo.
    box: Array
    score: float


def _pool_edges(edges: Array) -> Array:
    pooled = blur_image(resize_image(edges, _GRID_SIZE), 0.7).ravel()
    return np.asarray(pooled / (np.linalg.norm(pooled) + 1e-6))


def _create_template(shape: Shape, yaw: float, pitch: float, size: tuple[int, int]) -> Template:
    pose = shape.prior.mean.copy()
    pose[[YAW, PITCH]] = math.radians(yaw), math.radians(pitch)
    projection = get_projections(pose[None])[0]
    projected = projection[:, :3] @ shape.vertices + projection[:, 3:]
    points = projected[:2] / projected[2]
    minimum, maximum = points.min(axis=1), points.max(axis=1)
    scales = size / ((maximum - minimum) * (1 + 2 * _PADDING))
    to_pixels = np.diag((*scales, 1))
    to_pixels[:2, 2] = np.array(size) / 2 - scales * (minimum + maximum) / 2
    rendering = render_shape(shape, pose, size, to_pixels @ projection)
    silhouette = resize_image(rendering.mask.astype(np.float32), _GRID_SIZE)
    edges = _pool_edges(rendering.get_edge_field())
    return Template(shape, pose, np.concatenate([minimum, maximum]), silhouette, edges)


def create_templates(shapes: list[Shape], photo: Array) -> list[Template]:
    """Stretch each view to the photo's aspect ratio, so that the directions of edges compare."""
    height, width = resize_to_area(photo, _RENDER_SIDE_PX).shape[:2]
    yaws = sorted({side * yaw for yaw in _YAWS_DEGREES for side in (-1, 1)} - {-180})
    return [
        _create_template(shape, yaw, pitch, (width, height))
        for shape, yaw, pitch in itertools.product(shapes, yaws, _PITCHES_DEGREES)
        if abs(yaw) <= shape.design.prior.max_yaw_degrees
    ]


def get_usual_box() -> Array:
    return np.repeat((_USUAL_MARGIN, 1 - _USUAL_MARGIN), 2)


def _list_boxes(foreground: Array) -> Array:
    """List boxes around the usual crop and around the bounds of `foreground`."""
    centers = [get_usual_box()]
    rows, columns = np.nonzero(foreground > 0.5)
    if len(rows) > 0.01 * foreground.size:
        corners = np.quantile([columns, rows], (0.001, 0.999), axis=1) + np.array([[0], [1]])
        centers.append((corners / foreground.shape[::-1]).ravel())
    shifts = np.array(list(itertools.product(_BOX_SHIFTS, repeat=4)))
    boxes = [center + shifts * np.tile(center[2:] - center[:2], 2) for center in centers]
    return np.concatenate(boxes).clip(0, 1)


def _get_box_transform(box: Array, photo_size: tuple[int, int], size: tuple[int, int]) -> Array:
    """Return the affine map from the pixels of a template of `size` to those of the photo."""
    extent = (box[2:] - box[:2]) * photo_size
    scales = extent * (1 + 2 * _PADDING) / size
    origin = box[:2] * photo_size - _PADDING * extent + (scales - 1) / 2
    return np.column_stack([np.diag(scales), origin])


def _crop_box(image: Array, box: Array) -> Array:
    size = (3 * _GRID_SIZE[0], 3 * _GRID_SIZE[1])
    transform = _get_box_transform(box, (image.shape[1], image.shape[0]), size)
    return cv2.warpAffine(image, transform, size, flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP)


def match_templates(templates: list[Template], evidence: Evidence) -> list[Match]:
    """Give each template its best box. Return the best match first."""
    boxes = _list_boxes(evidence.foreground)
    crops = [resize_image(_crop_box(evidence.foreground, box), _GRID_SIZE).ravel() for box in boxes]
    edges = np.array([_pool_edges(_crop_box(evidence.edges, box)) for box in boxes])
    silhouettes = np.array([template.silhouette.ravel() for template in templates])
    extents = (boxes[:, 2:] - boxes[:, :2]) * evidence.size
    cell_areas = extents.prod(axis=1) * (1 + 2 * _PADDING) ** 2 / silhouettes.shape[1]
    intersections = silhouettes @ np.array(crops).T * cell_areas
    areas = np.outer(silhouettes.sum(axis=1), cell_areas) + evidence.foreground.sum()
    own_extents = np.array([template.bounds[2:] - template.bounds[:2] for template in templates])
    stretches = np.diff(np.log(own_extents)) - np.diff(np.log(extents)).T
    costs = [get_choice_cost(template.shape.design, template.pose[YAW]) for template in templates]
    scores = (
        intersections / (areas - intersections)
        + EDGE_WEIGHT * np.array([template.edges for template in templates]) @ edges.T
        - _STRETCH_COST * stretches**2
        - np.array(costs)[:, None]
        - get_span_cost(boxes[:, 2:] - boxes[:, :2])
    )
    matches = [
        Match(template, boxes[row.argmax()], row.max())
        for template, row in zip(templates, scores, strict=True)
    ]
    return sorted(matches, key=lambda match: -match.score)


def draw_silhouette(silhouette: Array, box: Array, size: tuple[int, int]) -> Array:
    """Draw a template's `silhouette` into `box` of a picture of `size`."""
    return cv2.warpAffine(silhouette, _get_box_transform(box, size, _GRID_SIZE), size)


def get_initial_pose(match: Match, size: tuple[int, int]) -> Array:
    """Return a pose near the template's whose silhouette fills the match's box."""
    shape, bounds = match.template.shape, match.template.bounds
    box = match.box * np.tile(size, 2) / math.sqrt(size[0] * size[1])
    scales = (box[2:] - box[:2]) / (bounds[2:] - bounds[:2])
    points = shape.vertices[:, :: shape.vertices.shape[1] // 40 + 1]
    projected = project_points(points, shape.height, match.template.pose[None])[0]
    targets = (projected.T - bounds[:2]) * scales + box[:2]
    pose = match.template.pose.copy()
    pose[ZOOM] = np.log(scales).mean()
    pose[[CENTER_X, CENTER_Y]] = (pose[[CENTER_X, CENTER_Y]] - bounds[:2]) * scales + box[:2]
    normals, count = np.repeat(np.eye(2), len(targets), axis=1), targets.size
    for _ in range(2):
        offsets = (targets.T - project_points(points, shape.height, pose[None])[0]).ravel()
        weights = np.full(count, 1e5 / count)
        constraints = Constraints(np.tile(points, 2), normals, offsets, weights, np.zeros(count))
        pose = solve_pose(shape, pose, constraints)
    return pose

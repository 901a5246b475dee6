"""Converts a detected plan to centimetres, so that the marked face has the typed length."""

from dataclasses import replace
from itertools import product

from roomwright import limits
from roomwright.jobs.handler import JobError
from roomwright.jobs.schemas import JobErrorCode
from roomwright.photo_plan.detection.schemas import DetectedPlan
from roomwright.photo_plan.face_corners import FaceCorner, Segment, list_face_corners
from roomwright.photo_plan.perspective import Rectification
from roomwright.photo_plan.schemas import TracedOpening, TracedWall
from roomwright.plans.entities import OpeningType

# The snap radius is the smaller of these fractions, of the picture's diagonal and of the mark.
SNAP_DIAGONAL_FRACTION = 0.035
SNAP_MARK_FRACTION = 0.15
# A mark on the centre line is as near to an outside corner as to the clear face, which wins.
OUTSIDE_DISTANCE_FACTOR = 1.5
MIN_PLAN_EXTENT_CM = 100
MAX_PLAN_EXTENT_CM = 20_000
REFINEMENT_COUNT = 4


def scale_plan(
    plan: DetectedPlan, rectification: Rectification, length_cm: float
) -> tuple[list[TracedWall], list[TracedOpening], float]:
    """Return the walls, the openings and the centimetres per pixel."""
    segments = [
        Segment(complex(wall.x1, wall.y1), complex(wall.x2, wall.y2), wall.thickness_px)
        for wall in plan.walls
    ]
    start, end = (complex(x, y) for x, y in rectification.mark)
    radius_px = min(
        SNAP_DIAGONAL_FRACTION * rectification.diagonal_px, SNAP_MARK_FRACTION * abs(end - start)
    )
    corners = list_face_corners(segments)
    face = _find_marked_face(corners, start, end, radius_px)
    if face is not None:
        start, end = (corners[index].position for index in face)
    cm_per_px = length_cm / abs(end - start)
    _check_extent(segments, cm_per_px)

    thicknesses_cm = [_round_thickness(segment.thickness * cm_per_px) for segment in segments]
    if face is not None:
        cm_per_px = _refine_scale(segments, thicknesses_cm, face, length_cm, cm_per_px)
    walls = [
        TracedWall(
            x1=wall.x1 * cm_per_px,
            y1=wall.y1 * cm_per_px,
            x2=wall.x2 * cm_per_px,
            y2=wall.y2 * cm_per_px,
            thickness_cm=thickness_cm,
        )
        for wall, thickness_cm in zip(plan.walls, thicknesses_cm, strict=True)
    ]
    openings = [
        TracedOpening(
            type=OpeningType(opening.type),
            x=opening.x * cm_per_px,
            y=opening.y * cm_per_px,
            width_cm=opening.width_px * cm_per_px,
        )
        for opening in plan.openings
    ]
    return walls, openings, cm_per_px


def _find_marked_face(
    corners: list[FaceCorner], start: complex, end: complex, radius_px: float
) -> tuple[int, int] | None:
    """Return the indices of the two corners of one face that are nearest to the mark's ends."""

    def list_candidates(point: complex) -> list[tuple[float, int]]:
        return [
            (distance * (OUTSIDE_DISTANCE_FACTOR if corner.is_outside else 1), index)
            for index, corner in enumerate(corners)
            if (distance := abs(corner.position - point)) <= radius_px
        ]

    faces = [
        (start_cost + end_cost, (start_index, end_index))
        for (start_cost, start_index), (end_cost, end_index) in product(
            list_candidates(start), list_candidates(end)
        )
        if _is_face(corners[start_index], corners[end_index])
        and _is_face(corners[end_index], corners[start_index])
    ]
    return min(faces)[1] if faces else None


def _is_face(corner: FaceCorner, other: FaceCorner) -> bool:
    """Tell whether one of the faces that end at `corner` leads to `other`."""
    for branch in corner.branches:
        offset = (other.position - corner.position) / branch.direction
        if offset.real > 0 and abs(offset.imag) < branch.thickness * 0.75:
            return corner.junction != other.junction
    return False


def _refine_scale(
    segments: list[Segment],
    thicknesses_cm: list[float],
    face: tuple[int, int],
    length_cm: float,
    cm_per_px: float,
) -> float:
    """Restore the face's length, which changed when the walls at its ends were rounded."""
    for _ in range(REFINEMENT_COUNT):
        corners = list_face_corners(
            replace(segment, thickness=thickness_cm / cm_per_px)
            for segment, thickness_cm in zip(segments, thicknesses_cm, strict=True)
        )
        start, end = (corners[index] for index in face)
        error_cm = length_cm - abs(end.position - start.position) * cm_per_px
        cm_per_px += error_cm / abs(end.junction - start.junction)
    return cm_per_px


def _round_thickness(thickness_cm: float) -> float:
    return min(max(round(thickness_cm), limits.MIN_WALL_THICKNESS_CM), limits.MAX_WALL_THICKNESS_CM)


def _check_extent(segments: list[Segment], cm_per_px: float) -> None:
    points = [point for segment in segments for point in (segment.start, segment.end)]
    x_values, y_values = [point.real for point in points], [point.imag for point in points]
    extent_px = max(max(x_values) - min(x_values), max(y_values) - min(y_values))
    if not MIN_PLAN_EXTENT_CM <= extent_px * cm_per_px <= MAX_PLAN_EXTENT_CM:
        raise JobError(JobErrorCode.IMPLAUSIBLE_SCALE)

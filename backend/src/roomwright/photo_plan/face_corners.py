"""Finds the points where wall faces end, which are what a person measures between.

A point or a direction is a complex number, x + iy.
"""

import cmath
import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

# Faces that meet at a flatter angle than this count as one.
MIN_TURN_SINE = math.sin(math.radians(10))


@dataclass(frozen=True)
class Segment:
    start: complex
    end: complex
    thickness: float


@dataclass(frozen=True)
class Branch:
    """A wall as seen from a junction. `direction` has length 1."""

    direction: complex
    thickness: float


@dataclass(frozen=True, kw_only=True)
class FaceCorner:
    position: complex
    # Where the centre lines meet.
    junction: complex
    branches: tuple[Branch, ...]
    is_outside: bool


def list_face_corners(segments: Iterable[Segment]) -> list[FaceCorner]:
    """The order of the result does not depend on the thicknesses."""
    branches_by_junction: dict[complex, list[Branch]] = defaultdict(list)
    for segment in segments:
        if length := abs(segment.end - segment.start):
            direction = (segment.end - segment.start) / length
            branches_by_junction[segment.start].append(Branch(direction, segment.thickness))
            branches_by_junction[segment.end].append(Branch(-direction, segment.thickness))
    return [
        corner
        for junction, branches in branches_by_junction.items()
        for corner in _list_junction_corners(junction, branches)
    ]


def _list_junction_corners(junction: complex, branches: list[Branch]) -> list[FaceCorner]:
    if len(branches) == 1:
        offset = 1j * branches[0].direction * branches[0].thickness / 2
        return [
            FaceCorner(
                position=position, junction=junction, branches=(*branches,), is_outside=False
            )
            for position in (junction + offset, junction - offset)
        ]
    ordered = sorted(branches, key=lambda branch: cmath.phase(branch.direction))
    corners = []
    for first, second in zip(ordered, [*ordered[1:], ordered[0]], strict=True):
        sine = (second.direction / first.direction).imag
        if abs(sine) >= MIN_TURN_SINE:
            offset = first.direction * second.thickness + second.direction * first.thickness
            corners.append(
                FaceCorner(
                    position=junction + offset / (2 * sine),
                    junction=junction,
                    branches=(first, second),
                    is_outside=sine < 0,
                )
            )
    return corners

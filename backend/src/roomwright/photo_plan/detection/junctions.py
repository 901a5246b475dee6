"""Aligns strokes on shared lines and joins them at exact corners."""

import math
from collections import defaultdict
from dataclasses import dataclass, replace
from itertools import combinations

import numpy as np
from numpy.typing import NDArray
from scipy.cluster.hierarchy import DisjointSet

from roomwright.photo_plan.detection.skeleton import Pixel
from roomwright.photo_plan.detection.strokes import HORIZONTAL, VERTICAL, Stroke, Vector, get_normal

# About 10 cm, the shortest wall of a plan. A smaller step between two walls is removed.
MIN_WALL_LENGTH_PX = 4.0

Point = tuple[float, float]


@dataclass(frozen=True)
class Segment:
    start: Point
    end: Point
    thickness: float

    @property
    def length(self) -> float:
        return math.dist(self.start, self.end)

    @property
    def direction(self) -> Vector:
        return np.subtract(self.end, self.start, dtype=np.float64) / self.length

    @property
    def normal(self) -> Vector:
        return get_normal(self.direction)


def is_junction_artifact(stroke: Stroke, radii: NDArray[np.float32]) -> bool:
    """Whether `stroke` is only the skeleton's way through a corner, a junction or a step."""
    radius = max(float(radii[y, x]) for x, y in stroke.ends)
    if stroke.axis is None:
        return stroke.length < max(2.2 * radius, 9)
    return stroke.length < max(radius, MIN_WALL_LENGTH_PX + 1)


def align_strokes(
    strokes: list[Stroke], members_by_node: list[list[int]], wobble: float
) -> list[Stroke]:
    """Give parallel strokes that meet one centre line, unless a real step lies between them."""
    pairs = [
        (abs(strokes[first].center[1 - axis] - strokes[second].center[1 - axis]), first, second)
        for members in members_by_node
        for first, second in combinations(members, 2)
        if (axis := strokes[first].axis) is not None and axis == strokes[second].axis
    ]
    lines = DisjointSet(range(len(strokes)))

    centers = np.array([stroke.center for stroke in strokes])
    weights = np.array([stroke.length for stroke in strokes])

    def get_line_center(index: int) -> Vector:
        members = sorted(lines.subset(index))
        return np.asarray(weights[members] @ centers[members] / weights[members].sum())

    for _, first, second in sorted(pairs):
        step = (get_line_center(first) - get_line_center(second)) @ strokes[first].direction[::-1]
        drift = 2 * wobble * (strokes[first].length + strokes[second].length)
        if abs(step) < MIN_WALL_LENGTH_PX + drift:
            lines.merge(first, second)
    return [replace(stroke, center=get_line_center(index)) for index, stroke in enumerate(strokes)]


def locate_node(pixels: set[Pixel], strokes: list[Stroke]) -> Vector:
    """Return the point on the node's square strokes that is nearest to its oblique ones."""
    origin = np.mean(sorted(pixels), axis=0)
    # The weak pull toward the skeleton settles what near-parallel strokes leave open.
    normals, distances = list(0.15 * np.eye(2)), list(0.15 * origin)
    fixed: dict[int, float] = {}
    for stroke in sorted(strokes, key=lambda stroke: stroke.length * stroke.thickness):
        normals.append(get_normal(stroke.direction))
        distances.append(normals[-1] @ stroke.center)
        if stroke.axis is not None:
            fixed[1 - stroke.axis] = stroke.center[1 - stroke.axis]
    position = np.linalg.lstsq(np.array(normals), np.array(distances))[0]
    position[list(fixed)] = list(fixed.values())
    return np.asarray(position, np.float64)


def get_stroke_end(stroke: Stroke, node_position: Vector) -> Point:
    x, y = node_position
    return (
        float(stroke.center[0] if stroke.axis == VERTICAL else x),
        float(stroke.center[1] if stroke.axis == HORIZONTAL else y),
    )


def join_strokes(
    all_strokes: list[Stroke], radii: NDArray[np.float32], wobble: float
) -> list[Segment]:
    """Return segments that are connected wherever `all_strokes` are. Some may overlap."""
    nodes = DisjointSet([end for stroke in all_strokes for end in stroke.ends])
    for stroke in all_strokes:
        if is_junction_artifact(stroke, radii):
            nodes.merge(*stroke.ends)
    strokes = [stroke for stroke in all_strokes if not nodes.connected(*stroke.ends)]
    members_by_node: dict[Pixel, list[int]] = defaultdict(list)
    for index, stroke in enumerate(strokes):
        for end in stroke.ends:
            members_by_node[nodes[end]].append(index)
    strokes = align_strokes(strokes, list(members_by_node.values()), wobble)
    positions = {
        node: locate_node(nodes.subset(node), [strokes[index] for index in members])
        for node, members in members_by_node.items()
    }
    segments = []
    for stroke in strokes:
        node_positions = [positions[nodes[end]] for end in stroke.ends]
        start, stop = (get_stroke_end(stroke, position) for position in node_positions)
        segments.append(Segment(start, stop, stroke.thickness))
        for point, (x, y) in zip((start, stop), node_positions, strict=True):
            # The step from a stroke whose line misses the node.
            segments.append(Segment(point, (float(x), float(y)), stroke.thickness))
    return [segment for segment in segments if segment.length > 0]

"""Makes joined segments a clean graph: no overlap, crossing, sliver or needless node."""

from collections import defaultdict

import numpy as np
import shapely
from scipy.cluster.hierarchy import DisjointSet

from roomwright.photo_plan.detection.junctions import MIN_WALL_LENGTH_PX, Point, Segment
from roomwright.photo_plan.detection.schemas import MAX_DETECTED_WALL_COUNT

GRID_SIZE_PX = 1 / 64
MIN_STUB_LENGTH_PX = 6
# A group of walls that touches no other needs this total length. Less is a column or a mark.
MIN_GROUP_LENGTH_PX = 70
MAX_THICKNESS_RATIO = 1.25


def group_by_end(segments: list[Segment]) -> dict[Point, list[Segment]]:
    segments_by_end: dict[Point, list[Segment]] = defaultdict(list)
    for segment in segments:
        segments_by_end[segment.start].append(segment)
        segments_by_end[segment.end].append(segment)
    return segments_by_end


def split_at_intersections(segments: list[Segment]) -> list[Segment]:
    """Where segments overlap, the longest gives the thickness."""
    if not segments:
        return []
    lines = [shapely.LineString([segment.start, segment.end]) for segment in segments]
    tree = shapely.STRtree(lines)
    parts = []
    for part in shapely.get_parts(shapely.union_all(lines, grid_size=GRID_SIZE_PX)):
        if part.is_empty:
            continue
        sources = [segments[index] for index in tree.query(part.centroid, "dwithin", 0.1)]
        thickness = max(sources, key=lambda source: source.length).thickness
        parts.append(Segment(part.coords[0], part.coords[-1], thickness))
    return parts


def contract_slivers(segments: list[Segment]) -> list[Segment]:
    """Merge the ends of each segment that is too short to be a wall."""
    segments_by_end = group_by_end(segments)
    nodes = DisjointSet(segments_by_end)
    for segment in segments:
        if segment.length < MIN_WALL_LENGTH_PX - 0.1:
            nodes.merge(segment.start, segment.end)
    # Coordinates are shared along square walls, so a wall moves as a whole and stays square.
    coordinates = []
    for axis in range(2):
        lines = DisjointSet(segments_by_end)
        weights: dict[Point, float] = defaultdict(float)
        for segment in segments:
            is_on_line = segment.start[axis] == segment.end[axis]
            if is_on_line or nodes.connected(segment.start, segment.end):
                lines.merge(segment.start, segment.end)
            weights[segment.start] += segment.length * is_on_line
        anchors = {lines[end]: end for end in sorted(segments_by_end, key=weights.__getitem__)}
        coordinates.append({end: anchors[lines[end]][axis] for end in segments_by_end})
    positions = {end: (coordinates[0][end], coordinates[1][end]) for end in segments_by_end}
    moved = [
        Segment(positions[part.start], positions[part.end], part.thickness) for part in segments
    ]
    return [segment for segment in moved if segment.length > 0]


def remove_fragments(segments: list[Segment]) -> list[Segment]:
    segments_by_end = group_by_end(segments)
    groups = DisjointSet(segments_by_end)
    for segment in segments:
        groups.merge(segment.start, segment.end)
    group_lengths: dict[Point, float] = defaultdict(float)
    for segment in segments:
        group_lengths[groups[segment.start]] += segment.length

    def is_stub(segment: Segment) -> bool:
        has_free_end = any(len(segments_by_end[end]) == 1 for end in (segment.start, segment.end))
        return has_free_end and segment.length < MIN_STUB_LENGTH_PX

    return [
        segment
        for segment in segments
        if group_lengths[groups[segment.start]] >= MIN_GROUP_LENGTH_PX and not is_stub(segment)
    ]


def merge_collinear(segments: list[Segment]) -> list[Segment]:
    """Merge two segments that continue each other, unless both are long and unlike in thickness."""
    segments_by_end = group_by_end(segments)
    for node, members in segments_by_end.items():
        if len(members) != 2:
            continue
        shorter, longer = sorted(members, key=lambda member: member.length)
        thinner, thicker = sorted(member.thickness for member in members)
        is_alike = thicker < thinner * MAX_THICKNESS_RATIO + 1 or shorter.length < 1.5 * thicker
        if not is_alike or abs(shorter.direction @ longer.direction) < 0.999:
            continue
        start, end = (member.end if member.start == node else member.start for member in members)
        thickness = np.average(
            [member.thickness for member in members], weights=[member.length for member in members]
        )
        merged = Segment(start, end, float(thickness))
        for far_end, member in zip((start, end), members, strict=True):
            segments_by_end[far_end][segments_by_end[far_end].index(member)] = merged
        members.clear()
    return list(dict.fromkeys(part for members in segments_by_end.values() for part in members))


def clean_segments(segments: list[Segment]) -> list[Segment]:
    segments = merge_collinear(split_at_intersections(segments))
    segments = split_at_intersections(contract_slivers(segments))
    segments = merge_collinear(remove_fragments(segments))
    return sorted(segments, key=lambda segment: -segment.length)[:MAX_DETECTED_WALL_COUNT]

"""Partitions a building into room polygons, in metres along the walls' centre lines."""

import math

import shapely
from shapely import Polygon, affinity

from training.generator.canvas import get_arc_points
from training.generator.sampling import Sampler

GRID_SIZE_M = 0.001

Bounds = tuple[float, float, float, float]


def split_bounds(sampler: Sampler, bounds: Bounds, max_area: float) -> list[Bounds]:
    left, top, right, bottom = bounds
    width, height = right - left, bottom - top
    if width * height < max_area * sampler.uniform(0.25, 1.3) or max(width, height) < 2.4:
        return [bounds]
    is_vertical = width * sampler.uniform(0.7, 1.4) > height
    length = width if is_vertical else height
    offset = length * sampler.uniform(0.3, 0.7)
    if sampler.is_chosen(0.25):
        # A corridor, a cupboard or a toilet.
        strip = min(sampler.uniform(0.7, 1.7), length / 2)
        offset = sampler.choice((strip, length - strip))
    position = round((left if is_vertical else top) + offset, 1)
    if is_vertical:
        halves = (left, top, position, bottom), (position, top, right, bottom)
    else:
        halves = (left, top, right, position), (left, position, right, bottom)
    return [part for half in halves for part in split_bounds(sampler, half, max_area)]


def remove_outer_rooms(sampler: Sampler, rooms: list[Polygon]) -> list[Polygon]:
    for _ in range(sampler.choice((0, 1, 1, 2, 3))):
        remaining = sampler.sample(rooms, len(rooms) - 1)
        footprint = shapely.union_all(remaining)
        if len(remaining) >= 3 and isinstance(footprint, Polygon) and not footprint.interiors:
            rooms = remaining
    return rooms


def merge_rooms(sampler: Sampler, rooms: list[Polygon]) -> list[Polygon]:
    for _ in range(sampler.randint(0, len(rooms) // 3)):
        room = sampler.choice(rooms)
        neighbors = [
            other for other in rooms if other is not room and other.intersection(room).length > 0.9
        ]
        if neighbors:
            neighbor = sampler.choice(neighbors)
            merged = room.union(neighbor).simplify(0)
            if isinstance(merged, Polygon):
                rooms = [other for other in rooms if other not in (room, neighbor)] + [merged]
    return rooms


def add_corner_room(sampler: Sampler, rooms: list[Polygon]) -> list[Polygon]:
    """Carve a cupboard or a shower room, square or chamfered, out of a corner of a room."""
    room = sampler.choice(rooms)
    x, y = sampler.choice(room.exterior.coords[:])
    width, depth = (round(sampler.uniform(0.7, 2), 1) for _ in range(2))
    cutter: shapely.Geometry = shapely.box(x - width, y - depth, x + width, y + depth)
    if sampler.is_chosen(0.4):
        diamond = shapely.Point(x, y).buffer(width + depth - sampler.uniform(0.6, 1), quad_segs=1)
        cutter = shapely.intersection(cutter, diamond)
    corner, rest = room.intersection(cutter), room.difference(cutter)
    if not (isinstance(corner, Polygon) and isinstance(rest, Polygon)):
        return rooms
    if rest.area < 4 or rest.buffer(-0.3).buffer(0.3, join_style="mitre").area < rest.area - 0.05:
        return rooms
    return [other for other in rooms if other is not room] + [corner, rest]


def chamfer_room(sampler: Sampler, rooms: list[Polygon]) -> list[Polygon]:
    """Give a corner of one room to a neighbour, which leaves a diagonal wall as wide as a door."""
    room = sampler.choice(rooms)
    corner = shapely.Point(sampler.choice(room.exterior.coords[:]))
    triangle = room.intersection(corner.buffer(round(sampler.uniform(0.7, 1.1), 1), quad_segs=1))
    triangle = shapely.set_precision(triangle, GRID_SIZE_M)
    others = [other for other in rooms if other is not room]
    neighbors = [other for other in others if other.intersection(triangle).length > 0.6]
    if room.area < 5 or not neighbors:
        return rooms
    neighbor = sampler.choice(neighbors)
    changed = [room.difference(triangle), neighbor.union(triangle)]
    polygons = [shape for shape in changed if isinstance(shape, Polygon)]
    if len(polygons) < 2:
        return rooms
    return [other for other in others if other is not neighbor] + polygons


def add_bay(sampler: Sampler, rooms: list[Polygon]) -> list[Polygon]:
    """Extend a room past the top of the building by a canted, square or round bay."""
    top = min(room.bounds[1] for room in rooms)
    room = sampler.choice([room for room in rooms if room.bounds[1] == top])
    edge = room.intersection(shapely.LineString([(-100, top), (100, top)]))
    if not isinstance(edge, shapely.LineString) or edge.length < 2.4:
        return rooms
    radius, depth = min(edge.length * sampler.uniform(0.3, 0.45), 2.5), sampler.uniform(0.5, 1.1)
    front = max(radius - depth * sampler.choice((0, 0.6, 0.9)), 0.3)
    bay = Polygon([(-radius, 0), (-front, -depth), (front, -depth), (radius, 0)])
    if sampler.is_chosen(0.3):
        bay = Polygon(get_arc_points((0, 0), (radius, radius * 0.7), 180, 360)[::2])
    bay = shapely.set_precision(affinity.translate(bay, edge.centroid.x, top), GRID_SIZE_M)
    extended = room.union(bay)
    if not isinstance(extended, Polygon):
        return rooms
    return [other for other in rooms if other is not room] + [extended]


def cut_outline(
    sampler: Sampler, rooms: list[Polygon], width: float, height: float
) -> list[Polygon]:
    """Chamfer or round the bottom right corner, or slant the right side."""
    size = sampler.uniform(1, 0.45 * min(width, height))
    corner = sampler.choice(
        (
            [(width, height - size), (width - size, height)],
            [(width, height * sampler.uniform(0, 0.5)), (width - size, height)],
            get_arc_points((width - size, height - size), (size, size), 0, 90)[::4].tolist(),
        )
    )
    outline = Polygon([(0, -9), (width, -9), *corner, (0, height)])
    parts = shapely.get_parts([room.intersection(outline) for room in rooms])
    return [part for part in parts if isinstance(part, Polygon) and part.area > 0.01]


def create_rooms(sampler: Sampler, width: float, height: float, is_simple: bool) -> list[Polygon]:
    max_area = sampler.uniform(25, 60) if is_simple else sampler.uniform(11, 40)
    max_area = min(max_area, 0.6 * width * height)
    rooms = [shapely.box(*part) for part in split_bounds(sampler, (0, 0, width, height), max_area)]
    rooms = merge_rooms(sampler, remove_outer_rooms(sampler, rooms))
    for _ in range(0 if is_simple else sampler.randint(0, math.ceil(len(rooms) / 2))):
        rooms = add_corner_room(sampler, rooms)
    for _ in range(0 if is_simple else sampler.choice((0, 0, 2, 4))):
        rooms = chamfer_room(sampler, rooms)
    if sampler.is_chosen(0.3):
        rooms = add_bay(sampler, rooms)
    if sampler.is_chosen(0.3):
        rooms = cut_outline(sampler, rooms, width, height)
    return rooms

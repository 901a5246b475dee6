"""Measures a detected plan."""

import shapely


def get_center_lines(plan):
    return [shapely.LineString([(wall.x1, wall.y1), (wall.x2, wall.y2)]) for wall in plan.walls]


def find_rooms(plan):
    """Return the rooms, which close only where walls share their end points exactly."""
    return list(shapely.polygonize(get_center_lines(plan)).geoms)


def get_wall_shape(plan):
    return shapely.union_all(
        [
            line.buffer(wall.thickness_px / 2, cap_style="square")
            for line, wall in zip(get_center_lines(plan), plan.walls, strict=True)
        ]
    )


def is_axis_aligned(wall):
    return wall.x1 == wall.x2 or wall.y1 == wall.y2

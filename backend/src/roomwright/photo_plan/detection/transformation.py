"""Maps a detected plan through a homography."""

import math

import numpy as np
import shapely

from roomwright.photo_plan.detection.rectification import Matrix, transform_points
from roomwright.photo_plan.detection.schemas import DetectedOpening, DetectedPlan, DetectedWall


def transform_wall(wall: DetectedWall, homography: Matrix) -> DetectedWall:
    ends = np.array([(wall.x1, wall.y1), (wall.x2, wall.y2)])
    normal = (ends[1] - ends[0])[::-1] * (-1, 1) / math.dist(*ends)
    face_point = ends.mean(axis=0) + normal * wall.thickness_px / 2
    start, end, face = transform_points(homography, np.vstack([ends, face_point]))
    half_thickness = shapely.LineString([start, end]).distance(shapely.Point(face))
    (x1, y1), (x2, y2) = start, end
    return DetectedWall(x1=x1, y1=y1, x2=x2, y2=y2, thickness_px=2 * half_thickness)


def transform_plan(plan: DetectedPlan, homography: Matrix) -> DetectedPlan:
    lines = [shapely.LineString([(wall.x1, wall.y1), (wall.x2, wall.y2)]) for wall in plan.walls]
    openings = []
    for opening in plan.openings:
        center = shapely.Point(opening.x, opening.y)
        line = lines[int(shapely.distance(center, lines).argmin())]
        reach = np.diff(line.coords, axis=0)[0] / line.length * opening.width_px / 2
        jambs = transform_points(homography, np.array([-reach, reach]) + center.coords[0])
        x, y = jambs.mean(axis=0)
        openings.append(DetectedOpening(type=opening.type, x=x, y=y, width_px=math.dist(*jambs)))
    walls = [transform_wall(wall, homography) for wall in plan.walls]
    return DetectedPlan(walls=walls, openings=openings)

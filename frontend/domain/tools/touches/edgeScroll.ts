import { clampNumber, type Bounds, type Point } from '@/domain/geometry';

const EDGE_ZONE_PX = 28;
const MAX_SPEED_PX_PER_SECOND = 420;
/** A drag that starts near an edge and runs along it does not scroll. */
const MIN_APPROACH_PX = 16;

function getAxisVelocity(position: number, origin: number, min: number, max: number): number {
  const travel = position - origin;
  if (Math.abs(travel) < MIN_APPROACH_PX) return 0;
  const depthPx = travel > 0 ? position - (max - EDGE_ZONE_PX) : min + EDGE_ZONE_PX - position;
  if (depthPx <= 0) return 0;
  return -Math.sign(travel) * MAX_SPEED_PX_PER_SECOND * clampNumber(depthPx / EDGE_ZONE_PX, 0, 1) ** 2;
}

/** The pan velocity, in points per second, for a drag from `origin` whose finger is at `point`. */
export function getEdgeScrollVelocity(point: Point, origin: Point, visibleArea: Bounds): Point {
  return {
    x: getAxisVelocity(point.x, origin.x, visibleArea.minX, visibleArea.maxX),
    y: getAxisVelocity(point.y, origin.y, visibleArea.minY, visibleArea.maxY),
  };
}

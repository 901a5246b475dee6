import {
  findJunctionAt,
  getPlanGeometry,
  getWallEnd,
  getWallOutlines,
  getWallStart,
  type WallGeometry,
} from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

/** The walls of kind `wall` that end at a junction of any of `walls`. */
function getJoinedWalls(plan: Plan, walls: readonly Wall[]): Wall[] {
  const joinedWalls = walls
    .flatMap((wall) => [getWallStart(wall), getWallEnd(wall)])
    .flatMap((point) => findJunctionAt(plan, point)?.wallEnds ?? [])
    .map(({ wallId }) => plan.walls[wallId]);
  return [...new Set(joinedWalls)].filter((wall) => wall.kind === 'wall');
}

/**
 * The geometry to draw for each wall that a railing meets. A railing is drawn hollow, so a mitre against it
 * would leave a notch; these outlines are mitred against other walls only.
 */
export function getGeometriesBesideRailings(plan: Plan): Map<string, WallGeometry> {
  const railings = Object.values(plan.walls).filter((wall) => wall.kind === 'railing');
  const walls = getJoinedWalls(plan, railings);
  const outlines = getWallOutlines(getJoinedWalls(plan, walls));
  const geometries = new Map<string, WallGeometry>();
  for (const { id } of walls) {
    const geometry = getPlanGeometry(plan).walls.get(id);
    const outline = outlines.get(id);
    if (geometry && outline) geometries.set(id, { ...geometry, outline });
  }
  return geometries;
}

import { getDistanceToSegment } from '@/domain/geometry';
import { getWallEnd, getWallStart } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { NEVER_EDITED } from './stampChanges';

function isSegmentOf(segment: Wall, wall: Wall): boolean {
  return [getWallStart(segment), getWallEnd(segment)].every(
    (point) => getDistanceToSegment(point, getWallStart(wall), getWallEnd(wall)) <= wall.thicknessCm / 2,
  );
}

/**
 * Finds the segments that repair split off a wall on `side`, where `otherSide` has a later edit or a deletion
 * of the whole wall. Keeping them would let an automatic change override part of that edit. Maps each
 * segment's id to the wall in `ancestor`.
 */
export function findOverriddenSegments(ancestor: Plan, side: Plan, otherSide: Plan): Map<string, Wall> {
  const overriddenWalls = Object.values(ancestor.walls).filter(
    ({ id }) => id in side.walls && (otherSide.walls[id]?.updatedAt ?? Infinity) > side.walls[id].updatedAt,
  );
  const wallsBySegmentId = new Map<string, Wall>();
  for (const segment of Object.values(side.walls)) {
    if (segment.updatedAt !== NEVER_EDITED || segment.id in ancestor.walls || segment.id in otherSide.walls)
      continue;
    const wall = overriddenWalls.find((candidate) => isSegmentOf(segment, candidate));
    if (wall) wallsBySegmentId.set(segment.id, wall);
  }
  return wallsBySegmentId;
}

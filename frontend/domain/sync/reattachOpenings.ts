import { getDotProduct, getMidpoint, getSignedDistanceToLine, type Point } from '@/domain/geometry';
import {
  applyChangeSet,
  createChangeSet,
  getOffsetOnWall,
  getOpeningSpan,
  getOppositeEnd,
  getOppositeSide,
  getWallDirection,
  getWallEnd,
  getWallLength,
  getWallStart,
} from '@/domain/plan';
import type { Opening, Plan, Wall } from '@/types/plan';

interface Span {
  start: Point;
  end: Point;
}

function haveSameCenterLine(a: Wall, b: Wall): boolean {
  return a.x1 === b.x1 && a.y1 === b.y1 && a.x2 === b.x2 && a.y2 === b.y2;
}

/** How far the centre of `span` is inside `wall`, from its nearer end. Negative when `span` is not on it. */
function getDepthInWall(wall: Wall, span: Span): number {
  const isInsideBody = (point: Point): boolean =>
    Math.abs(getSignedDistanceToLine(point, getWallStart(wall), getWallEnd(wall))) <= wall.thicknessCm / 2;
  if (wall.kind !== 'wall' || !isInsideBody(span.start) || !isInsideBody(span.end)) return -1;
  const centerOffsetCm = getOffsetOnWall(wall, getMidpoint(span.start, span.end));
  return Math.min(centerOffsetCm, getWallLength(wall) - centerOffsetCm);
}

function findWallAtSpan(plan: Plan, span: Span): Wall | null {
  let bestWall: Wall | null = null;
  let bestDepthCm = 0;
  for (const wall of Object.values(plan.walls)) {
    const depthCm = getDepthInWall(wall, span);
    if (depthCm >= bestDepthCm) [bestWall, bestDepthCm] = [wall, depthCm];
  }
  return bestWall;
}

function moveOpeningToWall(opening: Opening, span: Span, sourceWall: Wall, wall: Wall): Opening {
  const isReversed = getDotProduct(getWallDirection(sourceWall), getWallDirection(wall)) < 0;
  return {
    ...opening,
    wallId: wall.id,
    offsetCm: Math.max(0, getOffsetOnWall(wall, isReversed ? span.end : span.start)),
    hingeSide: isReversed ? getOppositeEnd(opening.hingeSide) : opening.hingeSide,
    swingDirection: isReversed ? getOppositeSide(opening.swingDirection) : opening.swingDirection,
  };
}

/**
 * Moves each opening whose wall was replaced to the wall that is now at its position. With no wall there, it
 * follows its own wall, or is deleted with it. `getSourceWalls` returns the versions of the opening's wall
 * that its `offsetCm` was measured on.
 */
export function reattachOpenings(plan: Plan, getSourceWalls: (opening: Opening) => Wall[]): Plan {
  const changes = createChangeSet();
  for (const opening of Object.values(plan.openings)) {
    const wall: Wall | undefined = plan.walls[opening.wallId];
    const sourceWalls = getSourceWalls(opening);
    if (wall && sourceWalls.some((sourceWall) => haveSameCenterLine(sourceWall, wall))) continue;

    const sourceWall = sourceWalls.at(0);
    const span = sourceWall && getOpeningSpan(sourceWall, opening);
    const targetWall = span && findWallAtSpan(plan, span);
    if (targetWall) changes.openings.push(moveOpeningToWall(opening, span, sourceWall, targetWall));
    else if (!wall) changes.deletedIds.push(opening.id);
  }
  return applyChangeSet(plan, changes);
}

import { draftMoveCorner } from '@/domain/edits';
import { arePointsClose, type Point } from '@/domain/geometry';
import { getWallDirection, getWallEnd } from '@/domain/plan';
import type { Junction } from '@/domain/plan/types';
import type { Wall } from '@/types/plan';

import { areWallsParallel, areWallsPerpendicular, getBranchesAt, isWallEndAt } from '../preview/joinedWalls';
import type { Snap, ToolContext } from '../types';
import { findAngleLine } from './angleLines';
import { roundBranchLength, roundClearLength } from './roundClearLength';
import { projectOnLine, snapPoint } from './snapPoint';
import {
  createGuidedSnap,
  createPointSnap,
  findGuideLine,
  findNearestEnd,
  findSnapTargets,
  getDistanceToLine,
  GUIDE_SNAP_PX,
} from './snapTargets';

/** One branch for each of the two directions of a right-angled corner, or `null` for any other corner. */
function getSquareBranches([first, ...others]: Wall[]): [Wall, Wall] | null {
  const second = others.find((other) => areWallsPerpendicular(first, other));
  const isSquare = others.every(
    (other) => areWallsPerpendicular(first, other) || areWallsParallel(first, other),
  );
  return second && isSquare ? [first, second] : null;
}

/** Both walls of a square corner move parallel to themselves, so each snaps to a guide or a round size. */
function snapSquareCorner(
  context: ToolContext,
  junctions: Junction[],
  point: Point,
  branches: [Wall, Wall],
): Snap {
  const guides = branches.map((branch) =>
    findGuideLine(junctions, point, getWallDirection(branch), GUIDE_SNAP_PX / context.scale),
  );
  const alignedPoint = guides.reduce(
    (aligned, guide) => (guide ? projectOnLine(guide, aligned) : aligned),
    point,
  );
  // A guide along one wall fixes the length of the other.
  const freeBranches = branches.filter((_, index) => guides[1 - index] === null);
  const roundedPoint = freeBranches.reduce(
    (rounded, branch) => roundBranchLength(context, branch, rounded),
    alignedPoint,
  );
  return createGuidedSnap(roundedPoint, guides);
}

/** Snaps the new position of `corner`. The corner and its own walls are not targets. */
export function snapCorner(context: ToolContext, corner: Point, point: Point): Snap {
  const { junctions, walls } = findSnapTargets(context, point);
  const targets = {
    junctions: junctions.filter((junction) => !arePointsClose(junction, corner)),
    walls: walls.filter((wall) => !isWallEndAt(wall, corner)),
  };
  const end = findNearestEnd(targets, point, context.scale);
  if (end) return createPointSnap(end, 'end');

  const branches = getBranchesAt(context.plan, corner);
  const squareBranches = getSquareBranches(branches);
  if (squareBranches) return snapSquareCorner(context, junctions, point, squareBranches);

  const angleLines = branches.map((branch) => findAngleLine(getWallEnd(branch), point, [], context.scale));
  const nearLines = angleLines.filter(
    (line) => getDistanceToLine(line, point) * context.scale <= GUIDE_SNAP_PX,
  );
  const snap = snapPoint(context, point, targets, nearLines);
  // A snap to one line only leaves the length of that line's wall free.
  const freeBranch = branches.find((_, index) => angleLines[index].targetKey === snap.targetKey);
  if (!freeBranch) return snap;
  const draft = draftMoveCorner(context.plan, { from: corner, to: snap.point, keepSquare: true });
  const freeWall = draft.changes.walls.find(({ id }) => id === freeBranch.id);
  return { ...snap, point: roundClearLength(context, draft, freeWall, snap.point) };
}

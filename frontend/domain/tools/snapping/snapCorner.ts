import { draftMoveCorner } from '@/domain/edits';
import { arePointsClose, type Point } from '@/domain/geometry';
import { getWallDirection, getWallEnd } from '@/domain/plan';
import type { Wall } from '@/types/plan';

import { areWallsParallel, areWallsPerpendicular, getBranchesAt, isWallEndAt } from '../preview/joinedWalls';
import type { Snap, ToolContext } from '../types';
import { findAngleLine } from './angleLines';
import { roundClearLength } from './roundClearLength';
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

/** Rounds the clear length of each of `branches` by moving `point` along it. */
function roundBranches(context: ToolContext, corner: Point, point: Point, branches: Wall[]): Point {
  if (branches.length === 0) return point;
  const draft = draftMoveCorner(context.plan, { from: corner, to: point, keepSquare: true });
  return branches
    .map((branch) => draft.changes.walls.find(({ id }) => id === branch.id))
    .reduce((rounded, wall) => roundClearLength(context, draft, wall, rounded), point);
}

/** One branch for each of the two directions of a right-angled corner, or `null` for any other corner. */
function getSquareBranches([first, ...others]: Wall[]): [Wall, Wall] | null {
  const second = others.find((other) => areWallsPerpendicular(first, other));
  const isSquare = others.every(
    (other) => areWallsPerpendicular(first, other) || areWallsParallel(first, other),
  );
  return second && isSquare ? [first, second] : null;
}

/** Both walls of a square corner move parallel to themselves, so each snaps to a guide or a round size. */
function snapSquareCorner(context: ToolContext, corner: Point, point: Point, branches: [Wall, Wall]): Snap {
  const { junctions } = findSnapTargets(context, point);
  const guides = branches.map((branch) =>
    findGuideLine(junctions, point, getWallDirection(branch), GUIDE_SNAP_PX / context.scale),
  );
  const alignedPoint = guides.reduce(
    (aligned, guide) => (guide ? projectOnLine(guide, aligned) : aligned),
    point,
  );
  // A guide along one wall fixes the length of the other.
  const freeBranches = branches.filter((_, index) => guides[1 - index] === null);
  return createGuidedSnap(roundBranches(context, corner, alignedPoint, freeBranches), guides);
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
  if (squareBranches) return snapSquareCorner(context, corner, point, squareBranches);

  const angleLines = branches.map((branch) => findAngleLine(getWallEnd(branch), point, [], context.scale));
  const nearLines = angleLines.filter(
    (line) => getDistanceToLine(line, point) * context.scale <= GUIDE_SNAP_PX,
  );
  const snap = snapPoint(context, point, targets, nearLines);
  // A snap to one line only leaves the length of that line's wall free.
  const freeBranches = branches.filter((_, index) => angleLines[index].targetKey === snap.targetKey);
  return { ...snap, point: roundBranches(context, corner, snap.point, freeBranches) };
}

import { draftMoveWall, moveWall } from '@/domain/edits';
import { getDistance, getDotProduct, movePoint, subtractPoints, type Point } from '@/domain/geometry';
import {
  getOffsetOnWall,
  getPointOnWall,
  getWallDirection,
  getWallEnd,
  getWallNormal,
  getWallStart,
} from '@/domain/plan';
import type { Wall } from '@/types/plan';

import { createEditOutcome } from '../outcomes';
import { areWallsParallel, areWallsPerpendicular, getBranchesAt } from '../preview/joinedWalls';
import { createMovePreview } from '../preview/movedWalls';
import { roundLength } from '../snapping/lengthStep';
import { roundBranchLength } from '../snapping/roundClearLength';
import { projectOnLine } from '../snapping/snapPoint';
import { createGuidedSnap, findGuideLine, findSnapTargets, GUIDE_SNAP_PX } from '../snapping/snapTargets';
import type { Drag, Snap, ToolContext } from '../types';

/** Snaps the point `distanceCm` to the left of `anchor`: in line with a corner, or to a neighbour's round length. */
function snapWallPosition(context: ToolContext, wall: Wall, anchor: Point, distanceCm: number): Snap {
  const { plan, scale } = context;
  const normal = getWallNormal(wall, 'left');
  const point = movePoint(anchor, normal, distanceCm);
  const { junctions } = findSnapTargets(context, point);
  const guide = findGuideLine(junctions, point, getWallDirection(wall), GUIDE_SNAP_PX / scale);
  if (guide) return createGuidedSnap(projectOnLine(guide, point), [guide]);

  const neighbor = [getWallStart(wall), getWallEnd(wall)]
    .sort((a, b) => getDistance(a, point) - getDistance(b, point))
    .flatMap((end) => getBranchesAt(plan, end))
    .find((branch) => areWallsPerpendicular(wall, branch));
  const roundedPoint = neighbor
    ? roundBranchLength(context, neighbor, point)
    : movePoint(anchor, normal, roundLength(context, distanceCm));
  return createGuidedSnap(roundedPoint, []);
}

export function startWallMove(pressPoint: Point, pressedWall: Wall): Drag {
  const wallId = pressedWall.id;
  const pressedAnchor = getPointOnWall(pressedWall, getOffsetOnWall(pressedWall, pressPoint));
  return (context, { point, isSnapping }) => {
    const { plan } = context;
    const wall = plan.walls[wallId];
    if (!wall) return null;

    const normal = getWallNormal(wall, 'left');
    const anchor = getPointOnWall(wall, getOffsetOnWall(wall, pressPoint));
    // The anchors differ once the wall has been moved elsewhere.
    const shiftCm = getDotProduct(subtractPoints(anchor, pressedAnchor), normal);
    const requestedCm = getDotProduct(subtractPoints(point, pressPoint), normal) - shiftCm;
    const snap = isSnapping ? snapWallPosition(context, wall, anchor, requestedCm) : null;
    const distanceCm = snap ? getDotProduct(subtractPoints(snap.point, anchor), normal) : requestedCm;
    const draft = draftMoveWall(plan, { wallId, distanceCm });
    const movedWall = draft.changes.walls.find(({ id }) => id === wallId) ?? wall;
    const focus = getPointOnWall(movedWall, getOffsetOnWall(movedWall, anchor));
    const draggedWalls = [
      wall,
      ...draft.changes.walls.filter((other) => areWallsParallel(wall, other) || !(other.id in plan.walls)),
    ];

    return {
      preview: createMovePreview(context, draft, draggedWalls, { focus, hasLoupe: false, snap }),
      finish: () => createEditOutcome(moveWall(plan, { wallId, distanceCm })),
    };
  };
}

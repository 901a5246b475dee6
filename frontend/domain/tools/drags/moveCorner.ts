import { draftMoveCorner, moveCorner } from '@/domain/edits';
import { addPoints, arePointsClose, subtractPoints, type Point } from '@/domain/geometry';
import { findJunctionAt, getWallEndpoint } from '@/domain/plan';
import type { EditDraft, Junction } from '@/domain/plan/types';
import type { Plan } from '@/types/plan';

import { createEditOutcome } from '../outcomes';
import { createMovePreview } from '../preview/movedWalls';
import { snapCorner } from '../snapping/snapCorner';
import type { Drag, ToolEffect } from '../types';

/** Where the draft puts `junction`, which is short of the finger when the draft has stopped at a limit. */
function getMovedPosition(junction: Junction, draft: EditDraft): Point {
  for (const { wallId, end } of junction.wallEnds) {
    const wall = draft.changes.walls.find(({ id }) => id === wallId);
    if (wall) return getWallEndpoint(wall, end);
  }
  return { x: junction.x, y: junction.y };
}

export function startCornerMove(pressPoint: Point, pressedCorner: Point, pressedPlan: Plan): Drag {
  const grabOffset = subtractPoints(pressedCorner, pressPoint);
  const wallEnds = findJunctionAt(pressedPlan, pressedCorner)?.wallEnds ?? [];

  /** Follows the corner's walls when it has been moved elsewhere. */
  function findCorner(plan: Plan): Point {
    const wallEnd = wallEnds.find(({ wallId }) => wallId in plan.walls);
    if (!wallEnd || findJunctionAt(plan, pressedCorner)) return pressedCorner;
    return getWallEndpoint(plan.walls[wallEnd.wallId], wallEnd.end);
  }

  return (context, { point, isSnapping }) => {
    const { plan, selection } = context;
    const corner = findCorner(plan);
    const junction = findJunctionAt(plan, corner);
    if (!junction) return null;

    const requestedPoint = addPoints(point, grabOffset);
    const snap = isSnapping ? snapCorner(context, corner, requestedPoint) : null;
    const move = { from: corner, to: snap?.point ?? requestedPoint, keepSquare: isSnapping };
    const draft = draftMoveCorner(plan, move);
    const focus = getMovedPosition(junction, draft);
    const draggedWalls = junction.wallEnds.map(({ wallId }) => plan.walls[wallId]);
    const wasSelected = selection?.type === 'corner' && arePointsClose(selection.point, corner);

    return {
      preview: createMovePreview(context, draft, draggedWalls, { focus, hasLoupe: true, snap }),
      finish: () =>
        createEditOutcome(moveCorner(plan, move), (edit): ToolEffect[] => {
          if (!wasSelected) return [];
          const moved =
            findJunctionAt(edit.plan, focus) ?? findJunctionAt(edit.plan, getMovedPosition(junction, edit));
          return [
            { type: 'select', selection: moved && { type: 'corner', point: { x: moved.x, y: moved.y } } },
          ];
        }),
    };
  };
}

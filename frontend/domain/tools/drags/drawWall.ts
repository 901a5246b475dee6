import { addWall, draftAddWall, findDrawnWall } from '@/domain/edits';
import { getAngleDeg, getDistance, getSignedAngleDeg, type Point } from '@/domain/geometry';
import { getWallDirection, getWallEnd, getWallNormal } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Plan, Wall, WallKind } from '@/types/plan';

import { createEditOutcome } from '../outcomes';
import { createFaceDimension, getMeasuredDraftFace } from '../preview/draftFaces';
import { createDraftPreview, createPreview } from '../preview/draftPreview';
import { getBranchesAt } from '../preview/joinedWalls';
import { roundClearLength } from '../snapping/roundClearLength';
import { snapPoint } from '../snapping/snapPoint';
import { snapWallEnd } from '../snapping/snapWallEnd';
import type { LiveDimension, Drag, Snap, ToolContext } from '../types';

/** A shorter drag is a slip of the finger, or a wall taken back to its start. */
const MIN_WALL_DRAG_PX = 14;

/** The smallest angle to a wall at the start, or the angle above the horizontal when there is none. */
function getWallAngleDeg(wall: Wall, branches: Wall[]): number {
  const direction = getWallDirection(wall);
  if (branches.length === 0) return (360 - Math.round(getAngleDeg(direction))) % 180;
  return Math.min(
    ...branches.map((branch) => Math.abs(getSignedAngleDeg(getWallDirection(branch), direction))),
  );
}

/** The hand covers what is below the finger, so the dimension is never drawn under the wall. */
function getWallDimensions(plan: Plan, draft: EditDraft, wall: Wall, branches: Wall[]): LiveDimension[] {
  const face = getMeasuredDraftFace(plan, draft.changes, wall, getWallEnd(wall));
  if (!face) return [];
  const isBehindWall = getWallNormal(wall, face.side).y > 0.5;
  return [{ ...createFaceDimension(face, wall), isBehindWall, angleDeg: getWallAngleDeg(wall, branches) }];
}

/** Rounds the clear length of a wall whose snap leaves the length free. */
function roundFreeLength(context: ToolContext, start: Point, snap: Snap, kind: WallKind): Snap {
  if (snap.kind !== 'square' && snap.kind !== 'angle') return snap;
  const draft = draftAddWall(context.plan, { start, end: snap.point, kind });
  return { ...snap, point: roundClearLength(context, draft, draft.changes.walls.at(0), snap.point) };
}

export function startWallDrawing(startContext: ToolContext, pressPoint: Point, kind: WallKind): Drag {
  const start = snapPoint(startContext, pressPoint).point;

  return (context, { point, isSnapping }) => {
    const { plan, scale } = context;
    if (Math.min(getDistance(start, point), getDistance(pressPoint, point)) * scale < MIN_WALL_DRAG_PX) {
      return { preview: createPreview({ focus: start, hasLoupe: true }), finish: () => ({ effects: [] }) };
    }

    const branches = getBranchesAt(plan, start);
    const referenceAnglesDeg = branches.map((branch) => getAngleDeg(getWallDirection(branch)));
    const snap = isSnapping
      ? roundFreeLength(context, start, snapWallEnd(context, start, referenceAnglesDeg, point), kind)
      : null;
    const newWall = { start, end: snap?.point ?? point, kind };
    const draft = draftAddWall(plan, newWall);
    const wall = draft.changes.walls.at(0);

    return {
      preview: createDraftPreview(plan, draft, {
        focus: wall ? getWallEnd(wall) : start,
        hasLoupe: true,
        snap,
        dimensions: wall ? getWallDimensions(plan, draft, wall, branches) : [],
      }),
      finish: () =>
        createEditOutcome(addWall(plan, newWall), (edit) => {
          const drawnWall = wall && findDrawnWall(edit, wall);
          return drawnWall ? [{ type: 'wallDrawn', ...drawnWall }] : [];
        }),
    };
  };
}

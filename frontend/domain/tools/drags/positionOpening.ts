import { commitDraft, draftAddOpening, draftMoveOpening, measureOpeningDistances } from '@/domain/edits';
import type { Point } from '@/domain/geometry';
import { getOffsetOnWall, getPointOnWall } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Opening, OpeningStyle, OpeningType, Wall } from '@/types/plan';

import { getTouchedSide } from '../hitTesting/wallSide';
import { createEditOutcome } from '../outcomes';
import { createPreview } from '../preview/draftPreview';
import { roundLength } from '../snapping/lengthStep';
import { findNearbyWalls, getDistanceToWall, GUIDE_SNAP_PX } from '../snapping/snapTargets';
import type { Drag, DragFrame, Snap, ToolContext } from '../types';
import { createOpeningFrame } from './openingFrame';

const WALL_CAPTURE_PX = 36;
/** An opening leaves its wall only for one that is this much nearer, so it does not jump at a corner. */
const WALL_SWITCH_MARGIN_PX = 12;

function getCenterOffsetCm(opening: Opening): number {
  return opening.offsetCm + opening.widthCm / 2;
}

/** The nearest wall within reach of `point` that can hold an opening. */
export function findHostWall(context: ToolContext, point: Point): Wall | undefined {
  return findNearbyWalls(context, point, WALL_CAPTURE_PX).find(({ kind }) => kind === 'wall');
}

/** Centres the opening between the corners when it nearly is, or else rounds its distance to the nearer one. */
function snapOpening(context: ToolContext, wall: Wall, opening: Opening): Snap | null {
  const distances = measureOpeningDistances(context.plan, opening);
  if (!distances) return null;
  const startCm = distances.start.distanceCm;
  const endCm = distances.end.distanceCm;
  const centeringCm = (endCm - startCm) / 2;
  const isCentered = Math.abs(centeringCm) * context.scale <= GUIDE_SNAP_PX;
  const roundingCm =
    startCm < endCm ? roundLength(context, startCm) - startCm : endCm - roundLength(context, endCm);
  return {
    point: getPointOnWall(wall, getCenterOffsetCm(opening) + (isCentered ? centeringCm : roundingCm)),
    kind: isCentered ? 'midpoint' : 'grid',
    targetKey: wall.id,
    guides: [],
  };
}

interface OpeningPosition {
  wall: Wall;
  centerOffsetCm: number;
  isSnapping: boolean;
  createDraft(centerOffsetCm: number): EditDraft;
  /** Shown when the draft changes nothing. */
  currentOpening?: Opening;
}

function createPositionFrame(context: ToolContext, position: OpeningPosition): DragFrame {
  const { plan } = context;
  const { wall, centerOffsetCm, isSnapping, createDraft, currentOpening } = position;
  const freeDraft = createDraft(centerOffsetCm);
  const freeOpening = freeDraft.changes.openings.at(0) ?? currentOpening;
  // An opening that a corner or a neighbour has stopped stays against it.
  const canSnap = isSnapping && freeOpening?.wallId === wall.id && !freeDraft.limitReason;
  const snap = canSnap ? snapOpening(context, wall, freeOpening) : null;
  const draft = snap ? createDraft(getOffsetOnWall(wall, snap.point)) : freeDraft;
  const opening = draft.changes.openings.at(0) ?? currentOpening;

  if (!opening) {
    return {
      preview: createPreview({ focus: getPointOnWall(wall, centerOffsetCm), limitReason: draft.limitReason }),
      finish: () => createEditOutcome(commitDraft(plan, draft)),
    };
  }
  const focus = getPointOnWall(plan.walls[opening.wallId], getCenterOffsetCm(opening));
  return createOpeningFrame(plan, draft, opening, { focus, snap });
}

export function startOpeningPlacement(type: OpeningType, style: OpeningStyle): Drag {
  return (context, { point, isSnapping }) => {
    const wall = findHostWall(context, point);
    if (!wall)
      return { preview: createPreview({ focus: point, needsWall: true }), finish: () => ({ effects: [] }) };

    const { plan, units } = context;
    const side = getTouchedSide(context, wall, point);
    return createPositionFrame(context, {
      wall,
      centerOffsetCm: getOffsetOnWall(wall, point),
      isSnapping,
      createDraft: (centerOffsetCm) =>
        draftAddOpening(plan, { wallId: wall.id, centerOffsetCm, type, style, units, side }),
    });
  };
}

export function startOpeningMove(pressPoint: Point, openingId: string): Drag {
  return (context, { point, isSnapping }) => {
    const { plan, scale } = context;
    const currentOpening = plan.openings[openingId];
    if (!currentOpening) return null;

    const currentWall = plan.walls[currentOpening.wallId];
    const nearestWall = findHostWall(context, point) ?? currentWall;
    const grabDistanceCm = Math.max(0, getDistanceToWall(currentWall, pressPoint));
    const advantageCm =
      getDistanceToWall(currentWall, point) - grabDistanceCm - getDistanceToWall(nearestWall, point);
    const wall = advantageCm * scale > WALL_SWITCH_MARGIN_PX ? nearestWall : currentWall;
    const grabOffsetCm =
      wall === currentWall ? getCenterOffsetCm(currentOpening) - getOffsetOnWall(wall, pressPoint) : 0;

    return createPositionFrame(context, {
      wall,
      centerOffsetCm: getOffsetOnWall(wall, point) + grabOffsetCm,
      isSnapping,
      currentOpening,
      createDraft: (centerOffsetCm) => draftMoveOpening(plan, { openingId, wallId: wall.id, centerOffsetCm }),
    });
  };
}

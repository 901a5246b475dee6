import { clampNumber, getDotProduct } from '@/domain/geometry';
import {
  commitEdit,
  createEntityId,
  createOpening,
  getOppositeEnd,
  getOppositeSide,
  getWallDirection,
  getWallLength,
  type AppliedEdit,
  type EditDraft,
  type RefusedEdit,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Opening, OpeningStyle, OpeningType, Plan, Units, WallEnd, WallSide } from '@/types/plan';

import { createDraft, refuseEdit } from '../results';
import { areParallel } from '../topology/branches';
import { getFace, WALL_SIDES } from '../topology/faces';
import {
  findOpeningViolation,
  getClearInterval,
  getFreeIntervals,
  getNoSpaceReason,
  moveToNearestFreeOffset,
} from './openingFit';
import { getCommonOpeningSizes, getDefaultOpeningSize } from './openingSizes';

export type AddOpeningResult = RefusedEdit | (AppliedEdit & { openingId: string });

interface NewOpeningParameters {
  wallId: string;
  /** The side that a door opens to. */
  side: WallSide;
  type: OpeningType;
  style: OpeningStyle;
  units: Units;
}

const DUPLICATE_GAP_CM = 20;

/** Upserts `opening` at the nearest offset where it fits. The draft is empty when it fits nowhere. */
function draftPlaceOpening(plan: Plan, opening: Opening): EditDraft {
  const placedOpening = moveToNearestFreeOffset(plan, opening);
  return findOpeningViolation(plan, placedOpening)
    ? createDraft({}, getNoSpaceReason(plan, opening))
    : createDraft({ openings: [placedOpening] });
}

/** On a wall too short for the default width, the opening takes the largest common width that fits. */
export function draftAddOpening(
  plan: Plan,
  { wallId, centerOffsetCm, type, style, units, side }: NewOpeningParameters & { centerOffsetCm: number },
): EditDraft {
  const wall = plan.walls[wallId];
  if (!wall) return createDraft();
  const size = getDefaultOpeningSize(type, style, units, wall.heightCm);
  const freeLengthCm = Math.max(...getFreeIntervals(plan, wall).map(({ startCm, endCm }) => endCm - startCm));
  const widthCm =
    getCommonOpeningSizes(type, style, units)
      .widthsCm.filter((commonWidthCm) => commonWidthCm <= Math.min(size.widthCm, freeLengthCm))
      .pop() ?? size.widthCm;
  return draftPlaceOpening(
    plan,
    createOpening({
      ...size,
      wallId,
      type,
      style,
      widthCm,
      offsetCm: centerOffsetCm - widthCm / 2,
      // The leaf opens toward the nearer corner, where it is out of the way.
      hingeSide: centerOffsetCm <= getWallLength(wall) / 2 ? 'start' : 'end',
      swingDirection: side,
    }),
  );
}

/**
 * `opening` on the wall `wallId`. It keeps its hinge and swing as seen on the plan along a straight run,
 * and keeps opening into the same room round a corner.
 */
export function transferOpening(plan: Plan, opening: Opening, wallId: string): Opening {
  const sourceDirection = getWallDirection(plan.walls[opening.wallId]);
  const targetDirection = getWallDirection(plan.walls[wallId]);
  const { roomId } = getFace(plan, { wallId: opening.wallId, side: opening.swingDirection });
  const roomSide = WALL_SIDES.find((side) => getFace(plan, { wallId, side }).roomId === roomId);
  const isMirrored =
    roomSide && roomId && wallId !== opening.wallId
      ? roomSide !== opening.swingDirection
      : areParallel(sourceDirection, targetDirection) && getDotProduct(sourceDirection, targetDirection) < 0;
  if (!isMirrored) return { ...opening, wallId };
  const hingeSide = getOppositeEnd(opening.hingeSide);
  return { ...opening, wallId, hingeSide, swingDirection: getOppositeSide(opening.swingDirection) };
}

export function draftMoveOpening(
  plan: Plan,
  { openingId, wallId, centerOffsetCm }: { openingId: string; wallId: string; centerOffsetCm: number },
): EditDraft {
  const opening = plan.openings[openingId];
  if (!opening || !plan.walls[wallId]) return createDraft();
  const offsetCm = centerOffsetCm - opening.widthCm / 2;
  return draftPlaceOpening(plan, { ...transferOpening(plan, opening, wallId), offsetCm });
}

/** Moves the edge at `end` to `edgeOffsetCm`. The other edge stays. */
export function draftResizeOpening(
  plan: Plan,
  { openingId, end, edgeOffsetCm }: { openingId: string; end: WallEnd; edgeOffsetCm: number },
): EditDraft {
  const opening = plan.openings[openingId];
  if (!opening) return createDraft();
  const wall = plan.walls[opening.wallId];
  const centerCm = opening.offsetCm + opening.widthCm / 2;
  const free = getFreeIntervals(plan, wall, openingId).find(
    ({ startCm, endCm }) => startCm <= centerCm && centerCm <= endCm,
  );
  if (!free) return createDraft({}, 'opening_does_not_fit');

  const isStart = end === 'start';
  const fixedEdgeCm = isStart ? opening.offsetCm + opening.widthCm : opening.offsetCm;
  const requestedWidthCm = isStart ? fixedEdgeCm - edgeOffsetCm : edgeOffsetCm - fixedEdgeCm;
  const limitKey = isStart ? 'startCm' : 'endCm';
  const maxWidthCm = Math.max(LIMITS.minOpeningSizeCm, Math.abs(free[limitKey] - fixedEdgeCm));
  const widthCm = clampNumber(requestedWidthCm, LIMITS.minOpeningSizeCm, maxWidthCm);
  const openings = [{ ...opening, widthCm, offsetCm: isStart ? fixedEdgeCm - widthCm : fixedEdgeCm }];
  if (requestedWidthCm <= maxWidthCm) return createDraft({ openings });
  const isAtCorner = free[limitKey] === getClearInterval(plan, wall)[limitKey];
  return createDraft({ openings }, isAtCorner ? 'opening_does_not_fit' : 'opening_overlaps');
}

function commitNewOpening(plan: Plan, draft: EditDraft): AddOpeningResult {
  const [opening] = draft.changes.openings;
  if (!opening) return refuseEdit(draft.limitReason ?? 'opening_does_not_fit');
  const result = commitEdit(plan, draft);
  return result.status === 'refused' ? result : { ...result, openingId: opening.id };
}

/** Adds an opening as near to the middle of the wall as its other openings allow. */
export function addOpening(plan: Plan, parameters: NewOpeningParameters): AddOpeningResult {
  const wall = plan.walls[parameters.wallId];
  if (!wall) return refuseEdit('opening_does_not_fit');
  const { startCm, endCm } = getClearInterval(plan, wall);
  return commitNewOpening(
    plan,
    draftAddOpening(plan, { ...parameters, centerOffsetCm: (startCm + endCm) / 2 }),
  );
}

/** Places a copy beside the original, on whichever side has space. */
export function duplicateOpening(plan: Plan, { openingId }: { openingId: string }): AddOpeningResult {
  const opening = plan.openings[openingId];
  if (!opening) return refuseEdit('opening_does_not_fit');
  const stepCm = opening.widthCm + DUPLICATE_GAP_CM;
  const copy = { ...opening, id: createEntityId(), updatedAt: 0 };
  const candidates = [stepCm, -stepCm].map((step) => ({ ...copy, offsetCm: opening.offsetCm + step }));
  const candidate = candidates.find((entry) => !findOpeningViolation(plan, entry)) ?? candidates[0];
  return commitNewOpening(plan, draftPlaceOpening(plan, candidate));
}

import { movePoint, type Point } from '@/domain/geometry';
import {
  getOffsetOnWall,
  getOppositeSide,
  getPointOnWall,
  getWallLength,
  getWallNormal,
  type EditResult,
  type WallFace,
} from '@/domain/plan';
import type { Opening, Plan, WallEnd, WallSide } from '@/types/plan';

import { createUnchangedResult, refuseEdit } from '../results';
import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { getContinuousFaces, getFace } from '../topology/faces';
import { transferOpening } from './placeOpening';
import { commitOpening } from './updateOpening';

/** `corner` and `edge` lie on the measured face. */
export interface OpeningDistance {
  distanceCm: number;
  corner: Point;
  edge: Point;
}

export interface OpeningDistances extends Record<WallEnd, OpeningDistance> {
  side: WallSide;
}

/** The side that the opening swings to, unless only the other side is indoors. */
function getMeasuredSide(plan: Plan, { wallId, swingDirection }: Opening): WallSide {
  const isIndoors = (side: WallSide): boolean => {
    const { roomId } = getFace(plan, { wallId, side });
    return roomId !== null && plan.rooms[roomId].kind === 'indoor';
  };
  const otherSide = getOppositeSide(swingDirection);
  return !isIndoors(swingDirection) && isIndoors(otherSide) ? otherSide : swingDirection;
}

function getMeasuredSurface(plan: Plan, opening: Opening): WallFace[] {
  const reference = { wallId: opening.wallId, side: getMeasuredSide(plan, opening) };
  return getContinuousFaces(plan, reference, { stopsAtSplitPoints: false });
}

/** The clear distances from the edges of `opening`, which may be a draft's, to the corners of its room. */
export function measureOpeningDistances(plan: Plan, opening: Opening): OpeningDistances | null {
  const wall = plan.walls[opening.wallId];
  if (!wall) return null;
  const side = getMeasuredSide(plan, opening);
  const cornerOffsets = getMeasuredSurface(plan, opening).flatMap((face) => [
    getOffsetOnWall(wall, face.start),
    getOffsetOnWall(wall, face.end),
  ]);
  const getFacePoint = (offsetCm: number): Point =>
    movePoint(getPointOnWall(wall, offsetCm), getWallNormal(wall, side), wall.thicknessCm / 2);
  const measure = (cornerCm: number, edgeCm: number): OpeningDistance => ({
    distanceCm: Math.abs(edgeCm - cornerCm),
    corner: getFacePoint(cornerCm),
    edge: getFacePoint(edgeCm),
  });
  return {
    side,
    start: measure(Math.min(...cornerOffsets), opening.offsetCm),
    end: measure(Math.max(...cornerOffsets), opening.offsetCm + opening.widthCm),
  };
}

export function getOpeningDistances(plan: Plan, openingId: string): OpeningDistances | null {
  const opening = plan.openings[openingId];
  return opening ? measureOpeningDistances(plan, opening) : null;
}

/** Slides the opening to `distanceCm` from the corner at `end`, onto another segment of the face if need be. */
export function setOpeningDistance(
  plan: Plan,
  { openingId, end, distanceCm }: { openingId: string; end: WallEnd; distanceCm: number },
): EditResult {
  const distances = getOpeningDistances(plan, openingId);
  const changeCm = distances ? distanceCm - distances[end].distanceCm : 0;
  if (Math.abs(changeCm) < LENGTH_TOLERANCE_CM) return createUnchangedResult(plan);
  const opening = plan.openings[openingId];
  const centerOffsetCm = opening.offsetCm + opening.widthCm / 2 + (end === 'start' ? changeCm : -changeCm);
  const center = getPointOnWall(plan.walls[opening.wallId], centerOffsetCm);
  for (const { wallId } of getMeasuredSurface(plan, opening)) {
    const offsetCm = getOffsetOnWall(plan.walls[wallId], center);
    if (offsetCm >= 0 && offsetCm <= getWallLength(plan.walls[wallId])) {
      return commitOpening(plan, {
        ...transferOpening(plan, opening, wallId),
        offsetCm: offsetCm - opening.widthCm / 2,
      });
    }
  }
  return refuseEdit('opening_does_not_fit');
}

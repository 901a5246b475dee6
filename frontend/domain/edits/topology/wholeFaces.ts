import { getDotProduct, movePoint, subtractPoints } from '@/domain/geometry';
import {
  getMeasuredFaces,
  getOppositeEnd,
  getWallDirection,
  type Junction,
  type WallFace,
  type WallSideReference,
} from '@/domain/plan';
import type { Plan, WallEnd } from '@/types/plan';

import { getWallJunction, getWallJunctions } from './branches';
import { getContinuousFaces, getFace } from './faces';

/**
 * What a tape measures: a room's wall from corner to corner, past the partitions on its far side. `start`, `end`
 * and the order of `segments` follow the direction of the wall `wallId`.
 */
export interface WholeFace extends WallFace {
  segments: WallFace[];
}

// A `WallFace` is a new object whenever a wall at either of its ends changes, so these stay valid across edits.
const singleSegmentFaces = new WeakMap<WallFace, WholeFace>();

/** A split that the user made ends a whole face, because that is how a bay is sized. */
export function getWholeFace(plan: Plan, reference: WallSideReference): WholeFace {
  const face = getFace(plan, reference);
  const cachedFace = singleSegmentFaces.get(face);
  if (cachedFace) return cachedFace;

  const canContinue =
    face.roomId !== null && getWallJunctions(plan, face.wallId).some(({ wallEnds }) => wallEnds.length > 2);
  const segments = canContinue ? getContinuousFaces(plan, reference, { stopsAtSplitPoints: true }) : [face];
  if (segments.length === 1) {
    const wholeFace = { ...face, segments };
    singleSegmentFaces.set(face, wholeFace);
    return wholeFace;
  }

  const direction = getWallDirection(plan.walls[face.wallId]);
  const offsetsCm = segments
    .flatMap(({ start, end }) => [start, end])
    .map((point) => getDotProduct(subtractPoints(point, face.start), direction));
  const [startCm, endCm] = [Math.min(...offsetsCm), Math.max(...offsetsCm)];
  return {
    ...face,
    start: movePoint(face.start, direction, startCm),
    end: movePoint(face.start, direction, endCm),
    clearLengthCm: endCm - startCm,
    segments,
  };
}

/** The whole face whose length is shown for a wall side: that side if it has a label, else the one that has. */
export function getLabeledFace(plan: Plan, reference: WallSideReference): WholeFace {
  const faces = getMeasuredFaces(plan, reference.wallId);
  return getWholeFace(plan, faces.find(({ side }) => side === reference.side) ?? faces[0] ?? reference);
}

/** The outermost segment at `end` of `face`, with its own end that lies there. */
export function getWholeFaceEnd(face: WholeFace, end: WallEnd): { wallId: string; end: WallEnd } {
  const { wallId, side } = face.segments[end === 'start' ? 0 : face.segments.length - 1];
  // A segment that runs against the face's wall has the face on its other side.
  return { wallId, end: side === face.side ? end : getOppositeEnd(end) };
}

export function getWholeFaceJunction(plan: Plan, face: WholeFace, end: WallEnd): Junction {
  const wallEnd = getWholeFaceEnd(face, end);
  return getWallJunction(plan, wallEnd.wallId, wallEnd.end);
}

export function getWholeFaceJunctions(plan: Plan, face: WholeFace): [start: Junction, end: Junction] {
  return [getWholeFaceJunction(plan, face, 'start'), getWholeFaceJunction(plan, face, 'end')];
}

export function isSideOfFace({ segments }: WholeFace, { wallId, side }: WallSideReference): boolean {
  return segments.some((segment) => segment.wallId === wallId && segment.side === side);
}

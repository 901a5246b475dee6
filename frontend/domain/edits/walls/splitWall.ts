import {
  createEntityId,
  getOffsetOnWall,
  getOpeningsOfWall,
  getPointOnWall,
  getWallEnd,
  getWallLength,
  getWallStart,
  keepOpeningPosition,
  type EditResult,
  type WallSideReference,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

import { commitReleasingLocks } from '../commitDraft';
import { setWallEndpoints } from '../movement/moveJunctions';
import { getFreeIntervals } from '../openings/openingFit';
import { createDraft, createUnchangedResult, refuseEdit } from '../results';
import { FIT_TOLERANCE_CM } from '../tolerances';
import { getWallJunctions, isSplitPoint } from '../topology/branches';
import { getFace } from '../topology/faces';
import { getRun, type Run } from '../topology/runs';
import { mergeSegments } from './mergeSegments';

function isOffsetInOpening(plan: Plan, wall: Wall, offsetCm: number): boolean {
  return getOpeningsOfWall(plan, wall.id).some(
    (opening) =>
      offsetCm > opening.offsetCm + FIT_TOLERANCE_CM &&
      offsetCm < opening.offsetCm + opening.widthCm - FIT_TOLERANCE_CM,
  );
}

/** `middleCm`, or when an opening is there, the middle of the longest stretch of plain wall. */
function getDefaultSplitOffset(plan: Plan, wall: Wall, middleCm: number): number {
  const [longest] = getFreeIntervals(plan, wall).sort((a, b) => b.endCm - b.startCm - (a.endCm - a.startCm));
  return longest && isOffsetInOpening(plan, wall, middleCm)
    ? (longest.startCm + longest.endCm) / 2
    : middleCm;
}

/** Splits a wall at the clear `distanceCm` from the start of a face. The first segment keeps the id. */
export function splitWall(
  plan: Plan,
  { distanceCm, ...reference }: WallSideReference & { distanceCm?: number },
): EditResult {
  const wall = plan.walls[reference.wallId];
  if (!wall) return createUnchangedResult(plan);
  const face = getFace(plan, reference);
  const faceStartCm = getOffsetOnWall(wall, face.start);
  const offsetCm =
    distanceCm === undefined
      ? getDefaultSplitOffset(plan, wall, faceStartCm + face.clearLengthCm / 2)
      : faceStartCm + distanceCm;
  const shortestCm = Math.min(offsetCm, getWallLength(wall) - offsetCm);
  const isOnFace = offsetCm > faceStartCm && offsetCm < faceStartCm + face.clearLengthCm;
  if (!isOnFace || shortestCm < LIMITS.minWallLengthCm) return refuseEdit('wall_too_short');
  if (isOffsetInOpening(plan, wall, offsetCm)) return refuseEdit('opening_blocks_edit');

  const point = getPointOnWall(wall, offsetCm);
  const first = { ...setWallEndpoints(wall, getWallStart(wall), point), lockedLength: null };
  const second = { ...setWallEndpoints(first, point, getWallEnd(wall)), id: createEntityId(), updatedAt: 0 };
  const openings = getOpeningsOfWall(plan, wall.id)
    .filter((opening) => opening.offsetCm + opening.widthCm / 2 > offsetCm)
    .map((opening) => keepOpeningPosition(opening, wall, second));
  return commitReleasingLocks(plan, createDraft({ walls: [first, second], openings }));
}

/** `wall` with the segment beyond each of its own split points. */
function getSplitRun(plan: Plan, wall: Wall): Run {
  const ownJunctions = getWallJunctions(plan, wall.id);
  return getRun(
    plan,
    wall,
    (junction, nextWall) =>
      ownJunctions.includes(junction) && isSplitPoint(plan, junction) && nextWall.kind === wall.kind,
  );
}

export function canUnsplitWall(plan: Plan, wallId: string): boolean {
  return wallId in plan.walls && getSplitRun(plan, plan.walls[wallId]).walls.length > 1;
}

/** Removes the splits at the ends of a wall. The joined wall takes its thickness, height and colours. */
export function unsplitWall(plan: Plan, { wallId }: { wallId: string }): EditResult {
  if (!canUnsplitWall(plan, wallId)) return createUnchangedResult(plan);
  const wall = plan.walls[wallId];
  return commitReleasingLocks(plan, createDraft(mergeSegments(plan, getSplitRun(plan, wall), wall)));
}

import { getDotProduct, getLeftNormal, scaleVector } from '@/domain/geometry';
import type { AppliedEdit, Junction } from '@/domain/plan';
import type { Plan, WallEnd } from '@/types/plan';

import { commitKeepingLocks } from '../commitDraft';
import { findDraftViolation } from '../movement/draftViolations';
import { createDraft } from '../results';
import {
  arePerpendicular,
  createBranch,
  findBranchToward,
  getBranches,
  getWallJunction,
} from '../topology/branches';
import { getFace } from '../topology/faces';
import { getRun } from '../topology/runs';
import { draftShiftRunPart } from '../walls/moveWall';
import type { FaceLength } from './constraints';
import { getIntactLocks, lockWall } from './locks';

/**
 * Gives a face its length by moving the partition at `end` only as far along as the next wall that crosses it. Two
 * partitions that were sketched in line on either side of a wall can so end up staggered, with every room
 * square and every lock kept. `undefined` when that does not work.
 */
export function staggerAtCrossing(plan: Plan, faceLength: FaceLength, end: WallEnd): AppliedEdit | undefined {
  const { wallId } = faceLength;
  const inward = createBranch(plan.walls[wallId], end).direction;
  const outward = scaleVector(inward, -1);
  const partition = getBranches(plan, getWallJunction(plan, wallId, end)).find(({ direction }) =>
    arePerpendicular(direction, inward),
  )?.wall;
  if (!partition) return undefined;
  const isCrossed = (junction: Junction): boolean =>
    [inward, outward].every((direction) => findBranchToward(plan, junction, direction));
  const run = getRun(plan, partition, (junction) => !isCrossed(junction));
  if (run.walls.length === getRun(plan, partition).walls.length) return undefined;

  const growthCm = faceLength.lengthCm - getFace(plan, faceLength).clearLengthCm;
  const distanceCm = growthCm * getDotProduct(outward, getLeftNormal(run.direction));
  const draft = draftShiftRunPart(plan, { run, distanceCm }, partition);
  if (findDraftViolation(plan, draft)) return undefined;
  const walls = draft.changes.walls.map((wall) => (wall.id === wallId ? lockWall(wall, faceLength) : wall));
  const result = commitKeepingLocks(plan, createDraft({ ...draft.changes, walls }));
  if (result.status === 'refused') return undefined;

  const countOtherLocks = (candidate: Plan): number =>
    getIntactLocks(candidate).filter((lock) => lock.wallId !== wallId).length;
  const isExact = result.plan.walls[wallId]?.lockedLength?.lengthCm === faceLength.lengthCm;
  return isExact && countOtherLocks(result.plan) >= countOtherLocks(plan) ? result : undefined;
}

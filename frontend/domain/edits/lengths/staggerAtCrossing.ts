import { getDotProduct, getLeftNormal, scaleVector } from '@/domain/geometry';
import type { AppliedEdit, Junction } from '@/domain/plan';
import type { Plan, WallEnd } from '@/types/plan';

import { commitKeepingLocks } from '../commitDraft';
import { findDraftViolation } from '../movement/draftViolations';
import {
  arePerpendicular,
  createBranch,
  findBranchToward,
  getBranches,
  getWallJunction,
} from '../topology/branches';
import { getRun } from '../topology/runs';
import { getWholeFace } from '../topology/wholeFaces';
import { draftShiftRunPart } from '../walls/moveWall';
import type { FaceLength } from './constraints';
import { addLockToDraft, getIntactLocks, isLockStored } from './locks';

/**
 * Gives a face its length by moving the partition at `end` only as far along as the next wall that crosses it. Two
 * partitions that were sketched in line on either side of a wall can so end up staggered, with every room
 * square and every lock kept. `undefined` when that does not work.
 */
export function staggerAtCrossing(
  plan: Plan,
  faceLength: FaceLength,
  { wallId, end }: { wallId: string; end: WallEnd },
  otherLockCount: number,
): AppliedEdit | undefined {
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

  const growthCm = faceLength.lengthCm - getWholeFace(plan, faceLength).clearLengthCm;
  const distanceCm = growthCm * getDotProduct(outward, getLeftNormal(run.direction));
  const draft = draftShiftRunPart(plan, { run, distanceCm }, partition);
  if (findDraftViolation(plan, draft)) return undefined;
  const result = commitKeepingLocks(plan, addLockToDraft(plan, draft, faceLength));
  if (result.status === 'refused') return undefined;
  const keepsEveryLock =
    isLockStored(result.plan, faceLength) && getIntactLocks(result.plan).length > otherLockCount;
  return keepsEveryLock ? result : undefined;
}

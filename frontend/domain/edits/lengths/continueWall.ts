import {
  getDirectionFromAngle,
  getDistance,
  getLeftNormal,
  intersectLines,
  movePoint,
  type Point,
} from '@/domain/geometry';
import {
  getBodyThickness,
  getOffsetOnWall,
  getPointOnWall,
  getWallDirection,
  getWallGeometries,
  getWallStart,
  type AppliedEdit,
  type Junction,
  type RefusedEdit,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall, WallKind, WallSide } from '@/types/plan';

import { commitKeepingLocks } from '../commitDraft';
import { findDraftViolation } from '../movement/draftViolations';
import { createDraft, refuseEdit } from '../results';
import {
  areParallel,
  findCorner,
  getBranches,
  getBranchesOnSide,
  getConnectedJunctions,
  isFreeEnd,
} from '../topology/branches';
import { getRun } from '../topology/runs';
import { createWallBetween, findDrawnWall } from '../walls/addWall';
import { findWallsAt, getNewWallStyle } from '../walls/wallDefaults';
import { lockWall } from './locks';

/** `end` is where the next wall starts. `isClosed` is true when the wall joined another there. */
export type ContinueWallResult =
  RefusedEdit | (AppliedEdit & { wallId: string; end: Point; isClosed: boolean });

/** The measuring error, beyond what wall thicknesses explain, that still closes an outline. */
const CLOSING_TOLERANCE_CM = 15;
const TOUCH_TOLERANCE_CM = 1;

function commitNewWall(plan: Plan, wall: Wall): ContinueWallResult {
  const draft = createDraft({ walls: [wall] });
  const violation = findDraftViolation(plan, draft);
  const result = violation ? refuseEdit(violation) : commitKeepingLocks(plan, draft);
  if (result.status === 'refused') return result;
  const drawnWall = findDrawnWall(result, wall);
  if (!drawnWall) return refuseEdit('wall_too_short');
  const junction = findCorner(result.plan, drawnWall.end);
  return { ...result, ...drawnWall, isClosed: junction !== null && !isFreeEnd(junction) };
}

/** The free ends of the outline that `junction` belongs to, off its own runs, nearest to `point` first. */
function getOtherFreeEnds(plan: Plan, junction: Junction, point: Point): Junction[] {
  const ownJunctions = getBranches(plan, junction).flatMap(({ wall }) => getRun(plan, wall).junctions);
  return [...getConnectedJunctions(plan, junction)]
    .filter((other) => isFreeEnd(other) && !ownJunctions.includes(other))
    .sort((a, b) => getDistance(a, point) - getDistance(b, point));
}

/** Where a wall that would stop at `tip` ends: on the open end or the wall that it reaches, if any. */
function getJoinedEnd(plan: Plan, junction: Junction | null, wall: Wall, tip: Point): Point {
  const [freeEnd] = junction ? getOtherFreeEnds(plan, junction, tip) : [];
  if (freeEnd && getDistance(freeEnd, tip) <= CLOSING_TOLERANCE_CM + 2 * getBodyThickness(wall))
    return freeEnd;
  const direction = getWallDirection(wall);
  const reachedWall = findWallsAt(plan, movePoint(tip, direction, TOUCH_TOLERANCE_CM)).find(
    (other) => !areParallel(getWallDirection(other), direction),
  );
  return (
    (reachedWall &&
      intersectLines(tip, direction, getWallStart(reachedWall), getWallDirection(reachedWall))) ??
    tip
  );
}

/** Adds a wall from `from` whose face inside the turn has the clear length `lengthCm`, locked. */
export function continueWall(
  plan: Plan,
  { from, angleDeg, lengthCm, kind }: { from: Point; angleDeg: number; lengthCm: number; kind: WallKind },
): ContinueWallResult {
  if (!(lengthCm >= LIMITS.minWallLengthCm)) return refuseEdit('wall_too_short');
  const direction = getDirectionFromAngle(angleDeg);
  const junction = findCorner(plan, from);
  const start = junction ?? from;
  const roughEnd = movePoint(start, direction, lengthCm);
  const style = getNewWallStyle(plan, start, roughEnd, kind);
  const roughWall = createWallBetween(start, roughEnd, style);

  const turnsLeft =
    junction !== null && getBranchesOnSide(plan, junction, getLeftNormal(direction)).length > 0;
  const side: WallSide = turnsLeft ? 'left' : 'right';
  const joinedWalls = junction ? getBranches(plan, junction).map(({ wall }) => wall) : [];
  const faceStart = getWallGeometries([roughWall, ...joinedWalls]).get(roughWall.id)?.[side].start ?? start;
  const tip = getPointOnWall(roughWall, getOffsetOnWall(roughWall, faceStart) + lengthCm);

  const wall = createWallBetween(start, getJoinedEnd(plan, junction, roughWall, tip), style);
  return commitNewWall(plan, lockWall(wall, { side, lengthCm }));
}

function findClosingEnd(plan: Plan, from: Point): Junction | undefined {
  const junction = findCorner(plan, from);
  return junction && isFreeEnd(junction) ? getOtherFreeEnds(plan, junction, from)[0] : undefined;
}

export function canCloseOutline(plan: Plan, from: Point): boolean {
  return findClosingEnd(plan, from) !== undefined;
}

/** Joins the free end at `from` to the nearest other free end of its outline. */
export function closeOutline(
  plan: Plan,
  { from, kind }: { from: Point; kind: WallKind },
): ContinueWallResult {
  const end = findClosingEnd(plan, from) ?? from;
  return commitNewWall(plan, createWallBetween(from, end, getNewWallStyle(plan, from, end, kind)));
}

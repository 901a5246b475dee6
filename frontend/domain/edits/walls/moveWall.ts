import { getLeftNormal, movePoint, scaleVector, type Point } from '@/domain/geometry';
import { createEntityId, type EditDraft, type EditResult, type Junction } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

import { commitDrag } from '../commitDrag';
import { limitDrag } from '../movement/limitDrag';
import { limitRunShift } from '../movement/limitRunShift';
import { setWallEndpoints } from '../movement/moveJunctions';
import { getShiftedPositions, type RunShift } from '../movement/shiftRun';
import { draftSlideJunctions } from '../movement/slideJunctions';
import { createDraft } from '../results';
import { findBranchToward, getWallJunctions, isSplitPoint } from '../topology/branches';
import { getRun, getRunEnds, type Run } from '../topology/runs';

interface WallMove {
  wallId: string;
  distanceCm: number;
}

/** A segment that the user split off moves alone. Any other wall takes its run with it, up to a split. */
function getDraggedRun(plan: Plan, wall: Wall): Run {
  const isSplitOff = getWallJunctions(plan, wall.id).some((junction) => isSplitPoint(plan, junction));
  return getRun(plan, wall, (junction) => !isSplitOff && !isSplitPoint(plan, junction));
}

/** The ends of `run` where a collinear wall stays behind, so that a return wall has to span the gap. */
function getDetachedEnds(plan: Plan, run: Run): Junction[] {
  const outwardDirections = [scaleVector(run.direction, -1), run.direction];
  return getRunEnds(run).filter((junction, index) =>
    findBranchToward(plan, junction, outwardDirections[index]),
  );
}

/** The return continues the direction of `wall`, so that its colours face the same rooms. */
function createReturnWall(wall: Wall, isAtStart: boolean, base: Point, tip: Point): Wall {
  const returnWall = { ...wall, id: createEntityId(), lockedLength: null, updatedAt: 0 };
  return isAtStart ? setWallEndpoints(returnWall, base, tip) : setWallEndpoints(returnWall, tip, base);
}

function getAttachedPart(run: Run, detachedEnds: readonly Junction[]): Run {
  return { ...run, junctions: run.junctions.filter((junction) => !detachedEnds.includes(junction)) };
}

/**
 * Shifts `run`, which may be part of a longer one, with no limit. Return walls are styled like `wall`, and
 * merge into a crossing wall where one already spans the gap.
 */
export function draftShiftRunPart(plan: Plan, { run, distanceCm }: RunShift, wall: Wall): EditDraft {
  const detachedEnds = getDetachedEnds(plan, run);
  if (detachedEnds.length > 0 && Math.abs(distanceCm) < LIMITS.minWallLengthCm) return createDraft();
  const positions = getShiftedPositions(plan, [{ run: getAttachedPart(run, detachedEnds), distanceCm }]);
  const returnWalls = detachedEnds.map((junction) => {
    const tip = movePoint(junction, getLeftNormal(run.direction), distanceCm);
    const wallEnds = junction.wallEnds.filter((wallEnd) => run.walls.some(({ id }) => id === wallEnd.wallId));
    positions.set({ ...junction, wallEnds }, tip);
    return createReturnWall(wall, junction === run.junctions[0], junction, tip);
  });
  const draft = draftSlideJunctions(plan, positions);
  draft.changes.walls.push(...returnWalls);
  return draft;
}

/** Moves a wall parallel to itself by `distanceCm`, positive toward its left side. */
export function draftMoveWall(plan: Plan, { wallId, distanceCm }: WallMove): EditDraft {
  const wall = plan.walls[wallId];
  if (!wall) return createDraft();
  const run = getDraggedRun(plan, wall);
  const shift = limitRunShift(plan, { run: getAttachedPart(run, getDetachedEnds(plan, run)), distanceCm });
  const { draft } = limitDrag(plan, shift.distanceCm, (shiftCm) =>
    draftShiftRunPart(plan, { run, distanceCm: shiftCm }, wall),
  );
  return createDraft(draft.changes, draft.limitReason ?? shift.limitReason);
}

export function moveWall(plan: Plan, { wallId, distanceCm }: WallMove): EditResult {
  return commitDrag(plan, Math.abs(distanceCm), (ratio) =>
    draftMoveWall(plan, { wallId, distanceCm: distanceCm * ratio }),
  );
}

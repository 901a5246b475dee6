import { getDistance } from '@/domain/geometry';
import { getWallLength, getWallNormal, type EditDraft, type EditResult, type Junction } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

import { commitKeepingLocks } from '../commitDraft';
import { createDraft, createUnchangedResult } from '../results';
import { getWallJunctions, getWallsWithNeighbors } from '../topology/branches';
import { getSideColor, WALL_SIDES } from '../topology/faces';
import { getRun, getRunEnds, getSideToward } from '../topology/runs';
import { mergeSegments } from './mergeSegments';

function haveSameStyle(wall: Wall, other: Wall): boolean {
  return (
    wall.kind === other.kind &&
    wall.thicknessCm === other.thicknessCm &&
    wall.heightCm === other.heightCm &&
    WALL_SIDES.every(
      (side) =>
        getSideColor(wall, side) === getSideColor(other, getSideToward(other, getWallNormal(wall, side))),
    )
  );
}

/** Deletes walls with their openings, and rejoins the segments they had split when these are alike. */
export function draftDeleteWalls(plan: Plan, wallIds: readonly string[]): EditDraft {
  const deletedIds = new Set(wallIds);
  const freedJunctions = new Set(wallIds.flatMap((wallId) => getWallJunctions(plan, wallId)));
  const isHealable = (junction: Junction): boolean =>
    freedJunctions.has(junction) &&
    junction.wallEnds.filter(({ wallId }) => !deletedIds.has(wallId)).length === 2;

  const draft = createDraft({ deletedIds: [...wallIds] });
  const handledIds = new Set(wallIds);
  const longestFirst = getWallsWithNeighbors(plan, wallIds).sort(
    (a, b) => getWallLength(b) - getWallLength(a),
  );
  for (const wall of longestFirst) {
    if (handledIds.has(wall.id)) continue;
    const run = getRun(
      plan,
      wall,
      (junction, nextWall) =>
        isHealable(junction) && !deletedIds.has(nextWall.id) && haveSameStyle(wall, nextWall),
    );
    for (const { id } of run.walls) handledIds.add(id);
    if (run.walls.length === 1 || getDistance(...getRunEnds(run)) > LIMITS.maxWallLengthCm) continue;
    const merged = mergeSegments(plan, run, wall);
    draft.changes.walls.push(...merged.walls);
    draft.changes.openings.push(...merged.openings);
    draft.changes.deletedIds.push(...merged.deletedIds);
  }
  return draft;
}

export function deleteWall(plan: Plan, { wallId }: { wallId: string }): EditResult {
  return plan.walls[wallId]
    ? commitKeepingLocks(plan, draftDeleteWalls(plan, [wallId]))
    : createUnchangedResult(plan);
}

import { getOpeningsOfWall, keepOpeningPosition } from '@/domain/plan';
import type { ChangeSet, Plan, Wall } from '@/types/plan';

import { setWallEndpoints } from '../movement/moveJunctions';
import { getRunEnds, type Run } from '../topology/runs';

/** Replaces `run` with one wall that has the id and style of `survivor`, the wall it was traced from. */
export function mergeSegments(
  plan: Plan,
  run: Run,
  survivor: Wall,
): Pick<ChangeSet, 'walls' | 'openings' | 'deletedIds'> {
  const mergedWall = { ...setWallEndpoints(survivor, ...getRunEnds(run)), lockedLength: null };
  return {
    walls: [mergedWall],
    openings: run.walls.flatMap((wall) =>
      getOpeningsOfWall(plan, wall.id).map((opening) => keepOpeningPosition(opening, wall, mergedWall)),
    ),
    deletedIds: run.walls.map(({ id }) => id).filter((id) => id !== survivor.id),
  };
}

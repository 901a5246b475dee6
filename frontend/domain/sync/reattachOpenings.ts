import { applyChangeSet, createChangeSet, keepOpeningPosition, relocateOpening } from '@/domain/plan';
import type { Opening, Plan, Wall } from '@/types/plan';

function isSameHost(a: Wall, b: Wall): boolean {
  return a.kind === b.kind && a.x1 === b.x1 && a.y1 === b.y1 && a.x2 === b.x2 && a.y2 === b.y2;
}

/**
 * Moves each opening whose wall was replaced to the wall that is now at its position. With no wall there, it
 * follows its own wall, or is deleted with it. `getSourceWalls` returns the versions of the opening's wall
 * that its `offsetCm` was measured on.
 */
export function reattachOpenings(plan: Plan, getSourceWalls: (opening: Opening) => Wall[]): Plan {
  const changes = createChangeSet();
  for (const opening of Object.values(plan.openings)) {
    const wall: Wall | undefined = plan.walls[opening.wallId];
    const sourceWalls = getSourceWalls(opening);
    if (wall && sourceWalls.some((sourceWall) => isSameHost(sourceWall, wall))) continue;

    const sourceWall = sourceWalls.at(0);
    const reattached =
      sourceWall &&
      (relocateOpening(plan, opening, sourceWall) ??
        (wall && keepOpeningPosition(opening, sourceWall, wall)));
    if (reattached) changes.openings.push(reattached);
    else if (!wall) changes.deletedIds.push(opening.id);
  }
  return applyChangeSet(plan, changes);
}

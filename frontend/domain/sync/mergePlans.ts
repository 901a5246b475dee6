import { clampNumber } from '@/domain/geometry';
import {
  applyChangeSet,
  areEntitiesEqual,
  areOpeningsEqual,
  createChangeSet,
  createEntityLists,
  createPlanFromLists,
  diffPlanRevisions,
  getCollection,
  getUpsertedIds,
  getWallLength,
  keepOpeningPosition,
  repairPlan,
  type CollectionName,
  type EntityTypes,
} from '@/domain/plan';
import type { Opening, Plan, Wall } from '@/types/plan';

import { findOverriddenSegments } from './overriddenSegments';
import { reattachOpenings } from './reattachOpenings';
import { stampChanges } from './stampChanges';

export interface MergeInput {
  /** The last state that both sides had. */
  ancestor: Plan;
  local: Plan;
  remote: Plan;
}

function mergeEntity<Name extends CollectionName>(
  name: Name,
  id: string,
  input: MergeInput,
): EntityTypes[Name] | undefined {
  const ancestor: EntityTypes[Name] | undefined = getCollection(input.ancestor, name)[id];
  const local: EntityTypes[Name] | undefined = getCollection(input.local, name)[id];
  const remote: EntityTypes[Name] | undefined = getCollection(input.remote, name)[id];
  if (!local || !remote) return ancestor ? undefined : (local ?? remote);
  if (local.updatedAt !== remote.updatedAt) return local.updatedAt > remote.updatedAt ? local : remote;
  // An automatic change keeps `updatedAt`, so on a tie the side that changed wins, and else the server.
  return ancestor && areEntitiesEqual(name, ancestor, remote) ? local : remote;
}

/** The versions of the opening's wall on the sides that hold this version of the opening. */
function getSourceWalls(opening: Opening, { local, remote }: MergeInput): Wall[] {
  return [remote, local]
    .filter(({ openings }) => opening.id in openings && areOpeningsEqual(openings[opening.id], opening))
    .flatMap(({ walls }) => walls[opening.wallId] ?? []);
}

/** Takes back the splits of `side` that `otherSide` overrides. The repair after the merge makes them anew. */
function rejoinOverriddenWalls(ancestor: Plan, side: Plan, otherSide: Plan): Plan {
  const wallsBySegmentId = findOverriddenSegments(ancestor, side, otherSide);
  if (wallsBySegmentId.size === 0) return side;
  const walls = new Map([...wallsBySegmentId.values()].map((wall) => [wall.id, wall]));
  const openings = Object.values(side.openings).flatMap((opening) => {
    const wall = wallsBySegmentId.get(opening.wallId) ?? walls.get(opening.wallId);
    return wall ? [keepOpeningPosition(opening, side.walls[opening.wallId], wall)] : [];
  });
  const deletedIds = [...wallsBySegmentId.keys()];
  return applyChangeSet(side, createChangeSet({ walls: [...walls.values()], openings, deletedIds }));
}

/** Returns an opening that found no space at its position to its own wall, where there may be some. */
function recoverOpenings(merged: Plan, repaired: Plan): Plan {
  const openings = Object.values(merged.openings)
    .filter(({ id, wallId }) => !(id in repaired.openings) && wallId in repaired.walls)
    .map((opening) => {
      const lengthCm = getWallLength(repaired.walls[opening.wallId]);
      const widthCm = Math.min(opening.widthCm, lengthCm);
      return { ...opening, widthCm, offsetCm: clampNumber(opening.offsetCm, 0, lengthCm - widthCm) };
    });
  return openings.length > 0 ? repairPlan(applyChangeSet(repaired, createChangeSet({ openings }))) : repaired;
}

/** Merges per entity: the later `updatedAt` wins and deletions win. The result is repaired. */
export function mergePlans({ ancestor, local, remote }: MergeInput): Plan {
  const input = {
    ancestor,
    local: rejoinOverriddenWalls(ancestor, local, remote),
    remote: rejoinOverriddenWalls(ancestor, remote, local),
  };
  const merged = createPlanFromLists(
    createEntityLists((name) => {
      const ids = Object.keys({ ...input.remote[name], ...input.local[name] });
      return ids.flatMap((id) => mergeEntity(name, id, input) ?? []);
    }),
  );
  const reattached = reattachOpenings(merged, (opening) => getSourceWalls(opening, input));
  const repaired = recoverOpenings(merged, repairPlan(reattached));
  const repairs = diffPlanRevisions(merged, repaired);
  return applyChangeSet(merged, stampChanges(merged, repairs, getUpsertedIds(repairs), 0));
}

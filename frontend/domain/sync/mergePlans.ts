import { applyChangeSet, repairPlan } from '@/domain/plan';
import type { Opening, Plan, Wall } from '@/types/plan';

import {
  areEntitiesEqual,
  createEntityLists,
  createPlanFromLists,
  diffPlanRevisions,
  getCollection,
  getUpsertedIds,
  type CollectionName,
  type EntityTypes,
} from './collections';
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

function getSourceWalls(opening: Opening, input: MergeInput): Wall[] {
  return [input.remote, input.local]
    .filter(
      (plan) =>
        opening.id in plan.openings && areEntitiesEqual('openings', plan.openings[opening.id], opening),
    )
    .flatMap((plan) => plan.walls[opening.wallId] ?? []);
}

/** Merges per entity: the later `updatedAt` wins and deletions win. The result is repaired. */
export function mergePlans(input: MergeInput): Plan {
  const merged = createPlanFromLists(
    createEntityLists((name) => {
      const ids = Object.keys({ ...input.remote[name], ...input.local[name] });
      return ids.flatMap((id) => mergeEntity(name, id, input) ?? []);
    }),
  );
  const repaired = repairPlan(reattachOpenings(merged, (opening) => getSourceWalls(opening, input)));
  const repairs = diffPlanRevisions(merged, repaired);
  return applyChangeSet(merged, stampChanges(merged, repairs, getUpsertedIds(repairs), 0));
}

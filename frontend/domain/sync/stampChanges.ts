import { createEntityLists, getCollection, getUpserts, type Entity } from '@/domain/plan';
import type { ChangeSet, Plan } from '@/types/plan';

/** The `updatedAt` of an entity that repair created and no person has edited. */
export const NEVER_EDITED = 0;

/**
 * Sets `updatedAt` on the upserts of `changes`, which apply to `plan`. A person's change always gets a later
 * value than the entity had, whatever `serverTimeMs` is. An automatic change keeps the value.
 */
export function stampChanges(
  plan: Plan,
  changes: ChangeSet,
  automaticIds: readonly string[],
  serverTimeMs: number,
): ChangeSet {
  const automaticIdSet = new Set(automaticIds);
  const restoredIdSet = new Set(changes.restoredIds);

  function getUpdatedAt(entity: Entity, previous: Entity | undefined): number {
    const previousUpdatedAt =
      previous?.updatedAt ?? (restoredIdSet.has(entity.id) ? entity.updatedAt : NEVER_EDITED);
    return automaticIdSet.has(entity.id) ? previousUpdatedAt : Math.max(serverTimeMs, previousUpdatedAt + 1);
  }

  const upserts = createEntityLists((name) =>
    getUpserts(changes, name).map((entity) => {
      const updatedAt = getUpdatedAt(entity, getCollection(plan, name)[entity.id]);
      return updatedAt === entity.updatedAt ? entity : { ...entity, updatedAt };
    }),
  );
  return { ...changes, ...upserts };
}

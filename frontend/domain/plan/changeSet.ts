import type { ChangeSet, Plan } from '@/types/plan';

import {
  areEntitiesEqual,
  COLLECTION_NAMES,
  createEntityLists,
  createPlanFromCollections,
  getCollection,
  getUpserts,
  haveSameCollections,
  type CollectionName,
  type EntityTypes,
} from './collections';

export function createChangeSet(changes: Partial<ChangeSet> = {}): ChangeSet {
  return {
    walls: changes.walls ?? [],
    openings: changes.openings ?? [],
    rooms: changes.rooms ?? [],
    items: changes.items ?? [],
    deletedIds: changes.deletedIds ?? [],
    restoredIds: changes.restoredIds ?? [],
  };
}

export function isChangeSetEmpty(changes: ChangeSet): boolean {
  return changes.deletedIds.length === 0 && COLLECTION_NAMES.every((name) => changes[name].length === 0);
}

/** Returns `collection` itself when nothing in it is upserted or deleted. */
export function updateCollection<Entity extends { id: string }>(
  collection: Readonly<Record<string, Entity>>,
  upserts: readonly Entity[],
  deletedIds: readonly string[],
): Readonly<Record<string, Entity>> {
  if (upserts.length === 0 && !deletedIds.some((id) => id in collection)) return collection;
  const updated = { ...collection };
  for (const entity of upserts) updated[entity.id] = entity;
  for (const id of deletedIds) delete updated[id];
  return updated;
}

/** Upserts, then deletes, with no repair. An untouched collection or plan keeps its object identity. */
export function applyChangeSet(plan: Plan, changes: Omit<ChangeSet, 'restoredIds'>): Plan {
  const updated = createPlanFromCollections((name) =>
    updateCollection(getCollection(plan, name), getUpserts(changes, name), changes.deletedIds),
  );
  return haveSameCollections(plan, updated) ? plan : updated;
}

type IsUnchanged = <Name extends CollectionName>(
  name: Name,
  before: EntityTypes[Name],
  after: EntityTypes[Name],
) => boolean;

function diffCollections(before: Plan, after: Plan, isUnchanged: IsUnchanged): ChangeSet {
  const deletedIds: string[] = [];
  const upserts = createEntityLists(<Name extends CollectionName>(name: Name) => {
    const previousEntities = getCollection(before, name);
    const entities = getCollection(after, name);
    const changedEntities: EntityTypes[Name][] = [];
    if (previousEntities === entities) return changedEntities;
    for (const id in entities) {
      const previous = previousEntities[id];
      const entity = entities[id];
      if (previous === entity) continue;
      if (previous === undefined || !isUnchanged(name, previous, entity)) changedEntities.push(entity);
    }
    for (const id in previousEntities) if (entities[id] === undefined) deletedIds.push(id);
    return changedEntities;
  });
  return { ...upserts, deletedIds, restoredIds: [] };
}

/** The changes that turn `before` into `after`. A difference in `updatedAt` alone is not a change. */
export function diffPlans(before: Plan, after: Plan): ChangeSet {
  return diffCollections(before, after, areEntitiesEqual);
}

/** Like `diffPlans`, but a difference in `updatedAt` alone is a change too. */
export function diffPlanRevisions(before: Plan, after: Plan): ChangeSet {
  return diffCollections(
    before,
    after,
    (name, previous, entity) =>
      previous.updatedAt === entity.updatedAt && areEntitiesEqual(name, previous, entity),
  );
}

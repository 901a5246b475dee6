import { areOpeningsEqual, areRoomsEqual, areWallsEqual } from '@/domain/plan';
import type { ChangeSet, Opening, Plan, Room, Wall } from '@/types/plan';

export interface EntityTypes {
  walls: Wall;
  openings: Opening;
  rooms: Room;
}

export type CollectionName = keyof EntityTypes;
export type Entity = EntityTypes[CollectionName];
export type Collection<Name extends CollectionName> = Readonly<Record<string, EntityTypes[Name]>>;

type Collections = { [Name in CollectionName]: Collection<Name> };
type EntityLists = { [Name in CollectionName]: EntityTypes[Name][] };
type EqualityTests = { [Name in CollectionName]: (a: EntityTypes[Name], b: EntityTypes[Name]) => boolean };

export const COLLECTION_NAMES: readonly CollectionName[] = ['walls', 'openings', 'rooms'];

const EQUALITY_TESTS: EqualityTests = {
  walls: areWallsEqual,
  openings: areOpeningsEqual,
  rooms: areRoomsEqual,
};

export function getCollection<Name extends CollectionName>(plan: Collections, name: Name): Collection<Name> {
  return plan[name];
}

export function getUpserts<Name extends CollectionName>(
  changes: EntityLists,
  name: Name,
): EntityTypes[Name][] {
  return changes[name];
}

export function findEntity(plan: Plan, id: string): Entity | undefined {
  return plan.walls[id] ?? plan.openings[id] ?? plan.rooms[id];
}

/** Compares every field except `updatedAt`. */
export function areEntitiesEqual<Name extends CollectionName>(
  name: Name,
  a: EntityTypes[Name],
  b: EntityTypes[Name],
): boolean {
  return a === b || EQUALITY_TESTS[name](a, b);
}

/** Builds one list of entities per collection. */
export function createEntityLists(
  getEntities: <Name extends CollectionName>(name: Name) => EntityTypes[Name][],
): EntityLists {
  return { walls: getEntities('walls'), openings: getEntities('openings'), rooms: getEntities('rooms') };
}

export function createPlanFromLists(lists: EntityLists): Plan {
  return {
    walls: indexById(lists.walls),
    openings: indexById(lists.openings),
    rooms: indexById(lists.rooms),
  };
}

function indexById<Item extends Entity>(entities: Item[]): Record<string, Item> {
  return Object.fromEntries(entities.map((entity) => [entity.id, entity]));
}

export function getUpsertedIds(changes: EntityLists): string[] {
  return COLLECTION_NAMES.flatMap((name) => changes[name].map((entity) => entity.id));
}

/** Like `diffPlans`, but a difference in `updatedAt` alone is a change too. */
export function diffPlanRevisions(before: Plan, after: Plan): ChangeSet {
  const deletedIds: string[] = [];
  const upserts = createEntityLists((name) => {
    const previousEntities = getCollection(before, name);
    const entities = getCollection(after, name);
    if (previousEntities === entities) return [];
    for (const id in previousEntities) if (entities[id] === undefined) deletedIds.push(id);
    return Object.values(entities).filter((entity) => {
      const previous = previousEntities[entity.id];
      if (previous === entity) return false;
      return previous?.updatedAt !== entity.updatedAt || !areEntitiesEqual(name, previous, entity);
    });
  });
  return { ...upserts, deletedIds, restoredIds: [] };
}

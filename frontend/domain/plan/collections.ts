import type { Opening, PlacedItem, Plan, Room, Wall } from '@/types/plan';

import { areItemsEqual, areOpeningsEqual, areRoomsEqual, areWallsEqual } from './entityEquality';

export interface EntityTypes {
  walls: Wall;
  openings: Opening;
  rooms: Room;
  items: PlacedItem;
}

export type CollectionName = keyof EntityTypes;
export type Entity = EntityTypes[CollectionName];
export type Collection<Name extends CollectionName> = Readonly<Record<string, EntityTypes[Name]>>;
export type EntityLists = { [Name in CollectionName]: EntityTypes[Name][] };

type Collections = { [Name in CollectionName]: Collection<Name> };
type EqualityTests = { [Name in CollectionName]: (a: EntityTypes[Name], b: EntityTypes[Name]) => boolean };

export const COLLECTION_NAMES: readonly CollectionName[] = ['walls', 'openings', 'rooms', 'items'];

const EQUALITY_TESTS: EqualityTests = {
  walls: areWallsEqual,
  openings: areOpeningsEqual,
  rooms: areRoomsEqual,
  items: areItemsEqual,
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
  return plan.walls[id] ?? plan.openings[id] ?? plan.rooms[id] ?? plan.items[id];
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
  return {
    walls: getEntities('walls'),
    openings: getEntities('openings'),
    rooms: getEntities('rooms'),
    items: getEntities('items'),
  };
}

export function createPlanFromCollections(
  getEntities: <Name extends CollectionName>(name: Name) => Collection<Name>,
): Plan {
  return {
    walls: getEntities('walls'),
    openings: getEntities('openings'),
    rooms: getEntities('rooms'),
    items: getEntities('items'),
  };
}

export function createPlanFromLists(lists: EntityLists): Plan {
  return createPlanFromCollections((name) =>
    Object.fromEntries(getUpserts(lists, name).map((entity) => [entity.id, entity])),
  );
}

export function getUpsertedIds(changes: EntityLists): string[] {
  return COLLECTION_NAMES.flatMap((name) => changes[name].map((entity) => entity.id));
}

/** Whether the two plans share every collection object. */
export function haveSameCollections(a: Plan, b: Plan): boolean {
  return COLLECTION_NAMES.every((name) => a[name] === b[name]);
}
